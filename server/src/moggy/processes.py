"""Ends process trees."""

import time
from contextlib import suppress

import psutil

TERMINATION_TIMEOUT_SECONDS = 2.0
_POLL_INTERVAL_SECONDS = 0.005


def end_process_tree(process_id: int) -> None:
    """Terminate a process and its descendants, then kill those that outlast the timeout."""
    try:
        root_process = psutil.Process(process_id)
    except psutil.NoSuchProcess:
        return
    processes = _add_descendants([root_process])
    for process in processes:
        with suppress(psutil.Error):
            process.terminate()
    deadline = time.monotonic() + TERMINATION_TIMEOUT_SECONDS
    while any(map(_is_alive, processes)) and time.monotonic() < deadline:
        time.sleep(_POLL_INTERVAL_SECONDS)
    for process in _add_descendants([process for process in processes if _is_alive(process)]):
        with suppress(psutil.Error):
            process.kill()


def _add_descendants(processes: list[psutil.Process]) -> set[psutil.Process]:
    process_tree = set(processes)
    for process in processes:
        with suppress(psutil.Error):
            process_tree.update(process.children(recursive=True))
    return process_tree


def _is_alive(process: psutil.Process) -> bool:
    try:
        return process.is_running() and process.status() != psutil.STATUS_ZOMBIE
    except psutil.Error:
        return False
