from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.invitations import create_invitations
from havenline.accounts.invitees import create_invitee_parser
from havenline.accounts.schemas import Invitee
from havenline.core.commands import run_in_transaction
from havenline.imports.commands import DryRunOption, FileArgument, print_progress, run_import
from havenline.imports.files import read_file

commands = typer.Typer()


@commands.command()
def import_invitations(
    path: FileArgument, client_id: Annotated[UUID, typer.Option()], dry_run: DryRunOption = False
) -> None:
    """Invite the addresses in a CSV or XLSX file."""
    parser = run_in_transaction(lambda db: create_invitee_parser(db, client_id))

    async def store_invitations(db: AsyncSession, invitees: list[Invitee]) -> str:
        emails = [invitee.email for invitee in invitees]
        await create_invitations(db, client_id, emails)
        result_lines = [f"Invited {email}" for email in emails]
        return "\n".join([*result_lines, f"Invitations created: {len(emails):,}"])

    run_import(
        lambda: parser.parse_file(read_file(path), print_progress),
        store_invitations,
        dry_run=dry_run,
    )
