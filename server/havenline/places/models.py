from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import (
    ARE_COORDINATES_VALID,
    Base,
    ClientReference,
    InsertTime,
    PrimaryKey,
)

# A ring of [lat, lng] vertices.
Ring = list[list[float]]


class PlaceType(StrEnum):
    HOSPITAL = "hospital"
    OFFICE = "office"
    HOTEL = "hotel"
    EMBASSY = "embassy"
    OTHER = "other"


class PlaceSource(StrEnum):
    PROVIDER = "provider"
    COMPANY = "company"


class Place(Base):
    """A place without a `client_id` is visible to the travellers of every client."""

    __tablename__ = "places"
    __table_args__ = (
        CheckConstraint("source = 'provider' OR client_id IS NOT NULL", name="company_has_client"),
        CheckConstraint(ARE_COORDINATES_VALID, name="position_range"),
        Index(None, "created_at", "id"),
        Index(None, "client_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    client_id: Mapped[ClientReference | None]
    country_code: Mapped[str] = mapped_column(index=True)
    type: Mapped[PlaceType]
    source: Mapped[PlaceSource]
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    address_text: Mapped[str] = mapped_column(server_default="")
    phone: Mapped[str | None]
    notes: Mapped[str | None]
    created_at: Mapped[InsertTime]


class SecurityArea(Base):
    __tablename__ = "security_areas"
    __table_args__ = (
        CheckConstraint("level BETWEEN 1 AND 5", name="level_range"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    country_code: Mapped[str] = mapped_column(index=True)
    level: Mapped[int]
    label: Mapped[str]
    polygon: Mapped[Ring] = mapped_column(JSONB)
    holes: Mapped[list[Ring]] = mapped_column(JSONB, server_default="[]")
    valid_until: Mapped[datetime | None]
    created_at: Mapped[InsertTime]
