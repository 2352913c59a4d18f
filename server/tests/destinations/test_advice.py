import json

import pytest

from tests.support.api import get_error
from tests.support.destinations import build_advice, build_govuk_advice

STAFF_PATH = "/staff/countries/KE/advice"
TRAVELLER_PATH = "/countries/KE/advice"


async def test_markdown_parts_are_served_unchanged(operator, traveller):
    await operator.put(STAFF_PATH, build_advice())

    assert (await traveller.get(TRAVELLER_PATH)).json().items() >= build_advice().items()


async def test_html_parts_resolve_links_against_the_source_url(operator):
    parts = [{"title": "Entry", "body": '<p>Get a <a href="/visa">visa</a>.</p>'}]

    response = await operator.put(
        STAFF_PATH, build_advice(parts=parts, sourceUrl="https://advice.example/ke")
    )

    assert response.json()["parts"][0]["body"] == "Get a [visa](https://advice.example/visa)."


async def test_govuk_parts_are_served_as_markdown(operator, traveller):
    await operator.put(STAFF_PATH, build_govuk_advice())

    [part] = (await traveller.get(TRAVELLER_PATH)).json()["parts"]

    url = "https://www.gov.uk/foreign-travel-advice/kenya/safety#roads"
    assert part == {"title": "Safety", "body": f"## Crime\n\nSee [roads]({url})."}


async def test_govuk_advice_keeps_its_publication_details(operator):
    advice = (await operator.put(STAFF_PATH, build_govuk_advice())).json()

    assert advice["publisher"] == "UK Foreign, Commonwealth & Development Office"
    assert advice["publicUpdatedAt"] == "2026-10-07T09:00:00Z"
    assert advice["warnings"] == ["Avoid all travel to parts of the country."]
    assert "Open Government Licence" in advice["attribution"]


async def test_withdrawal_ends_the_current_advice(operator, traveller):
    await operator.put(STAFF_PATH, build_govuk_advice())

    await operator.put(STAFF_PATH, build_govuk_advice(withdrawn_notice={"explanation": "Old"}))

    assert get_error(await traveller.get(TRAVELLER_PATH)) == (404, "no_advice")


async def test_advice_about_another_country_is_refused(operator):
    response = await operator.put("/staff/countries/MX/advice", build_govuk_advice())

    assert get_error(response) == (422, "country_mismatch")


async def test_operator_can_allow_another_country(operator):
    response = await operator.put(
        "/staff/countries/UG/advice?allowOtherCountry=true", build_govuk_advice()
    )

    assert response.json()["countryCode"] == "UG"


@pytest.mark.parametrize(
    "document",
    [
        {},
        [],
        {"details": {}, "public_updated_at": "2026-10-07T09:00:00Z"},
        build_advice(sourceUrl="javascript:run()"),
        build_advice(parts=[{"title": "Health", "body": "<div>" * 100}]),
    ],
)
async def test_invalid_document_keeps_the_stored_advice(operator, traveller, document):
    await operator.put(STAFF_PATH, build_advice())

    response = await operator.put(STAFF_PATH, document)

    assert response.status_code == 422
    assert (await traveller.get(TRAVELLER_PATH)).json()["parts"] == build_advice()["parts"]


async def test_upload_stores_the_advice(operator, traveller):
    await operator.post(f"{STAFF_PATH}/import", files={"file": json.dumps(build_advice()).encode()})

    assert (await traveller.get(TRAVELLER_PATH)).json()["parts"] == build_advice()["parts"]


async def test_command_stores_the_advice(cli, traveller, tmp_path):
    path = tmp_path / "kenya.json"
    path.write_text(json.dumps(build_govuk_advice()))

    await cli.run_command("import-advice", path, "--country", "ke")

    assert (await traveller.get(TRAVELLER_PATH)).json()["parts"][0]["title"] == "Safety"


async def test_command_names_the_position_of_a_json_error(cli, tmp_path):
    path = tmp_path / "kenya.json"
    path.write_text('{\n"parts": [,]}')

    result = await cli.run_command("import-advice", path, "--country", "KE")

    assert result.exit_code == 1
    assert "line 2" in result.stderr
