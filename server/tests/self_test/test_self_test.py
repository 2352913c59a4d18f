import pytest

from havenline.alerts.models import AlertEvent, EmergencyAlert
from havenline.messages.models import Thread
from havenline.outbox.models import OutboxEntry
from tests.support.alerts import build_alert_request, raise_alert
from tests.support.api import get_error


@pytest.fixture
async def client_company(factory):
    return await factory.create_client(feature_flags=["alert_self_test"])


async def send_test_alert(traveller):
    response = await traveller.post("/test-alerts", build_alert_request())
    assert response.status_code == 200, response.text
    return response.json()


async def test_receipt_echoes_the_id(traveller):
    request = build_alert_request()

    response = await traveller.post("/test-alerts", request)

    assert response.json()["id"] == request["id"]


@pytest.mark.parametrize("model", [EmergencyAlert, AlertEvent, Thread, OutboxEntry])
async def test_nothing_is_stored(traveller, database, model):
    await send_test_alert(traveller)

    assert await database.list_rows(model) == []


async def test_tracking_stays_off(traveller):
    await send_test_alert(traveller)

    assert (await traveller.get("/me")).json()["trackingEnabled"] is False


async def test_staff_socket_announces_only_the_real_alert(traveller, officer):
    async with officer.open_authenticated_socket("/staff/realtime") as socket:
        await send_test_alert(traveller)
        alert = await raise_alert(traveller)

        assert (await socket.receive_event("alert:state"))["id"] == alert["id"]


async def test_real_alert_with_the_same_id_is_not_a_duplicate(traveller):
    receipt = await send_test_alert(traveller)

    response = await traveller.post("/alerts", build_alert_request(id=receipt["id"]))

    assert response.status_code == 201


async def test_client_without_the_flag_is_refused(factory):
    traveller = await factory.create_traveller(await factory.create_client())

    response = await traveller.post("/test-alerts", build_alert_request())

    assert get_error(response) == (403, "feature_disabled")
