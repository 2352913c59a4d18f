import io
import json

import openpyxl

from havenline.imports.files import ImportFile


def build_text_file(text):
    return ImportFile("import.csv", text.encode())


def build_workbook_file(**rows_by_title):
    workbook = openpyxl.Workbook()
    for title, rows in rows_by_title.items():
        worksheet = workbook.create_sheet(title)
        for row in rows:
            worksheet.append(row)
    stream = io.BytesIO()
    workbook.save(stream)
    return ImportFile("import.xlsx", stream.getvalue())


def build_feature(geometry_type, coordinates, **properties):
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def build_geojson_file(*features, **members):
    document = {"type": "FeatureCollection", "features": features, **members}
    return ImportFile("import.geojson", json.dumps(document).encode())


def build_box(west, south, east, north):
    """Return a closed ring in GeoJSON's [lng, lat] order."""
    return [[west, south], [east, south], [east, north], [west, north], [west, south]]
