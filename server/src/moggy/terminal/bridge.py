"""Handles the terminal frames of the event socket. A connection watches at most one tab."""

import asyncio
from dataclasses import dataclass

from moggy.errors import ConflictError, MoggyError
from moggy.events.hub import Connection, EventHub
from moggy.terminal.output_stream import OutputStream
from moggy.terminal.pane_client import PaneClient, attach_pane
from moggy.terminal.schemas import (
    TerminalAcknowledgeFrame,
    TerminalCloseFrame,
    TerminalDetachedFrame,
    TerminalInputFrame,
    TerminalResizeFrame,
    TerminalUnwatchFrame,
    TerminalWatchFrame,
)
from moggy.terminal.service import MAIN_TAB_PREFIX, TabService
from moggy.tmux import TmuxServer


@dataclass(frozen=True)
class _Attachment:
    tab_id: str
    pane: PaneClient
    stream: OutputStream


class TerminalBridge:
    def __init__(self, tmux: TmuxServer, tabs: TabService) -> None:
        self._tmux = tmux
        self._tabs = tabs
        self._watch_tasks: dict[Connection, asyncio.Task[None]] = {}
        self._attachments: dict[Connection, _Attachment] = {}

    def add_handlers(self, event_hub: EventHub) -> None:
        event_hub.add_handler(TerminalWatchFrame, self._watch_tab)
        event_hub.add_handler(TerminalUnwatchFrame, self._unwatch_tab)
        event_hub.add_handler(TerminalResizeFrame, self._resize_pane)
        event_hub.add_handler(TerminalInputFrame, self._send_input)
        event_hub.add_handler(TerminalAcknowledgeFrame, self._acknowledge_output)
        event_hub.add_handler(TerminalCloseFrame, self._close_tab)
        event_hub.disconnect_listeners.append(self._stop_watching)

    async def _watch_tab(self, connection: Connection, frame: TerminalWatchFrame) -> None:
        await self._stop_watching(connection)
        attached = asyncio.Event()
        task = asyncio.create_task(self._run_watch(connection, frame, attached))
        task.add_done_callback(lambda _: attached.set())
        self._watch_tasks[connection] = task
        # The connection's next frame may be input for this tab.
        await attached.wait()

    async def _unwatch_tab(self, connection: Connection, frame: TerminalUnwatchFrame) -> None:
        if self._find_pane(connection, frame.tab_id):
            await self._stop_watching(connection)

    async def _resize_pane(self, connection: Connection, frame: TerminalResizeFrame) -> None:
        if pane := self._find_pane(connection, frame.tab_id):
            pane.request_size(frame.size)

    async def _send_input(self, connection: Connection, frame: TerminalInputFrame) -> None:
        pane = self._find_pane(connection, frame.tab_id)
        if pane is None:
            raise ConflictError("terminal_not_watched", "This terminal isn’t connected.")
        if frame.is_paste:
            pane.paste_text(frame.data)
        else:
            pane.send_keys(frame.data)
        # Scrolling and arrow keys arrive as escape sequences, and enter no text.
        if not frame.tab_id.startswith(MAIN_TAB_PREFIX) and not frame.data.startswith("\x1b"):
            await asyncio.to_thread(self._tabs.record_typing, frame.tab_id)

    async def _acknowledge_output(
        self, connection: Connection, frame: TerminalAcknowledgeFrame
    ) -> None:
        if attachment := self._attachments.get(connection):
            attachment.stream.acknowledge_output(frame.sequence)

    async def _close_tab(self, connection: Connection, frame: TerminalCloseFrame) -> None:
        if self._find_pane(connection, frame.tab_id):
            await self._stop_watching(connection)
        await asyncio.to_thread(self._tabs.close_tab, frame.tab_id)

    def _find_pane(self, connection: Connection, tab_id: str) -> PaneClient | None:
        attachment = self._attachments.get(connection)
        return attachment.pane if attachment and attachment.tab_id == tab_id else None

    async def _stop_watching(self, connection: Connection) -> None:
        if task := self._watch_tasks.pop(connection, None):
            task.cancel()
            await asyncio.wait([task])

    async def _run_watch(
        self, connection: Connection, frame: TerminalWatchFrame, attached: asyncio.Event
    ) -> None:
        try:
            await self._stream_pane(connection, frame, attached)
            await asyncio.to_thread(self._tabs.handle_pane_exit, frame.tab_id)
            message = "This terminal was closed or detached on your computer."
        except MoggyError as error:
            message = error.message
        connection.send(TerminalDetachedFrame(tab_id=frame.tab_id, message=message))

    async def _stream_pane(
        self, connection: Connection, frame: TerminalWatchFrame, attached: asyncio.Event
    ) -> None:
        """Return when the pane or the tmux client is gone."""
        pane_id = (await asyncio.to_thread(self._tabs.prepare_pane, frame.tab_id)).id
        async with attach_pane(self._tmux, frame.tab_id, pane_id) as pane:
            pane.request_size(frame.size)
            stream = OutputStream(connection, frame.tab_id, pane)
            self._attachments[connection] = _Attachment(frame.tab_id, pane, stream)
            attached.set()
            try:
                async with asyncio.TaskGroup() as task_group:
                    output_task = task_group.create_task(stream.send_output())
                    await pane.handle_events()
                    output_task.cancel()
            finally:
                del self._attachments[connection]
