"""`moggy exec-run`: runs in a tmux pane, starts the agent and spools its exit status."""

import ctypes
import json
import os
import signal
import subprocess
import sys
from contextlib import suppress
from functools import partial
from typing import Any

from moggy.agents.spool import (
    CLAIM_FILE_NAME,
    LAUNCH_FILE_NAME,
    get_run_file_path,
    write_run_event,
)

_PR_SET_PDEATHSIG = 1
_PR_SET_CHILD_SUBREAPER = 36


def execute_run(run_id: str) -> None:
    try:
        os.close(os.open(get_run_file_path(run_id, CLAIM_FILE_NAME), os.O_CREAT | os.O_EXCL, 0o600))
    except (FileExistsError, FileNotFoundError, KeyError):
        sys.exit(f"Error: run {run_id!r} does not exist or has already started.")
    launch_path = get_run_file_path(run_id, LAUNCH_FILE_NAME)
    with open(launch_path) as launch_file:
        launch = json.load(launch_file)
    os.unlink(launch_path)

    received_signals: list[int] = []
    # These signals are the agent's to handle. Unlike SIG_IGN, a handler is reset by exec.
    for signal_number in (signal.SIGINT, signal.SIGQUIT):
        signal.signal(signal_number, lambda number, _: received_signals.append(number))
    try:
        agent_process = _start_agent(launch)
    except OSError as error:
        write_run_event(run_id, "launch_failure", reason=_describe_failure(error, launch))
        return

    def forward_signal(signal_number: int, _: object) -> None:
        received_signals.append(signal_number)
        with suppress(ProcessLookupError):
            os.kill(agent_process.pid, signal_number)

    signal.signal(signal.SIGTERM, forward_signal)
    exit_status = _wait_for_exit(agent_process.pid)
    if exit_status == 0 and received_signals:
        # An agent that exits cleanly on Ctrl-C or at shutdown has not finished its card.
        exit_status = -received_signals[-1]
    write_run_event(run_id, "exit", exit_status=exit_status)


def _start_agent(launch: dict[str, Any]) -> subprocess.Popen[bytes]:
    prepare_agent = None
    if sys.platform == "linux":
        prctl = ctypes.CDLL(None).prctl
        # Daemonized descendants are reparented to this process, where Cancel finds them.
        prctl(_PR_SET_CHILD_SUBREAPER, 1, 0, 0, 0)
        # An agent that ignores SIGHUP would outlive its pane, and run beside its redispatch.
        prepare_agent = partial(prctl, _PR_SET_PDEATHSIG, signal.SIGKILL, 0, 0, 0)
    return subprocess.Popen(
        launch["command"],
        cwd=launch["working_directory"],
        env=launch["environment"] | {"TERM": os.environ["TERM"]},
        preexec_fn=prepare_agent,
    )


def _wait_for_exit(agent_process_id: int) -> int:
    """Reap adopted descendants until the agent exits. A negative result is a signal number."""
    while True:
        process_id, wait_status = os.wait()
        if process_id == agent_process_id:
            return os.waitstatus_to_exitcode(wait_status)


def _describe_failure(error: OSError, launch: dict[str, Any]) -> str:
    executable = launch["command"][0]
    if not os.path.isdir(launch["working_directory"]):
        return (
            f"The project directory {launch['working_directory']} no longer exists. "
            "Restore it, then redispatch."
        )
    if isinstance(error, FileNotFoundError):
        return (
            f"{executable} is not installed on this computer, or not on the PATH. "
            "Install it, then redispatch."
        )
    return f"{executable} could not start: {error.strerror}. Fix that, then redispatch."
