"""Delivers a stored warning to everyone in its audience who does not have it yet.

Each batch of recipients commits on its own, so that sockets are served while later batches are
inserted. Runs can overlap or be interrupted: the worker's next run completes the delivery.
"""

import asyncio
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from havenline.core.database import SessionFactory
from havenline.locations.access_log import record_position_reads
from havenline.locations.models import AccessContext
from havenline.staff.models import StaffMember
from havenline.warnings.audience import find_recipients
from havenline.warnings.broadcast import open_threads
from havenline.warnings.models import ThreatWarning, build_active_filter
from havenline.warnings.notices import add_affected_clients

BATCH_SIZE = 500
WRITER_COUNT = 3


def select_active_warning(warning_id: UUID) -> Select[ThreatWarning]:
    return select(ThreatWarning).where(ThreatWarning.id == warning_id, build_active_filter())


def split_into_batches(user_ids: list[UUID]) -> Iterator[list[UUID]]:
    for start in range(0, len(user_ids), BATCH_SIZE):
        yield user_ids[start : start + BATCH_SIZE]


async def deliver_batch(
    db: AsyncSession, warning_id: UUID, user_ids: list[UUID], located_user_ids: set[UUID]
) -> None:
    # Closing waits for this shared lock, so every recipient also gets the all-clear.
    warning = await db.scalar(select_active_warning(warning_id).with_for_update(read=True))
    if warning is None:
        return
    threads = await open_threads(db, warning, user_ids)
    if located_ids := located_user_ids.intersection(thread.user_id for thread in threads):
        # The list of recipients tells the sender where these travellers are.
        sender = await db.get_one(StaffMember, warning.sender_id)
        await record_position_reads(db, sender, located_ids, AccessContext.WARNING)
    if warning.client_id is None and threads:
        await add_affected_clients(db, warning, {thread.client_id for thread in threads})


async def deliver_warning(session_factory: SessionFactory, warning_id: UUID) -> None:
    async with session_factory() as db:
        query = select_active_warning(warning_id).options(undefer(ThreatWarning.pending_user_ids))
        warning = await db.scalar(query)
        if warning is None:
            return
        recipients = await find_recipients(db, warning)
    # Adjacent ids share index pages, so a sorted batch writes fewer of them.
    batches = split_into_batches(sorted(recipients.user_ids))

    async def deliver_remaining_batches() -> None:
        for user_ids in batches:
            async with session_factory.begin() as db:
                await deliver_batch(db, warning_id, user_ids, recipients.located_user_ids)

    await asyncio.gather(*(deliver_remaining_batches() for _ in range(WRITER_COUNT)))
    if warning.pending_user_ids:
        async with session_factory.begin() as db:
            await db.execute(
                update(ThreatWarning).filter_by(id=warning_id).values(pending_user_ids=None)
            )
