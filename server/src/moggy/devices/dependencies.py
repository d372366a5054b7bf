from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param

from moggy.dependencies import depend_on_state
from moggy.devices.service import DeviceService
from moggy.errors import UnauthorizedError


class DeviceBearer(HTTPBearer):
    """Resolves to the calling device's id. Unlike `HTTPBearer`, it also accepts a WebSocket."""

    async def __call__(self, connection: HTTPConnection) -> str:  # type: ignore[override]
        scheme, token = get_authorization_scheme_param(connection.headers.get("Authorization"))
        if scheme.lower() != "bearer":
            raise UnauthorizedError("unauthorized", "The Authorization header has no bearer token.")
        devices: DeviceService = connection.app.state.devices
        return devices.authenticate_token(token)


authenticate_device = DeviceBearer()

DeviceIdDependency = Annotated[str, Depends(authenticate_device)]
DeviceServiceDependency = Annotated[DeviceService, depend_on_state("devices")]
