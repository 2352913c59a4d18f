"""E-mails a critical message that the traveller's phone has not confirmed."""

from datetime import timedelta

from pydantic import BaseModel
from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.clients.models import ClientCompany
from havenline.core.clock import get_current_time
from havenline.messages.models import NEEDS_FALLBACK_MAIL, Message, MessageKind, Thread
from havenline.messages.queries import MESSAGE_QUERY
from havenline.messages.receipts import IS_RECEIPT_OVERDUE
from havenline.outbox.channels import Channels
from havenline.outbox.mail import format_time, render_mail
from havenline.outbox.models import OutboxQueue
from havenline.outbox.service import OutboxTask, enqueue_task
from havenline.warnings.models import ThreatWarning, build_active_filter

BATCH_SIZE = 2000


class FallbackMail(BaseModel):
    message_id: str


async def queue_fallback_mails(db: AsyncSession) -> None:
    overdue_ids = (
        select(Message.id)
        .where(NEEDS_FALLBACK_MAIL, IS_RECEIPT_OVERDUE)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    message_ids = await db.scalars(
        update(Message)
        .where(Message.id.in_(overdue_ids))
        .values(mail_queued_at=get_current_time())
        .returning(Message.id)
    )
    await enqueue_task(db, FALLBACK_MAIL_TASK, *(FallbackMail(message_id=id) for id in message_ids))


async def send_fallback_mail(db: AsyncSession, channels: Channels, mail: FallbackMail) -> None:
    """Send nothing if the message is now confirmed or erased, or no longer applies."""
    # Only a later all-clear ends what an officer writes in a warning's thread.
    has_no_all_clear = or_(
        ThreatWarning.closed_at.is_(None), Message.sent_at > ThreatWarning.closed_at
    )
    is_current = or_(build_active_filter(), (Message.kind == MessageKind.TEXT) & has_no_all_clear)
    query = (
        MESSAGE_QUERY.add_columns(User.email, ClientCompany.hotline_number)
        .join_from(Thread, User)
        .join_from(User, ClientCompany)
        .where(Message.id == mail.message_id, Message.received_at.is_(None))
        .where(User.active, ClientCompany.active, is_current)
    )
    if message := (await db.execute(query)).first():
        subject = f"CRITICAL: {message.title or 'A message from your security team'}"
        context = {"message": message, "sent_time": format_time(message.sent_at)}
        await channels.send_mail(render_mail(message.email, subject, "critical_message", context))


FALLBACK_MAIL_TASK = OutboxTask(
    "message_fallback_mail",
    OutboxQueue.WARNING,
    FallbackMail,
    send_fallback_mail,
    timedelta(days=1),
)
