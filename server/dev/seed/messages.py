"""Sample messages for the test logins. End-to-end scenarios start without messages."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import NORTHWIND, get_officer_token
from havenline.accounts.models import User
from havenline.core.clock import get_current_time
from havenline.messages.models import Message, SenderRole, Severity
from havenline.messages.threads import create_missing_conversation
from havenline.staff.models import StaffMember
from havenline.staff.service import authenticate_staff
from havenline.warnings.audience import Recipients
from havenline.warnings.delivery import WarningDelivery
from havenline.warnings.schemas import Audience, WarningCreate
from havenline.warnings.service import create_warning

WELCOME = {
    "title": "Welcome to Nairobi",
    "body": "Your driver waits at Terminal 1A with a Northwind sign. Ask for the trip number.",
    "severity": Severity.INFO,
}
FLOOD_WARNING = {
    "title": "Airport road flooded",
    "body": "Heavy rain has closed two lanes. Allow two extra hours for your flight.",
    "severity": Severity.WARNING,
}
CONVERSATION = [
    (SenderRole.TRAVELLER, "Is it safe to walk from the office to the hotel after dark?"),
    (SenderRole.OFFICER, "Please do not walk. Reception can call one of our approved drivers."),
    (SenderRole.TRAVELLER, "Thanks, I am at the hotel now."),
]


async def seed_conversation(db: AsyncSession, officer: StaffMember, user: User) -> None:
    await create_missing_conversation(db, user.id)
    for index, (sender_role, body) in enumerate(CONVERSATION):
        sent_at = get_current_time() - timedelta(days=1, minutes=40 - 12 * index)
        db.add(
            Message(
                thread_id=user.id,
                sender_role=sender_role,
                sender_name=officer.name if sender_role is SenderRole.OFFICER else None,
                body=body,
                sent_at=sent_at,
                received_at=sent_at,
                read_at=sent_at,
            )
        )
        await db.flush()


async def seed_warning(
    db: AsyncSession, officer: StaffMember, user_ids: list[UUID], content: dict[str, str]
) -> None:
    values = WarningCreate(id=uuid4(), audience=Audience(user_ids=user_ids), **content)
    warning = await create_warning(db, officer, values)
    await WarningDelivery(warning, Recipients()).deliver_batch(db, user_ids)


async def seed_messages(db: AsyncSession) -> None:
    officer = await authenticate_staff(db, get_officer_token(NORTHWIND.domain))
    users = (await db.scalars(select(User).filter_by(client_id=officer.client_id))).all()
    user_ids = [user.id for user in users]

    await seed_warning(db, officer, user_ids, WELCOME)
    arrival_time = get_current_time() - timedelta(days=2)
    await db.execute(
        update(Message).values(sent_at=arrival_time, received_at=arrival_time, read_at=arrival_time)
    )
    for user in users:
        await seed_conversation(db, officer, user)
    await seed_warning(db, officer, user_ids, FLOOD_WARNING)
