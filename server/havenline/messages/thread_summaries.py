"""What staff see of each thread in a list."""

from sqlalchemy import ColumnElement, Select, and_, case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.core.pagination import PageRequest, fetch_page
from havenline.core.queries import list_field_columns
from havenline.messages.models import AWAITS_RECEIPT, Message, MessageKind, Thread
from havenline.messages.receipts import IS_RECEIPT_OVERDUE
from havenline.messages.schemas import ResponseStatus, StaffThreadList, StaffThreadRead
from havenline.warnings.models import ThreatWarning

# For EXISTS, PostgreSQL would hash the overdue messages of all threads.
IS_NOT_REACHED = (
    select(true())
    .where(Message.thread_id == Thread.id, AWAITS_RECEIPT, IS_RECEIPT_OVERDUE)
    .limit(1)
    .correlate(Thread)
    .scalar_subquery()
)
# The first match applies, so an earlier "safe" does not hide an unreceived warning.
STATUS_CONDITIONS: dict[ResponseStatus, ColumnElement[bool]] = {
    ResponseStatus.NEEDS_HELP: Thread.reply_kind == MessageKind.NEEDS_HELP,
    ResponseStatus.NOT_REACHED: IS_NOT_REACHED,
    ResponseStatus.SAFE: Thread.reply_kind == MessageKind.SAFE,
    ResponseStatus.REPLIED: Thread.reply_kind == MessageKind.TEXT,
    ResponseStatus.UNANSWERED: true(),
}
STATUS_COLUMN = case(
    *((condition, status.value) for status, condition in STATUS_CONDITIONS.items())
).label("status")
LAST_MESSAGE_BODY = (
    select(Message.body)
    .where(Message.thread_id == Thread.id)
    .order_by(Message.sequence.desc())
    .limit(1)
)
SUMMARY_COLUMNS = (
    *list_field_columns(Thread, StaffThreadRead),
    ThreatWarning.title,
    func.coalesce(User.name, User.email).label("traveller_name"),
    User.mobile.label("traveller_mobile"),
    STATUS_COLUMN,
    LAST_MESSAGE_BODY.label("last_message_body"),
)


def build_status_filter(status: ResponseStatus) -> ColumnElement[bool]:
    """The first term is implied by the second, and excludes most threads without a subquery."""
    return and_(STATUS_CONDITIONS[status], STATUS_COLUMN.element == status.value)


async def list_threads(
    db: AsyncSession, scope: Select[Thread], request: PageRequest
) -> StaffThreadList:
    query = (
        scope.with_only_columns(*SUMMARY_COLUMNS)
        .join_from(Thread, User)
        .outerjoin_from(Thread, ThreatWarning)
    )
    page = await fetch_page(db, query, Thread.last_message_at, Thread.id, request)
    return StaffThreadList.model_validate(page)
