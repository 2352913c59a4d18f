"""The event log of an alert."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import AlertEvent, AlertEventType


async def record_event(
    db: AsyncSession, alert_id: UUID, event_type: AlertEventType, staff_name: str | None = None
) -> None:
    db.add(AlertEvent(alert_id=alert_id, type=event_type, staff_name=staff_name))


async def list_events(db: AsyncSession, alert_id: UUID) -> Sequence[AlertEvent]:
    query = select(AlertEvent).where(AlertEvent.alert_id == alert_id).order_by(AlertEvent.id)
    return (await db.scalars(query)).all()
