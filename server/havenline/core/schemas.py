"""Base model and field types of the API. Each input rule is declared here once."""

from datetime import UTC, datetime
from typing import Annotated

import pycountry
from email_validator import SPECIAL_USE_DOMAIN_NAMES
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    NameEmail,
    StringConstraints,
    TypeAdapter,
)
from pydantic.alias_generators import to_camel

KOSOVO_COUNTRY_CODE = "XK"
COUNTRY_CODES = frozenset(
    [KOSOVO_COUNTRY_CODE, *(country.alpha_2 for country in pycountry.countries)]
)
# Date arithmetic overflows in the outermost years, and asyncpg stores their ends as infinity.
MIN_TIMESTAMP = datetime(2, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)

# Intranet and staging mail servers use these top-level domains. email-validator refuses them by
# default, and documents this list as the setting that changes it.
for domain_name in ("local", "test"):
    SPECIAL_USE_DOMAIN_NAMES.remove(domain_name)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str


def reject_nul_character(value: str) -> str:
    if "\x00" in value:
        raise ValueError("must not contain a NUL character")
    return value


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError("must lie between the years 2 and 9998 in UTC")
    return value.astimezone(UTC)


def normalize_country_code(value: str) -> str:
    if value.upper() not in COUNTRY_CODES:
        raise ValueError("must be an ISO 3166-1 alpha-2 code or XK")
    return value.upper()


# PostgreSQL cannot store NUL in text, so every stored string type carries this validator.
WITHOUT_NUL = AfterValidator(reject_nul_character)

ShortText = Annotated[str, StringConstraints(max_length=200), WITHOUT_NUL]
RequiredShortText = Annotated[str, StringConstraints(min_length=1, max_length=200), WITHOUT_NUL]
LongText = Annotated[str, StringConstraints(max_length=4000), WITHOUT_NUL]
RequiredLongText = Annotated[str, StringConstraints(min_length=1, max_length=4000), WITHOUT_NUL]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
SenderAddress = NameEmail
PhoneNumber = Annotated[str, StringConstraints(pattern=r"^\+?[0-9(][0-9 ()./-]{0,28}[0-9]$")]
PHONE_NUMBER_ADAPTER = TypeAdapter(PhoneNumber)
CountryCode = Annotated[str, AfterValidator(normalize_country_code)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
AccuracyMeters = Annotated[float, Field(ge=0)]
RiskLevel = Annotated[int, Field(ge=1, le=5)]


def validate_coordinate_pair(lat: float | None, lng: float | None) -> None:
    if (lat is None) != (lng is None):
        raise ValueError("lat and lng must be given together")
