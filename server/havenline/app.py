"""The ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import structlog
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import iter_route_contexts

from havenline.alerts.receiver import AlertReceiver
from havenline.core.database import fill_pool, open_database, open_engine
from havenline.core.error_handlers import register_error_handlers
from havenline.core.garbage_collection import (
    collect_garbage_periodically,
    configure_garbage_collector,
)
from havenline.core.logging import configure_logging
from havenline.core.request_context import RequestContextMiddleware
from havenline.core.request_limits import RequestLimitMiddleware
from havenline.core.schemas import ErrorResponse
from havenline.core.settings import Settings
from havenline.core.tasks import run_in_background
from havenline.realtime.listener import run_change_listener
from havenline.routers import ROUTERS
from havenline.staff.dependencies import require_staff_token

ALERT_POOL_SIZE = 5
# The app retries an alert at this interval, and the retry needs a working connection.
ALERT_STATEMENT_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    async with (
        open_database(app.state.settings) as session_factory,
        open_engine(
            app.state.settings, ALERT_POOL_SIZE, "AUTOCOMMIT", ALERT_STATEMENT_TIMEOUT_SECONDS
        ) as alert_engine,
        run_change_listener(app.state.settings) as change_listener,
        run_in_background(fill_pool(alert_engine, ALERT_POOL_SIZE)),
        run_in_background(collect_garbage_periodically()),
    ):
        app.state.session_factory = session_factory
        app.state.alert_receiver = AlertReceiver(alert_engine, app.state.settings)
        app.state.change_listener = change_listener
        logger.info("server_started")
        yield
    logger.info("server_stopped")


def build_api() -> FastAPI:
    """Return the application without settings, which is enough to export its OpenAPI file."""
    app = FastAPI(
        title="Havenline",
        version=version("havenline"),
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
        # FastAPI's documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=3)
    app.add_middleware(RequestLimitMiddleware, authorize_large_body=require_staff_token)
    # The last middleware is the outermost, so it also answers for errors of the others.
    app.add_middleware(RequestContextMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.state.is_schema_checked = False
    return app


def create_app_from_environment() -> FastAPI:
    """The factory that each process of `havenline serve` calls."""
    configure_logging()
    app = create_app(Settings())
    # FastAPI otherwise prepares the routes during the first request, which blocks the event loop.
    list(iter_route_contexts(app.routes))
    configure_garbage_collector()
    return app
