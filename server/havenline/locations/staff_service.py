"""Staff reads of travellers and their positions. Each read of a position is logged."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.accounts.service import get_user_for_staff
from havenline.core.pagination import Page, PageRequest, fetch_page
from havenline.core.queries import build_id_filter
from havenline.locations.access_log import record_position_reads
from havenline.locations.history import TimeRange, list_points
from havenline.locations.models import AccessContext, LocationPoint
from havenline.locations.schemas import LocationPointRead, StaffTravellerList, StaffTravellerRead
from havenline.locations.shared_positions import IS_SHARING, select_shared_positions
from havenline.staff.models import StaffMember
from havenline.staff.service import build_client_filter


async def list_travellers(
    db: AsyncSession, staff: StaffMember, email: str | None, page: PageRequest
) -> StaffTravellerList:
    query = select(User).where(build_client_filter(staff, User.client_id))
    if email:
        query = query.where(User.email == email)
    users = await fetch_page(db, query, User.created_at, User.id, page)
    travellers = {user.id: StaffTravellerRead.model_validate(user) for user in users.items}

    position_query = select_shared_positions().where(build_id_filter(User.id, travellers))
    positions = (await db.scalars(position_query)).all()
    for position in positions:
        travellers[position.user_id].position = LocationPointRead.model_validate(position)
    await record_position_reads(
        db, staff, [position.user_id for position in positions], AccessContext.TRAVELLER_LIST
    )
    return StaffTravellerList(items=list(travellers.values()), next_cursor=users.next_cursor)


async def list_shared_points(
    db: AsyncSession, staff: StaffMember, user_id: UUID, time_range: TimeRange, page: PageRequest
) -> Page[LocationPoint]:
    user = await get_user_for_staff(db, staff, user_id)
    if not await db.scalar(select(User.id).where(User.id == user.id, IS_SHARING)):
        return Page([], None)
    points = await list_points(db, user.id, time_range, page)
    if points.items:
        await record_position_reads(db, staff, [user.id], AccessContext.HISTORY)
    return points
