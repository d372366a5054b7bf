"""Watches one project's working tree, index and refs."""

import logging
import os
import threading
from collections.abc import Callable
from pathlib import Path

import watchfiles

from moggy.errors import MoggyError
from moggy.git.repository import Repository, open_repository
from moggy.git.watched_paths import IS_RECURSIVE, list_watched_directories, select_relevant_paths
from moggy.user_environment import UserEnvironment

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 3.0
# Each report makes the app read the status, and perhaps a diff.
_MIN_REPORT_INTERVAL_SECONDS = 0.3
_BATCH_MILLISECONDS = 100
_STOP_TIMEOUT_SECONDS = 1.0


class RepositoryWatcher:
    """Calls `on_change` from its own thread: once it is watching, then after each change."""

    def __init__(
        self, directory: Path, user_environment: UserEnvironment, on_change: Callable[[], object]
    ) -> None:
        self._directory = directory
        self._user_environment = user_environment
        self._on_change = on_change
        self._stop_event = threading.Event()
        self._thread = threading.Thread(target=self._run, name="git-watcher", daemon=True)

    def start(self) -> None:
        self._thread.start()

    def stop(self) -> None:
        self._stop_event.set()
        self._thread.join(_STOP_TIMEOUT_SECONDS)

    def _run(self) -> None:
        while not self._stop_event.is_set():
            try:
                self._watch(open_repository(self._directory, self._user_environment.variables))
            except FileNotFoundError:
                # A directory was deleted between being listed and being watched.
                self._stop_event.wait(_MIN_REPORT_INTERVAL_SECONDS)
            except (MoggyError, OSError, RuntimeError, UnicodeError) as error:
                # No repository yet, too many directories, or a name that is not UTF-8.
                logger.debug("Polling %s, which cannot be watched: %s", self._directory, error)
                if not self._stop_event.wait(POLL_INTERVAL_SECONDS):
                    self._on_change()

    def _watch(self, repository: Repository) -> None:
        """Return when the watcher is stopped, or when the set of directories has changed."""
        directories = list_watched_directories(repository)
        batches = watchfiles.watch(
            *directories,
            watch_filter=None,
            debounce=_BATCH_MILLISECONDS,
            stop_event=self._stop_event,
            rust_timeout=_BATCH_MILLISECONDS,
            yield_on_timeout=True,
            force_polling=False,
            recursive=IS_RECURSIVE,
            ignore_permission_denied=True,
        )
        for batch_index, changes in enumerate(batches):
            paths = select_relevant_paths(repository, {path for _, path in changes})
            # The first batch also stands for whatever changed before the watches were in place.
            if not paths and batch_index > 0:
                continue
            self._on_change()
            if self._stop_event.wait(_MIN_REPORT_INTERVAL_SECONDS):
                return
            # A watch ends with its directory, even if another one takes the name.
            deleted_paths = {
                path for change, path in changes if change is watchfiles.Change.deleted
            }
            if not directories.isdisjoint(deleted_paths):
                return
            may_add_directories = batch_index == 0 or any(map(_may_add_directories, paths))
            if may_add_directories and list_watched_directories(repository) != directories:
                return


def _may_add_directories(path: str) -> bool:
    return os.path.isdir(path) or os.path.basename(path) == ".gitignore"
