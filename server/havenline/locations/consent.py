"""The traveller's tracking switch."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.core.clock import get_current_time
from havenline.core.errors import UnauthorizedError
from havenline.locations.models import RETENTION_PERIOD, TrackingChange
from havenline.locations.schemas import TrackingChangeBatch


async def lock_registered_user(db: AsyncSession, user_id: UUID) -> User:
    """Order a traveller's uploads, switch changes and deletions, without blocking a new alert.

    A request that authenticated just before the traveller lost access raises a 401 error.
    """
    user = await db.scalar(
        select(User)
        .where(User.id == user_id, User.active, User.unregistered_at.is_(None))
        .with_for_update(key_share=True, of=User)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise UnauthorizedError
    return user


def set_tracking_opt_in(db: AsyncSession, user: User, is_enabled: bool) -> None:
    """Apply a switch change that has no device time. The caller holds the row lock of `user`."""
    if user.tracking_opt_in != is_enabled:
        user.tracking_opt_in = is_enabled
        db.add(
            TrackingChange(
                user_id=user.id,
                is_enabled=is_enabled,
                changed_at=get_current_time(),
                has_device_time=False,
            )
        )


async def store_tracking_changes(
    db: AsyncSession, user_id: UUID, batch: TrackingChangeBatch
) -> None:
    """Apply the changes whose id is new, so that a delayed retry cannot undo a later change."""
    now = get_current_time()
    user = await lock_registered_user(db, user_id)
    if not batch.changes:
        return
    rows = []
    for change in batch.changes:
        age = min(max(batch.get_age(change.changed_at, now), timedelta()), RETENTION_PERIOD)
        rows.append(
            {**dict(change), "changed_at": now - age, "user_id": user_id, "has_device_time": True}
        )
    statement = insert(TrackingChange).values(rows).on_conflict_do_nothing()
    new_ids = set(await db.scalars(statement.returning(TrackingChange.id)))
    for change in batch.changes:
        if change.id in new_ids:
            user.tracking_opt_in = change.is_enabled
