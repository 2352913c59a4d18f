from typing import Self
from uuid import UUID

from pydantic import model_validator

from havenline.core.schemas import ApiModel, EmailAddress, RequiredShortText
from havenline.staff.models import StaffRole


class StaffCreate(ApiModel):
    role: StaffRole
    name: RequiredShortText
    email: EmailAddress
    client_id: UUID | None = None

    @model_validator(mode="after")
    def check_client_id(self) -> Self:
        if (self.role is StaffRole.OFFICER) != (self.client_id is not None):
            raise ValueError("an officer requires a client id, and an operator must not have one")
        return self
