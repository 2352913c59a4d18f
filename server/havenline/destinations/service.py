from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.schemas import COUNTRY_CODES
from havenline.destinations.models import CountryRisk
from havenline.destinations.schemas import CountrySummary


async def list_countries(db: AsyncSession) -> list[CountrySummary]:
    rows = await db.execute(
        select(CountryRisk.country_code, CountryRisk.level, CountryRisk.emergency_numbers)
    )
    assessed = {row.country_code: CountrySummary.model_validate(row) for row in rows}
    return [
        assessed.get(code) or CountrySummary(country_code=code) for code in sorted(COUNTRY_CODES)
    ]
