import structlog
from pydantic import ValidationError
from sqlalchemy import case, delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError
from havenline.core.schemas import COUNTRY_CODES
from havenline.destinations.default_numbers import get_default_numbers
from havenline.destinations.models import CountryRisk, OfficialAdvice
from havenline.destinations.schemas import (
    AdviceRead,
    AdviceRecord,
    CountrySummary,
    RiskRead,
    RiskRecord,
    StaffAdviceRead,
)

RISK_CONTENT_COLUMNS = ("level", "summary", "sections", "emergency_numbers")

logger = structlog.get_logger()


def build_summary(country_code: str, level: int | None, numbers: object) -> CountrySummary:
    """Unreadable `numbers`, which a console can write with SQL, must not fail the whole list."""
    try:
        return CountrySummary(
            country_code=country_code,
            level=level,
            emergency_numbers=numbers or get_default_numbers(country_code),
        )
    except ValidationError:
        logger.warning("emergency_numbers_invalid", country_code=country_code)
        default_numbers = get_default_numbers(country_code)
        return CountrySummary(
            country_code=country_code, level=level, emergency_numbers=default_numbers
        )


async def list_countries(db: AsyncSession) -> list[CountrySummary]:
    rows = await db.execute(
        select(CountryRisk.country_code, CountryRisk.level, CountryRisk.emergency_numbers)
    )
    risks = {code: (level, numbers) for code, level, numbers in rows}
    return [build_summary(code, *risks.get(code, (None, None))) for code in sorted(COUNTRY_CODES)]


async def get_risk(db: AsyncSession, country_code: str) -> RiskRead:
    risk = await db.get(CountryRisk, country_code)
    if risk is None:
        raise ApiError(404, "not_assessed", f"Country {country_code} has no risk assessment.")
    return RiskRead.model_validate(risk)


async def store_risk(db: AsyncSession, record: RiskRecord) -> RiskRead:
    values = record.model_dump(by_alias=False) | {
        "updated_at": record.updated_at or get_current_time()
    }
    statement = insert(CountryRisk).values(values)
    stored, new = CountryRisk.__table__.columns, statement.excluded
    is_unchanged = tuple_(*stored[RISK_CONTENT_COLUMNS]) == tuple_(*new[RISK_CONTENT_COLUMNS])
    # Importing the same file again must not make an old assessment look new.
    updated_at = record.updated_at or case((is_unchanged, stored.updated_at), else_=new.updated_at)
    result = await db.execute(
        statement.on_conflict_do_update(
            index_elements=[stored.country_code], set_=values | {"updated_at": updated_at}
        ).returning(*stored)
    )
    return RiskRead.model_validate(result.one())


async def delete_risk(db: AsyncSession, country_code: str) -> None:
    await db.execute(delete(CountryRisk).filter_by(country_code=country_code))


async def get_advice(db: AsyncSession, country_code: str) -> AdviceRead:
    advice = await db.get(OfficialAdvice, country_code)
    if advice is None or advice.is_withdrawn:
        raise ApiError(404, "no_advice", f"Country {country_code} has no current official advice.")
    return AdviceRead.model_validate(advice)


async def store_advice(db: AsyncSession, record: AdviceRecord) -> StaffAdviceRead:
    values = record.model_dump(by_alias=False) | {"fetched_at": get_current_time()}
    await db.execute(
        insert(OfficialAdvice)
        .values(values)
        .on_conflict_do_update(index_elements=[OfficialAdvice.country_code], set_=values)
    )
    return StaffAdviceRead.model_validate(values)


async def delete_advice(db: AsyncSession, country_code: str) -> None:
    await db.execute(delete(OfficialAdvice).filter_by(country_code=country_code))
