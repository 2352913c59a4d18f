from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from havenline.accounts.models import InvitationStatus
from havenline.clients.schemas import ClientRead
from havenline.core.schemas import (
    ApiModel,
    CountryCode,
    EmailAddress,
    LongText,
    PhoneNumber,
    RequiredShortText,
)
from havenline.imports.results import Rejection

MAX_INVITATIONS_PER_REQUEST = 10_000


class UserUpdate(ApiModel):
    """Omitted fields keep their values."""

    name: RequiredShortText | None = None
    mobile: PhoneNumber | None = None
    home_country: CountryCode | None = None
    emergency_contact_name: RequiredShortText | None = None
    emergency_contact_phone: PhoneNumber | None = None
    push_token: LongText | None = None
    tracking_enabled: bool | None = None


class TravellerRead(ApiModel):
    """A traveller's profile, as staff see it."""

    id: UUID
    client_id: UUID
    email: str
    name: str | None
    mobile: str | None
    home_country: str | None
    emergency_contact_name: str | None
    emergency_contact_phone: str | None
    tracking_enabled: bool
    created_at: datetime


class UserRead(TravellerRead):
    tracking_opt_in: bool
    push_token: str | None


class AccountRead(UserRead):
    client: ClientRead


class SessionRead(ApiModel):
    token: str
    user: UserRead
    client: ClientRead


class InvitationLookup(ApiModel):
    code: LongText


class InvitationRead(ApiModel):
    status: InvitationStatus
    client_name: str


class InvitationsCreate(ApiModel):
    emails: list[LongText] = Field(min_length=1, max_length=MAX_INVITATIONS_PER_REQUEST)
    client_id: UUID | None = Field(default=None, description="Required of an operator.")


class Invitee(ApiModel):
    email: EmailAddress


class InvitationResult(ApiModel):
    email: str
    status: Literal["invited", "rejected"]
    cause: str | None = None


class InvitationResultList(ApiModel):
    items: list[InvitationResult]


class InvitationImportReport(ApiModel):
    invited: list[Invitee]
    rejections: list[Rejection]


class EmailCodeCreate(ApiModel):
    """Without `invitationCode`, this is a sign-in of a registered user."""

    invitation_code: LongText | None = None
    email: EmailAddress
    requester_id: UUID | None = Field(
        default=None,
        description="A random id that ties a sign-in code to the caller. Without it, the code is "
        "tied to the caller's IP address.",
    )


class EmailCodeRead(ApiModel):
    expires_in_seconds: int
    resend_after_seconds: int


class EmailCodeVerification(EmailCodeCreate):
    one_time_code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
