"""Creates a commit as `git commit` does at the desk."""

import re
from dataclasses import replace

from moggy.errors import ConflictError
from moggy.git.branch import find_operation
from moggy.git.errors import GitCommandError
from moggy.git.history import read_commit
from moggy.git.repository import Repository
from moggy.git.runner import FATAL_EXIT_STATUS
from moggy.git.schemas import Commit, CommitRequest, GitIdentity, GitOperation
from moggy.git.status import compute_staged_revision, read_tracked_status

COMMIT_TIMEOUT_SECONDS = 30 * 60
# As in "[main (root-commit) 1a2b3c4] Subject". Hooks write to standard error.
_SUMMARY_HASH = re.compile(rb"^\[.*? ([0-9a-f]{4,64})\] ", re.MULTILINE)
_TERMINAL_CONTROL_SEQUENCE = re.compile(r"\x1b\[[0-?]*[ -/]*[@-~]")


def create_commit(repository: Repository, request: CommitRequest) -> Commit:
    _check_identity(repository)
    _check_staged_changes(repository, request.staged_revision)
    # Hooks get the user's variables and locale, without those that isolate our other commands.
    git = replace(repository.git, overrides={"GIT_EDITOR": ":"})
    try:
        output = git.run(
            # Under commit.cleanup=strip, a message such as "#12 fix" would be a comment.
            *("commit", "--file=-", "--cleanup=whitespace"),
            config=["i18n.commitEncoding=UTF-8"],
            standard_input=request.message.encode(),
            timeout_seconds=COMMIT_TIMEOUT_SECONDS,
        )
    except GitCommandError as error:
        raise _describe_failure(error) from error
    # HEAD may already have moved on, by a post-commit hook or an agent.
    summary = _SUMMARY_HASH.search(output.stdout)
    return read_commit(repository, summary[1].decode() if summary else "HEAD")


def read_identity(repository: Repository) -> GitIdentity:
    try:
        identity = repository.git.run("var", "GIT_AUTHOR_IDENT").stdout.decode(errors="replace")
    except GitCommandError:
        return GitIdentity(email=None)
    return GitIdentity(email=identity.partition("<")[2].partition(">")[0])


def _check_identity(repository: Repository) -> None:
    try:
        for variable_name in ("GIT_AUTHOR_IDENT", "GIT_COMMITTER_IDENT"):
            repository.git.run("var", variable_name)
    except GitCommandError as error:
        raise ConflictError(
            "identity_missing", "git has no identity on the host. Set user.name and user.email."
        ) from error


def _check_staged_changes(repository: Repository, staged_revision: str | None) -> None:
    status = read_tracked_status(repository)
    if status.conflicts:
        first_path = repository.get_client_path(min(status.conflicts))
        raise ConflictError(
            "unresolved_conflicts", f"Resolve and stage every conflict first, such as {first_path}."
        )
    # A merge that keeps our side of every conflict stages nothing, yet needs its commit.
    is_merging = find_operation(repository) is GitOperation.MERGE
    if not is_merging and not any(change.is_staged for change in status.changes):
        raise ConflictError("nothing_staged", "Nothing is staged.")
    if staged_revision not in (None, compute_staged_revision(status)):
        raise ConflictError(
            "staged_changed", "The staged changes or the branch changed after stagedRevision."
        )


def _describe_failure(error: GitCommandError) -> ConflictError:
    output = _TERMINAL_CONTROL_SEQUENCE.sub("", error.error_output)
    if error.exit_status == FATAL_EXIT_STATUS:
        return ConflictError("commit_failed", output)
    return ConflictError("commit_rejected", output or "A hook refused the commit without output.")
