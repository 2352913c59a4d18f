from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from havenline.core.dependencies import Database
from havenline.core.patch import assign_fields, merge_changes
from havenline.service_items import service
from havenline.service_items.schemas import (
    ServiceItemCreate,
    ServiceItemList,
    ServiceItemRead,
    ServiceItemUpdate,
    ServiceItemWrite,
)
from havenline.staff.dependencies import CurrentStaff
from havenline.staff.service import resolve_client_id

router = APIRouter(prefix="/staff/services", tags=["staff"])


@router.get("")
async def list_staff_services(
    staff: CurrentStaff,
    db: Database,
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None,
) -> ServiceItemList:
    """Without `clientId`, an operator gets the services of every client."""
    client_id = await resolve_client_id(db, staff, client_id)
    return ServiceItemList(items=await service.list_items(db, client_id))


@router.post("", status_code=201)
async def create_service(
    values: ServiceItemCreate, staff: CurrentStaff, db: Database
) -> ServiceItemRead:
    return ServiceItemRead.model_validate(await service.create_item(db, staff, values))


@router.get("/{id}")
async def get_service(id: UUID, staff: CurrentStaff, db: Database) -> ServiceItemRead:
    return ServiceItemRead.model_validate(await service.get_item(db, staff, id))


@router.put("/{id}")
async def replace_service(
    id: UUID, values: ServiceItemWrite, staff: CurrentStaff, db: Database
) -> ServiceItemRead:
    item = await service.get_item(db, staff, id)
    assign_fields(item, values)
    return ServiceItemRead.model_validate(item)


@router.patch("/{id}")
async def update_service(
    id: UUID, changes: ServiceItemUpdate, staff: CurrentStaff, db: Database
) -> ServiceItemRead:
    item = await service.get_item(db, staff, id)
    assign_fields(item, merge_changes(ServiceItemWrite, item, changes))
    return ServiceItemRead.model_validate(item)


@router.delete("/{id}", status_code=204)
async def delete_service(id: UUID, staff: CurrentStaff, db: Database) -> None:
    await db.delete(await service.get_item(db, staff, id))
