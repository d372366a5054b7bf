"""Reads one file's patch from git."""

import hashlib
import os
import stat
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import chain
from pathlib import Path

from moggy.git.changed_files import (
    ABSENT_MODE,
    MAX_FILE_BYTES,
    OUTSIDE_INDEX,
    SUBMODULE_MODE,
    UNSTAGED,
    Comparison,
    RawChange,
    parse_summary,
    read_summary,
    run_diff,
)
from moggy.git.file_content import get_large_file_signature
from moggy.git.index import TEMPORARY_INDEX_CONFIG, read_entries, use_empty_index
from moggy.git.patch import MAX_PATCH_BYTES, PatchSection, split_patch, truncate_patch
from moggy.git.porcelain import split_records
from moggy.git.process_output import ProcessOutput
from moggy.git.repository import Repository
from moggy.git.schemas import GitConflict, ListedAs
from moggy.paths import resolve_project_path

_PATCH_OPTIONS = (
    "--patch",
    "--full-index",
    "--unified=3",
    "--inter-hunk-context=0",
    "--src-prefix=a/",
    "--dst-prefix=b/",
)
# A change of type, such as from a file to a symlink, is a deletion and an addition.
_SECTION_COUNTS = {"T": 2, "U": 0}
# Stage 1 is the common ancestor, 2 is ours and 3 is theirs.
_CONFLICTS_BY_STAGES = {
    (1, 2, 3): GitConflict.BOTH_MODIFIED,
    (2, 3): GitConflict.BOTH_ADDED,
    (1,): GitConflict.BOTH_DELETED,
    (2,): GitConflict.ADDED_BY_US,
    (3,): GitConflict.ADDED_BY_THEM,
    (1, 3): GitConflict.DELETED_BY_US,
    (1, 2): GitConflict.DELETED_BY_THEM,
}


@dataclass(frozen=True)
class FilePatch:
    change: RawChange
    sections: tuple[PatchSection, ...] = ()
    is_truncated: bool = False
    conflict: GitConflict | None = None
    # The size and mtime of a working file that is too large to compare.
    large_file_signature: tuple[int, int] | None = None

    @cached_property
    def hunks(self) -> tuple[bytes, ...]:
        return tuple(chain.from_iterable(section.hunks for section in self.sections))

    @property
    def revision(self) -> str:
        change = self.change
        # A section's header has both blob ids, so it also covers binary and truncated content.
        summary = (change.old_mode, change.new_mode, self.conflict, self.large_file_signature)
        parts = [ascii(summary).encode(), *(section.header for section in self.sections)]
        return hashlib.sha256(b"\n".join((*parts, *self.hunks))).hexdigest()


@dataclass(frozen=True)
class Listing:
    """What a status, a commit or a snapshot told the client about a file."""

    listed_as: ListedAs | None = None
    # A client path.
    old_path: str | None = None


def read_file_patch(repository: Repository, comparison: Comparison, path: str) -> FilePatch | None:
    """Return None if the file at the repository path `path` does not differ."""
    patch = _run_patch_command(repository, comparison, path)
    if patch is None:
        return _read_untracked_patch(repository, path) if comparison is UNSTAGED else None
    if patch.change.code == "A":
        return _read_rename_patch(repository, comparison, path) or patch
    if patch.change.code == "U":
        return _read_conflict_patch(repository, comparison, patch)
    return patch


def read_listed_patch(
    repository: Repository, comparison: Comparison, path: str, listing: Listing
) -> FilePatch | None:
    """Like `read_file_patch`, but trusts `listing`, which spares up to three processes."""
    patch = None
    if listing.old_path is not None:
        old_path = repository.get_repository_path(listing.old_path)
        patch = _run_patch_command(repository, comparison, path, old_path)
    elif listing.listed_as == "added":
        patch = _run_patch_command(repository, comparison, path)
    elif listing.listed_as == "untracked" and comparison is UNSTAGED:
        patch = _read_regular_file_patch(repository, path)
    if patch and patch.change.code == ("A" if listing.old_path is None else "R"):
        return patch
    return read_file_patch(repository, comparison, path)


