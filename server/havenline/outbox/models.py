from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import Base, InsertTime


class OutboxQueue(StrEnum):
    """Each queue has its own consumers, so bulk mail or a slow webhook never delays an alert."""

    ALERT = "alert"
    WARNING = "warning"
    WEBHOOK = "webhook"
    INTERACTIVE = "interactive"
    BULK = "bulk"


class OutboxEntry(Base):
    """An undelivered mail or webhook. The row is deleted once it is delivered or expired."""

    __tablename__ = "outbox_entries"
    __table_args__ = (Index(None, "queue", "next_attempt_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    queue: Mapped[OutboxQueue]
    task_name: Mapped[str]
    payload: Mapped[dict[str, Any]]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[InsertTime]
    next_attempt_at: Mapped[InsertTime]
    expires_at: Mapped[datetime]
