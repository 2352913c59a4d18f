from datetime import date
from uuid import UUID

from havenline.core.schemas import ApiModel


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
