import pytest

from benchmarks.support.processes import ServerProcess, WorkerProcess, find_free_port
from dev.database import create_temporary_database

CREATE_CLIENT = ("create-client", "--name=Acme", "--domain=acme.example", "--hotline=+442079460000")


@pytest.fixture
async def empty_database_url():
    async with create_temporary_database() as database_url:
        yield database_url


@pytest.mark.parametrize("command", ["serve", "run-worker"])
@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", None),
        ("SECRET_KEY", None),
        ("SMTP_URL", None),
        ("MAIL_FROM", None),
        ("SECRET_KEY", "confidential".ljust(31, "x")),
        ("SMTP_URL", "imap://user:confidential@127.0.0.1"),
        ("TRUSTED_PROXIES", "10.0.0.0/8, everyone"),
    ],
)
async def test_invalid_setting_is_named_without_its_value(cli, command, name, value):
    cli.environment[name] = value

    result = await cli.run_command(command)

    assert result.exit_code == 1
    assert name in result.stderr
    assert "confidential" not in result.stderr


@pytest.mark.parametrize("process_class", [ServerProcess, WorkerProcess])
async def test_process_refuses_an_unmigrated_database(
    environment, empty_database_url, process_class
):
    with pytest.raises(RuntimeError, match=r"code 1:\nError: .* Run `havenline migrate`"):
        async with process_class(environment | {"DATABASE_URL": empty_database_url}):
            pass


@pytest.mark.parametrize("url_suffix", ["_missing", "?sslmode=unknown", "?connect_timeout=5"])
async def test_worker_refuses_a_wrong_database_url(environment, url_suffix):
    database_url = environment["DATABASE_URL"] + url_suffix

    with pytest.raises(RuntimeError, match="code 1:\nError: cannot use the database"):
        async with WorkerProcess(environment | {"DATABASE_URL": database_url}):
            pass


async def test_command_on_an_unmigrated_database_names_the_remedy(cli, empty_database_url):
    cli.environment["DATABASE_URL"] = empty_database_url

    result = await cli.run_command(*CREATE_CLIENT)

    assert result.exit_code == 1
    assert "Run `havenline migrate`" in result.stderr


async def test_command_names_a_missing_database(cli, empty_database_url):
    cli.environment["DATABASE_URL"] = empty_database_url.replace("_test_", "_missing_")

    result = await cli.run_command("migrate")

    assert result.exit_code == 1
    assert "does not exist" in result.stderr


async def test_server_starts_during_a_database_outage(environment):
    database_url = f"postgresql://havenline@127.0.0.1:{find_free_port()}/havenline"

    async with (
        ServerProcess(environment | {"DATABASE_URL": database_url}) as server,
        server.create_http_client() as http_client,
    ):
        assert (await http_client.get("/health")).status_code == 503
