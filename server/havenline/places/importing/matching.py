"""Decides which stored row an imported record updates, so that an import can be repeated."""

import math
from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from dataclasses import dataclass
from typing import Generic, TypeVar

from havenline.places.geometry import build_area_geometry
from havenline.places.models import Place, SecurityArea
from havenline.places.schemas import AreaWrite, PlaceWrite

Record = TypeVar("Record")
Row = TypeVar("Row")

METERS_PER_DEGREE = 111_195
MAX_PLACE_CORRECTION_METERS = 250
MIN_AREA_OVERLAP_RATIO = 0.8


@dataclass(frozen=True)
class Matcher(Generic[Record, Row]):
    get_name_key: Callable[[Record | Row], Hashable]
    get_geometry_key: Callable[[Record | Row], Hashable]
    is_correction: Callable[[Record, Row], bool]

    def match_records(
        self, records: Iterable[Record], rows: Iterable[Row]
    ) -> list[tuple[Record, Row | None]]:
        """Pair each distinct record with its stored row, or with None if it is new."""
        record_groups: dict[Hashable, dict[Hashable, Record]] = defaultdict(dict)
        row_groups: dict[Hashable, dict[Hashable, Row]] = defaultdict(dict)
        for record in records:
            record_groups[self.get_name_key(record)][self.get_geometry_key(record)] = record
        for row in rows:
            row_groups[self.get_name_key(row)][self.get_geometry_key(row)] = row
        return [
            pair
            for name_key, record_group in record_groups.items()
            for pair in self.match_group(record_group, row_groups.get(name_key, {}))
        ]

    def match_group(
        self, records: dict[Hashable, Record], rows: dict[Hashable, Row]
    ) -> list[tuple[Record, Row | None]]:
        """Match one name's records by geometry. A single unmatched pair may be a correction."""
        record_keys, row_keys = records.keys() - rows.keys(), rows.keys() - records.keys()
        if len(record_keys) == len(row_keys) == 1:
            record_key, row = record_keys.pop(), rows[row_keys.pop()]
            if self.is_correction(records[record_key], row):
                rows = rows | {record_key: row}
        return [(record, rows.get(key)) for key, record in records.items()]


def is_place_correction(record: PlaceWrite, row: Place) -> bool:
    lng_difference = (record.lng - row.lng) * math.cos(math.radians(row.lat))
    distance_meters = math.hypot(record.lat - row.lat, lng_difference) * METERS_PER_DEGREE
    return record.type == row.type and distance_meters <= MAX_PLACE_CORRECTION_METERS


def is_area_correction(record: AreaWrite, row: SecurityArea) -> bool:
    imported, stored = build_area_geometry(record), build_area_geometry(row)
    return bool(
        imported.intersection(stored).area > MIN_AREA_OVERLAP_RATIO * imported.union(stored).area
    )


PLACE_MATCHER: Matcher[PlaceWrite, Place] = Matcher(
    get_name_key=lambda place: (place.country_code, place.name.casefold()),
    get_geometry_key=lambda place: (round(place.lat, 6), round(place.lng, 6)),
    is_correction=is_place_correction,
)
AREA_MATCHER: Matcher[AreaWrite, SecurityArea] = Matcher(
    get_name_key=lambda area: (area.country_code, area.label.casefold()),
    # A set ignores the ring's direction, first vertex and closing vertex.
    get_geometry_key=lambda area: frozenset(
        (round(lat, 6), round(lng, 6)) for lat, lng in area.polygon
    ),
    is_correction=is_area_correction,
)
