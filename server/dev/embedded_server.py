"""Runs an ASGI application inside the current event loop."""

import asyncio
import socket
from collections.abc import AsyncIterator, Generator
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from fastapi import FastAPI

from havenline.core.http_protocol import HttpProtocol
from havenline.core.request_limits import MAX_FRAME_BYTES


class EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Generator[None]:
        """Leave signal handling to the program that embeds the server."""
        yield


@asynccontextmanager
async def serve_app(app: FastAPI, port: int = 0, host: str = "127.0.0.1") -> AsyncIterator[int]:
    """Serve `app` and yield its port. `port` 0 selects a free one."""
    config = uvicorn.Config(
        app,
        lifespan="off",
        http=HttpProtocol,
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=1,
        ws_max_size=MAX_FRAME_BYTES,
        ws_per_message_deflate=False,
    )
    server = EmbeddedServer(config)
    async with app.router.lifespan_context(app):
        listening_socket = socket.create_server((host, port))
        listening_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        task = asyncio.create_task(server.serve([listening_socket]))
        try:
            yield listening_socket.getsockname()[1]
        finally:
            server.should_exit = True
            await task
