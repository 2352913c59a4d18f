"""Declaring and enqueuing outbox tasks. An entry commits with the caller's transaction."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Generic, TypeVar

from pydantic import BaseModel
from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.outbox.channels import Channels
from havenline.outbox.models import OutboxEntry, OutboxQueue

Payload = TypeVar("Payload", bound=BaseModel)


@dataclass(frozen=True)
class OutboxTask(Generic[Payload]):
    """A kind of delivery. `handler` runs at least once per entry, until `lifetime` has passed.

    `name` is stored in the entries, so it must stay the same across releases.
    """

    name: str
    queue: OutboxQueue
    payload_class: type[Payload]
    handler: Callable[[AsyncSession, Channels, Payload], Awaitable[None]]
    lifetime: timedelta = timedelta(days=3)


def build_entry(task: OutboxTask[Payload], payload: Payload) -> dict[str, object]:
    return {
        "queue": task.queue,
        "task_name": task.name,
        "payload": payload.model_dump(mode="json"),
        "expires_at": get_current_time() + task.lifetime,
    }


async def enqueue_task(db: AsyncSession, task: OutboxTask[Payload], *payloads: Payload) -> None:
    """Store one entry per payload."""
    if payloads:
        await db.execute(insert(OutboxEntry), [build_entry(task, payload) for payload in payloads])
