from fastapi import APIRouter

from havenline.accounts.dependencies import CurrentTraveller
from havenline.core.dependencies import Database
from havenline.unregistration import service

router = APIRouter(tags=["accounts"])


@router.delete("/me", status_code=204)
async def delete_account(traveller: CurrentTraveller, db: Database) -> None:
    """Erase the traveller's data.

    An open alert keeps its position and thread, the profile and the stays until it closes.
    """
    await service.unregister_user(db, traveller.user_id)
