from uuid import UUID

from fastapi import APIRouter

from havenline.core.dependencies import Database
from havenline.core.pagination import RequestedPage
from havenline.core.schemas import EmailAddress
from havenline.locations import staff_service
from havenline.locations.history import RequestedTimeRange
from havenline.locations.schemas import LocationPointList, StaffTravellerList
from havenline.staff.dependencies import CurrentStaff

router = APIRouter(prefix="/staff/travellers", tags=["staff"])


@router.get("")
async def list_staff_travellers(
    staff: CurrentStaff, page: RequestedPage, db: Database, email: EmailAddress | None = None
) -> StaffTravellerList:
    """Newest registration first, each with the latest position while it is shared."""
    return await staff_service.list_travellers(db, staff, email, page)


@router.get("/{id}/locations")
async def list_staff_traveller_locations(
    id: UUID, staff: CurrentStaff, time_range: RequestedTimeRange, page: RequestedPage, db: Database
) -> LocationPointList:
    """Newest first. The list is empty unless tracking is on or an alert is open."""
    points = await staff_service.list_shared_points(db, staff, id, time_range, page)
    return LocationPointList.model_validate(points)
