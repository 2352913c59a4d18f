"""Issuing and looking up invitations."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Text, any_, insert, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.invitation_codes import generate_invitation_code, hash_invitation_code
from havenline.accounts.mail import INVITATION_MAIL_TASK, InvitationMail
from havenline.accounts.models import Invitation
from havenline.accounts.sessions import ClientInactiveError
from havenline.clients.models import ClientCompany
from havenline.clients.service import get_client
from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError
from havenline.outbox.service import enqueue_task

INVITATION_LIFETIME = timedelta(days=14)


async def get_active_client(db: AsyncSession, client_id: UUID) -> ClientCompany:
    client = await get_client(db, client_id)
    if not client.active:
        raise ClientInactiveError
    return client


async def lock_invitation(db: AsyncSession, code: str) -> Invitation:
    invitation = await db.scalar(
        select(Invitation).filter_by(code_hash=hash_invitation_code(code)).with_for_update()
    )
    if invitation is None:
        raise ApiError(404, "not_found", "No invitation has this code.")
    return invitation


async def expire_invitations(db: AsyncSession, client_id: UUID, emails: Collection[str]) -> None:
    now = get_current_time()
    await db.execute(
        update(Invitation)
        .where(
            Invitation.client_id == client_id,
            Invitation.email == any_(literal(list(emails), ARRAY(Text))),
            Invitation.expires_at > now,
        )
        .values(expires_at=now)
    )


async def create_invitations(db: AsyncSession, client_id: UUID, emails: Collection[str]) -> None:
    """Invite each of `emails`, which are valid and distinct, and expire its earlier invitation."""
    if not emails:
        return
    # Concurrent calls would otherwise each leave a valid invitation. This lock mode, FOR NO KEY
    # UPDATE, does not block inserts that reference the client, such as alerts.
    await db.execute(
        select(ClientCompany.id).filter_by(id=client_id).with_for_update(key_share=True)
    )
    await expire_invitations(db, client_id, emails)
    expires_at = get_current_time() + INVITATION_LIFETIME
    mails = [InvitationMail(invitation_id=uuid4(), code=generate_invitation_code()) for _ in emails]
    rows = [
        {
            "id": mail.invitation_id,
            "client_id": client_id,
            "email": email,
            "code_hash": hash_invitation_code(mail.code),
            "expires_at": expires_at,
        }
        for email, mail in zip(emails, mails, strict=True)
    ]
    await db.execute(insert(Invitation), rows)
    await enqueue_task(db, INVITATION_MAIL_TASK, *mails)
