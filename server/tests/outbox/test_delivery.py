from datetime import timedelta

import pytest

from havenline.outbox.channels import TemporaryDeliveryError
from havenline.outbox.models import OutboxEntry
from tests.support.alerts import raise_alert, reply_to_alert


@pytest.fixture
async def failed_mail_attempt(traveller, officer, worker, clock):
    """One queued mail. The alert is acknowledged, so that no reminder joins it."""
    await reply_to_alert(officer, await raise_alert(traveller))
    worker.mail_error = TemporaryDeliveryError("connection refused")
    await worker.run_jobs()
    worker.mail_error = None


async def test_delivered_entry_is_deleted(traveller, officer, worker, database):
    await raise_alert(traveller)

    await worker.run_jobs()

    assert len(worker.mails) == 1
    assert await database.list_rows(OutboxEntry) == []


async def test_failed_mail_is_retried(failed_mail_attempt, worker, clock):
    clock.shift(timedelta(seconds=2))

    await worker.run_jobs()

    assert len(worker.mails) == 1


async def test_retry_delay_doubles(failed_mail_attempt, worker, database, clock):
    [first_failure] = await database.list_rows(OutboxEntry)
    clock.move_to(first_failure.next_attempt_at + timedelta(seconds=1), tick=False)
    worker.mail_error = TemporaryDeliveryError("connection refused")

    await worker.run_jobs()

    [second_failure] = await database.list_rows(OutboxEntry)
    interval = second_failure.next_attempt_at - first_failure.next_attempt_at
    assert interval.total_seconds() == pytest.approx(1 + 4)


async def test_expired_entry_is_deleted_unsent(failed_mail_attempt, worker, database, clock):
    clock.shift(timedelta(days=4))

    await worker.run_jobs()

    assert (worker.mails, await database.list_rows(OutboxEntry)) == ([], [])
