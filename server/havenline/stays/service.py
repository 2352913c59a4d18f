from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Date, DateTime, Select, and_, case, cast, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError, NotFoundError
from havenline.stays.models import Stay
from havenline.stays.schemas import StayWrite

MAX_STAYS_PER_USER = 2000
SOLAR_TIME_PER_DEGREE = timedelta(minutes=4)
# Where these countries have a western longitude, they keep the date of the eastern hemisphere.
DATE_LINE_COUNTRY_CODES = ("FJ", "KI", "NZ", "RU", "TK", "TO", "WF", "WS")


def select_user_stays(user_id: UUID) -> Select[Stay]:
    return select(Stay).where(Stay.user_id == user_id).order_by(Stay.start_date.desc(), Stay.id)


async def list_stays(db: AsyncSession, user_id: UUID) -> Sequence[Stay]:
    return (await db.scalars(select_user_stays(user_id))).all()


def select_current_stay(user_id: UUID) -> Select[Stay]:
    """Select the stay that covers today's date at its longitude. The latest start wins a tie.

    A stay has no time zone, so solar time approximates it. Without coordinates, UTC does.
    """
    now = literal(get_current_time(), DateTime(timezone=True))
    is_past_antimeridian = and_(Stay.country_code.in_(DATE_LINE_COUNTRY_CODES), Stay.lng < 0)
    degrees_east = case((is_past_antimeridian, Stay.lng + 360), else_=func.coalesce(Stay.lng, 0))
    utc_offset = degrees_east * SOLAR_TIME_PER_DEGREE
    today = cast(func.timezone("UTC", now + utc_offset), Date)
    return select_user_stays(user_id).where(today.between(Stay.start_date, Stay.end_date)).limit(1)


async def get_stay(db: AsyncSession, user_id: UUID, stay_id: UUID) -> Stay:
    stay = await db.scalar(select_user_stays(user_id).where(Stay.id == stay_id))
    if stay is None:
        raise NotFoundError("Stay", stay_id)
    return stay


async def save_stay(db: AsyncSession, user_id: UUID, stay_id: UUID, values: StayWrite) -> Stay:
    """Insert or replace the stay in one statement, so that concurrent retries cannot conflict."""
    other_stay_count = await db.scalar(
        select(func.count()).where(Stay.user_id == user_id, Stay.id != stay_id)
    )
    if (other_stay_count or 0) >= MAX_STAYS_PER_USER:
        raise ApiError(
            409, "stay_limit_reached", f"A traveller can have at most {MAX_STAYS_PER_USER} stays."
        )
    columns = values.model_dump(by_alias=False, exclude={"id"})
    stay = await db.scalar(
        insert(Stay)
        .values(id=stay_id, user_id=user_id, **columns)
        .on_conflict_do_update(
            index_elements=[Stay.id], set_=columns, where=Stay.user_id == user_id
        )
        .returning(Stay)
        .execution_options(populate_existing=True)
    )
    if stay is None:
        raise NotFoundError("Stay", stay_id)
    return stay


async def delete_stay(db: AsyncSession, user_id: UUID, stay_id: UUID) -> None:
    stay = await db.get(Stay, stay_id, with_for_update=True)
    if stay is None:
        return
    if stay.user_id != user_id:
        raise NotFoundError("Stay", stay_id)
    await db.delete(stay)
