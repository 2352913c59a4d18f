from havenline.core.schemas import ApiModel, RiskLevel, ShortText
from havenline.imports.files import FileTooLargeError, ImportFile, InvalidFileError
from havenline.imports.results import ParsedImport, ProgressCallback, ignore_progress
from havenline.imports.table import RowValues, Table, describe_missing_column, parse_rows
from havenline.imports.values import parse_risk_level
from havenline.places.geometry import MAX_AREA_VERTEX_COUNT, count_vertices
from havenline.places.importing.cells import (
    collapse_whitespace,
    parse_valid_until,
)
from havenline.places.importing.countries import (
    COUNTRY_COLUMNS,
    CountryCodeOrName,
    find_outline_country,
    resolve_country,
)
from havenline.places.importing.feature_table import FEATURE_ID_COLUMN, read_spatial_table
from havenline.places.importing.geometry_cells import Point, Polygon, Positions, parse_geometry
from havenline.places.models import Ring
from havenline.places.schemas import AreaWrite

MAX_FILE_VERTEX_COUNT = 1_000_000

AREA_COLUMNS = {
    "label": [
        *("label", "name", "area name", "zone name", "name en", "shape name", "title"),
        *("bezeichnung", "zone", "district"),
    ],
    "level": ["level", "risk level", "security level", "risk", "stufe", "risikostufe"],
    "country": COUNTRY_COLUMNS,
    "valid_until": [
        "valid until",
        "valid to",
        "expires at",
        "expires",
        "expiry",
        "expiry date",
        "end date",
        "gültig bis",
    ],
    "geometry": ["geometry", "wkt", "geom", "geojson", "polygon"],
    "feature_id": [FEATURE_ID_COLUMN],
}


class AreaImportOptions(ApiModel):
    level: RiskLevel | None = None
    country: CountryCodeOrName | None = None
    name_column: ShortText | None = None
    label: ShortText | None = None


def require_columns(file: ImportFile, table: Table, options: AreaImportOptions) -> None:
    if "geometry" not in table.fields:
        raise InvalidFileError(
            describe_missing_column(file, "geometry", AREA_COLUMNS, table.column_names)
        )
    if "level" not in table.fields and options.level is None:
        cause = describe_missing_column(file, "level", AREA_COLUMNS, table.column_names)
        raise InvalidFileError(f"{cause} Add the column or set the level option.")


def wrap_longitude(lng: float) -> float:
    """Some editors continue past 180 degrees across the antimeridian: 181 gives -179."""
    return (lng + 180) % 360 - 180 if 180 < abs(lng) <= 360 else lng


def convert_ring(positions: Positions) -> Ring:
    return [[position[1], wrap_longitude(position[0])] for position in positions]


def parse_polygons(text: str) -> list[list[Ring]]:
    """Return the [lat, lng] rings of each polygon, outer ring first."""
    geometry = parse_geometry(text)
    if isinstance(geometry, Point):
        raise ValueError("geometry is a Point, expected a Polygon or MultiPolygon")
    polygons = [geometry.coordinates] if isinstance(geometry, Polygon) else geometry.coordinates
    if any(sum(map(len, rings)) > MAX_AREA_VERTEX_COUNT for rings in polygons):
        raise ValueError(f"a polygon exceeds {MAX_AREA_VERTEX_COUNT:,} vertices; simplify it")
    return [[convert_ring(positions) for positions in rings] for rings in polygons]


def parse_feature(values: RowValues, options: AreaImportOptions) -> list[AreaWrite]:
    polygons = parse_polygons(values["geometry"])
    label = collapse_whitespace(values["label"]) or options.label
    if not label:
        raise ValueError("name is missing; add it or set the name-column or label option")
    level = parse_risk_level(values["level"]) if values["level"] else options.level
    if level is None:
        raise ValueError("level is missing; add it or set the level option")
    default_country = options.country or find_outline_country(label, values["feature_id"])
    country_code = resolve_country(values["country"], default_country)
    valid_until = parse_valid_until(values["valid_until"])
    return [
        AreaWrite(
            country_code=country_code,
            level=level,
            label=label,
            polygon=outer_ring,
            holes=holes,
            valid_until=valid_until,
        )
        for outer_ring, *holes in polygons
    ]


def parse_areas(
    file: ImportFile,
    options: AreaImportOptions,
    report_progress: ProgressCallback = ignore_progress,
) -> ParsedImport[AreaWrite]:
    """Return one area per polygon. A feature with an invalid polygon is rejected as a whole."""
    table = read_spatial_table(file, AREA_COLUMNS, {"label": options.name_column})
    require_columns(file, table, options)
    vertex_count = 0

    def parse_row(values: RowValues) -> list[AreaWrite]:
        nonlocal vertex_count
        areas = parse_feature(values, options)
        vertex_count += sum(map(count_vertices, areas))
        if vertex_count > MAX_FILE_VERTEX_COUNT:
            raise FileTooLargeError(
                f"{file.name} exceeds the limit of {MAX_FILE_VERTEX_COUNT:,} vertices."
            )
        return areas

    parsed = parse_rows(table, parse_row, name_field="label", report_progress=report_progress)
    areas = [area for feature_areas in parsed.records for area in feature_areas]
    return ParsedImport(areas, parsed.rejections, parsed.row_label)
