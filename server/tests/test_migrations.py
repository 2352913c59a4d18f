import asyncio

import pytest
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from dev.database import create_temporary_database
from havenline.alerts.models import EmergencyAlert
from havenline.core.database import Base, open_database
from havenline.core.settings import DatabaseSettings
from havenline.messages.models import Message
from havenline.migrations.runner import apply_migrations, has_pending_migrations, list_revisions
from tests.support.database import DatabaseProbe

# Plain SQL for the first revision, because the models describe the last one.
INSERT_FIRST_REVISION_ROWS = """
    WITH client AS (
        INSERT INTO client_companies (name, email_domains, hotline_number)
        VALUES ('Northwind Energy', '{northwind.example}', '+442079460000') RETURNING id
    ), traveller AS (
        INSERT INTO users (client_id, email)
        SELECT id, 'maya@northwind.example' FROM client RETURNING id, client_id
    ), thread AS (
        INSERT INTO threads (user_id, client_id, kind)
        SELECT id, client_id, 'alert' FROM traveller RETURNING id, user_id, client_id
    )
    INSERT INTO emergency_alerts (thread_id, user_id, client_id, note, created_at)
    SELECT id, user_id, client_id, 'Third floor', now() FROM thread
"""
INSERT_MESSAGE = """
    INSERT INTO messages (thread_id, sender_role, body)
    SELECT id, 'officer', 'Stay inside.' FROM threads
"""


@pytest.fixture
async def empty_database():
    async with (
        create_temporary_database() as database_url,
        open_database(DatabaseSettings(database_url=database_url)) as session_factory,
    ):
        yield DatabaseProbe(session_factory)


@pytest.fixture
async def upgraded_database(empty_database):
    """Filled at the first revision, then upgraded one revision at a time."""
    first_revision, *later_revisions = list_revisions()
    await migrate_database(empty_database, first_revision)
    await empty_database.execute_sql(INSERT_FIRST_REVISION_ROWS)
    for revision in later_revisions:
        await migrate_database(empty_database, revision)
    return empty_database


async def migrate_database(database, revision="head"):
    async with database.session_factory.begin() as db:
        await apply_migrations(db, revision)


async def is_outdated(database):
    async with database.session_factory() as db:
        return await has_pending_migrations(db)


def list_schema_differences(connection):
    context = MigrationContext.configure(connection, opts={"compare_server_default": True})
    return compare_metadata(context, Base.metadata)


async def test_head_matches_the_models(session_factory):
    async with session_factory() as db:
        connection = await db.connection()

        assert await connection.run_sync(list_schema_differences) == []


async def test_enum_values_match_the_models(database):
    """Alembic's comparison ignores them."""
    expected_values = {
        (column.type.name, value)
        for table in Base.metadata.tables.values()
        for column in table.columns
        for value in getattr(column.type, "enums", ())
    }

    rows = await database.execute_sql("SELECT enumtypid::regtype::text, enumlabel FROM pg_enum")

    assert set(rows) == expected_values


async def test_upgrade_keeps_existing_rows(upgraded_database):
    [alert] = await upgraded_database.list_rows(EmergencyAlert)

    assert (alert.note, alert.state) == ("Third floor", "sent")


async def test_sequence_of_the_first_release_continues(empty_database):
    await migrate_database(empty_database, "0002")
    await empty_database.execute_sql(INSERT_FIRST_REVISION_ROWS)
    await empty_database.execute_sql(INSERT_MESSAGE)

    await migrate_database(empty_database)
    await empty_database.execute_sql(INSERT_MESSAGE)

    assert {message.sequence for message in await empty_database.list_rows(Message)} == {1, 2}


@pytest.mark.parametrize("column", ["lat", "accuracy_m"])
async def test_alert_with_an_invalid_position_stays_resolvable(empty_database, column):
    await migrate_database(empty_database, "0002")
    await empty_database.execute_sql(INSERT_FIRST_REVISION_ROWS)
    await empty_database.execute_sql(f"UPDATE emergency_alerts SET {column} = 'NaN'")

    await migrate_database(empty_database)
    await empty_database.execute_sql("UPDATE emergency_alerts SET state = 'resolved'")

    [alert] = await empty_database.list_rows(EmergencyAlert)
    assert (alert.state, getattr(alert, column)) == ("resolved", None)


async def test_existing_thread_accepts_messages_after_the_upgrade(upgraded_database):
    await upgraded_database.execute_sql(INSERT_MESSAGE)

    assert [message.sequence for message in await upgraded_database.list_rows(Message)] == [1]


async def test_concurrent_migrations_both_succeed(empty_database):
    await asyncio.gather(migrate_database(empty_database), migrate_database(empty_database))

    assert not await is_outdated(empty_database)


async def test_earlier_revision_counts_as_outdated(empty_database):
    await migrate_database(empty_database, list_revisions()[0])

    assert await is_outdated(empty_database)


async def test_revision_of_a_newer_release_does_not_count_as_outdated(upgraded_database):
    await upgraded_database.execute_sql("UPDATE alembic_version SET version_num = '9999'")

    assert not await is_outdated(upgraded_database)
