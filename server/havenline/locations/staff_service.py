"""Staff reads of travellers and their positions. Each read of a position is logged."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.accounts.service import get_user_for_staff
from havenline.core.pagination import Page, PageRequest, fetch_page
from havenline.core.queries import RowDict, build_id_filter, list_field_columns, list_row_dicts
from havenline.locations.access_log import record_position_reads
from havenline.locations.history import TimeRange, list_points
from havenline.locations.models import AccessContext, LatestPosition
from havenline.locations.schemas import LocationPointRead, StaffTravellerList, StaffTravellerRead
from havenline.locations.shared_positions import IS_POINT_SHARED, select_shared_positions
from havenline.staff.models import StaffMember
from havenline.staff.service import build_client_filter


async def fetch_shared_positions(db: AsyncSession, user_ids: list[UUID]) -> dict[UUID, RowDict]:
    query = (
        select_shared_positions()
        .with_only_columns(*list_field_columns(LatestPosition, LocationPointRead))
        .where(build_id_filter(User.id, user_ids))
    )
    return {row["user_id"]: row for row in list_row_dicts(await db.execute(query))}


async def list_travellers(
    db: AsyncSession, staff: StaffMember, email: str | None, page: PageRequest
) -> StaffTravellerList:
    user_columns = list_field_columns(User, StaffTravellerRead)
    query = select(*user_columns).where(build_client_filter(staff, User.client_id))
    if email:
        query = query.where(User.email == email)
    travellers = await fetch_page(db, query, User.created_at, User.id, page)

    positions = await fetch_shared_positions(db, [item["id"] for item in travellers.items])
    await record_position_reads(db, staff, positions.keys(), AccessContext.TRAVELLER_LIST)
    items = [item | {"position": positions.get(item["id"])} for item in travellers.items]
    return StaffTravellerList(items=items, next_cursor=travellers.next_cursor)


async def list_shared_points(
    db: AsyncSession, staff: StaffMember, user_id: UUID, time_range: TimeRange, page: PageRequest
) -> Page:
    user = await get_user_for_staff(db, staff, user_id)
    points = await list_points(db, user.id, time_range, page, IS_POINT_SHARED)
    if points.items:
        await record_position_reads(db, staff, [user.id], AccessContext.HISTORY)
    return points
