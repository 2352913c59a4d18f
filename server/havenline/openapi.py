"""The OpenAPI document, from which the app's API types are generated."""

from typing import Any

from pydantic.json_schema import models_json_schema

from havenline.app import build_api
from havenline.realtime.schemas import ClientFrame, ServerFrame


def build_openapi_document() -> dict[str, Any]:
    """Return the HTTP API's document, with the WebSocket frames added to its schemas."""
    document = build_api().openapi()
    _references, frame_schemas = models_json_schema(
        [(ClientFrame, "validation"), (ServerFrame, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = frame_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
