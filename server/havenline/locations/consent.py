"""The traveller's tracking switch."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User


async def set_tracking_opt_in(db: AsyncSession, user_id: UUID, is_enabled: bool) -> None:
    await db.execute(update(User).where(User.id == user_id).values(tracking_opt_in=is_enabled))
