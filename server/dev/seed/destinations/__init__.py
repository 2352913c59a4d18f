"""Sample assessments and advice, loaded by the importers. They are not real travel guidance."""

from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from havenline.destinations.advice_import import parse_advice_file
from havenline.destinations.risk_import import parse_risk_file
from havenline.destinations.service import store_advice, store_risk
from havenline.imports.files import read_file

RISK_PATHS = sorted(Path(__file__).parent.glob("risk/*.md"))
ADVICE_PATHS = sorted(Path(__file__).parent.glob("advice/*.json"))


async def seed_destinations(db: AsyncSession) -> None:
    for path in RISK_PATHS:
        await store_risk(db, parse_risk_file(read_file(path)))
    for path in ADVICE_PATHS:
        await store_advice(db, parse_advice_file(read_file(path), path.stem))
