from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.errors import ApiError
from havenline.core.schemas import COUNTRY_CODES
from havenline.destinations.models import CountryRisk, OfficialAdvice
from havenline.destinations.schemas import AdviceRead, CountrySummary, RiskRead


async def list_countries(db: AsyncSession) -> list[CountrySummary]:
    rows = await db.execute(
        select(CountryRisk.country_code, CountryRisk.level, CountryRisk.emergency_numbers)
    )
    assessed = {row.country_code: CountrySummary.model_validate(row) for row in rows}
    return [
        assessed.get(code) or CountrySummary(country_code=code) for code in sorted(COUNTRY_CODES)
    ]


async def get_risk(db: AsyncSession, country_code: str) -> RiskRead:
    risk = await db.get(CountryRisk, country_code)
    if risk is None:
        raise ApiError(404, "not_assessed", f"Country {country_code} has no risk assessment.")
    return RiskRead.model_validate(risk)


async def get_advice(db: AsyncSession, country_code: str) -> AdviceRead:
    advice = await db.get(OfficialAdvice, country_code)
    if advice is None or advice.is_withdrawn:
        raise ApiError(404, "no_advice", f"Country {country_code} has no current official advice.")
    return AdviceRead.model_validate(advice)
