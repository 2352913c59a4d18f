"""CSV and XLSX files as rows of text cells."""

import csv
import io
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, time
from typing import Any
from xml.etree.ElementTree import ParseError

from havenline.imports.files import MAX_FILE_BYTES, FileTooLargeError, ImportFile, InvalidFileError

Cells = list[str]

DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
MAX_UNCOMPRESSED_MEGABYTES = 300

# A geometry cell can exceed the default limit of 128 KiB.
csv.field_size_limit(MAX_FILE_BYTES)


def is_workbook(file: ImportFile) -> bool:
    return file.content.startswith(ZIP_SIGNATURE)


def iterate_csv_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[Cells]:
    """Without `strict`, an unclosed quote absorbs the remaining rows into one cell."""
    reader = csv.reader(
        io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    first_line_number = 1
    try:
        for cells in reader:
            yield [cell.strip() for cell in cells]
            first_line_number = reader.line_num + 1
    except csv.Error as error:
        if strict:
            raise InvalidFileError(
                f"Line {first_line_number} is not valid CSV ({error}). Check its quotation marks."
            ) from error


def format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat() if value.time() == time.min else value.isoformat()
    return "" if value is None else str(value).strip()


@contextmanager
def convert_workbook_errors(file: ImportFile) -> Iterator[None]:
    try:
        yield
    except (zipfile.BadZipFile, zlib.error, ParseError, LookupError, OSError, ValueError) as error:
        raise InvalidFileError(
            f"{file.name} is not a readable XLSX workbook. Save it as XLSX or CSV."
        ) from error


def iterate_worksheet_rows(file: ImportFile, worksheet: Any) -> Iterator[Cells]:  # noqa: ANN401
    # Some writers declare wrong dimensions, which would truncate the rows.
    worksheet.reset_dimensions()
    with convert_workbook_errors(file):
        for values in worksheet.iter_rows(values_only=True):
            yield [format_cell(value) for value in values]


def open_worksheets(file: ImportFile) -> dict[str, Iterator[Cells]]:
    """Return the rows of each visible worksheet, by title."""
    # Imported here because it adds a noticeable delay to the start of every command.
    import openpyxl

    with convert_workbook_errors(file):
        entries = zipfile.ZipFile(io.BytesIO(file.content)).infolist()
        if sum(entry.file_size for entry in entries) > MAX_UNCOMPRESSED_MEGABYTES * 1024 * 1024:
            raise FileTooLargeError(
                f"{file.name} exceeds the limit of {MAX_UNCOMPRESSED_MEGABYTES} MB uncompressed."
            )
        workbook = openpyxl.load_workbook(io.BytesIO(file.content), read_only=True, data_only=True)
    return {
        worksheet.title: iterate_worksheet_rows(file, worksheet)
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    }
