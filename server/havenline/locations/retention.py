"""Deletes location data that is older than RETENTION_PERIOD."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Delete, Update, delete, exists, select, update
from sqlalchemy.orm import InstrumentedAttribute, aliased

from havenline.alerts.models import IS_OPEN_ALERT, EmergencyAlert
from havenline.alerts.position import EMPTY_POSITION, POSITION_TIME
from havenline.core.clock import get_current_time
from havenline.core.scheduling import JobContext, PeriodicJob
from havenline.locations.models import (
    RETENTION_PERIOD,
    LocationAccess,
    LocationPoint,
    TrackingChange,
)

BATCH_ROW_COUNT = 5000


def build_batch_filter(
    id_column: InstrumentedAttribute[UUID], *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Match up to BATCH_ROW_COUNT rows that no other transaction has locked."""
    batch = select(id_column).where(*conditions).limit(BATCH_ROW_COUNT)
    return id_column.in_(select(batch.with_for_update(skip_locked=True).cte()))


def build_retention_statements(cutoff: datetime) -> list[Delete | Update]:
    # The last change before `cutoff` stays, because it starts a period that reaches past `cutoff`.
    later_change = aliased(TrackingChange)
    is_change_superseded = exists().where(
        later_change.user_id == TrackingChange.user_id,
        later_change.sequence > TrackingChange.sequence,
        later_change.changed_at < cutoff,
    )
    expired_points = build_batch_filter(LocationPoint.id, LocationPoint.recorded_at < cutoff)
    expired_accesses = build_batch_filter(LocationAccess.id, LocationAccess.hour_start < cutoff)
    expired_changes = build_batch_filter(
        TrackingChange.id, TrackingChange.changed_at < cutoff, is_change_superseded
    )
    expired_alerts = build_batch_filter(
        EmergencyAlert.id, ~IS_OPEN_ALERT, EmergencyAlert.lat.is_not(None), cutoff > POSITION_TIME
    )
    return [
        delete(LocationPoint).where(expired_points),
        delete(LocationAccess).where(expired_accesses),
        delete(TrackingChange).where(expired_changes),
        update(EmergencyAlert).where(expired_alerts).values(EMPTY_POSITION),
    ]


async def delete_expired_locations(context: JobContext) -> None:
    for statement in build_retention_statements(get_current_time() - RETENTION_PERIOD):
        row_count = BATCH_ROW_COUNT
        while row_count == BATCH_ROW_COUNT:
            async with context.session_factory.begin() as db:
                connection = await db.connection()
                row_count = (await connection.execute(statement)).rowcount


LOCATION_RETENTION_JOB = PeriodicJob(
    "delete_expired_locations", delete_expired_locations, timedelta(minutes=10)
)
