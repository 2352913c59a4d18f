"""Tells a client's officers that an operator has warned their travellers."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.messages.models import Severity
from havenline.outbox.channels import Channels
from havenline.outbox.mail import format_time, render_mail
from havenline.outbox.models import OutboxQueue
from havenline.outbox.service import OutboxTask, enqueue_task
from havenline.staff.models import StaffMember
from havenline.staff.service import ACTIVE_STAFF_QUERY, find_active_staff
from havenline.warnings.models import ThreatWarning, WarningClient
from havenline.warnings.responses import count_recipients


class OfficerNotice(BaseModel):
    warning_id: UUID
    staff_id: UUID


async def add_affected_clients(
    db: AsyncSession, warning: ThreatWarning, client_ids: set[UUID]
) -> None:
    """Give `client_ids` access to `warning`, and mail the officers of those that had none."""
    new_client_ids = await db.scalars(
        insert(WarningClient)
        .values([{"warning_id": warning.id, "client_id": id} for id in sorted(client_ids)])
        .on_conflict_do_nothing()
        .returning(WarningClient.client_id)
    )
    officers = await db.scalars(
        ACTIVE_STAFF_QUERY.where(StaffMember.client_id.in_(new_client_ids.all()))
    )
    notices = [OfficerNotice(warning_id=warning.id, staff_id=officer.id) for officer in officers]
    await enqueue_task(db, OFFICER_NOTICE_TASK, *notices)


async def send_officer_notice(db: AsyncSession, channels: Channels, notice: OfficerNotice) -> None:
    officer = await find_active_staff(db, notice.staff_id)
    if officer is None:
        return
    warning = await db.get_one(ThreatWarning, notice.warning_id)
    context = {
        "explanation": "The assistance provider has warned some of your travellers. "
        "Your console shows their answers.",
        "facts": {
            "Message": warning.body,
            "Severity": warning.severity,
            "Travellers warned": str(await count_recipients(db, officer, warning)),
            "Sent by": warning.sender_name,
            "Sent": format_time(warning.created_at),
            "Expires": format_time(warning.expires_at),
            "Reference": str(warning.id),
        },
        "is_urgent": warning.severity is Severity.CRITICAL,
    }
    subject = f"Your travellers were warned: {warning.title}"
    await channels.send_mail(render_mail(officer.email, subject, "staff_notice", context))


OFFICER_NOTICE_TASK = OutboxTask(
    "warning_officer_mail", OutboxQueue.WARNING, OfficerNotice, send_officer_notice
)
