from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, func, select
from sqlalchemy.ext.asyncio import AsyncSession


def upgrade_schema(connection: Connection, revision: str) -> None:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "havenline:migrations")
    command.upgrade(config, revision)


async def apply_migrations(db: AsyncSession, revision: str = "head") -> None:
    # The advisory lock lets several hosts run `havenline migrate` at the same time.
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext("havenline_migrations"))))
    connection = await db.connection()
    await connection.run_sync(upgrade_schema, revision)
