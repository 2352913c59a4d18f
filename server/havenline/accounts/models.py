from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, false, func, true
from sqlalchemy.orm import Mapped, column_property, mapped_column

from havenline.alerts.models import IS_OPEN_ALERT, EmergencyAlert
from havenline.core.database import Base, ClientReference, InsertTime, PrimaryKey, UserReference


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(
        primary_key=True, default=uuid4, server_default=func.gen_random_uuid()
    )
    client_id: Mapped[ClientReference] = mapped_column(index=True)
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str | None]
    mobile: Mapped[str | None]
    home_country: Mapped[str | None]
    emergency_contact_name: Mapped[str | None]
    emergency_contact_phone: Mapped[str | None]
    push_token: Mapped[str | None]
    active: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[InsertTime]
    unregistered_at: Mapped[datetime | None]

    # The traveller's own switch. An open alert enables tracking without changing it, so tracking
    # returns to this value when the last alert closes.
    tracking_opt_in: Mapped[bool] = mapped_column(server_default=false())
    has_open_alert: Mapped[bool] = column_property(
        exists()
        .where(EmergencyAlert.user_id == id, IS_OPEN_ALERT)
        .correlate_except(EmergencyAlert),
        expire_on_flush=False,
    )

    @property
    def tracking_enabled(self) -> bool:
        return self.tracking_opt_in or self.has_open_alert

    @property
    def display_name(self) -> str:
        return self.name or self.email


class UserSession(Base):
    """A signed-in phone. Deleting the row revokes its tokens and closes its sockets."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    created_at: Mapped[InsertTime]
