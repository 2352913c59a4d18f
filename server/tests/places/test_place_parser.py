import pytest
from hypothesis import given, reject, settings
from hypothesis import strategies as st

from havenline.imports.files import InvalidFileError
from havenline.places.importing.cells import parse_coordinate, parse_place_type
from havenline.places.importing.countries import parse_country
from havenline.places.importing.place_parser import PlaceImportOptions, parse_places
from tests.support.import_files import build_feature, build_geojson_file, build_text_file

HEADER = "name;type;country;lat;lng"


def parse_lines(*lines, **options):
    return parse_places(build_text_file("\n".join(lines)), PlaceImportOptions(**options))


@pytest.mark.parametrize(
    "text", ["-1.5", "-1,5", "\u22121.5", "-15E-1", "1.5 S", "s 1.5°", "1°30'S", "1° 30' 0\" S"]
)
def test_latitude_spellings_give_the_same_value(text):
    assert parse_coordinate(text, "latitude") == -1.5


@pytest.mark.parametrize("text", ["1.5 E", "-1.5 S", "1°75'", "NaN", "1.234,5"])
def test_invalid_latitude_is_rejected(text):
    with pytest.raises(ValueError, match="is not a latitude"):
        parse_coordinate(text, "latitude")


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("na", "NA"),
        ("KEN", "KE"),
        ("ZA-GP", "ZA"),
        ("Cote d'Ivoire", "CI"),
        ("U.K.", "GB"),
        ("Mexiko", "MX"),
        ("Kosovo", "XK"),
    ],
)
def test_country_is_recognised(text, expected_code):
    assert parse_country(text) == expected_code


@pytest.mark.parametrize(
    ("text", "default_type", "expected_type"),
    [
        ("Private Hospital", None, "hospital"),
        ("Consulate General", None, "embassy"),
        ("Hotel", "hospital", "hotel"),
        ("Consulate", "hospital", "embassy"),
        ("Day clinic", "hospital", "hospital"),
    ],
)
def test_type_is_resolved(text, default_type, expected_type):
    assert parse_place_type(text, default_type) == expected_type


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        ("Depot;office;KE;;", "latitude and longitude are missing"),
        ("Depot;office;KE;91;36", "less than or equal to 90"),
        ("Depot;office;KE;0;0", "both 0"),
        ("Depot;office;Atlantis;1;36", "country 'Atlantis'"),
        ("Depot;Hospitality;KE;1;36", "type 'Hospitality'"),
    ],
)
def test_invalid_row_is_rejected_by_number_name_and_cause(line, expected_cause):
    parsed = parse_lines(HEADER, line, "Valid;office;KE;1;36")

    [rejection] = parsed.rejections
    assert (rejection.row, rejection.name) == (2, "Depot")
    assert expected_cause in rejection.cause
    assert [place.name for place in parsed.records] == ["Valid"]


def test_country_option_applies_to_rows_without_a_country():
    parsed = parse_lines(HEADER, "A;office;UG;1;32", "B;office;;1;36", country="ke")

    assert [place.country_code for place in parsed.records] == ["UG", "KE"]


def test_missing_country_is_filled_only_within_the_other_rows():
    known_lines = ["A;office;KE;-2;36", "B;office;KE;2;36", "C;office;KE;0;39"]

    parsed = parse_lines(HEADER, *known_lines, "Inside;office;;0;37", "Outside;office;;0;32")

    assert (parsed.records[-1].name, parsed.records[-1].country_code) == ("Inside", "KE")
    assert [rejection.name for rejection in parsed.rejections] == ["Outside"]


def test_column_options_replace_the_usual_names():
    options = {"name_column": "Brand", "lat_column": "north", "lng_column": "east"}

    [place] = parse_lines(f"{HEADER};brand;north;east", "A;hotel;KE;1;2;B;3;4", **options).records

    assert (place.name, place.lat, place.lng) == ("B", 3, 4)


def test_missing_column_names_the_option():
    with pytest.raises(InvalidFileError, match="set the country option"):
        parse_lines("name,lat,lng", "A,1,2", type="office")


def test_name_is_derived_from_operator_and_type():
    [place] = parse_lines("operator;type;country;lat;lng", "Ghana;high commission;KE;1;36").records

    assert place.name == "Ghana \N{EN DASH} High Commission"


@pytest.mark.parametrize(
    ("address", "expected_address"),
    [
        ("", "Mombasa"),
        ("1 Mombasa Road", "1 Mombasa Road, Mombasa"),
        ("Pier 2, Mombasa", "Pier 2, Mombasa"),
    ],
)
def test_address_contains_the_city_once(address, expected_address):
    [place] = parse_lines(f"{HEADER};address;city", f"A;office;KE;1;36;{address};Mombasa").records

    assert place.address_text == expected_address


def test_geojson_point_is_longitude_first():
    feature = build_feature("Point", [36.8, -1.3, 1700], Name="Depot", type="office", country="KE")

    [place] = parse_places(build_geojson_file(feature), PlaceImportOptions()).records

    assert (place.lat, place.lng) == (-1.3, 36.8)


@settings(derandomize=True, deadline=None, database=None)
@given(st.lists(st.text(max_size=8) | st.sampled_from(["office", "KE", "1,5"]), max_size=6))
def test_arbitrary_cells_do_not_affect_a_valid_row(cells):
    try:
        parsed = parse_lines(HEADER, "Valid;office;KE;1;36", ";".join(cells))
    except InvalidFileError:
        # Unlike a return, this fails the test if the parser refuses every example.
        reject()

    assert parsed.records[0].name == "Valid"


def parse_kenyan_hospital(column_names, cells, **options):
    file = build_text_file(f"lat,lng,{column_names}\n-1.26,36.82,{cells}")
    options = PlaceImportOptions(type="hospital", country="KE", **options)
    [place] = parse_places(file, options).records
    return place


@pytest.mark.parametrize(
    ("text", "expected_code"), [("N/A", "KE"), ("#N/A", "KE"), ("n.a.", "KE"), ("NA", "NA")]
)
def test_only_its_code_means_namibia(text, expected_code):
    assert parse_kenyan_hospital("name,country", f"Aga Khan,{text}").country_code == expected_code


@pytest.mark.parametrize(
    "text",
    [
        "(+254) 20 366 2000",
        "+254 20 366 2000; +254 711 092000",
        "+254 20 366 2000 / +254 711 092000",
        "+254 20 366 2000 ext. 12",
    ],
)
def test_first_phone_number_is_used(text):
    assert parse_kenyan_hospital("name,phone", f"Aga Khan,{text}").phone == "+254 20 366 2000"


def test_further_phone_numbers_are_kept_as_a_note():
    place = parse_kenyan_hospital("name,phone", "Aga Khan,020 366 2000 or 0711 092000")

    assert place.notes == "Phone: 020 366 2000 or 0711 092000"


def test_column_option_distinguishes_bracketed_names():
    column_names = "Name (English),Name (local)"

    assert parse_kenyan_hospital(column_names, "A,B", name_column="Name (English)").name == "A"
