"""Operators maintain every place; officers maintain their own client's."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, UploadFile

from havenline.core.dependencies import Database
from havenline.core.pagination import RequestedPage, fetch_page
from havenline.core.patch import assign_fields, merge_changes
from havenline.core.schemas import CountryCode
from havenline.imports.files import read_upload
from havenline.imports.results import ImportReport
from havenline.places import service
from havenline.places.importing.place_parser import PlaceImportOptions, parse_places
from havenline.places.importing.storage import store_places
from havenline.places.models import Place, PlaceType
from havenline.places.schemas import PlaceCreate, PlaceRead, PlaceUpdate, PlaceWrite, StaffPlaceList
from havenline.staff.dependencies import CurrentStaff
from havenline.staff.service import resolve_client_id

router = APIRouter(prefix="/staff/places", tags=["staff"])


class PlaceUpload(PlaceImportOptions):
    file: UploadFile


@router.get("")
async def list_staff_places(
    staff: CurrentStaff,
    page: RequestedPage,
    db: Database,
    country_code: Annotated[CountryCode | None, Query(alias="countryCode")] = None,
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None,
    place_type: Annotated[PlaceType | None, Query(alias="type")] = None,
) -> StaffPlaceList:
    query = service.select_staff_places(staff).with_only_columns(*service.PLACE_COLUMNS)
    if country_code:
        query = query.where(Place.country_code == country_code)
    if client_id:
        query = query.where(Place.client_id == client_id)
    if place_type:
        query = query.where(Place.type == place_type)
    places = await fetch_page(db, query, Place.created_at, Place.id, page)
    return StaffPlaceList(items=places.items, next_cursor=places.next_cursor)


@router.post("", status_code=201)
async def create_place(values: PlaceCreate, staff: CurrentStaff, db: Database) -> PlaceRead:
    return PlaceRead.model_validate(await service.create_place(db, staff, values))


@router.post("/import")
async def import_places(
    upload: Annotated[PlaceUpload, Form(media_type="multipart/form-data")],
    staff: CurrentStaff,
    db: Database,
) -> ImportReport:
    """Store the valid rows of a CSV, XLSX or GeoJSON file and list the rejected ones."""
    upload.client_id = await resolve_client_id(db, staff, upload.client_id)
    parsed = await asyncio.to_thread(parse_places, await read_upload(upload.file), upload)
    counts = await store_places(db, upload.client_id, parsed.records)
    return ImportReport(**counts._asdict(), rejections=parsed.rejections)


@router.get("/{id}")
async def get_place(id: UUID, staff: CurrentStaff, db: Database) -> PlaceRead:
    return PlaceRead.model_validate(await service.get_place(db, staff, id))


@router.put("/{id}")
async def replace_place(
    id: UUID, values: PlaceWrite, staff: CurrentStaff, db: Database
) -> PlaceRead:
    place = await service.get_place(db, staff, id, for_update=True)
    assign_fields(place, values)
    return PlaceRead.model_validate(place)


@router.patch("/{id}")
async def update_place(
    id: UUID, changes: PlaceUpdate, staff: CurrentStaff, db: Database
) -> PlaceRead:
    place = await service.get_place(db, staff, id, for_update=True)
    assign_fields(place, merge_changes(PlaceWrite, place, changes))
    return PlaceRead.model_validate(place)


@router.delete("/{id}", status_code=204)
async def delete_place(id: UUID, staff: CurrentStaff, db: Database) -> None:
    await db.delete(await service.get_place(db, staff, id, for_update=True))
