"""How a domain declares a periodic job."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

import httpx2
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.database import SessionFactory
from havenline.core.settings import Settings


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    session_factory: SessionFactory
    http_client: httpx2.AsyncClient


@dataclass(frozen=True)
class PeriodicJob:
    name: str
    handler: Callable[[JobContext], Awaitable[None]]
    interval: timedelta


def create_transactional_job(
    operation: Callable[[AsyncSession], Awaitable[None]], interval: timedelta
) -> PeriodicJob:
    """Return a job that runs `operation` in one transaction."""

    async def run_operation(context: JobContext) -> None:
        async with context.session_factory.begin() as db:
            await operation(db)

    return PeriodicJob(operation.__name__, run_operation, interval)
