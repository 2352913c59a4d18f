import asyncio
from contextlib import suppress

from sqlalchemy import text

from benchmarks.support.database import terminate_connections
from havenline.core.database import open_connection
from havenline.realtime.listener import run_change_listener
from havenline.realtime.publishers import PUBLISHERS
from havenline.staff.models import StaffMember

RECOVERY_TIMEOUT_SECONDS = 20


async def lose_connection_during_cancellation(db):
    """Drop the transport after asyncpg has requested the cancellation, before the reply."""
    connection = (await (await db.connection()).get_raw_connection()).driver_connection
    statement = asyncio.create_task(db.execute(text("SELECT pg_sleep(5)")))
    await asyncio.sleep(0.2)
    connection._transport.pause_reading()
    statement.cancel()
    await asyncio.sleep(0.2)
    connection._transport.abort()
    return statement


async def test_cancelled_statement_ends_when_its_connection_is_lost(session_factory):
    async with session_factory() as db:
        statement = await lose_connection_during_cancellation(db)

        await asyncio.wait([statement], timeout=RECOVERY_TIMEOUT_SECONDS)

        assert statement.cancelled()


async def test_sockets_close_although_a_publisher_swallows_its_cancellation(
    isolated_settings, monkeypatch
):
    is_publishing = asyncio.Event()

    async def swallow_cancellation(*_arguments):
        is_publishing.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Event().wait()

    monkeypatch.setattr(
        "havenline.realtime.listener.PUBLISHERS",
        PUBLISHERS | {"test_channel": swallow_cancellation},
    )
    async with run_change_listener(isolated_settings) as listener:
        await listener.is_listening.wait()
        with listener.hub.register_subscriber(StaffMember()) as subscriber:
            connection = await open_connection(isolated_settings)
            await connection.execute("NOTIFY test_channel, 'id'")
            await is_publishing.wait()

            await terminate_connections(isolated_settings)
            await asyncio.wait([subscriber.close_request], timeout=RECOVERY_TIMEOUT_SECONDS)

            assert subscriber.close_request.done()
