"""Loads the rows that a NOTIFY names and passes them to the sockets that may see them."""

from collections import defaultdict
from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.models import EmergencyAlert
from havenline.alerts.position import redact_closed_position
from havenline.alerts.schemas import AlertRead
from havenline.alerts.service import record_alert_reads
from havenline.messages.models import Message, Thread
from havenline.realtime.hub import Hub
from havenline.realtime.schemas import AlertStateFrame, MessageNewFrame
from havenline.staff.models import StaffMember

Publisher = Callable[[AsyncSession, Hub, list[str]], Awaitable[None]]


async def publish_alerts(db: AsyncSession, hub: Hub, alert_ids: list[str]) -> None:
    alerts_by_recipient: defaultdict[StaffMember, list[EmergencyAlert]] = defaultdict(list)
    for alert in await db.scalars(select(EmergencyAlert).where(EmergencyAlert.id.in_(alert_ids))):
        content = AlertRead.model_validate(alert)
        staff_frame = AlertStateFrame(data=redact_closed_position(content)).model_dump_json()
        for staff in hub.publish_to_staff(alert.client_id, staff_frame):
            alerts_by_recipient[staff].append(alert)
        if alert.user_id is not None:
            hub.publish_to_traveller(alert.user_id, AlertStateFrame(data=content).model_dump_json())
    for staff, alerts in alerts_by_recipient.items():
        await record_alert_reads(db, staff, alerts)


async def publish_messages(db: AsyncSession, hub: Hub, message_ids: list[str]) -> None:
    rows = await db.execute(
        select(Message, Thread.client_id)
        .join(Thread)
        .where(Message.id.in_(message_ids))
        .order_by(Message.sequence)
    )
    for message, client_id in rows:
        frame = MessageNewFrame(data=message).model_dump_json()
        hub.publish_to_traveller(message.user_id, frame)
        hub.publish_to_staff(client_id, frame)


async def publish_revocations(_db: AsyncSession, hub: Hub, revoked_ids: list[str]) -> None:
    hub.close_revoked_sockets({UUID(revoked_id) for revoked_id in revoked_ids})


# The keys are the NOTIFY channels of the table triggers.
PUBLISHERS: dict[str, Publisher] = {
    "alert_changed": publish_alerts,
    "message_created": publish_messages,
    "access_revoked": publish_revocations,
}
