"""Reads a CSV or XLSX table by column name."""

import re
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain, islice

from havenline.imports.files import FileTooLargeError, ImportFile, InvalidFileError
from havenline.imports.results import (
    PROGRESS_INTERVAL,
    ParsedImport,
    ProgressCallback,
    Record,
    Rejection,
    describe_value_error,
    ignore_progress,
)
from havenline.imports.sheets import (
    DELIMITERS,
    Cells,
    is_workbook,
    iterate_csv_rows,
    open_worksheets,
)

MAX_ROW_COUNT = 200_000
HEADER_SEARCH_ROW_COUNT = 30

# For each field, its accepted column names in order of preference.
ColumnAliases = Mapping[str, Sequence[str]]
# For each field, the row's trimmed text. It is empty if the file has no such column.
RowValues = dict[str, str]


@dataclass(frozen=True, slots=True)
class TableRow:
    number: int
    values: RowValues
    # Set if the row's structure is invalid, whatever its values are.
    error: str | None = None


@dataclass(frozen=True)
class Table:
    column_names: Sequence[str]
    # The fields for which the file has a column.
    fields: frozenset[str]
    rows: Sequence[TableRow]
    row_label: str = "Row"


@dataclass(frozen=True)
class Header:
    row_number: int
    cells: Cells
    column_indexes: dict[str, int]

    @property
    def rank(self) -> tuple[int, int]:
        return len(self.column_indexes), sum(map(bool, self.cells))


def normalize_column_name(name: str) -> str:
    """Ignore case, spaces, punctuation and a bracketed unit: "Lat. (deg)" gives "lat"."""
    return re.sub(r"\([^()]*\)|[\W_]", "", name.casefold())


def match_columns(column_names: Sequence[str], aliases: ColumnAliases) -> dict[str, int]:
    """Return the column index of each field that has a column. An exact name has priority."""
    exact_indexes = {name.casefold(): index for index, name in enumerate(column_names)}
    indexes = {normalize_column_name(name): index for index, name in enumerate(column_names)}
    column_indexes = {}
    for field, names in aliases.items():
        for name in names:
            index = exact_indexes.get(name.casefold(), indexes.get(normalize_column_name(name)))
            if index is not None:
                column_indexes[field] = index
                break
    return column_indexes


def find_header(rows: Iterable[Cells], aliases: ColumnAliases) -> Header:
    """Choose the leading row that names the most fields, which skips title rows."""
    candidates = (
        Header(number, cells, match_columns(cells, aliases))
        for number, cells in enumerate(islice(rows, HEADER_SEARCH_ROW_COUNT), start=1)
    )
    return max(candidates, key=lambda header: header.rank, default=Header(0, [], {}))


def open_csv_table(file: ImportFile, aliases: ColumnAliases) -> tuple[Header, Iterator[Cells]]:
    text = file.decode_text()
    headers = {
        delimiter: find_header(iterate_csv_rows(text, delimiter, strict=False), aliases)
        for delimiter in DELIMITERS
    }
    delimiter = max(headers, key=lambda candidate: headers[candidate].rank)
    return headers[delimiter], iterate_csv_rows(text, delimiter, strict=True)


def open_workbook_table(file: ImportFile, aliases: ColumnAliases) -> tuple[Header, Iterator[Cells]]:
    tables: dict[str, tuple[Header, Iterator[Cells]]] = {}
    for title, rows in open_worksheets(file).items():
        leading_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
        if any(map(any, leading_rows)):
            tables[title] = find_header(leading_rows, aliases), chain(leading_rows, rows)
    if not tables:
        raise InvalidFileError(f"{file.name} is empty.")

    field_counts = {title: len(header.column_indexes) for title, (header, _) in tables.items()}
    # A worksheet of notes may name one field by chance.
    min_field_count = min(2, max(field_counts.values()))
    titles = [title for title, count in field_counts.items() if count >= min_field_count]
    if len(titles) > 1:
        raise InvalidFileError(
            f"{file.name} has a table on several worksheets ({', '.join(titles)}). "
            "Import one worksheet per file."
        )
    return tables[titles[0]]


def reject_duplicate_columns(file: ImportFile, header: Header, aliases: ColumnAliases) -> None:
    for field, index in header.column_indexes.items():
        is_exact = header.cells[index].casefold() in map(str.casefold, aliases[field])
        names = [
            cell.casefold() if is_exact else normalize_column_name(cell) for cell in header.cells
        ]
        if names.count(names[index]) > 1:
            raise InvalidFileError(
                f"{file.name} has more than one column named {header.cells[index]!r}. Rename one."
            )


def build_row(number: int, cells: Cells, header: Header) -> TableRow:
    values = {
        field: cells[index] if index < len(cells) else ""
        for field, index in header.column_indexes.items()
    }
    if any(cells[len(header.cells) :]):
        error = (
            f"has {len(cells)} cells, expected {len(header.cells)}; "
            "quote values that contain the separator"
        )
        return TableRow(number, values, error)
    return TableRow(number, values)


def read_table(
    file: ImportFile,
    aliases: ColumnAliases,
    *,
    required_fields: Sequence[str] = (),
    headerless_field: str | None = None,
) -> Table:
    """Read the non-empty rows below the header.

    With `headerless_field`, a file that names no known column is one column of that field.
    """
    open_table = open_workbook_table if is_workbook(file) else open_csv_table
    header, all_cells = open_table(file, aliases)
    if not any(header.cells):
        raise InvalidFileError(f"{file.name} is empty.")
    if headerless_field and not header.column_indexes:
        header = Header(0, [headerless_field], {headerless_field: 0})
    reject_duplicate_columns(file, header, aliases)
    for field in required_fields:
        if field not in header.column_indexes:
            raise InvalidFileError(describe_missing_column(file, field, aliases, header.cells))

    absent_values = {field: "" for field in aliases if field not in header.column_indexes}
    rows: list[TableRow] = []
    for number, cells in enumerate(all_cells, start=1):
        if number <= header.row_number or not any(cells) or cells == header.cells:
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise FileTooLargeError(f"{file.name} exceeds the limit of {MAX_ROW_COUNT:,} rows.")
        row = build_row(number, cells, header)
        row.values.update(absent_values)
        rows.append(row)
    return Table(header.cells, frozenset(header.column_indexes), rows)


def describe_missing_column(
    file: ImportFile, field: str, aliases: ColumnAliases, column_names: Sequence[str]
) -> str:
    actual_names = ", ".join(filter(None, column_names))[:500] or "none"
    return (
        f"{file.name} has no {field} column. Expected one of: {', '.join(aliases[field])}. "
        f"Found: {actual_names}."
    )


def parse_rows(
    table: Table,
    parse_row: Callable[[RowValues], Record],
    *,
    name_field: str | None = None,
    report_progress: ProgressCallback = ignore_progress,
) -> ParsedImport[Record]:
    """Reject each row for which `parse_row` raises ValueError, quoting its `name_field` value."""
    parsed: ParsedImport[Record] = ParsedImport(row_label=table.row_label)
    for row_count, row in enumerate(table.rows, start=1):
        try:
            if row.error:
                raise ValueError(row.error)
            parsed.records.append(parse_row(row.values))
        except ValueError as error:
            name = row.values[name_field][:200] if name_field else ""
            parsed.rejections.append(
                Rejection(row=row.number, name=name or None, cause=describe_value_error(error))
            )
        if row_count % PROGRESS_INTERVAL == 0:
            report_progress(f"Validated {row_count:,} of {len(table.rows):,} rows")
    return parsed
