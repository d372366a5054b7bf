"""Records a working tree as git objects in a directory of ours, adding nothing to `.git`."""

import os
import shutil
from contextlib import suppress
from pathlib import Path

from moggy.errors import TooLargeError
from moggy.git.changed_files import (
    ABSENT_MODE,
    SUBMODULE_MODE,
    compare_trees,
    create_changed_files,
    read_summary,
)
from moggy.git.index import TEMPORARY_INDEX_CONFIG, use_index_copy
from moggy.git.porcelain import split_records
from moggy.git.repository import Repository
from moggy.git.schemas import MAX_ENTRY_COUNT, ChangedFile

MAX_SNAPSHOT_BYTES = 50 * 1024 * 1024
# A dispatch waits for its snapshot.
_TIMEOUT_SECONDS = 5.0


def use_object_directory(repository: Repository, object_directory: Path) -> Repository:
    return repository.override_variables(GIT_OBJECT_DIRECTORY=str(object_directory))


def write_snapshot(repository: Repository, object_directory: Path) -> str:
    """Return the id of a tree of the project's files, ignored ones aside."""
    _check_size(repository)
    alternates_path = object_directory / "info" / "alternates"
    alternates_path.parent.mkdir(parents=True, exist_ok=True)
    alternates_path.write_bytes(os.fsencode(repository.common_directory / "objects") + b"\n")
    with use_index_copy(use_object_directory(repository, object_directory)) as copy:
        copy.git.run(
            # An unreadable file, or a nested repository without a commit, gives exit status 1.
            *("add", "--all", "--ignore-errors", "--", repository.project_pathspec),
            config=(*TEMPORARY_INDEX_CONFIG, "core.safecrlf=false"),
            allowed_exit_statuses=(0, 1),
            timeout_seconds=_TIMEOUT_SECONDS,
        )
        return copy.git.run("write-tree", config=TEMPORARY_INDEX_CONFIG).stdout.decode().strip()


def store_difference(
    repository: Repository, object_directory: Path, start_tree_id: str, end_tree_id: str
) -> list[ChangedFile]:
    """Return the changed files, and keep exactly the objects that their diffs need."""
    repository = use_object_directory(repository, object_directory)
    comparison = compare_trees(start_tree_id, end_tree_id)
    paths = [repository.project_pathspec]
    summary = read_summary(repository, comparison, "--raw", "--numstat", paths=paths)
    if len(summary.changes) > MAX_ENTRY_COUNT:
        raise TooLargeError("too_large", f"More than {MAX_ENTRY_COUNT} files changed.")
    # `-t` adds the subtrees that differ. git never opens those that are equal.
    changes = read_summary(repository, comparison, "--raw", "-t", "--no-renames").changes
    object_ids = {start_tree_id, end_tree_id}
    for change in changes:
        for mode, object_id in ((change.old_mode, change.old_id), (change.new_mode, change.new_id)):
            if mode not in (ABSENT_MODE, SUBMODULE_MODE):
                object_ids.add(object_id)
    _replace_with_pack(repository, object_directory, object_ids)
    return create_changed_files(repository, summary, MAX_ENTRY_COUNT)


def _replace_with_pack(
    repository: Repository, object_directory: Path, object_ids: set[str]
) -> None:
    """Copy the objects from the repository too, because `git gc` may prune them there."""
    pack = repository.git.run(
        *("pack-objects", "--stdout", "--quiet", "--window=0"),
        standard_input="".join(f"{object_id}\n" for object_id in object_ids).encode(),
        max_output_bytes=MAX_SNAPSHOT_BYTES,
    )
    if pack.is_truncated:
        raise TooLargeError("too_large", f"The changed files exceed {MAX_SNAPSHOT_BYTES} bytes.")
    shutil.rmtree(object_directory)
    (object_directory / "pack").mkdir(parents=True)
    repository.git.run("index-pack", "--stdin", standard_input=pack.stdout)


def _check_size(repository: Repository) -> None:
    output = repository.git.run(
        *("ls-files", "-z", "--others", "--modified", "--exclude-standard"),
        *("--", repository.project_pathspec),
        timeout_seconds=_TIMEOUT_SECONDS,
    )
    paths = split_records(output.stdout)
    if len(paths) > MAX_ENTRY_COUNT:
        raise TooLargeError("too_large", f"More than {MAX_ENTRY_COUNT} files are not staged.")
    byte_count = 0
    for path in paths:
        with suppress(OSError):  # The file is deleted.
            byte_count += (repository.root_directory / path).lstat().st_size
    if byte_count > MAX_SNAPSHOT_BYTES:
        raise TooLargeError("too_large", f"Unstaged files exceed {MAX_SNAPSHOT_BYTES} bytes.")
