"""Serializes our writes to a repository, and runs each commit request exactly once."""

import asyncio
import time
import uuid
from collections import defaultdict
from collections.abc import Callable
from contextlib import suppress
from functools import partial
from pathlib import Path
from typing import TypeVar

from moggy.errors import ConflictError, MoggyError, NotFoundError
from moggy.events.hub import EventHub
from moggy.git.commit import create_commit
from moggy.git.errors import IndexLockedError
from moggy.git.repository import Repository
from moggy.git.schemas import Commit, CommitAttempt, CommitFinishedFrame, CommitRequest
from moggy.schemas import ErrorBody

LOCK_TIMEOUT_SECONDS = 8.0
MAX_REMEMBERED_COMMIT_COUNT = 200
_FIRST_RETRY_DELAY_SECONDS = 0.02
_MAX_RETRY_DELAY_SECONDS = 0.5

Result = TypeVar("Result")


class RepositoryWriter:
    """Call from the event loop only."""

    def __init__(self, event_hub: EventHub) -> None:
        self._event_hub = event_hub
        self._locks: defaultdict[Path, asyncio.Lock] = defaultdict(asyncio.Lock)
        self._running_commits: set[Path] = set()
        # By project id and request id.
        self._commit_tasks: dict[tuple[str, str], asyncio.Task[Commit]] = {}

    async def update_index(self, repository: Repository, operation: Callable[[], None]) -> None:
        # git reads the index again after the pre-commit hook, so this write would be committed.
        self._check_no_running_commit(repository)
        await self._run_exclusively(repository, operation)

    async def commit(
        self, project_id: str, repository: Repository, request: CommitRequest
    ) -> Commit:
        key = (project_id, request.request_id or uuid.uuid4().hex)
        if key not in self._commit_tasks:
            self._check_no_running_commit(repository)
            self._running_commits.add(repository.git_directory)
            if len(self._commit_tasks) >= MAX_REMEMBERED_COMMIT_COUNT:
                del self._commit_tasks[next(iter(self._commit_tasks))]
            self._commit_tasks[key] = asyncio.create_task(self._run_commit(repository, request))
            self._commit_tasks[key].add_done_callback(lambda _: self._publish_result(*key))
        # The commit goes on when the client times out.
        return await asyncio.shield(self._commit_tasks[key])

    def get_commit_attempt(self, project_id: str, request_id: str) -> CommitAttempt:
        task = self._commit_tasks.get((project_id, request_id))
        if task is None or task.cancelled():
            message = f"No commit has had the requestId {request_id!r} since the host started."
            raise NotFoundError("commit_attempt_not_found", message)
        if not task.done():
            return CommitAttempt(request_id=request_id, state="running")
        if error := task.exception():
            code = error.code if isinstance(error, MoggyError) else "commit_failed"
            error_body = ErrorBody(code=code, message=str(error))
            return CommitAttempt(request_id=request_id, state="failed", error=error_body)
        return CommitAttempt(request_id=request_id, state="succeeded", commit=task.result())

    async def _run_commit(self, repository: Repository, request: CommitRequest) -> Commit:
        try:
            operation = partial(create_commit, repository, request)
            return await self._run_exclusively(repository, operation)
        finally:
            self._running_commits.discard(repository.git_directory)

    async def _run_exclusively(
        self, repository: Repository, operation: Callable[[], Result]
    ) -> Result:
        deadline = time.monotonic() + LOCK_TIMEOUT_SECONDS
        async with self._locks[repository.git_directory]:
            return await _retry_while_locked(operation, deadline)

    def _check_no_running_commit(self, repository: Repository) -> None:
        if repository.git_directory in self._running_commits:
            raise ConflictError("commit_in_progress", "A commit is still running its hooks.")

    def _publish_result(self, project_id: str, request_id: str) -> None:
        with suppress(NotFoundError):  # The host is stopping.
            attempt = self.get_commit_attempt(project_id, request_id)
            self._event_hub.publish_frame(
                CommitFinishedFrame(project_id=project_id, attempt=attempt)
            )


async def _retry_while_locked(operation: Callable[[], Result], deadline: float) -> Result:
    """Repeat all of `operation`: whoever held index.lock may have invalidated its checks."""
    delay_seconds = _FIRST_RETRY_DELAY_SECONDS
    while True:
        try:
            return await asyncio.to_thread(operation)
        except IndexLockedError:
            if time.monotonic() + delay_seconds > deadline:
                raise
        await asyncio.sleep(delay_seconds)
        delay_seconds = min(delay_seconds * 2, _MAX_RETRY_DELAY_SECONDS)
