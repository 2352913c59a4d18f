"""Loads the rows that a NOTIFY names and passes them to the sockets that may see them."""

from collections import defaultdict
from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import EmergencyAlert
from havenline.alerts.position import redact_closed_position
from havenline.alerts.schemas import AlertRead
from havenline.alerts.service import record_alert_reads
from havenline.messages.models import BROADCAST_KINDS, Message, Thread
from havenline.messages.queries import MESSAGE_QUERY
from havenline.realtime.hub import Hub
from havenline.realtime.schemas import AlertStateFrame, MessageNewFrame, WarningStateFrame
from havenline.staff.models import StaffMember
from havenline.warnings.models import ThreatWarning, WarningClient

Publisher = Callable[[AsyncSession, Hub, list[str]], Awaitable[None]]

CREATED_MESSAGES_QUERY = MESSAGE_QUERY.add_columns(Message.user_id, Thread.client_id).where(
    Message.id == any_(bindparam("message_ids"))
)


async def publish_alerts(db: AsyncSession, hub: Hub, alert_ids: list[str]) -> None:
    alerts_by_recipient: defaultdict[StaffMember, list[EmergencyAlert]] = defaultdict(list)
    for alert in await db.scalars(select(EmergencyAlert).where(EmergencyAlert.id.in_(alert_ids))):
        content = AlertRead.model_validate(alert)
        staff_frame = AlertStateFrame(data=redact_closed_position(content)).model_dump_json()
        for staff in hub.publish_to_staff([alert.client_id], staff_frame):
            alerts_by_recipient[staff].append(alert)
        if alert.user_id is not None:
            hub.publish_to_traveller(alert.user_id, AlertStateFrame(data=content).model_dump_json())
    for staff, alerts in alerts_by_recipient.items():
        await record_alert_reads(db, staff, alerts)


async def publish_messages(db: AsyncSession, hub: Hub, message_ids: list[str]) -> None:
    connection = await db.connection()
    for row in await connection.execute(CREATED_MESSAGES_QUERY, {"message_ids": message_ids}):
        is_for_staff = row.kind not in BROADCAST_KINDS
        if is_for_staff or row.user_id in hub.travellers:
            frame = MessageNewFrame(data=row._asdict()).model_dump_json()
            hub.publish_to_traveller(row.user_id, frame)
            if is_for_staff:
                hub.publish_to_staff([row.client_id], frame)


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
    "warning_changed": publish_warnings,
    "access_revoked": publish_revocations,
}
