from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.stays.models import Stay


def select_user_stays(user_id: UUID) -> Select[Stay]:
    return select(Stay).where(Stay.user_id == user_id).order_by(Stay.start_date.desc(), Stay.id)


async def list_stays(db: AsyncSession, user_id: UUID) -> Sequence[Stay]:
    return (await db.scalars(select_user_stays(user_id))).all()


def select_current_stay(user_id: UUID) -> Select[Stay]:
    """Select the stay that covers today's UTC date. Among several, the latest start wins."""
    today = get_current_time().date()
    return (
        select_user_stays(user_id).where(Stay.start_date <= today, Stay.end_date >= today).limit(1)
    )
