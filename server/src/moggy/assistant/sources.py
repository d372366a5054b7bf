"""Finds the cards, commits and files that an answer names, for its links."""

import re
from collections.abc import Iterator
from pathlib import Path, PurePosixPath

from moggy.assistant.records import ProjectRecords
from moggy.assistant.schemas import AnswerSource, AssistantMessage
from moggy.cards.schemas import CardRead
from moggy.errors import MoggyError
from moggy.git.schemas import Commit
from moggy.paths import resolve_project_path

MAX_SOURCE_COUNT = 12
_MAX_PATH_CANDIDATE_COUNT = 100
# A code span or a link's target, with an optional line number.
_PATH_MENTION = re.compile(r"(?:`|\]\()([^`\n:#()]{1,300})(?:(?::|#L)(\d{1,9})[-–:L\d]*)?[`)]")


def create_card_source(card: CardRead) -> AnswerSource:
    return AnswerSource(kind="card", reference=card.id, label=card.title, card_state=card.state)


def create_commit_source(commit: Commit) -> AnswerSource:
    label = f"{commit.hash[:7]} {commit.message[:80]}"
    return AnswerSource(kind="commit", reference=commit.hash, label=label)


def create_file_source(path: str, line_number: int | None = None) -> AnswerSource:
    label = PurePosixPath(path).name + (f":{line_number}" if line_number else "")
    return AnswerSource(kind="file", reference=path, label=label, line_number=line_number)


def select_sources(sources: list[AnswerSource], directory: Path) -> list[AnswerSource]:
    """Keep the first link to each record, and no link to a file that the app cannot open."""
    unique_sources: dict[tuple[str, str], AnswerSource] = {}
    for source in sources:
        if source.kind != "file" or _is_project_file(directory, source.reference):
            unique_sources.setdefault((source.kind, source.reference), source)
    return list(unique_sources.values())[:MAX_SOURCE_COUNT]


def find_sources(
    answer_text: str, question: AssistantMessage, records: ProjectRecords
) -> list[AnswerSource]:
    """Return the records that a CLI's answer names, then those that the question was about."""
    cards = [card for card in records.cards.list_cards() if _is_named(card.title, answer_text)]
    commits = [commit for commit in records.git.list_commits() if commit.hash[:7] in answer_text]
    sources = [
        *map(create_card_source, cards),
        *map(create_commit_source, commits),
        *_find_file_mentions(answer_text, records.directory),
        *(create_file_source(quote.path, quote.start_line) for quote in question.quotes),
    ]
    if records.cards.focused_card:
        sources.append(create_card_source(records.cards.focused_card))
    if records.git.focused_commit:
        sources.append(create_commit_source(records.git.focused_commit))
    return select_sources(sources, records.directory)


def _is_named(title: str, answer_text: str) -> bool:
    pattern = rf"(?<![a-z]){re.escape(title)}(?![a-z])"
    return re.search(pattern, answer_text, re.IGNORECASE) is not None


def _find_file_mentions(answer_text: str, directory: Path) -> Iterator[AnswerSource]:
    for path, line_text in _PATH_MENTION.findall(answer_text)[:_MAX_PATH_CANDIDATE_COUNT]:
        relative_path = path.removeprefix(f"{directory}/").removeprefix("./")
        yield create_file_source(relative_path, int(line_text) if line_text else None)


def _is_project_file(directory: Path, path: str) -> bool:
    try:
        return resolve_project_path(directory, path).is_file()
    except (MoggyError, OSError):
        return False
