"""The commands that run the server's processes."""

import asyncio
import json
import signal
from typing import Annotated

import structlog
import typer
import uvicorn

from havenline.core.commands import (
    OUTDATED_SCHEMA_MESSAGE,
    exit_with_database_error,
    exit_with_error,
    load_settings,
    run_in_transaction,
)
from havenline.core.database import open_database
from havenline.core.database_errors import is_database_unavailable, is_database_url_invalid
from havenline.core.http_protocol import HttpProtocol
from havenline.core.logging import configure_logging
from havenline.core.request_limits import MAX_FRAME_BYTES
from havenline.core.settings import Settings
from havenline.migrations.runner import apply_migrations, has_pending_migrations
from havenline.openapi import build_openapi_document
from havenline.worker import start_worker

commands = typer.Typer()
logger = structlog.get_logger()


async def check_schema(settings: Settings) -> None:
    """Exit if DATABASE_URL is wrong or migrations are pending. During an outage, continue."""
    try:
        async with open_database(settings) as session_factory, session_factory() as db:
            is_outdated = await has_pending_migrations(db)
    except Exception as error:
        if is_database_url_invalid(error) or not is_database_unavailable(error):
            exit_with_database_error(error)
        logger.exception("database_unavailable")
        return
    if is_outdated:
        exit_with_error(OUTDATED_SCHEMA_MESSAGE)


def prepare_process() -> Settings:
    settings = load_settings(Settings)
    configure_logging()
    asyncio.run(check_schema(settings))
    return settings


@commands.command("migrate")
def migrate_database() -> None:
    """Apply the database migrations."""
    run_in_transaction(apply_migrations)


@commands.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of server processes.")] = 1,
) -> None:
    """Serve the HTTP API and the WebSockets."""
    settings = prepare_process()
    logger.info("server_starting", host=host, port=port, worker_count=workers)
    # uvicorn raises the signal again after a graceful shutdown, and exits with 0 on an interrupt.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    uvicorn.run(
        "havenline.app:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        http=HttpProtocol,
        log_config=None,
        access_log=False,
        server_header=False,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        timeout_graceful_shutdown=20,
        ws_max_size=MAX_FRAME_BYTES,
        # Each ping wakes a phone's radio. Proxies commonly close a socket after 60 idle seconds.
        ws_ping_interval=50,
        # Compression doubles the memory per socket, and the frames are small.
        ws_per_message_deflate=False,
    )


async def wait_for_termination_signal() -> None:
    is_terminating = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, is_terminating.set)
    await is_terminating.wait()


@commands.command()
def run_worker() -> None:
    """Send mail and webhooks, and run the periodic jobs."""
    settings = prepare_process()

    async def run_until_terminated() -> None:
        async with start_worker(settings):
            logger.info("worker_started")
            await wait_for_termination_signal()
            logger.info("worker_stopping")
        logger.info("worker_stopped")

    asyncio.run(run_until_terminated())


@commands.command()
def export_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(build_openapi_document(), indent=2))
