import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from havenline.accounts.models import AuthEvent, Invitation, OneTimeCode, User
from havenline.accounts.retention import erase_address_records
from havenline.outbox.channels import TemporaryDeliveryError
from havenline.outbox.models import OutboxEntry
from tests.support.accounts import INVITED_EMAIL, build_wrong_code
from tests.support.api import ApiClient, get_error


async def test_verifying_the_code_creates_a_signed_in_user(invitee, http_client):
    session = await invitee.start_session()

    account = (await ApiClient(http_client, session["token"]).get("/me")).json()
    assert (account["email"], account["client"]["name"]) == (INVITED_EMAIL, "Northwind Energy")


async def test_case_and_surrounding_spaces_of_the_address_are_ignored(invitee):
    response = await invitee.request_code(email="  Nora@NORTHWIND.example ")

    assert response.status_code == 202


@pytest.mark.parametrize(
    ("email", "expected_code"),
    [
        ("nora@mail.example", "domain_not_allowed"),
        ("nora@eu.northwind.example", "domain_not_allowed"),
        ("nora@northwind.example.org", "domain_not_allowed"),
        ("nora@n\u043erthwind.example", "domain_not_allowed"),
        ("nora+trip@northwind.example", "email_mismatch"),
    ],
)
async def test_another_address_is_refused_without_naming_the_invited_one(
    invitee, email, expected_code
):
    response = await invitee.request_code(email=email)

    assert get_error(response) == (422, expected_code)
    assert "nora" not in response.text


async def test_the_invited_address_cannot_be_enumerated(invitee):
    for index in range(10):
        await invitee.request_code(email=f"user{index}@northwind.example")

    assert get_error(await invitee.request_code()) == (429, "rate_limited")


async def test_a_wrong_code_leaves_the_invitation_valid(invitee, database):
    response = await invitee.verify_code(build_wrong_code(await invitee.receive_code()))

    assert get_error(response) == (400, "invalid_code")
    assert (await invitee.resolve_invitation()).json()["status"] == "valid"
    assert await database.list_rows(User) == []


async def test_concurrent_verifications_use_the_invitation_once(invitee):
    digits = await invitee.receive_code()

    responses = await asyncio.gather(*(invitee.verify_code(digits) for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {200: 1, 410: 7}


async def test_parallel_guesses_get_five_attempts(invitee):
    wrong_code = build_wrong_code(await invitee.receive_code())

    responses = await asyncio.gather(*(invitee.verify_code(wrong_code) for _ in range(30)))

    assert Counter(response.json()["code"] for response in responses)["invalid_code"] == 5


@pytest.mark.parametrize(("failure_count", "expected_status_code"), [(4, 200), (5, 400)])
async def test_the_fifth_attempt_is_the_last(invitee, failure_count, expected_status_code):
    digits = await invitee.receive_code()
    for _ in range(failure_count):
        await invitee.verify_code(build_wrong_code(digits))

    assert (await invitee.verify_code(digits)).status_code == expected_status_code


async def test_a_code_expires_after_10_minutes(invitee, clock):
    digits = await invitee.receive_code()
    clock.shift(timedelta(minutes=10))

    assert get_error(await invitee.verify_code(digits)) == (400, "code_expired")


async def test_a_resent_code_replaces_the_previous_one(invitee, clock):
    first_digits = await invitee.receive_code()
    clock.shift(timedelta(seconds=30))
    await invitee.receive_code()

    assert get_error(await invitee.verify_code(first_digits)) == (400, "invalid_code")


async def test_an_undelivered_code_is_erased_when_it_expires(invitee, worker, clock, database):
    worker.mail_error = TemporaryDeliveryError("SMTP is down")
    await invitee.request_code()
    await worker.run_jobs()
    clock.shift(timedelta(minutes=11))

    await worker.run_jobs()

    assert await database.list_rows(OutboxEntry) == []
    assert await database.list_rows(OneTimeCode) == []


async def test_an_inactive_client_gets_no_new_user(invitee, database):
    digits = await invitee.receive_code()
    await database.execute_sql("UPDATE client_companies SET active = false")

    assert get_error(await invitee.verify_code(digits)) == (403, "client_inactive")


async def test_an_invitation_does_not_take_over_another_clients_user(invitee, factory):
    await factory.create_traveller(await factory.create_client(), email=INVITED_EMAIL)

    response = await invitee.verify_code(await invitee.receive_code())

    assert get_error(response) == (409, "account_conflict")


async def test_erasure_leaves_no_record_of_the_address(
    invitee, create_phone, session_factory, database
):
    await invitee.start_session()
    await create_phone(INVITED_EMAIL).request_code()

    async with session_factory.begin() as db:
        await erase_address_records(db, INVITED_EMAIL)

    assert await database.list_rows(Invitation) == []
    assert await database.list_rows(OneTimeCode) == []
    assert await database.list_rows(AuthEvent, subject=INVITED_EMAIL) == []
