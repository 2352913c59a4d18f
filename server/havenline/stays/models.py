from datetime import date

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import Base, PrimaryKey, UserReference


class Stay(Base):
    __tablename__ = "stays"
    __table_args__ = (
        CheckConstraint("end_date >= start_date", name="date_order"),
        Index(None, "country_code", "end_date"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    country_code: Mapped[str]
    city: Mapped[str]
    accommodation: Mapped[str] = mapped_column(server_default="")
    start_date: Mapped[date]
    end_date: Mapped[date]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
