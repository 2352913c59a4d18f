"""The log of who read travellers' positions."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from havenline.accounts.models import User
from havenline.core.clock import get_current_time
from havenline.core.pagination import Page, PageRequest, fetch_page
from havenline.core.queries import list_field_columns
from havenline.locations.models import AccessContext, LocationAccess
from havenline.locations.schemas import LocationAccessRead
from havenline.staff.models import StaffMember


def build_upsert_statement() -> Insert:
    """Selecting from `users` skips a concurrently erased user, and the order prevents deadlocks."""
    names = ("staff_id", "context", "hour_start", "first_read_at", "last_read_at")
    columns = LocationAccess.__table__.columns
    reads = (
        select(User.id, *(bindparam(name, type_=columns[name].type) for name in names))
        .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
        .order_by(User.id)
        .with_for_update(read=True, key_share=True)
    )
    statement = insert(LocationAccess).from_select(
        ["user_id", *names], reads, include_defaults=False
    )
    return statement.on_conflict_do_update(
        index_elements=["user_id", "hour_start", "staff_id", "context"],
        set_={
            "last_read_at": statement.excluded.last_read_at,
            "read_count": LocationAccess.read_count + 1,
        },
    )


UPSERT_READS = build_upsert_statement()


async def record_position_reads(
    db: AsyncSession, staff: StaffMember | None, user_ids: Collection[UUID], context: AccessContext
) -> None:
    """Count one read of each of `user_ids`. `staff` is None for a webhook delivery."""
    if not user_ids:
        return
    now = get_current_time()
    parameters = {
        "user_ids": list(user_ids),
        "staff_id": staff.id if staff else None,
        "context": context,
        "hour_start": now.replace(minute=0, second=0, microsecond=0),
        "first_read_at": now,
        "last_read_at": now,
    }
    await (await db.connection()).execute(UPSERT_READS, parameters)


async def list_accesses(db: AsyncSession, user_id: UUID, page: PageRequest) -> Page:
    staff = aliased(StaffMember, name="staff")
    query = (
        select(*list_field_columns(LocationAccess, LocationAccessRead), staff)
        .outerjoin_from(LocationAccess, staff)
        .where(LocationAccess.user_id == user_id)
    )
    return await fetch_page(db, query, LocationAccess.hour_start, LocationAccess.id, page)


async def get_last_read_time(db: AsyncSession, user_id: UUID) -> datetime | None:
    return await db.scalar(
        select(func.max(LocationAccess.last_read_at)).where(LocationAccess.user_id == user_id)
    )
