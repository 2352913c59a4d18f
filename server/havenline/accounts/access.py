"""Which addresses may hold an account."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.clients.models import ClientCompany
from havenline.clients.service import get_client


def has_client_domain(client: ClientCompany, email: str) -> bool:
    """`email` is in lower case. A subdomain does not match."""
    return email.rpartition("@")[2] in map(str.lower, client.email_domains)


async def find_user_with_access(db: AsyncSession, email: str) -> User | None:
    """Return the user of `email` if they may sign in without a new invitation."""
    user = await db.scalar(select(User).filter_by(email=email, active=True, unregistered_at=None))
    if user is None:
        return None
    client = await get_client(db, user.client_id)
    return user if client.active and has_client_domain(client, email) else None
