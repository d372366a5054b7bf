"""Sends a pane's output to one device, no faster than the device acknowledges it."""

import asyncio
import itertools
import time
from collections.abc import Callable

from moggy.events.hub import Connection
from moggy.terminal.output_buffer import MAX_BUFFERED_BYTES
from moggy.terminal.pane_client import PaneClient
from moggy.terminal.schemas import SnapshotSize, TerminalOutputFrame

# The echo of a key waits behind at most this much output: about 0.1 s at 100 KB/s.
MAX_UNACKNOWLEDGED_LENGTH = 6 * 1024
MAX_FRAME_BYTES = 2 * 1024
# Faster output is unreadable, and skipping it is cheaper for tmux than forwarding it.
MAX_BYTES_PER_SECOND = 512 * 1024
SCREEN_INTERVAL_SECONDS = 0.02
# Streaming resumes after an interval of this duration with at most this much output.
QUIET_INTERVAL_SECONDS = 0.3
MAX_QUIET_BYTES = MAX_BUFFERED_BYTES // 4

# Shared by all streams, so that a late acknowledgement cannot match a later stream's frame.
_sequences = itertools.count(1)


class OutputStream:
    def __init__(self, connection: Connection, tab_id: str, pane: PaneClient) -> None:
        self._connection = connection
        self._tab_id = tab_id
        self._pane = pane
        self._output = pane.output
        self._unacknowledged_lengths: dict[int, int] = {}

    async def send_output(self) -> None:
        """Run until cancelled."""
        while True:
            await self._send_snapshot(has_history=True)
            await self._forward_until_stale()
            while await self._send_screens() > MAX_QUIET_BYTES:
                pass

    def acknowledge_output(self, last_sequence: int) -> None:
        self._unacknowledged_lengths = {
            sequence: length
            for sequence, length in self._unacknowledged_lengths.items()
            if sequence > last_sequence
        }
        self._output.changed.set()

    async def _forward_until_stale(self) -> None:
        while True:
            await self._wait_until(lambda: self._output.is_stale or self._can_forward())
            if self._output.is_stale:
                return
            text = self._output.read_text(MAX_FRAME_BYTES)
            self._send_frame(text)
            await asyncio.sleep(len(text) / MAX_BYTES_PER_SECOND)

    def _can_forward(self) -> bool:
        unacknowledged_length = sum(self._unacknowledged_lengths.values())
        return not self._output.is_empty and unacknowledged_length < MAX_UNACKNOWLEDGED_LENGTH

    async def _send_screens(self) -> int:
        """For one interval, send the screen in place of the output. Return the bytes skipped."""
        initial_byte_count = self._output.received_byte_count
        deadline = time.monotonic() + QUIET_INTERVAL_SECONDS
        while True:
            await self._wait_until(lambda: not self._unacknowledged_lengths)
            if self._output.is_stale or not self._output.is_empty:
                await self._send_snapshot(has_history=False)
            await asyncio.sleep(SCREEN_INTERVAL_SECONDS)
            if time.monotonic() > deadline:
                return self._output.received_byte_count - initial_byte_count

    async def _send_snapshot(self, has_history: bool) -> None:
        snapshot = await self._pane.capture_snapshot(has_history)
        self._send_frame(snapshot.data, snapshot.size)

    def _send_frame(self, data: str, snapshot_size: SnapshotSize | None = None) -> None:
        frame = TerminalOutputFrame(
            tab_id=self._tab_id, sequence=next(_sequences), data=data, snapshot_size=snapshot_size
        )
        self._unacknowledged_lengths[frame.sequence] = len(data)
        self._connection.send(frame)

    async def _wait_until(self, is_ready: Callable[[], bool]) -> None:
        while not is_ready():
            self._output.changed.clear()
            await self._output.changed.wait()
