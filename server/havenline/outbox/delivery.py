"""Runs due outbox entries. Any number of consumers can share a queue."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import structlog
from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.core.database import SessionFactory
from havenline.outbox.channels import Channels, PermanentDeliveryError, TemporaryDeliveryError
from havenline.outbox.models import OutboxEntry, OutboxQueue
from havenline.outbox.service import OutboxTask

MAX_RETRY_DELAY_SECONDS = {
    OutboxQueue.ALERT: 30,
    OutboxQueue.WARNING: 60,
    OutboxQueue.WEBHOOK: 300,
    OutboxQueue.INTERACTIVE: 30,
    OutboxQueue.BULK: 900,
}
# A frozen or disconnected worker keeps its row lock until PostgreSQL ends its session.
SET_LOCK_DURATION_LIMIT = text("SET LOCAL idle_in_transaction_session_timeout = '2min'")

logger = structlog.get_logger()


def schedule_retry(entry: OutboxEntry) -> None:
    entry.attempt_count += 1
    delay_seconds = min(2**entry.attempt_count, MAX_RETRY_DELAY_SECONDS[entry.queue])
    retry_time = get_current_time() + timedelta(seconds=delay_seconds)
    entry.next_attempt_at = min(retry_time, entry.expires_at)


async def claim_due_entry(
    db: AsyncSession, queue: OutboxQueue, task_name: str | None = None
) -> OutboxEntry | None:
    """The row lock lasts for the attempt, so the entry of a crashed worker is claimed again."""
    query = (
        select(OutboxEntry)
        .where(OutboxEntry.queue == queue, OutboxEntry.next_attempt_at <= get_current_time())
        .order_by(OutboxEntry.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return await db.scalar(query.filter_by(task_name=task_name) if task_name else query)


@dataclass
class OutboxConsumer:
    session_factory: SessionFactory
    channels: Channels
    tasks: Sequence[OutboxTask[Any]]
    is_stopping: bool = False

    async def drain_queue(self, queue: OutboxQueue, task_name: str | None = None) -> None:
        """With `task_name`, leave the entries of other tasks to other consumers."""
        while not self.is_stopping:
            async with self.session_factory.begin() as db:
                entry = await claim_due_entry(db, queue, task_name)
                if entry is None:
                    return
                await db.execute(SET_LOCK_DURATION_LIMIT)
                await self.process_entry(db, entry)

    async def process_entry(self, db: AsyncSession, entry: OutboxEntry) -> None:
        log = logger.bind(entry_id=entry.id, task_name=entry.task_name)
        try:
            await self.run_task(db, entry)
        except PermanentDeliveryError as error:
            log.error("outbox_entry_dropped", cause=str(error))
            await db.delete(entry)
        except TemporaryDeliveryError as error:
            log.warning("outbox_attempt_failed", cause=str(error))
            schedule_retry(entry)
        except Exception:
            # A defect in one handler must not block the entries behind this one.
            log.exception("outbox_handler_failed")
            schedule_retry(entry)
        else:
            await db.delete(entry)

    async def run_task(self, db: AsyncSession, entry: OutboxEntry) -> None:
        if entry.expires_at <= get_current_time():
            raise PermanentDeliveryError(f"expired after {entry.attempt_count} attempts")
        task = {task.name: task for task in self.tasks}[entry.task_name]
        async with db.begin_nested():
            await task.handler(db, self.channels, task.payload_class.model_validate(entry.payload))
