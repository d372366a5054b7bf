"""Moves files and hunks into and out of the index."""

from collections.abc import Collection, Sequence

from moggy.errors import ConflictError, InvalidInputError
from moggy.git.changed_files import ABSENT_MODE, STAGED, UNSTAGED, RawChange
from moggy.git.diff import has_stageable_hunks, read_unchanged_patch
from moggy.git.errors import StaleDiffError
from moggy.git.index import (
    TEMPORARY_INDEX_CONFIG,
    add_paths,
    read_entries,
    remove_paths,
    use_index_copy,
    write_entries,
)
from moggy.git.patch import build_hunk_patch
from moggy.git.porcelain import IndexEntry, PorcelainStatus
from moggy.git.repository import Repository
from moggy.git.schemas import HunkRequest, StageRequest
from moggy.git.status import read_porcelain_status


def stage_files(repository: Repository, request: StageRequest) -> None:
    if request.revision is not None:
        if len(request.paths) != 1:
            raise InvalidInputError("invalid_request", "revision requires exactly one path.")
        _stage_shown_file(repository, request.paths[0], request.revision)
        return
    paths, status = _select_changed_paths(repository, request.paths)
    changes = [change for change in status.changes if change.is_unstaged and change.path in paths]
    deleted_paths = {change.path for change in changes if change.unstaged_code == "D"}
    rename_sources = {change.head.path for change in changes if change.unstaged_code == "R"}
    unstaged_paths = {change.path for change in changes}.union(
        status.untracked_paths, status.conflicts
    )
    # `add_paths` fails for a deleted file whose directory has become a symlink.
    remove_paths(repository, deleted_paths | rename_sources)
    add_paths(repository, sorted(paths & unstaged_paths - deleted_paths))


def unstage_files(repository: Repository, client_paths: Sequence[str]) -> None:
    paths, status = _select_changed_paths(repository, client_paths)
    changes = [change for change in status.changes if change.is_staged and change.path in paths]
    removals = [IndexEntry(ABSENT_MODE, change.index.object_id, change.path) for change in changes]
    write_entries(repository, removals + [change.head for change in changes])


def apply_hunk(repository: Repository, request: HunkRequest, is_reversed: bool) -> None:
    """Stage one hunk of the unstaged diff, or if `is_reversed`, unstage one of the staged diff."""
    comparison = STAGED if is_reversed else UNSTAGED
    patch = read_unchanged_patch(repository, comparison, request.path, request.revision)
    if not has_stageable_hunks(patch):
        raise ConflictError("hunks_unavailable", f"{request.path!r} can be staged only as a whole.")
    if request.hunk_index >= len(patch.hunks):
        message = f"hunkIndex={request.hunk_index}, but the diff has {len(patch.hunks)} hunks."
        raise InvalidInputError("invalid_request", message)
    change = patch.change
    # A file's last hunk takes the creation, deletion or change of mode along.
    is_whole_file = len(patch.hunks) == 1 and change.old_mode != change.new_mode
    if is_reversed and is_whole_file and change.code != "R":
        write_entries(repository, [IndexEntry(change.old_mode, change.old_id, change.path)])
    elif not is_reversed and is_whole_file:
        _stage_shown_file(repository, request.path, request.revision)
    else:
        _apply_to_index(repository, change, patch.hunks[request.hunk_index], is_reversed)


def _apply_to_index(
    repository: Repository, change: RawChange, hunk: bytes, is_reversed: bool
) -> None:
    # Until a rename is staged, the index has the content under the old path.
    index_path = change.path if is_reversed else change.old_path
    repository.git.run(
        *("apply", "--cached", "--whitespace=nowarn", *(["--reverse"] if is_reversed else [])),
        config=["apply.ignoreWhitespace=no"],
        standard_input=build_hunk_patch(index_path, hunk, is_reversed),
    )


def _stage_shown_file(repository: Repository, client_path: str, revision: str) -> None:
    """Store the content, then check the revision, so that no later edit reaches the index."""
    change = read_unchanged_patch(repository, UNSTAGED, client_path, revision).change
    if change.new_mode == ABSENT_MODE:
        remove_paths(repository, [change.path])
        return
    with use_index_copy(repository) as copy:
        add_paths(copy, [change.path], TEMPORARY_INDEX_CONFIG)
        entry = read_entries(copy, change.path).get(0)
    if entry is None:
        raise StaleDiffError(client_path)
    read_unchanged_patch(repository, UNSTAGED, client_path, revision)
    write_entries(repository, [IndexEntry(ABSENT_MODE, entry.object_id, change.old_path), entry])


def _select_changed_paths(
    repository: Repository, client_paths: Collection[str]
) -> tuple[set[str], PorcelainStatus]:
    """Return the repository paths, all of which are in the returned status."""
    paths = set(map(repository.get_repository_path, client_paths))
    status = read_porcelain_status(repository)
    tracked_paths = (change.path for change in status.changes)
    if unknown_paths := paths.difference(tracked_paths, status.conflicts, status.untracked_paths):
        client_path = repository.get_client_path(min(unknown_paths))
        raise ConflictError("file_not_changed", f"{client_path!r} is not among the changed files.")
    return paths, status
