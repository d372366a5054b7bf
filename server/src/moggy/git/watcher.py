"""Watches one project's working tree, index and refs."""

import logging
import os
import sys
import threading
from collections.abc import Callable, Collection
from pathlib import Path

import watchfiles

from moggy.errors import MoggyError, TooLargeError
from moggy.git.index import join_records
from moggy.git.porcelain import split_records
from moggy.git.repository import Repository, open_repository
from moggy.git.runner import FATAL_EXIT_STATUS
from moggy.git.status import run_status
from moggy.user_environment import UserEnvironment

logger = logging.getLogger(__name__)

MAX_DIRECTORY_COUNT = 20_000
POLL_INTERVAL_SECONDS = 3.0
_DEBOUNCE_MILLISECONDS = 400
_STOP_TIMEOUT_SECONDS = 1.0
# inotify needs a watch for each directory, so ignored ones are left out. FSEvents needs only one.
_IS_RECURSIVE = sys.platform == "darwin"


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
                self._stop_event.wait(_DEBOUNCE_MILLISECONDS / 1000)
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
            debounce=_DEBOUNCE_MILLISECONDS,
            stop_event=self._stop_event,
            rust_timeout=100,
            yield_on_timeout=True,
            force_polling=False,
            recursive=_IS_RECURSIVE,
            ignore_permission_denied=True,
        )
        for batch_index, changes in enumerate(batches):
            paths = select_relevant_paths(repository, {path for _, path in changes})
            # The first batch also stands for whatever changed before the watches were in place.
            is_first_batch = batch_index == 0
            if (paths or is_first_batch) and not self._stop_event.is_set():
                self._on_change()
            if _IS_RECURSIVE:
                continue
            if any(path in directories and not os.path.isdir(path) for path in paths):
                return
            if any(
                change is watchfiles.Change.added and path in directories
                for change, path in changes
            ):
                return  # A directory was replaced, and the watch was on the old one.
            may_add_directories = is_first_batch or any(map(_may_add_directories, paths))
            if may_add_directories and list_watched_directories(repository) != directories:
                return


def list_watched_directories(repository: Repository) -> set[str]:
    directories = {str(repository.git_directory), str(repository.common_directory)}
    if _IS_RECURSIVE:
        return directories | {str(repository.project_directory)}
    status = run_status(
        repository,
        *("--untracked-files=normal", "--ignored=matching", "--", repository.project_pathspec),
    )
    ignored_paths = {os.path.join(repository.root_directory, path) for path in status.ignored_paths}
    for top_directory in (repository.project_directory, repository.common_directory / "refs"):
        for directory, child_names, _ in os.walk(top_directory):
            directories.add(directory)
            if len(directories) > MAX_DIRECTORY_COUNT:
                raise TooLargeError("too_large", f"More than {MAX_DIRECTORY_COUNT} directories.")
            child_names[:] = [
                name
                for name in child_names
                if name != ".git" and os.path.join(directory, name) not in ignored_paths
            ]
    return directories


def _may_add_directories(path: str) -> bool:
    return os.path.isdir(path) or os.path.basename(path) == ".gitignore"


def select_relevant_paths(repository: Repository, paths: Collection[str]) -> set[str]:
    """Drop lock files, objects and ignored files."""
    git_prefixes = (f"{repository.git_directory}/", f"{repository.common_directory}/")
    git_paths = {path for path in paths if path.startswith(git_prefixes)}
    objects_prefix = f"{repository.common_directory}/objects"
    state_paths = {
        path
        for path in git_paths
        if not (path.endswith(".lock") or path.startswith(objects_prefix))
    }
    working_paths = {path for path in paths if path not in git_paths and not path.endswith("/.git")}
    if not working_paths:
        return state_paths
    # check-ignore refuses GIT_LITERAL_PATHSPECS, and fails for a path in a submodule.
    output = repository.git.override_variables(GIT_LITERAL_PATHSPECS=None).run(
        *("check-ignore", "-z", "--stdin"),
        standard_input=join_records(working_paths),
        allowed_exit_statuses=(0, 1, FATAL_EXIT_STATUS),
    )
    return state_paths | working_paths.difference(split_records(output.stdout))
