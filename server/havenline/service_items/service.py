from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.clients.service import get_client
from havenline.core.errors import ApiError, NotFoundError
from havenline.service_items.models import ServiceItem
from havenline.service_items.schemas import ServiceItemCreate, ServiceItemUpdate
from havenline.staff.models import StaffMember
from havenline.staff.service import build_client_filter

# The app stores the whole list and loads it before its first screen.
MAX_ITEMS_PER_CLIENT = 50


async def list_items(db: AsyncSession, client_id: UUID) -> Sequence[ServiceItem]:
    items = await db.scalars(
        select(ServiceItem)
        .where(ServiceItem.client_id == client_id)
        .order_by(ServiceItem.sort_order, ServiceItem.created_at, ServiceItem.id)
    )
    return items.all()


async def resolve_client_id(db: AsyncSession, staff: StaffMember, client_id: UUID | None) -> UUID:
    """Return the client that `staff` acts for: an officer's own, or the one an operator names."""
    if staff.client_id is not None:
        if client_id not in (None, staff.client_id):
            raise NotFoundError("Client", client_id)
        return staff.client_id
    if client_id is None:
        raise ApiError(422, "validation_error", "clientId is required from an operator.")
    return (await get_client(db, client_id)).id


async def get_item(db: AsyncSession, staff: StaffMember, item_id: UUID) -> ServiceItem:
    item = await db.scalar(
        select(ServiceItem).where(
            ServiceItem.id == item_id, build_client_filter(staff, ServiceItem.client_id)
        )
    )
    if item is None:
        raise NotFoundError("Service", item_id)
    return item


async def create_item(
    db: AsyncSession, staff: StaffMember, values: ServiceItemCreate
) -> ServiceItem:
    client_id = await resolve_client_id(db, staff, values.client_id)
    item_count = await db.scalar(select(func.count()).where(ServiceItem.client_id == client_id))
    if (item_count or 0) >= MAX_ITEMS_PER_CLIENT:
        raise ApiError(
            409, "limit_exceeded", f"A client has at most {MAX_ITEMS_PER_CLIENT} services."
        )
    item = ServiceItem(**dict(values) | {"client_id": client_id})
    db.add(item)
    await db.flush()
    return item


def update_item(item: ServiceItem, values: ServiceItemUpdate) -> None:
    for name, value in values:
        setattr(item, name, value)
