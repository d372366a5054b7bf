"""One file's diff as the app shows it, with its unchanged lines and its images."""

import base64
import posixpath

from moggy.errors import NotFoundError, TooLargeError
from moggy.git.changed_files import (
    ABSENT_MODE,
    MAX_FILE_BYTES,
    STAGED,
    SUBMODULE_MODE,
    SYMLINK_MODE,
    UNSTAGED,
    Comparison,
    RawChange,
    create_changed_file,
)
from moggy.git.errors import StaleDiffError
from moggy.git.file_content import Side, read_byte_count, read_content
from moggy.git.file_patch import Listing, read_file_patch, read_listed_patch
from moggy.git.patch import MAX_PATCH_BYTES, count_changed_lines
from moggy.git.patch_command import FilePatch
from moggy.git.repository import Repository
from moggy.git.schemas import DiffContext, DiffImage, DiffKind, FileDiff, GitChange

_IMAGE_MEDIA_TYPES = {
    ".png": "image/png",
    ".jpg": "image/jpeg",
    ".jpeg": "image/jpeg",
    ".gif": "image/gif",
    ".webp": "image/webp",
    ".bmp": "image/bmp",
    ".ico": "image/x-icon",
}


def read_diff(
    repository: Repository, comparison: Comparison, client_path: str, listing: Listing
) -> FileDiff:
    path = repository.get_repository_path(client_path)
    patch = read_listed_patch(repository, comparison, path, listing)
    if patch is None:
        return FileDiff(
            path=client_path, change=GitChange.MODIFIED, kind=DiffKind.UNCHANGED, revision=""
        )
    change = patch.change
    kind = _get_kind(patch)
    is_binary = kind in (DiffKind.BINARY, DiffKind.IMAGE, DiffKind.TOO_LARGE)
    old_byte_count = read_byte_count(repository, comparison, change, "old") if is_binary else None
    new_byte_count = read_byte_count(repository, comparison, change, "new") if is_binary else None
    if max(old_byte_count or 0, new_byte_count or 0) > MAX_FILE_BYTES:
        kind = DiffKind.TOO_LARGE
    line_counts = None if is_binary or patch.is_truncated else count_changed_lines(patch.hunks)
    return FileDiff(
        **dict(create_changed_file(repository, change, line_counts)),
        kind=kind,
        hunks=[hunk.decode(errors="replace") for hunk in patch.hunks],
        old_mode=None if change.old_mode == ABSENT_MODE else change.old_mode,
        new_mode=None if change.new_mode == ABSENT_MODE else change.new_mode,
        old_byte_count=old_byte_count,
        new_byte_count=new_byte_count,
        conflict=patch.conflict,
        is_truncated=patch.is_truncated,
        can_stage_hunks=comparison in (STAGED, UNSTAGED) and has_stageable_hunks(patch),
        revision=patch.revision,
    )


def read_context(
    repository: Repository,
    comparison: Comparison,
    client_path: str,
    revision: str,
    start_line: int,
    line_count: int,
) -> DiffContext:
    """Return lines of the old version, which unlike a working file cannot change meanwhile."""
    patch = read_unchanged_patch(repository, comparison, client_path, revision)
    content = read_content(repository, comparison, patch.change, "old") or b""
    all_lines = content.removesuffix(b"\n").split(b"\n") if content else []
    lines = all_lines[start_line - 1 : start_line - 1 + line_count]
    if sum(map(len, lines)) > MAX_PATCH_BYTES:
        raise TooLargeError("too_large", f"The lines exceed {MAX_PATCH_BYTES} bytes.")
    return DiffContext(
        lines=[line.decode(errors="replace") for line in lines], total_line_count=len(all_lines)
    )


def read_image(
    repository: Repository, comparison: Comparison, client_path: str, revision: str, side: Side
) -> DiffImage:
    patch = read_unchanged_patch(repository, comparison, client_path, revision)
    is_image = _get_kind(patch) is DiffKind.IMAGE
    content = read_content(repository, comparison, patch.change, side) if is_image else None
    if content is None:
        raise NotFoundError("image_not_found", f"{client_path!r} has no image on the {side} side.")
    encoded_content = base64.b64encode(content).decode()
    return DiffImage(data_uri=f"data:{_get_media_type(patch.change)};base64,{encoded_content}")


def read_unchanged_patch(
    repository: Repository, comparison: Comparison, client_path: str, revision: str
) -> FilePatch:
    """Return the patch that the client saw as `revision`, or raise `StaleDiffError`."""
    patch = read_file_patch(repository, comparison, repository.get_repository_path(client_path))
    if patch is None or patch.revision != revision:
        raise StaleDiffError(client_path)
    return patch


def has_stageable_hunks(patch: FilePatch) -> bool:
    is_complete_text = _get_kind(patch) is DiffKind.TEXT and not patch.is_truncated
    return is_complete_text and bool(patch.hunks) and patch.change.code != "U"


def _get_kind(patch: FilePatch) -> DiffKind:
    modes = (patch.change.old_mode, patch.change.new_mode)
    if patch.large_file_signature:
        return DiffKind.TOO_LARGE
    if SUBMODULE_MODE in modes:
        return DiffKind.SUBMODULE
    if SYMLINK_MODE in modes:
        return DiffKind.SYMLINK
    if any(section.is_binary for section in patch.sections):
        return DiffKind.IMAGE if _get_media_type(patch.change) else DiffKind.BINARY
    return DiffKind.TEXT


def _get_media_type(change: RawChange) -> str | None:
    return _IMAGE_MEDIA_TYPES.get(posixpath.splitext(change.path)[1].lower())
