from datetime import datetime
from uuid import UUID

from havenline.clients.schemas import ClientRead
from havenline.core.schemas import (
    ApiModel,
    CountryCode,
    LongText,
    PhoneNumber,
    RequiredShortText,
)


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
