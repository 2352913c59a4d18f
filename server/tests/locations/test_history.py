from datetime import timedelta

from havenline.alerts.models import EmergencyAlert
from havenline.core.clock import get_current_time
from havenline.locations import retention
from havenline.locations.models import LatestPosition, LocationAccess, LocationPoint, TrackingChange
from tests.support.alerts import raise_alert, resolve_alert
from tests.support.api import get_error
from tests.support.locations import (
    build_change,
    build_point,
    format_past_time,
    list_history,
    list_ids,
    list_rejection_codes,
    share_point,
    upload_changes,
    upload_points,
)


async def test_summary_splits_days_at_local_midnight(traveller):
    date = (get_current_time() - timedelta(days=3)).date()
    await share_point(traveller, recordedAt=f"{date}T20:59:00Z")
    after_midnight = await share_point(traveller, recordedAt=f"{date}T21:00:00Z")

    summary = (await traveller.get("/locations/summary?utcOffsetMinutes=180")).json()

    later_day, earlier_day = summary["days"]
    assert (summary["pointCount"], earlier_day["date"]) == (2, str(date))
    points = await list_history(traveller, since=later_day["startsAt"], before=later_day["endsAt"])
    assert list_ids(points) == [after_midnight["id"]]


async def test_deleting_history_affects_only_the_caller(traveller, colleague):
    await share_point(traveller)
    await share_point(colleague)

    await traveller.delete("/locations")

    assert (len(await list_history(traveller)), len(await list_history(colleague))) == (0, 1)


async def test_deleted_point_cannot_be_uploaded_again(traveller):
    point = await share_point(traveller)
    await traveller.delete("/locations")

    result = await upload_points(traveller, point, build_point())

    assert (list_rejection_codes(result), result["acceptedCount"]) == (["expired"], 1)


async def test_deleting_history_clears_the_positions_of_closed_alerts(traveller, officer, database):
    await resolve_alert(officer, await raise_alert(traveller))

    await traveller.delete("/locations")

    assert [alert.lat for alert in await database.list_rows(EmergencyAlert)] == [None]


async def test_history_cannot_be_deleted_during_an_alert(traveller):
    await share_point(traveller)
    await raise_alert(traveller)

    assert get_error(await traveller.delete("/locations")) == (409, "alert_open")
    assert len(await list_history(traveller)) == 1


async def test_expired_points_are_deleted_in_batches(
    traveller, worker, database, clock, monkeypatch
):
    monkeypatch.setattr(retention, "BATCH_ROW_COUNT", 2)
    recent_point = await share_point(traveller)
    await upload_points(
        traveller, *(build_point(recordedAt=format_past_time(days=2)) for _ in range(5))
    )
    clock.shift(timedelta(days=29))

    await worker.run_jobs()

    assert [str(row.id) for row in await database.list_rows(LocationPoint)] == [recent_point["id"]]


async def test_expired_point_is_hidden_before_the_job_runs(traveller, clock):
    await share_point(traveller)

    clock.shift(timedelta(days=30, minutes=1))

    assert await list_history(traveller) == []


async def test_copies_of_a_position_expire_with_it(traveller, officer, worker, database, clock):
    await share_point(traveller)
    await officer.get("/staff/travellers")
    await resolve_alert(officer, await raise_alert(traveller))
    clock.shift(timedelta(days=31))

    await worker.run_jobs()

    assert await database.list_rows(LatestPosition) == []
    assert await database.list_rows(LocationAccess) == []
    assert [alert.lat for alert in await database.list_rows(EmergencyAlert)] == [None]


async def test_retention_keeps_the_change_that_starts_the_current_period(
    traveller, worker, database, clock
):
    changes = [
        build_change(True, hours=3),
        build_change(False, hours=2),
        build_change(True, hours=1),
    ]
    await upload_changes(traveller, *changes)
    clock.shift(timedelta(days=31))

    await worker.run_jobs()

    assert [str(row.id) for row in await database.list_rows(TrackingChange)] == [changes[2]["id"]]
