from typing import Annotated

from fastapi import APIRouter, Query

from havenline.accounts.dependencies import CurrentTraveller
from havenline.core.dependencies import Database
from havenline.messages import service
from havenline.messages.models import Message
from havenline.messages.schemas import MessageCreate, MessageList, MessageRead

router = APIRouter(prefix="/messages", tags=["messages"])

SinceCursor = Annotated[int, Query(ge=0, le=2**53)]


@router.get("")
async def list_messages(
    traveller: CurrentTraveller, db: Database, since: SinceCursor = 0
) -> MessageList:
    return await service.list_messages(db, Message.user_id == traveller.user_id, since)


@router.post("", status_code=201)
async def send_message(
    values: MessageCreate, traveller: CurrentTraveller, db: Database
) -> MessageRead:
    message = await service.send_traveller_message(db, traveller.user_id, values)
    return MessageRead.model_validate(message)
