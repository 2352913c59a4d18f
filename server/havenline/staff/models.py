from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import Base, ClientReference, InsertTime, PrimaryKey


class StaffRole(StrEnum):
    OFFICER = "officer"
    OPERATOR = "operator"


class StaffMember(Base):
    """An officer acts for one client. An operator has no client and acts across all of them."""

    __tablename__ = "staff_members"
    __table_args__ = (
        CheckConstraint("(role = 'officer') = (client_id IS NOT NULL)", name="officer_has_client"),
    )

    id: Mapped[PrimaryKey]
    role: Mapped[StaffRole]
    client_id: Mapped[ClientReference | None] = mapped_column(index=True)
    name: Mapped[str]
    email: Mapped[str]
    token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[InsertTime]
    revoked_at: Mapped[datetime | None]
