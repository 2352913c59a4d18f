import asyncio

import pytest

from havenline.accounts.models import User, UserSession
from havenline.alerts.models import EmergencyAlert
from havenline.core.database import Base
from havenline.locations.models import LocationPoint
from havenline.messages.models import Message
from havenline.stays.models import Stay
from tests.support.alerts import get_alert_detail, raise_alert, reply_to_alert, resolve_alert
from tests.support.api import get_error
from tests.support.locations import build_point, list_history, share_point


@pytest.fixture
async def closed_alert(traveller, officer, factory):
    """Gives `traveller` a push token, a stay, a point, an access log and a closed alert."""
    await traveller.patch("/me", {"pushToken": "push-token"})
    await factory.create_stay(traveller)
    await share_point(traveller)
    await officer.get("/staff/travellers")
    alert = await raise_alert(traveller, note="Room 412", stayCity="Nairobi", stayCountryCode="KE")
    await reply_to_alert(officer, alert, "Earlier message")
    await resolve_alert(officer, alert)
    return alert


async def find_personal_data(database, traveller):
    """Return each (table name, value) in the whole database that is about `traveller`."""
    user = traveller.account
    values = [
        str(user.id),
        user.email,
        "Lindqvist",
        "Nairobi",
        "Room 412",
        "Earlier message",
        "-1.2",
    ]
    matches = []
    for table in Base.metadata.sorted_tables:
        rows = await database.execute_sql(f"SELECT row::text FROM {table.name} AS row")
        content = "".join(rows.scalars())
        matches += [(table.name, value) for value in values if value in content]
    return matches


async def test_unregistering_leaves_no_personal_data(traveller, closed_alert, database):
    response = await traveller.delete("/me")

    assert response.status_code == 204
    assert await find_personal_data(database, traveller) == []


@pytest.mark.parametrize("has_open_alert", [False, True])
async def test_repeated_request_confirms_the_deletion(traveller, has_open_alert):
    if has_open_alert:
        await raise_alert(traveller)
    await traveller.delete("/me")

    assert (await traveller.delete("/me")).status_code == 204


async def test_ended_session_of_an_existing_account_is_refused(traveller, database):
    await database.execute_sql("DELETE FROM user_sessions")

    assert get_error(await traveller.delete("/me")) == (401, "unauthorized")


async def test_unregistering_revokes_the_token(traveller):
    await traveller.delete("/me")

    assert get_error(await traveller.get("/me")) == (401, "unauthorized")


async def test_unregistering_keeps_the_data_of_colleagues(traveller, colleague):
    await share_point(colleague)

    await traveller.delete("/me")

    assert len(await list_history(colleague)) == 1


async def test_closed_alert_keeps_its_times_and_states(traveller, officer, closed_alert):
    await traveller.delete("/me")

    detail = await get_alert_detail(officer, closed_alert)
    assert (detail["state"], detail["createdAt"]) == ("resolved", closed_alert["createdAt"])
    assert [event["type"] for event in detail["timeline"]] == ["raised", "acknowledged", "resolved"]


@pytest.mark.parametrize("has_open_alert", [False, True])
async def test_concurrent_uploads_leave_no_point(traveller, database, has_open_alert):
    await share_point(traveller)
    if has_open_alert:
        await raise_alert(traveller)
    uploads = [traveller.post("/locations", {"points": [build_point()]}) for _ in range(16)]

    responses = await asyncio.gather(*uploads[:4], traveller.delete("/me"), *uploads[4:])

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert await database.list_rows(LocationPoint) == []


async def test_open_alert_keeps_what_the_response_needs(
    traveller, officer, closed_alert, worker, database
):
    alert = await raise_alert(traveller)
    await reply_to_alert(officer, alert, "Stay inside.")

    await traveller.delete("/me")
    await worker.run_jobs()

    detail = await get_alert_detail(officer, alert)
    assert (detail["lat"], detail["traveller"]["name"]) == (alert["lat"], "Maya Lindqvist")
    assert [message.body for message in await database.list_rows(Message)] == ["Stay inside."]
    assert len(await database.list_rows(Stay)) == 1


async def test_open_alert_does_not_defer_the_other_deletions(traveller, closed_alert, database):
    await raise_alert(traveller)

    await traveller.delete("/me")

    assert await database.list_rows(LocationPoint) == []
    assert await database.list_rows(UserSession) == []
    assert [user.push_token for user in await database.list_rows(User)] == [None]
    [resolved_alert] = await database.list_rows(EmergencyAlert, state="resolved")
    assert (resolved_alert.user_id, resolved_alert.lat) == (None, None)


async def test_officers_are_told_when_an_alert_is_open(traveller, officer, worker):
    await raise_alert(traveller)

    await traveller.delete("/me")
    await worker.run_jobs()

    assert "Open alert: the phone of Maya Lindqvist was unregistered" in worker.list_subjects(
        officer
    )


async def test_erasure_completes_once_the_alert_is_resolved(
    traveller, officer, closed_alert, worker, database
):
    alert = await raise_alert(traveller)
    await traveller.delete("/me")

    await resolve_alert(officer, alert)
    await worker.run_jobs()

    assert await find_personal_data(database, traveller) == []
