from fastapi import APIRouter

from havenline.accounts.dependencies import CurrentTraveller
from havenline.core.dependencies import Database
from havenline.locations import service
from havenline.locations.schemas import LocationBatch, LocationBatchResult

router = APIRouter(prefix="/locations", tags=["locations"])


@router.post("")
async def upload_locations(
    batch: LocationBatch, traveller: CurrentTraveller, db: Database
) -> LocationBatchResult:
    accepted_count = await service.store_points(db, traveller.user_id, batch)
    return LocationBatchResult(accepted_count=accepted_count)
