"""Access to threads."""

from uuid import UUID

from sqlalchemy import Select, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.core.errors import NotFoundError
from havenline.messages.models import (
    Thread,
    ThreadKind,
)
from havenline.staff.models import StaffMember
from havenline.staff.service import build_client_filter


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
