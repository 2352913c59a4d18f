"""Parses a geometry cell, which holds GeoJSON or WKT. Both order a position as [lng, lat]."""

import re
from typing import Annotated, Literal

import shapely
from pydantic import BaseModel, Field, TypeAdapter

WKT_PREFIX_PATTERN = re.compile(r"(SRID=4326;)?(?=POINT|POLYGON|MULTIPOLYGON)", re.IGNORECASE)

# Elements after the second, such as altitude, are ignored.
Position = Annotated[list[float], Field(min_length=2)]
Positions = Annotated[list[Position], Field(fail_fast=True)]
PolygonRings = Annotated[list[Positions], Field(min_length=1, fail_fast=True)]


class Point(BaseModel):
    type: Literal["Point"]
    coordinates: Position


class Polygon(BaseModel):
    type: Literal["Polygon"]
    coordinates: PolygonRings


class MultiPolygon(BaseModel):
    type: Literal["MultiPolygon"]
    coordinates: Annotated[list[PolygonRings], Field(min_length=1, fail_fast=True)]


Geometry = Point | Polygon | MultiPolygon
GEOMETRY_ADAPTER: TypeAdapter[Geometry] = TypeAdapter(
    Annotated[Geometry, Field(discriminator="type")]
)


def parse_geometry(text: str) -> Geometry:
    if not text:
        raise ValueError("geometry is missing")
    if text.startswith("{"):
        return GEOMETRY_ADAPTER.validate_json(text)
    # This check also keeps arbitrarily nested collections away from the recursive WKT parser.
    prefix = WKT_PREFIX_PATTERN.match(text)
    if prefix is None:
        raise ValueError("geometry is not a point, polygon or multipolygon in GeoJSON or WKT")
    try:
        geometry = shapely.from_wkt(text[prefix.end() :])
    except shapely.errors.ShapelyError as error:
        raise ValueError(f"geometry is not valid WKT ({str(error)[:200]})") from error
    return GEOMETRY_ADAPTER.validate_python(shapely.geometry.mapping(geometry))
