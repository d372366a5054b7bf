"""Chooses the commands that give one file's patch, whether it is new, renamed or conflicted."""

import stat
from dataclasses import dataclass, replace
from pathlib import Path

from moggy.git.changed_files import (
    ABSENT_MODE,
    MAX_FILE_BYTES,
    SUBMODULE_MODE,
    UNSTAGED,
    Comparison,
    RawChange,
    read_summary,
)
from moggy.git.index import TEMPORARY_INDEX_CONFIG, read_entries, use_empty_index
from moggy.git.patch_command import FilePatch, run_new_file_command, run_patch_command
from moggy.git.porcelain import split_records
from moggy.git.repository import Repository
from moggy.git.schemas import GitConflict, ListedAs
from moggy.paths import resolve_project_path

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
class Listing:
    """What a status, a commit or a snapshot told the client about a file."""

    listed_as: ListedAs | None = None
    # A client path.
    old_path: str | None = None


def read_file_patch(repository: Repository, comparison: Comparison, path: str) -> FilePatch | None:
    """Return None if the file at the repository path `path` does not differ."""
    patch = run_patch_command(repository, comparison, path)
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
        patch = run_patch_command(repository, comparison, path, old_path)
    elif listing.listed_as == "added":
        patch = run_patch_command(repository, comparison, path)
    elif listing.listed_as == "untracked" and comparison is UNSTAGED:
        patch = _read_regular_file_patch(repository, path)
    if patch and patch.change.code == ("A" if listing.old_path is None else "R"):
        return patch
    return read_file_patch(repository, comparison, path)


def _read_rename_patch(
    repository: Repository, comparison: Comparison, path: str
) -> FilePatch | None:
    """Given only its new path, git reports a renamed file as added."""
    renames = read_summary(repository, comparison, "--raw", "--diff-filter=R").changes
    old_path = next((rename.old_path for rename in renames if rename.path == path), None)
    if old_path is None:
        return None
    return run_patch_command(repository, comparison, path, old_path)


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
    return run_new_file_command(repository, path)


def _read_whole_file_patch(repository: Repository, path: str) -> FilePatch | None:
    if patch := _read_regular_file_patch(repository, path):
        return patch
    with use_empty_index(repository) as empty_repository:
        empty_repository.git.run(
            *("add", "--intent-to-add", "--force", "--", path), config=TEMPORARY_INDEX_CONFIG
        )
        return run_patch_command(empty_repository, UNSTAGED, path)
