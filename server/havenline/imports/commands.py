"""Output and exit code of the import commands."""

from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated

import typer
from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.commands import exit_with_error, run_in_transaction
from havenline.core.errors import ApiError
from havenline.imports.results import ParsedImport, Record

FileArgument = Annotated[Path, typer.Argument(metavar="FILE", show_default=False)]
DryRunOption = Annotated[
    bool, typer.Option("--dry-run", help="Print the parsed records as JSON and store nothing.")
]


def print_progress(message: str) -> None:
    typer.echo(message, err=True)


def print_rejections(parsed: ParsedImport[Record]) -> None:
    for rejection in parsed.rejections:
        name = f" ({rejection.name})" if rejection.name else ""
        typer.echo(
            f"{parsed.row_label} {rejection.row}{name} rejected: {rejection.cause}", err=True
        )


def run_import(
    parse: Callable[[], ParsedImport[Record]],
    store: Callable[[AsyncSession, list[Record]], Awaitable[str]],
    *,
    dry_run: bool,
) -> None:
    """Store the valid records in one transaction and print the summary that `store` returns.

    A dry run prints the records instead and needs no database. A rejection gives exit code 1.
    """
    try:
        parsed = parse()
    except ApiError as error:
        exit_with_error(error.message)
    print_rejections(parsed)
    if dry_run:
        typer.echo(to_json(parsed.records, indent=2, by_alias=True))
    else:
        typer.echo(run_in_transaction(lambda db: store(db, parsed.records)))
    if parsed.rejections:
        raise typer.Exit(1)
