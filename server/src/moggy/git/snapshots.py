"""Records a working tree as git objects in a directory of ours, adding nothing to `.git`.

A dispatch waits for a snapshot, so a snapshot is only an index file. Trees are written at the
end of a run, and hold only the files that differ between its two snapshots.
"""

import os
import shutil
import threading
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from moggy.errors import TooLargeError
from moggy.git.changed_files import compare_trees, create_changed_files, read_summary
from moggy.git.index import TEMPORARY_INDEX_CONFIG, copy_index, join_records, use_empty_index
from moggy.git.porcelain import split_records
from moggy.git.repository import Repository
from moggy.git.schemas import MAX_ENTRY_COUNT, ChangedFile
from moggy.git.status import run_status

MAX_SNAPSHOT_BYTES = 50 * 1024 * 1024
_MAX_INDEX_LISTING_BYTES = 256 * 1024 * 1024
_TIMEOUT_SECONDS = 5.0
_ADD_CONFIG = (
    *TEMPORARY_INDEX_CONFIG,
    "core.safecrlf=false",
    # Streams the blobs into one pack, which is faster than creating a file for each.
    "core.bigFileThreshold=0",
    "pack.compression=0",
    "core.fsync=none",
)

SnapshotName = Literal["start", "end"]


@dataclass(frozen=True)
class Difference:
    start_tree_id: str
    end_tree_id: str
    files: list[ChangedFile]


def use_object_directory(repository: Repository, object_directory: Path) -> Repository:
    return repository.override_variables(GIT_OBJECT_DIRECTORY=str(object_directory))


def write_snapshot(repository: Repository, object_directory: Path, name: SnapshotName) -> None:
    """Record the project's files, ignored ones aside."""
    alternates_path = object_directory / "info" / "alternates"
    alternates_path.parent.mkdir(parents=True, exist_ok=True)
    alternates_path.write_bytes(os.fsencode(repository.common_directory / "objects") + b"\n")
    index_path = _get_index_path(object_directory, name)
    snapshot = copy_index(use_object_directory(repository, object_directory), index_path)
    # Both commands scan the whole project, so they run concurrently.
    cancellation = threading.Event()
    with ThreadPoolExecutor(max_workers=1) as executor:
        addition = executor.submit(_add_project_files, snapshot, cancellation)
        try:
            _check_size(repository)
            addition.result()
        finally:
            cancellation.set()
    if not index_path.exists():  # The repository has never had a file.
        snapshot.git.run("read-tree", "--empty", config=TEMPORARY_INDEX_CONFIG)


def store_difference(repository: Repository, object_directory: Path) -> Difference:
    """Compare the two snapshots, and keep exactly the objects that their diffs need."""
    repository = use_object_directory(repository, object_directory)
    start_entries = _list_entries(repository, _get_index_path(object_directory, "start"))
    end_entries = _list_entries(repository, _get_index_path(object_directory, "end"))
    start_tree_id = _write_tree(repository, start_entries - end_entries)
    end_tree_id = _write_tree(repository, end_entries - start_entries)
    comparison = compare_trees(start_tree_id, end_tree_id)
    summary = read_summary(repository, comparison, "--raw", "--numstat")
    _check_file_count(summary.changes)
    _replace_with_pack(repository, object_directory, (start_tree_id, end_tree_id))
    files = create_changed_files(repository, summary, MAX_ENTRY_COUNT)
    return Difference(start_tree_id, end_tree_id, files)


def _get_index_path(object_directory: Path, name: SnapshotName) -> Path:
    return object_directory / f"{name}.index"


def _add_project_files(repository: Repository, cancellation: threading.Event) -> None:
    # Otherwise glibc returns zlib's buffers to the kernel after each file.
    repository.git.override_variables(MALLOC_TRIM_THRESHOLD_=str(MAX_SNAPSHOT_BYTES)).run(
        *("add", "--all", "--ignore-errors", "--", repository.project_pathspec),
        config=_ADD_CONFIG,
        # An unreadable file, or a nested repository without a commit, gives exit status 1.
        allowed_exit_statuses=(0, 1),
        timeout_seconds=_TIMEOUT_SECONDS,
        cancellation=cancellation,
    )


def _list_entries(repository: Repository, index_path: Path) -> set[str]:
    """Return the project's entries, in the input format of `update-index --index-info`."""
    # git would read a missing index as an empty one, and every file would count as changed.
    existing_path = index_path.resolve(strict=True)
    output = repository.git.override_variables(GIT_INDEX_FILE=str(existing_path)).run(
        *("ls-files", "-z", "--stage", "--", repository.project_pathspec),
        max_output_bytes=_MAX_INDEX_LISTING_BYTES,
    )
    if output.is_truncated:
        raise TooLargeError("too_large", f"The index exceeds {_MAX_INDEX_LISTING_BYTES} bytes.")
    return set(split_records(output.stdout))


def _write_tree(repository: Repository, entries: Collection[str]) -> str:
    _check_file_count(entries)
    with use_empty_index(repository) as temporary:
        temporary.git.run(
            *("update-index", "-z", "--index-info"),
            config=TEMPORARY_INDEX_CONFIG,
            standard_input=join_records(entries),
        )
        output = temporary.git.run("write-tree", config=TEMPORARY_INDEX_CONFIG)
    return output.stdout.decode().strip()


def _replace_with_pack(
    repository: Repository, object_directory: Path, tree_ids: Collection[str]
) -> None:
    """Copy the objects from the repository too, because `git gc` may prune them there."""
    pack = repository.git.run(
        *("pack-objects", "--revs", "--stdout", "--quiet", "--window=0"),
        standard_input="".join(f"{tree_id}\n" for tree_id in tree_ids).encode(),
        max_output_bytes=MAX_SNAPSHOT_BYTES,
    )
    if pack.is_truncated:
        raise TooLargeError("too_large", f"The changed files exceed {MAX_SNAPSHOT_BYTES} bytes.")
    shutil.rmtree(object_directory)
    (object_directory / "pack").mkdir(parents=True)
    repository.git.run("index-pack", "--stdin", standard_input=pack.stdout)


def _check_file_count(files: Collection[object]) -> None:
    if len(files) > MAX_ENTRY_COUNT:
        raise TooLargeError("too_large", f"More than {MAX_ENTRY_COUNT} files changed.")


def _check_size(repository: Repository) -> None:
    status = run_status(
        repository,
        *("--untracked-files=all", "--no-ahead-behind", "--", repository.project_pathspec),
        timeout_seconds=_TIMEOUT_SECONDS,
    )
    unstaged_paths = [change.path for change in status.changes if change.is_unstaged]
    paths = [*unstaged_paths, *status.conflicts, *status.untracked_paths]
    _check_file_count(paths)
    byte_count = 0
    for path in paths:
        with suppress(OSError):  # The file is deleted.
            byte_count += os.lstat(os.path.join(repository.root_directory, path)).st_size
    if byte_count > MAX_SNAPSHOT_BYTES:
        raise TooLargeError("too_large", f"Unstaged files exceed {MAX_SNAPSHOT_BYTES} bytes.")
