import asyncio
import json
from datetime import timedelta

import pytest

from havenline.core.clock import get_current_time
from havenline.outbox.channels import PermanentDeliveryError, TemporaryDeliveryError
from tests.support.accounts import AuthClient
from tests.support.alerts import cancel_alert, list_timeline_types, raise_alert, reply_to_alert
from tests.support.worker import get_mail_part

RAISED_SUBJECT = "EMERGENCY: Maya Lindqvist needs help"
CANCELLED_SUBJECT = "False alarm: Maya Lindqvist cancelled their alert"
REMINDER_SUBJECT = "EMERGENCY reminder: Maya Lindqvist is still waiting"
ESCALATED_SUBJECT = "EMERGENCY escalated: Maya Lindqvist is still waiting"


@pytest.fixture
async def client_company(factory):
    return await factory.create_client(
        webhook_url="https://console.invalid/alerts", webhook_secret="a-webhook-secret"
    )


@pytest.mark.parametrize(
    "expected_text",
    ["Maya Lindqvist", "+46701740612", "-1.28640, 36.81720", "Erik Lindqvist, +46701740634"],
)
async def test_mail_holds_what_an_officer_needs(traveller, officer, worker, expected_text):
    await raise_alert(traveller)

    await worker.run_jobs()

    assert expected_text in get_mail_part(worker.mails[0])


async def test_traveller_name_is_escaped_in_html(factory, client_company, officer, worker):
    await raise_alert(await factory.create_traveller(client_company, name="<b>Maya</b>\nBcc: x"))

    await worker.run_jobs()

    assert "<b>" not in get_mail_part(worker.mails[0], "html")


async def test_only_officers_of_the_client_are_mailed(
    traveller, officer, operator, factory, worker
):
    await factory.create_officer(await factory.create_client())
    await raise_alert(traveller)

    await worker.run_jobs()

    assert [mail["To"] for mail in worker.mails] == [officer.account.email]


async def test_operators_are_mailed_at_once_without_an_officer(traveller, operator, worker):
    await raise_alert(traveller)

    await worker.run_jobs()

    assert worker.list_subjects(operator) == [RAISED_SUBJECT]


async def test_repeated_cancel_sends_one_false_alarm_mail(traveller, officer, worker):
    alert = await raise_alert(traveller)
    await cancel_alert(traveller, alert)
    await cancel_alert(traveller, alert)

    await worker.run_jobs()

    assert worker.list_subjects(officer) == [RAISED_SUBJECT, CANCELLED_SUBJECT]


async def test_alert_cancelled_before_delivery_pages_nobody(traveller, officer, worker, clock):
    await raise_alert(traveller, cancelledAt=get_current_time().isoformat())
    clock.shift(timedelta(minutes=10))

    await worker.run_jobs()

    assert worker.list_subjects(officer) == [CANCELLED_SUBJECT]


async def test_safe_report_is_mailed(traveller, officer, worker):
    alert = await raise_alert(traveller)
    await traveller.post(f"/alerts/{alert['id']}/safe")

    await worker.run_jobs()

    assert "Please confirm: Maya Lindqvist reports being safe" in worker.list_subjects(officer)


async def test_webhook_is_posted_on_raise_and_on_cancel(traveller, worker):
    await cancel_alert(traveller, await raise_alert(traveller))

    await worker.run_jobs()

    events = [json.loads(request.body)["event"] for request in worker.webhooks]
    assert events == ["raised", "cancelled"]


async def test_failing_webhook_does_not_block_the_mail(traveller, officer, worker):
    worker.webhook_error = TemporaryDeliveryError("status 500")
    await raise_alert(traveller)

    await worker.run_jobs()

    assert worker.list_subjects(officer) == [RAISED_SUBJECT]


async def test_refused_mailbox_appears_in_the_timeline(traveller, officer, worker):
    worker.mail_error = PermanentDeliveryError("status 550")
    alert = await raise_alert(traveller)

    await worker.run_jobs()

    assert await list_timeline_types(officer, alert) == ["raised", "notification_failed"]


async def test_two_workers_remind_officers_once_at_2_minutes(traveller, officer, worker, clock):
    await raise_alert(traveller)
    clock.shift(timedelta(minutes=2))

    await asyncio.gather(worker.run_jobs(), worker.run_jobs())

    assert worker.list_subjects(officer).count(REMINDER_SUBJECT) == 1


async def test_operators_are_added_at_5_minutes(traveller, officer, operator, worker, clock):
    await raise_alert(traveller)
    clock.shift(timedelta(minutes=4))
    await worker.run_jobs()
    clock.shift(timedelta(minutes=1))

    await worker.run_jobs()

    assert worker.list_subjects(operator) == [ESCALATED_SUBJECT]


async def test_acknowledged_alert_does_not_escalate(traveller, officer, worker, clock):
    await reply_to_alert(officer, await raise_alert(traveller))
    clock.shift(timedelta(minutes=10))

    await worker.run_jobs()

    assert worker.list_subjects(officer) == [RAISED_SUBJECT]


async def test_repeated_event_has_a_new_delivery_id(traveller, anonymous, worker, clock):
    await raise_alert(traveller)
    for _ in range(2):
        await AuthClient(anonymous, worker, traveller.account.email).start_session()
        clock.shift(timedelta(seconds=31))

    await worker.run_jobs()

    assert len({json.loads(request.body)["deliveryId"] for request in worker.webhooks}) == 3


async def test_webhook_entry_of_the_first_release_is_posted(traveller, worker, database, clock):
    worker.webhook_error = TemporaryDeliveryError("status 500")
    alert = await raise_alert(traveller)
    await worker.run_jobs()
    await database.execute_sql("UPDATE outbox_entries SET payload = payload - 'delivery_id'")
    worker.webhook_error = None
    clock.shift(timedelta(seconds=5))

    await worker.run_jobs()

    assert json.loads(worker.webhooks[0].body)["deliveryId"] == f"{alert['id']}:raised"
