"""Stores new alerts. This is the hot path, so it uses Core statements and takes no row lock."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import Executable, select
from sqlalchemy.ext.asyncio import AsyncConnection

from havenline.alerts.escalation import get_escalation_time
from havenline.alerts.insert_statement import INSERT_USER_ALERTS
from havenline.alerts.models import AlertEventType, AlertKind, AlertState, EmergencyAlert
from havenline.alerts.notices import build_notice_entry
from havenline.alerts.schemas import AlertCreate, AlertRead
from havenline.alerts.transitions import is_within_cancel_window
from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError, IdConflictError
from havenline.core.queries import list_row_dicts
from havenline.stays.service import select_current_stay

AlertRecord = dict[str, Any]

MAX_POSITION_AGE_SECONDS = timedelta(days=365).total_seconds()


def get_position_time(values: AlertCreate, received_at: datetime) -> datetime | None:
    """Clamp an implausible age instead of rejecting it, because a clock change can cause one."""
    if values.lat is None:
        return None
    if values.position_age_seconds is None:
        return min(values.created_at, received_at)
    age_seconds = min(abs(values.position_age_seconds), MAX_POSITION_AGE_SECONDS)
    return received_at - timedelta(seconds=age_seconds)


def build_initial_state(values: AlertCreate, received_at: datetime) -> dict[str, object]:
    """Of an alert that was cancelled before delivery, staff get only the cancellation.

    A `cancelled_at` outside the cancel window is ignored, so that the alert is still stored.
    """
    if values.cancelled_at and is_within_cancel_window(values.created_at, values.cancelled_at):
        return {
            **build_notice_entry(values.id, AlertEventType.CANCELLED),
            "event_types": [AlertEventType.RAISED, AlertEventType.CANCELLED],
            "state": AlertState.CANCELLED,
            "cancelled_at": values.cancelled_at,
            "closed_at": received_at,
            "next_escalation_at": None,
        }
    return {
        **build_notice_entry(values.id, AlertEventType.RAISED),
        "event_types": [AlertEventType.RAISED],
        "state": AlertState.SENT,
        "cancelled_at": None,
        "closed_at": None,
        "next_escalation_at": get_escalation_time(received_at, escalation_count=0),
    }


async def add_stay_city(
    connection: AsyncConnection, user_id: UUID, values: AlertCreate
) -> AlertCreate:
    stay = (await connection.execute(select_current_stay(user_id))).first()
    if stay is None:
        return values
    return values.model_copy(
        update={"stay_city": stay.city, "stay_country_code": stay.country_code}
    )


async def create_conflict_error(
    connection: AsyncConnection, user_id: UUID, alert_id: UUID
) -> ApiError:
    """The app counts `duplicate_alert` as delivery, so only the alert's owner gets that code."""
    owner_id = await connection.scalar(
        select(EmergencyAlert.user_id).where(EmergencyAlert.id == alert_id)
    )
    if owner_id == user_id:
        return ApiError(409, "duplicate_alert", f"Alert {alert_id} is already stored.")
    return IdConflictError(alert_id)


def has_location(values: AlertCreate) -> bool:
    return values.lat is not None or bool(values.stay_city)


def build_record(values: AlertCreate, kind: AlertKind, **sender_ids: UUID) -> AlertRecord:
    received_at = get_current_time()
    return {
        **vars(values),
        **build_initial_state(values, received_at),
        **sender_ids,
        "kind": kind,
        "thread_id": uuid4(),
        "received_at": received_at,
        "position_recorded_at": get_position_time(values, received_at),
    }


async def insert_records(
    connection: AsyncConnection, statement: Executable, records: list[AlertRecord]
) -> list[AlertRead | None]:
    """Return the alert of each of `records`, or None for a record that was not stored."""
    result = await connection.execute(statement, {"records": to_json(records).decode()})
    # Two records can have the same `id`, but not the same `thread_id`.
    alerts = {row["thread_id"]: AlertRead.model_validate(row) for row in list_row_dicts(result)}
    return [alerts.get(record["thread_id"]) for record in records]


async def raise_alert(
    connection: AsyncConnection,
    user_id: UUID,
    client_id: UUID,
    values: AlertCreate,
    kind: AlertKind = AlertKind.EMERGENCY,
) -> AlertRead:
    if not has_location(values):
        values = await add_stay_city(connection, user_id, values)
    record = build_record(values, kind, user_id=user_id, client_id=client_id)
    [alert] = await insert_records(connection, INSERT_USER_ALERTS, [record])
    if alert is None:
        raise await create_conflict_error(connection, user_id, values.id)
    return alert
