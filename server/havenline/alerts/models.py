from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import (
    ARE_COORDINATES_VALID,
    Base,
    ClientReference,
    InsertTime,
    PrimaryKey,
)


class AlertState(StrEnum):
    SENT = "sent"
    ACKNOWLEDGED = "acknowledged"
    CANCELLED = "cancelled"
    RESOLVED = "resolved"


OPEN_STATES = (AlertState.SENT, AlertState.ACKNOWLEDGED)


class AlertKind(StrEnum):
    EMERGENCY = "emergency"
    MISSED_CHECK_IN = "missed_check_in"


class AlertEventType(StrEnum):
    RAISED = "raised"
    NOTIFIED = "notified"
    NOTIFICATION_FAILED = "notification_failed"
    REMINDED = "reminded"
    ESCALATED = "escalated"
    ACKNOWLEDGED = "acknowledged"
    CANCEL_REQUESTED = "cancel_requested"
    SAFE_REPORTED = "safe_reported"
    SIGNED_IN_ELSEWHERE = "signed_in_elsewhere"
    UNREGISTERED = "unregistered"
    CHECKED_IN_LATE = "checked_in_late"
    CANCELLED = "cancelled"
    RESOLVED = "resolved"


class EmergencyAlert(Base):
    """`created_at` and `cancelled_at` are device times. All other times are the server's.

    `user_id` and `thread_id` become null when the traveller's data is erased.
    """

    __tablename__ = "emergency_alerts"
    __table_args__ = (
        CheckConstraint(
            f"{ARE_COORDINATES_VALID} AND abs(accuracy_m) < 'Infinity'", name="position_range"
        ),
        Index(None, "user_id", "received_at"),
        Index(None, "client_id", "received_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    client_id: Mapped[ClientReference]
    thread_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("threads.id", ondelete="SET NULL"), unique=True
    )
    kind: Mapped[AlertKind] = mapped_column(server_default=AlertKind.EMERGENCY.value)
    state: Mapped[AlertState] = mapped_column(server_default=AlertState.SENT.value)
    note: Mapped[str | None]

    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    position_recorded_at: Mapped[datetime | None]
    stay_city: Mapped[str | None]
    stay_country_code: Mapped[str | None]

    created_at: Mapped[datetime]
    received_at: Mapped[InsertTime] = mapped_column(index=True)
    acknowledged_at: Mapped[datetime | None]
    acknowledged_by_name: Mapped[str | None]
    cancelled_at: Mapped[datetime | None]
    cancel_requested_at: Mapped[datetime | None]
    safe_reported_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]

    escalation_count: Mapped[int] = mapped_column(server_default="0")
    next_escalation_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def is_open(self) -> bool:
        return self.state in OPEN_STATES


# The states are SQL literals, because PostgreSQL cannot match bound parameters to a partial index.
IS_OPEN_ALERT = EmergencyAlert.state.in_([literal_column(f"'{state}'") for state in OPEN_STATES])
Index("ix_emergency_alerts_open", EmergencyAlert.user_id, postgresql_where=IS_OPEN_ALERT)
Index(
    "ix_emergency_alerts_open_by_client",
    EmergencyAlert.client_id,
    EmergencyAlert.received_at,
    postgresql_where=IS_OPEN_ALERT,
)


class AlertEvent(Base):
    """An entry of an alert's timeline. `staff_name` is who acted, or who was notified."""

    __tablename__ = "alert_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    alert_id: Mapped[UUID] = mapped_column(
        ForeignKey("emergency_alerts.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[AlertEventType]
    staff_name: Mapped[str | None]
    occurred_at: Mapped[InsertTime]
