from uuid import UUID

from fastapi import APIRouter, Request

from havenline.accounts.dependencies import CurrentTraveller
from havenline.alerts import service, transitions
from havenline.alerts.receiver import AlertReceiver
from havenline.alerts.schemas import AlertCancel, AlertCreate, AlertList, AlertRead
from havenline.core.dependencies import BearerCredentials, Database
from havenline.core.pagination import RequestedPage

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.post("", status_code=201)
async def raise_alert(
    values: AlertCreate, bearer: BearerCredentials, request: Request
) -> AlertRead:
    """An id that this traveller already sent answers 409 `duplicate_alert`."""
    receiver: AlertReceiver = request.app.state.alert_receiver
    return await receiver.receive_alert(bearer.credentials, values)


@router.get("")
async def list_alerts(traveller: CurrentTraveller, page: RequestedPage, db: Database) -> AlertList:
    scope = service.select_user_alerts(traveller.user_id)
    return AlertList.model_validate(await service.list_alerts(db, scope, page))


@router.post("/{id}/cancel")
async def cancel_alert(
    id: UUID, values: AlertCancel, traveller: CurrentTraveller, db: Database
) -> AlertRead:
    """A `cancelledAt` over 60 s after `createdAt` answers 409 `cancel_window_expired`."""
    alert = await service.lock_alert(db, service.select_user_alerts(traveller.user_id), id)
    await transitions.cancel_alert(db, alert, values.cancelled_at)
    return AlertRead.model_validate(alert)


@router.post("/{id}/safe")
async def report_safe(id: UUID, traveller: CurrentTraveller, db: Database) -> AlertRead:
    """Tell the officers that the traveller is safe. The alert stays open until one resolves it."""
    alert = await service.lock_alert(db, service.select_user_alerts(traveller.user_id), id)
    await transitions.report_safe(db, alert)
    return AlertRead.model_validate(alert)
