from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from havenline.alerts import service, transitions
from havenline.alerts.models import IS_OPEN_ALERT, OPEN_STATES, AlertState, EmergencyAlert
from havenline.alerts.schemas import StaffAlertDetail, StaffAlertList
from havenline.core.dependencies import Database
from havenline.core.pagination import RequestedPage
from havenline.staff.dependencies import CurrentStaff

router = APIRouter(prefix="/staff/alerts", tags=["staff"])


@router.get("")
async def list_staff_alerts(
    staff: CurrentStaff,
    page: RequestedPage,
    db: Database,
    state: Annotated[list[AlertState] | None, Query()] = None,
) -> StaffAlertList:
    scope = service.select_staff_alerts(staff)
    if state:
        scope = scope.where(EmergencyAlert.state.in_(state))
    if state and set(state).issubset(OPEN_STATES):
        # Selects the partial index that omits closed alerts, which are the majority.
        scope = scope.where(IS_OPEN_ALERT)
    alerts = await service.list_alerts(db, scope, page)
    items = await service.attach_travellers(db, alerts.items)
    await service.record_alert_reads(db, staff, items)
    return StaffAlertList(items=items, next_cursor=alerts.next_cursor)


@router.get("/{id}")
async def get_staff_alert(id: UUID, staff: CurrentStaff, db: Database) -> StaffAlertDetail:
    alert = await service.get_alert(db, service.select_staff_alerts(staff), id)
    return await service.build_alert_detail(db, staff, alert)


@router.post("/{id}/resolve")
async def resolve_alert(id: UUID, staff: CurrentStaff, db: Database) -> StaffAlertDetail:
    """Close the alert. An alert that is already closed keeps its state."""
    alert = await service.lock_alert(db, service.select_staff_alerts(staff), id)
    await transitions.resolve_alert(db, alert, staff.name)
    return await service.build_alert_detail(db, staff, alert)
