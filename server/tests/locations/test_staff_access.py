from datetime import timedelta

import pytest

from havenline.core.clock import get_current_time
from tests.support.alerts import cancel_alert, get_alert_detail, raise_alert, resolve_alert
from tests.support.api import get_error
from tests.support.locations import (
    build_change,
    build_point,
    format_past_time,
    list_ids,
    set_tracking,
    share_point,
    upload_changes,
    upload_points,
)
from tests.support.worker import get_mail_part


async def list_travellers(staff, **params):
    return (await staff.get("/staff/travellers", params=params)).json()["items"]


async def request_locations(staff, traveller):
    return await staff.get(f"/staff/travellers/{traveller.account.id}/locations")


async def list_accesses(traveller):
    items = (await traveller.get("/locations/accesses")).json()["items"]
    return [
        (item["staff"] and item["staff"]["name"], item["context"], item["readCount"])
        for item in items
    ]


async def test_officer_sees_the_newest_position_with_its_age(traveller, officer):
    newest_point = await share_point(traveller, recordedAt=format_past_time(minutes=10))
    await share_point(traveller, recordedAt=format_past_time(hours=1))

    [item] = await list_travellers(officer)

    assert item["position"]["id"] == newest_point["id"]
    assert item["position"]["ageSeconds"] == pytest.approx(600, abs=30)


async def test_locations_are_listed_newest_first(traveller, officer):
    older_point = await share_point(traveller, recordedAt=format_past_time(hours=1))
    newer_point = await share_point(traveller)

    items = (await request_locations(officer, traveller)).json()["items"]

    assert list_ids(items) == list_ids([newer_point, older_point])


async def test_switching_off_hides_all_positions(traveller, officer):
    await share_point(traveller)

    await set_tracking(traveller, False)

    assert [item["position"] for item in await list_travellers(officer)] == [None]
    assert (await request_locations(officer, traveller)).json()["items"] == []
    assert await list_accesses(traveller) == []


async def test_deactivated_traveller_shares_nothing(traveller, officer, database):
    await share_point(traveller)

    await database.execute_sql("UPDATE users SET active = false")

    assert [item["position"] for item in await list_travellers(officer)] == [None]


async def test_traveller_of_an_inactive_client_shares_nothing(traveller, officer, database):
    await share_point(traveller)

    await database.execute_sql("UPDATE client_companies SET active = false")

    assert [item["position"] for item in await list_travellers(officer)] == [None]
    assert (await request_locations(officer, traveller)).json()["items"] == []


async def test_open_alert_shares_only_its_own_traveller(traveller, officer, colleague):
    await share_point(colleague)
    await set_tracking(colleague, False)

    await raise_alert(traveller)
    await upload_points(traveller, build_point(reason="emergency"))

    sharing_travellers = [item for item in await list_travellers(officer) if item["position"]]
    assert list_ids(sharing_travellers) == [str(traveller.account.id)]
    assert (await request_locations(officer, colleague)).json()["items"] == []


async def test_officer_of_another_client_sees_nothing(traveller, other_officer):
    await share_point(traveller)

    assert await list_travellers(other_officer) == []
    assert get_error(await request_locations(other_officer, traveller)) == (404, "not_found")


async def test_traveller_is_found_by_address(traveller, operator, factory, client_company):
    await factory.create_traveller(client_company)

    items = await list_travellers(operator, email=traveller.account.email.upper())

    assert list_ids(items) == [str(traveller.account.id)]


async def test_each_reader_and_context_is_logged(traveller, officer, operator):
    await share_point(traveller)

    await list_travellers(officer)
    await request_locations(operator, traveller)

    assert sorted(await list_accesses(traveller)) == [
        ("Daniel Okafor", "traveller_list", 1),
        ("Priya Nair", "history", 1),
    ]


async def test_reads_are_counted_per_hour(traveller, officer, clock):
    clock.move_to(get_current_time().replace(minute=5) + timedelta(hours=1))
    await share_point(traveller)

    for _ in range(3):
        await list_travellers(officer)
        clock.shift(timedelta(minutes=30))

    assert [read_count for *_, read_count in await list_accesses(traveller)] == [1, 2]


async def test_webhook_delivery_is_logged(factory, worker):
    client = await factory.create_client(
        webhook_url="https://hooks.invalid/alerts", webhook_secret="secret"
    )
    traveller = await factory.create_traveller(client)
    await raise_alert(traveller)

    await worker.run_jobs()

    assert await list_accesses(traveller) == [(None, "webhook", 1)]


async def test_closed_alert_shows_staff_no_position(traveller, officer):
    alert = await raise_alert(traveller)
    await resolve_alert(officer, alert)

    detail = await get_alert_detail(officer, alert)

    assert (detail["lat"], detail["lng"], detail["positionText"]) == (
        None,
        None,
        "no longer shared",
    )
    assert await list_accesses(traveller) == []


async def test_frame_of_a_closed_alert_has_no_position(traveller, officer):
    async with officer.open_authenticated_socket("/staff/realtime") as socket:
        alert = await raise_alert(traveller)
        await socket.receive_event("alert:state")

        await cancel_alert(traveller, alert)

        frame = await socket.receive_event("alert:state")
    assert (frame["state"], frame["lat"]) == ("cancelled", None)


async def test_mail_about_a_closed_alert_has_no_position(traveller, officer, worker):
    await raise_alert(traveller, cancelledAt=format_past_time())

    await worker.run_jobs()

    [mail] = worker.mails
    assert "no longer shared" in get_mail_part(mail)


async def test_console_reads_the_switch_from_the_tracking_enabled_column(traveller, database):
    await set_tracking(traveller, True)

    assert (await database.execute_sql("SELECT tracking_enabled FROM users")).scalar() is True


async def test_alert_does_not_share_withdrawn_positions(traveller, officer):
    await share_point(traveller)
    await set_tracking(traveller, False)

    await raise_alert(traveller)

    assert [item["position"] for item in await list_travellers(officer)] == [None]
    assert (await request_locations(officer, traveller)).json()["items"] == []


async def test_switching_off_during_an_alert_hides_nothing(traveller, officer):
    point = await share_point(traveller)
    await raise_alert(traveller)

    await set_tracking(traveller, False)

    assert list_ids((await request_locations(officer, traveller)).json()["items"]) == [point["id"]]


async def test_slow_device_clock_does_not_share_withdrawn_positions(traveller, officer):
    await share_point(traveller)
    await set_tracking(traveller, False)

    await raise_alert(traveller, createdAt=format_past_time(hours=1))

    assert (await request_locations(officer, traveller)).json()["items"] == []


async def test_withdrawn_point_is_not_copied_to_an_alert(traveller, officer):
    await upload_changes(traveller, build_change(True, hours=5), build_change(False, hours=2))
    alert = await raise_alert(traveller, lat=None, lng=None)

    await upload_points(traveller, build_point(recordedAt=format_past_time(hours=3)))

    assert (await get_alert_detail(officer, alert))["lat"] is None


async def test_alert_does_not_share_the_points_of_a_closed_one(traveller, officer):
    closed_alert = await raise_alert(traveller)
    await upload_points(traveller, build_point(reason="emergency"))
    await resolve_alert(officer, closed_alert)

    await raise_alert(traveller)

    assert (await request_locations(officer, traveller)).json()["items"] == []


async def test_closed_alert_does_not_withdraw_tracked_points(traveller, officer):
    point = await share_point(traveller)
    await cancel_alert(traveller, await raise_alert(traveller))
    await raise_alert(traveller)

    await set_tracking(traveller, False)

    assert list_ids((await request_locations(officer, traveller)).json()["items"]) == [point["id"]]
