"""Tells staff about alert events by mail and webhook.

A request stores one outbox entry, whatever the number of officers. The worker expands it to one
entry per recipient, so that each is retried separately. Payloads hold ids only: the content is
read when it is sent and so has the latest position.
"""

from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.alerts.mail import render_alert_mail
from havenline.alerts.models import AlertEventType, AlertState, EmergencyAlert
from havenline.alerts.schemas import AlertWebhookBody
from havenline.alerts.service import attach_travellers, record_alert_reads
from havenline.alerts.timeline import list_events, record_event
from havenline.clients.service import get_client
from havenline.outbox.channels import Channels, PermanentDeliveryError, WebhookRequest
from havenline.outbox.models import OutboxEntry, OutboxQueue
from havenline.outbox.service import OutboxTask, build_entry, enqueue_task
from havenline.staff.models import StaffMember
from havenline.staff.service import find_active_staff, list_officers, list_operators

ESCALATION_EVENT_TYPES = {AlertEventType.REMINDED, AlertEventType.ESCALATED}


class Notice(BaseModel):
    alert_id: UUID
    event_type: AlertEventType


class StaffNotice(Notice):
    staff_id: UUID


class WebhookNotice(Notice):
    # None in an entry that version 1.0.0 stored.
    delivery_id: str | None = None


def build_notice_entry(alert_id: UUID, event_type: AlertEventType) -> dict[str, object]:
    return build_entry(FAN_OUT_TASK, Notice(alert_id=alert_id, event_type=event_type))


async def announce_event(db: AsyncSession, alert_id: UUID, event_type: AlertEventType) -> None:
    """Add `event_type` to the alert's timeline and tell the staff responsible for the alert."""
    await record_event(db, alert_id, event_type)
    db.add(OutboxEntry(**build_notice_entry(alert_id, event_type)))


async def list_recipients(db: AsyncSession, alert: EmergencyAlert) -> list[StaffMember]:
    """Return the client's officers, and the operators if there is none or the alert escalated."""
    officers = await list_officers(db, alert.client_id)
    events = await list_events(db, alert.id)
    if officers and all(event.type is not AlertEventType.ESCALATED for event in events):
        return list(officers)
    return [*officers, *await list_operators(db)]


async def fan_out_notice(db: AsyncSession, _channels: Channels, notice: Notice) -> None:
    alert = await db.get_one(EmergencyAlert, notice.alert_id)
    recipients = await list_recipients(db, alert)
    await enqueue_task(
        db, MAIL_TASK, *(StaffNotice(**dict(notice), staff_id=staff.id) for staff in recipients)
    )
    if (await get_client(db, alert.client_id)).webhook_url:
        await enqueue_task(
            db, WEBHOOK_TASK, WebhookNotice(**dict(notice), delivery_id=str(uuid4()))
        )


async def send_notice_mail(db: AsyncSession, channels: Channels, notice: StaffNotice) -> None:
    alert = await db.get_one(EmergencyAlert, notice.alert_id)
    staff = await find_active_staff(db, notice.staff_id)
    is_obsolete = notice.event_type in ESCALATION_EVENT_TYPES and alert.state != AlertState.SENT
    if is_obsolete or staff is None:
        return
    client = await get_client(db, alert.client_id)
    [content] = await attach_travellers(db, [alert])
    try:
        await channels.send_mail(
            render_alert_mail(staff.email, notice.event_type, content, client.name)
        )
    except PermanentDeliveryError:
        await record_event(db, alert.id, AlertEventType.NOTIFICATION_FAILED, staff.name)
    else:
        await record_event(db, alert.id, AlertEventType.NOTIFIED, staff.name)
        await record_alert_reads(db, staff, [alert])


async def post_notice_webhook(db: AsyncSession, channels: Channels, notice: WebhookNotice) -> None:
    alert = await db.get_one(EmergencyAlert, notice.alert_id)
    client = await get_client(db, alert.client_id)
    if not client.webhook_url or not client.webhook_secret:
        return
    [content] = await attach_travellers(db, [alert])
    delivery_id = notice.delivery_id or f"{alert.id}:{notice.event_type}"
    body = AlertWebhookBody(delivery_id=delivery_id, event=notice.event_type, alert=content)
    await channels.post_webhook(
        WebhookRequest(client.webhook_url, client.webhook_secret, body.model_dump_json().encode())
    )
    await record_alert_reads(db, None, [alert])


FAN_OUT_TASK = OutboxTask("alert_notice", OutboxQueue.ALERT, Notice, fan_out_notice)
MAIL_TASK = OutboxTask("alert_mail", OutboxQueue.ALERT, StaffNotice, send_notice_mail)
WEBHOOK_TASK = OutboxTask("alert_webhook", OutboxQueue.WEBHOOK, WebhookNotice, post_notice_webhook)
ALERT_TASKS = (FAN_OUT_TASK, MAIL_TASK, WEBHOOK_TASK)
