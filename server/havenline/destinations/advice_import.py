"""Reads official advice, in our own shape or as a GOV.UK document."""

import re
from typing import Annotated

from pydantic import Discriminator, Tag, TypeAdapter, ValidationError

from havenline.core.errors import ApiError
from havenline.destinations.countries import reject_other_country
from havenline.destinations.govuk import GovUkAdvice, convert_govuk_advice
from havenline.destinations.html_to_markdown import convert_html_to_markdown
from havenline.destinations.schemas import AdviceRecord, AdviceWrite, SectionWrite
from havenline.imports.countries import find_country_code
from havenline.imports.files import FileTooLargeError, ImportFile, InvalidFileError
from havenline.imports.results import describe_value_error

MAX_ADVICE_BYTES = 8 * 1024 * 1024

BLOCK_TAG_PATTERN = re.compile(
    r"<(p|h[1-6]|ul|ol|div|table|blockquote|section)[\s>]", re.IGNORECASE
)
INLINE_TAG_PATTERN = re.compile(r"</(a|abbr|b|em|i|span|strong)>|<br ?/?>", re.IGNORECASE)


def get_advice_format(document: object) -> str:
    return "govuk" if isinstance(document, dict) and "details" in document else "advice"


AdviceDocument = Annotated[
    Annotated[AdviceWrite, Tag("advice")] | Annotated[GovUkAdvice, Tag("govuk")],
    Discriminator(get_advice_format),
]
DOCUMENT_ADAPTER: TypeAdapter[AdviceDocument] = TypeAdapter(AdviceDocument)


def is_html(body: str) -> bool:
    """Paragraphs that blank lines separate are Markdown, even if one of them has an inline tag."""
    has_inline_tag = "\n\n" not in body and INLINE_TAG_PATTERN.search(body)
    return bool(has_inline_tag or BLOCK_TAG_PATTERN.search(body))


def convert_part(part: SectionWrite, base_url: str) -> SectionWrite:
    if not is_html(part.body):
        return part
    return SectionWrite(title=part.title, body=convert_html_to_markdown(part.body, base_url))


def find_document_country_code(document: AdviceDocument) -> str | None:
    if isinstance(document, GovUkAdvice):
        return find_country_code(document.details.country.name)
    return document.country_code


def convert_advice(
    document: AdviceDocument, country_code: str, *, allow_other_country: bool = False
) -> AdviceRecord:
    """`allow_other_country` admits one document for several countries, such as US for PR."""
    if not allow_other_country:
        reject_other_country(country_code, find_document_country_code(document))
    try:
        if isinstance(document, GovUkAdvice):
            return convert_govuk_advice(document, country_code)
        parts = [convert_part(part, document.source_url or "") for part in document.parts]
        return AdviceRecord.model_validate(dict(document, country_code=country_code, parts=parts))
    except ValueError as error:
        raise ApiError(
            422, "invalid_advice", f"Cannot convert the advice: {describe_value_error(error)}."
        ) from error


def parse_advice_file(
    file: ImportFile, country_code: str, *, allow_other_country: bool = False
) -> AdviceRecord:
    if len(file.content) > MAX_ADVICE_BYTES:
        raise FileTooLargeError(f"{file.name} exceeds the limit of {MAX_ADVICE_BYTES:,} bytes.")
    try:
        document = DOCUMENT_ADAPTER.validate_json(file.decode_text())
    except ValidationError as error:
        raise InvalidFileError(
            f"{file.name} is not an advice document: {describe_value_error(error)}"
        ) from error
    return convert_advice(document, country_code, allow_other_country=allow_other_country)
