from datetime import datetime
from uuid import UUID

from havenline.core.schemas import ApiModel
from havenline.places.models import PlaceSource, PlaceType, Ring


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
