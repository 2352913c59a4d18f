import pytest

from havenline.clients.models import ClientCompany
from tests.support.api import ApiClient


async def test_create_client_prints_the_id_of_the_stored_client(cli, database):
    result = await cli.run_command(
        "create-client", "--name=Acme", "--domain=ACME.example", "--hotline=+44 20 7946 0000"
    )

    [client] = await database.list_rows(ClientCompany)
    assert (result.stdout.strip(), client.email_domains) == (str(client.id), ["acme.example"])


@pytest.mark.parametrize("domain", ["acme.local", "acme.test"])
async def test_create_client_accepts_an_intranet_or_staging_domain(cli, domain):
    result = await cli.run_command(
        "create-client", "--name=Acme", "--domain", domain, "--hotline=+442079460000"
    )

    assert result.exit_code == 0


async def test_create_client_names_an_invalid_option(cli):
    result = await cli.run_command(
        "create-client", "--name=Acme", "--domain=acme.example", "--hotline=call us"
    )

    assert result.exit_code == 1
    assert "hotline" in result.stderr


async def test_update_client_changes_only_the_given_options(cli, database, client_company):
    await cli.run_command(
        "update-client", "--client-id", client_company.id, "--enable-feature=area_warnings"
    )

    [client] = await database.list_rows(ClientCompany)
    assert (client.name, client.feature_flags) == (client_company.name, ["area_warnings"])


async def test_update_client_refuses_a_webhook_without_a_secret(cli, client_company):
    result = await cli.run_command(
        "update-client", "--client-id", client_company.id, "--webhook-url=https://console.invalid"
    )

    assert "requires a webhook secret" in result.stderr


async def test_create_staff_prints_a_working_token(cli, http_client):
    result = await cli.run_command(
        "create-staff", "--role=operator", "--name=Priya", "--email=priya@provider.example"
    )

    response = await ApiClient(http_client, result.stdout.strip()).get("/staff/alerts")
    assert response.status_code == 200


async def test_create_staff_refuses_an_officer_without_a_client(cli):
    result = await cli.run_command(
        "create-staff", "--role=officer", "--name=Daniel", "--email=daniel@acme.example"
    )

    assert "requires a client id" in result.stderr


async def test_revoke_staff_ends_the_token(cli, officer):
    await cli.run_command("revoke-staff", "--email", officer.account.email)

    assert (await officer.get("/staff/alerts")).status_code == 401
