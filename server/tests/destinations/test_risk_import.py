import json

import pytest

from dev.seed.destinations import RISK_PATHS
from havenline.core.errors import ApiError
from havenline.destinations.models import CountryRisk
from havenline.destinations.risk_import import parse_risk_file, parse_risk_files
from havenline.imports.files import ImportFile
from tests.support.destinations import RISK_MARKDOWN

EQUIVALENT_EDITS = {
    "CRLF": ("\n", "\r\n"),
    "byte order mark and blank lines": ("---\ncountry", "\ufeff\n\n---\ncountry"),
    "country name": ("AU", "australia"),
    "German country name": ("AU", "Australien"),
    "key spelling": ("emergencyNumbers", "Emergency numbers"),
    "level name": ("level: 1", "Level: Low"),
    "level number and name": ("level: 1", "risk_level: 1 (low)"),
    "tab indentation": ("  Police", "\tPolice"),
    "number list": ("  Police: 000", "  - label: Police\n    number: '000'"),
    "document title": ("A safe", "# Australia\n\nA safe"),
    "summary heading": ("A safe", "## Summary\n\nA safe"),
    "heading case": ("## Security", "## SECURITY:"),
    "underlined heading": ("## Health", "Health\n------"),
}

INVALID_EDITS = {
    "must be 1 to 5": ("level: 1", "level: 6"),
    "level '1 high'": ("level: 1", "level: 1 high"),
    "level: Field required": ("level: 1\n", ""),
    "key 'level' occurs twice": ("level: 1", "level: 1\nlevel: 4"),
    "unknown key 'emergancy'": ("emergencyNumbers", "emergancy"),
    "'Atlantis' is not a country": ("AU", "Atlantis"),
    "section 'Security' occurs twice": ("## Health", "## Security"),
    "summary": ("A safe destination.", ""),
    "must start with front matter": ("---\n", ""),
    "line 3": ("level: 1", "level: 1: 2"),
    "not an unambiguous date": ("level: 1", "level: 1\nupdated: 01/02/2026"),
    "exceeds the limit": ("Crime is low.", "x" * 2_000_000),
}


def parse_text(text, name="assessment.md"):
    return parse_risk_file(ImportFile(name, text.encode()))


def write_file(path, text=RISK_MARKDOWN):
    path.write_text(text)
    return path


def test_emergency_number_keeps_leading_zeros():
    assert parse_text(RISK_MARKDOWN).emergency_numbers[0].number == "000"


def test_country_code_no_is_norway():
    assert parse_text(RISK_MARKDOWN.replace("AU", "NO")).country_code == "NO"


def test_subheadings_stay_in_their_section():
    assert [dict(section) for section in parse_text(RISK_MARKDOWN).sections] == [
        {"title": "Security", "body": "Crime is low.\n\n### Beaches\n\nSwim between the flags."},
        {"title": "Health", "body": "Care is excellent."},
    ]


def test_country_defaults_to_the_file_name():
    assert parse_text(RISK_MARKDOWN.replace("country: AU\n", ""), "kenya.md").country_code == "KE"


@pytest.mark.parametrize(
    "date", ["2026-02-01", "1 February 2026", "01.02.2026", "Feb 1, 2026", "2026-02-01 09:30"]
)
def test_unambiguous_update_date_is_read(date):
    record = parse_text(RISK_MARKDOWN.replace("level: 1", f"level: 1\nupdated: {date}"))

    assert record.updated_at.date().isoformat() == "2026-02-01"


@pytest.mark.parametrize("edit", EQUIVALENT_EDITS.values(), ids=EQUIVALENT_EDITS)
def test_variant_gives_the_same_record(edit):
    assert parse_text(RISK_MARKDOWN.replace(*edit)) == parse_text(RISK_MARKDOWN)


@pytest.mark.parametrize("cause", INVALID_EDITS)
def test_invalid_file_names_the_cause(cause):
    with pytest.raises(ApiError, match=cause):
        parse_text(RISK_MARKDOWN.replace(*INVALID_EDITS[cause]))


def test_two_files_for_one_country_are_refused(tmp_path):
    paths = [write_file(tmp_path / "draft.md"), write_file(tmp_path / "final.md")]

    with pytest.raises(ApiError, match="both assess AU"):
        parse_risk_files(paths)


def test_sample_assessments_cover_every_level():
    parsed = parse_risk_files(RISK_PATHS)

    assert parsed.rejections == []
    assert {record.level for record in parsed.records} == {1, 2, 3, 4, 5}


async def test_command_stores_valid_files_and_reports_the_others(cli, database, tmp_path):
    paths = [write_file(tmp_path / "notes.md", "Notes"), write_file(tmp_path / "AU.md")]

    result = await cli.run_command("import-risk", *paths)

    assert result.exit_code == 1
    assert "notes.md" in result.stderr
    assert [risk.country_code for risk in await database.list_rows(CountryRisk)] == ["AU"]


async def test_dry_run_prints_the_records_and_stores_nothing(cli, database, tmp_path):
    result = await cli.run_command("import-risk", write_file(tmp_path / "AU.md"), "--dry-run")

    assert json.loads(result.stdout)[0]["countryCode"] == "AU"
    assert await database.list_rows(CountryRisk) == []
