import asyncio
from datetime import datetime, timedelta

import pytest

from havenline.alerts.models import EmergencyAlert
from havenline.core.clock import get_current_time
from havenline.messages.models import Message, SenderRole
from tests.support.alerts import build_alert_request, get_alert_detail, raise_alert, resolve_alert
from tests.support.api import get_error
from tests.support.locations import build_point, upload_points


async def test_new_alert_is_stored_as_sent_with_its_position(traveller, database):
    await raise_alert(traveller, lat=-1.5, lng=36.5)

    [alert] = await database.list_rows(EmergencyAlert)
    assert (alert.state, alert.lat, alert.lng) == ("sent", -1.5, 36.5)


async def test_repeated_id_answers_duplicate_alert(traveller):
    alert = await raise_alert(traveller)

    response = await traveller.post("/alerts", build_alert_request(id=alert["id"]))

    assert get_error(response) == (409, "duplicate_alert")


async def test_id_of_another_traveller_is_not_reported_as_delivered(
    traveller, factory, client_company
):
    alert = await raise_alert(await factory.create_traveller(client_company))

    response = await traveller.post("/alerts", build_alert_request(id=alert["id"]))

    assert get_error(response) == (409, "id_conflict")


async def test_concurrent_retries_give_one_alert_and_one_mail(traveller, officer, worker):
    request = build_alert_request()

    responses = await asyncio.gather(*(traveller.post("/alerts", request) for _ in range(8)))
    await worker.run_jobs()

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7
    assert len(worker.mails) == 1


@pytest.mark.parametrize("created_at", ["1970-01-01T00:00:00Z", "2099-06-01T12:00:00Z"])
async def test_wrong_device_clock_is_stored_beside_the_server_time(traveller, created_at):
    alert = await raise_alert(traveller, createdAt=created_at)

    assert alert["createdAt"] == created_at
    assert get_current_time() - datetime.fromisoformat(alert["receivedAt"]) < timedelta(minutes=1)


async def test_position_age_is_subtracted_from_the_server_time(traveller):
    alert = await raise_alert(traveller, positionAgeSeconds=600)

    recorded_at = datetime.fromisoformat(alert["positionRecordedAt"])
    assert datetime.fromisoformat(alert["receivedAt"]) - recorded_at == timedelta(minutes=10)


async def test_officer_sees_the_stay_city_without_a_position(traveller, officer, factory):
    await factory.create_stay(traveller, city="Mombasa")

    alert = await raise_alert(traveller, lat=None, lng=None)

    assert (await get_alert_detail(officer, alert))["positionText"].startswith("Mombasa, KE")


async def test_officer_sees_position_unknown_without_a_position_or_stay(traveller, officer):
    alert = await raise_alert(traveller, lat=None, lng=None)

    assert (await get_alert_detail(officer, alert))["positionText"] == "position unknown"


async def test_open_alert_enables_tracking(traveller):
    await raise_alert(traveller)

    assert (await traveller.get("/me")).json()["trackingEnabled"] is True


async def test_tracking_returns_to_off_when_the_alert_closes(traveller, officer):
    await resolve_alert(officer, await raise_alert(traveller))

    assert (await traveller.get("/me")).json()["trackingEnabled"] is False


async def test_later_emergency_point_updates_the_position(traveller, officer):
    alert = await raise_alert(traveller, lat=None, lng=None)

    await upload_points(traveller, build_point(lat=-1.3, lng=36.9, reason="emergency"))

    detail = await get_alert_detail(officer, alert)
    assert (detail["lat"], detail["lng"]) == (-1.3, 36.9)


async def test_alert_does_not_wait_for_the_message_sequence_lock(traveller, session_factory):
    thread_id = (await raise_alert(traveller))["threadId"]
    async with session_factory.begin() as db:
        db.add(Message(thread_id=thread_id, sender_role=SenderRole.SYSTEM, body="Uncommitted"))
        await db.flush()

        alert = await asyncio.wait_for(raise_alert(traveller), timeout=10)

    assert alert["state"] == "sent"


async def test_position_without_an_age_dates_from_created_at(traveller):
    created_at = get_current_time() - timedelta(hours=1)

    alert = await raise_alert(traveller, createdAt=created_at.isoformat())

    assert datetime.fromisoformat(alert["positionRecordedAt"]) == created_at
