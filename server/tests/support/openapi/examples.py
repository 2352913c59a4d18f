"""Builds valid inputs, optional ones included, from the schemas of the OpenAPI document."""

from datetime import timedelta
from uuid import uuid4

from havenline.core.clock import get_current_time
from tests.support.openapi.document import SCHEMAS, resolve_schema

RING = [[36.8, -1.3], [36.9, -1.3], [36.9, -1.2], [36.8, -1.3]]

# Values for the fields whose rules the schema does not state. None leaves a field empty.
EXAMPLES_BY_NAME = {
    **dict.fromkeys(["code", "country", "countryCode", "homeCountry", "stayCountryCode"], "KE"),
    **dict.fromkeys(
        ["actionValue", "emergencyContactPhone", "mobile", "number", "phone"], "+442079460000"
    ),
    **dict.fromkeys(["mapUrl", "sourceUrl"], "https://advice.invalid/kenya"),
    **dict.fromkeys(["cursor", "invitationCode"]),
    **dict.fromkeys(["latColumn", "lngColumn", "nameColumn"]),
    "holes": [],
    "isWithdrawn": False,
    "oneTimeCode": "123456",
    "polygon": RING,
    "slug": "kenya",
}
FUTURE_TIME_NAMES = {"before", "dueAt", "expiresAt", "validUntil"}


def build_example(schema, known_values, name=None):
    """`known_values` gives values by field name, such as the ids of stored records."""
    if name in (examples := EXAMPLES_BY_NAME | known_values):
        return examples[name]
    match resolve_schema(schema):
        case {"const": value} | {"enum": [value, *_]}:
            return value
        case {"type": "object", "properties": properties}:
            return {
                key: build_example(value, known_values, key) for key, value in properties.items()
            }
        case {"type": "array", "items": item_schema}:
            return [build_example(item_schema, known_values)]
        case {"type": "integer" | "number"} as number_schema:
            return int(max(1, number_schema.get("minimum", 1)))
        case {"type": "boolean"}:
            return True
        case {"format": "date-time"}:
            offset = timedelta(hours=1) if name in FUTURE_TIME_NAMES else timedelta()
            return (get_current_time() + offset).isoformat()
        case {"format": "date"}:
            return get_current_time().date().isoformat()
        case {"type": "string"}:
            return str(uuid4())
    raise ValueError(f"Add a value for {name} to EXAMPLES_BY_NAME.")


def build_example_file(operation):
    """Return a JSON or Markdown document as a dict, or a CSV table as a list of rows."""
    area = {
        "type": "Feature",
        "properties": {"name": "Eastleigh", "level": 4, "validUntil": "2100-01-01"},
        "geometry": {"type": "Polygon", "coordinates": [RING]},
    }
    risk_fields = {"country": "KE", "level": 3, "emergencyNumbers": {"Police": "999"}}
    files_by_resource = {
        "advice": build_example(SCHEMAS["AdviceWrite"], {}),
        "areas": {"type": "FeatureCollection", "features": [area]},
        "invitations": [["email"], ["tomas@northwind.example"]],
        "places": [["name", "lat", "lng", "phone"], ["Clinic", -1.3, 36.8, "+254202845000"]],
        "risk": {"frontMatter": risk_fields, "markdown": "Summary.\n\n## Security\n\nTake care."},
    }
    return files_by_resource[operation.path.split("/")[-2]]


def build_inputs(operation, known_values):
    """Return the request's values under the keys path, query, and json or form."""
    inputs = {"path": {}, "query": {}}
    for parameter in operation.definition.get("parameters", []):
        name, location = parameter["name"], parameter["in"]
        if location in inputs:
            inputs[location][name] = build_example(parameter["schema"], known_values, name)
    match operation.definition.get("requestBody", {}).get("content"):
        case {"application/json": {"schema": schema}}:
            inputs["json"] = build_example(schema, known_values)
        case {"multipart/form-data": {"schema": schema}}:
            file = build_example_file(operation)
            inputs["form"] = build_example(schema, known_values | {"file": file})
    return inputs
