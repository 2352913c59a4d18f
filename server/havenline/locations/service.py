from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.alerts.position import update_open_alert_positions
from havenline.core.clock import get_current_time
from havenline.locations.models import LocationPoint
from havenline.locations.schemas import LocationBatch


async def store_points(db: AsyncSession, user_id: UUID, batch: LocationBatch) -> int:
    """Store the points of `batch` if tracking is enabled, and return the accepted count."""
    user = await db.get_one(User, user_id)
    if not user.tracking_enabled or not batch.points:
        return 0
    clock_offset = get_current_time() - batch.sent_at if batch.sent_at else timedelta()
    points = [
        point.model_copy(update={"recorded_at": point.recorded_at + clock_offset})
        for point in batch.points
    ]
    await db.execute(
        insert(LocationPoint).on_conflict_do_nothing(),
        [{**dict(point), "user_id": user_id} for point in points],
    )
    await update_open_alert_positions(db, user_id, max(points, key=lambda point: point.recorded_at))
    return len(points)
