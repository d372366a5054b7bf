"""Changes index entries by exact path. A pathspec would also match a directory of that name."""

import os
import shutil
import tempfile
from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

from moggy.git.porcelain import IndexEntry, split_records
from moggy.git.repository import Repository

# A split index would leave a shared index file in the git directory.
TEMPORARY_INDEX_CONFIG = ("core.splitIndex=false",)


@contextmanager
def use_empty_index(repository: Repository) -> Iterator[Repository]:
    """Yield `repository` with a temporary index, which needs no lock that an agent could meet."""
    with tempfile.TemporaryDirectory(prefix="moggy-index-") as directory:
        yield repository.override_variables(GIT_INDEX_FILE=os.path.join(directory, "index"))


@contextmanager
def use_index_copy(repository: Repository) -> Iterator[Repository]:
    with tempfile.TemporaryDirectory(prefix="moggy-index-") as directory:
        yield copy_index(repository, Path(directory, "index"))


def copy_index(repository: Repository, index_path: Path) -> Repository:
    """Return `repository` with a copy of its index at `index_path`."""
    # git compares the index's mtime with each file's, so the copy keeps it.
    with suppress(FileNotFoundError):
        shutil.copy2(repository.git_directory / "index", index_path)
    return repository.override_variables(GIT_INDEX_FILE=str(index_path))


def add_paths(repository: Repository, paths: Collection[str], config: tuple[str, ...] = ()) -> None:
    """Stage the working tree's version, with the filters and line endings of `git add`."""
    if paths:
        repository.git.run(
            *("update-index", "--add", "--remove", "--replace", "-z", "--stdin"),
            config=config,
            standard_input=join_records(paths),
        )


def remove_paths(repository: Repository, paths: Collection[str]) -> None:
    if paths:
        repository.git.run(
            "update-index", "--force-remove", "-z", "--stdin", standard_input=join_records(paths)
        )


def write_entries(repository: Repository, entries: Iterable[IndexEntry]) -> None:
    records = [f"{entry.mode} {entry.object_id}\t{entry.path}" for entry in entries]
    if records:
        repository.git.run(
            "update-index", "-z", "--index-info", standard_input=join_records(records)
        )


def read_entries(repository: Repository, path: str) -> dict[int, IndexEntry]:
    """Return the entries at `path` by stage number, which is 0 unless the file is conflicted."""
    entries = {}
    for record in split_records(repository.git.run("ls-files", "-z", "-s", "--", path).stdout):
        attributes, _, entry_path = record.partition("\t")
        mode, object_id, stage_number = attributes.split(" ")
        if entry_path == path:
            entries[int(stage_number)] = IndexEntry(mode, object_id, path)
    return entries


def join_records(records: Iterable[str]) -> bytes:
    return b"".join(os.fsencode(record) + b"\0" for record in records)
