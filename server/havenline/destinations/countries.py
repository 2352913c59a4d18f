"""Identifies the country that a document is about."""

import pycountry

from havenline.core.errors import ApiError
from havenline.core.schemas import KOSOVO_COUNTRY_CODE

# Everyday names and codes that ISO 3166-1 does not list.
COUNTRY_ALIASES = {
    "ivory coast": "CI",
    "kosovo": KOSOVO_COUNTRY_CODE,
    "russia": "RU",
    "turkey": "TR",
    "uk": "GB",
    "xk": KOSOVO_COUNTRY_CODE,
}


def find_country_code(name_or_code: str) -> str | None:
    key = name_or_code.strip().lower()
    try:
        return COUNTRY_ALIASES.get(key) or str(pycountry.countries.lookup(key).alpha_2)
    except LookupError:
        return None


def reject_other_country(expected_code: str, document_code: str | None) -> None:
    if document_code not in (None, expected_code):
        raise ApiError(
            422,
            "country_mismatch",
            f"The document is about {document_code}, expected {expected_code}.",
        )
