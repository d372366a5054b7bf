import asyncio

import pytest

from moggy.events.hub import MAX_QUEUED_FRAME_COUNT, Connection
from moggy.events.schemas import HeartbeatFrame


def test_ping_is_answered_with_a_heartbeat(host):
    with host.client.websocket_connect("/events") as socket:
        socket.send_json({"type": "ping"})

        assert socket.receive_json() == {"type": "heartbeat"}


@pytest.mark.parametrize("frame_text", ["", "not json", "[]", '{"type": "unknown"}'])
def test_malformed_frame_gets_an_error_frame(host, frame_text):
    with host.client.websocket_connect("/events") as socket:
        socket.send_text(frame_text)

        assert socket.receive_json()["code"] == "invalid_frame"


def test_client_that_stops_reading_is_disconnected():
    async def overflow_connection():
        connection = Connection("device")
        for _ in range(MAX_QUEUED_FRAME_COUNT + 1):
            connection.send(HeartbeatFrame())
        await asyncio.sleep(0)
        return connection

    assert asyncio.run(overflow_connection()).close_requested.is_set()
