"""Pages of commits, and one commit's detail."""

import heapq
import re
from itertools import islice

from moggy.errors import InvalidInputError, NotFoundError
from moggy.git.changed_files import (
    FIRST_PARENT_OPTIONS,
    Comparison,
    create_changed_files,
    is_raw_record,
    parse_raw_change,
    parse_summary,
    run_diff,
)
from moggy.git.errors import GitCommandError
from moggy.git.log_format import (
    COMMIT_PLACEHOLDERS,
    create_log_command,
    parse_commits,
    parse_timestamp,
    replace_invalid_bytes,
)
from moggy.git.porcelain import split_records
from moggy.git.repository import Repository
from moggy.git.schemas import MAX_ENTRY_COUNT, Commit, CommitDetail, CommitPage

PAGE_SIZE = 50
# The commit that the first page started from, and the number of commits on earlier pages.
_CURSOR = re.compile(r"([0-9a-f]{40,64})-([0-9]{1,9})")
_LOG_COMMAND = create_log_command(COMMIT_PLACEHOLDERS)
_DETAIL_PLACEHOLDERS = (*COMMIT_PLACEHOLDERS, "%cN", "%at", "%B")


def list_commits(
    repository: Repository, cursor: str | None = None, query: str = "", client_path: str = ""
) -> CommitPage:
    """Return commits of HEAD. Later pages start from the same commit, whatever HEAD is by then."""
    is_filtered = bool(query or client_path)
    start_hash, offset = _parse_cursor(cursor) if cursor else ("HEAD", 0)
    try:
        if is_filtered:
            start_hash = repository.git.read_line("rev-parse", "--verify", start_hash)
            max_count = offset + PAGE_SIZE + 1
            commits = _filter_commits(repository, start_hash, query, client_path, max_count)[
                offset:
            ]
        else:
            commits = _read_log(repository, start_hash, PAGE_SIZE + 1, f"--skip={offset}")
    except GitCommandError:
        if cursor:
            check_commit_exists(repository, start_hash)
        elif not _has_commit(repository, "HEAD"):
            return CommitPage(commits=[], next_cursor=None)
        raise
    if len(commits) <= PAGE_SIZE:
        return CommitPage(commits=commits, next_cursor=None)
    start_hash = commits[0].hash if start_hash == "HEAD" else start_hash
    return CommitPage(commits=commits[:PAGE_SIZE], next_cursor=f"{start_hash}-{offset + PAGE_SIZE}")


def read_commit(repository: Repository, commit_hash: str) -> Commit:
    return _read_log(repository, f"{commit_hash}^{{commit}}", 1)[0]


def read_commit_detail(repository: Repository, commit_hash: str) -> CommitDetail:
    command = (*create_log_command(_DETAIL_PLACEHOLDERS), "-1", f"{commit_hash}^{{commit}}")
    format_options = (*FIRST_PARENT_OPTIONS, "--raw", "--numstat")
    try:
        output = run_diff(repository, Comparison(command), format_options)
    except GitCommandError:
        check_commit_exists(repository, commit_hash)
        raise
    records = split_records(output.stdout)
    fields = map(replace_invalid_bytes, records[: len(_DETAIL_PLACEHOLDERS)])
    *commit_fields, committer, author_timestamp, message = fields
    summary = parse_summary(records[len(_DETAIL_PLACEHOLDERS) :])
    return CommitDetail(
        **dict(parse_commits(commit_fields)[0]),
        full_message=message.rstrip("\n"),
        committer=committer,
        authored_at=parse_timestamp(author_timestamp),
        files=create_changed_files(repository, summary, MAX_ENTRY_COUNT),
        is_truncated=output.is_truncated or len(summary.changes) > MAX_ENTRY_COUNT,
    )


def check_commit_exists(repository: Repository, commit_hash: str) -> None:
    if not _has_commit(repository, commit_hash):
        raise NotFoundError("commit_not_found", f"No commit has the hash {commit_hash}.")


def _has_commit(repository: Repository, revision: str) -> bool:
    arguments = ("rev-parse", "--quiet", "--verify", f"{revision}^{{commit}}")
    return repository.git.run(*arguments, allowed_exit_statuses=(0, 1)).exit_status == 0


def _parse_cursor(cursor: str) -> tuple[str, int]:
    match = _CURSOR.fullmatch(cursor)
    if match is None:
        raise InvalidInputError("invalid_cursor", "cursor is not the nextCursor of a page.")
    return match[1], int(match[2])


def _filter_commits(
    repository: Repository, start_hash: str, query: str, client_path: str, max_count: int
) -> list[Commit]:
    """Return the first `max_count` matches. Neither filter can resume with `--skip`."""
    if query and client_path:
        raise InvalidInputError("invalid_request", "Pass query or path, not both.")
    if query:
        return _search_commits(repository, start_hash, query, max_count)
    return _follow_file(
        repository, start_hash, repository.get_repository_path(client_path), max_count
    )


def _search_commits(
    repository: Repository, start_hash: str, query: str, max_count: int
) -> list[Commit]:
    # In the C locale, git ignores the case of ASCII letters only.
    repository = repository.override_variables(LC_ALL="C.UTF-8")
    # A newline would separate two patterns.
    pattern = query.replace("\n", " ")
    # One command would require both options to match.
    matches = [
        _read_log(repository, start_hash, max_count, "-i", "--fixed-strings", f"{option}={pattern}")
        for option in ("--grep", "--author")
    ]
    merged_commits = heapq.merge(*matches, key=lambda commit: commit.at, reverse=True)
    return list({commit.hash: commit for commit in merged_commits}.values())[:max_count]


def _follow_file(
    repository: Repository, start_hash: str, path: str, max_count: int
) -> list[Commit]:
    comparison = Comparison((*_LOG_COMMAND, f"--max-count={max_count}", "--root", start_hash))
    output = run_diff(repository, comparison, ("--follow", "--raw"), [path])
    commits: list[Commit] = []
    records = iter(split_records(output.stdout))
    for record in records:
        if is_raw_record(record):
            commits[-1].path = repository.get_client_path(parse_raw_change(record, records).path)
        else:
            fields = [record, *islice(records, len(COMMIT_PLACEHOLDERS) - 1)]
            commits += parse_commits(map(replace_invalid_bytes, fields))
    return commits


def _read_log(repository: Repository, revision: str, max_count: int, *options: str) -> list[Commit]:
    arguments = (*_LOG_COMMAND, "-z", f"--max-count={max_count}", *options, revision, "--")
    return parse_commits(
        repository.git.run(*arguments).stdout.decode(errors="replace").split("\0")[:-1]
    )
