"""Splits and builds patches. Bytes throughout, so that CR and any encoding survive."""

import os
import re
from dataclasses import dataclass

MAX_PATCH_BYTES = 2 * 1024 * 1024
MAX_PATCH_LINE_COUNT = 20_000

# A line of a hunk's body starts with a space, +, - or backslash, so it has neither prefix.
_SECTION_PREFIX = b"diff --git "
_HUNK_PREFIX = b"@@ "
_HUNK_HEADER = re.compile(rb"@@ -(\d+)(?:,(\d+))? \+(\d+)(?:,(\d+))? @@")


@dataclass(frozen=True)
class PatchSection:
    """The part of a patch under one `diff --git` line. No part has a final newline."""

    header: bytes = b""
    hunks: tuple[bytes, ...] = ()

    @property
    def is_binary(self) -> bool:
        return b"\nBinary files " in self.header


def truncate_patch(patch: bytes) -> bytes:
    """Return the start of `patch` that is within the limits, ending with a whole line."""
    if patch.count(b"\n") > MAX_PATCH_LINE_COUNT:
        remainder = patch.split(b"\n", MAX_PATCH_LINE_COUNT)[-1]
        patch = patch[: len(patch) - len(remainder)]
    return patch[: patch.rfind(b"\n", 0, MAX_PATCH_BYTES) + 1]


def split_patch(patch: bytes) -> list[PatchSection]:
    sections = []
    # What precedes the first section is a notice about unmerged paths, or nothing.
    for section in _split_before_lines(b"\n" + patch.removesuffix(b"\n"), _SECTION_PREFIX)[1:]:
        header, *hunks = _split_before_lines(section, _HUNK_PREFIX)
        sections.append(PatchSection(header, tuple(hunks)))
    return sections


def count_changed_lines(hunks: tuple[bytes, ...]) -> tuple[int, int]:
    text = b"\n".join(hunks)
    return text.count(b"\n+"), text.count(b"\n-")


def build_hunk_patch(path: str, hunk: bytes, is_reversed: bool) -> bytes:
    """Return a patch that applies only `hunk` to `path`, without a rename or a change of mode."""
    header = _HUNK_HEADER.match(hunk)
    assert header is not None
    old_start, old_count, new_start, new_count = map(int, header.groups(b"1"))
    # The other side's start counts the hunks before this one. `git apply` would search from
    # there, and in a file with repeated lines it would change the wrong ones.
    start = max(new_start if is_reversed else old_start, 1)
    old_range = b"%d,%d" % (start if old_count else 0, old_count)
    new_range = b"%d,%d" % (start if new_count else 0, new_count)
    old_name, new_name = _quote_path(f"a/{path}"), _quote_path(f"b/{path}")
    return b"".join(
        (
            b"diff --git %s %s\n--- %s\n+++ %s\n" % (old_name, new_name, old_name, new_name),
            b"@@ -%s +%s @@%s\n" % (old_range, new_range, hunk[header.end() :]),
        )
    )


def _split_before_lines(text: bytes, line_prefix: bytes) -> list[bytes]:
    first_part, *other_parts = text.split(b"\n" + line_prefix)
    return [first_part, *(line_prefix + part for part in other_parts)]


def _quote_path(path: str) -> bytes:
    return b'"%s"' % b"".join(b"\\%03o" % byte for byte in os.fsencode(path))
