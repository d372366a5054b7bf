"""`moggy exec-run`: runs in a tmux pane, starts the agent and spools its exit status."""

import ctypes
import json
import os
import signal
import subprocess
import sys

from moggy.agents.spool import (
    CLAIM_FILE_NAME,
    LAUNCH_FILE_NAME,
    get_run_file_path,
    write_run_event,
)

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

    _prepare_process()
    try:
        agent_process = subprocess.Popen(
            launch["command"],
            cwd=launch["working_directory"],
            env=launch["environment"] | {"TERM": os.environ["TERM"]},
        )
    except OSError as error:
        write_run_event(run_id, "launch_failure", reason=_describe_failure(error, launch))
        return
    write_run_event(run_id, "exit", exit_status=_wait_for_exit(agent_process.pid))


def _prepare_process() -> None:
    # Ctrl-C belongs to the agent. Unlike SIG_IGN, a handler is reset to the default by exec.
    for signal_number in (signal.SIGINT, signal.SIGQUIT):
        signal.signal(signal_number, lambda *_: None)
    if sys.platform == "linux":
        # Daemonized descendants are reparented to this process, where Cancel finds them.
        ctypes.CDLL(None).prctl(_PR_SET_CHILD_SUBREAPER, 1, 0, 0, 0)


def _wait_for_exit(agent_process_id: int) -> int:
    """Reap adopted descendants until the agent exits. A negative result is a signal number."""
    while True:
        process_id, wait_status = os.wait()
        if process_id == agent_process_id:
            return os.waitstatus_to_exitcode(wait_status)


def _describe_failure(error: OSError, launch: dict[str, str]) -> str:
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
