"""Which countries the worker refreshes, and from which slug."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.destinations.models import AdviceSource
from havenline.destinations.schemas import AdviceSourceRead


async def list_sources(db: AsyncSession) -> list[AdviceSourceRead]:
    sources = await db.scalars(select(AdviceSource).order_by(AdviceSource.country_code))
    return [AdviceSourceRead.model_validate(source) for source in sources]


async def store_source(db: AsyncSession, country_code: str, slug: str) -> AdviceSourceRead:
    source = AdviceSourceRead(
        country_code=country_code, slug=slug, last_attempt_at=None, last_error=None
    )
    await db.execute(
        insert(AdviceSource)
        .values(dict(source))
        .on_conflict_do_update(index_elements=[AdviceSource.country_code], set_=dict(source))
    )
    return source


async def delete_source(db: AsyncSession, country_code: str) -> None:
    await db.execute(delete(AdviceSource).filter_by(country_code=country_code))
