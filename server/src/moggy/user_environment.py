"""The variables that the user has at the desk, also when launchd or systemd starts the host."""

import json
import logging
import os
import pwd
import shlex
import signal
import subprocess
import sys
import tempfile
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from pathlib import Path

from moggy.errors import UnavailableError

logger = logging.getLogger(__name__)

SHELL_TIMEOUT_SECONDS = 10.0
_DUMP_SCRIPT = "import json, os, sys; json.dump(dict(os.environ), open(sys.argv[1], 'w'))"


@dataclass(frozen=True)
class ShellProfile:
    variables: dict[str, str]
    # What the profile printed to standard output.
    output: str


def load_shell_profile(
    base_environment: Mapping[str, str], timeout_seconds: float = SHELL_TIMEOUT_SECONDS
) -> ShellProfile:
    """Run an interactive login shell with `base_environment`, and return its variables."""
    shell = base_environment.get("SHELL") or pwd.getpwuid(os.getuid()).pw_shell
    with tempfile.TemporaryDirectory() as directory:
        # A file carries the result, because a profile may print to standard output.
        result_path = Path(directory, "environment.json")
        output_path = Path(directory, "output.txt")
        command = _build_shell_command(shell, result_path)
        try:
            _run_detached(command, base_environment, output_path, timeout_seconds)
            variables = json.loads(result_path.read_text())
        except subprocess.TimeoutExpired as error:
            raise UnavailableError(
                "shell_profile_failed",
                f"The profile of {shell} did not finish within {timeout_seconds:g} seconds.",
            ) from error
        except (OSError, ValueError) as error:
            raise UnavailableError(
                "shell_profile_failed",
                f"`{shell} -ilc` did not run its command. Check its profile for `exec` or `exit`.",
            ) from error
        return ShellProfile(variables, output_path.read_text(errors="replace").strip())


def _build_shell_command(shell: str, result_path: Path) -> list[str]:
    script = shlex.join([sys.executable, "-I", "-c", _DUMP_SCRIPT, str(result_path)])
    if Path(shell).name == "bash":
        # A login bash reads .bashrc only if .bash_profile sources it.
        script = shlex.join([shell, "-ic", script])
    return [shell, "-ilc", script]


def _run_detached(
    command: list[str], environment: Mapping[str, str], output_path: Path, timeout_seconds: float
) -> None:
    with (
        output_path.open("wb") as output_file,
        subprocess.Popen(
            command,
            env=environment,
            stdin=subprocess.DEVNULL,
            stdout=output_file,
            stderr=subprocess.DEVNULL,
            start_new_session=True,
        ) as process,
    ):
        try:
            process.wait(timeout_seconds)
        except subprocess.TimeoutExpired:
            os.killpg(process.pid, signal.SIGKILL)
            raise


class UserEnvironment:
    """The variables for agents, git hooks and the steward. `load` supplies newer ones."""

    def __init__(
        self,
        variables: Mapping[str, str],
        load: Callable[[], Mapping[str, str]] | None = None,
    ) -> None:
        self.variables = variables
        self._load = load

    def refresh_variables(self) -> None:
        if self._load is None:
            return
        try:
            self.variables = self._load()
        except UnavailableError as error:
            logger.warning("%s Keeping the current environment variables.", error.message)


def create_login_environment() -> UserEnvironment:
    environment = UserEnvironment(
        dict(os.environ), lambda: load_shell_profile(os.environ).variables
    )
    environment.refresh_variables()
    return environment
