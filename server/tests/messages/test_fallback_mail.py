from datetime import timedelta

import pytest

from havenline.core.clock import get_current_time
from havenline.outbox.channels import TemporaryDeliveryError
from tests.support.messages import (
    close_warning,
    confirm_receipt,
    send_staff_message,
    send_warning,
    write_in_latest_thread,
)
from tests.support.worker import get_mail_part


@pytest.fixture
def run_jobs_after(clock, worker):
    async def run_jobs(seconds):
        clock.shift(timedelta(seconds=seconds))
        await worker.run_jobs()

    return run_jobs


async def test_unconfirmed_warning_is_mailed_once(traveller, officer, worker, run_jobs_after):
    await send_warning(officer, traveller)

    await run_jobs_after(61)
    await run_jobs_after(61)

    assert worker.list_subjects(traveller) == ["CRITICAL: Protest near Parliament"]


async def test_nothing_is_mailed_before_the_timeout(traveller, officer, worker, run_jobs_after):
    await send_warning(officer, traveller)

    await run_jobs_after(45)

    assert worker.mails == []


async def test_confirmed_warning_is_not_mailed(traveller, officer, worker, run_jobs_after):
    await send_warning(officer, traveller)
    await confirm_receipt(traveller)

    await run_jobs_after(61)

    assert worker.mails == []


async def test_non_critical_warning_is_not_mailed(traveller, officer, worker, run_jobs_after):
    await send_warning(officer, traveller, severity="warning")

    await run_jobs_after(61)

    assert worker.mails == []


async def test_delayed_mail_is_dropped_once_closed(traveller, officer, worker, run_jobs_after):
    warning = await send_warning(officer, traveller)
    worker.mail_error = TemporaryDeliveryError("SMTP is down")
    await run_jobs_after(61)
    worker.mail_error = None
    await close_warning(officer, warning)

    await run_jobs_after(61)

    assert worker.mails == []


async def test_mail_has_the_escaped_text_and_hotline(traveller, officer, worker, run_jobs_after):
    await send_staff_message(officer, traveller, body="<b>Leave</b>", severity="critical")

    await run_jobs_after(61)

    html = get_mail_part(worker.mails[0], "html")
    assert "&lt;b&gt;Leave&lt;/b&gt;" in html
    assert "tel:+442079460000" in html


async def test_new_message_of_a_closed_warning_is_mailed(
    traveller, officer, worker, run_jobs_after
):
    await close_warning(officer, await send_warning(officer, traveller))
    await write_in_latest_thread(officer, traveller, body="Leave now.", severity="critical")

    await run_jobs_after(61)

    [mail] = worker.mails
    assert "Leave now." in get_mail_part(mail)


async def test_message_before_the_all_clear_is_dropped(traveller, officer, worker, run_jobs_after):
    warning = await send_warning(officer, traveller)
    await write_in_latest_thread(officer, traveller, severity="critical")
    await close_warning(officer, warning)

    await run_jobs_after(61)

    assert worker.mails == []


async def test_message_shortly_before_expiry_is_mailed(traveller, officer, worker, run_jobs_after):
    expires_at = get_current_time() + timedelta(seconds=30)
    await send_warning(officer, traveller, expiresAt=expires_at.isoformat())
    await write_in_latest_thread(officer, traveller, body="Leave now.", severity="critical")

    await run_jobs_after(61)

    [mail] = worker.mails
    assert "Leave now." in get_mail_part(mail)
