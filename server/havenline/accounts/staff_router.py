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
from havenline.imports.files import read_upload
from havenline.staff.dependencies import CurrentStaff
from havenline.staff.service import require_client_id

router = APIRouter(prefix="/staff", tags=["staff"])


@router.post("/invitations")
async def create_invitations(
    request: InvitationsCreate, staff: CurrentStaff, db: Database
) -> InvitationResultList:
    """Mail an invitation to each acceptable address. The results are in the order of `emails`."""
    client_id = await require_client_id(db, staff, request.client_id)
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
    client_id = await require_client_id(db, staff, requested_id)
    parser = await create_invitee_parser(db, client_id)
    parsed = await asyncio.to_thread(parser.parse_file, await read_upload(file))
    await invitations.create_invitations(db, client_id, parser.accepted_emails)
    return InvitationImportReport(invited=parsed.records, rejections=parsed.rejections)


@router.post("/travellers/{id}/deactivate", status_code=204)
async def deactivate_traveller(id: UUID, staff: CurrentStaff, db: Database) -> None:
    """End a traveller's sessions, tracking and invitation. A new invitation restores access."""
    await service.deactivate_user(db, await service.get_user_for_staff(db, staff, id))
