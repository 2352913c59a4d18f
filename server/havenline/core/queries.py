"""Shared clauses for statements that run often or handle many rows."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Result, SQLColumnExpression, Uuid, any_, literal


def build_id_filter(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Unlike `in_`, this binds one array, so the statement is prepared once for any length."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def list_row_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Pydantic validates a plain dict several times faster than a Row or an ORM object."""
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]
