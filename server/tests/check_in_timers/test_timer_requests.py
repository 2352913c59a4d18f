import asyncio
from datetime import datetime, timedelta

import pytest

from havenline.core.clock import get_current_time
from tests.support.api import get_error
from tests.support.check_in_timers import (
    TIMER_DURATION,
    build_timer_request,
    disable_features,
    list_open_timers,
    send_check_in,
    start_timer,
)


def get_due_time(timer):
    return datetime.fromisoformat(timer["dueAt"])


async def extend_timer(traveller, timer, extension):
    due_at = (get_due_time(timer) + extension).isoformat()
    return await traveller.post(f"/check-in-timers/{timer['id']}/extend", {"dueAt": due_at})


async def test_started_timer_is_listed_as_running(traveller):
    await start_timer(traveller)

    assert [timer["state"] for timer in await list_open_timers(traveller)] == ["running"]


async def test_client_without_the_flag_is_refused(traveller, database):
    await disable_features(database)

    response = await traveller.post("/check-in-timers", build_timer_request())

    assert get_error(response) == (403, "feature_disabled")


@pytest.mark.parametrize("clock_offset", [timedelta(days=-400), timedelta(hours=3)])
async def test_wrong_device_clock_does_not_shift_the_deadline(traveller, clock_offset):
    device_time = get_current_time() + clock_offset

    timer = await start_timer(
        traveller, sentAt=device_time.isoformat(), dueAt=(device_time + TIMER_DURATION).isoformat()
    )

    assert get_due_time(timer) - datetime.fromisoformat(timer["createdAt"]) == TIMER_DURATION


@pytest.mark.parametrize("duration", [timedelta(seconds=-1), timedelta(hours=25)])
async def test_deadline_outside_the_next_24_hours_is_refused(traveller, duration):
    request = build_timer_request(dueAt=(get_current_time() + duration).isoformat())

    response = await traveller.post("/check-in-timers", request)

    assert get_error(response) == (422, "validation_error")


async def test_repeated_id_keeps_the_stored_deadline(traveller):
    timer = await start_timer(traveller)

    repeated_timer = await start_timer(traveller, id=timer["id"])

    assert repeated_timer["dueAt"] == timer["dueAt"]


async def test_second_timer_is_refused(traveller):
    await start_timer(traveller)

    response = await traveller.post("/check-in-timers", build_timer_request())

    assert get_error(response) == (409, "timer_running")


async def test_concurrent_requests_start_one_timer(traveller):
    await asyncio.gather(
        *(traveller.post("/check-in-timers", build_timer_request()) for _index in range(5))
    )

    assert len(await list_open_timers(traveller)) == 1


async def test_id_of_another_traveller_is_refused(traveller, factory, client_company):
    timer = await start_timer(await factory.create_traveller(client_company))

    response = await traveller.post("/check-in-timers", build_timer_request(id=timer["id"]))

    assert get_error(response) == (409, "id_conflict")


async def test_check_in_ends_the_timer(traveller):
    timer = await start_timer(traveller)

    await send_check_in(traveller, timer)

    assert await list_open_timers(traveller) == []


async def test_check_in_is_accepted_after_the_flag_is_switched_off(traveller, database):
    timer = await start_timer(traveller)
    await disable_features(database)

    assert (await send_check_in(traveller, timer)).json()["state"] == "checked_in"


async def test_colleague_cannot_check_in(traveller, colleague):
    timer = await start_timer(traveller)

    assert get_error(await send_check_in(colleague, timer)) == (404, "not_found")


async def test_extension_moves_the_deadline(traveller):
    timer = await start_timer(traveller)

    response = await extend_timer(traveller, timer, timedelta(hours=1))

    assert get_due_time(response.json()) == get_due_time(timer) + timedelta(hours=1)


async def test_delayed_extension_does_not_undo_a_later_one(traveller):
    timer = await start_timer(traveller)
    await extend_timer(traveller, timer, timedelta(hours=1))

    response = await extend_timer(traveller, timer, timedelta(minutes=15))

    assert get_due_time(response.json()) == get_due_time(timer) + timedelta(hours=1)


async def test_extension_after_the_deadline_is_refused(traveller, clock):
    timer = await start_timer(traveller)
    clock.shift(TIMER_DURATION)

    response = await extend_timer(traveller, timer, timedelta(hours=1))

    assert get_error(response) == (409, "timer_ended")
