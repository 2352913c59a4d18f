"""Determines the country of an imported place or area."""

import re
from typing import Annotated

import pycountry
from pydantic import AfterValidator

from havenline.imports.countries import find_country_code
from havenline.places.importing.cells import EMPTY_VALUE_MARKERS

COUNTRY_COLUMNS = [
    *("country code", "country", "iso2", "iso a2", "iso3", "iso a3", "iso code", "iso"),
    *("country name", "addr country", "land", "iso 3166 2", "geo subdivision", "subdivision code"),
]
SUBDIVISION_CODE_PATTERN = re.compile(r"([A-Z]{2})-[A-Z0-9]{1,3}", re.IGNORECASE)


def is_country_missing(text: str) -> bool:
    """Of the markers for an empty cell, only "NA" is Namibia."""
    return text.casefold() in EMPTY_VALUE_MARKERS - {"na"}


def find_cell_country_code(text: str) -> str | None:
    """`text` can also be an ISO 3166-2 subdivision code, such as ZA-GP."""
    subdivision = SUBDIVISION_CODE_PATTERN.fullmatch(text)
    return find_country_code(subdivision[1] if subdivision else text)


def parse_country(text: str) -> str:
    code = find_cell_country_code(text)
    if code is None:
        raise ValueError(f"country {text[:60]!r} is not an ISO 3166 code or a country name")
    return code


def resolve_country(text: str, default_code: str | None) -> str:
    if not is_country_missing(text):
        return parse_country(text)
    if default_code is None:
        raise ValueError("country is missing; add it or set the country option")
    return default_code


def find_outline_country(name: str, feature_id: str) -> str | None:
    """Recognise a country's outline. The id must agree, because "Georgia" is also a US state."""
    country = pycountry.countries.get(alpha_2=find_country_code(name) or "")
    if country and feature_id.zfill(3) in (country.numeric, country.alpha_3):
        return str(country.alpha_2)
    return None


CountryCodeOrName = Annotated[str, AfterValidator(parse_country)]
