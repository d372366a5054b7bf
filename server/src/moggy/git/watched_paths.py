"""Which directories to watch, and which of their events can change a status or a history."""

import os
import sys
from collections.abc import Collection
from pathlib import Path

from moggy.errors import TooLargeError
from moggy.git.branch import OPERATION_MARKERS
from moggy.git.index import join_records
from moggy.git.porcelain import split_records
from moggy.git.repository import Repository
from moggy.git.runner import FATAL_EXIT_STATUS
from moggy.git.status import run_status

MAX_DIRECTORY_COUNT = 20_000
# inotify needs a watch for each directory, so ignored ones are left out. FSEvents needs only one.
IS_RECURSIVE = sys.platform == "darwin"
# Other entries could cause a loop: our own reads write temporary files for LFS and fsmonitor.
_STATE_NAMES = {"index", "HEAD", "config", "refs", "reftable", "packed-refs", *OPERATION_MARKERS}


def list_watched_directories(repository: Repository) -> set[str]:
    directories = {str(repository.git_directory), str(repository.common_directory)}
    if IS_RECURSIVE:
        return directories | {str(repository.project_directory)}
    status = run_status(
        repository,
        *("--untracked-files=normal", "--ignored=matching", "--", repository.project_pathspec),
    )
    ignored_paths = {os.path.join(repository.root_directory, path) for path in status.ignored_paths}
    ref_directories = (repository.common_directory / name for name in ("refs", "reftable"))
    for top_directory in (repository.project_directory, *ref_directories):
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


def select_relevant_paths(repository: Repository, paths: Collection[str]) -> set[str]:
    """Keep the index, the refs, and working files that are not ignored."""
    state_paths, working_paths = set(), set()
    for path in map(Path, paths):
        if path.is_relative_to(repository.common_directory):
            if _is_state_path(repository, path):
                state_paths.add(str(path))
        elif ".git" not in path.parts[len(repository.project_directory.parts) :]:
            working_paths.add(str(path))
    return state_paths | _remove_ignored_paths(repository, working_paths)


def _is_state_path(repository: Repository, path: Path) -> bool:
    is_in_own_directory = path.is_relative_to(repository.git_directory)
    directory = repository.git_directory if is_in_own_directory else repository.common_directory
    top_names = path.relative_to(directory).parts[:1]
    return path.suffix != ".lock" and _STATE_NAMES.issuperset(top_names)


def _remove_ignored_paths(repository: Repository, paths: set[str]) -> set[str]:
    if not paths:
        return paths
    # check-ignore refuses GIT_LITERAL_PATHSPECS, and fails for a path in a submodule.
    output = repository.git.override_variables(GIT_LITERAL_PATHSPECS=None).run(
        *("check-ignore", "-z", "--stdin"),
        standard_input=join_records(paths),
        allowed_exit_statuses=(0, 1, FATAL_EXIT_STATUS),
    )
    return paths.difference(split_records(output.stdout))
