from tests.support.alerts import cancel_alert, get_alert_detail, raise_alert, resolve_alert
from tests.support.api import get_error


def list_ids(response):
    return [item["id"] for item in response.json()["items"]]


async def test_traveller_lists_own_alerts_newest_first(traveller, factory, client_company):
    first_alert = await raise_alert(traveller)
    await raise_alert(await factory.create_traveller(client_company))
    second_alert = await raise_alert(traveller)

    assert list_ids(await traveller.get("/alerts")) == [second_alert["id"], first_alert["id"]]


async def test_next_cursor_continues_the_list(traveller):
    oldest_alert = await raise_alert(traveller)
    await raise_alert(traveller)
    cursor = (await traveller.get("/alerts", params={"limit": 1})).json()["nextCursor"]

    response = await traveller.get("/alerts", params={"cursor": cursor})

    assert list_ids(response) == [oldest_alert["id"]]


async def test_invalid_cursor_is_refused(traveller):
    response = await traveller.get("/alerts", params={"cursor": "not-a-cursor"})

    assert get_error(response) == (422, "validation_error")


async def test_staff_list_filters_by_state(traveller, officer):
    await resolve_alert(officer, await raise_alert(traveller))
    open_alert = await raise_alert(traveller)

    response = await officer.get("/staff/alerts", params={"state": "sent"})

    assert list_ids(response) == [open_alert["id"]]


async def test_detail_holds_the_traveller(traveller, officer):
    detail = await get_alert_detail(officer, await raise_alert(traveller))

    assert detail["traveller"]["mobile"] == traveller.account.mobile


async def test_officer_lists_no_alert_of_another_client(traveller, other_officer):
    await raise_alert(traveller)

    assert list_ids(await other_officer.get("/staff/alerts")) == []


async def test_operator_lists_alerts_of_any_client(traveller, operator):
    alert = await raise_alert(traveller)

    assert list_ids(await operator.get("/staff/alerts")) == [alert["id"]]


async def test_colleague_cannot_cancel_an_alert(traveller, colleague):
    response = await cancel_alert(colleague, await raise_alert(traveller))

    assert get_error(response) == (404, "not_found")
