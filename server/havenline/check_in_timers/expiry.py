"""Turns missed deadlines into alerts. A timer's state and its alert commit together."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.intake import raise_alert
from havenline.alerts.models import AlertKind
from havenline.alerts.schemas import AlertCreate
from havenline.check_in_timers.models import IS_RUNNING_TIMER, CheckInTimer, CheckInTimerState
from havenline.core.clock import get_current_time
from havenline.core.scheduling import JobContext
from havenline.locations.models import LatestPosition
from havenline.locations.shared_positions import select_shared_positions

BATCH_SIZE = 100
RETENTION_PERIOD = timedelta(days=30)


def build_alert_values(timer: CheckInTimer, position: LatestPosition | None) -> AlertCreate:
    values = AlertCreate(id=uuid4(), created_at=timer.due_at, note=timer.note)
    if position is not None:
        values.lat = position.lat
        values.lng = position.lng
        values.accuracy_m = position.accuracy_m
        values.position_age_seconds = (get_current_time() - position.recorded_at).total_seconds()
    return values


async def raise_missed_check_in_alerts(db: AsyncSession, timers: Sequence[CheckInTimer]) -> None:
    """The caller holds the row locks of `timers`."""
    positions = await db.scalars(
        select_shared_positions().where(
            LatestPosition.user_id.in_([timer.user_id for timer in timers])
        )
    )
    positions_by_user_id = {position.user_id: position for position in positions}
    connection = await db.connection()
    for timer in timers:
        values = build_alert_values(timer, positions_by_user_id.get(timer.user_id))
        alert = await raise_alert(
            connection, timer.user_id, timer.client_id, values, AlertKind.MISSED_CHECK_IN
        )
        timer.state = CheckInTimerState.MISSED
        timer.alert_id = alert.id


async def claim_overdue_timers(db: AsyncSession) -> Sequence[CheckInTimer]:
    timers = await db.scalars(
        select(CheckInTimer)
        .where(IS_RUNNING_TIMER, CheckInTimer.due_at <= get_current_time())
        .order_by(CheckInTimer.due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return timers.all()


async def expire_overdue_timers(context: JobContext) -> None:
    """Ignores the feature flag: a traveller relies on a timer that has started."""
    while True:
        async with context.session_factory.begin() as db:
            timers = await claim_overdue_timers(db)
            if not timers:
                return
            await raise_missed_check_in_alerts(db, timers)


async def delete_old_timers(db: AsyncSession) -> None:
    cutoff_time = get_current_time() - RETENTION_PERIOD
    await db.execute(
        delete(CheckInTimer).where(~IS_RUNNING_TIMER, CheckInTimer.due_at < cutoff_time)
    )
