"""Runs git's diff commands with fixed options, and parses `--raw` and `--numstat` records."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field

from moggy.git.porcelain import split_records
from moggy.git.process_output import ProcessOutput
from moggy.git.repository import Repository
from moggy.git.runner import DEFAULT_MAX_OUTPUT_BYTES
from moggy.git.schemas import ChangedFile, GitChange

RENAME_LIMIT = 1000
MAX_FILE_BYTES = 20 * 1024 * 1024
ABSENT_MODE = "000000"
SYMLINK_MODE = "120000"
SUBMODULE_MODE = "160000"
CHANGES = {
    "A": GitChange.ADDED,
    "C": GitChange.ADDED,
    "M": GitChange.MODIFIED,
    "T": GitChange.MODIFIED,
    "D": GitChange.DELETED,
    "R": GitChange.RENAMED,
    "U": GitChange.CONFLICTED,
}

# Each of these overrides a display option that the user may have configured.
DIFF_OPTIONS = (
    "-z",
    "--no-color",
    "--no-ext-diff",
    "--no-textconv",
    "--no-relative",
    "--no-abbrev",
    "--diff-algorithm=myers",
    "--indent-heuristic",
    "--find-renames",
    f"-l{RENAME_LIMIT}",
    "--submodule=short",
    "--ignore-submodules=none",
    "-O/dev/null",
)
DIFF_CONFIG = (
    # Otherwise `git diff` takes index.lock, despite GIT_OPTIONAL_LOCKS=0.
    "diff.autoRefreshIndex=false",
    "diff.suppressBlankEmpty=false",
    # git reports a larger file as binary, without loading it.
    f"core.bigFileThreshold={MAX_FILE_BYTES}",
    "log.follow=false",
)
LOG_OPTIONS = ("--no-show-signature", "--no-notes", "--encoding=UTF-8", "--use-mailmap")
FIRST_PARENT_OPTIONS = ("--root", "--diff-merges=first-parent")


@dataclass(frozen=True)
class Comparison:
    """Two versions of a tree, as the git command that compares them."""

    command: tuple[str, ...]
    allowed_exit_statuses: tuple[int, ...] = (0,)


# For a conflicted file, `--ours` gives a plain patch instead of a combined one.
UNSTAGED = Comparison(("diff", "--ours"))
STAGED = Comparison(("diff", "--cached"))
# Compares two paths. Exit status 1 means that they differ.
OUTSIDE_INDEX = Comparison(("diff", "--no-index"), allowed_exit_statuses=(0, 1))


def compare_with_parent(commit_hash: str) -> Comparison:
    revision = f"{commit_hash}^{{commit}}"
    return Comparison(("show", "--format=", *LOG_OPTIONS, *FIRST_PARENT_OPTIONS, revision))


def compare_trees(old_tree_id: str, new_tree_id: str) -> Comparison:
    return Comparison(("diff", old_tree_id, new_tree_id))


@dataclass(frozen=True, slots=True)
class RawChange:
    code: str
    old_mode: str
    new_mode: str
    old_id: str
    # All zeros for a file in the working tree.
    new_id: str
    old_path: str
    path: str


@dataclass
class DiffSummary:
    changes: list[RawChange] = field(default_factory=list)
    # Added and deleted lines by path. A binary file has no item.
    line_counts: dict[str, tuple[int, int]] = field(default_factory=dict)


def run_diff(
    repository: Repository,
    comparison: Comparison,
    format_options: Sequence[str],
    paths: Sequence[str] = (),
    max_output_bytes: int = DEFAULT_MAX_OUTPUT_BYTES,
) -> ProcessOutput:
    return repository.git.run(
        *comparison.command,
        *DIFF_OPTIONS,
        *format_options,
        "--",
        *paths,
        config=DIFF_CONFIG,
        allowed_exit_statuses=comparison.allowed_exit_statuses,
        max_output_bytes=max_output_bytes,
    )


def read_summary(
    repository: Repository, comparison: Comparison, *format_options: str, paths: Sequence[str] = ()
) -> DiffSummary:
    output = run_diff(repository, comparison, format_options, paths)
    return parse_summary(split_records(output.stdout))


def parse_summary(records: Iterable[str]) -> DiffSummary:
    summary = DiffSummary()
    record_iterator = iter(records)
    for record in record_iterator:
        if is_raw_record(record):
            summary.changes.append(parse_raw_change(record, record_iterator))
            continue
        added_count, deleted_count, path = record.split("\t", 2)
        if not path:  # A rename: its two paths follow.
            next(record_iterator, "")
            path = next(record_iterator, "")
        if added_count != "-":
            summary.line_counts[path] = (int(added_count), int(deleted_count))
    return summary


def is_raw_record(record: str) -> bool:
    # In a log, a newline separates a commit's fields from its first file.
    return record.startswith((":", "\n:"))


def parse_raw_change(record: str, following_records: Iterator[str]) -> RawChange:
    """Consumes the one or two paths that follow `record`."""
    old_mode, new_mode, old_id, new_id, status = record.lstrip("\n:").split(" ")
    old_path = next(following_records, "")
    path = next(following_records, "") if status[0] in "RC" else old_path
    return RawChange(status[0], old_mode, new_mode, old_id, new_id, old_path, path)


def create_changed_file(
    repository: Repository, change: RawChange, line_counts: tuple[int, int] | None
) -> ChangedFile:
    added_line_count, deleted_line_count = line_counts or (None, None)
    return ChangedFile(
        path=repository.get_client_path(change.path),
        old_path=repository.get_client_path(change.old_path) if change.code == "R" else None,
        change=CHANGES[change.code],
        is_outside_project=not repository.is_in_project(change.path),
        added_line_count=added_line_count,
        deleted_line_count=deleted_line_count,
    )


def create_changed_files(
    repository: Repository, summary: DiffSummary, max_count: int
) -> list[ChangedFile]:
    return [
        create_changed_file(repository, change, summary.line_counts.get(change.path))
        for change in summary.changes[:max_count]
    ]
