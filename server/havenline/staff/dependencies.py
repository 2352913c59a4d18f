from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from havenline.core.dependencies import BearerCredentials, Database
from havenline.core.errors import ApiError, UnauthorizedError
from havenline.staff.models import StaffMember, StaffRole
from havenline.staff.service import authenticate_staff

OPTIONAL_BEARER_SCHEME = HTTPBearer(auto_error=False)


async def require_staff_token(request: Request) -> None:
    """Authenticate in middleware, where dependencies are unavailable."""
    bearer = await OPTIONAL_BEARER_SCHEME(request)
    if bearer is None:
        raise UnauthorizedError
    async with request.app.state.session_factory() as db:
        await authenticate_staff(db, bearer.credentials)


async def get_current_staff(bearer: BearerCredentials, db: Database) -> StaffMember:
    return await authenticate_staff(db, bearer.credentials)


CurrentStaff = Annotated[StaffMember, Depends(get_current_staff)]


async def get_current_operator(staff: CurrentStaff) -> StaffMember:
    if staff.role is not StaffRole.OPERATOR:
        raise ApiError(403, "forbidden", "This route requires the operator role.")
    return staff


CurrentOperator = Annotated[StaffMember, Depends(get_current_operator)]
