from datetime import timedelta

import pytest

from tests.support.alerts import get_alert_detail, raise_alert, resolve_alert
from tests.support.api import get_error
from tests.support.locations import (
    build_change,
    build_point,
    format_past_time,
    list_history,
    list_ids,
    list_rejection_codes,
    set_tracking,
    share_point,
    upload_changes,
    upload_points,
)


async def test_point_is_refused_while_tracking_is_off(traveller):
    result = await upload_points(traveller, build_point(), build_point(reason="emergency"))

    assert list_rejection_codes(result) == ["not_shared", "not_shared"]
    assert await list_history(traveller) == []


async def test_switch_without_a_device_time_admits_earlier_points(traveller):
    point = await share_point(traveller, recordedAt=format_past_time(hours=2), countryCode="ke")

    [stored] = await list_history(traveller)
    assert (stored["id"], stored["countryCode"]) == (point["id"], "KE")


async def test_point_recorded_after_switching_off_is_refused(traveller):
    await set_tracking(traveller, True)
    buffered_point = build_point()
    await set_tracking(traveller, False)

    await upload_points(traveller, build_point(), buffered_point)

    assert list_ids(await list_history(traveller)) == [buffered_point["id"]]


async def test_offline_switch_changes_admit_only_the_points_between_them(traveller):
    await upload_changes(
        traveller,
        build_change(True, hours=6),
        build_change(False, hours=4),
        build_change(True, hours=2),
    )
    points = [build_point(recordedAt=format_past_time(hours=hours)) for hours in (1, 3, 5, 7)]

    await upload_points(traveller, *points)

    assert list_ids(await list_history(traveller)) == list_ids([points[0], points[2]])


async def test_delayed_retry_does_not_switch_tracking_on_again(traveller):
    switch_on = build_change(True, minutes=2)
    await upload_changes(traveller, switch_on, build_change(False, minutes=1))

    await upload_changes(traveller, switch_on)

    assert (await traveller.get("/me")).json()["trackingEnabled"] is False


async def test_last_change_wins_when_the_device_clock_was_set_back(traveller):
    await upload_changes(traveller, build_change(True), build_change(False, hours=5))

    assert (await traveller.get("/me")).json()["trackingEnabled"] is False


async def test_repeated_batch_is_stored_once(traveller):
    point = await share_point(traveller)

    await upload_points(traveller, point, point)

    assert list_ids(await list_history(traveller)) == [point["id"]]


@pytest.mark.parametrize(
    "invalid_point", [build_point(lat=91), build_point(id="1"), None, "text", []]
)
async def test_invalid_point_does_not_block_the_batch(traveller, invalid_point):
    await set_tracking(traveller, True)

    result = await upload_points(traveller, build_point(), invalid_point, build_point())

    assert [(item["index"], item["code"]) for item in result["rejections"]] == [(1, "invalid")]
    assert len(await list_history(traveller)) == 2


async def test_batch_over_500_points_is_refused(traveller):
    response = await traveller.post("/locations", {"points": [build_point()] * 501})

    assert get_error(response) == (422, "validation_error")


@pytest.mark.parametrize("clock_lag_days", [-400, 400])
async def test_sent_at_corrects_a_wrong_device_clock(traveller, clock_lag_days):
    sent_at = format_past_time(days=clock_lag_days)
    await upload_changes(
        traveller, build_change(True, days=clock_lag_days, hours=2), sentAt=sent_at
    )
    point = build_point(recordedAt=format_past_time(days=clock_lag_days, hours=1))

    await upload_points(traveller, point, sentAt=sent_at)

    [stored] = await list_history(traveller)
    assert stored["ageSeconds"] == pytest.approx(3600, abs=30)


@pytest.mark.parametrize(
    ("recorded_at", "expected_code"),
    [("9998-12-31T00:00:00Z", "in_future"), ("0002-01-02T00:00:00Z", "expired")],
)
async def test_point_outside_the_last_30_days_is_refused(traveller, recorded_at, expected_code):
    await set_tracking(traveller, True)

    result = await upload_points(
        traveller, build_point(recordedAt=recorded_at), sentAt="5000-01-01T00:00:00Z"
    )

    assert list_rejection_codes(result) == [expected_code]


async def test_points_of_an_alert_are_stored_after_it_has_closed(traveller, officer, clock):
    alert = await raise_alert(traveller, createdAt=format_past_time(hours=2))
    await resolve_alert(officer, alert)
    clock.shift(timedelta(minutes=1))
    points = [
        build_point(reason="emergency", recordedAt=format_past_time(hours=hours))
        for hours in (0, 1, 3)
    ]

    await upload_points(traveller, *points)

    assert list_ids(await list_history(traveller)) == [points[1]["id"]]


async def test_older_point_does_not_replace_the_alert_position(traveller, officer):
    alert = await raise_alert(traveller, lat=10, lng=20)

    await upload_points(
        traveller, build_point(reason="emergency", recordedAt=format_past_time(minutes=5))
    )

    assert (await get_alert_detail(officer, alert))["lat"] == 10


async def test_slow_upload_keeps_a_point_recorded_just_before_the_switch_off(traveller):
    await upload_changes(
        traveller, build_change(True, seconds=600), build_change(False, seconds=300)
    )
    point = build_point(recordedAt=format_past_time(seconds=302))

    result = await upload_points(traveller, point, sentAt=format_past_time(seconds=10))

    assert result["acceptedCount"] == 1
