"""Refuses oversized request bodies with the API's error format, which Starlette's limit lacks."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from moggy.exception_handlers import create_error_response

MAX_REQUEST_BYTES = 8 * 1024 * 1024
MAX_FRAME_BYTES = 256 * 1024


class RequestSizeMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        # Starlette's middleware covers chunked bodies, which declare no length.
        self._app = RequestBodyLimitMiddleware(app, MAX_REQUEST_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            declared_length = int(Headers(scope=scope).get("content-length", 0))
            if declared_length > MAX_REQUEST_BYTES:
                message = f"The request body exceeds {MAX_REQUEST_BYTES} bytes."
                await create_error_response(413, "request_too_large", message)(scope, receive, send)
                return
        await self._app(scope, receive, send)
