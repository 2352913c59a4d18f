from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints

from havenline.core.schemas import ApiModel, RequiredLongText
from havenline.messages.models import (
    MAX_MESSAGE_ID_LENGTH,
    MESSAGE_ID_PATTERN,
    MessageKind,
    SenderRole,
    Severity,
    ThreadKind,
)

MessageId = Annotated[
    str, StringConstraints(pattern=MESSAGE_ID_PATTERN, max_length=MAX_MESSAGE_ID_LENGTH)
]
SequenceNumber = Annotated[int, Field(ge=0, le=2**53)]
# A client that has no cursor yet can send an empty `since`.
SinceCursor = Annotated[SequenceNumber, BeforeValidator(lambda value: value or 0)]


class MessageCreate(ApiModel):
    """Without `threadId`, the message goes to the traveller's conversation with their team.

    `answeredSequence` is the newest message that the traveller had seen, so that a reply that was
    queued offline does not answer a later warning. Without it, the message answers all before it.
    """

    id: MessageId
    thread_id: UUID | None = None
    body: RequiredLongText
    kind: Literal["text", "safe", "needs_help"] = "text"
    answered_sequence: SequenceNumber | None = None


class StaffMessageCreate(ApiModel):
    id: MessageId
    body: RequiredLongText
    severity: Severity = Severity.INFO


class MessageRead(ApiModel):
    """`title` and `expiresAt` are those of the thread's warning."""

    id: str
    thread_id: UUID
    thread_kind: ThreadKind
    title: str | None
    expires_at: datetime | None
    sequence: int
    kind: MessageKind
    sender_role: SenderRole
    sender_name: str | None
    body: str
    severity: Severity
    answered_sequence: int | None
    sent_at: datetime
    received_at: datetime | None
    read_at: datetime | None


class MessageList(ApiModel):
    """Oldest first. Pass `nextCursor` as `since` to continue."""

    items: list[MessageRead]
    next_cursor: str
    has_more: bool


class MessageReceipt(ApiModel):
    """Applies to every message up to and including `sequence`."""

    sequence: SequenceNumber


class ResponseStatus(StrEnum):
    SAFE = "safe"
    NEEDS_HELP = "needs_help"
    REPLIED = "replied"
    UNANSWERED = "unanswered"
    NOT_REACHED = "not_reached"


class StaffThreadRead(ApiModel):
    id: UUID
    kind: ThreadKind
    client_id: UUID
    user_id: UUID
    traveller_name: str
    traveller_mobile: str | None
    warning_id: UUID | None
    title: str | None
    status: ResponseStatus
    last_message_at: datetime
    last_message_body: str | None


class StaffThreadList(ApiModel):
    items: list[StaffThreadRead]
    next_cursor: str | None
