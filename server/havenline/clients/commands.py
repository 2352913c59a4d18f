from typing import Annotated
from uuid import UUID

import typer

from havenline.clients import service
from havenline.clients.models import FeatureFlag
from havenline.clients.schemas import ClientCreate, ClientUpdate
from havenline.core.commands import run_in_transaction, validate_options

commands = typer.Typer()

SmsNumberOption = Annotated[
    str | None, typer.Option(help="Receives the offline SMS, if the hotline cannot.")
]


@commands.command()
def create_client(
    name: Annotated[str, typer.Option()],
    domain: Annotated[list[str], typer.Option(help="Corporate e-mail domain. Repeatable.")],
    hotline: Annotated[str, typer.Option(help="Assistance hotline, with its country code.")],
    sms_number: SmsNumberOption = None,
) -> None:
    """Create a client company and print its id."""
    values = validate_options(
        ClientCreate, name=name, email_domains=domain, hotline_number=hotline, sms_number=sms_number
    )
    typer.echo(run_in_transaction(lambda db: service.create_client(db, values)).id)


@commands.command()
def update_client(
    client_id: Annotated[UUID, typer.Option()],
    name: str | None = None,
    domain: Annotated[
        list[str] | None, typer.Option(help="Replaces all e-mail domains. Repeatable.")
    ] = None,
    hotline: str | None = None,
    sms_number: SmsNumberOption = None,
    remove_sms_number: Annotated[bool, typer.Option("--remove-sms-number")] = False,
    enable_feature: Annotated[list[FeatureFlag] | None, typer.Option(help="Repeatable.")] = None,
    disable_feature: Annotated[list[FeatureFlag] | None, typer.Option(help="Repeatable.")] = None,
    webhook_url: str | None = None,
    webhook_secret: Annotated[
        str | None, typer.Option(help="Signs webhook requests. 16 characters or more.")
    ] = None,
    remove_webhook: Annotated[bool, typer.Option("--remove-webhook")] = False,
    active: Annotated[bool | None, typer.Option("--active/--inactive")] = None,
) -> None:
    """Change a client company. Omitted options keep their values."""
    changes = validate_options(
        ClientUpdate,
        name=name,
        email_domains=domain,
        hotline_number=hotline,
        sms_number=sms_number,
        enabled_features=enable_feature,
        disabled_features=disable_feature,
        webhook_url=webhook_url,
        webhook_secret=webhook_secret,
        active=active,
    )
    if remove_sms_number:
        changes.sms_number = None
    if remove_webhook:
        changes.webhook_url = changes.webhook_secret = None
    run_in_transaction(lambda db: service.update_client(db, client_id, changes))
