import pytest

from havenline.check_in_timers.models import CheckInTimer
from tests.support.alerts import raise_alert
from tests.support.check_in_timers import TIMER_NOTE, send_check_in, start_timer
from tests.support.worker import get_mail_part

UNREGISTERED_SUBJECT = "Please check: Maya Lindqvist unregistered during a check-in timer"


async def test_officers_are_told_who_unregistered(traveller, officer, worker):
    await start_timer(traveller)

    await traveller.delete("/me")
    await worker.run_jobs()

    assert worker.list_subjects(officer) == [UNREGISTERED_SUBJECT]


async def test_operators_are_told_without_an_officer(traveller, operator, worker):
    await start_timer(traveller)

    await traveller.delete("/me")
    await worker.run_jobs()

    assert worker.list_subjects(operator) == [UNREGISTERED_SUBJECT]


@pytest.mark.parametrize("expected_text", ["+46701740612", TIMER_NOTE])
async def test_mail_holds_what_an_officer_needs(traveller, officer, worker, expected_text):
    await start_timer(traveller)

    await traveller.delete("/me")
    await worker.run_jobs()

    assert expected_text in get_mail_part(worker.mails[0])


async def test_nobody_is_told_after_a_check_in(traveller, officer, worker):
    await send_check_in(traveller, await start_timer(traveller))

    await traveller.delete("/me")
    await worker.run_jobs()

    assert worker.mails == []


async def test_timer_is_erased_although_an_alert_is_open(traveller, database):
    await start_timer(traveller)
    await raise_alert(traveller)

    await traveller.delete("/me")

    assert await database.list_rows(CheckInTimer) == []
