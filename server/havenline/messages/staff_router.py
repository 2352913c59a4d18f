from uuid import UUID

from fastapi import APIRouter

from havenline.core.dependencies import Database
from havenline.messages import service
from havenline.messages.models import Message
from havenline.messages.router import SinceCursor
from havenline.messages.schemas import MessageList, MessageRead, StaffMessageCreate
from havenline.staff.dependencies import CurrentStaff

router = APIRouter(prefix="/staff/threads", tags=["staff"])


@router.get("/{id}/messages")
async def list_thread_messages(
    id: UUID, staff: CurrentStaff, db: Database, since: SinceCursor = 0
) -> MessageList:
    await service.get_thread(db, service.select_staff_threads(staff), id)
    return await service.list_messages(db, Message.thread_id == id, since)


@router.post("/{id}/messages", status_code=201)
async def send_staff_message(
    id: UUID, values: StaffMessageCreate, staff: CurrentStaff, db: Database
) -> MessageRead:
    """A reply in an alert's thread acknowledges the alert."""
    return MessageRead.model_validate(await service.send_staff_message(db, staff, id, values))
