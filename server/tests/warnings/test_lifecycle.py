import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from havenline.core.clock import get_current_time
from havenline.warnings import delivery
from tests.support.api import get_error
from tests.support.messages import (
    build_warning_request,
    close_warning,
    list_message_kinds,
    list_messages,
    reply_to_latest_message,
    send_warning,
)


async def test_each_recipient_gets_a_private_thread(traveller, officer, colleague):
    await send_warning(officer, traveller, colleague)

    await reply_to_latest_message(colleague, kind="safe")

    assert await list_message_kinds(traveller) == ["warning"]


async def test_retried_warning_is_sent_once(traveller, officer):
    warning_id = str(uuid4())

    await asyncio.gather(*(send_warning(officer, traveller, id=warning_id) for _ in range(3)))

    assert await list_message_kinds(traveller) == ["warning"]


def fail_after_first_recipient(user_ids):
    yield user_ids[:1]
    raise ConnectionResetError


async def test_worker_completes_an_interrupted_delivery(
    traveller, officer, colleague, worker, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(delivery, "split_into_batches", fail_after_first_recipient)
        await officer.post("/staff/warnings", build_warning_request(traveller, colleague))

    await worker.run_jobs()

    assert await list_message_kinds(traveller) == await list_message_kinds(colleague) == ["warning"]


async def test_concurrent_warnings_reach_all(officer, factory, client_company, monkeypatch):
    monkeypatch.setattr(delivery, "BATCH_SIZE", 7)
    travellers = [await factory.create_traveller(client_company) for _ in range(30)]

    warnings = await asyncio.gather(*(send_warning(officer, *travellers[n:]) for n in range(8)))

    assert [warning["recipientCount"] for warning in warnings] == [30 - n for n in range(8)]


async def test_reused_id_with_other_text_is_refused(officer):
    request = build_warning_request(id=(await send_warning(officer))["id"], body="Another threat")

    assert get_error(await officer.post("/staff/warnings", request)) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"audience": {}}, 422),
        ({"audience": {"userIds": []}}, 422),
        ({"audience": {"countryCode": "KE", "areaId": str(uuid4())}}, 422),
        ({"expiresAt": "2020-01-01T00:00:00Z"}, 422),
        ({"audience": {"areaId": str(uuid4())}}, 404),
    ],
)
async def test_invalid_warning_is_not_stored(officer, fields, expected_status):
    response = await officer.post("/staff/warnings", build_warning_request(**fields))

    assert response.status_code == expected_status
    assert (await officer.get("/staff/warnings")).json()["items"] == []


async def test_another_clients_traveller_is_not_found(officer, factory):
    request = build_warning_request(await factory.create_traveller(await factory.create_client()))

    assert get_error(await officer.post("/staff/warnings", request)) == (404, "not_found")


async def test_operators_warning_is_mailed_to_affected_officers_only(
    traveller, officer, operator, factory, worker
):
    await factory.create_officer(await factory.create_client())
    await send_warning(operator, traveller)

    await worker.run_jobs()

    assert [mail["To"] for mail in worker.mails] == [officer.account.email]


async def test_unanswered_critical_warning_is_repeated_once(traveller, officer, worker, clock):
    await send_warning(officer, traveller)

    for _ in range(2):
        clock.shift(timedelta(minutes=15))
        await asyncio.gather(worker.run_jobs(), worker.run_jobs())

    assert await list_message_kinds(traveller) == ["warning", "reminder"]


@pytest.mark.parametrize(("severity", "minutes"), [("critical", 14), ("warning", 16)])
async def test_reminder_is_not_due(traveller, officer, worker, clock, severity, minutes):
    await send_warning(officer, traveller, severity=severity)
    clock.shift(timedelta(minutes=minutes))

    await worker.run_jobs()

    assert await list_message_kinds(traveller) == ["warning"]


async def test_answered_warning_is_not_repeated(traveller, officer, worker, clock):
    await send_warning(officer, traveller)
    await reply_to_latest_message(traveller)
    clock.shift(timedelta(minutes=15))

    await worker.run_jobs()

    assert await list_message_kinds(traveller) == ["warning", "text"]


async def test_expired_warning_sends_nothing_more(traveller, officer, worker, clock):
    expires_at = get_current_time() + timedelta(minutes=10)
    warning = await send_warning(officer, traveller, expiresAt=expires_at.isoformat())
    clock.shift(timedelta(minutes=15))

    await worker.run_jobs()
    await close_warning(officer, warning)

    assert await list_message_kinds(traveller) == ["warning"]


async def test_closing_sends_the_all_clear_once(traveller, officer):
    warning = await send_warning(officer, traveller)

    await asyncio.gather(close_warning(officer, warning), close_warning(officer, warning))

    assert await list_message_kinds(traveller) == ["warning", "all_clear"]


async def test_all_clear_carries_the_officers_text(traveller, officer):
    await close_warning(officer, await send_warning(officer, traveller), {"body": "Roads are open"})

    assert (await list_messages(traveller))[-1]["body"] == "Roads are open"


async def test_officer_cannot_close_an_operators_warning(traveller, officer, operator):
    warning = await send_warning(operator, traveller)

    assert get_error(await close_warning(officer, warning)) == (403, "forbidden")


async def test_another_clients_warning_is_not_found(officer, factory):
    warning = await send_warning(await factory.create_officer(await factory.create_client()))

    assert get_error(await officer.get(f"/staff/warnings/{warning['id']}")) == (404, "not_found")
