"""Requests that overlap a traveller's unregistration."""

import asyncio

import pytest

from benchmarks.support.waiting import wait_until
from havenline.accounts.models import User
from havenline.unregistration.service import unregister_user
from tests.support.accounts import AuthClient
from tests.support.alerts import build_alert_request, raise_alert
from tests.support.api import get_error
from tests.support.locks import count_blocked_sessions, lock_table
from tests.support.messages import close_warning, list_message_kinds, send_warning


@pytest.fixture
def run_during_unregistration(traveller, database):
    async def run_request(request):
        """Commit the unregistration once `request` waits for one of its locks."""
        async with database.session_factory.begin() as db:
            await unregister_user(db, traveller.account.id)
            task = asyncio.create_task(request)
            await wait_until(lambda: count_blocked_sessions(database))
        return await task

    return run_request


async def test_warning_reaches_the_other_recipients(
    traveller, colleague, officer, run_during_unregistration
):
    await run_during_unregistration(send_warning(officer, traveller, colleague))

    assert await list_message_kinds(colleague) == ["warning"]


async def test_all_clear_reaches_the_other_recipients(
    traveller, colleague, officer, run_during_unregistration
):
    warning = await send_warning(officer, traveller, colleague)

    await run_during_unregistration(close_warning(officer, warning))

    assert await list_message_kinds(colleague) == ["warning", "all_clear"]


async def test_alert_of_an_erased_traveller_is_a_conflict(traveller, run_during_unregistration):
    response = await run_during_unregistration(traveller.post("/alerts", build_alert_request()))

    assert get_error(response) == (409, "conflict")


async def test_profile_update_cannot_restore_the_push_token(
    traveller, database, run_during_unregistration
):
    await raise_alert(traveller)

    await run_during_unregistration(traveller.patch("/me", {"pushToken": "token"}))

    assert [user.push_token for user in await database.list_rows(User)] == [None]


async def test_sign_in_does_not_deadlock(traveller, anonymous, worker, settings, database):
    new_phone = AuthClient(anonymous, worker, traveller.account.email)
    digits = await new_phone.receive_code()

    async def are_both_blocked():
        return await count_blocked_sessions(database) == 2

    async with lock_table(settings, "outbox_entries") as is_statement_blocked:
        sign_in = asyncio.create_task(new_phone.verify_code(digits))
        await wait_until(is_statement_blocked)
        unregistration = asyncio.create_task(traveller.delete("/me"))
        await wait_until(are_both_blocked)

    responses = await asyncio.gather(sign_in, unregistration)
    assert [response.status_code for response in responses] == [200, 204]
