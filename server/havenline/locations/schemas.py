from uuid import UUID

from pydantic import Field

from havenline.core.schemas import (
    AccuracyMeters,
    ApiModel,
    CountryCode,
    Latitude,
    Longitude,
    Timestamp,
)
from havenline.locations.models import LocationReason


class LocationPointCreate(ApiModel):
    id: UUID
    lat: Latitude
    lng: Longitude
    accuracy_m: AccuracyMeters
    recorded_at: Timestamp
    reason: LocationReason
    country_code: CountryCode | None = None


class LocationBatch(ApiModel):
    points: list[LocationPointCreate] = Field(max_length=500)
    sent_at: Timestamp | None = Field(
        default=None, description="Device time of the request; corrects a wrong device clock."
    )


class LocationBatchResult(ApiModel):
    accepted_count: int
