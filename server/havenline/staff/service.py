import hashlib
import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.clients.service import get_client
from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError, NotFoundError, UnauthorizedError
from havenline.staff.models import StaffMember, StaffRole
from havenline.staff.schemas import StaffCreate

ACTIVE_STAFF_QUERY = select(StaffMember).where(StaffMember.revoked_at.is_(None))
TOKEN_OWNER_QUERY = ACTIVE_STAFF_QUERY.where(StaffMember.token_hash == bindparam("token_hash"))


def generate_api_token() -> str:
    return f"hvl_{secrets.token_urlsafe(32)}"


def hash_api_token(token: str) -> str:
    """A fast hash is sufficient, because a token has 256 random bits."""
    return hashlib.sha256(token.encode()).hexdigest()


def build_client_filter(
    staff: StaffMember, client_id_column: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """Limit an officer's query to their client. An operator's query is not limited."""
    return true() if staff.role is StaffRole.OPERATOR else client_id_column == staff.client_id


async def resolve_client_id(
    db: AsyncSession, staff: StaffMember, requested_id: UUID | None
) -> UUID | None:
    """Return the client that `staff` acts for: an officer's own, or the one an operator names."""
    if requested_id is None:
        return staff.client_id
    if staff.client_id not in (None, requested_id):
        raise NotFoundError("Client", requested_id)
    return (await get_client(db, requested_id)).id


async def require_client_id(
    db: AsyncSession, staff: StaffMember, requested_id: UUID | None
) -> UUID:
    client_id = await resolve_client_id(db, staff, requested_id)
    if client_id is None:
        raise ApiError(422, "validation_error", "clientId is required for the operator role.")
    return client_id


async def create_staff(db: AsyncSession, values: StaffCreate, token: str) -> StaffMember:
    if values.client_id is not None:
        await get_client(db, values.client_id)
    staff = StaffMember(**values.model_dump(by_alias=False), token_hash=hash_api_token(token))
    db.add(staff)
    await db.flush()
    return staff


async def revoke_staff(db: AsyncSession, email: str) -> None:
    revoked_ids = await db.scalars(
        update(StaffMember)
        .where(StaffMember.email == email.strip().lower(), StaffMember.revoked_at.is_(None))
        .values(revoked_at=get_current_time())
        .returning(StaffMember.id)
    )
    if not revoked_ids.all():
        raise NotFoundError("Active staff member", email)


async def authenticate_staff(db: AsyncSession, token: str) -> StaffMember:
    staff = await db.scalar(TOKEN_OWNER_QUERY, {"token_hash": hash_api_token(token)})
    if staff is None:
        raise UnauthorizedError
    return staff


async def find_active_staff(db: AsyncSession, staff_id: UUID) -> StaffMember | None:
    return await db.scalar(ACTIVE_STAFF_QUERY.where(StaffMember.id == staff_id))


async def list_officers(db: AsyncSession, client_id: UUID) -> Sequence[StaffMember]:
    return (await db.scalars(ACTIVE_STAFF_QUERY.where(StaffMember.client_id == client_id))).all()


async def list_operators(db: AsyncSession) -> Sequence[StaffMember]:
    query = ACTIVE_STAFF_QUERY.where(StaffMember.role == StaffRole.OPERATOR)
    return (await db.scalars(query)).all()
