from fastapi import APIRouter

from havenline.accounts.sessions import (
    authenticate_traveller,
    decode_session_token,
    require_latest_session,
)
from havenline.core.dependencies import AppSettings, BearerCredentials, Database
from havenline.unregistration import service

router = APIRouter(tags=["accounts"])


@router.delete("/me", status_code=204)
async def delete_account(bearer: BearerCredentials, settings: AppSettings, db: Database) -> None:
    """Erase the traveller's data.

    An open alert keeps its position and thread, the profile and the stays until it closes.
    A repeated request also gets 204, so a client can confirm a deletion whose response it lost.
    """
    user_id = decode_session_token(settings, bearer.credentials).user_id
    if user_id and not await service.is_user_registered(db, user_id):
        return
    traveller = await authenticate_traveller(db, settings, bearer.credentials)
    await require_latest_session(db, traveller.session_id)
    await service.unregister_user(db, traveller.user_id)
