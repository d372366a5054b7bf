"""The fields that `git log` prints for a commit, and their parsing."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from typing import Literal

from moggy.git.changed_files import LOG_OPTIONS
from moggy.git.schemas import Commit, GitRef

COMMIT_PLACEHOLDERS = ("%H", "%P", "%aN", "%aE", "%ct", "%D", "%s")
_MAX_TIMESTAMP = int(datetime(9999, 1, 1, tzinfo=UTC).timestamp())
_REF_KINDS: dict[str, Literal["branch", "remote", "tag"]] = {
    "refs/heads/": "branch",
    "refs/remotes/": "remote",
    "refs/tags/": "tag",
}
# Naming the refs overrides log.excludeDecoration.
_DECORATION_OPTIONS = (
    "--decorate=full",
    *(f"--decorate-refs={pattern}" for pattern in ("HEAD", *_REF_KINDS)),
)


def create_log_command(placeholders: Sequence[str]) -> tuple[str, ...]:
    """Return a command that prints each placeholder as one NUL-terminated record."""
    format_option = f"--format={'%x00'.join(placeholders)}"
    return ("log", format_option, *LOG_OPTIONS, *_DECORATION_OPTIONS)


def parse_commits(fields: Iterable[str]) -> list[Commit]:
    """Parse groups of `COMMIT_PLACEHOLDERS`, dropping a last one that a size limit has cut off."""
    groups = zip(*[iter(fields)] * len(COMMIT_PLACEHOLDERS), strict=False)
    return [
        Commit(
            hash=commit_hash,
            message=subject,
            author=author,
            author_email=author_email,
            at=parse_timestamp(timestamp),
            parent_hashes=parents.split(),
            refs=_parse_refs(decorations) if decorations else [],
        )
        for commit_hash, parents, author, author_email, timestamp, decorations, subject in groups
    ]


def parse_timestamp(timestamp: str) -> datetime:
    """git accepts commits whose date is missing or beyond the range of `datetime`."""
    return datetime.fromtimestamp(min(int(timestamp or 0), _MAX_TIMESTAMP), UTC)


def replace_invalid_bytes(record: str) -> str:
    return record.encode(errors="surrogateescape").decode(errors="replace")


def _parse_refs(decorations: str) -> list[GitRef]:
    refs = []
    for decoration in decorations.split(", "):
        full_name = decoration.rpartition(" ")[2]
        for prefix, kind in _REF_KINDS.items():
            # `origin/HEAD` only repeats the remote's default branch.
            if full_name.startswith(prefix) and not full_name.endswith("/HEAD"):
                is_current = decoration.startswith("HEAD -> ")
                name = full_name.removeprefix(prefix)
                refs.append(GitRef(name=name, kind=kind, is_current=is_current))
    return refs
