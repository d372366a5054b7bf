"""The variables that the user has at the desk, also when launchd or systemd starts the host."""

import json
import logging
import os
import shlex
import signal
import subprocess
import sys
import tempfile
from collections.abc import Callable, Mapping
from pathlib import Path

from moggy.errors import UnavailableError

logger = logging.getLogger(__name__)

SHELL_TIMEOUT_SECONDS = 10.0
_DUMP_SCRIPT = "import json, os, sys; json.dump(dict(os.environ), open(sys.argv[1], 'w'))"


def load_user_environment(
    base_environment: Mapping[str, str], timeout_seconds: float = SHELL_TIMEOUT_SECONDS
) -> dict[str, str]:
    """Return the variables of an interactive login shell started with `base_environment`."""
    shell = base_environment.get("SHELL", "/bin/sh")
    with tempfile.TemporaryDirectory() as directory:
        # A file carries the result, because a profile may print to standard output.
        output_path = Path(directory, "environment.json")
        command = shlex.join([sys.executable, "-I", "-c", _DUMP_SCRIPT, str(output_path)])
        try:
            _run_detached([shell, "-ilc", command], base_environment, timeout_seconds)
            variables: dict[str, str] = json.loads(output_path.read_text())
        except subprocess.TimeoutExpired as error:
            raise UnavailableError(
                "shell_profile_failed",
                f"The profile of {shell} did not finish within {timeout_seconds:g} seconds.",
            ) from error
        except OSError as error:
            raise UnavailableError(
                "shell_profile_failed", f"`{shell} -ilc` did not run its command: {error.strerror}."
            ) from error
    return variables


def _run_detached(
    command: list[str], environment: Mapping[str, str], timeout_seconds: float
) -> None:
    with subprocess.Popen(
        command,
        env=environment,
        stdin=subprocess.DEVNULL,
        stdout=subprocess.DEVNULL,
        stderr=subprocess.DEVNULL,
        start_new_session=True,
    ) as process:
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

    def refresh(self) -> None:
        if self._load is None:
            return
        try:
            self.variables = self._load()
        except UnavailableError as error:
            logger.warning("%s Keeping the current environment variables.", error.message)


def create_login_environment() -> UserEnvironment:
    environment = UserEnvironment(dict(os.environ), lambda: load_user_environment(os.environ))
    environment.refresh()
    return environment
