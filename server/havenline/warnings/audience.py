"""Finds the travellers whom a warning concerns and who do not have it yet."""

from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

import shapely
import structlog
from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.clients.models import ClientCompany
from havenline.core.clock import get_current_time
from havenline.core.queries import fetch_ids
from havenline.locations.models import LatestPosition
from havenline.locations.shared_positions import select_shared_positions
from havenline.messages.models import Thread
from havenline.places.geometry import build_area_geometry
from havenline.places.models import SecurityArea
from havenline.stays.models import Stay
from havenline.warnings.models import ThreatWarning

MAX_POSITION_AGE = timedelta(hours=24)
MIN_UTC_OFFSET = timedelta(hours=-12)
MAX_UTC_OFFSET = timedelta(hours=14)
# A stay's coordinates are those of its city's centre, and an area can be any district of the city.
CITY_RADIUS_DEGREES = 0.2

logger = structlog.get_logger()


@dataclass(frozen=True)
class Recipients:
    user_ids: set[UUID] = field(default_factory=set)
    # The subset of `user_ids` that only a shared position selected.
    located_user_ids: set[UUID] = field(default_factory=set)


def build_eligibility_filter(warning: ThreatWarning) -> ColumnElement[bool]:
    """Match the active travellers whom the sender of `warning` may warn."""
    client_ids = select(ClientCompany.id).where(ClientCompany.active)
    if warning.client_id is not None:
        client_ids = client_ids.where(ClientCompany.id == warning.client_id)
    return and_(User.active, User.unregistered_at.is_(None), User.client_id.in_(client_ids))


def build_candidate_filter(warning: ThreatWarning) -> ColumnElement[bool]:
    """Match the eligible travellers who have no thread of `warning`."""
    # The table statistics do not know a new warning. With NOT EXISTS or `=`, PostgreSQL can then
    # scan all of its threads once per traveller, instead of using the index on `user_id`.
    thread_id = select(Thread.id).where(
        Thread.user_id == User.id, Thread.warning_id.is_not_distinct_from(warning.id)
    )
    return and_(build_eligibility_filter(warning), thread_id.scalar_subquery().is_(None))


def select_staying_users(warning: ThreatWarning, country_code: str) -> Select[UUID]:
    """A stay's dates are local, so it is current while its dates cover today in any time zone."""
    now = get_current_time()
    return (
        select(Stay.user_id)
        .join(User)
        .where(
            build_candidate_filter(warning),
            Stay.country_code == country_code,
            Stay.start_date <= (now + MAX_UTC_OFFSET).date(),
            Stay.end_date >= (now + MIN_UTC_OFFSET).date(),
        )
    )


def select_sharing_users(warning: ThreatWarning) -> Select[UUID]:
    return (
        select_shared_positions()
        .with_only_columns(LatestPosition.user_id)
        .where(
            build_candidate_filter(warning),
            LatestPosition.recorded_at >= get_current_time() - MAX_POSITION_AGE,
        )
    )


def build_stored_geometry(area: SecurityArea) -> shapely.Geometry:
    """An invalid polygon, which a console can insert with SQL, gives an empty geometry."""
    try:
        return build_area_geometry(area)
    except (LookupError, TypeError, ValueError):
        logger.warning("area_polygon_invalid", area_id=area.id)
        return shapely.Polygon()


async def find_users_in_areas(
    db: AsyncSession,
    users: Select[UUID],
    model: type[Stay | LatestPosition],
    area_filter: ColumnElement[bool],
    margin_degrees: float = 0,
) -> set[UUID]:
    """Return the `users` whose row of `model` lies in an area that matches `area_filter`."""
    query = users.add_columns(model.lng, model.lat).where(
        model.lng.is_not(None), model.lat.is_not(None)
    )
    rows = (await db.execute(query)).all()
    if not rows:
        return set()
    points = shapely.STRtree(shapely.points([(row.lng, row.lat) for row in rows]))
    return {
        rows[index].user_id
        for area in await db.scalars(select(SecurityArea).where(area_filter))
        for index in points.query(build_stored_geometry(area), "dwithin", margin_degrees)
    }


def combine_recipients(staying_user_ids: set[UUID], located_user_ids: set[UUID]) -> Recipients:
    return Recipients(staying_user_ids | located_user_ids, located_user_ids - staying_user_ids)


async def find_country_recipients(
    db: AsyncSession, warning: ThreatWarning, country_code: str
) -> Recipients:
    """A position without a country code counts if it lies in one of the country's areas."""
    sharing_users = select_sharing_users(warning)
    located_user_ids = await find_users_in_areas(
        db,
        sharing_users.where(LatestPosition.country_code.is_(None)),
        LatestPosition,
        SecurityArea.country_code == country_code,
    )
    located_user_ids.update(
        await fetch_ids(db, sharing_users.where(LatestPosition.country_code == country_code))
    )
    staying_user_ids = await fetch_ids(db, select_staying_users(warning, country_code))
    return combine_recipients(staying_user_ids, located_user_ids)


async def find_area_recipients(
    db: AsyncSession, warning: ThreatWarning, area: SecurityArea
) -> Recipients:
    """A stay without coordinates counts for every area of its country."""
    area_filter = SecurityArea.id == area.id
    staying_users = select_staying_users(warning, area.country_code)
    staying_user_ids = await find_users_in_areas(
        db, staying_users, Stay, area_filter, CITY_RADIUS_DEGREES
    )
    staying_user_ids.update(
        await fetch_ids(db, staying_users.where(or_(Stay.lat.is_(None), Stay.lng.is_(None))))
    )
    located_user_ids = await find_users_in_areas(
        db, select_sharing_users(warning), LatestPosition, area_filter
    )
    return combine_recipients(staying_user_ids, located_user_ids)


async def find_recipients(db: AsyncSession, warning: ThreatWarning) -> Recipients:
    if warning.pending_user_ids:
        # The delivery skips those who are not eligible or have the warning.
        return Recipients(set(warning.pending_user_ids))
    if warning.country_code:
        return await find_country_recipients(db, warning, warning.country_code)
    if warning.area_id and (area := await db.get(SecurityArea, warning.area_id)):
        return await find_area_recipients(db, warning, area)
    return Recipients()
