"""Receives the table triggers' NOTIFY events, whichever process or console wrote the row."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
import structlog
from sqlalchemy.ext.asyncio import async_sessionmaker

from havenline.core.database import SessionFactory, fill_pool, open_connection, open_engine
from havenline.core.settings import Settings
from havenline.core.tasks import is_current_task_cancelled, run_in_background
from havenline.realtime.hub import Hub
from havenline.realtime.publishers import PUBLISHERS

LIVENESS_INTERVAL_SECONDS = 2
LIVENESS_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 0.5
# The event loop serves no request while it writes the frames of one batch.
MAX_BATCH_ID_COUNT = 250

logger = structlog.get_logger()


class ChangeListener:
    def __init__(self, settings: Settings, session_factory: SessionFactory) -> None:
        self.settings = settings
        self.session_factory = session_factory
        self.hub = Hub()
        self.is_listening = asyncio.Event()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_failure()
            except Exception:
                logger.exception("change_listener_failed")
            # Changes are missed until LISTEN is restored, so every client must catch up.
            self.is_listening.clear()
            self.hub.close_all_sockets()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_failure(self) -> None:
        # One queue and task per channel, so that a large broadcast does not delay an alert.
        queues = {channel: asyncio.Queue[str]() for channel in PUBLISHERS}

        def enqueue_payload(_connection: object, _pid: int, channel: str, payload: str) -> None:
            queues[channel].put_nowait(payload)

        connection = await open_connection(self.settings)
        try:
            async with asyncio.TaskGroup() as tasks:
                for channel, queue in queues.items():
                    await connection.add_listener(channel, enqueue_payload)
                    tasks.create_task(self.publish_changes(channel, queue))
                self.is_listening.set()
                await monitor_connection(connection)
        finally:
            connection.terminate()

    async def publish_changes(self, channel: str, payloads: asyncio.Queue[str]) -> None:
        # SQLAlchemy can swallow a cancellation while it discards a lost connection.
        while not is_current_task_cancelled():
            row_ids = (await payloads.get()).split(",")
            while not payloads.empty() and len(row_ids) < MAX_BATCH_ID_COUNT:
                row_ids += payloads.get_nowait().split(",")
            if self.hub.staff or self.hub.travellers:
                async with self.session_factory.begin() as db:
                    await PUBLISHERS[channel](db, self.hub, row_ids)


async def monitor_connection(connection: asyncpg.Connection) -> None:
    """Raise once `connection` is lost. An idle LISTEN connection does not report that itself."""
    while True:
        await asyncio.sleep(LIVENESS_INTERVAL_SECONDS)
        await connection.execute("SELECT 1", timeout=LIVENESS_TIMEOUT_SECONDS)


@asynccontextmanager
async def run_change_listener(settings: Settings) -> AsyncIterator[ChangeListener]:
    # The publishers have their own connection pool, so that slow requests delay no frame.
    async with open_engine(settings, len(PUBLISHERS), "AUTOCOMMIT") as engine:
        listener = ChangeListener(settings, async_sessionmaker(engine))
        async with (
            run_in_background(listener.listen_forever()),
            run_in_background(fill_pool(engine, len(PUBLISHERS))),
        ):
            yield listener
