"""The content on either side of a change."""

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
    if not isinstance(location, Path):
        return (
            None if location is None else int(repository.git.read_line("cat-file", "-s", location))
        )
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
