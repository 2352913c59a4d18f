"""Reads messages in the shape of `MessageRead`."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.messages.models import Message, Thread
from havenline.messages.schemas import MessageList
from havenline.warnings.models import ThreatWarning

PAGE_SIZE = 200

MESSAGE_QUERY = (
    select(
        Message.id,
        Message.thread_id,
        Thread.kind.label("thread_kind"),
        ThreatWarning.title,
        ThreatWarning.expires_at,
        Message.sequence,
        Message.kind,
        Message.sender_role,
        Message.sender_name,
        Message.body,
        Message.severity,
        Message.answered_sequence,
        Message.sent_at,
        Message.received_at,
        Message.read_at,
    )
    .join_from(Message, Thread)
    .outerjoin(ThreatWarning)
    .order_by(Message.sequence)
)


async def list_messages(db: AsyncSession, scope: ColumnElement[bool], since: int) -> MessageList:
    query = MESSAGE_QUERY.where(scope, Message.sequence > since).limit(PAGE_SIZE + 1)
    rows = (await db.execute(query)).all()
    items = rows[:PAGE_SIZE]
    return MessageList(
        items=[row._asdict() for row in items],
        next_cursor=str(items[-1].sequence if items else since),
        has_more=len(rows) > PAGE_SIZE,
    )
