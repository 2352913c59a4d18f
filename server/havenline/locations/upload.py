"""Stores uploaded points."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.position import update_open_alert_positions
from havenline.core.clock import get_current_time
from havenline.core.errors import describe_validation_errors
from havenline.locations.consent import lock_registered_user
from havenline.locations.models import (
    RETENTION_PERIOD,
    HistoryDeletion,
    LocationPoint,
    LocationReason,
)
from havenline.locations.schemas import (
    LocationBatch,
    LocationBatchResult,
    LocationPointCreate,
    PointRejection,
    PointRejectionCode,
)
from havenline.locations.sharing_periods import Period, list_alert_periods, list_opt_in_periods

MAX_CLOCK_SKEW = timedelta(minutes=1)

# RETURNING makes SQLAlchemy send all rows in one statement, so the table's trigger runs once.
INSERT_POINTS = insert(LocationPoint).on_conflict_do_nothing().returning(LocationPoint.id)


class PointRejectedError(Exception):
    def __init__(self, code: PointRejectionCode, message: str) -> None:
        super().__init__(message)
        self.code = code


@dataclass(frozen=True)
class UploadContext:
    batch: LocationBatch
    received_at: datetime
    max_age: timedelta
    sharing_periods: list[Period]
    has_open_alert: bool


async def load_upload_context(
    db: AsyncSession, user_id: UUID, batch: LocationBatch
) -> UploadContext:
    now = get_current_time()
    user = await lock_registered_user(db, user_id)
    deletion = await db.get(HistoryDeletion, user_id)
    return UploadContext(
        batch=batch,
        received_at=now,
        max_age=min(now - deletion.deleted_at, RETENTION_PERIOD) if deletion else RETENTION_PERIOD,
        sharing_periods=[
            *await list_opt_in_periods(db, user, batch),
            *await list_alert_periods(db, user, batch, now),
        ],
        has_open_alert=user.has_open_alert,
    )


def is_point_shared(point: LocationPointCreate, context: UploadContext) -> bool:
    if context.has_open_alert and point.reason is LocationReason.EMERGENCY:
        return True
    return any(start <= point.recorded_at <= end for start, end in context.sharing_periods)


def validate_point(value: object, context: UploadContext) -> LocationPointCreate:
    """Return `value` as a point timed by the server's clock, or raise PointRejectedError."""
    try:
        point = LocationPointCreate.model_validate(value)
    except ValidationError as error:
        message = describe_validation_errors(error.errors())
        raise PointRejectedError(PointRejectionCode.INVALID, message) from error

    reported_age = context.batch.get_age(point.recorded_at, context.received_at)
    if reported_age < -MAX_CLOCK_SKEW:
        raise PointRejectedError(
            PointRejectionCode.IN_FUTURE, "recordedAt is more than 60 seconds after the request."
        )
    age = max(reported_age, timedelta())
    if age > context.max_age:
        raise PointRejectedError(
            PointRejectionCode.EXPIRED,
            "recordedAt is more than 30 days ago, or before the history was deleted.",
        )
    point.recorded_at = context.received_at - age
    if not is_point_shared(point, context):
        raise PointRejectedError(
            PointRejectionCode.NOT_SHARED, "At recordedAt, tracking was off and no alert was open."
        )
    return point


async def store_points(
    db: AsyncSession, user_id: UUID, batch: LocationBatch
) -> LocationBatchResult:
    context = await load_upload_context(db, user_id, batch)
    points = []
    rejections = []
    for index, value in enumerate(batch.points):
        try:
            points.append(validate_point(value, context))
        except PointRejectedError as error:
            rejections.append(PointRejection(index=index, code=error.code, message=str(error)))
    if points:
        rows = [{**dict(point), "user_id": user_id} for point in points]
        await (await db.connection()).execute(INSERT_POINTS, rows)
        if context.has_open_alert:
            await update_open_alert_positions(db, user_id)
    return LocationBatchResult(accepted_count=len(points), rejections=rejections)
