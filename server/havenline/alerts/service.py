"""Alert queries, each limited to what its caller may see."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.accounts.schemas import TravellerRead
from havenline.alerts.models import OPEN_STATES, EmergencyAlert
from havenline.alerts.position import redact_closed_position
from havenline.alerts.schemas import AlertRead, StaffAlertDetail, StaffAlertRead
from havenline.alerts.timeline import list_events
from havenline.core.errors import NotFoundError
from havenline.core.pagination import Page, PageRequest, fetch_page
from havenline.core.queries import RowDict, build_id_filter, list_field_columns, list_row_dicts
from havenline.locations.access_log import record_position_reads
from havenline.locations.models import AccessContext
from havenline.staff.models import StaffMember
from havenline.staff.service import build_client_filter

AlertQuery = Select[EmergencyAlert]

ALERT_COLUMNS = list_field_columns(EmergencyAlert, AlertRead)


def select_user_alerts(user_id: UUID) -> AlertQuery:
    return select(EmergencyAlert).where(EmergencyAlert.user_id == user_id)


def select_staff_alerts(staff: StaffMember) -> AlertQuery:
    return select(EmergencyAlert).where(build_client_filter(staff, EmergencyAlert.client_id))


async def list_alerts(db: AsyncSession, scope: AlertQuery, page: PageRequest) -> Page:
    query = scope.with_only_columns(*ALERT_COLUMNS)
    return await fetch_page(db, query, EmergencyAlert.received_at, EmergencyAlert.id, page)


async def get_alert(db: AsyncSession, scope: AlertQuery, alert_id: UUID) -> EmergencyAlert:
    alert = await db.scalar(scope.where(EmergencyAlert.id == alert_id))
    if alert is None:
        raise NotFoundError("Alert", alert_id)
    return alert


async def lock_alert(db: AsyncSession, scope: AlertQuery, alert_id: UUID) -> EmergencyAlert:
    """Take FOR NO KEY UPDATE, which does not wait for the worker's timeline inserts."""
    return await get_alert(db, scope.with_for_update(key_share=True), alert_id)


async def attach_travellers(
    db: AsyncSession, alerts: Sequence[EmergencyAlert | RowDict]
) -> list[StaffAlertRead]:
    results = [redact_closed_position(StaffAlertRead.model_validate(alert)) for alert in alerts]
    query = select(*list_field_columns(User, TravellerRead)).where(
        build_id_filter(User.id, {result.user_id for result in results if result.user_id})
    )
    rows = list_row_dicts(await db.execute(query))
    travellers = {row["id"]: TravellerRead.model_validate(row) for row in rows}
    for result in results:
        result.traveller = travellers.get(result.user_id)
    return results


async def record_alert_reads(
    db: AsyncSession, staff: StaffMember | None, alerts: Sequence[EmergencyAlert | AlertRead]
) -> None:
    """Log that `staff`, or the webhook if None, saw the positions of the open `alerts`."""
    user_ids = {
        alert.user_id
        for alert in alerts
        if alert.user_id and alert.state in OPEN_STATES and alert.lat is not None
    }
    context = AccessContext.ALERT if staff else AccessContext.WEBHOOK
    await record_position_reads(db, staff, user_ids, context)


async def build_alert_detail(
    db: AsyncSession, staff: StaffMember, alert: EmergencyAlert
) -> StaffAlertDetail:
    await record_alert_reads(db, staff, [alert])
    [summary] = await attach_travellers(db, [alert])
    return StaffAlertDetail(**dict(summary), timeline=await list_events(db, alert.id))
