from uuid import UUID

from pydantic import Field, HttpUrl, ValidationError, ValidationInfo, field_validator

from havenline.core.schemas import PHONE_NUMBER_ADAPTER, ApiModel, LongText, RequiredShortText
from havenline.service_items.models import ServiceActionType, ServiceCategory


def parse_phone_number(value: str) -> str:
    try:
        return PHONE_NUMBER_ADAPTER.validate_python(value)
    except ValidationError as error:
        raise ValueError("must be a phone number when actionType is call") from error


def parse_web_url(value: str) -> str:
    try:
        return str(HttpUrl(value))
    except ValidationError as error:
        raise ValueError("must be an https:// or http:// URL when actionType is link") from error


class ServiceItemWrite(ApiModel):
    title: RequiredShortText
    description: LongText = ""
    action_type: ServiceActionType
    action_value: LongText = Field(
        description="A phone number for call, a web address for link, the text to read for info."
    )
    category: ServiceCategory = ServiceCategory.OTHER
    sort_order: int = Field(default=0, ge=0, le=10_000, description="Lower values come first.")

    @field_validator("action_value")
    @classmethod
    def parse_action_value(cls, value: str, info: ValidationInfo) -> str:
        action_type = info.data.get("action_type")
        if action_type is ServiceActionType.CALL:
            return parse_phone_number(value)
        if action_type is ServiceActionType.LINK:
            return parse_web_url(value)
        return value


class ServiceItemCreate(ServiceItemWrite):
    id: UUID | None = None
    client_id: UUID | None = Field(default=None, description="Required from an operator.")


class ServiceItemUpdate(ApiModel):
    title: RequiredShortText | None = None
    description: LongText | None = None
    action_type: ServiceActionType | None = None
    action_value: LongText | None = None
    category: ServiceCategory | None = None
    sort_order: int | None = None


class ServiceItemRead(ApiModel):
    id: UUID
    client_id: UUID
    title: str
    description: str
    action_type: ServiceActionType
    action_value: str
    category: ServiceCategory
    sort_order: int


class ServiceItemList(ApiModel):
    items: list[ServiceItemRead]
