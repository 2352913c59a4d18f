from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from havenline.places.models import SecurityArea
from tests.support.api import get_error

PLACE = {"countryCode": "KE", "type": "hospital", "name": "Parkside", "lat": -1.26, "lng": 36.81}
AREA = {"countryCode": "KE", "level": 4, "label": "Curfew", "polygon": [[0, 36], [0, 37], [1, 37]]}
BODIES = {"places": PLACE, "areas": AREA}


async def create_record(staff, resource, **overrides):
    response = await staff.post(f"/staff/{resource}", BODIES[resource] | overrides)
    assert response.status_code == 201
    return response.json()


async def list_items(caller, path):
    return (await caller.get(path)).json()["items"]


async def test_traveller_sees_provider_and_own_company_places(
    traveller, operator, officer, other_officer
):
    provider_place = await create_record(operator, "places")
    company_place = await create_record(officer, "places")
    await create_record(other_officer, "places")

    places = await list_items(traveller, "/countries/KE/places")

    assert {place["id"] for place in places} == {provider_place["id"], company_place["id"]}


async def test_travellers_place_equals_the_staff_record(traveller, officer):
    place = await create_record(
        officer, "places", name='Café "Süd" \\ 病院', lat=-1.2345678901234567
    )

    assert await list_items(traveller, "/countries/KE/places") == [place]


async def test_country_without_places_has_an_empty_list(traveller):
    assert await list_items(traveller, "/countries/KE/places") == []


async def test_invalid_coordinates_written_with_sql_are_refused(officer, database):
    await create_record(officer, "places")

    with pytest.raises(IntegrityError, match="position_range"):
        await database.execute_sql("UPDATE places SET lat = 'NaN'")


async def test_officer_cannot_create_a_provider_place(officer):
    place = await create_record(officer, "places", source="provider", clientId=None)

    assert (place["source"], place["clientId"]) == ("company", str(officer.account.client_id))


async def test_company_place_without_a_client_is_refused(operator):
    response = await operator.post("/staff/places", PLACE | {"source": "company"})

    assert get_error(response) == (422, "validation_error")


async def test_operator_creates_a_provider_place_for_one_client(operator, client_company):
    client_id = str(client_company.id)

    place = await create_record(operator, "places", source="provider", clientId=client_id)

    assert (place["source"], place["clientId"]) == ("provider", client_id)


async def test_officer_cannot_delete_a_provider_place_of_their_client(operator, officer):
    client_id = str(officer.account.client_id)
    place = await create_record(operator, "places", source="provider", clientId=client_id)

    assert get_error(await officer.delete(f"/staff/places/{place['id']}")) == (404, "not_found")


async def test_officer_lists_only_their_company_places(operator, officer, other_officer):
    place = await create_record(operator, "places", clientId=str(officer.account.client_id))
    await create_record(operator, "places")
    await create_record(other_officer, "places")

    assert await list_items(officer, "/staff/places") == [place]


@pytest.mark.parametrize("method", ["GET", "PUT", "PATCH", "DELETE"])
async def test_officer_cannot_access_other_owners_places(officer, operator, other_officer, method):
    for owner in (operator, other_officer):
        place = await create_record(owner, "places")

        response = await officer.request(method, f"/staff/places/{place['id']}", json=PLACE)

        assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("resource", BODIES)
async def test_list_is_filtered_by_country(operator, resource):
    record = await create_record(operator, resource)
    await create_record(operator, resource, countryCode="UG")

    assert await list_items(operator, f"/staff/{resource}?countryCode=KE") == [record]


@pytest.mark.parametrize("resource", BODIES)
async def test_list_is_paged(operator, resource):
    records = [await create_record(operator, resource) for _ in range(3)]
    path = f"/staff/{resource}?limit=2"

    first_page = (await operator.get(path)).json()
    remaining_items = await list_items(operator, f"{path}&cursor={first_page['nextCursor']}")

    assert first_page["items"] + remaining_items == records[::-1]


@pytest.mark.parametrize("method", ["PUT", "PATCH"])
@pytest.mark.parametrize(
    ("resource", "changes"), [("places", {"name": "Lakeside"}), ("areas", {"level": 5})]
)
async def test_update_reaches_the_traveller(operator, traveller, method, resource, changes):
    record = await create_record(operator, resource)
    body = changes if method == "PATCH" else record | changes

    await operator.request(method, f"/staff/{resource}/{record['id']}", json=body)

    assert await list_items(traveller, f"/countries/KE/{resource}") == [record | changes]


@pytest.mark.parametrize(
    ("resource", "changes"),
    [
        ("places", {"name": None}),
        ("places", {"lat": 91}),
        ("areas", {"level": 6}),
        ("areas", {"polygon": [[0, 36], [0], [1, 37]]}),
        ("areas", {"holes": [[[9, 9], [9, 8], [8, 8]]]}),
    ],
)
async def test_invalid_update_changes_nothing(operator, resource, changes):
    record = await create_record(operator, resource)
    path = f"/staff/{resource}/{record['id']}"

    response = await operator.patch(path, changes)

    assert get_error(response) == (422, "validation_error")
    assert (await operator.get(path)).json() == record


@pytest.mark.parametrize("resource", BODIES)
async def test_deleted_record_is_not_served(operator, traveller, resource):
    record = await create_record(operator, resource)

    response = await operator.delete(f"/staff/{resource}/{record['id']}")

    assert response.status_code == 204
    assert await list_items(traveller, f"/countries/KE/{resource}") == []


@pytest.mark.parametrize("method", ["POST", "PUT", "PATCH", "DELETE"])
async def test_officer_cannot_write_areas(operator, officer, method):
    area = await create_record(operator, "areas")
    path = "/staff/areas" if method == "POST" else f"/staff/areas/{area['id']}"

    assert get_error(await officer.request(method, path, json=AREA)) == (403, "forbidden")


async def test_expired_area_is_listed_for_staff_only(operator, officer, traveller):
    area = await create_record(operator, "areas", validUntil="2020-01-01T00:00:00Z")

    assert await list_items(officer, "/staff/areas") == [area]
    assert await list_items(traveller, "/countries/KE/areas") == []


async def test_unreadable_stored_area_does_not_hide_the_others(traveller, operator, database):
    area = await create_record(operator, "areas")
    await database.insert_row(
        SecurityArea(country_code="KE", level=4, label="Nested", polygon=[AREA["polygon"]])
    )

    assert await list_items(traveller, "/countries/KE/areas") == [area]


@pytest.mark.parametrize("resource", BODIES)
async def test_record_keeps_the_requested_id(operator, resource):
    record_id = str(uuid4())

    assert (await create_record(operator, resource, id=record_id))["id"] == record_id


@pytest.mark.parametrize("resource", BODIES)
async def test_repeated_id_is_a_conflict(operator, resource):
    record = await create_record(operator, resource)

    assert get_error(await operator.post(f"/staff/{resource}", record)) == (409, "id_conflict")
