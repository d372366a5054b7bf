import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from moggy.dependencies import EventHubDependency
from moggy.devices.dependencies import DeviceIdDependency, DeviceServiceDependency
from moggy.events.hub import Connection, EventHub
from moggy.events.schemas import HeartbeatFrame

HEARTBEAT_INTERVAL_SECONDS = 25

router = APIRouter()


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket,
    device_id: DeviceIdDependency,
    devices: DeviceServiceDependency,
    event_hub: EventHubDependency,
) -> None:
    connection = Connection(device_id)
    try:
        # Registration precedes the handshake, so the app's refetch cannot miss an event.
        await event_hub.add_connection(connection)
        await websocket.accept()
        await asyncio.to_thread(devices.record_connection, device_id)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_receive_frames, websocket, connection, event_hub)
            task_group.start_soon(_send_frames, websocket, connection)
            task_group.start_soon(_send_heartbeats, connection)
            await connection.close_requested.wait()
            task_group.cancel_scope.cancel()
    finally:
        with anyio.CancelScope(shield=True):
            await event_hub.remove_connection(connection)
    with suppress(RuntimeError, WebSocketDisconnect):  # The client may have closed first.
        await websocket.close()


async def _receive_frames(
    websocket: WebSocket, connection: Connection, event_hub: EventHub
) -> None:
    while (message := await websocket.receive())["type"] == "websocket.receive":
        await event_hub.handle_frame(connection, message.get("text") or message.get("bytes") or "")
    connection.close()


async def _send_frames(websocket: WebSocket, connection: Connection) -> None:
    with suppress(RuntimeError, WebSocketDisconnect):
        while True:
            await websocket.send_text(await connection.outgoing_frames.get())
    connection.close()


async def _send_heartbeats(connection: Connection) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        connection.send(HeartbeatFrame())
