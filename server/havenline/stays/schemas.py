from datetime import date
from typing import Self
from uuid import UUID

from pydantic import model_validator

from havenline.core.schemas import (
    ApiModel,
    CountryCode,
    Latitude,
    Longitude,
    RequiredShortText,
    ShortText,
    validate_coordinate_pair,
)


class StayWrite(ApiModel):
    """The dates are calendar days, both inclusive."""

    country_code: CountryCode
    city: RequiredShortText
    accommodation: ShortText = ""
    start_date: date
    end_date: date
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_related_fields(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError("endDate must be on or after startDate")
        validate_coordinate_pair(self.lat, self.lng)
        return self


class StayCreate(StayWrite):
    """With a client-generated `id`, a repeated request creates no second stay."""

    id: UUID | None = None


class StayUpdate(ApiModel):
    country_code: CountryCode | None = None
    city: RequiredShortText | None = None
    accommodation: ShortText | None = None
    start_date: date | None = None
    end_date: date | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class StayRead(ApiModel):
    id: UUID
    user_id: UUID
    country_code: str
    city: str
    accommodation: str
    start_date: date
    end_date: date
    lat: float | None
    lng: float | None


class StayList(ApiModel):
    items: list[StayRead]
