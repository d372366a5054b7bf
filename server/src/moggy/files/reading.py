import codecs
import hashlib
import os
import stat
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

import aiofiles
from aiofiles.threadpool.binary import AsyncBufferedReader

from moggy.errors import InvalidInputError, TooLargeError
from moggy.files.errors import convert_os_errors
from moggy.files.schemas import FileContent, ReadOnlyReason
from moggy.paths import resolve_project_path

MEGABYTE = 1024 * 1024
MAX_EDITABLE_BYTES = MEGABYTE
MAX_TEXT_BYTES = 10 * MEGABYTE
MAX_PREVIEW_BYTES = 20 * MEGABYTE
# Like git, treat a file as binary if this many leading bytes contain NUL.
_BINARY_TEST_BYTES = 8000
_UTF16_BOMS = (codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)


def compute_revision(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()


async def read_text_file(project_directory: Path, client_path: str) -> FileContent:
    path = resolve_project_path(project_directory, client_path)
    async with _open_regular_file(path, client_path) as file:
        status = os.fstat(file.fileno())
        head = await file.read(_BINARY_TEST_BYTES)
        is_utf16 = head.startswith(_UTF16_BOMS)
        if b"\0" in head and not is_utf16:
            return _create_content("", "", status.st_size, ReadOnlyReason.BINARY)
        await file.seek(0)
        content = await _read_bytes(file, client_path, MAX_TEXT_BYTES)
    text = content.decode("utf-16" if is_utf16 else "utf-8", errors="replace")
    reason = None
    if text.encode() != content:
        reason = ReadOnlyReason.NOT_UTF8
    elif len(content) > MAX_EDITABLE_BYTES:
        reason = ReadOnlyReason.TOO_LARGE
    elif not (status.st_mode & 0o222 and os.access(path, os.W_OK)):
        reason = ReadOnlyReason.NOT_WRITABLE
    return _create_content(text, compute_revision(content), len(content), reason)


async def read_preview_file(project_directory: Path, client_path: str) -> bytes:
    path = resolve_project_path(project_directory, client_path)
    async with _open_regular_file(path, client_path) as file:
        return await _read_bytes(file, client_path, MAX_PREVIEW_BYTES)


def _create_content(
    text: str, revision: str, size: int, reason: ReadOnlyReason | None
) -> FileContent:
    return FileContent(
        text=text,
        revision=revision,
        size=size,
        read_only=reason is not None,
        read_only_reason=reason,
    )


@asynccontextmanager
async def _open_regular_file(path: Path, client_path: str) -> AsyncIterator[AsyncBufferedReader]:
    def open_descriptor(name: str, flags: int) -> int:
        # Opening a FIFO would block, or wake the process that waits to write to it.
        mode = os.stat(name).st_mode
        if not (stat.S_ISREG(mode) or stat.S_ISDIR(mode)):
            message = f"{client_path!r} is a pipe, socket or device, not a regular file."
            raise InvalidInputError("not_a_regular_file", message)
        # The flags cover a file that is replaced after its path was resolved and checked.
        return os.open(name, flags | os.O_NOFOLLOW | os.O_NONBLOCK)

    with convert_os_errors(client_path):
        async with aiofiles.open(path, "rb", opener=open_descriptor) as file:
            yield file


async def _read_bytes(file: AsyncBufferedReader, client_path: str, max_bytes: int) -> bytes:
    content = await file.read(max_bytes + 1)
    if len(content) > max_bytes:
        message = f"{client_path!r} is larger than the limit of {max_bytes // MEGABYTE} MB."
        raise TooLargeError("file_too_large", message)
    return content
