from enum import StrEnum


class CardState(StrEnum):
    PROPOSED = "proposed"
    APPROVED = "approved"
    IN_PROGRESS = "in_progress"
    BLOCKED = "blocked"
    DONE = "done"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class CardAction(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    REDISPATCH = "redispatch"
    CANCEL = "cancel"
    START = "start"
    BLOCK = "block"
    FINISH = "finish"


class CardCreator(StrEnum):
    USER = "user"
    AGENT = "agent"
    ASSISTANT = "assistant"


TRANSITIONS: dict[tuple[CardState, CardAction], CardState] = {
    (CardState.PROPOSED, CardAction.APPROVE): CardState.APPROVED,
    (CardState.PROPOSED, CardAction.REJECT): CardState.REJECTED,
    (CardState.APPROVED, CardAction.START): CardState.IN_PROGRESS,
    (CardState.APPROVED, CardAction.CANCEL): CardState.CANCELLED,
    (CardState.IN_PROGRESS, CardAction.BLOCK): CardState.BLOCKED,
    (CardState.IN_PROGRESS, CardAction.FINISH): CardState.DONE,
    (CardState.IN_PROGRESS, CardAction.CANCEL): CardState.CANCELLED,
    (CardState.BLOCKED, CardAction.REDISPATCH): CardState.APPROVED,
    (CardState.BLOCKED, CardAction.CANCEL): CardState.CANCELLED,
}

OPEN_STATES = (CardState.PROPOSED, CardState.APPROVED, CardState.IN_PROGRESS, CardState.BLOCKED)
DELETABLE_STATES = (CardState.PROPOSED, CardState.DONE)
