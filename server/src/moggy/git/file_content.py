"""The content on either side of a change."""

import os
import stat
from pathlib import Path
from typing import Literal

from moggy.errors import TooLargeError
from moggy.git.changed_files import (
    ABSENT_MODE,
    MAX_FILE_BYTES,
    SUBMODULE_MODE,
    UNSTAGED,
    Comparison,
    RawChange,
)
from moggy.git.errors import StaleDiffError
from moggy.git.repository import Repository
from moggy.paths import resolve_project_path

Side = Literal["old", "new"]


def read_byte_count(
    repository: Repository, comparison: Comparison, change: RawChange, side: Side
) -> int | None:
    """Return None if the file does not exist on `side`."""
    location = _locate_content(repository, comparison, change, side)
    if location is None:
        return None
    if isinstance(location, str):
        return int(repository.git.read_line("cat-file", "-s", location))
    try:
        return location.stat().st_size
    except OSError as error:
        raise StaleDiffError(repository.get_client_path(change.path)) from error


def read_content(
    repository: Repository, comparison: Comparison, change: RawChange, side: Side
) -> bytes | None:
    """Return None if the file does not exist on `side`."""
    if (read_byte_count(repository, comparison, change, side) or 0) > MAX_FILE_BYTES:
        raise TooLargeError("too_large", f"The file exceeds {MAX_FILE_BYTES} bytes.")
    location = _locate_content(repository, comparison, change, side)
    if location is None:
        return None
    if isinstance(location, Path):
        return location.read_bytes()
    return repository.git.run("cat-file", "blob", location, max_output_bytes=MAX_FILE_BYTES).stdout


def get_large_file_signature(repository: Repository, path: str) -> tuple[int, int] | None:
    """Return the size and mtime of a working file that is too large to give to `git diff`.

    git would read all of it to compute its blob id, however large it is.
    """
    try:
        file_status = os.lstat(os.path.join(repository.root_directory, path))
    except OSError:
        return None
    if stat.S_ISREG(file_status.st_mode) and file_status.st_size > MAX_FILE_BYTES:
        return file_status.st_size, file_status.st_mtime_ns
    return None


def _locate_content(
    repository: Repository, comparison: Comparison, change: RawChange, side: Side
) -> Path | str | None:
    """Return a working file's path or a blob's id."""
    mode = change.old_mode if side == "old" else change.new_mode
    if mode in (ABSENT_MODE, SUBMODULE_MODE):
        return None
    if side == "old":
        return change.old_id
    if comparison is UNSTAGED:
        client_path = repository.get_client_path(change.path)
        return resolve_project_path(repository.project_directory, client_path)
    return change.new_id
