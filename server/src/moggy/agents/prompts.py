"""Each prompt starts with fixed text, so that card text is never an option or a command."""

from collections.abc import Sequence

from moggy.agents.follow_ups.models import FollowUp
from moggy.agents.models import Run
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
_FOLLOW_UP_INSTRUCTIONS = (
    "The user has a follow-up question about a blocked Moggy card. Answer it briefly, in plain "
    "text for a phone screen. You can read files, but change nothing, do not continue the work "
    "and do not report."
)
# A prompt is one command-line argument, which Linux limits to 128 KiB.
_MAX_QUOTED_FOLLOW_UP_COUNT = 3
_MAX_QUOTED_TEXT_LENGTH = 2000


def build_prompt(
    card: Card, follow_ups: Sequence[FollowUp], *, is_resumed: bool, has_tools: bool
) -> str:
    if is_resumed:
        paragraphs = ["The user redispatched your Moggy card. Continue the work."]
    else:
        paragraphs = ["Work on this card, which the user approved on their Moggy board."]
    paragraphs += _describe_card(card, includes_description=not is_resumed)
    # Follow-ups are answered in a fork, so the resumed conversation has not seen them.
    paragraphs += _quote_follow_ups(follow_ups)
    if note := _find_last_note(card, CardState.APPROVED):
        paragraphs.append(f"Note from the user:\n{note}")
    paragraphs.append(_TOOL_INSTRUCTIONS if has_tools else _COMMAND_INSTRUCTIONS)
    paragraphs.append(_SHARED_DIRECTORY_RULE)
    return "\n\n".join(paragraphs)


def build_follow_up_prompt(
    run: Run, earlier_follow_ups: Sequence[FollowUp], question: str, *, is_fork: bool
) -> str:
    paragraphs = [_FOLLOW_UP_INSTRUCTIONS]
    paragraphs += _describe_card(run.card, includes_description=not is_fork)
    if not is_fork and run.log_tail:
        paragraphs.append(f"Last output of its agent, {run.agent_id}:\n{run.log_tail}")
    paragraphs += _quote_follow_ups(earlier_follow_ups)
    paragraphs.append(f"Question:\n{question}")
    return "\n\n".join(paragraphs)


def _describe_card(card: Card, *, includes_description: bool) -> list[str]:
    paragraphs = [f"Title: {card.title}"]
    if card.description and includes_description:
        paragraphs.append(f"Description:\n{card.description}")
    if reason := _find_last_note(card, CardState.BLOCKED):
        paragraphs.append(f"The previous attempt was blocked:\n{reason}")
    return paragraphs


def _quote_follow_ups(follow_ups: Sequence[FollowUp]) -> list[str]:
    quotes = [
        f"Earlier, the user asked:\n{follow_up.question[:_MAX_QUOTED_TEXT_LENGTH]}\n"
        f"The answer was:\n{follow_up.answer[:_MAX_QUOTED_TEXT_LENGTH]}"
        for follow_up in follow_ups
        if follow_up.answer
    ]
    return quotes[-_MAX_QUOTED_FOLLOW_UP_COUNT:]


def _find_last_note(card: Card, state: CardState) -> str | None:
    return next((event.note for event in reversed(card.history) if event.to_state is state), None)
