from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import Base, InsertTime, PrimaryKey, UserReference


class LocationReason(StrEnum):
    TRACKING = "tracking"
    EMERGENCY = "emergency"


class AccessContext(StrEnum):
    ALERT = "alert"


class LocationPoint(Base):
    __tablename__ = "location_points"
    __table_args__ = (Index(None, "user_id", "recorded_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    recorded_at: Mapped[datetime]
    reason: Mapped[LocationReason]


class LocationAccess(Base):
    """One read of a traveller's position by a staff member."""

    __tablename__ = "location_accesses"
    __table_args__ = (Index(None, "user_id", "accessed_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_members.id"))
    context: Mapped[AccessContext]
    accessed_at: Mapped[InsertTime]
