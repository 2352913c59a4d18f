"""Reads risk assessments from Markdown: front matter, the summary, then one heading per section."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path, PurePath

from markdown_it import MarkdownIt

from havenline.core.errors import ApiError
from havenline.destinations.front_matter import normalize_key, split_front_matter
from havenline.destinations.schemas import RiskRecord
from havenline.imports.countries import find_country_code
from havenline.imports.files import FileTooLargeError, ImportFile, InvalidFileError, read_file
from havenline.imports.results import ParsedImport, Rejection, describe_value_error

MAX_RISK_BYTES = 1024 * 1024
STANDARD_TITLES = {
    title.lower(): title for title in ("Summary", "Security", "Health", "Transport", "Entry")
}

BLOCK_PARSER = MarkdownIt().disable("inline")


@dataclass(frozen=True)
class Heading:
    level: int
    title: str
    start_line: int
    end_line: int


def list_headings(markdown: str) -> list[Heading]:
    return [
        Heading(int(token.tag[1]), content.content.strip("*_: "), *token.map)
        for token, content in pairwise(BLOCK_PARSER.parse(markdown))
        if token.type == "heading_open" and token.level == 0 and token.map
    ]


def is_standard_heading(heading: Heading) -> bool:
    return normalize_key(heading.title) in STANDARD_TITLES


def remove_document_title(markdown: str) -> str:
    """Remove a leading "# Kenya", which the app's header would repeat."""
    headings = list_headings(markdown)
    if (
        headings
        and (headings[0].level, headings[0].start_line) == (1, 0)
        and not is_standard_heading(headings[0])
    ):
        return "\n".join(markdown.split("\n")[headings[0].end_line :])
    return markdown


def split_sections(markdown: str) -> tuple[str, dict[str, str]]:
    """Return the text before the first section, and each section's body by title."""
    lines = markdown.split("\n")
    all_headings = list_headings(markdown)
    section_level = min(
        (heading.level for heading in all_headings if is_standard_heading(heading)), default=2
    )
    headings = [heading for heading in all_headings if heading.level <= section_level]
    boundaries = [*(heading.start_line for heading in headings), len(lines)]
    sections: dict[str, str] = {}
    for heading, end_line in zip(headings, boundaries[1:], strict=True):
        title = STANDARD_TITLES.get(normalize_key(heading.title), heading.title)
        if title in sections:
            raise ValueError(f"section {title!r} occurs twice")
        sections[title] = "\n".join(lines[heading.end_line : end_line]).strip()
    return "\n".join(lines[: boundaries[0]]).strip(), sections


def build_record(text: str, default_country: str) -> RiskRecord:
    values, markdown = split_front_matter("\n".join(text.splitlines()))
    country = str(values.get("country", default_country))
    country_code = find_country_code(country)
    if country_code is None:
        raise ValueError(f"{country!r} is not a country; set 'country' to its ISO 3166-1 code")
    introduction, sections = split_sections(remove_document_title(markdown.strip()))
    summary_parts = [str(values.get("summary", "")), introduction, sections.pop("Summary", "")]
    return RiskRecord.model_validate(
        {
            "emergency_numbers": [],
            **values,
            "country_code": country_code,
            "summary": "\n\n".join(filter(None, summary_parts)),
            "sections": [
                {"title": title, "body": body} for title, body in sections.items() if body
            ],
        }
    )


def parse_risk_file(file: ImportFile, default_country_code: str | None = None) -> RiskRecord:
    """The country comes from the front matter, else the file name, else `default_country_code`."""
    if len(file.content) > MAX_RISK_BYTES:
        raise FileTooLargeError(f"{file.name} exceeds the limit of {MAX_RISK_BYTES:,} bytes.")
    stem = PurePath(file.name).stem
    try:
        return build_record(
            file.decode_text(), find_country_code(stem) or default_country_code or stem
        )
    except ValueError as error:
        raise InvalidFileError(describe_value_error(error)) from error


def parse_risk_files(paths: Sequence[Path]) -> ParsedImport[RiskRecord]:
    parsed: ParsedImport[RiskRecord] = ParsedImport(row_label="File")
    paths_by_country: dict[str, Path] = {}
    for number, path in enumerate(paths, start=1):
        try:
            record = parse_risk_file(read_file(path))
        except ApiError as error:
            parsed.rejections.append(Rejection(row=number, name=path.name, cause=error.message))
            continue
        if first_path := paths_by_country.get(record.country_code):
            raise InvalidFileError(f"{first_path} and {path} both assess {record.country_code}.")
        paths_by_country[record.country_code] = path
        parsed.records.append(record)
    return parsed
