"""The log of staff reads of travellers' positions."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.locations.models import AccessContext, LocationAccess
from havenline.staff.models import StaffMember


async def record_position_reads(
    db: AsyncSession, staff: StaffMember, user_ids: Collection[UUID], context: AccessContext
) -> None:
    if user_ids:
        await db.execute(
            insert(LocationAccess),
            [
                {"user_id": user_id, "staff_id": staff.id, "context": context}
                for user_id in user_ids
            ],
        )
