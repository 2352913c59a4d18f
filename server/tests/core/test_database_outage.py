import asyncio
from contextlib import asynccontextmanager

import httpx2
import pytest

from benchmarks.support.database import terminate_connections
from benchmarks.support.processes import find_free_port
from benchmarks.support.waiting import wait_until
from dev.database import execute_maintenance_statement, quote_database_name
from dev.embedded_server import serve_app
from havenline.app import create_app
from havenline.core.database import open_database
from tests.support.alerts import build_alert_request
from tests.support.api import get_error
from tests.support.database import DatabaseProbe
from tests.support.factories import Factory
from tests.support.locks import lock_table

UNAVAILABLE = (503, "service_unavailable")


@asynccontextmanager
async def serve_api(settings):
    async with (
        serve_app(create_app(settings)) as port,
        httpx2.AsyncClient(
            base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False
        ) as http_client,
    ):
        yield http_client


@pytest.fixture
async def traveller(isolated_settings, monkeypatch):
    monkeypatch.setattr("havenline.app.ALERT_STATEMENT_TIMEOUT_SECONDS", 2)
    async with serve_api(isolated_settings) as http_client:
        async with open_database(isolated_settings) as session_factory:
            factory = Factory(isolated_settings, DatabaseProbe(session_factory), http_client)
            traveller = await factory.create_traveller(await factory.create_client())
        yield traveller


async def alter_database(settings, clause):
    url = str(settings.database_url)
    await execute_maintenance_statement(url, f"ALTER DATABASE {quote_database_name(url)} {clause}")
    await terminate_connections(settings)


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_connection_terminated_during_a_statement_gives_503(
    traveller, isolated_settings, method
):
    async with lock_table(isolated_settings, "emergency_alerts") as has_waiter:
        request = traveller.request(method, "/alerts", json=build_alert_request())
        response_task = asyncio.create_task(request)
        await wait_until(has_waiter)

        await terminate_connections(isolated_settings)

        assert get_error(await response_task) == UNAVAILABLE


async def test_statement_timeout_gives_503(traveller, isolated_settings):
    async with lock_table(isolated_settings, "emergency_alerts"):
        response = await traveller.post("/alerts", build_alert_request())

    assert get_error(response) == UNAVAILABLE


@pytest.mark.parametrize(
    "clause", ["ALLOW_CONNECTIONS false", "SET default_transaction_read_only = on"]
)
async def test_database_that_refuses_connections_or_writes_gives_503(
    traveller, isolated_settings, clause
):
    await alter_database(isolated_settings, clause)

    response = await traveller.post("/alerts", build_alert_request())

    assert get_error(response) == UNAVAILABLE


async def test_closed_database_port_gives_503(settings):
    database_url = f"postgresql://havenline@127.0.0.1:{find_free_port()}/havenline"

    async with serve_api(settings.model_copy(update={"database_url": database_url})) as http_client:
        assert get_error(await http_client.get("/health")) == UNAVAILABLE


async def test_first_alert_after_an_outage_is_stored(traveller, isolated_settings):
    await traveller.post("/alerts", build_alert_request())
    await alter_database(isolated_settings, "ALLOW_CONNECTIONS false")
    await alter_database(isolated_settings, "ALLOW_CONNECTIONS true")

    response = await traveller.post("/alerts", build_alert_request())

    assert response.status_code == 201


async def test_health_reports_an_outdated_schema(isolated_settings):
    async with open_database(isolated_settings) as session_factory:
        database = DatabaseProbe(session_factory)
        await database.execute_sql("UPDATE alembic_version SET version_num = '0002'")

    async with serve_api(isolated_settings) as http_client:
        assert get_error(await http_client.get("/health")) == UNAVAILABLE
