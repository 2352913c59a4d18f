from datetime import timedelta

import pytest

from tests.support.alerts import get_alert_detail, reply_to_alert


@pytest.fixture
async def inserted_alert(traveller, officer, database, worker):
    await database.execute_sql(
        "INSERT INTO emergency_alerts (user_id, lat, lng, state, created_at) "
        "VALUES (:user_id, -1.28, 36.81, 'sent', now())",
        user_id=traveller.account.id,
    )
    await worker.run_jobs()
    [alert] = (await officer.get("/staff/alerts")).json()["items"]
    return alert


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
