"""Decides which addresses a client may invite."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import Text, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.access import has_client_domain
from havenline.accounts.invitations import create_invitations, get_active_client
from havenline.accounts.models import User
from havenline.accounts.schemas import InvitationResult
from havenline.core.schemas import EmailAddress

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)


def parse_email(text: str) -> str | None:
    try:
        return EMAIL_ADAPTER.validate_python(text.strip())
    except ValidationError:
        return None


async def validate_invitees(
    db: AsyncSession, client_id: UUID, addresses: Sequence[str]
) -> list[InvitationResult]:
    """Return the result that inviting has for each of `addresses`, in order. Nothing is stored."""
    client = await get_active_client(db, client_id)
    emails = await asyncio.to_thread(lambda: [parse_email(address) for address in addresses])
    other_clients_emails = set(
        await db.scalars(
            select(User.email).where(
                User.email == any_(literal(emails, ARRAY(Text))), User.client_id != client_id
            )
        )
    )
    accepted_emails: set[str] = set()
    results = []
    for address, email in zip(addresses, emails, strict=True):
        if email is None:
            reason = "is not a valid e-mail address"
        elif not has_client_domain(client, email):
            reason = f"is not in the client's domains ({', '.join(client.email_domains)})"
        elif email in other_clients_emails:
            reason = "is registered with another client"
        elif email in accepted_emails:
            reason = "is a duplicate of an earlier address"
        else:
            accepted_emails.add(email)
            results.append(InvitationResult(email=email, status="invited"))
            continue
        results.append(InvitationResult(email=address, status="rejected", reason=reason))
    return results


async def invite_addresses(
    db: AsyncSession, client_id: UUID, addresses: Sequence[str]
) -> list[InvitationResult]:
    results = await validate_invitees(db, client_id, addresses)
    emails = [result.email for result in results if result.status == "invited"]
    await create_invitations(db, client_id, emails)
    return results
