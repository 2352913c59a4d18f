from datetime import datetime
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


class OfficialAdvice(Base):
    """The last good copy of a publisher's advice. A withdrawn copy is stored but not served."""

    __tablename__ = "official_advices"

    country_code: Mapped[str] = mapped_column(primary_key=True)
    parts: Mapped[list[dict[str, Any]]] = mapped_column(server_default="[]")
    publisher: Mapped[str | None]
    source_url: Mapped[str | None]
    map_url: Mapped[str | None]
    attribution: Mapped[str | None]
    warnings: Mapped[list[str]] = mapped_column(server_default="{}")
    latest_change: Mapped[str | None]
    is_withdrawn: Mapped[bool] = mapped_column(server_default="false")
    public_updated_at: Mapped[datetime]
    fetched_at: Mapped[InsertTime]


class AdviceSource(Base):
    """The worker refreshes the country's advice from OFFICIAL_ADVICE_BASE_URL/`slug`."""

    __tablename__ = "advice_sources"

    country_code: Mapped[str] = mapped_column(primary_key=True)
    slug: Mapped[str]
    last_attempt_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
