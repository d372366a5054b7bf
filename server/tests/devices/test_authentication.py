"""Walks every registered route, so a new route is covered without a new test."""

import re

import pytest
from fastapi.routing import APIRoute, APIWebSocketRoute, iter_route_contexts
from jose import jwt
from starlette.testclient import WebSocketDenialResponse
from starlette.websockets import WebSocketDisconnect

PUBLIC_PATHS = {"/pair", "/health"}


def create_revoked_token(host):
    pairing = host.pair_device("Revoked phone")
    host.core.devices.revoke_device(pairing["deviceId"])
    return pairing["deviceToken"]


def sign_token(host, secret=None, **claims):
    secret = secret or host.core.devices.host_keys.token_secret
    return jwt.encode({"sub": host.pairing["deviceId"], **claims}, secret)


TOKEN_FACTORIES = {
    "missing": lambda host: None,
    "malformed": lambda host: "not.a.token",
    "forged": lambda host: sign_token(host, secret="another secret", aud="moggy"),
    "without_audience": sign_token,
    "revoked": create_revoked_token,
}


@pytest.fixture(params=TOKEN_FACTORIES)
def untrusted_client(request, host):
    token = TOKEN_FACTORIES[request.param](host)
    del host.client.headers["Authorization"]
    host.client.headers.update({"Authorization": f"Bearer {token}"} if token else {})
    return host.client


def list_routes(app, route_class):
    return [
        context
        for context in iter_route_contexts(app.routes)
        if isinstance(context.original_route, route_class) and context.path not in PUBLIC_PATHS
    ]


def get_handshake_status(client, path):
    with pytest.raises(WebSocketDenialResponse) as denial, client.websocket_connect(path):
        pass
    return denial.value.status_code


def test_every_route_is_an_api_route_or_a_socket(host):
    route_classes = {
        type(context.original_route) for context in iter_route_contexts(host.app.routes)
    }

    assert route_classes == {APIRoute, APIWebSocketRoute}


def test_every_private_route_refuses_the_token(host, untrusted_client):
    statuses = {
        f"{method} {route.path}": untrusted_client.request(
            method, re.sub(r"\{.*?\}", "1", route.path)
        ).status_code
        for route in list_routes(host.app, APIRoute)
        for method in route.methods
    }

    assert "GET /projects" in statuses
    assert statuses == dict.fromkeys(statuses, 401)


def test_every_socket_refuses_the_token(host, untrusted_client):
    paths = [route.original_route.path for route in list_routes(host.app, APIWebSocketRoute)]

    statuses = {path: get_handshake_status(untrusted_client, path) for path in paths}

    assert statuses == {"/events": 401}


def test_token_in_the_query_is_ignored(host):
    del host.client.headers["Authorization"]

    response = host.client.get("/projects", params={"token": host.pairing["deviceToken"]})

    assert response.status_code == 401


def test_revoking_closes_the_socket_of_the_device(host):
    with host.client.websocket_connect("/events") as socket:
        host.client.delete("/device")

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()
