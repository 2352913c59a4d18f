"""Parsers for values that several imports read. Each raises ValueError with the cause."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime, time

RISK_LEVEL_NAMES = ("low", "moderate", "medium", "high", "extreme")
DATE_FORMATS = (
    *("%Y-%m-%d", "%Y/%m/%d", "%Y%m%d", "%d.%m.%Y", "%d/%m/%Y", "%m/%d/%Y", "%d-%m-%Y", "%m-%d-%Y"),
    *("%d %b %Y", "%d %B %Y", "%d-%b-%Y", "%b %d, %Y", "%B %d, %Y"),
)


def parse_risk_level(text: str) -> int:
    """Accept the number, the name or both: "3", "3.0", "Medium" or "3 (medium)"."""
    for level, name in enumerate(RISK_LEVEL_NAMES, start=1):
        if re.fullmatch(rf"{level}([.,]0+)?(e\+?0+)?|({level}\W+)?{name}\)?", text, re.IGNORECASE):
            return level
    raise ValueError(f"level {text[:60]!r} must be 1 to 5 or one of {', '.join(RISK_LEVEL_NAMES)}")


def list_date_interpretations(text: str) -> set[date]:
    dates = set()
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            dates.add(datetime.strptime(text, date_format).replace(tzinfo=UTC).date())
    return dates


def parse_timestamp(text: str, field_name: str, default_time: time) -> datetime:
    """A date without a time gets `default_time`. A value without an offset is in UTC."""
    dates = list_date_interpretations(text)
    if len(dates) == 1:
        return datetime.combine(dates.pop(), default_time, UTC)
    try:
        timestamp = datetime.fromisoformat(text.upper())
    except ValueError:
        raise ValueError(
            f"{field_name} {text[:60]!r} is not an unambiguous date; write it as YYYY-MM-DD"
        ) from None
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)
