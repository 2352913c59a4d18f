from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, func, select
from sqlalchemy.ext.asyncio import AsyncSession


def build_config(**attributes: object) -> Config:
    config = Config(attributes=attributes)
    config.set_main_option("script_location", "havenline:migrations")
    return config


def list_revisions() -> list[str]:
    """Return the revisions of this release, oldest first."""
    scripts = ScriptDirectory.from_config(build_config()).walk_revisions()
    return [script.revision for script in scripts][::-1]


def get_current_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()


def upgrade_schema(connection: Connection, revision: str) -> None:
    command.upgrade(build_config(connection=connection), revision)


async def has_pending_migrations(db: AsyncSession) -> bool:
    """An unknown revision is that of a newer release, as during a rolling upgrade."""
    connection = await db.connection()
    return await connection.run_sync(get_current_revision) in [None, *list_revisions()[:-1]]


async def apply_migrations(db: AsyncSession, revision: str = "head") -> None:
    # The advisory lock lets several hosts run `havenline migrate` at the same time.
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext("havenline_migrations"))))
    connection = await db.connection()
    await connection.run_sync(upgrade_schema, revision)
