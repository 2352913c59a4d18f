"""The API for a phone on the local network, where no predictable credential may work."""

import secrets
from ipaddress import IPv4Address
from pathlib import Path

from fastapi import FastAPI, Response
from starlette.types import ASGIApp, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from havenline.app import create_app
from havenline.core.settings import Settings

SECRET_KEY_PATH = Path(__file__).parents[1] / "build" / "phone-secret-key"


class StaffRouteFilter:
    """Refuses the staff routes and socket, because the seeded staff tokens are public."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if not scope.get("path", "").startswith("/staff"):
            await self.app(scope, receive, send)
        elif scope["type"] == "websocket":
            await WebSocketClose()(scope, receive, send)
        else:
            await Response(status_code=404)(scope, receive, send)


def is_private_address(host: str) -> bool:
    """Whether `host` is one IPv4 address that the internet cannot reach."""
    try:
        address = IPv4Address(host)
    except ValueError:
        return False
    return address.is_private and not address.is_unspecified


def load_secret_key(path: Path = SECRET_KEY_PATH) -> str:
    """Return a random key. It is stored at `path`, so that sessions survive a restart."""
    if not path.exists():
        path.parent.mkdir(exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(secrets.token_urlsafe(32))
    return path.read_text()


def create_phone_api(settings: Settings) -> FastAPI:
    app = create_app(settings)
    app.add_middleware(StaffRouteFilter)
    return app
