"""The state of HEAD, and the operation in progress."""

import os
from collections.abc import Mapping
from contextlib import suppress

from moggy.git.repository import Repository
from moggy.git.schemas import GitBranch, GitOperation
from moggy.paths import encode_path

# A rebase comes first, because it also writes the other markers while it applies a commit.
OPERATION_MARKERS = {
    "rebase-merge": GitOperation.REBASE,
    "rebase-apply": GitOperation.REBASE,
    "MERGE_HEAD": GitOperation.MERGE,
    "CHERRY_PICK_HEAD": GitOperation.CHERRY_PICK,
    "REVERT_HEAD": GitOperation.REVERT,
}


def create_branch(repository: Repository, status_headers: Mapping[str, str]) -> GitBranch:
    head_name, head_hash = status_headers["branch.head"], status_headers["branch.oid"]
    upstream = status_headers.get("branch.upstream")
    ahead_count, behind_count = status_headers.get("branch.ab", "+0 -0").split()
    is_detached = head_name == "(detached)"
    name = _read_rebased_branch_name(repository) if is_detached else head_name
    return GitBranch(
        name=name and encode_path(name),
        head_hash=None if head_hash == "(initial)" else head_hash,
        is_detached=is_detached,
        upstream=upstream and encode_path(upstream),
        ahead_count=int(ahead_count),
        behind_count=-int(behind_count),
        operation=find_operation(repository),
    )


def find_operation(repository: Repository) -> GitOperation | None:
    for marker_name, operation in OPERATION_MARKERS.items():
        if os.path.exists(f"{repository.git_directory}/{marker_name}"):
            return operation
    return None


def read_prepared_message(repository: Repository) -> str | None:
    try:
        message = (repository.git_directory / "MERGE_MSG").read_bytes()
    except FileNotFoundError:
        return None
    output = repository.git.run("stripspace", "--strip-comments", standard_input=message)
    return output.stdout.decode(errors="replace").strip()


def _read_rebased_branch_name(repository: Repository) -> str | None:
    for directory_name in ("rebase-merge", "rebase-apply"):
        with suppress(FileNotFoundError):
            ref = os.fsdecode(
                (repository.git_directory / directory_name / "head-name").read_bytes()
            )
            if ref.startswith("refs/heads/"):
                return ref.removeprefix("refs/heads/").strip()
    return None
