import asyncio
from datetime import timedelta

import pytest

from havenline.accounts.invitation_codes import format_invitation_code, normalize_invitation_code
from havenline.accounts.models import Invitation
from tests.support.accounts import INVITED_EMAIL, invite_address
from tests.support.api import get_error
from tests.support.worker import get_mail_part


async def test_a_valid_code_resolves_to_the_client_name_only(invitee):
    response = await invitee.resolve_invitation()

    assert response.json() == {"status": "valid", "clientName": "Northwind Energy"}


@pytest.mark.parametrize(
    "text",
    [
        "ab01-cd23",
        " AB01 CD23\n",
        "ABOl\u2013CD23",
        "havenline://register?code=AB01CD23",
        "<HAVENLINE://register?CODE=ab01%2Dcd23&source=mail>",
    ],
)
def test_a_code_is_read_as_typed_or_pasted(text):
    assert normalize_invitation_code(text) == "AB01CD23"


@pytest.mark.parametrize("code", ["A" * 20, ""])
async def test_an_unknown_code_is_not_found(anonymous, invitee, code):
    response = await anonymous.post("/invitations/resolve", {"code": code})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("hour_count", "expected_status"), [(335, "valid"), (336, "expired")])
async def test_a_code_is_valid_for_14_days(invitee, clock, hour_count, expected_status):
    clock.shift(timedelta(hours=hour_count))

    assert (await invitee.resolve_invitation()).json()["status"] == expected_status


async def test_a_new_invitation_expires_the_old_one(invitee, officer, worker):
    await invite_address(officer, worker)

    assert get_error(await invitee.request_code()) == (410, "invitation_expired")


async def test_concurrent_invitations_leave_one_valid(officer, database):
    body = {"emails": [INVITED_EMAIL]}

    await asyncio.gather(*(officer.post("/staff/invitations", body) for _ in range(5)))

    statuses = [invitation.status for invitation in await database.list_rows(Invitation)]
    assert sorted(statuses) == ["expired"] * 4 + ["valid"]


async def test_both_mail_parts_have_the_link_the_typeable_code_and_the_expiry(
    officer, worker, database
):
    code = await invite_address(officer, worker)

    [invitation] = await database.list_rows(Invitation)
    for subtype in ("plain", "html"):
        content = get_mail_part(worker.mails[0], subtype)
        assert f"havenline://register?code={code}" in content
        assert format_invitation_code(code) in content
        assert invitation.expires_at.strftime("%B %Y") in content


async def test_the_mail_embeds_its_qr_image(invitee, worker):
    [mail] = worker.mails

    [image] = [part for part in mail.walk() if part.get_content_type() == "image/png"]
    assert f"cid:{image['Content-ID'].strip('<>')}" in get_mail_part(mail, "html")


async def test_the_client_name_is_escaped_in_the_mail(factory, worker):
    officer = await factory.create_officer(await factory.create_client(name="<b>Acme</b>"))

    await invite_address(officer, worker)

    assert "<b>Acme" not in get_mail_part(worker.mails[0], "html")


async def test_the_database_holds_no_code_after_delivery(officer, worker, database):
    code = await invite_address(officer, worker)

    rows = await database.execute_sql(
        "SELECT i::text FROM invitations i UNION ALL SELECT o::text FROM outbox_entries o"
    )
    assert code not in rows.scalar_one()


async def test_each_address_gets_a_result(officer):
    emails = [" Nora@Northwind.example ", "nora@mail.example", "nora", INVITED_EMAIL]

    response = await officer.post("/staff/invitations", {"emails": emails})

    assert [(item["status"], item["cause"]) for item in response.json()["items"]] == [
        ("invited", None),
        ("rejected", "email is not in the client's domains (northwind.example)"),
        ("rejected", "email is not a valid address"),
        ("rejected", "email is a duplicate of an earlier entry"),
    ]


async def test_another_clients_user_cannot_be_invited(other_officer, traveller):
    response = await other_officer.post("/staff/invitations", {"emails": [traveller.account.email]})

    assert response.json()["items"][0]["cause"] == "email is registered with another client"


async def test_an_officer_cannot_invite_for_another_client(factory, officer):
    body = {"emails": [INVITED_EMAIL], "clientId": str((await factory.create_client()).id)}

    assert get_error(await officer.post("/staff/invitations", body)) == (404, "not_found")


async def test_an_operator_must_name_the_client(operator):
    response = await operator.post("/staff/invitations", {"emails": [INVITED_EMAIL]})

    assert get_error(response) == (422, "validation_error")


async def test_an_invitation_is_deleted_90_days_after_it_expired(invitee, clock, worker, database):
    clock.shift(timedelta(days=14 + 91))

    await worker.run_jobs()

    assert await database.list_rows(Invitation) == []
