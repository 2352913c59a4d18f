from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User, UserSession
from havenline.accounts.retention import erase_address_records
from havenline.accounts.service import lock_address
from havenline.alerts.models import IS_OPEN_ALERT, AlertEvent, AlertEventType, EmergencyAlert
from havenline.alerts.notices import announce_event
from havenline.alerts.position import EMPTY_POSITION
from havenline.alerts.service import select_user_alerts
from havenline.check_in_timers.unregistration import erase_user_timers, lock_user_timers
from havenline.core.clock import get_current_time
from havenline.core.scheduling import create_transactional_job
from havenline.locations.models import LocationAccess, LocationPoint, TrackingChange
from havenline.messages.models import Thread

ERASURE_BATCH_SIZE = 100

ERASED_ALERT_VALUES = EMPTY_POSITION | {
    "user_id": None,
    "note": None,
    "stay_city": None,
    "stay_country_code": None,
    "acknowledged_by_name": None,
}


async def anonymize_closed_alerts(db: AsyncSession, user_id: UUID) -> None:
    """Keep only their times and states."""
    alert_ids = await db.scalars(
        update(EmergencyAlert)
        .where(EmergencyAlert.user_id == user_id, ~IS_OPEN_ALERT)
        .values(ERASED_ALERT_VALUES)
        .returning(EmergencyAlert.id)
    )
    await db.execute(
        update(AlertEvent).where(AlertEvent.alert_id.in_(alert_ids.all())).values(staff_name=None)
    )


async def erase_user(db: AsyncSession, user_id: UUID) -> None:
    """The traveller's other rows are deleted by their foreign keys."""
    await anonymize_closed_alerts(db, user_id)
    await db.execute(delete(User).filter_by(id=user_id))


async def defer_erasure(db: AsyncSession, user: User, open_alerts: list[EmergencyAlert]) -> None:
    """Erase what the response to `open_alerts` does not need, and notify staff."""
    user.unregistered_at = get_current_time()
    user.push_token = None
    user.tracking_opt_in = False
    for model in (UserSession, LocationPoint, LocationAccess, TrackingChange):
        await db.execute(delete(model).filter_by(user_id=user.id))
    await anonymize_closed_alerts(db, user.id)
    open_thread_ids = [alert.thread_id for alert in open_alerts if alert.thread_id]
    await db.execute(
        delete(Thread).where(Thread.user_id == user.id, Thread.id.not_in(open_thread_ids))
    )
    for alert in open_alerts:
        await announce_event(db, alert.id, AlertEventType.UNREGISTERED)


async def is_user_registered(db: AsyncSession, user_id: UUID) -> bool:
    return await db.scalar(select(User.id).filter_by(id=user_id, unregistered_at=None)) is not None


async def unregister_user(db: AsyncSession, user_id: UUID) -> None:
    email = await db.scalar(select(User.email).filter_by(id=user_id))
    if email is None:
        return
    # A sign-in locks the address before the user; the same order here prevents a deadlock.
    await lock_address(db, email)
    await lock_user_timers(db, user_id)
    # FOR UPDATE waits for uploads and alerts that are being stored, so the next query sees them.
    user = await db.scalar(
        select(User).filter_by(id=user_id, unregistered_at=None).with_for_update(of=User)
    )
    if user is None:
        return
    await erase_user_timers(db, user)
    await erase_address_records(db, user.email)
    open_alerts = list(await db.scalars(select_user_alerts(user_id).where(IS_OPEN_ALERT)))
    if open_alerts:
        await defer_erasure(db, user, open_alerts)
    else:
        await erase_user(db, user_id)


async def erase_unregistered_users(db: AsyncSession) -> None:
    """Complete the deferred erasure of each user whose last open alert has closed."""
    user_ids = await db.scalars(
        select(User.id)
        .where(User.unregistered_at.is_not(None), ~User.has_open_alert)
        .limit(ERASURE_BATCH_SIZE)
        .with_for_update(of=User, skip_locked=True)
    )
    for user_id in user_ids.all():
        await erase_user(db, user_id)


DEFERRED_ERASURE_JOB = create_transactional_job(erase_unregistered_users, timedelta(seconds=2))
