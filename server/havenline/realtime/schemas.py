"""WebSocket frames. They are exported in the OpenAPI file, so the app's types are generated."""

from typing import Annotated, Literal

from pydantic import Field, RootModel

from havenline.alerts.schemas import AlertRead
from havenline.core.schemas import ApiModel, ErrorResponse, LongText
from havenline.messages.models import Severity
from havenline.messages.schemas import MessageCreate, MessageRead
from havenline.warnings.schemas import WarningRead


class EmptyData(ApiModel):
    pass


class Credentials(ApiModel):
    token: LongText


class AuthenticateFrame(ApiModel):
    event: Literal["authenticate"]
    data: Credentials


class PingFrame(ApiModel):
    event: Literal["ping"]


class SocketMessageCreate(MessageCreate):
    severity: Severity = Field(default=Severity.INFO, description="Applies on a staff socket only.")


class MessageSendFrame(ApiModel):
    event: Literal["message:send"]
    data: SocketMessageCreate


class ClientFrame(RootModel[AuthenticateFrame | PingFrame | MessageSendFrame]):
    root: Annotated[AuthenticateFrame | PingFrame | MessageSendFrame, Field(discriminator="event")]


class ReadyFrame(ApiModel):
    event: Literal["ready"] = "ready"
    data: EmptyData = EmptyData()


class PongFrame(ApiModel):
    event: Literal["pong"] = "pong"
    data: EmptyData = EmptyData()


class MessageNewFrame(ApiModel):
    event: Literal["message:new"] = "message:new"
    data: MessageRead


class AlertStateFrame(ApiModel):
    event: Literal["alert:state"] = "alert:state"
    data: AlertRead


class WarningStateFrame(ApiModel):
    """Sent to staff only, in place of one `message:new` per recipient."""

    event: Literal["warning:state"] = "warning:state"
    data: WarningRead


class ErrorFrame(ApiModel):
    event: Literal["error"] = "error"
    data: ErrorResponse


class ServerFrame(
    RootModel[
        ReadyFrame | PongFrame | MessageNewFrame | AlertStateFrame | WarningStateFrame | ErrorFrame
    ]
):
    pass
