"""Reads GeoJSON as a table: each feature is a row and each property a column."""

import re
from collections.abc import Mapping
from functools import cache
from typing import Any

from pydantic_core import from_json, to_json

from havenline.imports.files import FileTooLargeError, ImportFile, InvalidFileError
from havenline.imports.sheets import format_cell
from havenline.imports.table import (
    MAX_ROW_COUNT,
    ColumnAliases,
    Table,
    TableRow,
    describe_missing_column,
    match_columns,
    read_table,
)

JSON_START_PATTERN = re.compile(rb"(\xef\xbb\xbf)?\s*(\[\s*)?\{")
WGS84_NAME_PATTERN = re.compile(r"CRS:?84|\b4326\b")
FEATURE_ID_COLUMN = "feature id"


def is_json_file(file: ImportFile) -> bool:
    return file.name.lower().endswith("json") or JSON_START_PATTERN.match(file.content) is not None


def load_features(file: ImportFile) -> list[Any]:
    """Accept a FeatureCollection, an array of features, one feature or one geometry."""
    try:
        document = from_json(file.decode_text())
    except ValueError as error:
        raise InvalidFileError(f"{file.name} is not valid JSON: {error}.") from error
    match document:
        case list():
            return document
        case {"crs": dict(crs)} if not WGS84_NAME_PATTERN.search(str(crs)):
            raise InvalidFileError(
                f"{file.name} has a crs other than WGS 84. Export it as EPSG:4326."
            )
        case {"features": list(features)}:
            return features
        case {"type": "Feature"}:
            return [document]
        case {"coordinates": _}:
            return [{"geometry": document}]
    raise InvalidFileError(f"{file.name} is not a GeoJSON FeatureCollection, feature or geometry.")


def extract_cells(feature: object) -> dict[str, object]:
    if not isinstance(feature, dict):
        return {}
    properties, geometry = feature.get("properties"), feature.get("geometry")
    return {
        **(properties if isinstance(properties, dict) else {}),
        FEATURE_ID_COLUMN: feature.get("id"),
        "geometry": to_json(geometry).decode() if geometry else "",
    }


def read_feature_table(file: ImportFile, aliases: ColumnAliases) -> Table:
    features = load_features(file)
    if not features:
        raise InvalidFileError(f"{file.name} has no features.")
    if len(features) > MAX_ROW_COUNT:
        raise FileTooLargeError(f"{file.name} exceeds the limit of {MAX_ROW_COUNT:,} features.")

    @cache
    def match_properties(names: tuple[str, ...]) -> dict[str, str]:
        return {field: names[index] for field, index in match_columns(names, aliases).items()}

    column_names: set[str] = set()
    rows = []
    for number, feature in enumerate(features, start=1):
        cells = extract_cells(feature)
        column_names.update(cells)
        values = {
            field: format_cell(cells[name])
            for field, name in match_properties(tuple(cells)).items()
        }
        rows.append(TableRow(number, dict.fromkeys(aliases, "") | values))
    fields = frozenset(match_properties(tuple(column_names)))
    return Table(sorted(column_names - {FEATURE_ID_COLUMN}), fields, rows, row_label="Feature")


def read_spatial_table(
    file: ImportFile, aliases: ColumnAliases, column_options: Mapping[str, str | None]
) -> Table:
    """Read GeoJSON, CSV or XLSX. A column in `column_options` replaces its field's aliases."""
    overrides = {field: [name] for field, name in column_options.items() if name}
    read_rows = read_feature_table if is_json_file(file) else read_table
    table = read_rows(file, {**aliases, **overrides})
    for field in overrides:
        if field not in table.fields:
            raise InvalidFileError(
                describe_missing_column(file, field, overrides, table.column_names)
            )
    return table
