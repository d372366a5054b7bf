from typing import Literal

from moggy.schemas import ApiModel


class ServerFrame(ApiModel):
    """A frame that the host sends. Each subclass has a literal `type` and is in `openapi.json`."""


class ClientFrame(ApiModel):
    """A frame that the app sends. Each subclass has a literal `type` and is in `openapi.json`."""


class HeartbeatFrame(ServerFrame):
    type: Literal["heartbeat"] = "heartbeat"


class ErrorFrame(ServerFrame):
    """The host refused a client frame."""

    type: Literal["error"] = "error"
    code: str
    message: str


class PingFrame(ClientFrame):
    """Requests an immediate heartbeat."""

    type: Literal["ping"] = "ping"
