"""Completes the alerts that a console inserts with SQL, such as one reported to the hotline."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.escalation import get_escalation_time
from havenline.alerts.models import IS_OPEN_ALERT, AlertEventType, AlertState, EmergencyAlert
from havenline.alerts.notices import announce_event
from havenline.messages.models import Thread, ThreadKind

BATCH_SIZE = 100


async def complete_inserted_alerts(db: AsyncSession) -> None:
    """Give each open alert without a thread its thread, staff notice and escalation deadline."""
    alerts = await db.scalars(
        select(EmergencyAlert)
        .where(
            IS_OPEN_ALERT, EmergencyAlert.thread_id.is_(None), EmergencyAlert.user_id.is_not(None)
        )
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for alert in alerts.all():
        thread = Thread(user_id=alert.user_id, client_id=alert.client_id, kind=ThreadKind.ALERT)
        db.add(thread)
        await db.flush()
        alert.thread_id = thread.id
        if alert.state is AlertState.SENT:
            alert.next_escalation_at = get_escalation_time(
                alert.received_at, alert.escalation_count
            )
            await announce_event(db, alert.id, AlertEventType.RAISED)
