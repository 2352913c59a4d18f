import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import build_wrong_code, find_in_mails, invite_address
from tests.support.api import get_error


async def exhaust_limits(phone):
    await phone.request_code()
    wrong_code = build_wrong_code((await phone.list_mailed_codes())[-1])
    for _ in range(10):
        await phone.verify_code(wrong_code)


async def test_a_resend_waits_30_seconds(new_phone, clock):
    await new_phone.request_code()

    response = await new_phone.request_code()

    assert get_error(response) == (429, "resend_too_soon")
    assert 20 < int(response.headers["Retry-After"]) <= 30


@pytest.fixture
async def sixth_code_response(new_phone, clock):
    for _ in range(5):
        await new_phone.receive_code()
        clock.shift(timedelta(minutes=1))
    return await new_phone.request_code()


async def test_a_source_gets_five_codes_an_hour(sixth_code_response):
    assert get_error(sixth_code_response) == (429, "rate_limited")


async def test_the_limit_ends_at_retry_after(sixth_code_response, new_phone, clock):
    clock.shift(timedelta(seconds=int(sixth_code_response.headers["Retry-After"])))

    assert (await new_phone.request_code()).status_code == 202


async def test_an_address_gets_20_codes_a_day(create_phone, traveller):
    phones = [
        create_phone(traveller.account.email, source=f"192.0.2.{index}") for index in range(25)
    ]

    responses = await asyncio.gather(*(phone.request_code() for phone in phones))

    assert sorted(response.status_code for response in responses) == [202] * 20 + [429] * 5


async def test_an_ipv6_network_is_one_source(create_phone, traveller):
    await create_phone(traveller.account.email, source="2001:db8::1").request_code()

    response = await create_phone(traveller.account.email, source="2001:db8::2").request_code()

    assert response.status_code == 429


@pytest.mark.parametrize("sources", [["192.0.2.1"], ["203.0.113.1", "203.0.113.2", "203.0.113.3"]])
async def test_other_sources_cannot_invalidate_the_owners_code(
    new_phone, create_phone, traveller, sources
):
    digits = await new_phone.receive_code()
    for source in sources:
        await exhaust_limits(create_phone(traveller.account.email, source=source))

    assert (await new_phone.verify_code(digits)).status_code == 200


async def test_one_other_source_cannot_block_the_owners_request(new_phone, create_phone, traveller):
    await exhaust_limits(create_phone(traveller.account.email, source="203.0.113.1"))

    assert (await new_phone.request_code()).status_code == 202


async def test_a_new_invitation_works_past_the_daily_limit(
    new_phone, create_phone, traveller, officer, worker
):
    email = traveller.account.email
    for index in range(3):
        await exhaust_limits(create_phone(email, source=f"203.0.113.{index}"))
    assert get_error(await new_phone.request_code()) == (429, "rate_limited")

    invitee = create_phone(email, await invite_address(officer, worker, email))

    assert (await invitee.start_session())["user"]["id"] == str(traveller.account.id)


async def test_an_office_behind_one_ip_address_registers_together(create_phone, officer, worker):
    # More addresses than the highest limit.
    emails = [f"user{index}@northwind.example" for index in range(35)]
    await officer.post("/staff/invitations", {"emails": emails})
    await worker.run_jobs()
    phones = [create_phone(email, *find_in_mails(worker, email, r"code=(\w+)")) for email in emails]
    await asyncio.gather(*(phone.request_code() for phone in phones))
    await worker.run_jobs()

    responses = await asyncio.gather(
        *(
            phone.verify_code(*find_in_mails(worker, email, r"^\d{6}"))
            for phone, email in zip(phones, emails, strict=True)
        )
    )

    assert {response.status_code for response in responses} == {200}
