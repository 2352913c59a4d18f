from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from havenline.core.schemas import (
    ApiModel,
    CountryCode,
    RequiredLongText,
    RequiredShortText,
    Timestamp,
)
from havenline.messages.models import Severity
from havenline.messages.schemas import StaffThreadList

MAX_USER_ID_COUNT = 10_000


class Audience(ApiModel):
    """Exactly one field is set."""

    country_code: CountryCode | None = None
    area_id: UUID | None = None
    user_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_USER_ID_COUNT)] | None = None

    @model_validator(mode="after")
    def require_one_field(self) -> Self:
        if sum(value is not None for _name, value in self) != 1:
            raise ValueError("must have exactly one of countryCode, areaId and userIds")
        return self


class WarningCreate(ApiModel):
    id: UUID
    title: RequiredShortText
    body: RequiredLongText
    severity: Severity
    audience: Audience
    expires_at: Timestamp | None = None


class WarningClose(ApiModel):
    """`body` replaces the standard text of the all-clear."""

    body: RequiredLongText | None = None


class WarningRead(ApiModel):
    """`clientId` is null for an operator's warning."""

    id: UUID
    client_id: UUID | None
    sender_name: str
    title: str
    body: str
    severity: Severity
    country_code: str | None
    area_id: UUID | None
    created_at: datetime
    expires_at: datetime | None
    closed_at: datetime | None


class WarningList(ApiModel):
    items: list[WarningRead]
    next_cursor: str | None


class ResponseCounts(ApiModel):
    """The number of recipients with each `ResponseStatus`."""

    safe: int = 0
    needs_help: int = 0
    replied: int = 0
    unanswered: int = 0
    not_reached: int = 0


class WarningDetail(WarningRead):
    """An officer sees the recipients of their own client only."""

    counts: ResponseCounts
    recipients: StaffThreadList


class SentWarning(WarningRead):
    recipient_count: int
