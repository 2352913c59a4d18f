from contextlib import suppress
from uuid import UUID

import shapely

from havenline.core.schemas import ApiModel, ShortText
from havenline.imports.files import ImportFile, InvalidFileError
from havenline.imports.results import ParsedImport, ProgressCallback, ignore_progress
from havenline.imports.table import RowValues, Table, describe_missing_column, parse_rows
from havenline.places.importing.cells import (
    collapse_whitespace,
    parse_coordinate,
    parse_phone,
    parse_place_type,
)
from havenline.places.importing.countries import (
    COUNTRY_COLUMNS,
    CountryCodeOrName,
    find_cell_country_code,
    is_country_missing,
    resolve_country,
)
from havenline.places.importing.feature_table import read_spatial_table
from havenline.places.importing.geometry_cells import Point, parse_geometry
from havenline.places.models import PlaceSource, PlaceType
from havenline.places.schemas import PlaceWrite
from havenline.places.service import get_place_source

PLACE_COLUMNS = {
    "name": [
        *("name", "place name", "facility name", "hospital name", "hotel name", "office name"),
        *("site name", "location name", "name en", "title", "label", "bezeichnung"),
        *("place", "facility", "hospital", "hotel", "office", "site"),
    ],
    "latitude": ["latitude", "lat", "gps latitude", "gps lat", "breitengrad", "breite", "y"],
    "longitude": [
        *("longitude", "lng", "lon", "long", "gps longitude", "gps long", "gps lon"),
        *("längengrad", "länge", "x"),
    ],
    "geometry": ["geometry", "wkt", "geom"],
    "type": ["type", "place type", "facility type", "category", "amenity", "typ", "kategorie"],
    "country": COUNTRY_COLUMNS,
    "operator": ["operator", "sending country"],
    "address": [
        *("address text", "address", "full address", "street address", "physical address"),
        *("addr full", "street", "addr street", "adresse", "anschrift", "straße"),
    ],
    "city": ["city", "town", "addr city", "stadt", "ort"],
    "phone": [
        "phone",
        "phone number",
        "telephone",
        "telephone number",
        "tel",
        "contact phone",
        "telefon",
    ],
    "notes": ["notes", "note", "opening notes", "opening hours", "hours", "comments", "hinweise"],
}


class PlaceImportOptions(ApiModel):
    type: PlaceType | None = None
    country: CountryCodeOrName | None = None
    client_id: UUID | None = None
    name_column: ShortText | None = None
    lat_column: ShortText | None = None
    lng_column: ShortText | None = None


class ImportedPlace(PlaceWrite):
    client_id: UUID | None
    source: PlaceSource


def require_columns(file: ImportFile, table: Table, options: PlaceImportOptions) -> None:
    # Each required field, what can substitute for its column, and the option that supplies it.
    requirements = [
        ("latitude", "geometry" in table.fields, "lat-column"),
        ("longitude", "geometry" in table.fields, "lng-column"),
        ("name", {"operator", "type"} <= table.fields, "name-column"),
        ("type", options.type, "type"),
        ("country", options.country, "country"),
    ]
    for field, substitute, option_name in requirements:
        if field not in table.fields and not substitute:
            cause = describe_missing_column(file, field, PLACE_COLUMNS, table.column_names)
            raise InvalidFileError(f"{cause} Add the column or set the {option_name} option.")


def derive_names(table: Table) -> None:
    """Lists of diplomatic missions identify each by its operator and type, without a name."""
    for row in table.rows:
        name_parts = [row.values["operator"], row.values["type"].rstrip(".").title()]
        if all(name_parts):
            row.values["name"] = " \N{EN DASH} ".join(name_parts)


def parse_position(values: RowValues) -> tuple[float, float]:
    """Return (lat, lng) from a point geometry, or else from the coordinate columns."""
    has_coordinates = values["latitude"] or values["longitude"]
    if values["geometry"]:
        geometry = parse_geometry(values["geometry"])
        if isinstance(geometry, Point):
            return geometry.coordinates[1], geometry.coordinates[0]
        if not has_coordinates:
            raise ValueError(f"geometry is a {geometry.type}, expected a Point")
    if not has_coordinates:
        raise ValueError("latitude and longitude are missing")
    return (
        parse_coordinate(values["latitude"], "latitude"),
        parse_coordinate(values["longitude"], "longitude"),
    )


def fill_missing_countries(table: Table) -> None:
    """In a single-country file, a row within the other rows' convex hull is in that country."""
    for row in table.rows:
        if is_country_missing(row.values["country"]):
            row.values["country"] = ""
    country_texts = {row.values["country"] for row in table.rows}
    country_codes = {find_cell_country_code(text) for text in country_texts if text}
    if "" not in country_texts or len(country_codes) != 1:
        return
    located_rows = []
    for row in table.rows:
        with suppress(ValueError):
            located_rows.append((row.values, parse_position(row.values)))
    positions = [position for values, position in located_rows if values["country"]]
    convex_hull = shapely.MultiPoint(positions).convex_hull
    [country_code] = country_codes
    for values, position in located_rows:
        if not values["country"] and shapely.intersects_xy(convex_hull, *position):
            values["country"] = country_code or ""


def build_address(values: RowValues) -> str:
    address, city = values["address"], values["city"]
    address_parts = [part.strip().casefold() for part in address.split(",")]
    if any(part.endswith(city.casefold()) for part in address_parts):
        return address
    return f"{address}, {city}" if address else city


def parse_place(values: RowValues, options: PlaceImportOptions) -> ImportedPlace:
    lat, lng = parse_position(values)
    if lat == lng == 0:
        raise ValueError("latitude and longitude are both 0, a placeholder for missing coordinates")
    if not values["name"]:
        raise ValueError("name is missing")
    phone, phone_note = parse_phone(values["phone"])
    return ImportedPlace(
        client_id=options.client_id,
        source=get_place_source(options.client_id),
        country_code=resolve_country(values["country"], options.country),
        type=parse_place_type(values["type"], options.type),
        name=collapse_whitespace(values["name"]),
        lat=lat,
        lng=lng,
        address_text=build_address(values),
        phone=phone,
        notes="\n".join(filter(None, [values["notes"], phone_note])) or None,
    )


def parse_places(
    file: ImportFile,
    options: PlaceImportOptions,
    report_progress: ProgressCallback = ignore_progress,
) -> ParsedImport[ImportedPlace]:
    column_options = {
        "name": options.name_column,
        "latitude": options.lat_column,
        "longitude": options.lng_column,
    }
    table = read_spatial_table(file, PLACE_COLUMNS, column_options)
    require_columns(file, table, options)
    if "name" not in table.fields:
        derive_names(table)
    if options.country is None:
        fill_missing_countries(table)
    return parse_rows(
        table,
        lambda values: parse_place(values, options),
        name_field="name",
        report_progress=report_progress,
    )
