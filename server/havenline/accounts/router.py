from fastapi import APIRouter

from havenline.accounts import service
from havenline.accounts.dependencies import CurrentTraveller
from havenline.accounts.schemas import AccountRead, SessionRead, UserUpdate
from havenline.accounts.sessions import issue_token
from havenline.core.dependencies import AppSettings, Database

router = APIRouter(tags=["accounts"])


@router.post("/auth/refresh")
async def refresh_session(
    traveller: CurrentTraveller, db: Database, settings: AppSettings
) -> SessionRead:
    """Issue a new token for the same session, with the current profile and client."""
    return await issue_token(db, settings, traveller.user_id, traveller.session_id)


@router.get("/me")
async def get_account(traveller: CurrentTraveller, db: Database) -> AccountRead:
    return await service.get_account(db, traveller.user_id)


@router.patch("/me")
async def update_account(
    changes: UserUpdate, traveller: CurrentTraveller, db: Database
) -> AccountRead:
    return await service.update_account(db, traveller.user_id, changes)
