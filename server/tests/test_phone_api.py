import httpx2
import pytest
from websockets import InvalidStatus

from dev.embedded_server import serve_app
from dev.phone_api import create_phone_api, is_private_address, load_secret_key
from tests.support.api import ApiClient


@pytest.fixture(scope="module")
async def phone_client(settings, session_factory):
    async with (
        serve_app(create_phone_api(settings)) as port,
        httpx2.AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client,
    ):
        yield client


async def test_traveller_route_is_served(phone_client, traveller):
    response = await ApiClient(phone_client, traveller.token).get("/me")

    assert response.status_code == 200


@pytest.mark.parametrize("path", ["/staff/alerts", "/%73taff/alerts"])
async def test_staff_route_refuses_valid_token(phone_client, operator, path):
    response = await ApiClient(phone_client, operator.token).get(path)

    assert response.status_code == 404


async def test_staff_socket_is_refused(phone_client):
    with pytest.raises(InvalidStatus):
        async with ApiClient(phone_client).connect_socket("/staff/realtime"):
            pass


def test_secret_key_survives_restart(tmp_path):
    assert load_secret_key(tmp_path / "key") == load_secret_key(tmp_path / "key")


def test_secret_key_differs_between_checkouts(tmp_path):
    assert load_secret_key(tmp_path / "first") != load_secret_key(tmp_path / "second")


@pytest.mark.parametrize(
    ("host", "expected"),
    [("192.168.1.20", True), ("0.0.0.0", False), ("1.2.3.4", False), ("laptop", False)],
)
def test_only_one_private_address_is_accepted(host, expected):
    assert is_private_address(host) is expected
