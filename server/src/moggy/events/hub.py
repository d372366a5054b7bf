"""The open event sockets, and the routing of frames to and from them."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError

from moggy.errors import InvalidInputError, MoggyError
from moggy.events.schemas import ClientFrame, ErrorFrame, HeartbeatFrame, PingFrame, ServerFrame
from moggy.schemas import describe_validation_errors

MAX_QUEUED_FRAME_COUNT = 2000

FrameT = TypeVar("FrameT", bound=ClientFrame)


class Connection:
    """One device's socket. `send` and `close` may be called from any thread."""

    def __init__(self, device_id: str) -> None:
        self.device_id = device_id
        self.outgoing_frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
        self.close_requested = asyncio.Event()
        self._loop = asyncio.get_running_loop()

    def send(self, frame: ServerFrame) -> None:
        self._loop.call_soon_threadsafe(self._enqueue_frame, frame.model_dump_json())

    def close(self) -> None:
        self._loop.call_soon_threadsafe(self.close_requested.set)

    def _enqueue_frame(self, frame_text: str) -> None:
        if self.outgoing_frames.full():
            # The app refetches after it reconnects, so a stalled client loses nothing.
            self.close_requested.set()
        else:
            self.outgoing_frames.put_nowait(frame_text)


FrameHandler = Callable[[Connection, FrameT], Awaitable[None]]
ConnectionListener = Callable[[Connection], Awaitable[None]]


class _FrameHeader(BaseModel):
    type: str


class EventHub:
    def __init__(self) -> None:
        self.connect_listeners: list[ConnectionListener] = []
        self.disconnect_listeners: list[ConnectionListener] = []
        # Replaced, never mutated, because worker threads iterate over it.
        self.connections: frozenset[Connection] = frozenset()
        self._handlers: dict[str, tuple[type[ClientFrame], FrameHandler[Any]]] = {}
        self.add_handler(PingFrame, _answer_ping)

    def add_handler(self, frame_class: type[FrameT], handler: FrameHandler[FrameT]) -> None:
        """Handle frames of `frame_class`. A connection's frames are handled in order."""
        self._handlers[frame_class.model_fields["type"].default] = (frame_class, handler)

    def publish_frame(self, frame: ServerFrame) -> None:
        for connection in self.connections:
            connection.send(frame)

    async def add_connection(self, connection: Connection) -> None:
        self.connections |= {connection}
        for listener in self.connect_listeners:
            await listener(connection)

    async def remove_connection(self, connection: Connection) -> None:
        self.connections -= {connection}
        for listener in self.disconnect_listeners:
            await listener(connection)

    async def handle_frame(self, connection: Connection, frame_data: str | bytes) -> None:
        try:
            frame_type = _FrameHeader.model_validate_json(frame_data).type
            if frame_type not in self._handlers:
                raise InvalidInputError("invalid_frame", f"Unknown frame type {frame_type[:40]!r}")
            frame_class, handler = self._handlers[frame_type]
            await handler(connection, frame_class.model_validate_json(frame_data))
        except ValidationError as error:
            message = describe_validation_errors(error.errors())
            connection.send(ErrorFrame(code="invalid_frame", message=message))
        except MoggyError as error:
            connection.send(ErrorFrame(code=error.code, message=error.message))


async def _answer_ping(connection: Connection, _: PingFrame) -> None:
    connection.send(HeartbeatFrame())
