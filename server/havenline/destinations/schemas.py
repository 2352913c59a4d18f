from datetime import datetime

from havenline.core.schemas import ApiModel, PhoneNumber, RequiredShortText


class EmergencyNumber(ApiModel):
    label: RequiredShortText
    number: PhoneNumber


class CountrySummary(ApiModel):
    """`level` is null for a country that has no assessment."""

    country_code: str
    level: int | None = None
    emergency_numbers: tuple[EmergencyNumber, ...] = ()


class CountryList(ApiModel):
    items: list[CountrySummary]


class SectionRead(ApiModel):
    """`body` is Markdown."""

    title: str
    body: str


class RiskRead(ApiModel):
    country_code: str
    level: int
    summary: str
    sections: list[SectionRead]
    emergency_numbers: list[EmergencyNumber]
    updated_at: datetime


class AdviceRead(ApiModel):
    """`warnings` are the publisher's headline statements against travel."""

    country_code: str
    parts: list[SectionRead]
    publisher: str | None
    source_url: str | None
    attribution: str | None
    warnings: list[str]
    latest_change: str | None
    public_updated_at: datetime
    fetched_at: datetime
