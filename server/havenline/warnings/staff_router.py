from uuid import UUID

from fastapi import APIRouter, Request

from havenline.core.dependencies import Database
from havenline.core.pagination import RequestedPage, fetch_page
from havenline.core.queries import list_field_columns
from havenline.messages.schemas import ResponseStatus
from havenline.staff.dependencies import CurrentStaff
from havenline.warnings import responses, service
from havenline.warnings.delivery import deliver_warning
from havenline.warnings.models import ThreatWarning
from havenline.warnings.schemas import (
    SentWarning,
    WarningClose,
    WarningCreate,
    WarningDetail,
    WarningList,
    WarningRead,
)

router = APIRouter(prefix="/staff/warnings", tags=["staff"])


@router.post("", status_code=201)
async def send_warning(
    values: WarningCreate, staff: CurrentStaff, db: Database, request: Request
) -> SentWarning:
    """A retry with the same `id` reaches no traveller twice."""
    warning = await service.create_warning(db, staff, values)
    # The delivery has transactions of its own, which must see the warning.
    await db.commit()
    session_factory = request.app.state.session_factory
    await deliver_warning(session_factory, warning.id)
    async with session_factory() as count_db:
        recipient_count = await responses.count_recipients(count_db, staff, warning)
    return SentWarning(**dict(WarningRead.model_validate(warning)), recipient_count=recipient_count)


@router.get("")
async def list_warnings(staff: CurrentStaff, page: RequestedPage, db: Database) -> WarningList:
    columns = list_field_columns(ThreatWarning, WarningRead)
    query = service.select_staff_warnings(staff).with_only_columns(*columns)
    return WarningList.model_validate(
        await fetch_page(db, query, ThreatWarning.created_at, ThreatWarning.id, page)
    )


@router.get("/{id}")
async def get_warning(
    id: UUID,
    staff: CurrentStaff,
    page: RequestedPage,
    db: Database,
    status: ResponseStatus | None = None,
) -> WarningDetail:
    """`status`, `cursor` and `limit` apply to `recipients`; `counts` covers all of them."""
    warning = await service.get_warning(db, service.select_staff_warnings(staff), id)
    return await responses.build_warning_detail(db, staff, warning, status, page)


@router.post("/{id}/close")
async def close_warning(
    id: UUID, staff: CurrentStaff, db: Database, values: WarningClose | None = None
) -> WarningRead:
    """Send the all-clear to every recipient, once."""
    warning = await service.close_warning(db, staff, id, values.body if values else None)
    return WarningRead.model_validate(warning)
