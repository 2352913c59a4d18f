import pytest

from benchmarks.support.processes import ServerProcess, WorkerProcess, build_environment
from tests.support.api import ApiClient


@pytest.fixture
def environment(settings, database, sink):
    return build_environment(settings) | {"SMTP_URL": sink.url}


@pytest.fixture
async def server_process(environment):
    async with ServerProcess(environment) as server_process:
        yield server_process


@pytest.fixture
async def worker_process(environment):
    async with WorkerProcess(environment) as worker_process:
        yield worker_process


@pytest.fixture
async def remote_traveller(server_process, traveller):
    """`traveller`, connected to `server_process`."""
    async with server_process.create_http_client() as http_client:
        yield ApiClient(http_client, traveller.token, traveller.account)
