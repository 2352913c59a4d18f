from typing import Annotated

from fastapi import Depends

from havenline.core.dependencies import BearerCredentials, Database
from havenline.core.errors import ApiError
from havenline.staff.models import StaffMember, StaffRole
from havenline.staff.service import authenticate_staff


async def get_current_staff(bearer: BearerCredentials, db: Database) -> StaffMember:
    return await authenticate_staff(db, bearer.credentials)


CurrentStaff = Annotated[StaffMember, Depends(get_current_staff)]


async def get_current_operator(staff: CurrentStaff) -> StaffMember:
    if staff.role is not StaffRole.OPERATOR:
        raise ApiError(403, "forbidden", "This route requires the operator role.")
    return staff


CurrentOperator = Annotated[StaffMember, Depends(get_current_operator)]
