"""Moggy's own tmux server, which outlives the host."""

import hashlib
import subprocess
from dataclasses import dataclass
from pathlib import Path

from moggy.errors import UnavailableError
from moggy.settings import Settings
from moggy.user_environment import UserEnvironment

COMMAND_TIMEOUT_SECONDS = 10
# The size of a pane that no client is attached to.
DEFAULT_COLUMN_COUNT = 120
DEFAULT_ROW_COUNT = 40
_CONFIG_PATH = Path(__file__).with_name("tmux.conf")
_NO_SERVER_MESSAGES = ("no server running", "No such file or directory")


class TmuxError(UnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("tmux_failed", message)


@dataclass(frozen=True)
class Pane:
    """The only pane of a session."""

    id: str
    process_id: int
    is_dead: bool


class TmuxServer:
    def __init__(self, settings: Settings, user_environment: UserEnvironment) -> None:
        digest = hashlib.sha256(bytes(settings.data_directory)).hexdigest()
        self.socket_name = f"moggy-{digest[:12]}"
        self._data_directory = settings.data_directory
        self._user_environment = user_environment

    def build_command(self, *arguments: str) -> list[str]:
        return ["tmux", "-u", "-L", self.socket_name, "-f", str(_CONFIG_PATH), *arguments]

    def build_environment(self) -> dict[str, str]:
        """Omit TMUX*, so that the host and `moggy attach` resolve the same socket path."""
        variables = self._user_environment.variables
        environment = {name: variables[name] for name in variables if not name.startswith("TMUX")}
        return environment | {"MOGGY_DATA_DIRECTORY": str(self._data_directory)}

    def run_command(self, *arguments: str) -> str:
        try:
            result = subprocess.run(
                self.build_command(*arguments),
                env=self.build_environment(),
                cwd="/",
                stdin=subprocess.DEVNULL,
                capture_output=True,
                encoding="utf-8",
                errors="replace",
                timeout=COMMAND_TIMEOUT_SECONDS,
            )
        except FileNotFoundError as error:
            raise TmuxError(
                "tmux is not installed on this computer, or not on the PATH."
            ) from error
        except subprocess.TimeoutExpired as error:
            raise TmuxError(f"tmux did not answer within {error.timeout:g} seconds.") from error
        if result.returncode != 0:
            raise TmuxError(f"tmux {arguments[0]} failed: {result.stderr.strip()}")
        return result.stdout

    def list_panes(self) -> dict[str, Pane]:
        """Return each session's first pane by session name."""
        line_format = "#{pane_id} #{pane_pid} #{pane_dead} #{session_name}"
        try:
            output = self.run_command("list-panes", "-a", "-F", line_format)
        except TmuxError as error:
            if any(text in error.message for text in (*_NO_SERVER_MESSAGES, "no current target")):
                return {}
            raise
        panes: dict[str, Pane] = {}
        for line in output.splitlines():
            pane_id, process_id, dead_flag, session_name = line.split(" ", 3)
            panes.setdefault(session_name, Pane(pane_id, int(process_id), dead_flag == "1"))
        return panes

    def create_session(self, session_name: str, window_name: str, command: list[str]) -> None:
        """Start `command`, which needs two or more arguments to bypass the shell."""
        names = ("-s", session_name, "-n", window_name)
        size = ("-x", str(DEFAULT_COLUMN_COUNT), "-y", str(DEFAULT_ROW_COUNT))
        self.run_command("new-session", "-d", *names, *size, "--", *command)

    def kill_session(self, session_name: str) -> None:
        self.run_command("kill-session", "-t", f"={session_name}")

    def capture_text(self, session_name: str, line_count: int) -> str:
        """Return the last `line_count` lines of the session's pane as plain text."""
        target = f"={session_name}:"
        output = self.run_command("capture-pane", "-p", "-J", "-S", f"-{line_count}", "-t", target)
        lines = [line.rstrip() for line in output.strip("\n").rstrip().split("\n")]
        return "\n".join(lines[-line_count:])