def _run_patch_command(
    repository: Repository, comparison: Comparison, path: str, *other_paths: str
) -> FilePatch | None:
    signature = get_large_file_signature(repository, path) if comparison is UNSTAGED else None
    format_options = ("--raw",) if signature else ("--raw", *_PATCH_OPTIONS)
    output = run_diff(repository, comparison, format_options, (path, *other_paths), MAX_PATCH_BYTES)
    patch = _parse_file_patch(output, path)
    if patch and signature:
        return replace(patch, large_file_signature=signature)
    # `--raw` also lists a file whose timestamps alone differ from the index.
    if patch is None or (patch.change.code == "M" and not patch.sections):
        return None
    return patch


def _parse_file_patch(output: ProcessOutput, path: str) -> FilePatch | None:
    """Select `path` from the output, which also covers a directory that has taken its name."""
    # An empty record separates the raw records from the patch.
    raw_output, separator, patch = output.stdout.partition(b"\0\0")
    changes = parse_summary(split_records(raw_output + separator[:1])).changes
    own_changes = [change for change in changes if change.path == path]
    if not own_changes:
        return None
    limited_patch = truncate_patch(patch)
    sections = split_patch(limited_patch)
    start_index = _count_sections(changes[: changes.index(own_changes[0])])
    end_index = start_index + _count_sections(own_changes)
    is_output_truncated = output.is_truncated or len(limited_patch) < len(patch)
    return FilePatch(
        # A conflicted file has a `U` record, followed by its comparison with our version, if any.
        change=replace(own_changes[-1], code=own_changes[0].code),
        sections=tuple(sections[start_index:end_index]),
        is_truncated=is_output_truncated and end_index >= len(sections),
    )


def _count_sections(changes: list[RawChange]) -> int:
    return sum(_SECTION_COUNTS.get(change.code, 1) for change in changes)


def _read_rename_patch(
    repository: Repository, comparison: Comparison, path: str
) -> FilePatch | None:
    """Given only its new path, git reports a renamed file as added."""
    renames = read_summary(repository, comparison, "--raw", "--diff-filter=R").changes
    old_path = next((rename.old_path for rename in renames if rename.path == path), None)
    if old_path is None:
        return None
    return _run_patch_command(repository, comparison, path, old_path)


def _read_conflict_patch(
    repository: Repository, comparison: Comparison, patch: FilePatch
) -> FilePatch:
    path = patch.change.path
    stage_numbers = tuple(read_entries(repository, path))
    if comparison is UNSTAGED and 2 not in stage_numbers and patch.change.new_mode != ABSENT_MODE:
        patch = _read_whole_file_patch(repository, path) or patch
    return replace(
        patch,
        change=replace(patch.change, code="U"),
        conflict=_CONFLICTS_BY_STAGES.get(stage_numbers),
    )


def _read_untracked_patch(repository: Repository, path: str) -> FilePatch | None:
    _locate_working_file(repository, path)
    output = repository.git.run("ls-files", "-z", "--others", "--exclude-standard", "--", path)
    untracked_paths = split_records(output.stdout)
    if f"{path}/" in untracked_paths:  # A nested repository.
        return FilePatch(RawChange("A", ABSENT_MODE, SUBMODULE_MODE, "", "", path, path))
    return _read_whole_file_patch(repository, path) if path in untracked_paths else None


def _locate_working_file(repository: Repository, path: str) -> Path:
    """Raises `ForbiddenError` if a symlinked directory leads out of the project."""
    client_path = repository.get_client_path(path)
    return resolve_project_path(
        repository.project_directory, client_path, follow_final_symlink=False
    )


def _read_regular_file_patch(repository: Repository, path: str) -> FilePatch | None:
    """Return None for a file that `diff --no-index` would misread or take too long to read."""
    try:
        file_status = _locate_working_file(repository, path).lstat()
    except OSError:
        return None
    # It would read standard input for `-`, and follow a symlink to a directory.
    if path == "-" or not stat.S_ISREG(file_status.st_mode) or file_status.st_size > MAX_FILE_BYTES:
        return None
    options = ("--raw", *_PATCH_OPTIONS)
    output = run_diff(repository, OUTSIDE_INDEX, options, (os.devnull, path), MAX_PATCH_BYTES)
    return _parse_file_patch(output, path)


def _read_whole_file_patch(repository: Repository, path: str) -> FilePatch | None:
    if patch := _read_regular_file_patch(repository, path):
        return patch
    with use_empty_index(repository) as empty_repository:
        empty_repository.git.run(
            *("add", "--intent-to-add", "--force", "--", path), config=TEMPORARY_INDEX_CONFIG
        )
        return _run_patch_command(empty_repository, UNSTAGED, path)
