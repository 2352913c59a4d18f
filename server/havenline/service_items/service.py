from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.errors import ApiError, NotFoundError
from havenline.core.records import insert_record
from havenline.service_items.models import ServiceItem
from havenline.service_items.schemas import ServiceItemCreate
from havenline.staff.models import StaffMember
from havenline.staff.service import build_client_filter, require_client_id

# The app stores the whole list and loads it before its first screen.
MAX_ITEMS_PER_CLIENT = 50


async def list_items(db: AsyncSession, client_id: UUID | None) -> Sequence[ServiceItem]:
    """With `client_id` None, return the items of every client."""
    query = select(ServiceItem).order_by(
        ServiceItem.client_id, ServiceItem.sort_order, ServiceItem.created_at, ServiceItem.id
    )
    if client_id is not None:
        query = query.where(ServiceItem.client_id == client_id)
    return (await db.scalars(query)).all()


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
    client_id = await require_client_id(db, staff, values.client_id)
    item_count = await db.scalar(select(func.count()).where(ServiceItem.client_id == client_id))
    if (item_count or 0) >= MAX_ITEMS_PER_CLIENT:
        raise ApiError(
            409, "limit_exceeded", f"A client has at most {MAX_ITEMS_PER_CLIENT} services."
        )
    return await insert_record(db, ServiceItem, dict(values, client_id=client_id))
