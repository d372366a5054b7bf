"""Paths that a client sends or receives: their encoding, and their confinement to a project."""

import os
import re
from pathlib import Path, PurePosixPath
from typing import Annotated

from pydantic import StringConstraints

from moggy.errors import ForbiddenError, InvalidInputError
from moggy.schemas import StorableText

MAX_PATH_LENGTH = 4096

ClientPath = Annotated[StorableText, StringConstraints(max_length=MAX_PATH_LENGTH)]

_ESCAPE_OFFSET = 0xEF00
_CHARACTER_TO_ESCAPE = re.compile("[\udc80-\udcff\uef80-\uefff]")
_ESCAPE_TO_SURROGATE = {_ESCAPE_OFFSET + byte: 0xDC00 + byte for byte in range(0x80, 0x100)}
# HFS+ ignores these format characters in a name, and NTFS its trailing dots and spaces.
_IGNORED_IN_NAME = re.compile("[\u200c-\u200f\u202a-\u202e\u206a-\u206f\ufeff]|[. ]+$")


def encode_path(path: str | bytes | os.PathLike[str]) -> str:
    """Return `path` as text that JSON and query strings can carry. `decode_path` reverses it.

    Each byte outside valid UTF-8 becomes the private-use character U+EF00 + byte. A character of
    that range in the name itself is escaped byte by byte, so that no two names collide.
    """
    return _CHARACTER_TO_ESCAPE.sub(_escape_character, os.fsdecode(path))


def decode_path(client_path: str) -> str:
    """Return the operating system's form of a path from `encode_path`."""
    return os.fsdecode(os.fsencode(client_path.translate(_ESCAPE_TO_SURROGATE)))


def is_git_directory_name(name: str) -> bool:
    """Whether some file system treats `name` as `.git`."""
    return _IGNORED_IN_NAME.sub("", name).casefold() in (".git", "git~1")


def parse_client_path(client_path: str) -> PurePosixPath:
    """Decode and check `client_path` without reading the disk, so without regard to symlinks.

    This suffices only for a path in git's index or history. Use `resolve_project_path` for a file.
    """
    if "\0" in client_path:
        raise InvalidInputError("invalid_path", "A path cannot contain U+0000.")
    relative_path = PurePosixPath(decode_path(client_path))
    if relative_path.is_absolute() or ".." in relative_path.parts:
        raise _create_outside_project_error(client_path)
    _reject_git_directory(relative_path, client_path)
    return relative_path


def resolve_project_path(
    project_directory: Path, client_path: str, *, follow_final_symlink: bool = True
) -> Path:
    """Return the real, absolute path of `client_path`, which need not exist.

    An empty `client_path` is the project's root. Raises `ForbiddenError` if the result is outside
    `project_directory` or inside a `.git` directory.
    """
    relative_path = parse_client_path(client_path)
    root_directory = Path(os.path.realpath(project_directory))
    if follow_final_symlink:
        real_path = Path(os.path.realpath(root_directory / relative_path))
    else:
        real_path = Path(
            os.path.realpath(root_directory / relative_path.parent), relative_path.name
        )
    if not real_path.is_relative_to(root_directory):
        raise _create_outside_project_error(client_path)
    _reject_git_directory(PurePosixPath(real_path.relative_to(root_directory)), client_path)
    return real_path


def _escape_character(match: re.Match[str]) -> str:
    return "".join(chr(_ESCAPE_OFFSET + byte) for byte in os.fsencode(match.group()))


def _reject_git_directory(relative_path: PurePosixPath, client_path: str) -> None:
    if any(map(is_git_directory_name, relative_path.parts)):
        raise ForbiddenError("path_in_git_directory", f"{client_path!r} is inside .git.")


def _create_outside_project_error(client_path: str) -> ForbiddenError:
    return ForbiddenError("path_outside_project", f"{client_path!r} is outside the project.")
