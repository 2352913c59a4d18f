"""Delivers active warnings to travellers who arrive later, and repeats unanswered critical ones."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.core.scheduling import JobContext, PeriodicJob
from havenline.messages.models import Message, MessageKind, Severity, Thread
from havenline.warnings.audience import find_regional_recipients
from havenline.warnings.broadcast import insert_messages
from havenline.warnings.models import ThreatWarning, build_active_filter
from havenline.warnings.service import deliver_warning

REMINDER_DELAY = timedelta(minutes=15)


async def send_due_reminders(db: AsyncSession, warning: ThreatWarning) -> None:
    await insert_messages(
        db,
        warning,
        MessageKind.REMINDER,
        Thread.reply_kind.is_(None),
        Thread.created_at <= get_current_time() - REMINDER_DELAY,
        ~exists().where(Message.thread_id == Thread.id, Message.kind == MessageKind.REMINDER),
    )


async def deliver_to_new_recipients(db: AsyncSession, warning: ThreatWarning) -> None:
    await deliver_warning(db, warning, await find_regional_recipients(db, warning))


async def process_active_warnings(
    context: JobContext,
    warning_filter: ColumnElement[bool],
    operation: Callable[[AsyncSession, ThreatWarning], Awaitable[None]],
) -> None:
    """Each `operation` has its own transaction, because two broadcasts in one can deadlock."""
    query = select(ThreatWarning).where(build_active_filter(), warning_filter)
    async with context.session_factory() as db:
        warning_ids = (await db.scalars(query.with_only_columns(ThreatWarning.id))).all()
    locking_query = query.with_for_update(key_share=True, skip_locked=True)
    for warning_id in warning_ids:
        async with context.session_factory.begin() as db:
            if warning := await db.scalar(locking_query.where(ThreatWarning.id == warning_id)):
                await operation(db, warning)


async def follow_up_warnings(context: JobContext) -> None:
    is_regional = or_(ThreatWarning.country_code.is_not(None), ThreatWarning.area_id.is_not(None))
    is_critical = ThreatWarning.severity == Severity.CRITICAL
    await process_active_warnings(context, is_regional, deliver_to_new_recipients)
    await process_active_warnings(context, is_critical, send_due_reminders)


WARNING_FOLLOW_UP_JOB = PeriodicJob("follow_up_warnings", follow_up_warnings, timedelta(seconds=5))
