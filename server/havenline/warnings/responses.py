"""The response status of each recipient of a warning."""

from sqlalchemy import Select, func
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.pagination import PageRequest
from havenline.messages.models import Thread
from havenline.messages.schemas import ResponseStatus
from havenline.messages.thread_summaries import STATUS_COLUMN, build_status_filter, list_threads
from havenline.messages.threads import select_staff_threads
from havenline.staff.models import StaffMember
from havenline.warnings.models import ThreatWarning
from havenline.warnings.schemas import WarningDetail, WarningRead


def select_recipient_threads(staff: StaffMember, warning: ThreatWarning) -> Select[Thread]:
    return select_staff_threads(staff).where(Thread.warning_id == warning.id)


async def count_recipients(db: AsyncSession, staff: StaffMember, warning: ThreatWarning) -> int:
    query = select_recipient_threads(staff, warning).with_only_columns(func.count(Thread.user_id))
    return (await db.scalars(query)).one()


async def build_warning_detail(
    db: AsyncSession,
    staff: StaffMember,
    warning: ThreatWarning,
    status: ResponseStatus | None,
    page: PageRequest,
) -> WarningDetail:
    threads = select_recipient_threads(staff, warning)
    counts = await db.execute(
        threads.with_only_columns(STATUS_COLUMN, func.count()).group_by(STATUS_COLUMN)
    )
    if status:
        threads = threads.where(build_status_filter(status))
    return WarningDetail(
        **dict(WarningRead.model_validate(warning)),
        counts=dict(counts.all()),
        recipients=await list_threads(db, threads, page),
    )
