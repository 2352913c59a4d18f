from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.commands import validate_options
from havenline.imports.commands import DryRunOption, FileArgument, print_progress, run_import
from havenline.imports.files import read_file
from havenline.places.importing.area_parser import AreaImportOptions, parse_areas
from havenline.places.importing.place_parser import ImportedPlace, PlaceImportOptions, parse_places
from havenline.places.importing.storage import store_areas, store_places
from havenline.places.models import PlaceType
from havenline.places.schemas import AreaWrite

commands = typer.Typer()

CountryOption = Annotated[
    str | None, typer.Option(help="Country code or name, for rows that state none.")
]
ColumnOption = Annotated[
    str | None, typer.Option(help="Column or GeoJSON property, if its name is not recognised.")
]


@commands.command()
def import_places(
    path: FileArgument,
    place_type: Annotated[
        PlaceType | None,
        typer.Option("--type", case_sensitive=False, help="For rows without a recognised type."),
    ] = None,
    country: CountryOption = None,
    client_id: Annotated[
        UUID | None,
        typer.Option(help="The owning client. Without it, every traveller sees the places."),
    ] = None,
    name_column: ColumnOption = None,
    lat_column: ColumnOption = None,
    lng_column: ColumnOption = None,
    dry_run: DryRunOption = False,
) -> None:
    """Import places from CSV, XLSX or GeoJSON. Exits with 1 if a row is rejected."""
    options = validate_options(
        PlaceImportOptions,
        type=place_type,
        country=country,
        client_id=client_id,
        name_column=name_column,
        lat_column=lat_column,
        lng_column=lng_column,
    )

    async def store_records(db: AsyncSession, places: list[ImportedPlace]) -> str:
        counts = await store_places(db, client_id, places, print_progress)
        return f"Places created: {counts.created_count}, updated: {counts.updated_count}."

    run_import(
        lambda: parse_places(read_file(path), options, print_progress),
        store_records,
        dry_run=dry_run,
    )


@commands.command()
def import_areas(
    path: FileArgument,
    level: Annotated[
        int | None, typer.Option(help="Risk level from 1 to 5, for features that state none.")
    ] = None,
    country: CountryOption = None,
    name_column: ColumnOption = None,
    label: Annotated[str | None, typer.Option(help="For features that state no name.")] = None,
    dry_run: DryRunOption = False,
) -> None:
    """Import security areas from GeoJSON, CSV or XLSX. Exits with 1 if a feature is rejected."""
    options = validate_options(
        AreaImportOptions, level=level, country=country, name_column=name_column, label=label
    )

    async def store_records(db: AsyncSession, areas: list[AreaWrite]) -> str:
        counts = await store_areas(db, areas, print_progress)
        return f"Areas created: {counts.created_count}, updated: {counts.updated_count}."

    run_import(
        lambda: parse_areas(read_file(path), options, print_progress),
        store_records,
        dry_run=dry_run,
    )
