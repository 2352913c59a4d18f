from fastapi import APIRouter, Depends, Request, Response

from havenline.accounts.dependencies import get_current_traveller
from havenline.core.dependencies import Database
from havenline.core.etag import create_conditional_response
from havenline.destinations import service
from havenline.destinations.schemas import CountryList

router = APIRouter(
    prefix="/countries", tags=["destinations"], dependencies=[Depends(get_current_traveller)]
)


@router.get("", response_model=CountryList)
async def list_countries(request: Request, db: Database) -> Response:
    return create_conditional_response(request, CountryList(items=await service.list_countries(db)))
