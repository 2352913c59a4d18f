import asyncio
from datetime import timedelta

from tests.support.alerts import (
    cancel_alert,
    get_alert_detail,
    list_timeline_types,
    raise_alert,
    reply_to_alert,
    resolve_alert,
)
from tests.support.api import get_error


async def test_reply_acknowledges_with_the_officer_name(traveller, officer):
    alert = await raise_alert(traveller)

    await reply_to_alert(officer, alert)

    detail = await get_alert_detail(officer, alert)
    assert (detail["state"], detail["acknowledgedByName"]) == ("acknowledged", "Daniel Okafor")


async def test_second_reply_keeps_the_first_officer_name(traveller, officer, operator):
    alert = await raise_alert(traveller)
    await reply_to_alert(officer, alert)

    await reply_to_alert(operator, alert)

    assert (await get_alert_detail(officer, alert))["acknowledgedByName"] == "Daniel Okafor"


async def test_reply_inserted_with_sql_acknowledges(traveller, officer, database, worker):
    alert = await raise_alert(traveller)
    await database.execute_sql(
        "INSERT INTO messages (thread_id, sender_role, body) VALUES (:id, 'officer', 'On my way')",
        id=alert["threadId"],
    )

    await worker.run_jobs()

    assert (await get_alert_detail(officer, alert))["state"] == "acknowledged"


async def test_cancel_at_60_seconds_closes_the_alert(traveller):
    response = await cancel_alert(traveller, await raise_alert(traveller), delay_seconds=60)

    assert response.json()["state"] == "cancelled"


async def test_cancel_after_60_seconds_is_refused(traveller):
    response = await cancel_alert(traveller, await raise_alert(traveller), delay_seconds=61)

    assert get_error(response) == (409, "cancel_window_expired")


async def test_acknowledged_alert_can_be_cancelled(traveller, officer):
    alert = await raise_alert(traveller)
    await reply_to_alert(officer, alert)

    assert (await cancel_alert(traveller, alert)).json()["state"] == "cancelled"


async def test_cancel_that_arrives_after_2_minutes_leaves_the_alert_open(traveller, clock):
    alert = await raise_alert(traveller)
    clock.shift(timedelta(seconds=121))

    result = (await cancel_alert(traveller, alert)).json()

    assert result["state"] == "sent"
    assert result["cancelRequestedAt"] is not None


async def test_reply_does_not_reopen_a_cancelled_alert(traveller, officer):
    alert = await raise_alert(traveller)
    await cancel_alert(traveller, alert)

    await reply_to_alert(officer, alert)

    assert (await get_alert_detail(officer, alert))["state"] == "cancelled"


async def test_cancel_does_not_change_a_resolved_alert(traveller, officer):
    alert = await raise_alert(traveller)
    await resolve_alert(officer, alert)

    assert (await cancel_alert(traveller, alert)).json()["state"] == "resolved"


async def test_cancel_racing_a_reply_always_ends_cancelled(traveller, officer):
    alerts = [await raise_alert(traveller) for _ in range(5)]

    for alert in alerts:
        await asyncio.gather(reply_to_alert(officer, alert), cancel_alert(traveller, alert))

    assert {(await list_timeline_types(officer, alert))[-1] for alert in alerts} == {"cancelled"}


async def test_safe_report_leaves_the_alert_open(traveller):
    alert = await raise_alert(traveller)

    result = (await traveller.post(f"/alerts/{alert['id']}/safe")).json()

    assert result["state"] == "sent"
    assert result["safeReportedAt"] is not None


async def test_timeline_lists_each_step_in_order(traveller, officer, worker):
    alert = await raise_alert(traveller)
    await worker.run_jobs()
    await reply_to_alert(officer, alert)
    await resolve_alert(officer, alert)

    event_types = await list_timeline_types(officer, alert)

    assert event_types == ["raised", "notified", "acknowledged", "resolved"]
