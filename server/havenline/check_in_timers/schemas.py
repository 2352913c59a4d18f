from datetime import datetime
from uuid import UUID

from pydantic import Field

from havenline.check_in_timers.models import CheckInTimerState
from havenline.core.clock import get_current_time
from havenline.core.schemas import ApiModel, LongText, Timestamp


class CheckInTimerCreate(ApiModel):
    id: UUID
    due_at: Timestamp
    note: LongText | None = None
    sent_at: Timestamp | None = Field(
        default=None,
        description="The device time of the request. With it, dueAt is a device time too.",
    )


class CheckInTimerExtension(ApiModel):
    due_at: Timestamp = Field(description="The new deadline, by the server's clock.")


class CheckInTimerRead(ApiModel):
    id: UUID
    state: CheckInTimerState
    due_at: datetime
    note: str | None
    created_at: datetime
    checked_in_at: datetime | None
    alert_id: UUID | None
    server_time: datetime = Field(
        default_factory=get_current_time,
        description="Lets a device with a wrong clock calculate the remaining time.",
    )


class CheckInTimerList(ApiModel):
    items: list[CheckInTimerRead]
