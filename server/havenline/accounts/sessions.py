"""Session tokens: signed JWTs that name a revocable `user_sessions` row."""

from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, Select, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from havenline.accounts.models import User, UserSession
from havenline.accounts.schemas import SessionRead, UserRead
from havenline.clients.models import ClientCompany
from havenline.clients.schemas import ClientRead
from havenline.clients.service import get_client
from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError, UnauthorizedError
from havenline.core.settings import Settings

TOKEN_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"

IS_ENDED_SESSION = UserSession.superseded_at.is_not(None) & ~User.has_open_alert


def select_session_user(session_id: ColumnElement[UUID]) -> Select[UUID, UUID]:
    return (
        select(User.id, User.client_id)
        .join_from(UserSession, User)
        .join(ClientCompany)
        .where(UserSession.id == session_id, User.active, ~IS_ENDED_SESSION)
    )


def select_authorized_user(session_id: ColumnElement[UUID]) -> Select[UUID, UUID]:
    """Select a row for exactly the sessions that `authenticate_traveller` accepts."""
    return select_session_user(session_id).where(ClientCompany.active)


# Built once, because every traveller request runs it.
SESSION_QUERY = select_session_user(bindparam("session_id")).add_columns(
    ClientCompany.feature_flags, ClientCompany.active
)


class ClientInactiveError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "client_inactive", "The client company's access has ended.")


@dataclass(frozen=True, slots=True)
class Traveller:
    """The authenticated caller of a traveller route."""

    session_id: UUID
    user_id: UUID
    client_id: UUID
    feature_flags: list[str]


class TokenClaims(NamedTuple):
    session_id: UUID
    # None in a token that version 1.0.0 issued.
    user_id: UUID | None


def encode_session_token(settings: Settings, session_id: UUID, user_id: UUID) -> str:
    expires_at = get_current_time() + TOKEN_LIFETIME
    claims = {"sid": str(session_id), "sub": str(user_id), "exp": expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_session_token(settings: Settings, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return TokenClaims(UUID(claims["sid"]), UUID(claims["sub"]) if "sub" in claims else None)


async def create_session(db: AsyncSession, settings: Settings, user: User) -> SessionRead:
    session = UserSession(user_id=user.id)
    db.add(session)
    await db.flush()
    return await issue_token(db, settings, user.id, session.id)


async def supersede_sessions(db: AsyncSession, user: User) -> None:
    """End the sessions of `user`: now, or when their last open alert closes."""
    if user.has_open_alert:
        await db.execute(
            update(UserSession)
            .where(UserSession.user_id == user.id)
            .values(superseded_at=get_current_time())
        )
    else:
        await revoke_sessions(db, user)


async def require_latest_session(db: AsyncSession, session_id: UUID) -> None:
    """Refuse a phone that was replaced during an open alert, because it may be stolen."""
    if await db.scalar(select(UserSession.superseded_at).filter_by(id=session_id)):
        raise ApiError(409, "signed_in_elsewhere", "The traveller has signed in on another phone.")


async def revoke_sessions(db: AsyncSession, user: User) -> None:
    await db.execute(delete(UserSession).where(UserSession.user_id == user.id))
    user.push_token = None


async def delete_ended_sessions(db: AsyncSession) -> None:
    """Their tokens are already refused. Deleting the rows closes their sockets."""
    await db.execute(delete(UserSession).where(UserSession.user_id == User.id, IS_ENDED_SESSION))


async def issue_token(
    db: AsyncSession, settings: Settings, user_id: UUID, session_id: UUID
) -> SessionRead:
    user = await db.get_one(User, user_id, populate_existing=True)
    return SessionRead(
        token=encode_session_token(settings, session_id, user_id),
        user=UserRead.model_validate(user),
        client=ClientRead.model_validate(await get_client(db, user.client_id)),
    )


async def authenticate_traveller(
    db: AsyncSession | AsyncConnection, settings: Settings, token: str
) -> Traveller:
    session_id = decode_session_token(settings, token).session_id
    row = (await db.execute(SESSION_QUERY, {"session_id": session_id})).first()
    if row is None:
        raise UnauthorizedError
    user_id, client_id, feature_flags, is_client_active = row
    if not is_client_active:
        raise ClientInactiveError
    return Traveller(session_id, user_id, client_id, feature_flags)
