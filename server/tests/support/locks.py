from contextlib import asynccontextmanager

from havenline.core.database import open_connection

WAITER_QUERY = """
    SELECT count(*) FROM pg_locks
    WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
"""


@asynccontextmanager
async def lock_table(settings, table_name):
    """Block every statement on the table. Yields a predicate that holds once one is blocked."""
    connection = await open_connection(settings)
    try:
        await connection.execute(f"BEGIN; LOCK TABLE {table_name}")
        yield lambda: connection.fetchval(WAITER_QUERY)
    finally:
        connection.terminate()


async def count_blocked_sessions(database):
    result = await database.execute_sql(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    return result.scalar()
