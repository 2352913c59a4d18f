import asyncio
from datetime import UTC, date, datetime, timedelta

import pytest

from havenline.alerts.models import EmergencyAlert
from havenline.check_in_timers.models import CheckInTimer
from havenline.core.clock import get_current_time
from havenline.locations.models import LocationPoint, LocationReason
from tests.support.alerts import cancel_alert, resolve_alert
from tests.support.api import get_error
from tests.support.check_in_timers import (
    TIMER_DURATION,
    TIMER_NOTE,
    disable_features,
    list_open_timers,
    send_check_in,
    start_timer,
)

MISSED_SUBJECT = "EMERGENCY: Maya Lindqvist missed a check-in"
LATE_SUBJECT = "Please confirm: Maya Lindqvist checked in late"


@pytest.fixture
def pass_deadline(clock, worker):
    async def shift_clock_and_run_jobs():
        clock.shift(TIMER_DURATION)
        await worker.run_jobs()

    return shift_clock_and_run_jobs


async def insert_point(database, traveller, lat, age):
    await database.insert_row(
        LocationPoint(
            user_id=traveller.account.id,
            lat=lat,
            lng=36.8,
            accuracy_m=12,
            recorded_at=get_current_time() - age,
            reason=LocationReason.TRACKING,
        )
    )


async def test_timer_raises_nothing_before_its_deadline(traveller, worker, database):
    await start_timer(traveller)

    await worker.run_jobs()

    assert await database.list_rows(EmergencyAlert) == []


async def test_missed_deadline_raises_an_alert_with_the_note(traveller, database, pass_deadline):
    await start_timer(traveller)

    await pass_deadline()

    [alert] = await database.list_rows(EmergencyAlert)
    assert (alert.kind, alert.state, alert.note) == ("missed_check_in", "sent", TIMER_NOTE)


async def test_check_in_before_the_deadline_prevents_the_alert(traveller, database, pass_deadline):
    await send_check_in(traveller, await start_timer(traveller))

    await pass_deadline()

    assert await database.list_rows(EmergencyAlert) == []


async def test_timer_fires_after_the_flag_is_switched_off(traveller, database, pass_deadline):
    await start_timer(traveller)
    await disable_features(database)

    await pass_deadline()

    assert len(await database.list_rows(EmergencyAlert)) == 1


async def test_concurrent_jobs_raise_one_alert(traveller, worker, database, clock):
    await start_timer(traveller)
    clock.shift(TIMER_DURATION)

    await asyncio.gather(worker.run_jobs(), worker.run_jobs())

    assert len(await database.list_rows(EmergencyAlert)) == 1


async def test_alert_has_the_last_shared_position(factory, client_company, database, pass_deadline):
    traveller = await factory.create_traveller(client_company, tracking_opt_in=True)
    await insert_point(database, traveller, lat=-1.1, age=timedelta(minutes=1))
    await insert_point(database, traveller, lat=-1.2, age=timedelta(minutes=9))
    await start_timer(traveller)

    await pass_deadline()

    assert [alert.lat for alert in await database.list_rows(EmergencyAlert)] == [-1.1]


async def test_alert_has_no_position_once_sharing_is_off(traveller, database, pass_deadline):
    await insert_point(database, traveller, lat=-1.1, age=timedelta(minutes=1))
    await start_timer(traveller)

    await pass_deadline()

    assert [alert.lat for alert in await database.list_rows(EmergencyAlert)] == [None]


async def test_unanswered_alert_escalates_to_operators(
    traveller, officer, operator, worker, clock, pass_deadline
):
    await start_timer(traveller)
    await pass_deadline()

    for delay in (timedelta(minutes=2), timedelta(minutes=3)):
        clock.shift(delay)
        await worker.run_jobs()

    assert worker.list_subjects(operator) == [
        "EMERGENCY escalated: Maya Lindqvist is still waiting"
    ]


async def test_late_check_in_is_reported_once(traveller, officer, worker, pass_deadline):
    timer = await start_timer(traveller)
    await pass_deadline()

    await send_check_in(traveller, timer)
    await send_check_in(traveller, timer)
    await worker.run_jobs()

    assert worker.list_subjects(officer) == [MISSED_SUBJECT, LATE_SUBJECT]


async def test_late_check_in_racing_the_worker_leaves_one_open_alert(
    traveller, worker, database, clock
):
    timer = await start_timer(traveller)
    clock.shift(TIMER_DURATION)

    await asyncio.gather(send_check_in(traveller, timer), worker.run_jobs())

    assert [alert.state for alert in await database.list_rows(EmergencyAlert)] == ["sent"]


async def test_missed_timer_is_listed_while_its_alert_is_open(traveller, pass_deadline):
    await start_timer(traveller)

    await pass_deadline()

    assert [timer["state"] for timer in await list_open_timers(traveller)] == ["missed"]


async def test_missed_timer_is_not_listed_once_resolved(traveller, officer, pass_deadline):
    await start_timer(traveller)
    await pass_deadline()
    [timer] = await list_open_timers(traveller)

    await resolve_alert(officer, {"id": timer["alertId"]})

    assert await list_open_timers(traveller) == []


async def test_ended_timer_is_deleted_after_30_days(traveller, worker, database, clock):
    await send_check_in(traveller, await start_timer(traveller))
    clock.shift(timedelta(days=31))

    await worker.run_jobs()

    assert await database.list_rows(CheckInTimer) == []


async def test_alert_cannot_be_cancelled(traveller, pass_deadline):
    await start_timer(traveller)
    await pass_deadline()
    [alert] = (await traveller.get("/alerts")).json()["items"]

    assert get_error(await cancel_alert(traveller, alert)) == (409, "cancel_window_expired")


async def test_alert_names_the_stay_of_the_local_date(
    traveller, factory, database, clock, pass_deadline
):
    # 19:00 on 20 January in Mexico City.
    clock.move_to(datetime(2026, 1, 21, 1, tzinfo=UTC))
    for city, lng, first_day, last_day in [("Mexico City", -99, 15, 20), ("Bogotá", -74, 21, 25)]:
        dates = {"start_date": date(2026, 1, first_day), "end_date": date(2026, 1, last_day)}
        await factory.create_stay(traveller, city=city, lat=10, lng=lng, **dates)
    await start_timer(traveller)

    await pass_deadline()

    assert [alert.stay_city for alert in await database.list_rows(EmergencyAlert)] == [
        "Mexico City"
    ]
