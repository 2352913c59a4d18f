from fastapi import APIRouter

from havenline.accounts.dependencies import CurrentTraveller
from havenline.core.dependencies import Database
from havenline.stays import service
from havenline.stays.schemas import StayList

router = APIRouter(prefix="/stays", tags=["stays"])


@router.get("")
async def list_stays(traveller: CurrentTraveller, db: Database) -> StayList:
    return StayList(items=await service.list_stays(db, traveller.user_id))
