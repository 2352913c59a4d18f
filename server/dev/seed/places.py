"""Fictional hospitals and company places."""

from sqlalchemy.ext.asyncio import AsyncSession

from havenline.clients.models import ClientCompany
from havenline.places.models import Place, PlaceSource, PlaceType


async def seed_provider_places(db: AsyncSession) -> None:
    db.add(
        Place(
            country_code="KE",
            type=PlaceType.HOSPITAL,
            source=PlaceSource.PROVIDER,
            name="Parkside Hospital",
            lat=-1.2684,
            lng=36.8172,
        )
    )


async def seed_company_places(db: AsyncSession, client: ClientCompany) -> None:
    db.add(
        Place(
            client_id=client.id,
            country_code="KE",
            type=PlaceType.OFFICE,
            source=PlaceSource.COMPANY,
            name="Northwind Nairobi office",
            lat=-1.2900,
            lng=36.8293,
        )
    )
