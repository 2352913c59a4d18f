"""Tells staff that a traveller unregistered while a timer was running."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.accounts.schemas import TravellerRead
from havenline.alerts.mail import list_traveller_facts
from havenline.check_in_timers.models import CheckInTimer, CheckInTimerState
from havenline.clients.service import get_client
from havenline.outbox.channels import Channels
from havenline.outbox.mail import format_time, render_mail
from havenline.outbox.models import OutboxQueue
from havenline.outbox.service import OutboxTask, enqueue_task
from havenline.staff.service import find_active_staff, list_officers, list_operators


class UnregistrationNotice(BaseModel):
    """Holds a copy of the profile and the timer, because both are erased before it is sent."""

    staff_id: UUID
    traveller: TravellerRead
    due_at: datetime
    note: str | None


async def lock_user_timers(db: AsyncSession, user_id: UUID) -> None:
    """Call it before locking the user: the worker locks a timer first and its user second."""
    await db.execute(select(CheckInTimer.id).filter_by(user_id=user_id).with_for_update())


async def erase_user_timers(db: AsyncSession, user: User) -> None:
    """Call it before the profile of `user` is erased."""
    timers = await db.scalars(
        delete(CheckInTimer).where(CheckInTimer.user_id == user.id).returning(CheckInTimer)
    )
    for timer in timers.all():
        if timer.state is CheckInTimerState.RUNNING:
            await enqueue_notices(db, user, timer)


async def enqueue_notices(db: AsyncSession, user: User, timer: CheckInTimer) -> None:
    traveller = TravellerRead.model_validate(user)
    recipients = await list_officers(db, user.client_id) or await list_operators(db)
    notices = (
        UnregistrationNotice(
            staff_id=staff.id, traveller=traveller, due_at=timer.due_at, note=timer.note
        )
        for staff in recipients
    )
    await enqueue_task(db, TIMER_UNREGISTRATION_TASK, *notices)


async def send_notice_mail(
    db: AsyncSession, channels: Channels, notice: UnregistrationNotice
) -> None:
    staff = await find_active_staff(db, notice.staff_id)
    if staff is None:
        return
    name = notice.traveller.name or notice.traveller.email
    context = {
        "explanation": (
            f"The phone of {name} was unregistered while a check-in timer was running. The timer "
            "has ended and raises no alert. Someone else may be holding the phone, so check with "
            f"{name}."
        ),
        "facts": {
            **list_traveller_facts(notice.traveller),
            "Company": (await get_client(db, notice.traveller.client_id)).name,
            "Check-in was due": format_time(notice.due_at),
            "Note": notice.note,
        },
        "is_urgent": True,
    }
    subject = f"Please check: {name} unregistered during a check-in timer"
    await channels.send_mail(render_mail(staff.email, subject, "staff_notice", context))


TIMER_UNREGISTRATION_TASK = OutboxTask(
    "timer_unregistration_mail", OutboxQueue.ALERT, UnregistrationNotice, send_notice_mail
)
