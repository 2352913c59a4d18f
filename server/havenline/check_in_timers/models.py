from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import Base, ClientReference, InsertTime, PrimaryKey, UserReference


class CheckInTimerState(StrEnum):
    RUNNING = "running"
    CHECKED_IN = "checked_in"
    MISSED = "missed"


class CheckInTimer(Base):
    """All times are the server's. A late check-in sets `checked_in_at` on a missed timer."""

    __tablename__ = "check_in_timers"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    client_id: Mapped[ClientReference]
    state: Mapped[CheckInTimerState] = mapped_column(server_default=CheckInTimerState.RUNNING.value)
    due_at: Mapped[datetime]
    note: Mapped[str | None]
    created_at: Mapped[InsertTime]
    checked_in_at: Mapped[datetime | None]
    alert_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("emergency_alerts.id", ondelete="SET NULL"), unique=True
    )


# The state is a SQL literal, because PostgreSQL cannot match a bound parameter to a partial index.
IS_RUNNING_TIMER = CheckInTimer.state == literal_column(f"'{CheckInTimerState.RUNNING}'")
Index("ix_check_in_timers_running_due_at", CheckInTimer.due_at, postgresql_where=IS_RUNNING_TIMER)
Index(
    "uq_check_in_timers_running_user_id",
    CheckInTimer.user_id,
    unique=True,
    postgresql_where=IS_RUNNING_TIMER,
)
