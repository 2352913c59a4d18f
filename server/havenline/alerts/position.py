"""The position that an alert holds."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import IS_OPEN_ALERT, OPEN_STATES, EmergencyAlert
from havenline.alerts.schemas import AlertRead
from havenline.locations.models import LatestPosition

Alert = TypeVar("Alert", bound=AlertRead)

EMPTY_POSITION = {"lat": None, "lng": None, "accuracy_m": None, "position_recorded_at": None}


def redact_closed_position(alert: Alert) -> Alert:
    """Return `alert` as staff may see it: its position is shared only while it is open."""
    return alert if alert.state in OPEN_STATES else alert.model_copy(update=EMPTY_POSITION)


async def update_open_alert_positions(db: AsyncSession, user_id: UUID) -> None:
    """Copy the traveller's latest point to their open alerts that have an older position."""
    recorded_at = EmergencyAlert.position_recorded_at
    await db.execute(
        update(EmergencyAlert)
        .where(
            EmergencyAlert.user_id == user_id,
            LatestPosition.user_id == EmergencyAlert.user_id,
            IS_OPEN_ALERT,
            or_(recorded_at.is_(None), recorded_at < LatestPosition.recorded_at),
        )
        .values(
            lat=LatestPosition.lat,
            lng=LatestPosition.lng,
            accuracy_m=LatestPosition.accuracy_m,
            position_recorded_at=LatestPosition.recorded_at,
        )
    )
