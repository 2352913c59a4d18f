"""Delivery receipts and read receipts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Update, and_, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.messages.models import Message, SenderRole

RECEIPT_TIMEOUT = timedelta(seconds=60)

# Matches the messages that no phone has confirmed within `RECEIPT_TIMEOUT`.
IS_RECEIPT_OVERDUE = and_(
    Message.received_at.is_(None),
    Message.sent_at
    <= bindparam("receipt_cutoff", callable_=lambda: get_current_time() - RECEIPT_TIMEOUT),
)


def build_receipt_update(sequence: int, *conditions: ColumnElement[bool]) -> Update:
    # Rows are locked in sequence order, so that concurrent receipts cannot deadlock.
    message_ids = (
        select(Message.id)
        .where(Message.sequence <= sequence, Message.sender_role != SenderRole.TRAVELLER)
        .where(*conditions)
        .order_by(Message.sequence)
        .with_for_update(key_share=True)
    )
    return (
        update(Message)
        .where(Message.id.in_(message_ids))
        .values(received_at=func.coalesce(Message.received_at, get_current_time()))
        .execution_options(synchronize_session=False)
    )


async def mark_messages_received(db: AsyncSession, user_id: UUID, sequence: int) -> None:
    await db.execute(
        build_receipt_update(sequence, Message.user_id == user_id, Message.received_at.is_(None))
    )


async def mark_messages_read(db: AsyncSession, thread_id: UUID, sequence: int) -> None:
    statement = build_receipt_update(
        sequence, Message.thread_id == thread_id, Message.read_at.is_(None)
    )
    await db.execute(statement.values(read_at=get_current_time()))
