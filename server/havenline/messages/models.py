from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    FetchedValue,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    and_,
    func,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import Base, ClientReference, InsertTime, PrimaryKey, UserReference

# Bounds the size of a NOTIFY payload and excludes its separator, the comma.
MESSAGE_ID_PATTERN = r"^[A-Za-z0-9_.:-]+$"
MAX_MESSAGE_ID_LENGTH = 100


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


class MessageKind(StrEnum):
    TEXT = "text"
    WARNING = "warning"
    REMINDER = "reminder"
    ALL_CLEAR = "all_clear"
    SAFE = "safe"
    NEEDS_HELP = "needs_help"


class Thread(Base):
    """The messages between one traveller and the staff responsible for them.

    A traveller has at most one thread of kind `conversation`, and its `id` is the traveller's id.
    """

    __tablename__ = "threads"
    __table_args__ = (
        UniqueConstraint("user_id", "warning_id"),
        Index(None, "client_id", "last_message_at", "id"),
        Index(None, "last_message_at", "id"),
        Index(
            "ix_threads_without_warning",
            *("last_message_at", "id"),
            postgresql_where=text("warning_id IS NULL"),
        ),
        Index(
            "ix_threads_with_warning",
            *("warning_id", "last_message_at", "id"),
            postgresql_where=text("warning_id IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    client_id: Mapped[ClientReference]
    kind: Mapped[ThreadKind]
    warning_id: Mapped[UUID | None] = mapped_column(ForeignKey("warnings.id", ondelete="CASCADE"))
    created_at: Mapped[InsertTime]
    # Kept current by a trigger on `messages`.
    last_message_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The traveller's latest quick reply, or `text` if they only wrote. A trigger on `messages`
    # resets it when an officer warns again.
    reply_kind: Mapped[MessageKind | None]


class Message(Base):
    """A trigger sets `user_id` and `sequence`, also for a row that a console inserts with SQL.

    Only a broadcast provides both itself, from the SQL function that the trigger calls.
    """

    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint(
            f"id ~ '{MESSAGE_ID_PATTERN}' AND length(id) <= {MAX_MESSAGE_ID_LENGTH}",
            name="id_format",
        ),
        UniqueConstraint("user_id", "sequence"),
        Index(None, "thread_id", "sequence"),
    )

    id: Mapped[str] = mapped_column(
        Text(collation="C"), primary_key=True, server_default=text("gen_random_uuid()")
    )
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(server_default=FetchedValue())
    sequence: Mapped[int] = mapped_column(BigInteger, server_default=FetchedValue())
    kind: Mapped[MessageKind] = mapped_column(server_default=MessageKind.TEXT.value)
    sender_role: Mapped[SenderRole]
    sender_name: Mapped[str | None]
    body: Mapped[str]
    severity: Mapped[Severity] = mapped_column(server_default=Severity.INFO.value)
    sent_at: Mapped[InsertTime]
    # A traveller's message answers the messages of its thread up to this sequence number.
    answered_sequence: Mapped[int | None] = mapped_column(BigInteger)
    # When the traveller's phone confirmed receipt.
    received_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
    mail_queued_at: Mapped[datetime | None]


# The severity is an SQL literal, because PostgreSQL cannot match a parameter to a partial index.
NEEDS_FALLBACK_MAIL = and_(
    Message.severity == literal_column("'critical'"),
    Message.received_at.is_(None),
    Message.mail_queued_at.is_(None),
)
Index("ix_messages_fallback_mail", Message.sent_at, postgresql_where=NEEDS_FALLBACK_MAIL)
AWAITS_RECEIPT = and_(Message.severity != literal_column("'info'"), Message.received_at.is_(None))
Index(
    "ix_messages_awaiting_receipt",
    Message.thread_id,
    Message.sent_at,
    postgresql_where=AWAITS_RECEIPT,
)


class MessageCounter(Base):
    """The last `Message.sequence` of a traveller.

    Its row lock makes a traveller's messages commit in sequence order, so the `since` cursor skips
    none. It is separate from `users`, so that raising an alert never waits for that lock.
    """

    __tablename__ = "message_counters"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    last_sequence: Mapped[int] = mapped_column(BigInteger)
