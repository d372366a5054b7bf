"""Parses `git status --porcelain=v2 -z`."""

import os
from dataclasses import dataclass, field

from moggy.git.schemas import GitConflict

UNCHANGED_CODE = "."
CONFLICTS = {
    "UU": GitConflict.BOTH_MODIFIED,
    "AA": GitConflict.BOTH_ADDED,
    "DD": GitConflict.BOTH_DELETED,
    "AU": GitConflict.ADDED_BY_US,
    "UA": GitConflict.ADDED_BY_THEM,
    "DU": GitConflict.DELETED_BY_US,
    "UD": GitConflict.DELETED_BY_THEM,
}


@dataclass(frozen=True, slots=True)
class IndexEntry:
    """The mode 000000 means that there is no entry at `path`."""

    mode: str
    object_id: str
    path: str


@dataclass(frozen=True, slots=True)
class TrackedChange:
    staged_code: str
    unstaged_code: str
    # The path of `head` is a rename's source.
    head: IndexEntry
    index: IndexEntry

    @property
    def path(self) -> str:
        return self.index.path

    @property
    def is_staged(self) -> bool:
        return self.staged_code != UNCHANGED_CODE

    @property
    def is_unstaged(self) -> bool:
        return self.unstaged_code != UNCHANGED_CODE


@dataclass
class PorcelainStatus:
    headers: dict[str, str] = field(default_factory=dict)
    changes: list[TrackedChange] = field(default_factory=list)
    conflicts: dict[str, GitConflict] = field(default_factory=dict)
    untracked_paths: list[str] = field(default_factory=list)
    ignored_paths: list[str] = field(default_factory=list)
    is_truncated: bool = False


def split_records(output: bytes) -> list[str]:
    """Split NUL-terminated records, dropping a last one that a size limit has cut off."""
    return os.fsdecode(output).split("\0")[:-1]


def parse_status(output: bytes) -> PorcelainStatus:
    status = PorcelainStatus()
    records = iter(split_records(output))
    for record in records:
        content = record[2:]
        match record[0]:
            case "#":
                name, _, value = content.partition(" ")
                status.headers[name] = value
            case "1":
                *fields, path = content.split(" ", 7)
                status.changes.append(_create_change(fields, path, path))
            case "2":
                *fields, _score, path = content.split(" ", 8)
                status.changes.append(_create_change(fields, next(records, path), path))
            case "u":
                status.conflicts[content.split(" ", 9)[9]] = CONFLICTS[content[:2]]
            case "?":
                # Only a nested repository has a trailing slash.
                status.untracked_paths.append(content.removesuffix("/"))
            case "!":
                status.ignored_paths.append(content.removesuffix("/"))
    return status


def _create_change(fields: list[str], old_path: str, path: str) -> TrackedChange:
    codes, _submodule_state, head_mode, index_mode, _working_mode, head_id, index_id = fields
    return TrackedChange(
        staged_code=codes[0],
        unstaged_code=codes[1],
        head=IndexEntry(head_mode, head_id, old_path),
        index=IndexEntry(index_mode, index_id, path),
    )
