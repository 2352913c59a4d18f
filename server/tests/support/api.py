import asyncio
import json
from contextlib import asynccontextmanager

import websockets

FRAME_TIMEOUT_SECONDS = 15


class Socket:
    def __init__(self, connection):
        self.connection = connection

    async def send_event(self, event, data=None):
        await self.connection.send(json.dumps({"event": event, "data": data or {}}))

    async def receive_event(self, event):
        """Return the data of the next frame named `event`, skipping other frames."""
        async with asyncio.timeout(FRAME_TIMEOUT_SECONDS):
            while (frame := json.loads(await self.connection.recv()))["event"] != event:
                pass
        return frame["data"]

    async def receive_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), FRAME_TIMEOUT_SECONDS)
        return self.connection.close_code


class ApiClient:
    """Calls the API with the token of `account`, a User or a StaffMember."""

    def __init__(self, http_client, token=None, account=None):
        self.http_client = http_client
        self.token = token
        self.account = account

    async def request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return await self.http_client.request(
            method, path, headers=authorization | (headers or {}), **options
        )

    async def get(self, path, **options):
        return await self.request("GET", path, **options)

    async def post(self, path, json=None, **options):
        return await self.request("POST", path, json=json, **options)

    async def put(self, path, json=None, **options):
        return await self.request("PUT", path, json=json, **options)

    async def patch(self, path, json=None, **options):
        return await self.request("PATCH", path, json=json, **options)

    async def delete(self, path, **options):
        return await self.request("DELETE", path, **options)

    @asynccontextmanager
    async def connect_socket(self, path):
        url = self.http_client.base_url.copy_with(scheme="ws", path=path)
        async with websockets.connect(str(url), proxy=None) as connection:
            yield Socket(connection)

    @asynccontextmanager
    async def open_authenticated_socket(self, path):
        async with self.connect_socket(path) as socket:
            await socket.send_event("authenticate", {"token": self.token})
            await socket.receive_event("ready")
            yield socket


def get_error(response):
    return response.status_code, response.json()["code"]
