from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from havenline.core.dependencies import Database
from havenline.core.pagination import RequestedPage
from havenline.messages import queries, service, thread_summaries, threads
from havenline.messages.models import Message, Thread, ThreadKind
from havenline.messages.schemas import (
    MessageList,
    MessageRead,
    SinceCursor,
    StaffMessageCreate,
    StaffThreadList,
)
from havenline.staff.dependencies import CurrentStaff

router = APIRouter(prefix="/staff/threads", tags=["staff"])


@router.get("")
async def list_staff_threads(
    staff: CurrentStaff,
    page: RequestedPage,
    db: Database,
    kind: ThreadKind | None = None,
    user_id: Annotated[UUID | None, Query(alias="userId")] = None,
) -> StaffThreadList:
    """The thread with the latest message comes first."""
    scope = threads.select_staff_threads(staff)
    if kind:
        scope = scope.where(Thread.kind == kind)
    if kind in (ThreadKind.ALERT, ThreadKind.CONVERSATION):
        # Selects the partial index that omits the threads of warnings, which are the majority.
        scope = scope.where(Thread.warning_id.is_(None))
    if user_id:
        scope = scope.where(Thread.user_id == user_id)
    return await thread_summaries.list_threads(db, scope, page)


@router.get("/{id}/messages")
async def list_thread_messages(
    id: UUID, staff: CurrentStaff, db: Database, since: SinceCursor = 0
) -> MessageList:
    await threads.get_thread(db, threads.select_staff_threads(staff), id)
    return await queries.list_messages(db, Message.thread_id == id, since)


@router.post("/{id}/messages", status_code=201)
async def send_staff_message(
    id: UUID, values: StaffMessageCreate, staff: CurrentStaff, db: Database
) -> MessageRead:
    """A reply in an alert's thread acknowledges the alert.

    A traveller's id as `id` starts or continues the conversation with that traveller.
    """
    return await service.send_staff_message(db, staff, id, values)
