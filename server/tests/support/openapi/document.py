"""The operations of the OpenAPI document. A new route joins the tests without being listed."""

from dataclasses import dataclass

from havenline.openapi import build_openapi_document

DOCUMENT = build_openapi_document()
SCHEMAS = DOCUMENT["components"]["schemas"]


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def definition(self):
        return DOCUMENT["paths"][self.path][self.method.lower()]

    @property
    def is_public(self):
        return "security" not in self.definition

    @property
    def is_for_staff(self):
        return self.path.startswith("/staff/")

    @property
    def is_for_operators(self):
        """All clients share this content, so no officer may change it."""
        is_shared_content = self.path.startswith(("/staff/countries", "/staff/areas"))
        is_advice_source = self.path.startswith("/staff/advice-sources")
        return is_advice_source or (is_shared_content and self.method != "GET")


OPERATIONS = [
    Operation(method.upper(), path)
    for path, definitions in DOCUMENT["paths"].items()
    for method in definitions
]
PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if not operation.is_public]
READ_OPERATIONS = [operation for operation in PROTECTED_OPERATIONS if operation.method == "GET"]


def resolve_schema(schema):
    """Follow references, and take the first member of a union."""
    if "$ref" in schema:
        return resolve_schema(SCHEMAS[schema["$ref"].rpartition("/")[2]])
    if members := schema.get("anyOf") or schema.get("oneOf"):
        return resolve_schema(members[0])
    return schema
