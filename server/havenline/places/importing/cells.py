"""Parsers for cell text. Each raises ValueError with the cause of the row's rejection."""

import re
from datetime import datetime, time
from typing import Literal

from pydantic import ValidationError

from havenline.core.schemas import PHONE_NUMBER_ADAPTER
from havenline.imports.values import parse_timestamp
from havenline.places.models import PlaceType

NUMBER = r"\d+(?:\.\d+)?"
DECIMAL_DEGREES_PATTERN = re.compile(r"[+-]?(?:\d+\.?\d*|\.\d+)(?:E[+-]?\d+)?")
SEXAGESIMAL_PATTERN = re.compile(
    rf"(?P<prefix>[NSEW+-]?) ?(?P<degrees>{NUMBER})"
    rf"(?: ?[°º] ?(?:(?P<minutes>{NUMBER})['\u2019\u2032] ?"
    rf"(?:(?P<seconds>{NUMBER})(?:[\"\u201d\u2033]|''))?)?)?"
    r" ?(?P<suffix>[NSEW]?)"
)
MAX_COORDINATE_LENGTH = 60
COORDINATE_SIGNS = {
    "latitude": {"": 1, "+": 1, "-": -1, "N": 1, "S": -1},
    "longitude": {"": 1, "+": 1, "-": -1, "E": 1, "W": -1},
}

# The first match wins, so "government office" is an embassy.
PLACE_TYPE_PATTERNS = {
    PlaceType.EMBASSY: re.compile(
        r"embass(y|ies)|consulate|high commission|nunciature|government office|botschaft|konsulat"
    ),
    PlaceType.HOSPITAL: re.compile(r"(hospitals?|krankenhaus)$"),
    PlaceType.HOTEL: re.compile(r"hotels?$"),
    PlaceType.OFFICE: re.compile(r"(offices?|headquarters|büro)$"),
}
PLACE_TYPES = {place_type.value: place_type for place_type in PlaceType}

# What can follow a cell's first phone number: another number or an extension.
PHONE_SUFFIX_PATTERN = re.compile(
    r" ?(?:[;,|]|/ ?(?=\(?\+)|\b(?:or|oder|ext|x(?= ?\d)))", re.IGNORECASE
)

EMPTY_VALUE_MARKERS = frozenset(
    ["", "-", "--", "n/a", "#n/a", "n.a.", "n.a", "na", "none", "null", "unknown"]
)


def parse_coordinate(text: str, axis: Literal["latitude", "longitude"]) -> float:
    """Accept a decimal point or comma, a hemisphere letter, and degrees, minutes and seconds."""
    if not text:
        raise ValueError(f"{axis} is missing")
    normalized_text = text.upper().lstrip("'").replace(",", ".").replace("\N{MINUS SIGN}", "-")
    if len(text) <= MAX_COORDINATE_LENGTH:
        if DECIMAL_DEGREES_PATTERN.fullmatch(normalized_text):
            return float(normalized_text)
        if match := SEXAGESIMAL_PATTERN.fullmatch(normalized_text):
            sign = COORDINATE_SIGNS[axis].get(match["prefix"] + match["suffix"])
            minutes, seconds = float(match["minutes"] or 0), float(match["seconds"] or 0)
            if sign and minutes < 60 and seconds < 60:
                return sign * (float(match["degrees"]) + minutes / 60 + seconds / 3600)
    raise ValueError(f"{axis} {text[:MAX_COORDINATE_LENGTH]!r} is not a {axis} in degrees")


def parse_place_type(text: str, default_type: PlaceType | None) -> PlaceType:
    """An exact type wins, then a description such as "Private Hospital", then `default_type`."""
    description = collapse_whitespace(text).casefold().rstrip(".")
    if description in PLACE_TYPES:
        return PLACE_TYPES[description]
    for place_type, pattern in PLACE_TYPE_PATTERNS.items():
        if pattern.search(description):
            return place_type
    if default_type:
        return default_type
    raise ValueError(
        f"type {text[:60]!r} is not one of {', '.join(PlaceType)}; see the type option"
    )


def parse_phone(text: str) -> tuple[str | None, str | None]:
    """Return the first number of `text`, and a note with all of `text` if it holds more."""
    if text.casefold() in EMPTY_VALUE_MARKERS:
        return None, None
    # Spreadsheet users type an apostrophe to keep a leading plus sign or zero.
    text = re.sub(r"[\u2010-\u2015]", "-", collapse_whitespace(text).lstrip("'"))
    number, *suffixes = PHONE_SUFFIX_PATTERN.split(text, maxsplit=1)
    try:
        number = PHONE_NUMBER_ADAPTER.validate_python(re.sub(r"^\((\+\d+)\)", r"\1", number))
    except ValidationError as error:
        raise ValueError(f"phone {text[:60]!r} is not a phone number") from error
    return number, f"Phone: {text}" if suffixes else None


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def parse_valid_until(text: str) -> datetime | None:
    if text.casefold() in EMPTY_VALUE_MARKERS:
        return None
    return parse_timestamp(text, "validUntil", default_time=time(23, 59, 59))
