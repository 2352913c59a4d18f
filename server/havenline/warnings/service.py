"""Stores and closes warnings."""

from uuid import UUID

from sqlalchemy import Select, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError, NotFoundError
from havenline.core.queries import bind_ids, fetch_ids
from havenline.messages.models import MessageKind, SenderRole, Severity
from havenline.places.models import SecurityArea
from havenline.staff.models import StaffMember, StaffRole
from havenline.staff.service import build_client_filter
from havenline.warnings.broadcast import insert_messages
from havenline.warnings.models import ThreatWarning, WarningClient, build_active_filter
from havenline.warnings.schemas import Audience, WarningCreate

ALL_CLEAR_BODY = "This warning has ended."


def select_staff_warnings(staff: StaffMember) -> Select[ThreatWarning]:
    if staff.role is StaffRole.OPERATOR:
        return select(ThreatWarning)
    return select(ThreatWarning).where(
        exists().where(
            WarningClient.warning_id == ThreatWarning.id, WarningClient.client_id == staff.client_id
        )
    )


async def get_warning(
    db: AsyncSession, scope: Select[ThreatWarning], warning_id: UUID
) -> ThreatWarning:
    warning = await db.scalar(scope.where(ThreatWarning.id == warning_id))
    if warning is None:
        raise NotFoundError("Warning", warning_id)
    return warning


async def check_audience(db: AsyncSession, staff: StaffMember, audience: Audience) -> None:
    """Raise for an unknown area, and for a traveller who is unknown or of another client."""
    if audience.area_id and await db.get(SecurityArea, audience.area_id) is None:
        raise NotFoundError("Security area", audience.area_id)
    if audience.user_ids:
        listed_id = func.unnest(bind_ids(audience.user_ids)).column_valued()
        is_known = exists().where(User.id == listed_id, build_client_filter(staff, User.client_id))
        if unknown_ids := await fetch_ids(db, select(listed_id).where(~is_known)):
            raise NotFoundError("Traveller", min(unknown_ids))


async def insert_warning(
    db: AsyncSession, staff: StaffMember, values: WarningCreate
) -> ThreatWarning | None:
    """Return None if a warning with `values.id` exists."""
    return await db.scalar(
        insert(ThreatWarning)
        .values(
            **values.model_dump(by_alias=False, exclude={"audience"}),
            sender_id=staff.id,
            sender_name=staff.name,
            client_id=staff.client_id,
            country_code=values.audience.country_code,
            area_id=values.audience.area_id,
            pending_user_ids=values.audience.user_ids,
        )
        .on_conflict_do_nothing()
        .returning(ThreatWarning)
    )


async def get_retried_warning(
    db: AsyncSession, staff: StaffMember, values: WarningCreate
) -> ThreatWarning:
    content = values.model_dump(include={"id", "title", "body", "severity"})
    audience = values.audience.model_dump(by_alias=False, include={"country_code", "area_id"})
    warning = await db.scalar(
        select(ThreatWarning).filter_by(**content, **audience, sender_id=staff.id)
    )
    if warning is None:
        raise ApiError(409, "id_conflict", f"id {values.id} is another warning's; send a new id.")
    if values.audience.user_ids:
        # The first request's list is not kept for a comparison, so this one is delivered too.
        user_ids = bind_ids(values.audience.user_ids)
        await db.execute(
            update(ThreatWarning)
            .where(ThreatWarning.id == warning.id, build_active_filter())
            .values(pending_user_ids=func.array_cat(ThreatWarning.pending_user_ids, user_ids))
            .execution_options(synchronize_session=False)
        )
    return warning


async def create_warning(
    db: AsyncSession, staff: StaffMember, values: WarningCreate
) -> ThreatWarning:
    await check_audience(db, staff, values.audience)
    warning = await insert_warning(db, staff, values)
    if warning is None:
        return await get_retried_warning(db, staff, values)
    if is_expired(warning):
        raise ApiError(422, "validation_error", "expiresAt must be in the future.")
    if staff.client_id is not None:
        db.add(WarningClient(warning_id=warning.id, client_id=staff.client_id))
    return warning


def is_expired(warning: ThreatWarning) -> bool:
    return warning.expires_at is not None and warning.expires_at <= get_current_time()


async def close_warning(
    db: AsyncSession, staff: StaffMember, warning_id: UUID, body: str | None
) -> ThreatWarning:
    """Send the all-clear. A warning that is already closed or expired stays as it is."""
    scope = select_staff_warnings(staff).with_for_update(key_share=True)
    warning = await get_warning(db, scope, warning_id)
    if warning.client_id is None and staff.role is not StaffRole.OPERATOR:
        raise ApiError(403, "forbidden", "Only an operator can close an operator's warning.")
    if warning.closed_at is None and not is_expired(warning):
        warning.closed_at = get_current_time()
        await insert_messages(
            db,
            warning,
            MessageKind.ALL_CLEAR,
            sender_role=SenderRole.OFFICER if body else SenderRole.SYSTEM,
            sender_name=staff.name,
            body=body or ALL_CLEAR_BODY,
            severity=Severity.INFO,
        )
    return warning
