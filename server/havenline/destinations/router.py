from fastapi import APIRouter, Depends, Response

from havenline.accounts.dependencies import get_current_traveller
from havenline.core.dependencies import Database
from havenline.core.etag import IfNoneMatch, create_conditional_response
from havenline.core.schemas import CountryCode
from havenline.destinations import service
from havenline.destinations.schemas import AdviceRead, CountryList, RiskRead

router = APIRouter(
    prefix="/countries", tags=["destinations"], dependencies=[Depends(get_current_traveller)]
)


@router.get("", response_model=CountryList)
async def list_countries(db: Database, if_none_match: IfNoneMatch = "") -> Response:
    return create_conditional_response(
        if_none_match, CountryList(items=await service.list_countries(db))
    )


@router.get("/{code}/risk", response_model=RiskRead)
async def get_risk(code: CountryCode, db: Database, if_none_match: IfNoneMatch = "") -> Response:
    return create_conditional_response(if_none_match, await service.get_risk(db, code))


@router.get("/{code}/advice", response_model=AdviceRead)
async def get_advice(code: CountryCode, db: Database, if_none_match: IfNoneMatch = "") -> Response:
    return create_conditional_response(if_none_match, await service.get_advice(db, code))
