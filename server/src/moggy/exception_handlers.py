"""Gives every failed request a `{code, message}` body."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from moggy.errors import MoggyError
from moggy.schemas import describe_validation_errors

logger = logging.getLogger(__name__)


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    printable_message = message.encode(errors="replace").decode()
    return JSONResponse({"code": code, "message": printable_message}, status_code, headers)


def add_exception_handlers(app: FastAPI) -> None:
    @app.exception_handler(MoggyError)
    async def handle_domain_error(_: HTTPConnection, error: MoggyError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.message)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _: HTTPConnection, error: RequestValidationError
    ) -> JSONResponse:
        errors: Sequence[Mapping[str, Any]] = error.errors()
        return create_error_response(422, "invalid_request", describe_validation_errors(errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: HTTPConnection, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: HTTPConnection, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed: %s", error.orig)
        return create_error_response(
            503, "database_unavailable", f"The database failed: {error.orig}"
        )
