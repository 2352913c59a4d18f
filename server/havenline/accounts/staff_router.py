from uuid import UUID

from fastapi import APIRouter

from havenline.accounts import service
from havenline.accounts.invitees import invite_addresses
from havenline.accounts.schemas import InvitationResultList, InvitationsCreate
from havenline.core.dependencies import Database
from havenline.core.errors import ApiError, NotFoundError
from havenline.staff.dependencies import CurrentStaff
from havenline.staff.models import StaffMember

router = APIRouter(prefix="/staff", tags=["staff"])


def resolve_inviting_client_id(staff: StaffMember, requested_id: UUID | None) -> UUID:
    client_id = staff.client_id or requested_id
    if client_id is None:
        raise ApiError(422, "validation_error", "clientId is required for the operator role.")
    if requested_id not in (None, client_id):
        raise NotFoundError("Client", requested_id)
    return client_id


@router.post("/invitations")
async def create_invitations(
    request: InvitationsCreate, staff: CurrentStaff, db: Database
) -> InvitationResultList:
    """Mail an invitation to each acceptable address. The results are in the order of `emails`."""
    client_id = resolve_inviting_client_id(staff, request.client_id)
    return InvitationResultList(items=await invite_addresses(db, client_id, request.emails))


@router.post("/travellers/{id}/deactivate", status_code=204)
async def deactivate_traveller(id: UUID, staff: CurrentStaff, db: Database) -> None:
    """End a traveller's sessions, tracking and invitation. A new invitation restores access."""
    await service.deactivate_user(db, await service.get_user_for_staff(db, staff, id))
