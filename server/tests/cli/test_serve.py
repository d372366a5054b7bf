import json
import socket
import sys

import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from moggy.request_limits import MAX_FRAME_BYTES
from tests.support.served_host import serve_host

MOGGY_COMMAND = [sys.executable, "-P", "-m", "moggy"]


@pytest.fixture
def client(moggy_environment):
    with serve_host(MOGGY_COMMAND, moggy_environment) as paired_client:
        yield paired_client


def test_pair_names_the_port_of_the_running_host(client, run_moggy):
    url = json.loads(run_moggy("pair", "--json").stdout)["url"]

    assert url.endswith(f":{client.base_url.port}")


def test_responses_are_not_cacheable(client):
    assert client.get("/projects").headers["Cache-Control"] == "no-store"


def test_oversized_frame_closes_the_socket(client):
    url = f"ws://127.0.0.1:{client.base_url.port}/events"
    headers = {"Authorization": client.headers["Authorization"]}
    with connect(url, additional_headers=headers, proxy=None, compression=None) as event_socket:
        event_socket.send("x" * (MAX_FRAME_BYTES + 1))

        with pytest.raises(ConnectionClosedError):
            event_socket.recv(timeout=30)


def test_occupied_port_is_named(run_moggy):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

        result = run_moggy("serve", "--port", port)

    assert f"Error: Cannot listen on http://127.0.0.1:{port}" in result.stderr
