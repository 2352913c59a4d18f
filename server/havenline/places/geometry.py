"""Security areas as shapely geometries, with x as longitude and y as latitude."""

from collections.abc import Sequence
from typing import Protocol

import shapely
from shapely.affinity import translate

from havenline.places.models import Ring

WORLD = shapely.box(-180, -90, 180, 90)
MAX_AREA_VERTEX_COUNT = 50_000


class AreaShape(Protocol):
    @property
    def polygon(self) -> Ring: ...

    @property
    def holes(self) -> list[Ring]: ...


def count_vertices(area: AreaShape) -> int:
    return len(area.polygon) + sum(map(len, area.holes))


def unwrap_ring(ring: Ring, reference_lng: float) -> list[tuple[float, float]]:
    """Return (lng, lat) vertices whose edges take the shorter way around the globe.

    The first longitude lies within 180 degrees of `reference_lng`. The longitudes of a ring that
    crosses the antimeridian continue past 180 or -180.
    """
    vertices = []
    for lat, lng in ring:
        reference_lng = lng + 360 * round((reference_lng - lng) / 360)
        vertices.append((reference_lng, lat))
    return vertices


def build_unwrapped_polygon(outer_ring: Ring, holes: Sequence[Ring]) -> shapely.Polygon:
    shell = unwrap_ring(outer_ring, outer_ring[0][1])
    center_lng = (min(shell)[0] + max(shell)[0]) / 2
    return shapely.Polygon(shell, [unwrap_ring(hole, center_lng) for hole in holes])


def build_area_geometry(area: AreaShape) -> shapely.Geometry:
    """Return the area without its holes, split at the antimeridian and prepared for queries.

    Test positions with `shapely.intersects_xy(geometry, lng, lat)`, which also takes arrays.
    """
    polygon = shapely.make_valid(
        build_unwrapped_polygon(area.polygon, area.holes), method="structure"
    )
    geometry = shapely.union_all(
        [translate(polygon, xoff=offset).intersection(WORLD) for offset in (-360, 0, 360)]
    )
    shapely.prepare(geometry)
    return geometry


def validate_area_shape(area: AreaShape) -> None:
    """Self-intersections are accepted: simplified boundary files commonly contain them."""
    if count_vertices(area) > MAX_AREA_VERTEX_COUNT:
        raise ValueError(f"polygon and holes exceed {MAX_AREA_VERTEX_COUNT:,} vertices")
    for ring in (area.polygon, *area.holes):
        vertices = unwrap_ring([*ring, ring[0]], ring[0][1])
        if vertices[0] != vertices[-1]:
            raise ValueError("a ring must not encircle a pole")
        if shapely.LineString(vertices).convex_hull.area == 0:
            raise ValueError("a ring needs 3 vertices that are not collinear")
    polygon = build_unwrapped_polygon(area.polygon, area.holes)
    shell = shapely.Polygon(polygon.exterior)
    shapely.prepare(shell)
    if not all(shell.intersects(hole) for hole in polygon.interiors):
        raise ValueError("holes must lie inside polygon")
