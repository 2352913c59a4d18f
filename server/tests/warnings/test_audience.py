from datetime import timedelta

import pytest

from havenline.core.clock import get_current_time
from havenline.locations.models import AccessContext, LocationAccess
from havenline.places.models import SecurityArea
from tests.support.api import get_error
from tests.support.locations import set_tracking, share_point
from tests.support.messages import (
    build_warning_request,
    close_warning,
    list_message_kinds,
    list_messages,
    send_warning,
)

INSIDE_AREA = {"lat": -1.29, "lng": 36.82}
NEAR_AREA = {"lat": -1.29, "lng": 36.97}
OUTSIDE_AREA = {"lat": -4.05, "lng": 39.67}


def get_date(day_offset):
    return get_current_time().date() + timedelta(days=day_offset)


@pytest.fixture
async def area_audience(database):
    polygon = [[-1.4, 36.7], [-1.4, 36.9], [-1.2, 36.9], [-1.2, 36.7]]
    area = SecurityArea(country_code="KE", level=4, label="Centre", polygon=polygon)
    return {"areaId": str((await database.insert_row(area)).id)}


@pytest.mark.parametrize(
    ("stay", "expected_count"),
    [
        ({}, 1),
        ({"start_date": get_date(0)}, 1),
        ({"end_date": get_date(0)}, 1),
        ({"end_date": get_date(-2)}, 0),
        ({"start_date": get_date(2)}, 0),
        ({"country_code": "TZ"}, 0),
    ],
)
async def test_country_warning_selects_stays(traveller, officer, factory, stay, expected_count):
    await factory.create_stay(traveller, **stay)

    assert (await send_warning(officer))["recipientCount"] == expected_count


@pytest.mark.usefixtures("area_audience")
@pytest.mark.parametrize(
    ("point", "expected_count"),
    [
        (OUTSIDE_AREA | {"countryCode": "KE"}, 1),
        (OUTSIDE_AREA | {"countryCode": "TZ"}, 0),
        (INSIDE_AREA, 1),
        ({"lat": 52.5, "lng": 13.4}, 0),
    ],
)
async def test_country_warning_selects_positions(traveller, officer, point, expected_count):
    await share_point(traveller, **point)

    assert (await send_warning(officer))["recipientCount"] == expected_count


@pytest.mark.parametrize(
    ("stay", "expected_count"),
    [(INSIDE_AREA, 1), (OUTSIDE_AREA, 0), ({}, 1), ({"country_code": "TZ"}, 0)],
)
async def test_area_warning_selects_stays(
    traveller, officer, factory, area_audience, stay, expected_count
):
    await factory.create_stay(traveller, **stay)

    assert (await send_warning(officer, audience=area_audience))["recipientCount"] == expected_count


@pytest.mark.parametrize(("point", "expected_count"), [(INSIDE_AREA, 1), (OUTSIDE_AREA, 0)])
async def test_area_warning_selects_positions(
    traveller, officer, area_audience, point, expected_count
):
    await share_point(traveller, **point)

    assert (await send_warning(officer, audience=area_audience))["recipientCount"] == expected_count


async def test_position_older_than_a_day_does_not_count(traveller, officer, clock):
    await share_point(traveller, countryCode="KE")
    clock.shift(timedelta(hours=25))

    assert (await send_warning(officer))["recipientCount"] == 0


async def test_position_that_is_no_longer_shared_does_not_count(traveller, officer):
    await share_point(traveller, countryCode="KE")
    await set_tracking(traveller, False)

    assert (await send_warning(officer))["recipientCount"] == 0


async def test_selection_by_position_is_logged_as_a_read(traveller, officer, database):
    await share_point(traveller, countryCode="KE")

    await send_warning(officer)

    [access] = await database.list_rows(LocationAccess)
    assert (access.staff_id, access.context) == (officer.account.id, AccessContext.WARNING)


async def test_traveller_who_matches_twice_gets_it_once(traveller, officer, factory, worker):
    await factory.create_stay(traveller)
    await factory.create_stay(traveller)
    await share_point(traveller, countryCode="KE")

    await send_warning(officer)
    await worker.run_jobs()

    assert await list_message_kinds(traveller) == ["warning"]


async def test_officers_warning_skips_other_clients(officer, factory):
    await factory.create_stay(await factory.create_traveller(await factory.create_client()))

    assert (await send_warning(officer))["recipientCount"] == 0


async def test_deactivated_traveller_is_skipped(officer, factory, client_company):
    traveller = await factory.create_traveller(client_company, active=False)

    assert (await send_warning(officer, traveller))["recipientCount"] == 0


async def test_stay_added_later_gets_the_warning(traveller, officer, factory, worker):
    await send_warning(officer)
    await factory.create_stay(traveller)

    await worker.run_jobs()

    assert await list_message_kinds(traveller) == ["warning"]


async def test_stay_that_begins_later_gets_the_warning(traveller, officer, factory, worker, clock):
    await factory.create_stay(traveller, start_date=get_date(2))
    await send_warning(officer)
    clock.shift(timedelta(days=2))

    await worker.run_jobs()

    assert await list_message_kinds(traveller) == ["warning"]


async def test_closed_warning_reaches_nobody_new(traveller, officer, factory, worker):
    await close_warning(officer, await send_warning(officer))
    await factory.create_stay(traveller)

    await worker.run_jobs()

    assert await list_messages(traveller) == []


@pytest.mark.parametrize("polygon", [[], [[0, 36], [1, 37]], [{"lat": 0, "lng": 36}] * 3])
async def test_invalid_stored_area_does_not_stop_a_country_warning(
    traveller, officer, factory, database, polygon
):
    await database.insert_row(SecurityArea(country_code="KE", level=4, label="A", polygon=polygon))
    await factory.create_stay(traveller)
    await share_point(traveller)

    assert (await send_warning(officer))["recipientCount"] == 1


async def test_area_warning_selects_a_stay_in_the_same_city(
    traveller, officer, factory, area_audience
):
    await factory.create_stay(traveller, **NEAR_AREA)

    assert (await send_warning(officer, audience=area_audience))["recipientCount"] == 1


async def test_area_warning_skips_a_position_beside_the_area(traveller, officer, area_audience):
    await share_point(traveller, **NEAR_AREA)

    assert (await send_warning(officer, audience=area_audience))["recipientCount"] == 0


async def test_reused_id_with_another_country_is_refused(officer):
    warning = await send_warning(officer)
    request = build_warning_request(id=warning["id"], audience={"countryCode": "TZ"})

    assert get_error(await officer.post("/staff/warnings", request)) == (409, "id_conflict")


async def test_reused_id_reaches_further_travellers(traveller, colleague, officer):
    warning = await send_warning(officer, traveller)

    await send_warning(officer, colleague, id=warning["id"])

    assert await list_message_kinds(colleague) == ["warning"]
