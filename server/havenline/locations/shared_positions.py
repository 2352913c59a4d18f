"""Which positions staff may see."""

from sqlalchemy import ColumnElement, Select, and_, exists, func, or_, select
from sqlalchemy.orm import aliased

from havenline.accounts.models import User
from havenline.alerts.models import IS_OPEN_ALERT, EmergencyAlert
from havenline.clients.models import ClientCompany
from havenline.core.clock import get_current_time
from havenline.locations.models import (
    RETENTION_PERIOD,
    LatestPosition,
    LocationPoint,
    LocationReason,
    TrackingChange,
)

PositionModel = type[LocationPoint | LatestPosition]


def build_withdrawal_filter(model: PositionModel) -> ColumnElement[bool]:
    """Match the rows of `model` whose sharing ended before the enclosing `EmergencyAlert`.

    A switch-off after the alert's arrival withdraws nothing: someone else may hold the phone.
    """
    switch_off = (
        exists()
        .where(TrackingChange.user_id == User.id, ~TrackingChange.is_enabled)
        .where(TrackingChange.changed_at.between(model.recorded_at, EmergencyAlert.received_at))
        .correlate_except(TrackingChange)
    )
    earlier_alert = aliased(EmergencyAlert)
    alert_start = func.least(EmergencyAlert.created_at, EmergencyAlert.received_at)
    earlier_closure = (
        exists()
        .where(earlier_alert.user_id == User.id)
        .where(earlier_alert.closed_at.between(model.recorded_at, alert_start))
        .correlate_except(earlier_alert)
    )
    return or_(switch_off, and_(model.reason == LocationReason.EMERGENCY, earlier_closure))


def build_sharing_filter(model: PositionModel) -> ColumnElement[bool]:
    """Match the rows of `model` that their `User` shares now."""
    is_shared_by_alert = (
        exists()
        .where(EmergencyAlert.user_id == User.id, IS_OPEN_ALERT, ~build_withdrawal_filter(model))
        .correlate_except(EmergencyAlert)
    )
    return and_(
        User.id == model.user_id,
        User.active,
        # A traveller of an inactive client is signed out, and so can no longer switch tracking off.
        User.client_id.in_(select(ClientCompany.id).where(ClientCompany.active)),
        or_(User.tracking_opt_in, is_shared_by_alert),
    )


IS_POINT_SHARED = build_sharing_filter(LocationPoint)
SHARED_POSITIONS = select(LatestPosition).join(User, build_sharing_filter(LatestPosition))


def select_shared_positions() -> Select[LatestPosition]:
    """Select the latest position of each traveller who shares it now, joined to `User`."""
    oldest_time = get_current_time() - RETENTION_PERIOD
    return SHARED_POSITIONS.where(LatestPosition.recorded_at >= oldest_time)
