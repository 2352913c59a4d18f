from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from havenline.core.schemas import ApiModel, RequiredLongText
from havenline.messages.models import MESSAGE_ID_PATTERN, SenderRole, Severity

MessageId = Annotated[str, StringConstraints(pattern=MESSAGE_ID_PATTERN)]


class MessageCreate(ApiModel):
    id: MessageId
    thread_id: UUID
    body: RequiredLongText


class StaffMessageCreate(ApiModel):
    id: MessageId
    body: RequiredLongText
    severity: Severity = Severity.INFO


class MessageRead(ApiModel):
    id: str
    thread_id: UUID
    sequence: int
    sender_role: SenderRole
    sender_name: str | None
    body: str
    severity: Severity
    sent_at: datetime
    read_at: datetime | None


class MessageList(ApiModel):
    """Oldest first. Pass `nextCursor` as `since` to continue."""

    items: list[MessageRead]
    next_cursor: str
    has_more: bool
