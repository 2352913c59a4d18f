from fastapi import APIRouter, Response

from havenline.accounts.dependencies import CurrentTraveller
from havenline.core.dependencies import Database
from havenline.core.etag import IfNoneMatch, create_conditional_response
from havenline.service_items import service
from havenline.service_items.schemas import ServiceItemList

router = APIRouter(prefix="/services", tags=["services"])


@router.get("", response_model=ServiceItemList)
async def list_services(
    traveller: CurrentTraveller, db: Database, if_none_match: IfNoneMatch = ""
) -> Response:
    items = await service.list_items(db, traveller.client_id)
    return create_conditional_response(if_none_match, ServiceItemList(items=items))
