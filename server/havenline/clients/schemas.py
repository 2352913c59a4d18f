from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, AnyHttpUrl, Field, StringConstraints

from havenline.clients.models import FeatureFlag
from havenline.core.schemas import ApiModel, PhoneNumber, RequiredShortText


def normalize_email_domain(domain: str) -> str:
    return validate_email(f"user@{domain.removeprefix('@')}", check_deliverability=False).domain


EmailDomains = Annotated[
    list[Annotated[str, AfterValidator(normalize_email_domain)]], Field(min_length=1)
]


class ClientCreate(ApiModel):
    name: RequiredShortText
    email_domains: EmailDomains
    hotline_number: PhoneNumber
    sms_number: PhoneNumber | None = None


class ClientUpdate(ApiModel):
    name: RequiredShortText | None = None
    email_domains: EmailDomains | None = None
    hotline_number: PhoneNumber | None = None
    sms_number: PhoneNumber | None = None
    webhook_url: AnyHttpUrl | None = None
    webhook_secret: Annotated[str, StringConstraints(min_length=16)] | None = None
    active: bool | None = None
    enabled_features: list[FeatureFlag] = Field(default=[], exclude=True)
    disabled_features: list[FeatureFlag] = Field(default=[], exclude=True)


class ClientRead(ApiModel):
    id: UUID
    name: str
    hotline_number: str
    sms_number: str | None
    feature_flags: list[str]
