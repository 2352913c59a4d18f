"""Replaces one value of a valid input at a time with a malformed or extreme one."""

import re

from benchmarks.support.openapi.encoding import RawJson

DEEP_ARRAY = RawJson("[" * 5000 + "]" * 5000)
STRINGS = ["a\x00b", "a\ud800b", "", "a\r\nb\u2028c", "\U0001f6a8" * 200, "a" * 140_000]
NUMBERS = [
    *map(RawJson, ["NaN", "-Infinity", "1e999", "9" * 400, "9" * 5000]),
    *["NaN", 1.7e308, -1.7e308, 5e-324, -1, 2**31, 2**53, 2**63],
]
TIMES = [
    "0001-01-01T00:00:00Z",
    "0001-01-01T00:00:00+23:59",
    "0002-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59.999999Z",
    "9999-12-31T23:59:59-23:59",
    "9998-12-31T23:59:59-23:59",
    "2027-01-13T09:41:00",
    1e18,
]
DATES = ["0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30", 1e18]


def list_replacements(value):
    match value:
        case dict() | list():
            return [None, {}, [], "a\x00b", "PK\x03\x04", DEEP_ARRAY]
        case bool():
            return [None, "a\x00b"]
        case int() | float():
            return [None, *NUMBERS]
        case str() if re.match(r"\d{4}-\d\d-\d\d", value):
            return [None, *(TIMES if "T" in value else DATES)]
        case _:
            return [None, {}, *STRINGS]


def generate_member_mutations(container, location):
    members = container.items() if isinstance(container, dict) else enumerate(container)
    for key, member in members:
        for description, mutated_member in generate_mutations(member, f"{location}.{key}"):
            mutated_container = container.copy()
            mutated_container[key] = mutated_member
            yield description, mutated_container


def generate_mutations(value, location):
    """Yield pairs of a description and a copy of `value` with one replacement."""
    for replacement in list_replacements(value):
        yield f"{location} = {replacement!a:.40}", replacement
    if isinstance(value, dict | list):
        yield from generate_member_mutations(value, location)


def generate_input_mutations(inputs):
    for location, values in inputs.items():
        generate = generate_mutations if location == "json" else generate_member_mutations
        for description, mutated_values in generate(values, location):
            yield description, inputs | {location: mutated_values}
