"""Stores the messages that travellers and staff send."""

from uuid import UUID

from sqlalchemy import exists, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.acknowledgement import acknowledge_answered_alerts
from havenline.core.errors import IdConflictError
from havenline.messages import threads
from havenline.messages.models import Message, MessageKind, SenderRole, Severity, Thread
from havenline.messages.queries import MESSAGE_QUERY
from havenline.messages.receipts import mark_messages_read
from havenline.messages.schemas import MessageCreate, MessageRead, StaffMessageCreate
from havenline.staff.models import StaffMember


async def store_message(
    db: AsyncSession, id: str, thread_id: UUID, sender_role: SenderRole, **columns: object
) -> tuple[MessageRead, bool]:
    """Return the message and whether it is new. A retry of an `id` returns the stored message."""
    inserted_id = await db.scalar(
        insert(Message)
        .values(id=id, thread_id=thread_id, sender_role=sender_role, **columns)
        .on_conflict_do_nothing()
        .returning(Message.id)
    )
    query = MESSAGE_QUERY.where(
        Message.id == id, Message.thread_id == thread_id, Message.sender_role == sender_role
    )
    row = (await db.execute(query)).first()
    if row is None:
        raise IdConflictError(id)
    return MessageRead.model_validate(row), inserted_id is not None


async def record_reply(db: AsyncSession, reply: MessageRead) -> None:
    sequence = reply.sequence if reply.answered_sequence is None else reply.answered_sequence
    statement = update(Thread).where(Thread.id == reply.thread_id).values(reply_kind=reply.kind)
    if reply.kind is MessageKind.TEXT:
        statement = statement.where(Thread.reply_kind.is_(None))
    if reply.kind is not MessageKind.NEEDS_HELP:
        # A reply that was queued offline does not answer what an officer has warned of since.
        later_warning = exists().where(
            Message.thread_id == reply.thread_id,
            Message.sequence > sequence,
            Message.kind == MessageKind.TEXT,
            Message.severity != Severity.INFO,
        )
        statement = statement.where(~later_warning)
    await db.execute(statement)
    await mark_messages_read(db, reply.thread_id, sequence)


async def send_traveller_message(
    db: AsyncSession, user_id: UUID, values: MessageCreate
) -> MessageRead:
    thread_id = values.thread_id or user_id
    if thread_id == user_id:
        await threads.create_missing_conversation(db, thread_id)
    await threads.get_thread(db, threads.select_user_threads(user_id), thread_id)
    message, is_new = await store_message(
        db,
        values.id,
        thread_id,
        SenderRole.TRAVELLER,
        body=values.body,
        kind=values.kind,
        answered_sequence=values.answered_sequence,
    )
    if is_new:
        await record_reply(db, message)
    return message


async def send_staff_message(
    db: AsyncSession, staff: StaffMember, thread_id: UUID, values: StaffMessageCreate
) -> MessageRead:
    # For another client's traveller `get_thread` raises, which rolls the conversation back.
    await threads.create_missing_conversation(db, thread_id)
    await threads.get_thread(db, threads.select_staff_threads(staff), thread_id)
    message, _is_new = await store_message(
        db,
        thread_id=thread_id,
        sender_role=SenderRole.OFFICER,
        sender_name=staff.name,
        **dict(values),
    )
    await acknowledge_answered_alerts(db, thread_id)
    return message
