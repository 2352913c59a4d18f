from typing import Annotated
from uuid import UUID

import typer

from havenline.core.commands import run_in_transaction, validate_options
from havenline.staff import service
from havenline.staff.models import StaffRole
from havenline.staff.schemas import StaffCreate

commands = typer.Typer()


@commands.command()
def create_staff(
    role: Annotated[StaffRole, typer.Option()],
    name: Annotated[str, typer.Option()],
    email: Annotated[str, typer.Option(help="Receives the alert mail.")],
    client_id: Annotated[UUID | None, typer.Option(help="Required for an officer.")] = None,
) -> None:
    """Create an officer or operator and print their API token. Only its hash is stored."""
    values = validate_options(StaffCreate, role=role, name=name, email=email, client_id=client_id)
    token = service.generate_api_token()
    run_in_transaction(lambda db: service.create_staff(db, values, token))
    typer.echo(token)


@commands.command()
def revoke_staff(email: Annotated[str, typer.Option()]) -> None:
    """End every API token of this address, close its sockets and stop its alert mail."""
    run_in_transaction(lambda db: service.revoke_staff(db, email))
