"""Writes records as the paragraphs of an answer, and keeps a link to each one."""

from collections.abc import Sequence

from moggy.assistant.markdown import escape_text, format_code_block
from moggy.assistant.records import ProjectRecords
from moggy.assistant.schemas import AnswerSource
from moggy.assistant.sources import (
    create_card_source,
    create_commit_source,
    create_file_source,
    select_sources,
)
from moggy.cards.schemas import CardRead
from moggy.cards.states import CardState
from moggy.git.schemas import ChangedFile, Commit

MAX_ITEM_COUNT = 5
LOG_LINE_COUNT = 4

_STATE_PHRASES = {
    CardState.PROPOSED: "is waiting for your approval",
    CardState.APPROVED: "is queued",
    CardState.IN_PROGRESS: "is running",
    CardState.BLOCKED: "is blocked",
    CardState.DONE: "is done",
    CardState.REJECTED: "was rejected",
    CardState.CANCELLED: "was cancelled",
}


class RecordWriter:
    def __init__(self, records: ProjectRecords) -> None:
        self.paragraphs: list[str] = []
        self._sources: list[AnswerSource] = []
        self._records = records

    def list_sources(self) -> list[AnswerSource]:
        return select_sources(self._sources, self._records.directory)

    def write_focus(self) -> bool:
        """Describe the open card, file or commit. Return False if there is none."""
        records = self._records
        if card := records.cards.focused_card:
            self._write_card_in_detail(card)
        elif commit := records.git.focused_commit:
            self.paragraphs.append(self._describe_commit(commit))
            self._write_files(commit.files)
        elif records.focus.path:
            self.write_file(records.focus.path)
        return bool(self.paragraphs)

    def write_file(self, path: str) -> None:
        status = self._records.git.status
        if status is None:
            self._write_git_problem()
            return
        self._sources.append(create_file_source(path))
        changes = [entry.change for entry in status.entries if entry.path == path]
        description = (
            f"is {changes[0]} and not committed" if changes else "has no uncommitted changes"
        )
        self.paragraphs.append(f"**{escape_text(path)}** {description}.")

    def write_state(self, state: CardState) -> None:
        cards = self._records.cards.cards_by_state[state]
        if not cards:
            self.paragraphs.append(f"No card {_STATE_PHRASES[state]}.")
        elif len(cards) == 1:
            self._write_card_in_detail(cards[0])
        else:
            items = [self._describe_card(card) for card in cards[:MAX_ITEM_COUNT]]
            self._write_list(items, getattr(self._records.cards.project.counts, state))

    def write_overview(self) -> None:
        counts = self._records.cards.project.counts
        self.paragraphs.append(
            f"The board has {counts.blocked} blocked, {counts.in_progress} in progress, "
            f"{counts.approved} queued, {counts.proposed} proposed and {counts.done} done."
        )
        cards = self._records.cards.list_cards()[:MAX_ITEM_COUNT]
        self._write_list([self._describe_card(card) for card in cards])

    def write_changes(self) -> None:
        git = self._records.git
        if git.status is None:
            self._write_git_problem()
            return
        files = list({entry.path: entry for entry in git.status.entries}.values())
        self.paragraphs.append("Not committed yet:" if files else "Everything is committed.")
        self._write_files(files)
        self.paragraphs.append("Latest commits:" if git.recent_commits else "There is no commit.")
        self._write_commits(git.recent_commits)

    def write_matches(self, is_only_related: bool) -> None:
        if is_only_related:
            self.paragraphs.append("The records may not hold the answer, but these match:")
        self._write_list([self._describe_card(card) for card in self._records.cards.matching_cards])
        if commits := self._records.git.matching_commits:
            self.paragraphs.append("Matching commits:")
            self._write_commits(commits)

    def _write_git_problem(self) -> None:
        problem = escape_text(self._records.git.problem or "")
        self.paragraphs.append(f"The records don’t say what changed. {problem}")

    def _write_card_in_detail(self, card: CardRead) -> None:
        self.paragraphs.append(self._describe_card(card))
        log_lines = self._records.log_tails.get(card.id, "").strip().splitlines()
        if log_lines and card.state in (CardState.BLOCKED, CardState.IN_PROGRESS):
            log_tail = "\n".join(log_lines[-LOG_LINE_COUNT:])
            self.paragraphs += ["Its log ends with:", format_code_block(log_tail)]

    def _write_files(self, files: Sequence[ChangedFile]) -> None:
        listed_files = files[:MAX_ITEM_COUNT]
        self._sources += [create_file_source(file.path) for file in listed_files]
        items = [f"{escape_text(file.path)} ({file.change})" for file in listed_files]
        self._write_list(items, len(files))

    def _write_commits(self, commits: Sequence[Commit]) -> None:
        self._write_list([self._describe_commit(commit) for commit in commits[:MAX_ITEM_COUNT]])

    def _write_list(self, items: list[str], total_count: int = 0) -> None:
        if total_count > len(items):
            items = [*items, f"and {total_count - len(items):,} more"]
        if items:
            self.paragraphs.append("\n".join(f"- {item}" for item in items))

    def _describe_card(self, card: CardRead) -> str:
        self._sources.append(create_card_source(card))
        phrase = "is waiting for you" if card.waiting_reason else _STATE_PHRASES[card.state]
        reason = card.blocked_reason or card.waiting_reason or card.queue_reason or card.summary
        detail = escape_text(reason or card.description)
        return f"**{escape_text(card.title)}** {phrase}. {detail}".strip()

    def _describe_commit(self, commit: Commit) -> str:
        self._sources.append(create_commit_source(commit))
        return f"`{commit.hash[:7]}` {escape_text(commit.message)}, by {escape_text(commit.author)}"
