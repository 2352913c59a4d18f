"""The YAML front matter of a risk assessment."""

import re
from collections.abc import Iterator
from datetime import time

import yaml

from havenline.imports.values import parse_risk_level, parse_timestamp

MAX_FRONT_MATTER_LENGTH = 10_000

FRONT_MATTER_PATTERN = re.compile(r"\s*---+[ \t]*(\n.*?\n)---+[ \t]*(?:\n|\Z)", re.DOTALL)
FIELDS_BY_KEY = {
    "country": "country",
    "countrycode": "country",
    "level": "level",
    "risklevel": "level",
    "emergency": "emergency_numbers",
    "emergencynumbers": "emergency_numbers",
    "summary": "summary",
    "title": "title",
    "updated": "updated_at",
    "updatedat": "updated_at",
}


def normalize_key(key: str) -> str:
    return re.sub(r"[\W_]", "", key.casefold())


def read_scalar(node: yaml.Node) -> str:
    """Return the text as typed. YAML's own types would turn 000 into 0 and NO into false."""
    if not isinstance(node, yaml.ScalarNode):
        raise ValueError(f"line {node.start_mark.line + 1}: expected a single value")
    return str(node.value).strip()


def read_pairs(node: yaml.Node) -> list[tuple[str, yaml.Node]]:
    if not isinstance(node, yaml.MappingNode):
        raise ValueError(f"line {node.start_mark.line + 1}: expected 'key: value' lines")
    return [(read_scalar(key), value) for key, value in node.value]


def iterate_emergency_numbers(node: yaml.Node) -> Iterator[dict[str, str]]:
    """Accept `Police: 999` lines, as a mapping or a list, or a list of `label` and `number`."""
    for item in node.value if isinstance(node, yaml.SequenceNode) else [node]:
        pairs = [(key, read_scalar(value)) for key, value in read_pairs(item)]
        fields = {normalize_key(key): value for key, value in pairs}
        if "number" in fields:
            yield fields
        else:
            yield from ({"label": label, "number": number} for label, number in pairs)


def parse_field(field: str, node: yaml.Node) -> object:
    if field == "emergency_numbers":
        return list(iterate_emergency_numbers(node))
    if field == "level":
        return parse_risk_level(read_scalar(node))
    if field == "updated_at":
        # 12:00 UTC has the same calendar date in nearly every time zone.
        return parse_timestamp(read_scalar(node), "updated", default_time=time(12))
    return read_scalar(node)


def compose_yaml(source: str) -> yaml.Node | None:
    if len(source) > MAX_FRONT_MATTER_LENGTH:
        raise ValueError(f"the front matter exceeds {MAX_FRONT_MATTER_LENGTH:,} characters")
    try:
        return yaml.compose(source.expandtabs(2).replace("\xa0", " "), yaml.BaseLoader)
    except yaml.MarkedYAMLError as error:
        raise ValueError(f"line {error.problem_mark.line + 1}: {error.problem}") from error
    except (yaml.YAMLError, RecursionError) as error:
        raise ValueError(
            "the front matter has a control character or is nested too deeply"
        ) from error


def split_front_matter(text: str) -> tuple[dict[str, object], str]:
    """Return the values by field name, and the Markdown that follows the front matter."""
    match = FRONT_MATTER_PATTERN.match(text)
    root = compose_yaml(match[1]) if match else None
    if not match or root is None:
        raise ValueError("must start with front matter between two '---' lines, such as 'level: 3'")
    values: dict[str, object] = {}
    for key, node in read_pairs(root):
        field = FIELDS_BY_KEY.get(normalize_key(key))
        if field is None:
            raise ValueError(
                f"unknown key {key!r}; use country, level, emergencyNumbers, summary or updated"
            )
        if field in values:
            raise ValueError(f"key {key!r} occurs twice")
        if node.value:
            values[field] = parse_field(field, node)
    return values, text[match.end() :]
