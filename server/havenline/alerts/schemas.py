from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, computed_field, model_validator

from havenline.accounts.schemas import TravellerRead
from havenline.alerts.models import OPEN_STATES, AlertEventType, AlertKind, AlertState
from havenline.core.schemas import (
    AccuracyMeters,
    ApiModel,
    CountryCode,
    Latitude,
    Longitude,
    LongText,
    ShortText,
    Timestamp,
    validate_coordinate_pair,
)


class AlertCreate(ApiModel):
    id: UUID
    created_at: Timestamp
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: AccuracyMeters | None = None
    position_age_seconds: float | None = Field(
        default=None,
        description="Age of the position when the request left the phone. Without it, the "
        "position dates from createdAt.",
    )
    stay_city: ShortText | None = None
    stay_country_code: CountryCode | None = None
    note: LongText | None = None
    cancelled_at: Timestamp | None = Field(
        default=None, description="Set when the traveller cancelled before delivery."
    )

    @model_validator(mode="after")
    def check_coordinate_pair(self) -> Self:
        validate_coordinate_pair(self.lat, self.lng)
        return self


class AlertCancel(ApiModel):
    cancelled_at: Timestamp


class AlertRead(ApiModel):
    id: UUID
    user_id: UUID | None
    client_id: UUID
    thread_id: UUID | None
    kind: AlertKind
    state: AlertState
    note: str | None
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    position_recorded_at: datetime | None
    stay_city: str | None
    stay_country_code: str | None
    created_at: datetime
    received_at: datetime
    acknowledged_at: datetime | None
    acknowledged_by_name: str | None
    cancelled_at: datetime | None
    cancel_requested_at: datetime | None = Field(
        description="A cancellation arrived too late to close the alert; an officer must confirm."
    )
    safe_reported_at: datetime | None
    closed_at: datetime | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def position_text(self) -> str:
        """The coordinates, else the Stay city, "position unknown" or "no longer shared"."""
        if self.lat is not None and self.lng is not None:
            accuracy = "" if self.accuracy_m is None else f" (within {self.accuracy_m:.0f} m)"
            return f"{self.lat:.5f}, {self.lng:.5f}{accuracy}"
        if self.state not in OPEN_STATES:
            return "no longer shared"
        if self.stay_city:
            stay_location = ", ".join(filter(None, [self.stay_city, self.stay_country_code]))
            return f"{stay_location} (from the stay, no position)"
        return "position unknown"


class AlertList(ApiModel):
    items: list[AlertRead]
    next_cursor: str | None


class StaffAlertRead(AlertRead):
    traveller: TravellerRead | None = None


class StaffAlertList(ApiModel):
    items: list[StaffAlertRead]
    next_cursor: str | None


class AlertEventRead(ApiModel):
    type: AlertEventType
    staff_name: str | None
    occurred_at: datetime


class StaffAlertDetail(StaffAlertRead):
    timeline: list[AlertEventRead]


class AlertWebhookBody(ApiModel):
    """`deliveryId` is the same in every retry of one notice."""

    delivery_id: str
    event: AlertEventType
    alert: StaffAlertRead
