"""The outcome of an import: valid records, and a rejection for each invalid one."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from pydantic import ValidationError

from havenline.core.errors import describe_validation_errors
from havenline.core.schemas import ApiModel

Record = TypeVar("Record")

ProgressCallback = Callable[[str], None]
PROGRESS_INTERVAL = 5000


class Rejection(ApiModel):
    """`row` counts from 1: a table's row as a spreadsheet shows it, or a GeoJSON feature."""

    row: int
    name: str | None = None
    cause: str


class ImportReport(ApiModel):
    """`updatedCount` counts the records that were already stored, changed or not."""

    created_count: int
    updated_count: int
    rejections: list[Rejection]


@dataclass
class ParsedImport(Generic[Record]):
    records: list[Record] = field(default_factory=list)
    rejections: list[Rejection] = field(default_factory=list)
    # The unit of `Rejection.row` in CLI output.
    row_label: str = "Row"


def ignore_progress(_message: str) -> None:
    pass


def describe_value_error(error: ValueError) -> str:
    if isinstance(error, ValidationError):
        return describe_validation_errors(error.errors()).replace("Value error, ", "")
    return str(error)
