from datetime import datetime
from typing import Annotated

from pydantic import ConfigDict, Field, StringConstraints

from havenline.core.schemas import (
    WITHOUT_NUL,
    ApiModel,
    CountryCode,
    LongText,
    PhoneNumber,
    RequiredLongText,
    RequiredShortText,
    RiskLevel,
    Timestamp,
)

MAX_BODY_LENGTH = 200_000
MAX_SECTION_COUNT = 30

BodyText = Annotated[str, StringConstraints(max_length=MAX_BODY_LENGTH), WITHOUT_NUL]
WebUrl = Annotated[str, StringConstraints(pattern=r"^https?://\S+$", max_length=2000), WITHOUT_NUL]
AdviceSlug = Annotated[str, StringConstraints(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=100)]


class EmergencyNumber(ApiModel):
    # A console can write any value with SQL, and one country must not fail the list of all.
    model_config = ConfigDict(coerce_numbers_to_str=True)

    label: str
    number: str


class EmergencyNumberWrite(ApiModel):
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


class SectionWrite(ApiModel):
    title: RequiredShortText
    body: BodyText


SectionList = Annotated[list[SectionWrite], Field(max_length=MAX_SECTION_COUNT)]


class RiskRead(ApiModel):
    country_code: str
    level: int
    summary: str
    sections: list[SectionRead]
    emergency_numbers: list[EmergencyNumber]
    updated_at: datetime


class RiskWrite(ApiModel):
    """`summary` and the sections are Markdown. `updatedAt` defaults to the last change."""

    country_code: CountryCode | None = None
    level: RiskLevel
    summary: RequiredLongText
    sections: SectionList
    emergency_numbers: Annotated[list[EmergencyNumberWrite], Field(max_length=12)]
    updated_at: Timestamp | None = None


class RiskRecord(RiskWrite):
    country_code: CountryCode


class AdviceRead(ApiModel):
    """`warnings` are the publisher's headline statements against travel."""

    country_code: str
    parts: list[SectionRead]
    publisher: str | None
    source_url: str | None
    map_url: str | None
    attribution: str | None
    warnings: list[str]
    latest_change: str | None
    public_updated_at: datetime
    fetched_at: datetime


class StaffAdviceRead(AdviceRead):
    is_withdrawn: bool


class AdviceWrite(ApiModel):
    """A part is Markdown or HTML. Relative links in HTML resolve against `sourceUrl`."""

    country_code: CountryCode | None = None
    parts: SectionList
    public_updated_at: Timestamp
    publisher: RequiredShortText | None = None
    source_url: WebUrl | None = None
    map_url: WebUrl | None = None
    attribution: LongText | None = None
    warnings: Annotated[tuple[RequiredLongText, ...], Field(max_length=10)] = ()
    latest_change: LongText | None = None
    is_withdrawn: bool = False


class AdviceRecord(AdviceWrite):
    """Advice whose parts have been converted to Markdown."""

    country_code: CountryCode


class AdviceSourceWrite(ApiModel):
    slug: AdviceSlug


class AdviceSourceRead(ApiModel):
    """`lastError` is null if the attempt at `lastAttemptAt` succeeded."""

    country_code: str
    slug: str
    last_attempt_at: datetime | None
    last_error: str | None


class AdviceSourceList(ApiModel):
    items: list[AdviceSourceRead]
