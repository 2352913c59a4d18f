import asyncio
from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from havenline.stays import service
from havenline.stays.models import Stay
from tests.support.alerts import raise_alert
from tests.support.api import get_error

STAY = {
    "countryCode": "KE",
    "city": "Nairobi",
    "accommodation": "Acacia Court Hotel",
    "startDate": "2027-01-11",
    "endDate": "2027-01-19",
}


async def test_created_stay_is_listed(traveller):
    response = await traveller.post("/stays", STAY)

    assert response.status_code == 201
    assert response.json().items() >= STAY.items()
    assert (await traveller.get("/stays")).json()["items"] == [response.json()]


async def test_concurrent_retries_store_one_stay(traveller, database):
    path = f"/stays/{uuid4()}"

    responses = await asyncio.gather(*(traveller.put(path, STAY) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert len(await database.list_rows(Stay)) == 1


async def test_put_replaces_every_field(traveller, factory):
    stay = await factory.create_stay(traveller, lat=-1.28, lng=36.81)

    saved = (await traveller.put(f"/stays/{stay.id}", STAY | {"city": "Camp 4"})).json()

    assert (saved["city"], saved["lat"]) == ("Camp 4", None)


async def test_patch_keeps_omitted_fields(traveller):
    stay = (await traveller.post("/stays", STAY)).json()

    response = await traveller.patch(f"/stays/{stay['id']}", {"endDate": "2027-01-11"})

    assert response.json() == stay | {"endDate": "2027-01-11"}


@pytest.mark.parametrize(
    "changes",
    [
        {"endDate": "2027-01-10"},
        {"endDate": "2027-02-30"},
        {"countryCode": "ZZ"},
        {"city": " "},
        {"city": None},
        {"lat": 1},
    ],
)
@pytest.mark.parametrize("method", ["PUT", "PATCH"])
async def test_invalid_write_changes_nothing(traveller, method, changes):
    stay = (await traveller.post("/stays", STAY)).json()
    body = changes if method == "PATCH" else STAY | changes

    response = await traveller.request(method, f"/stays/{stay['id']}", json=body)

    assert get_error(response) == (422, "validation_error")
    assert (await traveller.get(f"/stays/{stay['id']}")).json() == stay


async def test_database_rejects_end_before_start(traveller, factory):
    with pytest.raises(IntegrityError, match="date_order"):
        await factory.create_stay(traveller, start_date=date(2027, 1, 2), end_date=date(2027, 1, 1))


async def test_repeated_deletion_succeeds(traveller, factory, database):
    stay = await factory.create_stay(traveller)

    status_codes = [(await traveller.delete(f"/stays/{stay.id}")).status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert await database.list_rows(Stay) == []


@pytest.mark.parametrize("method", ["GET", "PUT", "PATCH", "DELETE"])
async def test_another_travellers_stay_is_not_found(
    traveller, colleague, factory, database, method
):
    stay = await factory.create_stay(colleague, city="Kisumu")

    response = await traveller.request(method, f"/stays/{stay.id}", json=STAY)

    assert get_error(response) == (404, "not_found")
    assert [row.city for row in await database.list_rows(Stay)] == ["Kisumu"]


async def test_stay_limit_applies_to_new_stays_only(traveller, factory, monkeypatch):
    monkeypatch.setattr(service, "MAX_STAYS_PER_USER", 1)
    stay = await factory.create_stay(traveller)

    assert get_error(await traveller.post("/stays", STAY)) == (409, "stay_limit_reached")
    assert (await traveller.put(f"/stays/{stay.id}", STAY)).status_code == 200


async def test_first_day_in_samoa_follows_the_date_line(traveller, factory, clock):
    # 18:00 on 11 January in Apia.
    clock.move_to(datetime(2026, 1, 11, 5, tzinfo=UTC))
    dates = {"start_date": date(2026, 1, 11), "end_date": date(2026, 1, 14)}
    await factory.create_stay(traveller, country_code="WS", city="Apia", lat=-14, lng=-172, **dates)

    assert (await raise_alert(traveller, lat=None, lng=None))["stayCity"] == "Apia"
