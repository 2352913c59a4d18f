"""State transitions. Callers hold the alert's row lock, which orders concurrent requests.

A transition that the current state does not allow changes nothing, so retries are harmless and
the first of two racing transitions wins.
"""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import AlertEventType, AlertKind, AlertState, EmergencyAlert
from havenline.alerts.notices import announce_event
from havenline.alerts.timeline import record_event
from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError

CANCEL_WINDOW = timedelta(seconds=60)
MAX_CANCEL_DELIVERY_DELAY = timedelta(minutes=2)

NEXT_STATES: dict[AlertState, set[AlertState]] = {
    AlertState.SENT: {AlertState.ACKNOWLEDGED, AlertState.CANCELLED, AlertState.RESOLVED},
    AlertState.ACKNOWLEDGED: {AlertState.CANCELLED, AlertState.RESOLVED},
    AlertState.CANCELLED: set(),
    AlertState.RESOLVED: set(),
}


def advance_state(alert: EmergencyAlert, state: AlertState) -> bool:
    """Move `alert` to `state` if NEXT_STATES allows it, and return whether it moved."""
    if state not in NEXT_STATES[alert.state]:
        return False
    alert.state = state
    alert.next_escalation_at = None
    if not alert.is_open:
        alert.closed_at = get_current_time()
    return True


def is_within_cancel_window(created_at: datetime, cancelled_at: datetime) -> bool:
    """Both arguments are device times, so an offset of the device clock has no effect."""
    return cancelled_at - created_at <= CANCEL_WINDOW


async def acknowledge_alert(
    db: AsyncSession, alert: EmergencyAlert, staff_name: str | None
) -> None:
    if advance_state(alert, AlertState.ACKNOWLEDGED):
        alert.acknowledged_at = get_current_time()
        alert.acknowledged_by_name = staff_name
        await record_event(db, alert.id, AlertEventType.ACKNOWLEDGED, staff_name)


async def resolve_alert(db: AsyncSession, alert: EmergencyAlert, staff_name: str) -> None:
    if advance_state(alert, AlertState.RESOLVED):
        await record_event(db, alert.id, AlertEventType.RESOLVED, staff_name)


async def cancel_alert(db: AsyncSession, alert: EmergencyAlert, cancelled_at: datetime) -> None:
    if alert.kind is AlertKind.MISSED_CHECK_IN:
        # Whoever holds the phone must not be able to end it. A late check-in leaves it open too.
        raise ApiError(409, "cancel_window_expired", "A missed check-in cannot be cancelled.")
    if not is_within_cancel_window(alert.created_at, cancelled_at):
        raise ApiError(
            409, "cancel_window_expired", "cancelledAt is more than 60 seconds after createdAt."
        )
    if not alert.is_open or alert.cancel_requested_at is not None:
        return
    if get_current_time() - alert.received_at > MAX_CANCEL_DELIVERY_DELAY:
        # A response may be under way by now, so an officer decides whether the alert ends.
        alert.cancel_requested_at = get_current_time()
        await announce_event(db, alert.id, AlertEventType.CANCEL_REQUESTED)
    elif advance_state(alert, AlertState.CANCELLED):
        alert.cancelled_at = cancelled_at
        await announce_event(db, alert.id, AlertEventType.CANCELLED)


async def report_safe(db: AsyncSession, alert: EmergencyAlert) -> None:
    """Tell the officers. The alert stays open, because the traveller may be under duress."""
    if alert.is_open and alert.safe_reported_at is None:
        alert.safe_reported_at = get_current_time()
        await announce_event(db, alert.id, AlertEventType.SAFE_REPORTED)
