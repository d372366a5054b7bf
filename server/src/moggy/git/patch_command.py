"""Runs one git command for a file's patch, and parses its output."""

import hashlib
import os
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import chain

from moggy.git.changed_files import (
    OUTSIDE_INDEX,
    UNSTAGED,
    Comparison,
    RawChange,
    parse_summary,
    run_diff,
)
from moggy.git.file_content import get_large_file_signature
from moggy.git.patch import MAX_PATCH_BYTES, PatchSection, split_patch, truncate_patch
from moggy.git.porcelain import split_records
from moggy.git.process_output import ProcessOutput
from moggy.git.repository import Repository
from moggy.git.schemas import GitConflict

_PATCH_OPTIONS = (
    "--patch",
    "--full-index",
    "--unified=3",
    "--inter-hunk-context=0",
    "--src-prefix=a/",
    "--dst-prefix=b/",
)
# A change of type, such as from a file to a symlink, is a deletion and an addition.
_SECTION_COUNTS = {"T": 2, "U": 0}


@dataclass(frozen=True)
class FilePatch:
    change: RawChange
    sections: tuple[PatchSection, ...] = ()
    is_truncated: bool = False
    conflict: GitConflict | None = None
    # The size and mtime of a working file that is too large to compare.
    large_file_signature: tuple[int, int] | None = None

    @cached_property
    def hunks(self) -> tuple[bytes, ...]:
        return tuple(chain.from_iterable(section.hunks for section in self.sections))

    @property
    def revision(self) -> str:
        change = self.change
        # A section's header has both blob ids, so it also covers binary and truncated content.
        summary = (change.old_mode, change.new_mode, self.conflict, self.large_file_signature)
        parts = [ascii(summary).encode(), *(section.header for section in self.sections)]
        return hashlib.sha256(b"\n".join((*parts, *self.hunks))).hexdigest()


def run_patch_command(
    repository: Repository, comparison: Comparison, path: str, *other_paths: str
) -> FilePatch | None:
    signature = get_large_file_signature(repository, path) if comparison is UNSTAGED else None
    format_options = ("--raw",) if signature else ("--raw", *_PATCH_OPTIONS)
    output = run_diff(repository, comparison, format_options, (path, *other_paths), MAX_PATCH_BYTES)
    patch = _parse_file_patch(output, path)
    if patch and signature:
        return replace(patch, large_file_signature=signature)
    # `--raw` also lists a file whose timestamps alone differ from the index.
    if patch is None or (patch.change.code == "M" and not patch.sections):
        return None
    return patch


def run_new_file_command(repository: Repository, path: str) -> FilePatch | None:
    """Compare a working file with nothing, without reading the index."""
    options = ("--raw", *_PATCH_OPTIONS)
    output = run_diff(repository, OUTSIDE_INDEX, options, (os.devnull, path), MAX_PATCH_BYTES)
    return _parse_file_patch(output, path)


def _parse_file_patch(output: ProcessOutput, path: str) -> FilePatch | None:
    """Select `path` from the output, which also covers a directory that has taken its name."""
    # An empty record separates the raw records from the patch.
    raw_output, separator, patch = output.stdout.partition(b"\0\0")
    changes = parse_summary(split_records(raw_output + separator[:1])).changes
    own_changes = [change for change in changes if change.path == path]
    if not own_changes:
        return None
    limited_patch = truncate_patch(patch)
    sections = split_patch(limited_patch)
    start_index = _count_sections(changes[: changes.index(own_changes[0])])
    end_index = start_index + _count_sections(own_changes)
    is_output_truncated = output.is_truncated or len(limited_patch) < len(patch)
    return FilePatch(
        # A conflicted file has a `U` record, followed by its comparison with our version, if any.
        change=replace(own_changes[-1], code=own_changes[0].code),
        sections=tuple(sections[start_index:end_index]),
        is_truncated=is_output_truncated and end_index >= len(sections),
    )


def _count_sections(changes: list[RawChange]) -> int:
    return sum(_SECTION_COUNTS.get(change.code, 1) for change in changes)
