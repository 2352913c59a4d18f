"""A traveller's operations on a timer. Each one is idempotent."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.sessions import Traveller
from havenline.alerts.models import IS_OPEN_ALERT, AlertEventType, EmergencyAlert
from havenline.alerts.notices import announce_event
from havenline.alerts.service import lock_alert, select_user_alerts
from havenline.check_in_timers.expiry import raise_missed_check_in_alerts
from havenline.check_in_timers.models import IS_RUNNING_TIMER, CheckInTimer, CheckInTimerState
from havenline.check_in_timers.schemas import CheckInTimerCreate
from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError, IdConflictError, NotFoundError

MAX_REMAINING_TIME = timedelta(hours=24)


def select_user_timers(user_id: UUID) -> Select[CheckInTimer]:
    return select(CheckInTimer).where(CheckInTimer.user_id == user_id)


async def list_open_timers(db: AsyncSession, user_id: UUID) -> Sequence[CheckInTimer]:
    """Return the running timer, and missed ones whose open alert still awaits the traveller."""
    awaits_traveller = and_(IS_OPEN_ALERT, EmergencyAlert.safe_reported_at.is_(None))
    timers = await db.scalars(
        select_user_timers(user_id)
        .outerjoin(EmergencyAlert, EmergencyAlert.id == CheckInTimer.alert_id)
        .where(or_(IS_RUNNING_TIMER, awaits_traveller))
        .order_by(CheckInTimer.created_at.desc())
    )
    return timers.all()


async def lock_timer(db: AsyncSession, user_id: UUID, timer_id: UUID) -> CheckInTimer:
    """The row lock orders a request against the worker that expires the timer."""
    timer = await db.scalar(
        select_user_timers(user_id).where(CheckInTimer.id == timer_id).with_for_update()
    )
    if timer is None:
        raise NotFoundError("Check-in timer", timer_id)
    return timer


def validate_remaining_time(remaining_time: timedelta) -> None:
    if not timedelta() < remaining_time <= MAX_REMAINING_TIME:
        raise ApiError(422, "validation_error", "dueAt must lie within the next 24 hours.")


async def start_timer(
    db: AsyncSession, traveller: Traveller, values: CheckInTimerCreate
) -> CheckInTimer:
    same_timer_query = select_user_timers(traveller.user_id).where(CheckInTimer.id == values.id)
    if stored_timer := await db.scalar(same_timer_query):
        return stored_timer

    now = get_current_time()
    remaining_time = values.due_at - (values.sent_at or now)
    validate_remaining_time(remaining_time)
    await db.execute(
        insert(CheckInTimer)
        .values(
            id=values.id,
            user_id=traveller.user_id,
            client_id=traveller.client_id,
            due_at=now + remaining_time,
            note=values.note or None,
            created_at=now,
        )
        .on_conflict_do_nothing()
    )
    if timer := await db.scalar(same_timer_query):
        return timer
    if await db.get(CheckInTimer, values.id):
        raise IdConflictError(values.id)
    raise ApiError(409, "timer_running", "The traveller already has a running check-in timer.")


def extend_timer(timer: CheckInTimer, due_at: datetime) -> None:
    """A deadline only moves later, so a delayed request cannot undo a newer extension."""
    now = get_current_time()
    if timer.state is not CheckInTimerState.RUNNING or timer.due_at <= now:
        raise ApiError(409, "timer_ended", f"Check-in timer {timer.id} is no longer running.")
    validate_remaining_time(due_at - now)
    timer.due_at = max(timer.due_at, due_at)


async def record_check_in(db: AsyncSession, timer: CheckInTimer) -> None:
    """After the deadline the alert stays open, because the traveller may be under duress."""
    if timer.checked_in_at is not None:
        return
    now = get_current_time()
    timer.checked_in_at = now
    if timer.state is CheckInTimerState.RUNNING:
        if now < timer.due_at:
            timer.state = CheckInTimerState.CHECKED_IN
            return
        await raise_missed_check_in_alerts(db, [timer])
    if timer.alert_id is not None:
        alert = await lock_alert(db, select_user_alerts(timer.user_id), timer.alert_id)
        alert.safe_reported_at = alert.safe_reported_at or now
        await announce_event(db, alert.id, AlertEventType.CHECKED_IN_LATE)
