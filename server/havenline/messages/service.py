from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.acknowledgement import acknowledge_answered_alerts
from havenline.core.errors import ApiError, NotFoundError
from havenline.messages.models import Message, SenderRole, Thread
from havenline.messages.schemas import MessageCreate, MessageList, StaffMessageCreate
from havenline.staff.models import StaffMember
from havenline.staff.service import build_client_filter

PAGE_SIZE = 200


def select_user_threads(user_id: UUID) -> Select[Thread]:
    return select(Thread).where(Thread.user_id == user_id)


def select_staff_threads(staff: StaffMember) -> Select[Thread]:
    return select(Thread).where(build_client_filter(staff, Thread.client_id))


async def get_thread(db: AsyncSession, scope: Select[Thread], thread_id: UUID) -> Thread:
    thread = await db.scalar(scope.where(Thread.id == thread_id))
    if thread is None:
        raise NotFoundError("Thread", thread_id)
    return thread


async def list_messages(db: AsyncSession, scope: ColumnElement[bool], since: int) -> MessageList:
    query = select(Message).where(scope, Message.sequence > since).order_by(Message.sequence)
    messages = (await db.scalars(query.limit(PAGE_SIZE + 1))).all()
    items = messages[:PAGE_SIZE]
    return MessageList(
        items=items,
        next_cursor=str(items[-1].sequence if items else since),
        has_more=len(messages) > PAGE_SIZE,
    )


async def store_message(
    db: AsyncSession, id: str, thread_id: UUID, sender_role: SenderRole, **columns: object
) -> Message:
    """Insert a message. A retry with the same `id` returns the message that is stored."""
    identity = {"id": id, "thread_id": thread_id, "sender_role": sender_role}
    await db.execute(insert(Message).values(**identity, **columns).on_conflict_do_nothing())
    message = await db.scalar(select(Message).filter_by(**identity))
    if message is None:
        raise ApiError(409, "id_conflict", f"id {id} is unavailable; send a new id.")
    return message


async def send_traveller_message(db: AsyncSession, user_id: UUID, values: MessageCreate) -> Message:
    await get_thread(db, select_user_threads(user_id), values.thread_id)
    return await store_message(db, sender_role=SenderRole.TRAVELLER, **dict(values))


async def send_staff_message(
    db: AsyncSession, staff: StaffMember, thread_id: UUID, values: StaffMessageCreate
) -> Message:
    await get_thread(db, select_staff_threads(staff), thread_id)
    message = await store_message(
        db,
        thread_id=thread_id,
        sender_role=SenderRole.OFFICER,
        sender_name=staff.name,
        **dict(values),
    )
    await acknowledge_answered_alerts(db, thread_id)
    return message
