"""The `havenline` command."""

import typer

import havenline.accounts.commands
import havenline.clients.commands
import havenline.destinations.commands
import havenline.places.commands
import havenline.process_commands
import havenline.staff.commands

cli = typer.Typer(
    help="Run and administer a Havenline server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(havenline.process_commands.commands)
cli.add_typer(havenline.clients.commands.commands)
cli.add_typer(havenline.staff.commands.commands)
cli.add_typer(havenline.accounts.commands.commands)
cli.add_typer(havenline.places.commands.commands)
cli.add_typer(havenline.destinations.commands.commands)
