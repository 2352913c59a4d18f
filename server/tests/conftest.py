"""One temporary database and one live server for the run; each test starts with empty tables."""

from datetime import UTC, datetime

import httpx2
import pytest
import structlog
import time_machine

from benchmarks.support.database import create_migrated_database
from benchmarks.support.smtp_sink import SmtpSink
from dev.database import create_temporary_database
from dev.embedded_server import serve_app
from havenline.app import create_app
from havenline.core.database import Base, open_database
from havenline.core.settings import Settings
from havenline.migrations.runner import apply_migrations
from tests.support.api import ApiClient
from tests.support.cli import Cli
from tests.support.database import DatabaseProbe
from tests.support.factories import Factory
from tests.support.worker import Worker


def pytest_configure():
    # The default formatter prints every local variable, which takes seconds per exception.
    renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    structlog.configure(processors=[renderer])


@pytest.fixture(scope="session")
async def settings():
    async with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            secret_key="test-secret-key-with-at-least-32-characters",
            smtp_url="smtp://smtp.invalid",
            mail_from="Havenline <no-reply@havenline.example>",
            official_advice_base_url=None,
        )


@pytest.fixture(scope="session")
async def session_factory(settings):
    async with open_database(settings) as session_factory:
        async with session_factory.begin() as db:
            await apply_migrations(db)
        yield session_factory


@pytest.fixture(scope="session")
async def http_client(settings, session_factory):
    async with (
        serve_app(create_app(settings)) as port,
        httpx2.AsyncClient(
            base_url=f"http://127.0.0.1:{port}",
            timeout=30,
            limits=httpx2.Limits(keepalive_expiry=1),
            trust_env=False,
        ) as http_client,
    ):
        yield http_client


@pytest.fixture
async def database(session_factory):
    async with session_factory.begin() as db:
        for table in reversed(Base.metadata.sorted_tables):
            await db.execute(table.delete())
    return DatabaseProbe(session_factory)


@pytest.fixture
async def isolated_settings(settings):
    """A separate database, so that an outage does not reach the server of the other tests."""
    async with create_migrated_database(str(settings.smtp_url)) as isolated_settings:
        yield isolated_settings


@pytest.fixture
def anonymous(http_client, database):
    return ApiClient(http_client)


@pytest.fixture
def factory(settings, database, http_client):
    return Factory(settings, database, http_client)


@pytest.fixture
async def client_company(factory):
    return await factory.create_client()


@pytest.fixture
async def traveller(factory, client_company):
    return await factory.create_traveller(client_company)


@pytest.fixture
async def colleague(factory, client_company):
    """A second traveller of `client_company`."""
    return await factory.create_traveller(client_company)


@pytest.fixture
async def officer(factory, client_company):
    return await factory.create_officer(client_company)


@pytest.fixture
async def other_officer(factory):
    """An officer of a client other than `client_company`."""
    return await factory.create_officer(await factory.create_client())


@pytest.fixture
async def operator(factory):
    return await factory.create_operator()


@pytest.fixture
def worker(settings, database):
    return Worker(settings, database.session_factory)


@pytest.fixture
async def sink():
    async with SmtpSink() as sink:
        yield sink


@pytest.fixture
def cli(settings, database):
    return Cli(settings)


@pytest.fixture
def clock():
    """Advance it with `clock.shift(timedelta(...))`."""
    with time_machine.travel(datetime.now(UTC)) as clock:
        yield clock
