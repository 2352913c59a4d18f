from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from pydantic import Field, SkipValidation, computed_field

from havenline.accounts.schemas import TravellerRead
from havenline.core.clock import get_current_time
from havenline.core.schemas import (
    AccuracyMeters,
    ApiModel,
    CountryCode,
    Latitude,
    Longitude,
    Timestamp,
)
from havenline.locations.models import AccessContext, LocationReason
from havenline.staff.models import StaffRole

MAX_BATCH_SIZE = 500


class DeviceTimedRequest(ApiModel):
    sent_at: Timestamp | None = Field(
        default=None, description="Device time of the request; corrects a wrong device clock."
    )

    def get_age(self, device_time: datetime, received_at: datetime) -> timedelta:
        """Return how long before this request `device_time` was; negative if it lies after it."""
        return (self.sent_at or received_at) - device_time


class TrackingChangeCreate(ApiModel):
    id: UUID
    is_enabled: bool
    changed_at: Timestamp


class TrackingChangeBatch(DeviceTimedRequest):
    changes: list[TrackingChangeCreate] = Field(
        max_length=MAX_BATCH_SIZE, description="Oldest first."
    )


class LocationPointCreate(ApiModel):
    id: UUID
    lat: Latitude
    lng: Longitude
    accuracy_m: AccuracyMeters
    recorded_at: Timestamp
    reason: LocationReason
    country_code: CountryCode | None = None


class LocationBatch(DeviceTimedRequest):
    # The service validates each point separately, so that an invalid one does not fail the batch.
    points: list[SkipValidation[LocationPointCreate]] = Field(max_length=MAX_BATCH_SIZE)


class PointRejectionCode(StrEnum):
    INVALID = "invalid"
    IN_FUTURE = "in_future"
    EXPIRED = "expired"
    NOT_SHARED = "not_shared"


class PointRejection(ApiModel):
    index: int
    code: PointRejectionCode
    message: str


class LocationBatchResult(ApiModel):
    accepted_count: int = Field(description="Includes points that were already stored.")
    rejections: list[PointRejection]


class LocationPointRead(ApiModel):
    id: UUID
    user_id: UUID
    lat: float
    lng: float
    accuracy_m: float
    country_code: str | None
    recorded_at: datetime
    reason: LocationReason

    @computed_field  # type: ignore[prop-decorator]
    @property
    def age_seconds(self) -> int:
        return max(0, int((get_current_time() - self.recorded_at).total_seconds()))


class LocationPointList(ApiModel):
    items: list[LocationPointRead]
    next_cursor: str | None


class HistoryDay(ApiModel):
    date: date
    starts_at: datetime
    ends_at: datetime
    point_count: int


class LocationSummary(ApiModel):
    point_count: int
    days: list[HistoryDay] = Field(description="The days that have points, newest first.")
    last_read_at: datetime | None


class LocationReader(ApiModel):
    id: UUID
    name: str
    role: StaffRole


class LocationAccessRead(ApiModel):
    id: UUID
    staff: LocationReader | None = Field(description="Null for the client's webhook.")
    context: AccessContext
    first_read_at: datetime
    last_read_at: datetime
    read_count: int


class LocationAccessList(ApiModel):
    items: list[LocationAccessRead]
    next_cursor: str | None


class StaffTravellerRead(TravellerRead):
    active: bool
    unregistered_at: datetime | None
    position: LocationPointRead | None = Field(
        default=None, description="The latest point, while the traveller shares their position."
    )


class StaffTravellerList(ApiModel):
    items: list[StaffTravellerRead]
    next_cursor: str | None
