from datetime import timedelta

import pytest

from havenline.destinations.models import CountryRisk
from tests.support.api import get_error
from tests.support.destinations import RISK_MARKDOWN, build_risk

STAFF_PATH = "/staff/countries/KE/risk"


async def list_countries(traveller):
    items = (await traveller.get("/countries")).json()["items"]
    return {item["countryCode"]: item for item in items}


async def test_country_list_has_every_iso_country_and_kosovo(traveller):
    countries = await list_countries(traveller)

    assert len(countries) == 250
    assert countries["XK"]["level"] is None


async def test_country_list_carries_level_and_emergency_numbers(operator, traveller):
    await operator.put(STAFF_PATH, build_risk())

    kenya = (await list_countries(traveller))["KE"]

    assert (kenya["level"], kenya["emergencyNumbers"]) == (3, build_risk()["emergencyNumbers"])


@pytest.mark.parametrize(
    ("country_code", "expected"), [("IS", ["112"]), ("PA", ["911"]), ("AQ", [])]
)
async def test_country_without_an_assessment_has_default_numbers(traveller, country_code, expected):
    numbers = (await list_countries(traveller))[country_code]["emergencyNumbers"]

    assert [entry["number"] for entry in numbers] == expected


async def test_traveller_reads_the_assessment(operator, traveller):
    await operator.put(STAFF_PATH, build_risk())

    response = await traveller.get("/countries/ke/risk")

    assert response.json().items() >= build_risk().items()


async def test_deleted_assessment_is_not_assessed(operator, traveller):
    await operator.put(STAFF_PATH, build_risk())

    await operator.delete(STAFF_PATH)

    assert get_error(await traveller.get("/countries/KE/risk")) == (404, "not_assessed")


@pytest.mark.parametrize(("level", "expected_status"), [(3, 304), (4, 200)])
async def test_etag_changes_only_with_the_content(operator, traveller, level, expected_status):
    await operator.put(STAFF_PATH, build_risk())
    etag = (await traveller.get("/countries/KE/risk")).headers["ETag"]
    await operator.put(STAFF_PATH, build_risk(level=level))

    response = await traveller.get("/countries/KE/risk", headers={"If-None-Match": etag})

    assert response.status_code == expected_status


async def test_change_advances_the_update_time(operator, clock):
    first = (await operator.put(STAFF_PATH, build_risk())).json()
    clock.shift(timedelta(days=1))

    second = (await operator.put(STAFF_PATH, build_risk(level=4))).json()

    assert second["updatedAt"][:10] > first["updatedAt"][:10]


@pytest.mark.parametrize(
    "overrides",
    [
        {"level": 0},
        {"summary": " "},
        {"countryCode": "MX"},
        {"emergencyNumbers": [{"label": "Police", "number": 0}]},
        {"sections": [{"title": "Health", "body": "\x00"}]},
    ],
)
async def test_invalid_assessment_is_refused(operator, overrides):
    assert (await operator.put(STAFF_PATH, build_risk(**overrides))).status_code == 422


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", STAFF_PATH),
        ("DELETE", STAFF_PATH),
        ("POST", f"{STAFF_PATH}/import"),
        ("PUT", "/staff/countries/KE/advice"),
        ("DELETE", "/staff/countries/KE/advice"),
        ("POST", "/staff/countries/KE/advice/import"),
        ("PUT", "/staff/advice-sources/KE"),
        ("DELETE", "/staff/advice-sources/KE"),
    ],
)
async def test_officer_cannot_write_shared_content(officer, method, path):
    assert get_error(await officer.request(method, path)) == (403, "forbidden")


async def test_upload_stores_the_assessment(operator, traveller):
    await operator.post("/staff/countries/AU/risk/import", files={"file": RISK_MARKDOWN.encode()})

    assert (await list_countries(traveller))["AU"]["emergencyNumbers"][0]["number"] == "000"


async def test_upload_for_another_country_is_refused(operator):
    response = await operator.post(f"{STAFF_PATH}/import", files={"file": RISK_MARKDOWN.encode()})

    assert get_error(response) == (422, "country_mismatch")


@pytest.mark.parametrize("number", ["999 or 112", 999])
async def test_country_list_accepts_any_stored_emergency_number(traveller, database, number):
    numbers = [{"label": "Police", "number": number}]
    await database.insert_row(
        CountryRisk(country_code="KE", level=3, summary="Summary", emergency_numbers=numbers)
    )

    countries = await list_countries(traveller)

    assert countries["KE"]["emergencyNumbers"] == [{"label": "Police", "number": str(number)}]


@pytest.mark.parametrize("numbers", [{"Police": "999"}, ["999"], [{"label": "Police"}]])
async def test_unreadable_emergency_numbers_give_the_general_ones(traveller, database, numbers):
    general_numbers = (await list_countries(traveller))["KE"]["emergencyNumbers"]
    await database.insert_row(
        CountryRisk(country_code="KE", level=3, summary="Summary", emergency_numbers=numbers)
    )

    assert (await list_countries(traveller))["KE"]["emergencyNumbers"] == general_numbers
