"""Security areas as shapely geometries, with x as longitude and y as latitude."""

from collections.abc import Sequence

import shapely
from shapely.affinity import translate

from havenline.places.models import Ring, SecurityArea

WORLD = shapely.box(-180, -90, 180, 90)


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


def build_area_geometry(area: SecurityArea) -> shapely.Geometry:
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
