"""Reading and deleting a traveller's points."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, Date, and_, cast, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import IS_OPEN_ALERT, EmergencyAlert
from havenline.alerts.position import EMPTY_POSITION
from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError
from havenline.core.pagination import Page, PageRequest, fetch_page
from havenline.core.queries import list_field_columns
from havenline.core.schemas import Timestamp
from havenline.locations.access_log import get_last_read_time
from havenline.locations.consent import lock_registered_user
from havenline.locations.models import RETENTION_PERIOD, HistoryDeletion, LocationPoint
from havenline.locations.schemas import HistoryDay, LocationPointRead, LocationSummary


@dataclass(frozen=True)
class TimeRange:
    since: datetime | None
    before: datetime | None


async def parse_time_range(
    since: Annotated[Timestamp | None, Query(description="Inclusive.")] = None,
    before: Annotated[Timestamp | None, Query(description="Exclusive.")] = None,
) -> TimeRange:
    return TimeRange(since, before)


RequestedTimeRange = Annotated[TimeRange, Depends(parse_time_range)]


def build_history_filter(user_id: UUID) -> ColumnElement[bool]:
    """Also excludes expired points that the retention job has not deleted yet."""
    return and_(
        LocationPoint.user_id == user_id,
        LocationPoint.recorded_at >= get_current_time() - RETENTION_PERIOD,
    )


async def list_points(
    db: AsyncSession,
    user_id: UUID,
    time_range: TimeRange,
    page: PageRequest,
    *conditions: ColumnElement[bool],
) -> Page:
    columns = list_field_columns(LocationPoint, LocationPointRead)
    query = select(*columns).where(build_history_filter(user_id), *conditions)
    if time_range.since:
        query = query.where(LocationPoint.recorded_at >= time_range.since)
    if time_range.before:
        query = query.where(LocationPoint.recorded_at < time_range.before)
    return await fetch_page(db, query, LocationPoint.recorded_at, LocationPoint.id, page)


async def summarize_history(
    db: AsyncSession, user_id: UUID, utc_offset: timedelta
) -> LocationSummary:
    local_time = func.timezone("UTC", LocationPoint.recorded_at + utc_offset)
    local_date = cast(local_time, Date).label("local_date")
    rows = await db.execute(
        select(local_date, func.count())
        .where(build_history_filter(user_id))
        .group_by(local_date)
        .order_by(local_date.desc())
    )
    days = []
    for date, point_count in rows:
        starts_at = datetime.combine(date, time(), UTC) - utc_offset
        ends_at = starts_at + timedelta(days=1)
        days.append(
            HistoryDay(date=date, starts_at=starts_at, ends_at=ends_at, point_count=point_count)
        )
    return LocationSummary(
        point_count=sum(day.point_count for day in days),
        days=days,
        last_read_at=await get_last_read_time(db, user_id),
    )


async def delete_history(db: AsyncSession, user_id: UUID) -> None:
    """Delete all points, and the positions of closed alerts."""
    user = await lock_registered_user(db, user_id)
    if user.has_open_alert:
        raise ApiError(409, "alert_open", "The history cannot be deleted while an alert is open.")
    await db.execute(delete(LocationPoint).filter_by(user_id=user_id))
    await db.execute(
        update(EmergencyAlert)
        .where(EmergencyAlert.user_id == user_id, ~IS_OPEN_ALERT, EmergencyAlert.lat.is_not(None))
        .values(EMPTY_POSITION)
    )
    await db.merge(HistoryDeletion(user_id=user_id, deleted_at=get_current_time()))
