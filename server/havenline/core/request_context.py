"""Gives each request an id, one log line, and a marked JSON response whatever fails."""

import secrets
from time import perf_counter

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from havenline.core.clock import get_current_time
from havenline.core.error_handlers import convert_error, create_error_response
from havenline.core.logging import REQUEST_ID

logger = structlog.get_logger()


def build_context_headers(request_id: str) -> list[tuple[bytes, bytes]]:
    """The app ignores a response without X-Havenline-Time, because a captive portal sent it."""
    server_time = get_current_time().isoformat(timespec="milliseconds")
    return [(b"x-request-id", request_id.encode()), (b"x-havenline-time", server_time.encode())]


class RequestContextMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        context_token = REQUEST_ID.set(request_id)
        start_time = perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], *build_context_headers(request_id)]
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            if status_code is not None:
                raise
            await create_error_response(convert_error(error))(scope, receive, send_with_headers)
        finally:
            logger.info(
                "request_finished",
                method=scope["method"],
                # The template, because the URL can show where a traveller is.
                route=scope["route"].path if "route" in scope else None,
                status_code=status_code,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
            REQUEST_ID.reset(context_token)
