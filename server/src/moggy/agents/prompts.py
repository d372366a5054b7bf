"""Prompts for runs. Each starts with fixed text, so card text is never an option or a command."""

from moggy.cards.models import Card
from moggy.cards.states import CardState

_SHARED_DIRECTORY_RULE = (
    "The user and other agents also work in this directory. Never revert, stash, stage or commit "
    "changes that are not your own."
)
_TOOL_INSTRUCTIONS = (
    "When the work is complete, call the moggy tool report_done with a short summary. If you "
    "cannot continue without the user, call report_blocked with the reason and what you need. To "
    "suggest separate work, call propose_card and do not start that work."
)
_COMMAND_INSTRUCTIONS = (
    'When the work is complete, run `moggy report done "SUMMARY"`. If you cannot continue without '
    'the user, run `moggy report blocked "REASON"`. To suggest separate work, run '
    '`moggy card propose "TITLE" --description "TEXT"` and do not start that work.'
)


def build_prompt(card: Card, *, is_resumed: bool, has_tools: bool) -> str:
    if is_resumed:
        paragraphs = ["The user redispatched your Moggy card. Continue the work."]
    else:
        paragraphs = ["Work on this card, which the user approved on their Moggy board."]
    paragraphs.append(f"Title: {card.title}")
    if card.description and not is_resumed:
        paragraphs.append(f"Description:\n{card.description}")
    if reason := _find_last_note(card, CardState.BLOCKED):
        paragraphs.append(f"The previous attempt was blocked:\n{reason}")
    if note := _find_last_note(card, CardState.APPROVED):
        paragraphs.append(f"Note from the user:\n{note}")
    paragraphs.append(_TOOL_INSTRUCTIONS if has_tools else _COMMAND_INSTRUCTIONS)
    paragraphs.append(_SHARED_DIRECTORY_RULE)
    return "\n\n".join(paragraphs)


def _find_last_note(card: Card, state: CardState) -> str | None:
    return next((event.note for event in reversed(card.history) if event.to_state is state), None)
