import json

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.host import create_pair_request


def test_pair_works_before_the_first_serve(run_moggy):
    assert set(json.loads(run_moggy("pair", "--json").stdout)) == {"url", "code", "expiresAt"}


def test_pair_prints_a_qr_code_and_says_that_the_host_is_stopped(run_moggy):
    output = run_moggy("pair").stdout

    assert "█" in output
    assert "moggy serve" in output


def test_running_host_accepts_the_printed_code(host, run_moggy):
    code = json.loads(run_moggy("pair", "--json").stdout)["code"]

    assert host.client.post("/pair", json=create_pair_request(code)).status_code == 200


def test_pair_refuses_inside_a_run(run_moggy):
    result = run_moggy("pair", MOGGY_RUN_ID="1")

    assert (result.returncode, result.stdout) == (1, "")


def test_device_list_shows_the_name(host, run_moggy):
    assert "Test phone" in run_moggy("device", "list").stdout


def test_revoke_closes_the_socket_of_a_running_host(host, run_moggy):
    with host.client.websocket_connect("/events") as socket:
        run_moggy("device", "revoke", host.pairing["deviceId"][:8])

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_revoke_refuses_an_ambiguous_name(host, run_moggy):
    host.pair_device("Test phone")

    assert "2 devices are named" in run_moggy("device", "revoke", "Test phone").stderr
