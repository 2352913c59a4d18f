"""Refuses an oversized or malformed request before a route parses it."""

from codecs import BOM_UTF8
from collections.abc import Awaitable, Callable

from pydantic_core import from_json
from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from havenline.core.errors import ApiError

KIB = 1024
MIB = 1024 * KIB
MAX_HEADER_BYTES = 32 * KIB
MAX_FRAME_BYTES = 64 * KIB
MAX_BODY_BYTES = 256 * KIB
MAX_STAFF_BODY_BYTES = 8 * MIB
MAX_IMPORT_BODY_BYTES = 64 * MIB


def get_max_body_bytes(path: str) -> int:
    if not path.startswith("/staff/"):
        return MAX_BODY_BYTES
    return MAX_IMPORT_BODY_BYTES if path.endswith("/import") else MAX_STAFF_BODY_BYTES


def check_body_size(byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        raise ApiError(413, "body_too_large", f"The request body exceeds {max_byte_count} bytes.")


def check_header_size(scope: Scope) -> None:
    byte_count = len(scope["path"]) + len(scope["query_string"])
    for name, value in scope["headers"]:
        byte_count += len(name) + len(value)
    if byte_count > MAX_HEADER_BYTES:
        message = f"The URL and the headers exceed {MAX_HEADER_BYTES} bytes."
        raise ApiError(431, "headers_too_large", message)


def check_json_syntax(body: bytes) -> None:
    """Refuse NaN, Infinity, lone surrogates and nesting over 200 levels.

    The standard library's parser, which FastAPI uses, accepts all of them.
    """
    try:
        from_json(body.removeprefix(BOM_UTF8), allow_inf_nan=False)
    except ValueError as error:
        raise ApiError(422, "validation_error", f"body: invalid JSON, {error}") from error


def is_json_media_type(content_type: bytes) -> bool:
    return content_type.partition(b";")[0].strip().lower().endswith(b"json")


class RequestLimitMiddleware:
    """Reads past MAX_BODY_BYTES only once `authorize_large_body` has accepted the caller.

    FastAPI reads the body before it runs a route's authentication, which is too late for that.
    """

    def __init__(
        self, app: ASGIApp, authorize_large_body: Callable[[Request], Awaitable[None]]
    ) -> None:
        self.app = app
        self.authorize_large_body = authorize_large_body

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        check_header_size(scope)
        # Reversed, because Starlette uses the first of several headers with one name.
        headers = dict(reversed(scope["headers"]))
        max_byte_count = get_max_body_bytes(scope["path"])
        check_body_size(int(headers.get(b"content-length", 0)), max_byte_count)
        body = await self.read_body(scope, receive, max_byte_count)
        if body and is_json_media_type(headers.get(b"content-type", b"")):
            check_json_syntax(body)

        unread_messages = [{"type": "http.request", "body": body}]

        async def replay_body() -> Message:
            return unread_messages.pop() if unread_messages else await receive()

        await self.app(scope, replay_body, send)

    async def read_body(self, scope: Scope, receive: Receive, max_byte_count: int) -> bytes:
        body = bytearray()
        is_authorized = False
        while True:
            message = await receive()
            if message["type"] == "http.disconnect":
                raise ClientDisconnect
            body += message.get("body", b"")
            check_body_size(len(body), max_byte_count)
            if len(body) > MAX_BODY_BYTES and not is_authorized:
                await self.authorize_large_body(Request(scope))
                is_authorized = True
            if not message.get("more_body"):
                return bytes(body)
