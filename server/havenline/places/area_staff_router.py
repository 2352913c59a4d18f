"""Operators maintain security areas. Officers read them, to address a warning to one."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, UploadFile
from sqlalchemy import select

from havenline.core.dependencies import Database
from havenline.core.pagination import RequestedPage, fetch_page
from havenline.core.patch import assign_fields, merge_changes
from havenline.core.schemas import CountryCode
from havenline.imports.files import read_upload
from havenline.imports.results import ImportReport
from havenline.places import service
from havenline.places.importing.area_parser import AreaImportOptions, parse_areas
from havenline.places.importing.storage import store_areas
from havenline.places.models import SecurityArea
from havenline.places.schemas import AreaCreate, AreaRead, AreaUpdate, AreaWrite, StaffAreaList
from havenline.staff.dependencies import CurrentOperator, CurrentStaff

router = APIRouter(prefix="/staff/areas", tags=["staff"])


class AreaUpload(AreaImportOptions):
    file: UploadFile


@router.get("")
async def list_staff_areas(
    _staff: CurrentStaff,
    page: RequestedPage,
    db: Database,
    country_code: Annotated[CountryCode | None, Query(alias="countryCode")] = None,
) -> StaffAreaList:
    """Includes expired areas."""
    query = select(*service.AREA_COLUMNS)
    if country_code:
        query = query.where(SecurityArea.country_code == country_code)
    areas = await fetch_page(db, query, SecurityArea.created_at, SecurityArea.id, page)
    return StaffAreaList(
        items=service.convert_readable_areas(areas.items), next_cursor=areas.next_cursor
    )


@router.post("", status_code=201)
async def create_area(values: AreaCreate, _operator: CurrentOperator, db: Database) -> AreaRead:
    return AreaRead.model_validate(await service.create_area(db, values))


@router.post("/import")
async def import_areas(
    upload: Annotated[AreaUpload, Form(media_type="multipart/form-data")],
    _operator: CurrentOperator,
    db: Database,
) -> ImportReport:
    """Store one area per polygon of a GeoJSON, CSV or XLSX file and list the rejected rows."""
    parsed = await asyncio.to_thread(parse_areas, await read_upload(upload.file), upload)
    counts = await store_areas(db, parsed.records)
    return ImportReport(**counts._asdict(), rejections=parsed.rejections)


@router.get("/{id}")
async def get_area(id: UUID, _staff: CurrentStaff, db: Database) -> AreaRead:
    return AreaRead.model_validate(await service.get_area(db, id))


@router.put("/{id}")
async def replace_area(
    id: UUID, values: AreaWrite, _operator: CurrentOperator, db: Database
) -> AreaRead:
    area = await service.get_area(db, id, for_update=True)
    assign_fields(area, values)
    return AreaRead.model_validate(area)


@router.patch("/{id}")
async def update_area(
    id: UUID, changes: AreaUpdate, _operator: CurrentOperator, db: Database
) -> AreaRead:
    area = await service.get_area(db, id, for_update=True)
    assign_fields(area, merge_changes(AreaWrite, area, changes))
    return AreaRead.model_validate(area)


@router.delete("/{id}", status_code=204)
async def delete_area(id: UUID, _operator: CurrentOperator, db: Database) -> None:
    await db.delete(await service.get_area(db, id, for_update=True))
