"""Added and deleted lines for the entries of a status."""

import os
import stat
from collections.abc import Iterator
from contextlib import suppress
from itertools import chain, islice

from moggy.git.changed_files import STAGED, UNSTAGED, DiffSummary, read_summary
from moggy.git.errors import GitTimeoutError
from moggy.git.file_content import get_large_file_signature
from moggy.git.porcelain import split_records
from moggy.git.repository import Repository
from moggy.git.schemas import MAX_ENTRY_COUNT, GitLineCount, GitLineCountList
from moggy.git.status import UNTRACKED_TIMEOUT_SECONDS

MAX_UNTRACKED_FILE_BYTES = 2 * 1024 * 1024
MAX_UNTRACKED_TOTAL_BYTES = 64 * 1024 * 1024
# git calls a file binary if it finds NUL this early.
_BINARY_PROBE_BYTES = 8000


def read_line_counts(repository: Repository) -> GitLineCountList:
    """Conflicted files, binary files and files beyond the size limits have no entry."""
    entries = chain(
        _create_entries(
            repository, read_summary(repository, STAGED, "--raw", "--numstat"), staged=True
        ),
        _create_entries(repository, _read_unstaged_summary(repository), staged=False),
        _count_untracked_lines(repository),
    )
    return GitLineCountList(entries=list(islice(entries, MAX_ENTRY_COUNT)))


def _read_unstaged_summary(repository: Repository) -> DiffSummary:
    changes = read_summary(
        repository, UNSTAGED, "--raw", paths=[repository.project_pathspec]
    ).changes
    pathspecs = [f":(literal){repository.project_pathspec}"] + [
        f":(literal,exclude){change.path}"
        for change in changes
        if get_large_file_signature(repository, change.path)
    ]
    repository = repository.override_variables(GIT_LITERAL_PATHSPECS=None)
    return read_summary(repository, UNSTAGED, "--raw", "--numstat", paths=pathspecs)


def _create_entries(
    repository: Repository, summary: DiffSummary, staged: bool
) -> Iterator[GitLineCount]:
    conflicted_paths = {change.path for change in summary.changes if change.code == "U"}
    for path, (added_line_count, deleted_line_count) in summary.line_counts.items():
        if path not in conflicted_paths:
            yield GitLineCount(
                path=repository.get_client_path(path),
                staged=staged,
                added_line_count=added_line_count,
                deleted_line_count=deleted_line_count,
            )


def _count_untracked_lines(repository: Repository) -> Iterator[GitLineCount]:
    remaining_bytes = MAX_UNTRACKED_TOTAL_BYTES
    for path in _list_untracked_paths(repository)[:MAX_ENTRY_COUNT]:
        max_bytes = min(remaining_bytes, MAX_UNTRACKED_FILE_BYTES)
        content = _read_content(os.path.join(repository.root_directory, path), max_bytes)
        if content is None:
            continue
        remaining_bytes -= len(content)
        if b"\0" not in content[:_BINARY_PROBE_BYTES]:
            has_unterminated_line = content[-1:] not in (b"", b"\n")
            yield GitLineCount(
                path=repository.get_client_path(path),
                staged=False,
                added_line_count=content.count(b"\n") + has_unterminated_line,
                deleted_line_count=0,
            )


def _list_untracked_paths(repository: Repository) -> list[str]:
    try:
        output = repository.git.run(
            *("ls-files", "-z", "--others", "--exclude-standard"),
            *("--", repository.project_pathspec),
            timeout_seconds=UNTRACKED_TIMEOUT_SECONDS,
        )
    except GitTimeoutError:
        return []
    return split_records(output.stdout)


def _read_content(file_path: str, max_bytes: int) -> bytes | None:
    """Return what git would store, or None for a directory and a large or unreadable file."""
    with suppress(OSError):
        file_status = os.lstat(file_path)
        if stat.S_ISLNK(file_status.st_mode):
            return os.fsencode(os.readlink(file_path))
        if stat.S_ISREG(file_status.st_mode) and file_status.st_size <= max_bytes:
            with open(file_path, "rb") as file:
                return file.read(max_bytes)
    return None
