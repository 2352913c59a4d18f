from typing import Any

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import Base, InsertTime


class CountryRisk(Base):
    __tablename__ = "country_risks"
    __table_args__ = (CheckConstraint("level BETWEEN 1 AND 5", name="level_range"),)

    country_code: Mapped[str] = mapped_column(primary_key=True)
    level: Mapped[int]
    summary: Mapped[str]
    sections: Mapped[list[dict[str, Any]]] = mapped_column(server_default="[]")
    emergency_numbers: Mapped[list[dict[str, Any]]] = mapped_column(server_default="[]")
    updated_at: Mapped[InsertTime]
