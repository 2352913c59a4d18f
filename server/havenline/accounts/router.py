from fastapi import APIRouter

from havenline.accounts import invitations, one_time_codes, service, sign_in
from havenline.accounts.dependencies import CurrentTraveller, RequestSource
from havenline.accounts.rate_limits import RESEND_DELAY
from havenline.accounts.schemas import (
    AccountRead,
    EmailCodeCreate,
    EmailCodeRead,
    EmailCodeVerification,
    InvitationLookup,
    InvitationRead,
    SessionRead,
    UserUpdate,
)
from havenline.accounts.sessions import issue_token
from havenline.core.dependencies import AppSettings, Database

router = APIRouter(tags=["accounts"])


@router.post("/invitations/resolve")
async def resolve_invitation(lookup: InvitationLookup, db: Database) -> InvitationRead:
    """Look up an invitation by its code or link, without consuming it."""
    invitation = await invitations.lock_invitation(db, lookup.code)
    client = await invitations.get_active_client(db, invitation.client_id)
    return InvitationRead(status=invitation.status, client_name=client.name)


@router.post("/auth/email-code", status_code=202)
async def request_email_code(
    request: EmailCodeCreate, source: RequestSource, db: Database, settings: AppSettings
) -> EmailCodeRead:
    """Mail a one-time code. A sign-in gets the same answer whether or not `email` is registered."""
    await sign_in.request_code(db, settings, request, source)
    return EmailCodeRead(
        expires_in_seconds=one_time_codes.CODE_LIFETIME.seconds,
        resend_after_seconds=RESEND_DELAY.seconds,
    )


@router.post("/auth/verify")
async def verify_email_code(
    request: EmailCodeVerification, source: RequestSource, db: Database, settings: AppSettings
) -> SessionRead:
    """Start a session. With an invitation, this creates or restores the user."""
    return await sign_in.verify_code(db, settings, request, source)


@router.post("/auth/refresh")
async def refresh_session(
    traveller: CurrentTraveller, db: Database, settings: AppSettings
) -> SessionRead:
    """Issue a new token for the same session, with the current profile and client."""
    return await issue_token(db, settings, traveller.user_id, traveller.session_id)


@router.get("/me")
async def get_account(traveller: CurrentTraveller, db: Database) -> AccountRead:
    return await service.get_account(db, traveller.user_id)


@router.patch("/me")
async def update_account(
    changes: UserUpdate, traveller: CurrentTraveller, db: Database
) -> AccountRead:
    return await service.update_account(db, traveller.user_id, changes)
