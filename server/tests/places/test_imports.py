import asyncio
import json
from uuid import uuid4

import pytest

from havenline.places.models import Place, SecurityArea
from tests.support.api import get_error
from tests.support.import_files import build_box, build_feature, build_geojson_file

HOSPITALS_CSV = "Name,Long,Lat\nParkside,36.81,-1.26\nLakeside,,\n"
HOSPITAL_OPTIONS = ["--type", "hospital", "--country", "KE"]


@pytest.fixture
def hospitals_path(tmp_path):
    path = tmp_path / "hospitals.csv"
    path.write_text(HOSPITALS_CSV)
    return path


def upload_places(staff, text=HOSPITALS_CSV, **fields):
    data = {"type": "hospital", "country": "KE"} | fields
    return staff.post("/staff/places/import", files={"file": ("places.csv", text)}, data=data)


def build_area_file(ring):
    return build_geojson_file(build_feature("Polygon", [ring], name="Curfew", country="KE"))


def upload_area(staff, ring, level=3):
    file = build_area_file(ring)
    return staff.post(
        "/staff/areas/import", files={"file": (file.name, file.content)}, data={"level": level}
    )


async def test_command_stores_valid_rows_and_reports_rejections(cli, database, hospitals_path):
    result = await cli.run_command("import-places", hospitals_path, *HOSPITAL_OPTIONS)

    [place] = await database.list_rows(Place)
    assert (place.name, place.lat, place.source) == ("Parkside", -1.26, "provider")
    assert result.stderr == "Row 3 (Lakeside) rejected: latitude and longitude are missing\n"
    assert result.exit_code == 1


async def test_dry_run_prints_records_and_stores_nothing(cli, database, hospitals_path):
    result = await cli.run_command("import-places", hospitals_path, *HOSPITAL_OPTIONS, "--dry-run")

    assert [place["name"] for place in json.loads(result.stdout)] == ["Parkside"]
    assert await database.list_rows(Place) == []


async def test_command_names_an_unknown_client(cli, hospitals_path):
    client_id = uuid4()

    result = await cli.run_command(
        "import-places", hospitals_path, *HOSPITAL_OPTIONS, "--client-id", client_id
    )

    assert f"Client {client_id} does not exist" in result.stderr


async def test_long_import_reports_progress(cli, hospitals_path):
    hospitals_path.write_text(
        "name,lat,lng\n" + "".join(f"{index},1,36\n" for index in range(5001))
    )

    result = await cli.run_command("import-places", hospitals_path, *HOSPITAL_OPTIONS)

    assert result.stderr == "Validated 5,000 of 5,001 rows\nStored 5,000 of 5,001 records\n"


async def test_area_command_prints_its_counts(cli, tmp_path):
    path = tmp_path / "areas.geojson"
    path.write_bytes(build_area_file(build_box(36, -2, 37, -1)).content)

    result = await cli.run_command("import-areas", path, "--level", 4)

    assert (result.exit_code, result.stdout) == (0, "Areas created: 1, updated: 0.\n")


async def test_upload_reports_counts_and_rejections(operator):
    response = await upload_places(operator)

    assert response.json() == {
        "createdCount": 1,
        "updatedCount": 0,
        "rejections": [
            {"row": 3, "name": "Lakeside", "cause": "latitude and longitude are missing"}
        ],
    }


async def test_upload_takes_column_options(operator):
    response = await upload_places(operator, "brand,lat,lng\nA,1,36", nameColumn="brand")

    assert response.json()["createdCount"] == 1


async def test_officer_upload_is_separate_from_provider_places(officer, operator, database):
    await upload_places(operator)

    await upload_places(officer)

    owners = {(place.source, place.client_id) for place in await database.list_rows(Place)}
    assert owners == {("provider", None), ("company", officer.account.client_id)}


async def test_officer_cannot_upload_for_another_client(officer, factory):
    other_client = await factory.create_client(email_domains=["other.example"])

    response = await upload_places(officer, clientId=str(other_client.id))

    assert get_error(response) == (404, "not_found")


async def test_concurrent_imports_create_no_duplicates(operator, database):
    await asyncio.gather(*(upload_places(operator) for _ in range(4)))

    assert len(await database.list_rows(Place)) == 1


@pytest.mark.parametrize(("lat", "expected_lats"), [(-1.261, [-1.261]), (-1.3, [-1.3, -1.26])])
async def test_same_name_is_the_same_place_only_nearby(operator, database, lat, expected_lats):
    await upload_places(operator)

    await upload_places(operator, f"name,lat,lng\nPARKSIDE,{lat},36.81")

    assert sorted(place.lat for place in await database.list_rows(Place)) == expected_lats


async def test_repeated_import_keeps_values_that_the_file_lacks(operator, database):
    await upload_places(operator, "name,lat,lng,phone,notes\nA,1,36,020 5550100,Old")

    await upload_places(operator, "name,lat,lng,notes\nA,1,36,New")

    [place] = await database.list_rows(Place)
    assert (place.phone, place.notes) == ("020 5550100", "New")


@pytest.mark.parametrize(
    ("ring", "expected_levels"),
    [
        (build_box(36, -2, 37, -1), [5]),
        (build_box(36, -2, 37.05, -1), [5]),
        (build_box(36, -2, 36.2, -1), [3, 5]),
    ],
)
async def test_same_label_is_the_same_area_only_with_a_similar_shape(
    operator, database, ring, expected_levels
):
    await upload_area(operator, build_box(36, -2, 37, -1))

    await upload_area(operator, ring, level=5)

    assert sorted(area.level for area in await database.list_rows(SecurityArea)) == expected_levels


async def test_officer_cannot_upload_areas(officer):
    assert get_error(await upload_area(officer, build_box(36, -2, 37, -1))) == (403, "forbidden")


async def test_unusable_upload_is_refused(operator):
    assert get_error(await upload_places(operator, "name\nA")) == (422, "invalid_file")
