"""Gauges are read from the database at each scrape, so every process reports the same values."""

from datetime import datetime

from prometheus_client import CollectorRegistry, Gauge
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import IS_OPEN_ALERT, OPEN_STATES, AlertState, EmergencyAlert
from havenline.core.clock import get_current_time
from havenline.outbox.models import OutboxEntry, OutboxQueue
from havenline.staff.models import StaffMember, StaffRole
from havenline.staff.service import build_client_filter


def get_age_seconds(timestamp: datetime | None) -> float:
    return max(0, (get_current_time() - timestamp).total_seconds()) if timestamp else 0


async def collect_alert_metrics(
    db: AsyncSession, staff: StaffMember, registry: CollectorRegistry
) -> None:
    count_gauge = Gauge("havenline_open_alerts", "Open alerts.", ["state"], registry=registry)
    age_gauge = Gauge(
        "havenline_oldest_unacknowledged_alert_age_seconds",
        "Age of the oldest unacknowledged alert, or 0 when there is none.",
        registry=registry,
    )
    for state in OPEN_STATES:
        count_gauge.labels(state).set(0)
    rows = await db.execute(
        select(EmergencyAlert.state, func.count(), func.min(EmergencyAlert.received_at))
        .where(IS_OPEN_ALERT, build_client_filter(staff, EmergencyAlert.client_id))
        .group_by(EmergencyAlert.state)
    )
    for state, alert_count, oldest_time in rows:
        count_gauge.labels(state).set(alert_count)
        if state is AlertState.SENT:
            age_gauge.set(get_age_seconds(oldest_time))


async def collect_outbox_metrics(db: AsyncSession, registry: CollectorRegistry) -> None:
    count_gauge = Gauge(
        "havenline_outbox_entries", "Unsent outbox entries.", ["queue"], registry=registry
    )
    age_gauge = Gauge(
        "havenline_oldest_outbox_entry_age_seconds",
        "Age of the oldest unsent outbox entry, or 0 when there is none.",
        ["queue"],
        registry=registry,
    )
    for queue in OutboxQueue:
        count_gauge.labels(queue).set(0)
        age_gauge.labels(queue).set(0)
    query = select(OutboxEntry.queue, func.count(), func.min(OutboxEntry.created_at))
    for queue, entry_count, oldest_time in await db.execute(query.group_by(OutboxEntry.queue)):
        count_gauge.labels(queue).set(entry_count)
        age_gauge.labels(queue).set(get_age_seconds(oldest_time))


async def collect_metrics(db: AsyncSession, staff: StaffMember) -> CollectorRegistry:
    """An officer gets their client's alerts only, because all clients share the outbox."""
    registry = CollectorRegistry()
    await collect_alert_metrics(db, staff, registry)
    if staff.role is StaffRole.OPERATOR:
        await collect_outbox_metrics(db, registry)
    return registry
