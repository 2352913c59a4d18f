"""Deletes the records that name an address without referencing a user."""

from datetime import timedelta

from sqlalchemy import delete, or_
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import AuthEvent, Invitation, OneTimeCode
from havenline.accounts.rate_limits import SEND_LIMITS
from havenline.core.clock import get_current_time

# Until then, an old code is reported as expired or used instead of unknown.
EXPIRED_INVITATION_RETENTION = timedelta(days=90)
AUTH_EVENT_RETENTION = max(limit.window for limit in SEND_LIMITS)


async def erase_address_records(db: AsyncSession, email: str) -> None:
    """Erase the records of `email`, except an invitation that can still be accepted."""
    await db.execute(delete(OneTimeCode).filter_by(email=email))
    await db.execute(delete(AuthEvent).filter_by(subject=email))
    await db.execute(
        delete(Invitation).where(
            Invitation.email == email,
            or_(Invitation.used_at.is_not(None), Invitation.expires_at <= get_current_time()),
        )
    )


async def delete_expired_auth_records(db: AsyncSession) -> None:
    now = get_current_time()
    await db.execute(delete(OneTimeCode).where(OneTimeCode.expires_at < now))
    await db.execute(delete(AuthEvent).where(AuthEvent.occurred_at < now - AUTH_EVENT_RETENTION))
    await db.execute(
        delete(Invitation).where(Invitation.expires_at < now - EXPIRED_INVITATION_RETENTION)
    )
