"""Alembic's entry point, for `havenline migrate` and for the `alembic` command."""

from alembic import context
from sqlalchemy import Connection
from sqlalchemy.ext.asyncio import AsyncSession

import havenline.routers  # noqa: F401  (registers every model in Base.metadata)
from havenline.core.commands import run_in_transaction
from havenline.core.database import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def run_migrations_in_session(db: AsyncSession) -> None:
    connection = await db.connection()
    await connection.run_sync(run_migrations)


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    run_in_transaction(run_migrations_in_session)
