import pytest

from havenline.imports import files, sheets, table
from havenline.imports.files import FileTooLargeError, ImportFile, InvalidFileError
from havenline.imports.table import parse_rows, read_table
from tests.support.import_files import build_text_file, build_workbook_file

ALIASES = {"name": ["name", "site"], "latitude": ["latitude", "lat"]}
EXPECTED_VALUES = [{"name": "Zürich", "latitude": "47.4"}]


def read_values(file, **options):
    return [row.values for row in read_table(file, ALIASES, **options).rows]


@pytest.mark.parametrize(
    "text",
    [
        "name,latitude\nZürich,47.4",
        "LAT (deg);Other;Site;\r\n47.4;a,b,c,d;Zürich\r\n",
        "\ufeffname\tlat\nZürich\t47.4",
        "sep=;\nSites, January\n\nname;lat\n;\nZürich;47.4\n\n",
        'name, lat\n "Zürich", 47.4 \nname, lat',
    ],
)
def test_csv_variants_give_the_same_values(text):
    assert read_values(build_text_file(text)) == EXPECTED_VALUES


def test_workbook_table_is_found_after_a_cover_worksheet():
    file = build_workbook_file(
        Cover=[["Read me"]], Sites=[["Title"], [], ["Lat", "Name"], [47.4, "Zürich"]]
    )

    assert read_values(file) == EXPECTED_VALUES


def test_file_without_header_is_one_column():
    values = read_values(build_text_file("Bern\nBasel"), headerless_field="name")

    assert [row["name"] for row in values] == ["Bern", "Basel"]


def test_row_numbers_match_a_spreadsheet():
    file = build_text_file('Title\n\nname,lat\n"Two\nlines",1\n\nBern,2')

    assert [row.number for row in read_table(file, ALIASES).rows] == [4, 6]


def test_row_with_an_unquoted_separator_is_rejected():
    parsed = parse_rows(read_table(build_text_file("name,lat\nBern,46,9"), ALIASES), dict)

    assert parsed.records == []
    assert "has 3 cells, expected 2" in parsed.rejections[0].cause


@pytest.mark.parametrize(
    ("file", "expected_message"),
    [
        (build_text_file("\n\n"), "is empty"),
        (build_text_file("name,city\nA,B"), "no latitude column"),
        (build_text_file("name,lat,Lat\nA,1,2"), "more than one column"),
        (build_text_file('name,lat\n"A,1\nB,2'), "Line 2 is not valid CSV"),
        (ImportFile("a.csv", "name,lat\nZürich,1".encode("cp1252")), "not UTF-8"),
        (ImportFile("a.xlsx", b"PK\x03\x04truncated"), "not a readable XLSX"),
        (build_workbook_file(A=[["name", "lat"]], B=[["name", "lat"]]), "several worksheets"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(file, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        read_values(file, required_fields=["latitude"])


@pytest.mark.parametrize(
    ("module", "limit_name"),
    [(files, "MAX_FILE_BYTES"), (sheets, "MAX_UNCOMPRESSED_MEGABYTES"), (table, "MAX_ROW_COUNT")],
)
def test_file_over_a_limit_is_refused(monkeypatch, module, limit_name):
    monkeypatch.setattr(module, limit_name, 0)

    with pytest.raises(FileTooLargeError, match="exceeds the limit"):
        read_values(build_workbook_file(Sites=[["name"], ["Bern"]]))
