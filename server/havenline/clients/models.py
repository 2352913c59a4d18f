from enum import StrEnum

from sqlalchemy import true
from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import Base, PrimaryKey


class FeatureFlag(StrEnum):
    CHECK_IN_TIMER = "check_in_timer"
    AREA_WARNINGS = "area_warnings"
    ALERT_SELF_TEST = "alert_self_test"


class ClientCompany(Base):
    __tablename__ = "client_companies"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    email_domains: Mapped[list[str]]
    hotline_number: Mapped[str]
    sms_number: Mapped[str | None]
    feature_flags: Mapped[list[str]] = mapped_column(server_default="{}")
    webhook_url: Mapped[str | None]
    webhook_secret: Mapped[str | None]
    active: Mapped[bool] = mapped_column(server_default=true())
