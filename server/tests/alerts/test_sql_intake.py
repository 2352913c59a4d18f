from datetime import timedelta

import pytest

from havenline.alerts.models import EmergencyAlert
from tests.support.alerts import get_alert_detail, reply_to_alert, resolve_alert
from tests.support.locations import format_past_time, set_tracking, share_point


@pytest.fixture
def insert_alert(traveller, officer, database, worker):
    async def insert_and_complete_alert(lat=None, lng=None):
        await database.execute_sql(
            "INSERT INTO emergency_alerts (user_id, lat, lng, state, created_at) "
            "VALUES (:user_id, :lat, :lng, 'sent', now())",
            user_id=traveller.account.id,
            lat=lat,
            lng=lng,
        )
        await worker.run_jobs()
        [alert] = (await officer.get("/staff/alerts")).json()["items"]
        return alert

    return insert_and_complete_alert


@pytest.fixture
async def inserted_alert(insert_alert):
    return await insert_alert(lat=-1.28, lng=36.81)


async def test_officer_is_notified_once(inserted_alert, officer, worker):
    await worker.run_jobs()

    assert worker.list_subjects(officer) == ["EMERGENCY: Maya Lindqvist needs help"]


async def test_reply_acknowledges_the_alert(inserted_alert, officer):
    await reply_to_alert(officer, inserted_alert)

    assert (await get_alert_detail(officer, inserted_alert))["state"] == "acknowledged"


async def test_officer_is_reminded_after_2_minutes(inserted_alert, officer, worker, clock):
    clock.shift(timedelta(minutes=2))

    await worker.run_jobs()

    assert "EMERGENCY reminder: Maya Lindqvist is still waiting" in worker.list_subjects(officer)


async def test_alert_without_a_position_names_the_stay(traveller, factory, insert_alert):
    await factory.create_stay(traveller)

    alert = await insert_alert()

    assert alert["positionText"] == "Nairobi, KE (from the stay, no position)"


async def test_alert_without_a_position_gets_the_shared_one(traveller, insert_alert):
    point = await share_point(traveller)

    assert (await insert_alert())["lat"] == point["lat"]


async def test_alert_does_not_get_a_withdrawn_position(traveller, insert_alert):
    await share_point(traveller)
    await set_tracking(traveller, False)

    assert (await insert_alert())["lat"] is None


async def test_position_is_deleted_after_30_days(inserted_alert, officer, worker, database, clock):
    await resolve_alert(officer, inserted_alert)
    clock.shift(timedelta(days=31))

    await worker.run_jobs()

    assert [alert.lat for alert in await database.list_rows(EmergencyAlert)] == [None]


async def test_two_alerts_of_one_traveller_are_completed(traveller, officer, database, worker):
    await share_point(traveller)
    await database.execute_sql(
        "INSERT INTO emergency_alerts (user_id, created_at) VALUES (:id, now()), (:id, now())",
        id=traveller.account.id,
    )

    await worker.run_jobs()

    assert len(worker.list_subjects(officer)) == 2


async def test_older_point_does_not_replace_the_position(inserted_alert, traveller, officer):
    await share_point(traveller, recordedAt=format_past_time(hours=9))

    assert (await get_alert_detail(officer, inserted_alert))["lat"] == inserted_alert["lat"]
