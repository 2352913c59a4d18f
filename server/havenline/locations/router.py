from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query

from havenline.accounts.dependencies import CurrentTraveller
from havenline.core.dependencies import Database
from havenline.core.pagination import RequestedPage
from havenline.locations import access_log, consent, history, upload
from havenline.locations.history import RequestedTimeRange
from havenline.locations.schemas import (
    LocationAccessList,
    LocationBatch,
    LocationBatchResult,
    LocationPointList,
    LocationSummary,
    TrackingChangeBatch,
)

router = APIRouter(prefix="/locations", tags=["locations"])


@router.post("")
async def upload_locations(
    batch: LocationBatch, traveller: CurrentTraveller, db: Database
) -> LocationBatchResult:
    """Store each valid point that was recorded while tracking was on or an alert was open."""
    return await upload.store_points(db, traveller.user_id, batch)


@router.get("")
async def list_locations(
    traveller: CurrentTraveller, time_range: RequestedTimeRange, page: RequestedPage, db: Database
) -> LocationPointList:
    points = await history.list_points(db, traveller.user_id, time_range, page)
    return LocationPointList.model_validate(points)


@router.delete("", status_code=204)
async def delete_locations(traveller: CurrentTraveller, db: Database) -> None:
    """While an alert is open, this answers 409 `alert_open`."""
    await history.delete_history(db, traveller.user_id)


@router.post("/tracking-changes", status_code=204)
async def upload_tracking_changes(
    batch: TrackingChangeBatch, traveller: CurrentTraveller, db: Database
) -> None:
    """The form of `PATCH /me {trackingEnabled}` for changes that were made offline."""
    await consent.store_tracking_changes(db, traveller.user_id, batch)


@router.get("/summary")
async def get_location_summary(
    traveller: CurrentTraveller,
    db: Database,
    utc_offset_minutes: Annotated[int, Query(alias="utcOffsetMinutes", ge=-720, le=840)] = 0,
) -> LocationSummary:
    utc_offset = timedelta(minutes=utc_offset_minutes)
    return await history.summarize_history(db, traveller.user_id, utc_offset)


@router.get("/accesses")
async def list_location_accesses(
    traveller: CurrentTraveller, page: RequestedPage, db: Database
) -> LocationAccessList:
    """Who read the traveller's position: one item per reader, context and hour, newest first."""
    accesses = await access_log.list_accesses(db, traveller.user_id, page)
    return LocationAccessList.model_validate(accesses)
