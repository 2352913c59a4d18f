"""Fictional sample data."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import seed_accounts
from dev.seed.destinations import seed_destinations
from dev.seed.messages import seed_messages
from dev.seed.places import seed_provider_places
from havenline.clients.models import ClientCompany


async def seed_database(db: AsyncSession) -> None:
    """Seed a database that has no client yet."""
    if await db.scalar(select(ClientCompany.id).limit(1)):
        return
    await seed_accounts(db)
    await seed_destinations(db)
    await seed_messages(db)
    await seed_provider_places(db)
