"""The position that an alert holds."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import IS_OPEN_ALERT, OPEN_STATES, EmergencyAlert
from havenline.alerts.schemas import AlertRead
from havenline.locations.models import LatestPosition
from havenline.locations.shared_positions import select_shared_positions

Alert = TypeVar("Alert", bound=AlertRead)

EMPTY_POSITION = {"lat": None, "lng": None, "accuracy_m": None, "position_recorded_at": None}
# An alert that a console inserted with SQL can have a position without its time.
POSITION_TIME = func.coalesce(EmergencyAlert.position_recorded_at, EmergencyAlert.received_at)


def redact_closed_position(alert: Alert) -> Alert:
    """Return `alert` as staff may see it: its position is shared only while it is open."""
    return alert if alert.state in OPEN_STATES else alert.model_copy(update=EMPTY_POSITION)


async def update_open_alert_positions(db: AsyncSession, user_id: UUID) -> None:
    """Copy the traveller's shared position to their open alerts that have an older one."""
    position = await db.scalar(select_shared_positions().where(LatestPosition.user_id == user_id))
    if position is None:
        return
    is_older = or_(EmergencyAlert.lat.is_(None), position.recorded_at > POSITION_TIME)
    await db.execute(
        update(EmergencyAlert)
        .where(EmergencyAlert.user_id == user_id, IS_OPEN_ALERT, is_older)
        .values(
            lat=position.lat,
            lng=position.lng,
            accuracy_m=position.accuracy_m,
            position_recorded_at=position.recorded_at,
        )
        .execution_options(synchronize_session=False)
    )
