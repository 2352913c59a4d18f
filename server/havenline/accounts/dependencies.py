from typing import Annotated

from fastapi import Depends

from havenline.accounts.sessions import Traveller, authenticate_traveller
from havenline.core.dependencies import AppSettings, BearerCredentials, Database


async def get_current_traveller(
    bearer: BearerCredentials, db: Database, settings: AppSettings
) -> Traveller:
    return await authenticate_traveller(db, settings, bearer.credentials)


CurrentTraveller = Annotated[Traveller, Depends(get_current_traveller)]
