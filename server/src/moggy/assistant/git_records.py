"""The git status and commits that bear on a question."""

from collections.abc import Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

from moggy.assistant.schemas import ScreenFocus
from moggy.errors import MoggyError
from moggy.git.changed_files import Comparison, compare_with_parent, run_diff
from moggy.git.history import list_commits, read_commit_detail
from moggy.git.repository import Repository, open_repository
from moggy.git.schemas import Commit, CommitDetail, GitStatus
from moggy.git.status import read_status

MAX_MATCHING_COMMIT_COUNT = 5
MAX_PATCH_BYTES = 6_000
_UNCOMMITTED = Comparison(("diff", "HEAD"))


@dataclass(frozen=True)
class GitRecords:
    # None if git could not be read, for the reason in `problem`.
    status: GitStatus | None = None
    problem: str | None = None
    recent_commits: list[Commit] = field(default_factory=list)
    matching_commits: list[Commit] = field(default_factory=list)
    focused_commit: CommitDetail | None = None
    # The start of the open commit's diff, or of the open file's uncommitted diff.
    focused_patch: str = ""

    def list_commits(self) -> list[Commit]:
        """Return each commit once, the most relevant first."""
        commits = [self.focused_commit, *self.matching_commits, *self.recent_commits]
        return list({commit.hash: commit for commit in commits if commit}.values())


def read_git_records(
    directory: Path, environment: Mapping[str, str], focus: ScreenFocus, search_terms: Sequence[str]
) -> GitRecords:
    """A project without a usable repository still has cards, so no git failure is raised."""
    try:
        repository = open_repository(directory, environment)
        status = read_status(repository)
        recent_commits = list_commits(repository).commits
    except MoggyError as error:
        return GitRecords(problem=error.message)

    def count_terms(commit: Commit) -> int:
        message = commit.message.lower()
        return sum(term in message or commit.hash.startswith(term) for term in search_terms)

    matching_commits = sorted(filter(count_terms, recent_commits), key=count_terms, reverse=True)
    return GitRecords(
        status=status,
        recent_commits=recent_commits,
        matching_commits=matching_commits[:MAX_MATCHING_COMMIT_COUNT],
        focused_commit=_find_commit(repository, focus.commit_hash),
        focused_patch=_read_patch(repository, focus),
    )


def _find_commit(repository: Repository, commit_hash: str | None) -> CommitDetail | None:
    # A rebase may have removed the commit that is on screen.
    with suppress(MoggyError):
        return read_commit_detail(repository, commit_hash) if commit_hash else None
    return None


def _read_patch(repository: Repository, focus: ScreenFocus) -> str:
    """Claude Code gets no shell for a question, so it cannot run `git diff` itself."""
    if not (focus.commit_hash or focus.path):
        return ""
    comparison = compare_with_parent(focus.commit_hash) if focus.commit_hash else _UNCOMMITTED
    try:
        paths = [repository.get_repository_path(focus.path)] if focus.path else []
        output = run_diff(repository, comparison, ["--patch"], paths, MAX_PATCH_BYTES)
    except MoggyError:
        return ""
    return output.stdout[:MAX_PATCH_BYTES].decode(errors="replace")
