"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from havenline.core.errors import ApiError
from havenline.core.queries import RowDict, list_row_dicts
from havenline.core.schemas import Timestamp

CURSOR_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Timestamp, UUID])


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


@dataclass(frozen=True)
class Page:
    items: list[RowDict]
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
    query: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    request: PageRequest,
) -> Page:
    """Return one page of `query`, ordered by (`time_column`, `id_column`) descending."""
    if request.cursor:
        query = query.where(tuple_(time_column, id_column) < decode_cursor(request.cursor))
    query = query.order_by(time_column.desc(), id_column.desc()).limit(request.limit + 1)
    query = query.add_columns(time_column.label("cursor_time"), id_column.label("cursor_id"))
    rows = list_row_dicts(await db.execute(query))
    if len(rows) <= request.limit:
        return Page(rows, None)
    items = rows[: request.limit]
    return Page(items, encode_cursor(items[-1]["cursor_time"], items[-1]["cursor_id"]))
