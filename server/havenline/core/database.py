"""Engine construction and the declarative base of all models."""

import asyncio
import enum
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

import asyncpg
from pydantic_core import from_json
from sqlalchemy import DateTime, Double, Enum, ForeignKey, MetaData, Text, event, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry
from sqlalchemy.pool import ConnectionPoolEntry

from havenline.core.clock import get_current_time
from havenline.core.database_errors import is_database_unavailable
from havenline.core.settings import DatabaseSettings

REQUEST_POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5
CLOSE_TIMEOUT_SECONDS = 2
# Bounds the wait on a connection that the network dropped without closing it.
STATEMENT_TIMEOUT_SECONDS = 120
# JIT compilation takes longer than the statements run. The default page cost models a rotating
# disk, and makes PostgreSQL scan whole tables for a few hundred ids.
PLANNER_SETTINGS = "SET jit = off; SET random_page_cost = 1.1"
ARRAY_TYPE_NAMES = ("uuid[]", "varchar[]")
ENUM_TYPE_NAMES_QUERY = """
SELECT ARRAY(
    SELECT oid::regtype::text FROM pg_type WHERE typtype = 'e' AND pg_type_is_visible(oid)
)
"""

# For check constraints. PostgreSQL sorts NaN above every number, so this excludes it too.
ARE_COORDINATES_VALID = "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180"

SessionFactory = async_sessionmaker[AsyncSession]

# Server defaults let a console insert rows with plain SQL.
PrimaryKey = Annotated[
    UUID, mapped_column(primary_key=True, default=uuid4, server_default=func.gen_random_uuid())
]
InsertTime = Annotated[datetime, mapped_column(default=get_current_time, server_default=func.now())]
UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
ClientReference = Annotated[UUID, mapped_column(ForeignKey("client_companies.id"))]


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            datetime: DateTime(timezone=True),
            dict[str, Any]: JSONB,
            enum.Enum: Enum(enum.Enum, values_callable=get_enum_values),
            enum.StrEnum: Enum(enum.Enum, values_callable=get_enum_values),
            float: Double,
            list[dict[str, Any]]: JSONB,
            list[str]: ARRAY(Text),
            str: Text,
        },
    )


class BoundedCloseConnection(asyncpg.Connection):  # type: ignore[misc]
    """After a cancelled statement, asyncpg's `close` waits for the server without a timeout.

    If the connection is lost at that moment, the task and its pool slot would hang forever.
    """

    async def close(self, **options: float | None) -> None:
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await super().close(**options)


@asynccontextmanager
async def guard_connection_setup(connection: asyncpg.Connection) -> AsyncIterator[None]:
    """Close `connection` if the block fails or times out, because no caller receives it then."""
    try:
        async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
            yield
    except BaseException:
        connection.terminate()
        raise


async def open_connection(
    settings: DatabaseSettings, timeout_seconds: float | None = STATEMENT_TIMEOUT_SECONDS
) -> asyncpg.Connection:
    """Connect through asyncpg's own URL parser, which accepts libpq options such as `sslmode`."""
    connection = await asyncpg.connect(
        str(settings.database_url),
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=timeout_seconds,
        connection_class=BoundedCloseConnection,
    )
    async with guard_connection_setup(connection):
        # A connection pooler would refuse these settings as startup parameters.
        await connection.execute(PLANNER_SETTINGS)
    return connection


async def open_pooled_connection(
    settings: DatabaseSettings, timeout_seconds: float | None
) -> asyncpg.Connection:
    """Load all types at once. asyncpg otherwise runs a slow query at the first use of each."""
    connection = await open_connection(settings, timeout_seconds)
    async with guard_connection_setup(connection):
        type_names = [*ARRAY_TYPE_NAMES, *await connection.fetchval(ENUM_TYPE_NAMES_QUERY)]
        await connection.fetch("SELECT " + ", ".join(f"NULL::{name}" for name in type_names))
    return connection


def reject_closed_connection(
    _connection: object, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Make the pool replace a connection that PostgreSQL closed, as it does on a restart.

    asyncpg notices that by itself, so the three round trips of `pool_pre_ping` are unnecessary.
    """
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise DisconnectionError


@asynccontextmanager
async def open_engine(
    settings: DatabaseSettings,
    pool_size: int,
    isolation_level: str = "READ COMMITTED",
    timeout_seconds: float | None = STATEMENT_TIMEOUT_SECONDS,
) -> AsyncIterator[AsyncEngine]:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: open_pooled_connection(settings, timeout_seconds),
        isolation_level=isolation_level,
        json_deserializer=from_json,
        pool_size=pool_size,
        max_overflow=0,
        # Bound parameters hold coordinates and message text, which must not reach the logs.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    try:
        yield engine
    finally:
        await engine.dispose()


async def fill_pool(engine: AsyncEngine, connection_count: int) -> None:
    """Connect ahead of the first requests. During an outage, leave that to the requests."""
    try:
        async with AsyncExitStack() as connections:
            for _ in range(connection_count):
                await connections.enter_async_context(engine.connect())
    except Exception as error:
        if not is_database_unavailable(error):
            raise


@asynccontextmanager
async def open_database(
    settings: DatabaseSettings,
    pool_size: int = REQUEST_POOL_SIZE,
    timeout_seconds: float | None = STATEMENT_TIMEOUT_SECONDS,
) -> AsyncIterator[SessionFactory]:
    async with open_engine(settings, pool_size, timeout_seconds=timeout_seconds) as engine:
        yield async_sessionmaker(engine, expire_on_commit=False)
