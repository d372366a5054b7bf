"""Lists one directory. Nothing here reads git's index, whose size grows with the repository."""

import os
import re
import stat
from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path

from moggy.errors import ForbiddenError, MoggyError
from moggy.files.errors import convert_os_errors
from moggy.files.schemas import FileNode
from moggy.git.runner import FATAL_EXIT_STATUS, GitRunner
from moggy.paths import encode_path, is_git_directory_name, parse_client_path, resolve_project_path

_DIGITS = re.compile("[0-9]+")


def list_directory(
    project_directory: Path, client_path: str, user_variables: Mapping[str, str]
) -> list[FileNode]:
    """Return the entries of `client_path`: directories first, then in natural order."""
    directory = resolve_project_path(project_directory, client_path)
    with convert_os_errors(client_path), os.scandir(directory) as iterator:
        entries = [entry for entry in iterator if not is_git_directory_name(entry.name)]
    git = GitRunner(directory, user_variables)
    ignored_names = _find_ignored_names(git, [entry.name for entry in entries])
    prefix = "".join(f"{part}/" for part in parse_client_path(client_path).parts)
    nodes = []
    with convert_os_errors(client_path):
        for entry in entries:
            path = encode_path(prefix + entry.name)
            is_ignored = entry.name in ignored_names
            # An agent may delete an entry during the listing.
            with suppress(FileNotFoundError):
                nodes.append(_create_node(project_directory, entry, path, is_ignored))
    return sorted(nodes, key=_get_sort_key)


def _get_sort_key(node: FileNode) -> tuple[bool, str, str]:
    padded_path = _DIGITS.sub(lambda match: match.group().zfill(20), node.path.casefold())
    return node.kind != "dir", padded_path, node.path


def _create_node(
    project_directory: Path, entry: os.DirEntry[str], path: str, is_ignored: bool
) -> FileNode:
    status = entry.stat(follow_symlinks=False)
    if entry.is_symlink():
        # A link that is broken or leaves the project is listed as a file. Reading it says why.
        with suppress(OSError, ForbiddenError):
            status = resolve_project_path(project_directory, path).stat()
    return FileNode(
        path=path,
        kind="dir" if stat.S_ISDIR(status.st_mode) else "file",
        size=status.st_size if stat.S_ISREG(status.st_mode) else 0,
        revision=f"{status.st_mtime_ns:x}-{status.st_size:x}",
        is_symlink=entry.is_symlink(),
        is_ignored=is_ignored,
    )


def _find_ignored_names(git: GitRunner, names: list[str]) -> set[str]:
    """Return the `names` in `git.directory` that match an ignore rule and are not committed."""
    try:
        # check-ignore rejects literal pathspecs, so "./" keeps a leading ":" from being magic.
        output = git.override_variables(GIT_LITERAL_PATHSPECS=None).run(
            *("check-ignore", "--no-index", "--stdin", "-z"),
            standard_input=b"".join(os.fsencode(f"./{name}\0") for name in names),
            allowed_exit_statuses=(0, 1),
        )
    except MoggyError:
        # Browsing also works outside a repository, and without git.
        return set()
    ignored_names = {path.removeprefix("./") for path in _split_paths(output.stdout)}
    if not ignored_names:
        return ignored_names
    # The exit status is fatal before the first commit.
    tree = git.run(
        "ls-tree", "--name-only", "-z", "HEAD", allowed_exit_statuses=(0, FATAL_EXIT_STATUS)
    )
    return ignored_names.difference(_split_paths(tree.stdout))


def _split_paths(output: bytes) -> list[str]:
    return os.fsdecode(output).split("\0")[:-1]
