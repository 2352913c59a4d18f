"""Sample risk assessments."""

from sqlalchemy.ext.asyncio import AsyncSession

from havenline.destinations.models import CountryRisk


async def seed_destinations(db: AsyncSession) -> None:
    db.add(
        CountryRisk(
            country_code="KE",
            level=3,
            summary="Sample content. Use booked transport after dark and avoid demonstrations.",
            emergency_numbers=[
                {"label": label, "number": "999"} for label in ("Police", "Ambulance", "Fire")
            ],
        )
    )
