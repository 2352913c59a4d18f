from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import Base, PrimaryKey, UserReference

RETENTION_PERIOD = timedelta(days=30)


class LocationReason(StrEnum):
    TRACKING = "tracking"
    EMERGENCY = "emergency"


class AccessContext(StrEnum):
    ALERT = "alert"
    WEBHOOK = "webhook"
    TRAVELLER_LIST = "traveller_list"
    HISTORY = "history"
    WARNING = "warning"


class PositionColumns:
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    country_code: Mapped[str | None]
    recorded_at: Mapped[datetime]
    reason: Mapped[LocationReason]


class LocationPoint(PositionColumns, Base):
    """`recorded_at` is corrected to the server's clock."""

    __tablename__ = "location_points"
    __table_args__ = (Index(None, "user_id", "recorded_at"), Index(None, "recorded_at"))

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]


class LatestPosition(PositionColumns, Base):
    """A copy of each traveller's newest point, written by a trigger and deleted with the point."""

    __tablename__ = "latest_positions"
    __table_args__ = (Index(None, "country_code"),)

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(
        ForeignKey("location_points.id", ondelete="CASCADE"), index=True
    )


class TrackingChange(Base):
    """A change of the tracking switch. Without `has_device_time`, `changed_at` is its arrival."""

    __tablename__ = "tracking_changes"

    id: Mapped[PrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UserReference] = mapped_column(index=True)
    is_enabled: Mapped[bool]
    changed_at: Mapped[datetime] = mapped_column(index=True)
    has_device_time: Mapped[bool]


class HistoryDeletion(Base):
    """The last time a traveller deleted their history. Older points are refused."""

    __tablename__ = "history_deletions"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    deleted_at: Mapped[datetime]


class LocationAccess(Base):
    """The reads of a traveller's position by one reader, in one context and one clock hour.

    `staff_id` is null for deliveries to the client's webhook.
    """

    __tablename__ = "location_accesses"
    __table_args__ = (
        UniqueConstraint(
            "user_id", "hour_start", "staff_id", "context", postgresql_nulls_not_distinct=True
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_members.id"))
    context: Mapped[AccessContext]
    hour_start: Mapped[datetime] = mapped_column(index=True)
    first_read_at: Mapped[datetime]
    last_read_at: Mapped[datetime]
    read_count: Mapped[int] = mapped_column(server_default="1")
