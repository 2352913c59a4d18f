from fastapi import APIRouter, Request, Response

from havenline.accounts.dependencies import CurrentTraveller
from havenline.core.dependencies import Database
from havenline.core.etag import create_conditional_response
from havenline.core.schemas import CountryCode
from havenline.places import service
from havenline.places.schemas import AreaList, PlaceList

router = APIRouter(prefix="/countries/{code}", tags=["places"])


@router.get("/places", response_model=PlaceList)
async def list_places(
    code: CountryCode, request: Request, traveller: CurrentTraveller, db: Database
) -> Response:
    places = await service.list_places(db, traveller.client_id, code)
    return create_conditional_response(request, PlaceList(items=places))


@router.get("/areas", response_model=AreaList)
async def list_areas(
    code: CountryCode, request: Request, _traveller: CurrentTraveller, db: Database
) -> Response:
    return create_conditional_response(request, AreaList(items=await service.list_areas(db, code)))
