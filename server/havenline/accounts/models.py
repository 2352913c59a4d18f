from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    Identity,
    Index,
    UniqueConstraint,
    exists,
    false,
    func,
    text,
    true,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, column_property, mapped_column

from havenline.alerts.models import IS_OPEN_ALERT, EmergencyAlert
from havenline.core.clock import get_current_time
from havenline.core.database import Base, ClientReference, InsertTime, PrimaryKey, UserReference


class User(Base):
    __tablename__ = "users"
    __table_args__ = (Index(None, "client_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(
        primary_key=True, default=uuid4, server_default=func.gen_random_uuid()
    )
    client_id: Mapped[ClientReference]
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str | None]
    mobile: Mapped[str | None]
    home_country: Mapped[str | None]
    emergency_contact_name: Mapped[str | None]
    emergency_contact_phone: Mapped[str | None]
    push_token: Mapped[str | None]
    active: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[InsertTime] = mapped_column(index=True)
    unregistered_at: Mapped[datetime | None] = mapped_column(index=True)

    # The traveller's own switch. An open alert enables tracking without changing it, so tracking
    # returns to this value when the last alert closes. Consoles depend on the column name.
    tracking_opt_in: Mapped[bool] = mapped_column("tracking_enabled", server_default=false())
    has_open_alert: Mapped[bool] = column_property(
        exists()
        .where(EmergencyAlert.user_id == id, IS_OPEN_ALERT)
        .correlate_except(EmergencyAlert),
        expire_on_flush=False,
    )

    @hybrid_property
    def tracking_enabled(self) -> bool:
        # Unlike `or`, `|` also works when this is evaluated as an SQL expression.
        return self.tracking_opt_in | self.has_open_alert


# The arguments are SQL literals, because PostgreSQL cannot match bound parameters to an index.
USER_EMAIL_DOMAIN = func.split_part(User.email, text("'@'"), text("2"))
Index("ix_users_email_domain", USER_EMAIL_DOMAIN, User.client_id)


class UserSession(Base):
    """A signed-in phone. Deleting the row revokes its tokens and closes its sockets."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    created_at: Mapped[InsertTime]
    # Set by a later sign-in. The session then lasts only while the user has an open alert.
    superseded_at: Mapped[datetime | None] = mapped_column(index=True)


class InvitationStatus(StrEnum):
    VALID = "valid"
    EXPIRED = "expired"
    USED = "used"


class Invitation(Base):
    __tablename__ = "invitations"

    id: Mapped[PrimaryKey]
    client_id: Mapped[ClientReference]
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    used_at: Mapped[datetime | None]

    @property
    def status(self) -> InvitationStatus:
        if self.used_at is not None:
            return InvitationStatus.USED
        if self.expires_at <= get_current_time():
            return InvitationStatus.EXPIRED
        return InvitationStatus.VALID


class OneTimeCode(Base):
    """A mailed code. Only the caller that `requester_key` names can guess or replace it."""

    __tablename__ = "one_time_codes"
    __table_args__ = (UniqueConstraint("email", "requester_key"),)

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    requester_key: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthEventType(StrEnum):
    CODE_SENT = "code_sent"
    GUESS_FAILED = "guess_failed"


class AuthEvent(Base):
    """Counted by the rate limits. `subject` is a sign-in's address or an invitation's id."""

    __tablename__ = "auth_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    subject: Mapped[str] = mapped_column(index=True)
    source: Mapped[str]
    type: Mapped[AuthEventType]
    occurred_at: Mapped[InsertTime] = mapped_column(index=True)
