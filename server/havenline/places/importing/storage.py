"""Stores imported places and areas. An import adds and updates rows, and never deletes one."""

import asyncio
from collections.abc import Sequence
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.clients.service import get_client
from havenline.core.schemas import ApiModel
from havenline.imports.results import PROGRESS_INTERVAL, ProgressCallback, ignore_progress
from havenline.places.importing.matching import AREA_MATCHER, PLACE_MATCHER
from havenline.places.importing.place_parser import ImportedPlace
from havenline.places.models import Place, SecurityArea
from havenline.places.schemas import AreaWrite
from havenline.places.service import get_place_source

Row = TypeVar("Row", Place, SecurityArea)

# Small batches let the event loop serve other requests during an upload.
BATCH_SIZE = 500


class StoredCounts(NamedTuple):
    created_count: int
    updated_count: int


def build_name_filter(column: SQLColumnExpression[str], names: list[str]) -> ColumnElement[bool]:
    """Match case-insensitively, with one array parameter however many `names` there are."""
    return func.lower(column).in_(select(func.lower(func.unnest(literal(names, ARRAY(Text))))))


async def lock_and_load_rows(db: AsyncSession, query: Select[Row], lock_name: str) -> list[Row]:
    """Serialize imports of one `lock_name`, which would otherwise each insert the same record."""
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext(lock_name))))
    result = await db.stream_scalars(query.execution_options(yield_per=BATCH_SIZE))
    return [row async for batch in result.partitions() for row in batch]


async def write_records(
    db: AsyncSession,
    model: type[Row],
    pairs: Sequence[tuple[ApiModel, Row | None]],
    preserved_fields: Sequence[str],
    report_progress: ProgressCallback,
) -> StoredCounts:
    """Insert or update each record. An empty value does not clear one of `preserved_fields`."""
    created_count = 0
    for start_index in range(0, len(pairs), BATCH_SIZE):
        if start_index and start_index % PROGRESS_INTERVAL == 0:
            report_progress(f"Stored {start_index:,} of {len(pairs):,} records")
        new_rows = []
        for record, row in pairs[start_index : start_index + BATCH_SIZE]:
            if row is None:
                new_rows.append(vars(record))
                continue
            for name, value in vars(record).items():
                if value != getattr(row, name) and (value or name not in preserved_fields):
                    setattr(row, name, value)
        if new_rows:
            # Without render_nulls, the ORM splits the batch wherever the set of NULLs changes.
            await db.execute(insert(model).execution_options(render_nulls=True), new_rows)
        await db.flush()
        # A batch without changes performs no I/O, so yield to the event loop explicitly.
        await asyncio.sleep(0)
        created_count += len(new_rows)
    return StoredCounts(created_count, len(pairs) - created_count)


async def store_places(
    db: AsyncSession,
    client_id: UUID | None,
    places: Sequence[ImportedPlace],
    report_progress: ProgressCallback = ignore_progress,
) -> StoredCounts:
    if client_id is not None:
        await get_client(db, client_id)
    query = select(Place).where(
        Place.client_id == client_id,
        Place.source == get_place_source(client_id),
        Place.country_code.in_({place.country_code for place in places}),
        build_name_filter(Place.name, [place.name for place in places]),
    )
    rows = await lock_and_load_rows(db, query, f"import-places:{client_id}")
    pairs = await asyncio.to_thread(PLACE_MATCHER.match_records, places, rows)
    return await write_records(
        db, Place, pairs, ["address_text", "phone", "notes"], report_progress
    )


async def store_areas(
    db: AsyncSession,
    areas: Sequence[AreaWrite],
    report_progress: ProgressCallback = ignore_progress,
) -> StoredCounts:
    query = select(SecurityArea).where(
        SecurityArea.country_code.in_({area.country_code for area in areas}),
        build_name_filter(SecurityArea.label, [area.label for area in areas]),
    )
    rows = await lock_and_load_rows(db, query, "import-areas")
    pairs = await asyncio.to_thread(AREA_MATCHER.match_records, areas, rows)
    return await write_records(db, SecurityArea, pairs, [], report_progress)
