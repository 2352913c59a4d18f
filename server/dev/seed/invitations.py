"""A valid, a used and an expired invitation. The inbox starts empty, so each start mails them."""

from datetime import timedelta
from itertools import count

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import NORTHWIND
from havenline.accounts.invitation_codes import generate_invitation_code, hash_invitation_code
from havenline.accounts.invitations import INVITATION_LIFETIME, expire_invitations
from havenline.accounts.mail import render_invitation_mail
from havenline.accounts.models import Invitation, User
from havenline.clients.models import ClientCompany
from havenline.core.clock import get_current_time
from havenline.core.settings import Settings
from havenline.outbox.smtp import send_mail


async def find_unregistered_email(db: AsyncSession, local_part: str) -> str:
    registered_emails = set(
        await db.scalars(select(User.email).where(User.email.startswith(local_part)))
    )
    emails = (f"{local_part}{index or ''}@{NORTHWIND.domain}" for index in count())
    return next(email for email in emails if email not in registered_emails)


async def seed_invitations(db: AsyncSession, settings: Settings) -> None:
    client = await db.scalar(select(ClientCompany).filter_by(email_domains=[NORTHWIND.domain]))
    if client is None:
        return
    now = get_current_time()
    expires_at = now + INVITATION_LIFETIME
    invitations = [
        Invitation(email=f"expired@{NORTHWIND.domain}", expires_at=now - timedelta(days=1)),
        Invitation(email=f"used@{NORTHWIND.domain}", expires_at=expires_at, used_at=now),
        Invitation(email=await find_unregistered_email(db, "nora"), expires_at=expires_at),
    ]
    await expire_invitations(db, client.id, [invitation.email for invitation in invitations])
    for invitation in invitations:
        code = generate_invitation_code()
        invitation.client_id = client.id
        invitation.code_hash = hash_invitation_code(code)
        db.add(invitation)
        await db.flush()
        # Sent directly, because the worker does not mail a used or expired invitation.
        await send_mail(settings, render_invitation_mail(invitation, code, client.name))
