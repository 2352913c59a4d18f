"""The protocol class that uvicorn uses for each accepted connection."""

import asyncio
import socket
import sys

from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol

UNREAD_DATA_TIMEOUT_MS = 60_000


class HttpProtocol(HttpToolsProtocol):
    """Makes Linux reset a connection, HTTP or WebSocket, whose client has stopped reading.

    Closing a transport waits for its buffer to drain, which never happens with such a client.
    """

    def connection_made(self, transport: asyncio.Transport) -> None:  # type: ignore[override]
        super().connection_made(transport)
        if sys.platform == "linux":
            transport.get_extra_info("socket").setsockopt(
                socket.IPPROTO_TCP, socket.TCP_USER_TIMEOUT, UNREAD_DATA_TIMEOUT_MS
            )
