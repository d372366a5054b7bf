"""Reads a process's output within a size limit and a timeout."""

import os
import selectors
import signal
import subprocess
import threading
import time
from contextlib import suppress
from dataclasses import dataclass

MAX_ERROR_OUTPUT_BYTES = 16 * 1024
_READ_BYTES = 256 * 1024
_EXIT_POLL_INTERVAL_SECONDS = 0.1
_TERMINATION_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class ProcessOutput:
    stdout: bytes
    # The end of standard error, where a failing program states its cause.
    stderr: bytes
    exit_status: int
    # The process was terminated, because stdout exceeded max_output_bytes.
    is_truncated: bool


def read_process_output(
    process: subprocess.Popen[bytes],
    max_output_bytes: int,
    timeout_seconds: float,
    cancellation: threading.Event | None = None,
) -> ProcessOutput:
    """Wait for `process`, which must lead its process group.

    On a timeout or a cancellation, terminates the group and raises `TimeoutError`.
    """
    assert process.stdout is not None
    assert process.stderr is not None
    deadline = time.monotonic() + timeout_seconds
    stdout, stderr = bytearray(), bytearray()
    with process, selectors.PollSelector() as selector:
        selector.register(process.stdout, selectors.EVENT_READ, stdout)
        selector.register(process.stderr, selectors.EVENT_READ, stderr)
        while selector.get_map() and len(stdout) <= max_output_bytes:
            if time.monotonic() > deadline or (cancellation and cancellation.is_set()):
                _terminate_process_group(process)
                raise TimeoutError
            has_exited = process.poll() is not None
            events = selector.select(_EXIT_POLL_INTERVAL_SECONDS)
            # A background process that a hook started may keep the pipes open for ever.
            if has_exited and not events:
                break
            for key, _ in events:
                chunk = os.read(key.fd, _READ_BYTES)
                key.data.extend(chunk)
                if not chunk:
                    selector.unregister(key.fileobj)
            del stderr[:-MAX_ERROR_OUTPUT_BYTES]
        is_truncated = len(stdout) > max_output_bytes
        if is_truncated:
            _terminate_process_group(process)
            del stdout[max_output_bytes:]
    return ProcessOutput(bytes(stdout), bytes(stderr), process.returncode, is_truncated)


def _terminate_process_group(process: subprocess.Popen[bytes]) -> None:
    # SIGTERM comes first, because it lets git remove its lock files.
    for signal_number in (signal.SIGTERM, signal.SIGKILL):
        with suppress(ProcessLookupError, PermissionError, subprocess.TimeoutExpired):
            os.killpg(process.pid, signal_number)
            process.wait(_TERMINATION_TIMEOUT_SECONDS)
            return
