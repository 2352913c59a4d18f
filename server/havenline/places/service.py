from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.clients.service import get_client
from havenline.core.clock import get_current_time
from havenline.core.errors import NotFoundError
from havenline.places.models import Place, PlaceSource, SecurityArea
from havenline.places.schemas import AreaWrite, PlaceCreate
from havenline.staff.models import StaffMember
from havenline.staff.service import build_client_filter


async def list_places(db: AsyncSession, client_id: UUID, country_code: str) -> Sequence[Place]:
    is_visible = or_(Place.client_id.is_(None), Place.client_id == client_id)
    query = select(Place).where(Place.country_code == country_code, is_visible).order_by(Place.id)
    return (await db.scalars(query)).all()


async def list_areas(db: AsyncSession, country_code: str) -> Sequence[SecurityArea]:
    is_valid = or_(
        SecurityArea.valid_until.is_(None), SecurityArea.valid_until > get_current_time()
    )
    query = select(SecurityArea).where(SecurityArea.country_code == country_code, is_valid)
    return (await db.scalars(query.order_by(SecurityArea.id))).all()


def get_place_source(client_id: UUID | None) -> PlaceSource:
    return PlaceSource.PROVIDER if client_id is None else PlaceSource.COMPANY


async def resolve_owner_client_id(
    db: AsyncSession, staff: StaffMember, requested_id: UUID | None
) -> UUID | None:
    """An officer writes their client's places; an operator, any client's or the provider's."""
    if requested_id is None:
        return staff.client_id
    if staff.client_id not in (None, requested_id):
        raise NotFoundError("Client", requested_id)
    return (await get_client(db, requested_id)).id


def select_staff_places(staff: StaffMember) -> Select[Place]:
    return select(Place).where(build_client_filter(staff, Place.client_id))


async def get_place(
    db: AsyncSession, staff: StaffMember, place_id: UUID, *, for_update: bool = False
) -> Place:
    query = select_staff_places(staff).where(Place.id == place_id)
    place = await db.scalar(query.with_for_update() if for_update else query)
    if place is None:
        raise NotFoundError("Place", place_id)
    return place


async def create_place(db: AsyncSession, staff: StaffMember, values: PlaceCreate) -> Place:
    client_id = await resolve_owner_client_id(db, staff, values.client_id)
    place = Place(
        **values.model_dump(by_alias=False, exclude={"client_id"}),
        client_id=client_id,
        source=get_place_source(client_id),
    )
    db.add(place)
    await db.flush()
    return place


async def get_area(db: AsyncSession, area_id: UUID, *, for_update: bool = False) -> SecurityArea:
    area = await db.get(SecurityArea, area_id, with_for_update=for_update)
    if area is None:
        raise NotFoundError("Area", area_id)
    return area


async def create_area(db: AsyncSession, values: AreaWrite) -> SecurityArea:
    area = SecurityArea(**values.model_dump(by_alias=False))
    db.add(area)
    await db.flush()
    return area
