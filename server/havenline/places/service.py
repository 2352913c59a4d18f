from collections.abc import Sequence
from typing import Any
from uuid import UUID

import structlog
from pydantic import ValidationError
from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError, NotFoundError
from havenline.core.queries import list_row_dicts
from havenline.core.records import insert_record
from havenline.places.models import Place, PlaceSource, SecurityArea
from havenline.places.schemas import AreaCreate, AreaRead, PlaceCreate, PlaceRead
from havenline.staff.models import StaffMember, StaffRole
from havenline.staff.service import resolve_client_id

logger = structlog.get_logger()


async def list_places(db: AsyncSession, client_id: UUID, country_code: str) -> list[dict[str, Any]]:
    """Select columns instead of ORM objects, because a country can have thousands of places."""
    columns = (Place.__table__.columns[name] for name in PlaceRead.model_fields)
    is_visible = or_(Place.client_id.is_(None), Place.client_id == client_id)
    query = select(*columns).where(Place.country_code == country_code, is_visible)
    return list_row_dicts(await db.execute(query.order_by(Place.id)))


async def list_areas(db: AsyncSession, country_code: str) -> Sequence[SecurityArea]:
    is_valid = or_(
        SecurityArea.valid_until.is_(None), SecurityArea.valid_until > get_current_time()
    )
    query = select(SecurityArea).where(SecurityArea.country_code == country_code, is_valid)
    return (await db.scalars(query.order_by(SecurityArea.id))).all()


def convert_readable_areas(areas: Sequence[SecurityArea]) -> list[AreaRead]:
    """Omit an area whose rings, inserted with SQL, are not lists of numeric vertices."""
    results = []
    for area in areas:
        try:
            results.append(AreaRead.model_validate(area))
        except ValidationError:
            logger.warning("area_polygon_invalid", area_id=area.id)
    return results


def get_place_source(client_id: UUID | None) -> PlaceSource:
    return PlaceSource.PROVIDER if client_id is None else PlaceSource.COMPANY


def select_staff_places(staff: StaffMember) -> Select[Place]:
    if staff.role is StaffRole.OPERATOR:
        return select(Place)
    return select(Place).filter_by(client_id=staff.client_id, source=PlaceSource.COMPANY)


async def get_place(
    db: AsyncSession, staff: StaffMember, place_id: UUID, *, for_update: bool = False
) -> Place:
    query = select_staff_places(staff).where(Place.id == place_id)
    place = await db.scalar(query.with_for_update() if for_update else query)
    if place is None:
        raise NotFoundError("Place", place_id)
    return place


async def create_place(db: AsyncSession, staff: StaffMember, values: PlaceCreate) -> Place:
    client_id = await resolve_client_id(db, staff, values.client_id)
    requested_source = values.source if staff.role is StaffRole.OPERATOR else None
    source = requested_source or get_place_source(client_id)
    if source is PlaceSource.COMPANY and client_id is None:
        raise ApiError(422, "validation_error", "source company requires clientId.")
    return await insert_record(db, Place, dict(values, client_id=client_id, source=source))


async def get_area(db: AsyncSession, area_id: UUID, *, for_update: bool = False) -> SecurityArea:
    area = await db.get(SecurityArea, area_id, with_for_update=for_update)
    if area is None:
        raise NotFoundError("Area", area_id)
    return area


async def create_area(db: AsyncSession, values: AreaCreate) -> SecurityArea:
    return await insert_record(db, SecurityArea, dict(values))
