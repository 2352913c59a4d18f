from uuid import UUID

from fastapi import APIRouter

from havenline.accounts.dependencies import CurrentTraveller
from havenline.core.dependencies import Database
from havenline.messages import queries, receipts, service, threads
from havenline.messages.models import Message
from havenline.messages.schemas import (
    MessageCreate,
    MessageList,
    MessageRead,
    MessageReceipt,
    SinceCursor,
)

router = APIRouter(tags=["messages"])


@router.get("/messages")
async def list_messages(
    traveller: CurrentTraveller, db: Database, since: SinceCursor = 0
) -> MessageList:
    return await queries.list_messages(db, Message.user_id == traveller.user_id, since)


@router.post("/messages", status_code=201)
async def send_message(
    values: MessageCreate, traveller: CurrentTraveller, db: Database
) -> MessageRead:
    return await service.send_traveller_message(db, traveller.user_id, values)


@router.post("/messages/received", status_code=204)
async def mark_messages_received(
    receipt: MessageReceipt, traveller: CurrentTraveller, db: Database
) -> None:
    """A critical message that is not confirmed here within 60 seconds is also e-mailed."""
    await receipts.mark_messages_received(db, traveller.user_id, receipt.sequence)


@router.post("/threads/{id}/read", status_code=204)
async def mark_thread_read(
    id: UUID, receipt: MessageReceipt, traveller: CurrentTraveller, db: Database
) -> None:
    await threads.get_thread(db, threads.select_user_threads(traveller.user_id), id)
    await receipts.mark_messages_read(db, id, receipt.sequence)
