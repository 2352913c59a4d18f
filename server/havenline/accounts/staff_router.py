import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from havenline.accounts import invitations, service
from havenline.accounts.invitees import create_invitee_parser
from havenline.accounts.schemas import (
    InvitationImportReport,
    InvitationResultList,
    InvitationsCreate,
)
from havenline.core.dependencies import Database
from havenline.core.errors import ApiError, NotFoundError
from havenline.imports.files import read_upload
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
    parser = await create_invitee_parser(db, client_id)
    results = await asyncio.to_thread(lambda: list(map(parser.evaluate_address, request.emails)))
    await invitations.create_invitations(db, client_id, parser.accepted_emails)
    return InvitationResultList(items=results)


@router.post("/invitations/import")
async def import_invitations(
    file: UploadFile,
    staff: CurrentStaff,
    db: Database,
    requested_id: Annotated[UUID | None, Form(alias="clientId")] = None,
) -> InvitationImportReport:
    """Mail an invitation to each acceptable address in a CSV or XLSX file."""
    client_id = resolve_inviting_client_id(staff, requested_id)
    parser = await create_invitee_parser(db, client_id)
    parsed = await asyncio.to_thread(parser.parse_file, await read_upload(file))
    await invitations.create_invitations(db, client_id, parser.accepted_emails)
    return InvitationImportReport(invited=parsed.records, rejections=parsed.rejections)


@router.post("/travellers/{id}/deactivate", status_code=204)
async def deactivate_traveller(id: UUID, staff: CurrentStaff, db: Database) -> None:
    """End a traveller's sessions, tracking and invitation. A new invitation restores access."""
    await service.deactivate_user(db, await service.get_user_for_staff(db, staff, id))
