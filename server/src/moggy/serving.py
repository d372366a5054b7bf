"""Serves the application on loopback, on mesh interfaces, and on an explicit address."""

import asyncio
import gc
import logging
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Literal

import uvicorn
import uvloop
from fastapi import FastAPI

from moggy.errors import UnavailableError
from moggy.host_record import HostRecord, write_host_record
from moggy.network import LOOPBACK_ADDRESS, WILDCARD_ADDRESSES, format_url, list_mesh_addresses
from moggy.request_limits import MAX_FRAME_BYTES

logger = logging.getLogger(__name__)

MESH_POLL_INTERVAL_SECONDS = 5


class _AdditionalServer(uvicorn.Server):
    """Serves one more address. uvicorn cannot add a socket to a running server."""

    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        yield  # The primary server handles signals.


def serve_app(
    app: FastAPI,
    port: int,
    explicit_address: str | None = None,
    list_additional_addresses: Callable[[], list[str]] = list_mesh_addresses,
) -> None:
    """Serve until SIGINT or SIGTERM. Port 0 selects a free port."""
    if explicit_address in WILDCARD_ADDRESSES:
        sockets = [_create_listener(explicit_address, port)]
    else:
        sockets = [_create_listener(LOOPBACK_ADDRESS, port)]
        if explicit_address not in (None, LOOPBACK_ADDRESS, "localhost"):
            sockets.append(_create_listener(explicit_address, sockets[0].getsockname()[1]))
    record = HostRecord(port=sockets[0].getsockname()[1], explicit_address=explicit_address)
    write_host_record(app.state.settings.data_directory, record)
    # Otherwise each full collection walks every imported module, and delays a request.
    gc.freeze()
    uvloop.run(_serve_sockets(app, sockets, record, list_additional_addresses))


async def _serve_sockets(
    app: FastAPI,
    sockets: list[socket.socket],
    record: HostRecord,
    list_additional_addresses: Callable[[], list[str]],
) -> None:
    primary_server = uvicorn.Server(_create_config(app, lifespan="on"))
    primary_task = asyncio.create_task(primary_server.serve(sockets))
    additional_tasks: dict[str, asyncio.Task[None]] = {}
    while not primary_task.done():
        if primary_server.started and record.explicit_address not in WILDCARD_ADDRESSES:
            for address in list_additional_addresses():
                task = additional_tasks.get(address)
                if address != record.explicit_address and (task is None or task.done()):
                    serve_address = _serve_additional_address(app, address, record.port)
                    additional_tasks[address] = asyncio.create_task(serve_address)
        interval_seconds = MESH_POLL_INTERVAL_SECONDS if primary_server.started else 0.05
        await asyncio.wait([primary_task], timeout=interval_seconds)
    await primary_task


async def _serve_additional_address(app: FastAPI, address: str, port: int) -> None:
    try:
        listener = _create_listener(address, port)
    except UnavailableError as error:
        logger.warning(error.message)
        return
    await _AdditionalServer(_create_config(app, lifespan="off")).serve([listener])


def _create_config(app: FastAPI, lifespan: Literal["on", "off"]) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        lifespan=lifespan,
        log_level="warning",
        access_log=False,
        proxy_headers=False,
        server_header=False,
        # Otherwise iOS writes responses to its URL cache, where they would outlive Unpair.
        headers=[("Cache-Control", "no-store")],
        ws_max_size=MAX_FRAME_BYTES,
        timeout_keep_alive=75,
        timeout_graceful_shutdown=3,
    )


def _create_listener(address: str, port: int) -> socket.socket:
    family = socket.AF_INET6 if ":" in address else socket.AF_INET
    try:
        listener = socket.create_server(
            (address, port), family=family, dualstack_ipv6=address == "::"
        )
    except OSError as error:
        raise UnavailableError(
            "cannot_listen", f"Cannot listen on {format_url(address, port)}: {error.strerror}"
        ) from error
    # Without it, each request on a kept-alive connection waits about 40 ms for an ACK.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    logger.info("Listening on %s", format_url(address, listener.getsockname()[1]))
    return listener
