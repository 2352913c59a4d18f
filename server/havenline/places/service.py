from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.places.models import Place, SecurityArea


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
