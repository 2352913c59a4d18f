"""An officer's reply in an alert's thread acknowledges the alert."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import IS_OPEN_ALERT, AlertState, EmergencyAlert
from havenline.alerts.transitions import acknowledge_alert
from havenline.messages.models import Message, SenderRole


async def acknowledge_answered_alerts(db: AsyncSession, thread_id: UUID | None = None) -> None:
    """Acknowledge each unacknowledged alert whose thread has a message from an officer.

    The staff API passes the `thread_id` of a reply. The worker passes none, which covers replies
    that a console inserted with SQL.
    """
    query = (
        select(EmergencyAlert, Message.sender_name)
        .join(Message, Message.thread_id == EmergencyAlert.thread_id)
        .where(
            IS_OPEN_ALERT,
            EmergencyAlert.state == AlertState.SENT,
            Message.sender_role == SenderRole.OFFICER,
        )
        .order_by(EmergencyAlert.id, Message.sequence)
        .with_for_update(key_share=True, of=EmergencyAlert)
    )
    if thread_id is not None:
        query = query.where(EmergencyAlert.thread_id == thread_id)
    for alert, sender_name in (await db.execute(query)).all():
        await acknowledge_alert(db, alert, sender_name)
