"""Shared clauses for statements that run often or handle many rows."""

from collections.abc import Iterable, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Label,
    Result,
    Select,
    SQLColumnExpression,
    Uuid,
    any_,
    func,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.database import Base

RowDict = dict[str, Any]


def bind_ids(ids: Iterable[UUID]) -> ColumnElement[Sequence[UUID]]:
    return literal(list(ids), ARRAY(Uuid))


def build_id_filter(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Unlike `in_`, this binds one array, so the statement is prepared once for any length."""
    return column == any_(bind_ids(ids))


async def fetch_ids(db: AsyncSession, query: Select[UUID]) -> set[UUID]:
    """Fetch one array, because SQLAlchemy takes longer to build the rows than PostgreSQL."""
    ids = await db.scalars(select(func.array(query.scalar_subquery())))
    return set(ids.one())


@cache
def list_field_columns(model: type[Base], schema: type[BaseModel]) -> tuple[Label[Any], ...]:
    """Return the columns of `model` that are fields of `schema`."""
    names = (name for name in schema.model_fields if hasattr(model, name))
    return tuple(getattr(model, name).label(name) for name in names)


def list_row_dicts(result: Result[*tuple[Any, ...]]) -> list[RowDict]:
    """Pydantic validates a plain dict several times faster than a Row or an ORM object."""
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]
