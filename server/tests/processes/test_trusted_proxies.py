import pytest

from benchmarks.support.processes import ServerProcess
from havenline.accounts.models import AuthEvent


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_source"),
    [("", "10.0.0.5"), ("127.0.0.1, 10.0.0.0/8", "203.0.113.7"), ("10.0.0.0/8", "127.0.0.1")],
    ids=["default_is_loopback", "two_proxies", "untrusted_peer"],
)
async def test_client_address_is_the_last_untrusted_one(
    environment, database, trusted_proxies, expected_source
):
    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7, 10.0.0.5"}
    async with (
        ServerProcess(environment | {"TRUSTED_PROXIES": trusted_proxies}) as server,
        server.create_http_client() as http_client,
    ):
        body = {"email": "maya@northwind.example"}
        await http_client.post("/auth/email-code", json=body, headers=headers)

    assert {event.source for event in await database.list_rows(AuthEvent)} == {expected_source}
