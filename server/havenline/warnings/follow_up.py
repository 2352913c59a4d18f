"""Delivers active warnings to travellers who arrive later, and repeats unanswered critical ones."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.core.scheduling import JobContext, PeriodicJob
from havenline.messages.models import Message, MessageKind, SenderRole, Severity, Thread
from havenline.warnings.broadcast import insert_messages
from havenline.warnings.delivery import deliver_warning, select_active_warning
from havenline.warnings.models import ThreatWarning, build_active_filter

REMINDER_DELAY = timedelta(minutes=15)


async def list_active_warning_ids(
    context: JobContext, warning_filter: ColumnElement[bool]
) -> list[UUID]:
    query = select(ThreatWarning.id).where(build_active_filter(), warning_filter)
    async with context.session_factory() as db:
        return list(await db.scalars(query))


async def deliver_active_warnings(context: JobContext) -> None:
    has_open_audience = or_(
        ThreatWarning.country_code.is_not(None),
        ThreatWarning.area_id.is_not(None),
        ThreatWarning.pending_user_ids.is_not(None),
    )
    for warning_id in await list_active_warning_ids(context, has_open_audience):
        await deliver_warning(context.session_factory, warning_id)


async def insert_due_reminders(db: AsyncSession, warning: ThreatWarning) -> None:
    reply_or_reminder_count = select(func.count()).where(
        Message.thread_id == Thread.id,
        or_(Message.sender_role == SenderRole.TRAVELLER, Message.kind == MessageKind.REMINDER),
    )
    await insert_messages(
        db,
        warning,
        MessageKind.REMINDER,
        Thread.reply_kind.is_(None),
        Thread.created_at <= get_current_time() - REMINDER_DELAY,
        reply_or_reminder_count.scalar_subquery() == 0,
    )


async def send_reminders(context: JobContext) -> None:
    is_critical = ThreatWarning.severity == Severity.CRITICAL
    for warning_id in await list_active_warning_ids(context, is_critical):
        query = select_active_warning(warning_id).with_for_update(key_share=True, skip_locked=True)
        # Two broadcasts in one transaction could deadlock with another one.
        async with context.session_factory.begin() as db:
            if warning := await db.scalar(query):
                await insert_due_reminders(db, warning)


WARNING_JOBS = (
    PeriodicJob("deliver_active_warnings", deliver_active_warnings, timedelta(seconds=5)),
    PeriodicJob("send_reminders", send_reminders, timedelta(seconds=10)),
)
