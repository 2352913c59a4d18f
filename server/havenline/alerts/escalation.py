"""Escalates alerts that nobody has acknowledged. The deadline is a column of the alert."""

from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import AlertEventType, AlertState, EmergencyAlert
from havenline.alerts.notices import announce_event
from havenline.core.clock import get_current_time

BATCH_SIZE = 200


class EscalationStep(NamedTuple):
    delay: timedelta
    event_type: AlertEventType


ESCALATION_STEPS = (
    EscalationStep(timedelta(minutes=2), AlertEventType.REMINDED),
    EscalationStep(timedelta(minutes=5), AlertEventType.ESCALATED),
)


def get_escalation_time(received_at: datetime, escalation_count: int) -> datetime | None:
    """Return when the next step is due after `escalation_count` steps, or None after the last."""
    if escalation_count >= len(ESCALATION_STEPS):
        return None
    return received_at + ESCALATION_STEPS[escalation_count].delay


async def escalate_overdue_alerts(db: AsyncSession) -> None:
    alerts = await db.scalars(
        select(EmergencyAlert)
        .where(
            EmergencyAlert.state == AlertState.SENT,
            EmergencyAlert.next_escalation_at <= get_current_time(),
        )
        .order_by(EmergencyAlert.next_escalation_at)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for alert in alerts.all():
        await announce_event(db, alert.id, ESCALATION_STEPS[alert.escalation_count].event_type)
        alert.escalation_count += 1
        alert.next_escalation_at = get_escalation_time(alert.received_at, alert.escalation_count)
