"""Decides which addresses a client may invite, from a list or from an HR export."""

from dataclasses import dataclass, field
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.access import has_client_domain
from havenline.accounts.invitations import get_active_client
from havenline.accounts.models import USER_EMAIL_DOMAIN, User
from havenline.accounts.schemas import InvitationResult, Invitee
from havenline.clients.models import ClientCompany
from havenline.imports.files import ImportFile
from havenline.imports.results import ParsedImport, ProgressCallback, ignore_progress
from havenline.imports.table import parse_rows, read_table

# In order of preference: an export can also have a column with private addresses.
COLUMN_ALIASES = {
    "email": [
        "work email",
        "work email address",
        "email work",
        "business email",
        "corporate email",
        "company email",
        "primary work email",
        "email primary work",
        "geschäftliche e-mail",
        "email",
        "email address",
        "employee email",
        "primary email",
        "e-mail-adresse",
        "mail",
    ]
}


@dataclass
class InviteeParser:
    """Parses the addresses of one request or file."""

    client: ClientCompany
    other_clients_emails: set[str]
    accepted_emails: set[str] = field(default_factory=set)

    def parse_address(self, address: str) -> Invitee:
        """Raise ValueError with the cause if `address` cannot be invited."""
        try:
            invitee = Invitee(email=address)
        except ValidationError as error:
            raise ValueError(
                "email is not a valid address" if address else "email is empty"
            ) from error
        if not has_client_domain(self.client, invitee.email):
            domains = ", ".join(self.client.email_domains)
            raise ValueError(f"email is not in the client's domains ({domains})")
        if invitee.email in self.other_clients_emails:
            raise ValueError("email is registered with another client")
        if invitee.email in self.accepted_emails:
            raise ValueError("email is a duplicate of an earlier entry")
        self.accepted_emails.add(invitee.email)
        return invitee

    def evaluate_address(self, address: str) -> InvitationResult:
        try:
            return InvitationResult(email=self.parse_address(address).email, status="invited")
        except ValueError as error:
            return InvitationResult(email=address, status="rejected", cause=str(error))

    def parse_file(
        self, file: ImportFile, report_progress: ProgressCallback = ignore_progress
    ) -> ParsedImport[Invitee]:
        table = read_table(file, COLUMN_ALIASES, headerless_field="email")
        if all(row.error for row in table.rows):
            # The file is not a plain list either, so report the missing column.
            table = read_table(file, COLUMN_ALIASES, required_fields=["email"])
        return parse_rows(
            table,
            lambda values: self.parse_address(values["email"]),
            name_field="email",
            report_progress=report_progress,
        )


async def create_invitee_parser(db: AsyncSession, client_id: UUID) -> InviteeParser:
    client = await get_active_client(db, client_id)
    other_clients_emails = await db.scalars(
        select(User.email).where(
            User.client_id != client_id,
            USER_EMAIL_DOMAIN.in_(client.email_domains),
        )
    )
    return InviteeParser(client, set(other_clients_emails))
