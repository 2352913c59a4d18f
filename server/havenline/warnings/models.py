from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, ForeignKey, Index, Uuid, and_, or_
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.clock import get_current_time
from havenline.core.database import Base, ClientReference, InsertTime, PrimaryKey
from havenline.messages.models import Severity


class ThreatWarning(Base):
    """Each recipient has a thread. With no `country_code` or `area_id`, none is added later."""

    __tablename__ = "warnings"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("staff_members.id"))
    sender_name: Mapped[str]
    # Null for an operator's warning, which reaches the travellers of every client.
    client_id: Mapped[ClientReference | None]
    title: Mapped[str]
    body: Mapped[str]
    severity: Mapped[Severity]
    country_code: Mapped[str | None]
    area_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("security_areas.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[InsertTime]
    expires_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    # The audience's `userIds`, until the warning is delivered to all of them.
    pending_user_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid), deferred=True)


class WarningClient(Base):
    """A client whose officers see the warning: the sender's, or one with a recipient."""

    __tablename__ = "warning_clients"

    warning_id: Mapped[UUID] = mapped_column(
        ForeignKey("warnings.id", ondelete="CASCADE"), primary_key=True
    )
    client_id: Mapped[ClientReference] = mapped_column(primary_key=True, index=True)


def build_active_filter() -> ColumnElement[bool]:
    """Match the warnings that are neither closed nor expired, and an outer join's null row."""
    return and_(
        ThreatWarning.closed_at.is_(None),
        or_(ThreatWarning.expires_at.is_(None), ThreatWarning.expires_at > get_current_time()),
    )
