"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from havenline.core.errors import ApiError
from havenline.core.schemas import Timestamp

Row = TypeVar("Row")

CURSOR_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Timestamp, UUID])


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


@dataclass(frozen=True)
class Page(Generic[Row]):
    items: Sequence[Row]
    next_cursor: str | None


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=1000)] = 100,
) -> PageRequest:
    return PageRequest(cursor, limit)


RequestedPage = Annotated[PageRequest, Depends(parse_page_request)]


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((timestamp, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(422, "validation_error", "cursor is not a nextCursor value.") from error


async def fetch_page(
    db: AsyncSession,
    query: Select[Row],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    request: PageRequest,
) -> Page[Row]:
    """Return one page of `query`, ordered by (`time_column`, `id_column`) descending."""
    if request.cursor:
        query = query.where(tuple_(time_column, id_column) < decode_cursor(request.cursor))
    query = query.order_by(time_column.desc(), id_column.desc()).limit(request.limit + 1)
    rows = (await db.scalars(query)).all()
    if len(rows) <= request.limit:
        return Page(rows, None)
    last_row = rows[request.limit - 1]
    cursor = encode_cursor(getattr(last_row, time_column.key), getattr(last_row, id_column.key))
    return Page(rows[: request.limit], cursor)
