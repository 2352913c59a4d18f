from uuid import UUID, uuid4

from fastapi import APIRouter

from havenline.accounts.dependencies import CurrentTraveller
from havenline.core.dependencies import Database
from havenline.core.patch import merge_changes
from havenline.stays import service
from havenline.stays.schemas import StayCreate, StayList, StayRead, StayUpdate, StayWrite

router = APIRouter(prefix="/stays", tags=["stays"])


@router.get("")
async def list_stays(traveller: CurrentTraveller, db: Database) -> StayList:
    return StayList(items=await service.list_stays(db, traveller.user_id))


@router.post("", status_code=201)
async def create_stay(values: StayCreate, traveller: CurrentTraveller, db: Database) -> StayRead:
    stay = await service.save_stay(db, traveller.user_id, values.id or uuid4(), values)
    return StayRead.model_validate(stay)


@router.get("/{id}")
async def get_stay(id: UUID, traveller: CurrentTraveller, db: Database) -> StayRead:
    return StayRead.model_validate(await service.get_stay(db, traveller.user_id, id))


@router.put("/{id}")
async def save_stay(
    id: UUID, values: StayWrite, traveller: CurrentTraveller, db: Database
) -> StayRead:
    """Create or replace the stay with this client-generated id. Idempotent."""
    return StayRead.model_validate(await service.save_stay(db, traveller.user_id, id, values))


@router.patch("/{id}")
async def update_stay(
    id: UUID, changes: StayUpdate, traveller: CurrentTraveller, db: Database
) -> StayRead:
    values = merge_changes(StayWrite, await service.get_stay(db, traveller.user_id, id), changes)
    return StayRead.model_validate(await service.save_stay(db, traveller.user_id, id, values))


@router.delete("/{id}", status_code=204)
async def delete_stay(id: UUID, traveller: CurrentTraveller, db: Database) -> None:
    """Idempotent: a stay that is already deleted also answers 204."""
    await service.delete_stay(db, traveller.user_id, id)
