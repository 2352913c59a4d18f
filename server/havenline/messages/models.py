from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    FetchedValue,
    ForeignKey,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import Base, ClientReference, InsertTime, PrimaryKey, UserReference

# Bounds the size of a NOTIFY payload and excludes its separator, the comma.
MESSAGE_ID_PATTERN = r"^[A-Za-z0-9_.:-]{1,100}$"


class ThreadKind(StrEnum):
    ALERT = "alert"
    WARNING = "warning"
    CONVERSATION = "conversation"


class SenderRole(StrEnum):
    TRAVELLER = "traveller"
    OFFICER = "officer"
    SYSTEM = "system"


class Severity(StrEnum):
    INFO = "info"
    WARNING = "warning"
    CRITICAL = "critical"


class Thread(Base):
    """A conversation between one traveller and the staff responsible for them."""

    __tablename__ = "threads"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    client_id: Mapped[ClientReference]
    kind: Mapped[ThreadKind]
    created_at: Mapped[InsertTime]


class Message(Base):
    """A trigger sets `user_id` and `sequence`, also for a row that a console inserts with SQL."""

    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint(f"id ~ '{MESSAGE_ID_PATTERN}'", name="id_format"),
        UniqueConstraint("user_id", "sequence"),
        Index(None, "thread_id", "sequence"),
    )

    id: Mapped[str] = mapped_column(primary_key=True, server_default=text("gen_random_uuid()"))
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(server_default=FetchedValue())
    sequence: Mapped[int] = mapped_column(BigInteger, server_default=FetchedValue())
    sender_role: Mapped[SenderRole]
    sender_name: Mapped[str | None]
    body: Mapped[str]
    severity: Mapped[Severity] = mapped_column(server_default=Severity.INFO.value)
    sent_at: Mapped[InsertTime]
    read_at: Mapped[datetime | None]


class MessageCounter(Base):
    """The last `Message.sequence` of a traveller.

    Its row lock makes a traveller's messages commit in sequence order, so the `since` cursor skips
    none. It is separate from `users`, so that raising an alert never waits for that lock.
    """

    __tablename__ = "message_counters"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    last_sequence: Mapped[int] = mapped_column(BigInteger)
