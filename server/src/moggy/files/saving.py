import asyncio
import os
import stat
import uuid
from contextlib import suppress
from pathlib import Path

import aiofiles
import aiofiles.os

from moggy.errors import ConflictError, InvalidInputError, NotFoundError, TooLargeError
from moggy.files.errors import convert_os_errors
from moggy.files.reading import MAX_EDITABLE_BYTES, compute_revision, read_text_file
from moggy.files.schemas import FileContent, FileSave, SavedFile
from moggy.paths import resolve_project_path


class FileSaver:
    def __init__(self) -> None:
        # Of two saves from the same base revision, the second must see the first one's result.
        self._lock = asyncio.Lock()

    async def save_file(
        self, project_directory: Path, client_path: str, request: FileSave
    ) -> SavedFile:
        """Atomically replace the file, or a symlink's target, if it has `request.base_revision`."""
        content = _encode_text(request.text)
        saved_file = SavedFile(revision=compute_revision(content), size=len(content))
        path = resolve_project_path(project_directory, client_path)
        async with self._lock:
            current_file = await _read_if_present(project_directory, client_path)
            # A retry of a save whose response was lost succeeds.
            if current_file and current_file.revision == saved_file.revision:
                return saved_file
            _check_replaceable(current_file, client_path, request.base_revision)
            temporary_path = path.with_name(f".moggy-{uuid.uuid4().hex}.tmp")
            with convert_os_errors(client_path):
                try:
                    await _write_replacement(temporary_path, path, content)
                    # Syncing is slow enough for an agent to have written the file meanwhile.
                    current_file = await _read_if_present(project_directory, client_path)
                    _check_replaceable(current_file, client_path, request.base_revision)
                    await aiofiles.os.replace(temporary_path, path)
                finally:
                    temporary_path.unlink(missing_ok=True)
        return saved_file


def _encode_text(text: str) -> bytes:
    try:
        content = text.encode()
    except UnicodeEncodeError as error:
        message = f"text has the unpaired surrogate U+{ord(text[error.start]):04X}."
        raise InvalidInputError("invalid_text", message) from error
    if len(content) > MAX_EDITABLE_BYTES:
        message = f"text has {len(content)} bytes; the limit is {MAX_EDITABLE_BYTES}."
        raise TooLargeError("text_too_large", message)
    return content


async def _read_if_present(project_directory: Path, client_path: str) -> FileContent | None:
    try:
        return await read_text_file(project_directory, client_path)
    except NotFoundError:
        return None


def _check_replaceable(
    current_file: FileContent | None, client_path: str, base_revision: str | None
) -> None:
    if current_file is None:
        if base_revision is not None:
            raise ConflictError("file_conflict", f"{client_path!r} was deleted.")
    elif current_file.revision != base_revision:
        raise ConflictError("file_conflict", f"{client_path!r} changed after baseRevision.")
    elif current_file.read_only:
        message = f"{client_path!r} is read-only: {current_file.read_only_reason}."
        raise InvalidInputError("file_read_only", message)


async def _write_replacement(temporary_path: Path, original_path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(original_path.parent, exist_ok=True)
    async with aiofiles.open(temporary_path, "xb") as file:
        # The mode is set before the write, so that a private file's text is never exposed.
        with suppress(FileNotFoundError):
            _copy_permissions(await aiofiles.os.stat(original_path), file.fileno())
        await file.write(content)
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())


def _copy_permissions(status: os.stat_result, descriptor: int) -> None:
    # Only root may give a file to another user.
    with suppress(PermissionError):
        os.fchown(descriptor, status.st_uid, status.st_gid)
    os.fchmod(descriptor, stat.S_IMODE(status.st_mode))
