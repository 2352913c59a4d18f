import pytest
import shapely

from havenline.imports.files import FileTooLargeError, ImportFile, InvalidFileError
from havenline.places.geometry import build_area_geometry
from havenline.places.importing import area_parser
from havenline.places.importing.area_parser import AreaImportOptions, parse_areas
from havenline.places.importing.cells import parse_valid_until
from tests.support.import_files import build_box, build_feature, build_geojson_file, build_text_file

OPTIONS = AreaImportOptions(level=3, country="KE", label="Zone")
BOX = build_box(36, -2, 38, 0)
HOLE = build_box(36.5, -1.5, 37, -1)


def parse_shape(geometry_type, coordinates, **properties):
    return parse_areas(
        build_geojson_file(build_feature(geometry_type, coordinates, **properties)), OPTIONS
    )


def contains_position(area, lng, lat):
    return shapely.intersects_xy(build_area_geometry(area), lng, lat)


def test_multipolygon_gives_one_latitude_first_area_per_polygon():
    areas = parse_shape("MultiPolygon", [[BOX, HOLE], [build_box(40, 1, 41, 2)]]).records

    assert [(area.polygon[0], len(area.holes)) for area in areas] == [([-2, 36], 1), ([1, 40], 0)]


def test_geometry_excludes_holes():
    [area] = parse_shape("Polygon", [BOX, HOLE]).records

    assert contains_position(area, 37.5, -0.5)
    assert not contains_position(area, 36.75, -1.25)


@pytest.mark.parametrize("east", [-178, 182])
def test_area_with_a_hole_crosses_the_antimeridian(east):
    rings = [build_box(178, -18, east, -16), build_box(-179.5, -17.5, -179, -16.5)]

    [area] = parse_shape("Polygon", rings).records

    longitudes = [0, 177, 179, 180, -180, -179.25, -178.5, -177]
    assert [lng for lng in longitudes if contains_position(area, lng, -17)] == [
        179,
        180,
        -180,
        -178.5,
    ]


def test_self_intersecting_ring_keeps_both_parts():
    [area] = parse_shape("Polygon", [[[0, 0], [2, 2], [2, 0], [0, 2], [0, 0]]]).records

    assert contains_position(area, [0.2, 1.8], [1, 1]).all()


def test_properties_take_precedence_over_options():
    [area] = parse_shape("Polygon", [BOX], NAME="Port", risk_level="High", ISO_A2="TZ").records

    assert (area.label, area.level, area.country_code) == ("Port", 4, "TZ")


@pytest.mark.parametrize(("feature_id", "expected_codes"), [("268", ["GE"]), ("13", [])])
def test_name_gives_the_country_only_with_its_iso_id(feature_id, expected_codes):
    feature = build_feature("Polygon", [BOX], name="Georgia") | {"id": feature_id}

    parsed = parse_areas(build_geojson_file(feature), AreaImportOptions(level=2))

    assert [area.country_code for area in parsed.records] == expected_codes


def test_csv_holds_wkt():
    file = build_text_file("label;WKT\nPort;POLYGON ((36 -2, 38 -2, 38 0, 36 -2))")

    [area] = parse_areas(file, OPTIONS).records

    assert area.polygon == [[-2, 36], [-2, 38], [0, 38], [-2, 36]]


@pytest.mark.parametrize(
    ("feature", "expected_cause"),
    [
        (None, "geometry is missing"),
        (build_feature("Point", [36, 1]), "is a Point"),
        (build_feature("LineString", BOX), "LineString"),
        (build_feature("Polygon", [[[0, 0], [1, 1]]]), "at least 3"),
        (build_feature("Polygon", [[[0, 0], [1, 1], [2, 2]]]), "collinear"),
        (build_feature("Polygon", [build_box(13, 100, 14, 101)]), "latitude from -90 to 90"),
        (build_feature("Polygon", [[[0, 80], [120, 81], [-120, 80]]]), "pole"),
        (build_feature("Polygon", [BOX, build_box(1, 1, 2, 2)]), "holes must lie inside"),
        (build_feature("Polygon", [BOX * 10_001]), "exceeds 50,000 vertices"),
    ],
)
def test_invalid_feature_is_rejected_alone(feature, expected_cause):
    parsed = parse_areas(build_geojson_file(build_feature("Polygon", [BOX]), feature), OPTIONS)

    [rejection] = parsed.rejections
    assert (len(parsed.records), rejection.row) == (1, 2)
    assert expected_cause in rejection.cause


@pytest.mark.parametrize(
    ("file", "expected_message"),
    [
        (build_geojson_file(build_feature("Polygon", [BOX])), "set the level option"),
        (build_geojson_file(crs={"properties": {"name": "EPSG:3857"}}), "WGS 84"),
        (build_geojson_file(), "no features"),
        (ImportFile("nested.json", b"[" * 100_000), "not valid JSON"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(file, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        parse_areas(file, AreaImportOptions())


def test_file_over_the_vertex_limit_is_refused(monkeypatch):
    monkeypatch.setattr(area_parser, "MAX_FILE_VERTEX_COUNT", 9)

    with pytest.raises(FileTooLargeError, match="9 vertices"):
        parse_shape("Polygon", [BOX, HOLE])


@pytest.mark.parametrize(
    "text",
    ["2027-03-25", "25.3.2027", "25/03/2027", "3/25/2027", "25 March 2027", "2027-03-25T23:59:59Z"],
)
def test_valid_until_spellings_give_the_end_of_the_day(text):
    assert parse_valid_until(text).isoformat() == "2027-03-25T23:59:59+00:00"


def test_ambiguous_valid_until_is_rejected():
    with pytest.raises(ValueError, match="ambiguous"):
        parse_valid_until("03/02/2027")
