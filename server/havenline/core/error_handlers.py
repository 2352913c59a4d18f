"""Converts every failure to the API's `{code, message}` response."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from havenline.core.database_errors import (
    get_sqlstate,
    is_database_unavailable,
    is_referenced_row_missing,
    is_value_invalid,
)
from havenline.core.errors import ApiError, describe_validation_errors

logger = structlog.get_logger()


def create_error_response(error: ApiError) -> JSONResponse:
    content = {"code": error.code, "message": error.message}
    return JSONResponse(content, error.status_code, error.headers)


def convert_error(error: Exception) -> ApiError:
    """Convert `error` for the response, and log it if it needs an operator's attention."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, ClientDisconnect):
        return ApiError(400, "bad_request", "The connection closed before the end of the body.")
    if is_value_invalid(error):
        logger.warning("database_refused_value", exc_info=error)
        message = "A value is out of range or contains a NUL character."
        return ApiError(422, "validation_error", message)
    if is_referenced_row_missing(error):
        logger.warning("referenced_row_missing", exc_info=error)
        return ApiError(409, "conflict", "A concurrent request deleted a referenced record.")
    if is_database_unavailable(error):
        logger.error(
            "database_unavailable", error_type=type(error).__name__, sqlstate=get_sqlstate(error)
        )
        message = "The database is unavailable."
        return ApiError(503, "service_unavailable", message, {"Retry-After": "1"})
    logger.error("request_failed", exc_info=error)
    return ApiError(500, "internal_error", "The request failed. X-Request-Id names its log entry.")


def register_error_handlers(app: FastAPI) -> None:
    """Handle the errors of routes. RequestContextMiddleware passes the rest to `convert_error`."""

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        headers = dict(error.headers or {})
        return create_error_response(ApiError(error.status_code, code, error.detail, headers))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return create_error_response(ApiError(422, "validation_error", message))
