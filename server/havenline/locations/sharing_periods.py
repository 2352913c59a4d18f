"""The periods in which a traveller had tracking on or an alert open, by the server's clock."""

from datetime import UTC, datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.alerts.models import IS_OPEN_ALERT, EmergencyAlert
from havenline.locations.models import RETENTION_PERIOD, TrackingChange
from havenline.locations.schemas import DeviceTimedRequest

MIN_TIME = datetime.min.replace(tzinfo=UTC)
MAX_TIME = datetime.max.replace(tzinfo=UTC)

# The first fix can be a cached one, and the clock correction includes the request's latency.
START_TOLERANCE = timedelta(minutes=1)
# That latency can also move a point past the switch-off. The app's request timeout bounds it.
END_TOLERANCE = timedelta(seconds=15)


class Period(NamedTuple):
    start: datetime
    end: datetime


def get_period_start(change: TrackingChange) -> datetime:
    return change.changed_at - START_TOLERANCE if change.has_device_time else change.changed_at


def get_period_end(change: TrackingChange, request: DeviceTimedRequest) -> datetime:
    is_corrected = change.has_device_time and request.sent_at is not None
    return change.changed_at + END_TOLERANCE if is_corrected else change.changed_at


async def list_opt_in_periods(
    db: AsyncSession, user: User, request: DeviceTimedRequest
) -> list[Period]:
    query = select(TrackingChange).filter_by(user_id=user.id).order_by(TrackingChange.sequence)
    changes = (await db.scalars(query)).all()
    periods = [
        Period(get_period_start(change), get_period_end(next_change, request))
        for change, next_change in pairwise(changes)
        if change.is_enabled
    ]
    if user.tracking_opt_in:
        # Without a device time, it is unknown how long the request waited on the phone.
        is_start_known = bool(changes) and changes[-1].has_device_time
        start = get_period_start(changes[-1]) if is_start_known else MIN_TIME
        periods.append(Period(start, MAX_TIME))
    return periods


async def list_alert_periods(
    db: AsyncSession, user: User, request: DeviceTimedRequest, now: datetime
) -> list[Period]:
    """An alert starts when it is raised on the phone, which can be long before its delivery."""
    alerts = await db.scalars(
        select(EmergencyAlert).where(
            EmergencyAlert.user_id == user.id,
            or_(IS_OPEN_ALERT, EmergencyAlert.closed_at >= now - RETENTION_PERIOD),
        )
    )
    periods = []
    for alert in alerts:
        age = max(request.get_age(alert.created_at, now), now - alert.received_at)
        start = now - min(age, RETENTION_PERIOD) - START_TOLERANCE
        periods.append(Period(start, alert.closed_at or MAX_TIME))
    return periods
