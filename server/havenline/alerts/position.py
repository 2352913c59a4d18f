"""Keeps an open alert at the traveller's latest position."""

from uuid import UUID

from sqlalchemy import or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import IS_OPEN_ALERT, EmergencyAlert
from havenline.locations.schemas import LocationPointCreate


async def update_open_alert_positions(
    db: AsyncSession, user_id: UUID, point: LocationPointCreate
) -> None:
    """Copy `point`, timed by the server's clock, to open alerts that have an older position."""
    recorded_at = EmergencyAlert.position_recorded_at
    await db.execute(
        update(EmergencyAlert)
        .where(
            EmergencyAlert.user_id == user_id,
            IS_OPEN_ALERT,
            or_(recorded_at.is_(None), recorded_at < point.recorded_at),
        )
        .values(
            lat=point.lat,
            lng=point.lng,
            accuracy_m=point.accuracy_m,
            position_recorded_at=point.recorded_at,
        )
    )
