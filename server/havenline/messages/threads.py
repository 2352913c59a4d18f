"""Access to threads, and what staff see of them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, func, literal, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from havenline.accounts.models import User
from havenline.core.errors import NotFoundError
from havenline.core.pagination import PageRequest, fetch_page
from havenline.messages.models import (
    AWAITS_RECEIPT,
    Message,
    MessageKind,
    Thread,
    ThreadKind,
)
from havenline.messages.receipts import build_overdue_filter
from havenline.messages.schemas import ResponseStatus, StaffThreadList
from havenline.staff.models import StaffMember
from havenline.staff.service import build_client_filter
from havenline.warnings.models import ThreatWarning


def select_user_threads(user_id: UUID) -> Select[Thread]:
    return select(Thread).where(Thread.user_id == user_id)


def select_staff_threads(staff: StaffMember) -> Select[Thread]:
    return select(Thread).where(build_client_filter(staff, Thread.client_id))


async def get_thread(db: AsyncSession, scope: Select[Thread], thread_id: UUID) -> Thread:
    thread = await db.scalar(scope.where(Thread.id == thread_id))
    if thread is None:
        raise NotFoundError("Thread", thread_id)
    return thread


async def create_missing_conversation(db: AsyncSession, thread_id: UUID) -> None:
    """If `thread_id` is a traveller's id, create that traveller's conversation unless it exists."""
    kind = literal(ThreadKind.CONVERSATION, Thread.kind.type)
    traveller = select(User.id, User.id, User.client_id, kind).where(
        User.id == thread_id, User.active
    )
    await db.execute(
        insert(Thread)
        .from_select(["id", "user_id", "client_id", "kind"], traveller)
        .on_conflict_do_nothing()
    )


def build_status_conditions() -> dict[ResponseStatus, ColumnElement[bool]]:
    """The first match applies, so an earlier "safe" does not hide an unreceived warning."""
    # For EXISTS, PostgreSQL would hash the overdue messages of all threads.
    is_not_reached = (
        select(true())
        .where(Message.thread_id == Thread.id, AWAITS_RECEIPT, build_overdue_filter())
        .limit(1)
        .correlate(Thread)
        .scalar_subquery()
    )
    return {
        ResponseStatus.NEEDS_HELP: Thread.reply_kind == MessageKind.NEEDS_HELP,
        ResponseStatus.NOT_REACHED: is_not_reached,
        ResponseStatus.SAFE: Thread.reply_kind == MessageKind.SAFE,
        ResponseStatus.REPLIED: Thread.reply_kind == MessageKind.TEXT,
        ResponseStatus.UNANSWERED: true(),
    }


def build_status_column() -> ColumnElement[str]:
    conditions = build_status_conditions()
    return case(*((condition, status.value) for status, condition in conditions.items()))


def build_status_filter(status: ResponseStatus) -> ColumnElement[bool]:
    """The first term is implied by the second, and excludes most threads without a subquery."""
    return and_(build_status_conditions()[status], build_status_column() == status.value)


async def list_threads(
    db: AsyncSession, scope: Select[Thread], request: PageRequest
) -> StaffThreadList:
    last_message_body = (
        select(Message.body)
        .where(Message.thread_id == Thread.id)
        .order_by(Message.sequence.desc())
        .limit(1)
    )
    columns: Bundle[Any] = Bundle(
        "thread",
        *(Thread.id, Thread.kind, Thread.client_id, Thread.user_id, Thread.warning_id),
        Thread.last_message_at,
        ThreatWarning.title,
        func.coalesce(User.name, User.email).label("traveller_name"),
        User.mobile.label("traveller_mobile"),
        build_status_column().label("status"),
        last_message_body.label("last_message_body"),
    )
    query = (
        scope.with_only_columns(columns)
        .join_from(Thread, User)
        .outerjoin_from(Thread, ThreatWarning)
    )
    page = await fetch_page(db, query, Thread.last_message_at, Thread.id, request)
    return StaffThreadList.model_validate(page)
