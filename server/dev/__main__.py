"""Prepares the development database, then runs the API, the worker and the test login API."""

import asyncio
import logging
from contextlib import AsyncExitStack
from typing import Annotated

import asyncpg
import typer
from pydantic import SecretStr

from dev.database import create_database_if_missing, create_temporary_database, get_database_url
from dev.embedded_server import serve_app
from dev.login_api import create_login_api
from dev.phone_api import create_phone_api, is_private_address, load_secret_key
from dev.seed import seed_database
from dev.seed.invitations import seed_invitations
from dev.settings import create_dev_settings
from havenline.app import create_app
from havenline.core.commands import exit_with_error
from havenline.core.database import open_database
from havenline.core.logging import configure_logging
from havenline.core.settings import Settings
from havenline.migrations.runner import apply_migrations
from havenline.process_commands import wait_for_termination_signal
from havenline.worker import start_worker


async def prepare_database(resources: AsyncExitStack, is_temporary: bool) -> str:
    try:
        if is_temporary:
            return await resources.enter_async_context(create_temporary_database())
        await create_database_if_missing(get_database_url())
    except (OSError, asyncpg.PostgresError) as error:
        exit_with_error(
            f"cannot use PostgreSQL ({type(error).__name__}). Start it, or set DATABASE_URL to "
            "postgresql://USER:PASSWORD@HOST:PORT/havenline_dev."
        )
    return get_database_url()


async def serve_phone_api(
    resources: AsyncExitStack, settings: Settings, host: str, port: int
) -> None:
    try:
        await resources.enter_async_context(serve_app(create_phone_api(settings), port, host))
    except OSError as error:
        exit_with_error(f"cannot listen on --phone-host {host}: {error.strerror}.")


async def run_servers(
    api_port: int,
    login_api_port: int,
    smtp_port: int,
    is_database_temporary: bool,
    phone_host: str | None,
) -> None:
    async with AsyncExitStack() as resources:
        database_url = await prepare_database(resources, is_database_temporary)
        settings = create_dev_settings(database_url, smtp_port)
        if phone_host:
            settings.secret_key = SecretStr(load_secret_key())
        session_factory = await resources.enter_async_context(open_database(settings))
        async with session_factory.begin() as db:
            await apply_migrations(db)
            await seed_database(db)
            await seed_invitations(db, settings)
        if phone_host:
            await serve_phone_api(resources, settings, phone_host, api_port)
        async with (
            start_worker(settings),
            serve_app(create_login_api(settings, session_factory), login_api_port),
            serve_app(create_app(settings), api_port),
        ):
            await wait_for_termination_signal()


def main(
    api_port: int = 8000,
    login_api_port: int = 8001,
    smtp_port: int = 2525,
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database and drop it on exit.")
    ] = False,
    phone_host: Annotated[
        str | None, typer.Option(help="Also serve the traveller routes on this local address.")
    ] = None,
) -> None:
    if phone_host and not is_private_address(phone_host):
        exit_with_error(f"--phone-host must be one private IPv4 address, but is {phone_host}.")
    configure_logging(logging.WARNING)
    asyncio.run(run_servers(api_port, login_api_port, smtp_port, temporary_database, phone_host))


typer.run(main)
