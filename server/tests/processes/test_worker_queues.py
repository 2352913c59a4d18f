import asyncio

from benchmarks.support.waiting import wait_until
from havenline.alerts.notices import FAN_OUT_TASK
from havenline.outbox.models import OutboxEntry, OutboxQueue
from havenline.worker import MAX_CONSUMER_COUNTS
from tests.support.alerts import raise_alert
from tests.support.messages import send_warning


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


async def test_alert_mail_does_not_wait_for_a_thread(
    worker_process, sink, traveller, officer, anonymous, factory, client_company, database
):
    colleagues = [await factory.create_traveller(client_company) for _ in range(4)]
    emails = [colleague.account.email for colleague in colleagues]
    sink.confirmation_events = dict.fromkeys(emails, asyncio.Event())
    await officer.post("/staff/invitations", {"emails": emails})
    for email in emails:
        await anonymous.post("/auth/email-code", {"email": email})
    await send_warning(officer, *colleagues)
    await database.execute_sql("UPDATE messages SET sent_at = sent_at - interval '2 minutes'")
    blocked_queues = (OutboxQueue.BULK, OutboxQueue.INTERACTIVE, OutboxQueue.WARNING)
    await wait_until(lambda: len(sink.mails) >= sum(map(MAX_CONSUMER_COUNTS.get, blocked_queues)))

    await raise_alert(traveller)
    await wait_until(lambda: sink.list_mails(officer.account.email))

    # An attempt count of 1 means that a blocked mail timed out and released its thread.
    assert await database.list_rows(OutboxEntry, attempt_count=1) == []


async def test_alert_is_fanned_out_while_smtp_blocks_its_queue(
    worker_process, sink, traveller, factory, client_company, database
):
    consumer_count = MAX_CONSUMER_COUNTS[OutboxQueue.ALERT]
    officers = [await factory.create_officer(client_company) for _ in range(consumer_count)]
    emails = [officer.account.email for officer in officers]
    sink.confirmation_events = dict.fromkeys(emails, asyncio.Event())
    await raise_alert(traveller)
    await wait_until(lambda: len(sink.mails) >= consumer_count)

    async def is_fanned_out():
        return not await database.list_rows(OutboxEntry, task_name=FAN_OUT_TASK.name)

    await raise_alert(traveller)
    await wait_until(is_fanned_out)

    # An attempt count of 1 means that a blocked mail timed out and released its consumer.
    assert await database.list_rows(OutboxEntry, attempt_count=1) == []
