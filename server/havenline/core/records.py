"""Inserts a record whose id the caller may choose."""

from typing import Any, TypeVar
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.database import Base
from havenline.core.errors import IdConflictError

Row = TypeVar("Row", bound=Base)


async def insert_record(db: AsyncSession, model: type[Row], values: dict[str, Any]) -> Row:
    """Generate the id if `values["id"]` is None. Raise IdConflictError if a row already has it."""
    statement = insert(model).values(values | {"id": values["id"] or uuid4()})
    row: Row | None = await db.scalar(statement.on_conflict_do_nothing().returning(model))
    if row is None:
        raise IdConflictError(values["id"])
    return row
