"""Delivers a stored warning to everyone in its audience who does not have it yet.

Each batch of recipients commits on its own, so that sockets are served while later batches are
inserted. Runs can overlap or be interrupted: the worker's next run completes the delivery.
"""

import asyncio
from collections.abc import Iterator
from itertools import chain
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from havenline.core.clock import get_current_time
from havenline.core.database import SessionFactory
from havenline.locations.access_log import record_position_reads
from havenline.locations.models import AccessContext
from havenline.staff.models import StaffMember
from havenline.warnings.audience import Recipients, find_recipients
from havenline.warnings.broadcast import build_delivery_statement
from havenline.warnings.models import ThreatWarning, build_active_filter
from havenline.warnings.notices import add_affected_clients

BATCH_SIZE = 500
WRITER_COUNT = 3


def select_active_warning(warning_id: UUID) -> Select[ThreatWarning]:
    return select(ThreatWarning).where(ThreatWarning.id == warning_id, build_active_filter())


def split_into_batches(user_ids: list[UUID]) -> Iterator[list[UUID]]:
    for start in range(0, len(user_ids), BATCH_SIZE):
        yield user_ids[start : start + BATCH_SIZE]


class WarningDelivery:
    """One run. Its writers share the remaining batches and one statement."""

    def __init__(self, warning: ThreatWarning, recipients: Recipients) -> None:
        self.warning = warning
        self.located_user_ids = recipients.located_user_ids
        # Adjacent ids share index pages, so a sorted batch writes fewer of them.
        self.batches = split_into_batches(sorted(recipients.user_ids))
        self.statement = build_delivery_statement(warning)

    async def deliver_batch(self, db: AsyncSession, user_ids: list[UUID]) -> None:
        # Closing waits for this shared lock, so every recipient also gets the all-clear.
        if not await db.scalar(select_active_warning(self.warning.id).with_for_update(read=True)):
            return
        parameters = {"user_ids": user_ids, "now": get_current_time()}
        recipient_ids_by_client = dict((await db.execute(self.statement, parameters)).all())
        recipient_ids = chain.from_iterable(recipient_ids_by_client.values())
        if located_ids := self.located_user_ids.intersection(recipient_ids):
            # The list of recipients tells the sender where these travellers are.
            sender = await db.get_one(StaffMember, self.warning.sender_id)
            await record_position_reads(db, sender, located_ids, AccessContext.WARNING)
        if self.warning.client_id is None and recipient_ids_by_client:
            await add_affected_clients(db, self.warning, set(recipient_ids_by_client))

    async def deliver_remaining_batches(self, session_factory: SessionFactory) -> None:
        for user_ids in self.batches:
            async with session_factory.begin() as db:
                await self.deliver_batch(db, user_ids)


async def deliver_warning(session_factory: SessionFactory, warning_id: UUID) -> None:
    async with session_factory() as db:
        query = select_active_warning(warning_id).options(undefer(ThreatWarning.pending_user_ids))
        warning = await db.scalar(query)
        if warning is None:
            return
        delivery = WarningDelivery(warning, await find_recipients(db, warning))
    await asyncio.gather(
        *(delivery.deliver_remaining_batches(session_factory) for _ in range(WRITER_COUNT))
    )
    if warning.pending_user_ids:
        async with session_factory.begin() as db:
            await db.execute(
                update(ThreatWarning).filter_by(id=warning_id).values(pending_user_ids=None)
            )
