"""Loads the rows that a NOTIFY names and passes them to the sockets that may see them."""

from collections import defaultdict
from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import EmergencyAlert
from havenline.alerts.position import redact_closed_position
from havenline.alerts.schemas import AlertRead
from havenline.alerts.service import ALERT_COLUMNS, record_alert_reads
from havenline.core.queries import list_row_dicts
from havenline.messages.models import Message, Thread
from havenline.messages.queries import MESSAGE_QUERY
from havenline.realtime.hub import Hub
from havenline.realtime.schemas import AlertStateFrame, MessageNewFrame, WarningStateFrame
from havenline.staff.models import StaffMember
from havenline.warnings.models import ThreatWarning, WarningClient

Publisher = Callable[[AsyncSession, Hub, list[str]], Awaitable[None]]

CHANGED_ALERTS_QUERY = select(*ALERT_COLUMNS).where(
    EmergencyAlert.id == any_(bindparam("alert_ids"))
)
CREATED_MESSAGES_QUERY = MESSAGE_QUERY.add_columns(Message.user_id, Thread.client_id).where(
    Message.id == any_(bindparam("message_ids"))
)


async def publish_alerts(db: AsyncSession, hub: Hub, alert_ids: list[str]) -> None:
    alerts_by_recipient: defaultdict[StaffMember, list[AlertRead]] = defaultdict(list)
    connection = await db.connection()
    result = await connection.execute(CHANGED_ALERTS_QUERY, {"alert_ids": alert_ids})
    for alert in map(AlertRead.model_validate, list_row_dicts(result)):
        staff_frame = AlertStateFrame(data=redact_closed_position(alert)).model_dump_json()
        for staff in hub.publish_to_staff([alert.client_id], staff_frame):
            alerts_by_recipient[staff].append(alert)
        if alert.user_id is not None:
            hub.publish_to_traveller(alert.user_id, AlertStateFrame(data=alert).model_dump_json())
    for staff, alerts in alerts_by_recipient.items():
        await record_alert_reads(db, staff, alerts)


async def load_message_frames(
    db: AsyncSession, message_ids: list[str]
) -> list[tuple[UUID, UUID, str]]:
    """Return the user id, client id and frame of each message, in sequence order."""
    connection = await db.connection()
    result = await connection.execute(CREATED_MESSAGES_QUERY, {"message_ids": message_ids})
    return [
        (message["user_id"], message["client_id"], MessageNewFrame(data=message).model_dump_json())
        for message in list_row_dicts(result)
    ]


async def publish_messages(db: AsyncSession, hub: Hub, message_ids: list[str]) -> None:
    for user_id, client_id, frame in await load_message_frames(db, message_ids):
        hub.publish_to_traveller(user_id, frame)
        hub.publish_to_staff([client_id], frame)


async def publish_broadcast(db: AsyncSession, hub: Hub, entries: list[str]) -> None:
    """An entry is `user_id/message_id`. Staff get `warning:state` instead of these messages."""
    id_pairs = (entry.split("/") for entry in entries)
    message_ids = [id for user_id, id in id_pairs if UUID(user_id) in hub.travellers]
    for user_id, _client_id, frame in await load_message_frames(db, message_ids):
        hub.publish_to_traveller(user_id, frame)


async def publish_warnings(db: AsyncSession, hub: Hub, warning_ids: list[str]) -> None:
    rows = await db.execute(
        select(ThreatWarning, func.array_agg(WarningClient.client_id))
        .outerjoin(WarningClient)
        .where(ThreatWarning.id.in_(warning_ids))
        .group_by(ThreatWarning.id)
    )
    for warning, client_ids in rows:
        frame = WarningStateFrame(data=warning).model_dump_json()
        hub.publish_to_staff(client_ids, frame)


async def publish_revocations(_db: AsyncSession, hub: Hub, revoked_ids: list[str]) -> None:
    hub.close_revoked_sockets({UUID(revoked_id) for revoked_id in revoked_ids})


# The keys are the NOTIFY channels of the table triggers.
PUBLISHERS: dict[str, Publisher] = {
    "alert_changed": publish_alerts,
    "message_created": publish_messages,
    "message_broadcast": publish_broadcast,
    "warning_changed": publish_warnings,
    "access_revoked": publish_revocations,
}
