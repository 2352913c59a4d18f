from fastapi import APIRouter, Response

from havenline.accounts.dependencies import CurrentTraveller
from havenline.core.dependencies import Database
from havenline.core.etag import IfNoneMatch, create_conditional_response
from havenline.core.schemas import CountryCode
from havenline.places import service
from havenline.places.schemas import AreaList, PlaceList

router = APIRouter(prefix="/countries/{code}", tags=["places"])


@router.get("/places", response_model=PlaceList)
async def list_places(
    code: CountryCode, traveller: CurrentTraveller, db: Database, if_none_match: IfNoneMatch = ""
) -> Response:
    place_list_json = await service.fetch_place_list_json(db, traveller.client_id, code)
    return create_conditional_response(if_none_match, place_list_json)


@router.get("/areas", response_model=AreaList)
async def list_areas(
    code: CountryCode, _traveller: CurrentTraveller, db: Database, if_none_match: IfNoneMatch = ""
) -> Response:
    areas = service.convert_readable_areas(await service.list_areas(db, code))
    return create_conditional_response(if_none_match, AreaList(items=areas))
