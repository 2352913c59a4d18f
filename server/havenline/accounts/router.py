from fastapi import APIRouter

from havenline.accounts import service
from havenline.accounts.dependencies import CurrentTraveller
from havenline.accounts.schemas import AccountRead, UserUpdate
from havenline.core.dependencies import Database

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_account(traveller: CurrentTraveller, db: Database) -> AccountRead:
    return await service.get_account(db, traveller.user_id)


@router.patch("/me")
async def update_account(
    changes: UserUpdate, traveller: CurrentTraveller, db: Database
) -> AccountRead:
    return await service.update_account(db, traveller.user_id, changes)
