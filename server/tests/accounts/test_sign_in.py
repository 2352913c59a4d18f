from datetime import timedelta

import pytest
from starlette.status import WS_1013_TRY_AGAIN_LATER

from tests.support.accounts import build_wrong_code, invite_address
from tests.support.alerts import raise_alert, resolve_alert
from tests.support.api import ApiClient, get_error

ACCESS_ENDING_STATEMENTS = [
    "UPDATE users SET active = false",
    "UPDATE users SET unregistered_at = now()",
    "UPDATE client_companies SET active = false",
    "UPDATE client_companies SET email_domains = '{other.example}'",
]


async def test_a_registered_user_signs_in_to_the_same_account(new_phone, traveller):
    session = await new_phone.start_session()

    assert session["user"]["id"] == str(traveller.account.id)


async def test_a_code_works_once(new_phone):
    digits = await new_phone.receive_code()
    await new_phone.verify_code(digits)

    assert get_error(await new_phone.verify_code(digits)) == (400, "code_expired")


async def test_a_code_survives_a_change_of_network(new_phone):
    digits = await new_phone.receive_code()
    new_phone.headers["X-Forwarded-For"] = "198.51.100.7"

    assert (await new_phone.verify_code(digits)).status_code == 200


async def test_the_requester_id_is_optional(new_phone):
    del new_phone.body["requesterId"]

    assert (await new_phone.verify_code(await new_phone.receive_code())).status_code == 200


async def test_responses_do_not_show_whether_an_address_is_registered(new_phone, create_phone):
    unknown_phone = create_phone("nobody@northwind.example")
    responses = {phone: [await phone.request_code()] for phone in (new_phone, unknown_phone)}
    wrong_code = build_wrong_code(*await new_phone.list_mailed_codes())

    for phone, phone_responses in responses.items():
        phone_responses.append(await phone.request_code())
        phone_responses.extend([await phone.verify_code(wrong_code) for _ in range(11)])

    registered, unknown = (
        [(response.status_code, response.json()) for response in phone_responses]
        for phone_responses in responses.values()
    )
    assert registered == unknown


@pytest.mark.parametrize("statement", [*ACCESS_ENDING_STATEMENTS, "DELETE FROM users"])
async def test_no_code_is_mailed_without_access(new_phone, database, statement):
    await database.execute_sql(statement)

    response = await new_phone.request_code()

    assert (response.status_code, await new_phone.list_mailed_codes()) == (202, [])


@pytest.mark.parametrize("statement", ACCESS_ENDING_STATEMENTS)
async def test_a_mailed_code_is_refused_once_access_has_ended(new_phone, database, statement):
    digits = await new_phone.receive_code()
    await database.execute_sql(statement)

    assert get_error(await new_phone.verify_code(digits)) == (400, "invalid_code")


async def test_a_sign_in_is_confirmed_by_mail(new_phone, traveller, worker):
    await new_phone.start_session()
    await worker.run_jobs()

    assert worker.list_subjects(traveller)[-1] == "New sign-in to Havenline"


async def test_a_sign_in_ends_the_previous_session(new_phone, traveller):
    async with traveller.open_authenticated_socket("/realtime") as socket:
        await new_phone.start_session()

        assert await socket.receive_close_code() == WS_1013_TRY_AGAIN_LATER
    assert get_error(await traveller.get("/me")) == (401, "unauthorized")


async def test_the_previous_session_stays_valid_during_an_open_alert(new_phone, traveller, worker):
    await raise_alert(traveller)

    await new_phone.start_session()
    await worker.run_jobs()

    assert (await traveller.get("/me")).status_code == 200


async def test_the_previous_session_ends_when_the_open_alert_closes(
    new_phone, traveller, officer, worker
):
    alert = await raise_alert(traveller)
    await new_phone.start_session()
    await worker.run_jobs()

    async with traveller.open_authenticated_socket("/realtime") as socket:
        await resolve_alert(officer, alert)

        assert get_error(await traveller.get("/me")) == (401, "unauthorized")
        await worker.run_jobs()
        assert await socket.receive_close_code() == WS_1013_TRY_AGAIN_LATER


async def test_officers_are_told_of_a_sign_in_during_an_alert(
    new_phone, traveller, officer, worker
):
    await raise_alert(traveller)

    await new_phone.start_session()
    await worker.run_jobs()

    assert "Open alert: Maya Lindqvist signed in on another phone" in worker.list_subjects(officer)


async def test_a_refreshed_token_outlasts_the_first_180_days(traveller, http_client, clock):
    clock.shift(timedelta(days=179))
    token = (await traveller.post("/auth/refresh")).json()["token"]
    clock.shift(timedelta(days=2))

    assert (await traveller.get("/me")).status_code == 401
    assert (await ApiClient(http_client, token).get("/me")).status_code == 200


@pytest.mark.parametrize("assignment", ["active = false", "unregistered_at = now()"])
async def test_a_new_invitation_restores_access_to_the_same_account(
    traveller, officer, worker, create_phone, database, assignment
):
    email = traveller.account.email
    # An open alert delays the erasure of an unregistered user.
    await raise_alert(traveller)
    await database.execute_sql(f"UPDATE users SET {assignment}")

    await create_phone(email, await invite_address(officer, worker, email)).start_session()

    assert (await create_phone(email).start_session())["user"]["id"] == str(traveller.account.id)


async def test_the_previous_session_cannot_unregister(new_phone, traveller):
    await raise_alert(traveller)
    await new_phone.start_session()

    assert get_error(await traveller.delete("/me")) == (409, "signed_in_elsewhere")
