from datetime import timedelta

import pytest

from tests.support.alerts import get_alert_detail, raise_alert
from tests.support.messages import (
    confirm_receipt,
    get_warning_detail,
    list_message_kinds,
    reply_to_latest_message,
    send_message,
    send_warning,
    write_in_latest_thread,
)


async def list_statuses(staff, warning, **params):
    detail = await get_warning_detail(staff, warning, **params)
    return [recipient["status"] for recipient in detail["recipients"]["items"]]


@pytest.mark.parametrize(
    ("reply_kinds", "expected_status"),
    [
        ([], "unanswered"),
        (["text"], "replied"),
        (["safe", "text"], "safe"),
        (["safe", "needs_help"], "needs_help"),
        (["needs_help", "safe"], "safe"),
    ],
)
async def test_status_follows_the_replies(traveller, officer, reply_kinds, expected_status):
    warning = await send_warning(officer, traveller)

    for kind in reply_kinds:
        await reply_to_latest_message(traveller, kind=kind)

    assert await list_statuses(officer, warning) == [expected_status]


async def test_retried_reply_does_not_replace_a_later_one(traveller, officer):
    warning = await send_warning(officer, traveller)
    await reply_to_latest_message(traveller, id="first", kind="safe")
    await reply_to_latest_message(traveller, kind="needs_help")

    await reply_to_latest_message(traveller, id="first", kind="safe")

    assert await list_statuses(officer, warning) == ["needs_help"]


async def test_unconfirmed_recipient_is_not_reached_after_60_seconds(traveller, officer, clock):
    warning = await send_warning(officer, traveller)

    clock.shift(timedelta(seconds=61))

    assert await list_statuses(officer, warning) == ["not_reached"]


async def test_late_receipt_ends_not_reached(traveller, officer, clock):
    warning = await send_warning(officer, traveller)
    clock.shift(timedelta(seconds=61))

    await confirm_receipt(traveller)

    assert await list_statuses(officer, warning) == ["unanswered"]


async def test_status_filter_limits_the_recipients(traveller, officer, factory, client_company):
    warning = await send_warning(officer, traveller, await factory.create_traveller(client_company))
    await reply_to_latest_message(traveller, kind="needs_help")

    assert await list_statuses(officer, warning, status="needs_help") == ["needs_help"]


async def test_officer_counts_own_recipients_only(traveller, officer, operator, factory):
    other_traveller = await factory.create_traveller(await factory.create_client())
    warning = await send_warning(operator, traveller, other_traveller)
    await reply_to_latest_message(traveller, kind="needs_help")

    counts = (await get_warning_detail(officer, warning))["counts"]

    assert counts == {"safe": 0, "needsHelp": 1, "replied": 0, "unanswered": 0, "notReached": 0}


async def test_safe_reply_leaves_an_alert_open(traveller, officer):
    alert = await raise_alert(traveller)

    await send_message(traveller, threadId=alert["threadId"], kind="safe")

    assert (await get_alert_detail(officer, alert))["state"] == "sent"


@pytest.mark.parametrize(
    ("reply_kind", "severity", "expected_status"),
    [
        ("safe", "critical", "unanswered"),
        ("safe", "info", "safe"),
        ("needs_help", "critical", "needs_help"),
    ],
)
async def test_status_after_an_officer_writes_again(
    traveller, officer, reply_kind, severity, expected_status
):
    warning = await send_warning(officer, traveller)
    await reply_to_latest_message(traveller, kind=reply_kind)

    await write_in_latest_thread(officer, traveller, severity=severity)

    assert await list_statuses(officer, warning) == [expected_status]


async def test_delayed_reply_does_not_answer_a_later_warning(traveller, officer):
    warning = await send_warning(officer, traveller)
    await write_in_latest_thread(officer, traveller, severity="critical")

    await reply_to_latest_message(traveller, kind="safe", answeredSequence=1)

    assert await list_statuses(officer, warning) == ["unanswered"]


async def test_later_warning_causes_no_reminder(traveller, officer, worker, clock):
    await send_warning(officer, traveller)
    await reply_to_latest_message(traveller, kind="safe")
    await write_in_latest_thread(officer, traveller, severity="critical")
    clock.shift(timedelta(minutes=16))

    await worker.run_jobs()

    assert "reminder" not in await list_message_kinds(traveller)


async def test_warning_inserted_with_sql_resets_the_status(traveller, officer, database):
    warning = await send_warning(officer, traveller)
    await reply_to_latest_message(traveller, kind="safe")

    await database.execute_sql(
        "INSERT INTO messages (thread_id, sender_role, body, severity) "
        "SELECT id, 'officer', 'Leave now.', 'critical' FROM threads"
    )

    assert await list_statuses(officer, warning) == ["unanswered"]
