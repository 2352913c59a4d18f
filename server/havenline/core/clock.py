"""The server's clock. Deadlines use it instead of SQL `now()`, so that tests can advance it."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
