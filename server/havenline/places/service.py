from uuid import UUID

import structlog
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy import Select, Text, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError, NotFoundError
from havenline.core.queries import RowDict, list_field_columns, list_row_dicts
from havenline.core.records import insert_record
from havenline.places.models import Place, PlaceSource, SecurityArea
from havenline.places.schemas import AreaCreate, AreaRead, PlaceCreate, PlaceRead
from havenline.staff.models import StaffMember, StaffRole
from havenline.staff.service import resolve_client_id

PLACE_COLUMNS = list_field_columns(Place, PlaceRead)
AREA_COLUMNS = list_field_columns(SecurityArea, AreaRead)

logger = structlog.get_logger()


async def fetch_place_list_json(db: AsyncSession, client_id: UUID, country_code: str) -> str:
    """Return a `PlaceList`. PostgreSQL serializes it, as a long list would block this process."""
    places = (
        select(*(column.label(to_camel(column.name)) for column in PLACE_COLUMNS))
        .where(
            Place.country_code == country_code,
            or_(Place.client_id.is_(None), Place.client_id == client_id),
        )
        .subquery()
    )
    items = select(func.to_json(places.table_valued())).order_by(places.c.id)
    place_list = func.json_build_object("items", func.array(items.scalar_subquery()))
    return (await db.scalars(select(place_list.cast(Text)))).one()


async def list_areas(db: AsyncSession, country_code: str) -> list[RowDict]:
    is_valid = or_(
        SecurityArea.valid_until.is_(None), SecurityArea.valid_until > get_current_time()
    )
    query = select(*AREA_COLUMNS).where(SecurityArea.country_code == country_code, is_valid)
    return list_row_dicts(await db.execute(query.order_by(SecurityArea.id)))


def convert_readable_areas(areas: list[RowDict]) -> list[AreaRead]:
    """Omit an area whose rings, inserted with SQL, are not lists of numeric vertices."""
    results = []
    for area in areas:
        try:
            results.append(AreaRead.model_validate(area))
        except ValidationError:
            logger.warning("area_polygon_invalid", area_id=area["id"])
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
