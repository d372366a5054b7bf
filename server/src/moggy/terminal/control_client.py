"""A `tmux -C` process that is attached to one session."""

import asyncio
import os
import signal
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from moggy.terminal.control_protocol import ControlEvent, ControlParser
from moggy.tmux import COMMAND_TIMEOUT_SECONDS, TmuxError, TmuxServer

_READ_SIZE_BYTES = 256 * 1024
_EXIT_TIMEOUT_SECONDS = 2
# tmux keeps a client, and stops reading its pane, until the client's output has been read. If the
# host is killed, the first cat fails and the second discards that output.
_RELAY_SCRIPT = '"$@" | { cat; cat >/dev/null; }'


class ControlClient:
    def __init__(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        self._reader = reader
        self._writer = writer

    def send_commands(self, *commands: str) -> None:
        """Run `commands` with no pane output between them. An error skips the remaining ones."""
        if not self._writer.is_closing():
            self._writer.write(" ; ".join(commands).encode() + b"\n")

    async def read_events(self) -> AsyncIterator[ControlEvent]:
        """Yield events until the client exits."""
        parser = ControlParser()
        while chunk := await self._reader.read(_READ_SIZE_BYTES):
            for event in parser.parse_chunk(chunk):
                yield event


@asynccontextmanager
async def attach_control_client(
    tmux: TmuxServer, session_name: str, client_flags: str
) -> AsyncIterator[ControlClient]:
    arguments = ("-C", "attach-session", "-E", "-f", client_flags, "-t", f"={session_name}")
    process = await asyncio.create_subprocess_exec(
        *("/bin/sh", "-c", _RELAY_SCRIPT, "sh", *tmux.build_command(*arguments)),
        env=tmux.build_environment(),
        cwd="/",
        stdin=asyncio.subprocess.PIPE,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.DEVNULL,
        start_new_session=True,
    )
    assert process.stdout is not None
    assert process.stdin is not None
    try:
        await _wait_until_attached(process.stdout)
        yield ControlClient(process.stdout, process.stdin)
    finally:
        await _detach_client(process)


async def _wait_until_attached(reader: asyncio.StreamReader) -> None:
    try:
        async with asyncio.timeout(COMMAND_TIMEOUT_SECONDS):
            await reader.readuntil(b"%session-changed ")
            await reader.readline()
    except (asyncio.IncompleteReadError, TimeoutError) as error:
        raise TmuxError("tmux could not attach to this terminal.") from error


async def _detach_client(process: asyncio.subprocess.Process) -> None:
    try:
        # Unlike the end of input, this command lets the preceding commands finish. uvloop raises
        # RuntimeError if the client has already exited.
        with suppress(TimeoutError, RuntimeError):
            await asyncio.wait_for(process.communicate(b"detach-client\n"), _EXIT_TIMEOUT_SECONDS)
    finally:
        if process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
