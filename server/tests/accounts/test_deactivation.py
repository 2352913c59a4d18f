from starlette.status import WS_1013_TRY_AGAIN_LATER

from havenline.accounts.models import User
from tests.support.accounts import invite_address
from tests.support.alerts import raise_alert
from tests.support.api import get_error


async def deactivate_traveller(staff, traveller):
    return await staff.post(f"/staff/travellers/{traveller.account.id}/deactivate")


async def test_deactivation_ends_the_session(officer, traveller):
    await deactivate_traveller(officer, traveller)

    assert get_error(await traveller.get("/me")) == (401, "unauthorized")


async def test_deactivation_closes_the_socket(officer, traveller):
    async with traveller.open_authenticated_socket("/realtime") as socket:
        await deactivate_traveller(officer, traveller)

        assert await socket.receive_close_code() == WS_1013_TRY_AGAIN_LATER


async def test_deactivation_stops_tracking_and_push(officer, traveller, database):
    await traveller.patch("/me", {"trackingEnabled": True, "pushToken": "token"})

    await deactivate_traveller(officer, traveller)

    [user] = await database.list_rows(User)
    assert (user.tracking_enabled, user.push_token) == (False, None)


async def test_deactivation_expires_an_unused_invitation(officer, traveller, worker, create_phone):
    email = traveller.account.email
    phone = create_phone(email, await invite_address(officer, worker, email))

    await deactivate_traveller(officer, traveller)

    assert get_error(await phone.request_code()) == (410, "invitation_expired")


async def test_another_clients_officer_cannot_deactivate(other_officer, traveller):
    assert get_error(await deactivate_traveller(other_officer, traveller)) == (404, "not_found")


async def test_traveller_who_unregistered_during_an_alert_can_be_deactivated(officer, traveller):
    await raise_alert(traveller)
    await traveller.delete("/me")

    assert (await deactivate_traveller(officer, traveller)).status_code == 204
