from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.commands import run_in_transaction, validate_options
from havenline.destinations import advice_sources, service
from havenline.destinations.advice_import import parse_advice_file
from havenline.destinations.risk_import import parse_risk_files
from havenline.destinations.schemas import AdviceRecord, AdviceSourceWrite, RiskRecord
from havenline.imports.commands import DryRunOption, FileArgument, run_import
from havenline.imports.countries import find_country_code
from havenline.imports.files import read_file
from havenline.imports.results import ParsedImport

commands = typer.Typer()


def parse_country_option(value: str) -> str:
    if country_code := find_country_code(value):
        return country_code
    raise typer.BadParameter(f"{value!r} is not an ISO 3166-1 code or country name.")


CountryOption = Annotated[
    str, typer.Option("--country", parser=parse_country_option, metavar="CODE", help="Such as KE.")
]


async def store_risks(db: AsyncSession, records: list[RiskRecord]) -> str:
    for record in records:
        await service.store_risk(db, record)
    return f"Assessments stored: {len(records)}."


async def store_single_advice(db: AsyncSession, records: list[AdviceRecord]) -> str:
    advice = await service.store_advice(db, records[0])
    if advice.is_withdrawn:
        return f"Stored the advice for {advice.country_code} as withdrawn. It is not served."
    return f"Stored the advice for {advice.country_code}. Parts: {len(advice.parts)}."


@commands.command()
def import_risk(
    paths: Annotated[list[Path], typer.Argument(metavar="FILE...", show_default=False)],
    dry_run: DryRunOption = False,
) -> None:
    """Create or replace risk assessments from Markdown files, one per country."""
    run_import(lambda: parse_risk_files(paths), store_risks, dry_run=dry_run)


@commands.command()
def import_advice(
    path: FileArgument,
    country_code: CountryOption,
    allow_other_country: Annotated[
        bool,
        typer.Option("--allow-other-country", help="Accept a file that names another country."),
    ] = False,
    dry_run: DryRunOption = False,
) -> None:
    """Create or replace a country's official advice from JSON, in our format or GOV.UK's."""

    def parse_file() -> ParsedImport[AdviceRecord]:
        record = parse_advice_file(
            read_file(path), country_code, allow_other_country=allow_other_country
        )
        return ParsedImport([record])

    run_import(parse_file, store_single_advice, dry_run=dry_run)


@commands.command()
def set_advice_source(
    country_code: CountryOption, slug: Annotated[str, typer.Option(help="Such as kenya.")]
) -> None:
    """Have the worker refresh a country's advice from OFFICIAL_ADVICE_BASE_URL/SLUG."""
    source = validate_options(AdviceSourceWrite, slug=slug)
    run_in_transaction(lambda db: advice_sources.store_source(db, country_code, source.slug))
