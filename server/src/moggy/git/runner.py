"""Starts every git process, and owns its environment, limits and errors."""

import os
import tempfile
import threading
from collections.abc import Collection, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field, replace
from pathlib import Path
from typing import IO, Any, Self

from moggy.git.errors import GitCommandError, GitMissingError, GitTimeoutError, IndexLockedError
from moggy.git.process_output import ProcessOutput, read_process_output

DEFAULT_TIMEOUT_SECONDS = 12.0
DEFAULT_MAX_OUTPUT_BYTES = 16 * 1024 * 1024
FATAL_EXIT_STATUS = 128

# A value of None removes the variable.
Variables = Mapping[str, str | None]

# Left over in the user's shell, these would select another repository or reshape output.
_REMOVED_VARIABLES: Variables = dict.fromkeys(
    (
        "GIT_DIR",
        "GIT_COMMON_DIR",
        "GIT_WORK_TREE",
        "GIT_INDEX_FILE",
        "GIT_OBJECT_DIRECTORY",
        "GIT_DIFF_OPTS",
        "GIT_GLOB_PATHSPECS",
        "GIT_ICASE_PATHSPECS",
        "GIT_NOGLOB_PATHSPECS",
    )
)
# Hooks must not inherit these, so `git commit` runs without them.
ISOLATION_VARIABLES: Variables = {
    # Otherwise `[id].ts` is a glob.
    "GIT_LITERAL_PATHSPECS": "1",
    # Otherwise `git status` takes index.lock, and an agent's `git add` fails.
    "GIT_OPTIONAL_LOCKS": "0",
    # Otherwise `git log` makes one write, and wakes us once, for each commit.
    "GIT_FLUSH": "0",
    "LANGUAGE": "C",
    "LC_ALL": "C",
}
_GITPYTHON_VARIABLES: Variables = dict.fromkeys(("LANGUAGE", "LC_ALL"))


@dataclass(frozen=True)
class GitRunner:
    """Runs git in `directory` with the user's variables. Thread-safe, and free to construct."""

    directory: Path
    user_variables: Mapping[str, str]
    overrides: Variables = field(default_factory=lambda: ISOLATION_VARIABLES)

    def override_variables(self, **variables: str | None) -> Self:
        return replace(self, overrides={**self.overrides, **variables})

    def run(
        self,
        *arguments: str,
        config: Sequence[str] = (),
        standard_input: bytes | None = None,
        allowed_exit_statuses: Collection[int] = (0,),
        max_output_bytes: int = DEFAULT_MAX_OUTPUT_BYTES,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
        cancellation: threading.Event | None = None,
    ) -> ProcessOutput:
        """Run `git -c CONFIG... ARGUMENTS...`. A client's text must follow `--` or `--option=`."""
        config_options = [option for setting in config for option in ("-c", setting)]
        with _open_standard_input(standard_input) as input_file:
            # The handle terminates the process when it is garbage-collected.
            handle = self._start_process(["git", *config_options, *arguments], input_file)
            try:
                output = read_process_output(
                    handle.proc, max_output_bytes, timeout_seconds, cancellation
                )
            except TimeoutError as error:
                raise GitTimeoutError(arguments[0], timeout_seconds) from error
        if output.is_truncated or output.exit_status in allowed_exit_statuses:
            return output
        if output.exit_status == FATAL_EXIT_STATUS and b"index.lock" in output.stderr:
            raise IndexLockedError
        error_output = output.stderr.decode(errors="replace").strip()
        raise GitCommandError(arguments[0], output.exit_status, error_output)

    def read_line(self, *arguments: str) -> str:
        """Return the command's single line of output."""
        return os.fsdecode(self.run(*arguments).stdout.removesuffix(b"\n"))

    def _start_process(self, command: list[str], input_file: IO[bytes] | None) -> Any:
        # GitPython adds the host's own variables and a locale, unless they are set to None.
        variables = {
            **dict.fromkeys(os.environ),
            **_GITPYTHON_VARIABLES,
            **self.user_variables,
            **_REMOVED_VARIABLES,
            "GIT_TERMINAL_PROMPT": "0",
            **self.overrides,
        }
        gitpython = _import_gitpython()
        try:
            return gitpython.Git(self.directory).execute(
                command,
                istream=input_file,
                env=variables,
                as_process=True,
                # Every option is a constant of ours. GitPython would refuse `commit --file=-`.
                allow_unsafe_options=True,
                # Without a controlling terminal, no hook or signing program can prompt.
                start_new_session=True,
            )
        except gitpython.GitCommandNotFound as error:
            raise GitMissingError from error


def _import_gitpython() -> Any:
    """Import on first use: the import runs git, and the host must start without it."""
    # The import searches the host's PATH, whereas commands search the user's.
    os.environ.setdefault("GIT_PYTHON_REFRESH", "quiet")
    try:
        import git
    except ImportError as error:
        raise GitMissingError from error
    return git


@contextmanager
def _open_standard_input(content: bytes | None) -> Iterator[IO[bytes] | None]:
    if content is None:
        yield None
        return
    # Unlike a pipe, a file cannot fill up while git waits for its output to be read.
    with tempfile.TemporaryFile() as input_file:
        input_file.write(content)
        input_file.seek(0)
        yield input_file
