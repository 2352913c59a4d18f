from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from havenline.core.schemas import (
    ApiModel,
    CountryCode,
    Latitude,
    Longitude,
    LongText,
    PhoneNumber,
    RequiredShortText,
    RiskLevel,
    Timestamp,
)
from havenline.places.geometry import MAX_AREA_VERTEX_COUNT, validate_area_shape
from havenline.places.models import PlaceSource, PlaceType, Ring


def validate_vertices(ring: Ring) -> Ring:
    for index, vertex in enumerate(ring):
        if len(vertex) != 2 or abs(vertex[0]) > 90 or abs(vertex[1]) > 180:
            raise ValueError(
                f"vertex {index} must be a latitude from -90 to 90 and a longitude from -180 to 180"
            )
    return ring


ValidRing = Annotated[
    Ring, Field(min_length=3, max_length=MAX_AREA_VERTEX_COUNT), AfterValidator(validate_vertices)
]


class PlaceWrite(ApiModel):
    country_code: CountryCode
    type: PlaceType
    name: RequiredShortText
    lat: Latitude
    lng: Longitude
    address_text: LongText = ""
    phone: PhoneNumber | None = None
    notes: LongText | None = None


class PlaceCreate(PlaceWrite):
    """`clientId` defaults to an officer's client. A place without one is visible to every client.

    `source` defaults to company for a place with a client. An officer's value is ignored.
    """

    id: UUID | None = None
    client_id: UUID | None = None
    source: PlaceSource | None = None


class PlaceUpdate(ApiModel):
    country_code: CountryCode | None = None
    type: PlaceType | None = None
    name: RequiredShortText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    address_text: LongText | None = None
    phone: PhoneNumber | None = None
    notes: LongText | None = None


class PlaceRead(ApiModel):
    id: UUID
    client_id: UUID | None
    country_code: str
    type: PlaceType
    source: PlaceSource
    name: str
    lat: float
    lng: float
    address_text: str
    phone: str | None
    notes: str | None


class PlaceList(ApiModel):
    items: list[PlaceRead]


class StaffPlaceList(PlaceList):
    next_cursor: str | None


class AreaWrite(ApiModel):
    """Vertices are [lat, lng]. Each edge takes the shorter way, across the antimeridian too."""

    country_code: CountryCode
    level: RiskLevel
    label: RequiredShortText
    polygon: ValidRing
    holes: list[ValidRing] = Field(default_factory=list)
    valid_until: Timestamp | None = None

    @model_validator(mode="after")
    def validate_shape(self) -> Self:
        validate_area_shape(self)
        return self


class AreaCreate(AreaWrite):
    id: UUID | None = None


class AreaUpdate(ApiModel):
    country_code: CountryCode | None = None
    level: RiskLevel | None = None
    label: RequiredShortText | None = None
    polygon: ValidRing | None = None
    holes: list[ValidRing] | None = None
    valid_until: Timestamp | None = None


class AreaRead(ApiModel):
    """`polygon` is the outer ring and `holes` the inner rings, all as [lat, lng] vertices."""

    id: UUID
    country_code: str
    level: int
    label: str
    polygon: Ring
    holes: list[Ring]
    valid_until: datetime | None


class AreaList(ApiModel):
    items: list[AreaRead]


class StaffAreaList(AreaList):
    next_cursor: str | None
