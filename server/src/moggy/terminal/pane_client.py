"""One device's attachment to one pane: its output, its input and its size."""

import asyncio
import logging
import re
import uuid
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from moggy.terminal.control_client import ControlClient, attach_control_client
from moggy.terminal.control_protocol import CommandResult, Notification, PaneOutput, quote_argument
from moggy.terminal.output_buffer import OutputBuffer
from moggy.terminal.schemas import TerminalSize
from moggy.terminal.snapshot import Snapshot, build_capture_commands, render_snapshot
from moggy.tmux import DEFAULT_COLUMN_COUNT, DEFAULT_ROW_COUNT, TmuxServer

logger = logging.getLogger(__name__)

# tmux's parser limits the number of arguments in a command.
_MAX_KEYS_PER_COMMAND = 256
_LEAVE_ALTERNATE_SCREEN = re.compile(rb"\x1b\[\?(?:1049|1047|47)l")
# In pasted text, ESC could end the bracketed paste early, and the others would act as keys.
_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f]")
_LAYOUT_SIZE = re.compile(r"\d+x\d+")


@dataclass(frozen=True)
class _CaptureRequest:
    results: deque[bytes]
    snapshot: asyncio.Future[Snapshot]


class PaneClient:
    def __init__(self, client: ControlClient, pane_id: str) -> None:
        self.output = OutputBuffer()
        self._client = client
        self._pane_id = pane_id
        # Names this client's paste buffer, and marks the end of a capture among other results.
        self._token = uuid.uuid4().hex
        self._capture_request: _CaptureRequest | None = None
        self._is_alternate_screen = False
        self._requested_size = self._pane_size = ""

    def request_size(self, size: TerminalSize) -> None:
        """Set this client's size. The pane has the size of the client that was active last."""
        self._requested_size = f"{size.column_count}x{size.row_count}"
        self._client.send_commands(f"refresh-client -C {self._requested_size}")

    def send_keys(self, text: str) -> None:
        data = text.encode()
        for offset in range(0, len(data), _MAX_KEYS_PER_COMMAND):
            keys = data[offset : offset + _MAX_KEYS_PER_COMMAND].hex(" ")
            self._send_input(f"send-keys -t {self._pane_id} -H {keys}")

    def paste_text(self, text: str) -> None:
        """Paste `text`, in brackets if the program has enabled bracketed paste."""
        if data := _CONTROL_CHARACTER.sub("", re.sub(r"\r\n?", "\n", text)).encode():
            buffer, pane = f"-b {self._token}", f"-t {self._pane_id}"
            self._send_input(
                f"set-buffer {buffer} -- {quote_argument(data)}",
                # Pasting into a dead pane crashes tmux 3.3.
                f"if-shell -F {pane} '#{{pane_dead}}' '' 'paste-buffer -p {buffer} {pane}'",
                f"delete-buffer {buffer}",
            )

    async def capture_snapshot(self, has_history: bool) -> Snapshot:
        """Return the pane's content. Afterwards `output` holds exactly what follows it."""
        commands = build_capture_commands(self._pane_id, has_history)
        snapshot: asyncio.Future[Snapshot] = asyncio.get_running_loop().create_future()
        self._capture_request = _CaptureRequest(deque(maxlen=len(commands)), snapshot)
        self._client.send_commands(
            f"refresh-client -A '{self._pane_id}:pause' -A '{self._pane_id}:continue'",
            *commands,
            f"display-message -p {self._token}",
        )
        return await snapshot

    async def handle_events(self) -> None:
        """Read tmux without ever waiting for the device. Return when the pane is gone."""
        async for event in self._client.read_events():
            match event:
                case PaneOutput(self._pane_id, data):
                    self._handle_output(data)
                case CommandResult(lines, is_error=True):
                    logger.debug("A command for pane_id=%s failed: %r", self._pane_id, lines)
                    return
                case CommandResult(lines):
                    self._handle_result(b"\n".join(lines))
                case Notification("%pause"):
                    self.output.mark_stale()
                case Notification("%layout-change", [_, layout, *_]):
                    self._handle_layout(layout)
                case Notification("%session-changed"):
                    self._check_pane_exists()

    def _send_input(self, *commands: str) -> None:
        if self._pane_size != self._requested_size:
            # This makes the client the one that was active last, which `send-keys` does not.
            self._client.send_commands(f"select-window -t {self._pane_id}")
        # Scrolling at the desk leaves the pane in copy mode, which would consume the input.
        self._client.send_commands(f"copy-mode -q -t {self._pane_id}", *commands)

    def _handle_output(self, data: bytes) -> None:
        was_stale = self.output.is_stale
        self.output.append_data(data)
        if self._is_alternate_screen and _LEAVE_ALTERNATE_SCREEN.search(data):
            # A snapshot of the alternate screen lacks the normal screen and its history.
            self.output.mark_stale()
        # During a capture, this would run after its `continue` and leave the pane paused.
        if self.output.is_stale and not was_stale and self._capture_request is None:
            self._client.send_commands(f"refresh-client -A '{self._pane_id}:pause'")

    def _handle_result(self, result: bytes) -> None:
        if (request := self._capture_request) is None:
            return
        if result != self._token.encode():
            request.results.append(result)
            return
        snapshot = render_snapshot(list(request.results))
        self._capture_request = None
        self._is_alternate_screen = snapshot.is_alternate_screen
        self._pane_size = f"{snapshot.size.column_count}x{snapshot.size.row_count}"
        self.output.reset()
        if not request.snapshot.cancelled():
            request.snapshot.set_result(snapshot)

    def _handle_layout(self, layout: str) -> None:
        if _LAYOUT_SIZE.findall(layout) != [self._pane_size]:
            self.output.mark_stale()

    def _check_pane_exists(self) -> None:
        """tmux moves the client of a destroyed session to another one. This command then fails."""
        self._client.send_commands(f"has-session -t {self._pane_id}")


@asynccontextmanager
async def attach_pane(
    tmux: TmuxServer, session_name: str, pane_id: str
) -> AsyncIterator[PaneClient]:
    async with (
        # tmux stops reading a pane when all of its clients are behind, before `pause-after` can
        # apply. A client without output is never behind, so a suspended host stalls no program.
        attach_control_client(tmux, session_name, "no-output"),
        attach_control_client(tmux, session_name, "pause-after=1") as client,
    ):
        try:
            yield PaneClient(client, pane_id)
        finally:
            # With no other client, the pane would keep the device's size.
            client.send_commands(f"refresh-client -C {DEFAULT_COLUMN_COUNT}x{DEFAULT_ROW_COUNT}")
