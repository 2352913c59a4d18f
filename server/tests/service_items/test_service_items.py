from uuid import uuid4

import pytest

from havenline.service_items.service import MAX_ITEMS_PER_CLIENT
from tests.support.api import get_error


def build_service(**overrides):
    defaults = {
        "title": "Doctor by phone",
        "description": "Day and night.",
        "actionType": "call",
        "actionValue": "+44 20 7946 0321",
    }
    return defaults | overrides


async def create_service(staff, **overrides):
    response = await staff.post("/staff/services", build_service(**overrides))
    assert response.status_code == 201, response.text
    return response.json()


async def list_titles(caller, path="/services"):
    return [item["title"] for item in (await caller.get(path)).json()["items"]]


async def test_traveller_gets_only_the_services_of_their_client(traveller, officer, other_officer):
    await create_service(officer, title="Own")
    await create_service(other_officer, title="Foreign")

    assert await list_titles(traveller) == ["Own"]


async def test_officer_lists_only_the_services_of_their_client(officer, other_officer):
    await create_service(officer, title="Own")
    await create_service(other_officer, title="Foreign")

    assert await list_titles(officer, "/staff/services") == ["Own"]


async def test_services_are_ordered_by_sort_order_then_creation(traveller, officer):
    await create_service(officer, title="Third", sortOrder=5)
    await create_service(officer, title="First")
    await create_service(officer, title="Second")

    assert await list_titles(traveller) == ["First", "Second", "Third"]


async def test_unchanged_list_answers_not_modified(traveller, officer):
    await create_service(officer)
    etag = (await traveller.get("/services")).headers["ETag"]

    response = await traveller.get("/services", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_officer_updates_a_service(traveller, officer):
    item = await create_service(officer)

    await officer.put(f"/staff/services/{item['id']}", build_service(title="Nurse line"))

    assert await list_titles(traveller) == ["Nurse line"]


async def test_officer_deletes_a_service(traveller, officer):
    item = await create_service(officer)

    await officer.delete(f"/staff/services/{item['id']}")

    assert await list_titles(traveller) == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_service_of_another_client_is_not_found(officer, other_officer, method):
    item = await create_service(other_officer)

    response = await officer.request(method, f"/staff/services/{item['id']}", json=build_service())

    assert get_error(response) == (404, "not_found")


async def test_officer_cannot_create_for_another_client(client_company, other_officer):
    request = build_service(clientId=str(client_company.id))

    assert get_error(await other_officer.post("/staff/services", request)) == (404, "not_found")


async def test_operator_creates_for_the_named_client(traveller, operator, client_company):
    await create_service(operator, clientId=str(client_company.id))

    assert await list_titles(traveller) == ["Doctor by phone"]


async def test_operator_lists_the_services_of_every_client(operator, officer, other_officer):
    await create_service(officer, title="A")
    await create_service(other_officer, title="B")

    assert sorted(await list_titles(operator, "/staff/services")) == ["A", "B"]


async def test_patch_keeps_omitted_fields(officer):
    item = await create_service(officer)

    response = await officer.patch(f"/staff/services/{item['id']}", {"title": "Nurse"})

    assert response.json() == item | {"title": "Nurse"}


async def test_operator_must_name_a_client(operator):
    response = await operator.post("/staff/services", build_service())

    assert get_error(response) == (422, "validation_error")


async def test_traveller_cannot_create_a_service(traveller):
    assert (await traveller.post("/staff/services", build_service())).status_code == 401


@pytest.mark.parametrize(
    ("action_type", "action_value"),
    [
        ("call", "ask reception"),
        ("call", "*21*123#"),
        ("link", "javascript:alert(1)"),
        ("link", "havenline://register?code=X"),
        ("link", ""),
    ],
)
async def test_action_value_must_fit_the_action_type(officer, action_type, action_value):
    request = build_service(actionType=action_type, actionValue=action_value)

    response = await officer.post("/staff/services", request)

    assert f"when actionType is {action_type}" in response.json()["message"]


async def test_service_past_the_limit_is_refused(officer):
    for _index in range(MAX_ITEMS_PER_CLIENT):
        await create_service(officer)

    response = await officer.post("/staff/services", build_service())

    assert get_error(response) == (409, "limit_exceeded")


async def test_service_keeps_the_requested_id(officer):
    item_id = str(uuid4())

    assert (await create_service(officer, id=item_id))["id"] == item_id
