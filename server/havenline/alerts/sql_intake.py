"""Completes the alerts that a console inserts with SQL, such as one reported to the hotline."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.escalation import get_escalation_time
from havenline.alerts.models import IS_OPEN_ALERT, AlertEventType, AlertState, EmergencyAlert
from havenline.alerts.notices import announce_event
from havenline.alerts.position import update_open_alert_positions
from havenline.messages.models import Thread, ThreadKind
from havenline.stays.service import select_current_stay

BATCH_SIZE = 100


async def add_known_location(db: AsyncSession, alert: EmergencyAlert, user_id: UUID) -> None:
    """Add the city of the current stay, and the latest position if the traveller shares it."""
    if not alert.stay_city and (stay := await db.scalar(select_current_stay(user_id))):
        alert.stay_city = stay.city
        alert.stay_country_code = stay.country_code
    await update_open_alert_positions(db, user_id)


async def complete_inserted_alerts(db: AsyncSession) -> None:
    """Give each open alert without a thread its thread, location, staff notice and deadline."""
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
        if alert.lat is None:
            await add_known_location(db, alert, thread.user_id)
        if alert.state is AlertState.SENT:
            alert.next_escalation_at = get_escalation_time(
                alert.received_at, alert.escalation_count
            )
            await announce_event(db, alert.id, AlertEventType.RAISED)
