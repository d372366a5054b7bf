"""The list of changed files."""

import hashlib
from collections.abc import Iterator
from itertools import islice

from moggy.git.branch import create_branch, read_prepared_message
from moggy.git.changed_files import CHANGES, RENAME_LIMIT
from moggy.git.errors import GitTimeoutError
from moggy.git.porcelain import PorcelainStatus, TrackedChange, parse_status
from moggy.git.repository import Repository
from moggy.git.schemas import MAX_ENTRY_COUNT, GitBranch, GitChange, GitStatus, GitStatusEntry

UNTRACKED_TIMEOUT_SECONDS = 6.0
_TRACKED_TIMEOUT_SECONDS = 8.0
_STATUS_OPTIONS = ("--porcelain=v2", "-z", "--branch", "--ahead-behind", "--ignore-submodules=none")
_STATUS_CONFIG = ("status.renames=true", f"status.renameLimit={RENAME_LIMIT}")


def read_status(repository: Repository) -> GitStatus:
    status = read_porcelain_status(repository)
    entries = list(islice(_iterate_entries(repository, status), MAX_ENTRY_COUNT + 1))
    branch = create_branch(repository, status.headers)
    return GitStatus(
        branch=branch,
        entries=entries[:MAX_ENTRY_COUNT],
        is_truncated=status.is_truncated or len(entries) > MAX_ENTRY_COUNT,
        staged_revision=compute_staged_revision(status),
        prepared_message=read_prepared_message(repository) if branch.operation else None,
    )


def read_branch(repository: Repository) -> GitBranch:
    # No file matches this pathspec, so git examines none.
    status = run_status(repository, "--untracked-files=no", "--", ".git")
    return create_branch(repository, status.headers)


def read_porcelain_status(repository: Repository) -> PorcelainStatus:
    """Return the repository's tracked changes and the project's untracked files."""
    try:
        project_status = run_status(
            repository,
            "--untracked-files=all",
            *(("--", repository.prefix) if repository.prefix else ()),
            timeout_seconds=UNTRACKED_TIMEOUT_SECONDS,
        )
    except GitTimeoutError:
        status = read_tracked_status(repository)
        status.is_truncated = True
        return status
    if not repository.prefix:
        return project_status
    # A commit includes what is staged outside the project.
    status = read_tracked_status(repository)
    status.untracked_paths = project_status.untracked_paths
    status.is_truncated |= project_status.is_truncated
    return status


def read_tracked_status(repository: Repository) -> PorcelainStatus:
    return run_status(repository, "--untracked-files=no")


def run_status(
    repository: Repository, *arguments: str, timeout_seconds: float = _TRACKED_TIMEOUT_SECONDS
) -> PorcelainStatus:
    output = repository.git.run(
        "status",
        *_STATUS_OPTIONS,
        *arguments,
        config=_STATUS_CONFIG,
        timeout_seconds=timeout_seconds,
    )
    status = parse_status(output.stdout)
    status.is_truncated = output.is_truncated
    return status


def compute_staged_revision(status: PorcelainStatus) -> str:
    staged_entries = [(change.head, change.index) for change in status.changes if change.is_staged]
    description = ascii((status.headers["branch.head"], staged_entries))
    return hashlib.sha256(description.encode()).hexdigest()


def _iterate_entries(repository: Repository, status: PorcelainStatus) -> Iterator[GitStatusEntry]:
    """Yield what a commit depends on first, so that truncation drops untracked files."""
    for path, conflict in status.conflicts.items():
        yield GitStatusEntry(
            path=repository.get_client_path(path),
            change=GitChange.CONFLICTED,
            staged=False,
            conflict=conflict,
            is_outside_project=not repository.is_in_project(path),
        )
    for change in status.changes:
        if change.is_staged:
            yield _create_entry(repository, change, staged=True)
    for change in status.changes:
        if change.is_unstaged and repository.is_in_project(change.path):
            yield _create_entry(repository, change, staged=False)
    for path in status.untracked_paths:
        client_path = repository.get_client_path(path)
        yield GitStatusEntry(
            path=client_path, change=GitChange.ADDED, staged=False, is_untracked=True
        )


def _create_entry(repository: Repository, change: TrackedChange, staged: bool) -> GitStatusEntry:
    kind = CHANGES[change.staged_code if staged else change.unstaged_code]
    is_renamed = kind is GitChange.RENAMED
    return GitStatusEntry(
        path=repository.get_client_path(change.path),
        old_path=repository.get_client_path(change.head.path) if is_renamed else None,
        change=kind,
        staged=staged,
        is_outside_project=not repository.is_in_project(change.path),
    )
