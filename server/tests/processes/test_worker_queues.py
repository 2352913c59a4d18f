import asyncio

from benchmarks.support.waiting import wait_until
from havenline.outbox.models import OutboxEntry, OutboxQueue
from havenline.worker import MAX_CONSUMER_COUNTS
from tests.support.alerts import raise_alert


async def test_alert_mail_does_not_wait_for_bulk_mail(
    worker_process, sink, traveller, officer, database
):
    emails = [f"employee-{index}@northwind.example" for index in range(100)]
    sink.confirmation_events = dict.fromkeys(emails, asyncio.Event())
    await officer.post("/staff/invitations", {"emails": emails})
    await wait_until(lambda: len(sink.mails) >= MAX_CONSUMER_COUNTS[OutboxQueue.BULK])

    await raise_alert(traveller)
    await wait_until(lambda: sink.list_mails(officer.account.email))

    bulk_entries = await database.list_rows(OutboxEntry, queue=OutboxQueue.BULK, attempt_count=0)
    assert len(bulk_entries) == len(emails)
