"""Answers without a model, by recognizing which records an English question asks for."""

import re

from moggy.assistant.record_writer import RecordWriter
from moggy.assistant.records import ProjectRecords
from moggy.assistant.schemas import AnswerSource, AssistantMessage
from moggy.cards.states import CardState

_STATE_PATTERNS = {
    CardState.BLOCKED: r"block\w*|stuck|stalled|stopped|fail\w*|wrong|broken|needs? me",
    CardState.IN_PROGRESS: r"running|working|in progress|doing|waiting|happening|needs? me",
    CardState.APPROVED: r"next|queued?|approved",
    CardState.PROPOSED: r"propos\w+|approve|approval",
    CardState.DONE: r"finish\w*|done|complet\w+|shipped",
}
_CHANGE_PATTERN = r"chang\w+|commits?|committed|uncommitted|diff|branch|git"
_OVERVIEW_PATTERN = r"status|overview|summar\w+|going|happened|(?<!in )progress|catch me up"
_FOCUS_PATTERN = r"this(?! (?:project|repo|board|week|morning))|it|here"

NO_ANSWER_TEXT = (
    "The records don’t hold the answer to that. From them I can tell you what is blocked and why, "
    "what is running, what finished and what changed, and find cards and commits by keyword."
)
NO_MATCH_TEXT = "No card or recent commit matches the other words of your question."
NO_PHOTOS_TEXT = "I can’t see photos without an agent such as Claude Code or Codex."
NO_CODE_TEXT = "I can’t interpret code without an agent such as Claude Code or Codex."


def answer_from_records(
    question: AssistantMessage, records: ProjectRecords
) -> tuple[str, list[AnswerSource]]:
    writer = RecordWriter(records)
    if not (_has_word(_FOCUS_PATTERN, question.text) and writer.write_focus()):
        _write_requested_records(writer, question.text, records)
    for path in dict.fromkeys(quote.path for quote in question.quotes):
        if path != records.focus.path or not writer.paragraphs:
            writer.write_file(path)
    paragraphs = [
        *(writer.paragraphs or [NO_ANSWER_TEXT]),
        *([NO_CODE_TEXT] if question.quotes else []),
        *([NO_PHOTOS_TEXT] if question.attachments else []),
    ]
    return "\n\n".join(paragraphs), writer.list_sources()


def _has_word(pattern: str, text: str) -> bool:
    return re.search(rf"\b(?:{pattern})\b", text, re.IGNORECASE) is not None


def _write_requested_records(writer: RecordWriter, text: str, records: ProjectRecords) -> None:
    states = [state for state, pattern in _STATE_PATTERNS.items() if _has_word(pattern, text)]
    asks_for_changes = _has_word(_CHANGE_PATTERN, text)
    asks_for_overview = _has_word(_OVERVIEW_PATTERN, text)
    is_recognized = bool(states) or asks_for_changes or asks_for_overview
    matching_cards = records.cards.matching_cards
    if matching_cards or records.git.matching_commits:
        writer.write_matches(is_only_related=not is_recognized)
        # "Why is the build stuck?" may match a finished card while another one is blocked.
        is_blocked_card_matched = any(card.state is CardState.BLOCKED for card in matching_cards)
        if CardState.BLOCKED in states and not is_blocked_card_matched:
            writer.write_state(CardState.BLOCKED)
        return
    for state in states:
        writer.write_state(state)
    if asks_for_changes:
        writer.write_changes()
    if asks_for_overview and not (states or asks_for_changes):
        writer.write_overview()
    if is_recognized and records.search_terms:
        writer.paragraphs.append(NO_MATCH_TEXT)
