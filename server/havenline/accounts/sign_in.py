"""Registration and sign-in by a mailed code.

A sign-in runs the same statements for every address until the code is proved. The worker decides
whether to send the mail, so no response, limit or timing shows whether an address is registered.
"""

from dataclasses import dataclass
from typing import NoReturn

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts import one_time_codes
from havenline.accounts.access import find_user_with_access, has_client_domain
from havenline.accounts.invitations import get_active_client, lock_invitation
from havenline.accounts.mail import CODE_MAIL_TASK, SIGN_IN_MAIL_TASK, CodeMail, SignInMail
from havenline.accounts.models import AuthEvent, AuthEventType, Invitation, InvitationStatus, User
from havenline.accounts.rate_limits import GUESS_LIMITS, SEND_LIMITS, enforce_limits
from havenline.accounts.schemas import EmailCodeCreate, EmailCodeVerification, SessionRead
from havenline.accounts.service import lock_address
from havenline.accounts.sessions import create_session, supersede_sessions
from havenline.alerts.models import IS_OPEN_ALERT, AlertEventType, EmergencyAlert
from havenline.alerts.notices import announce_event
from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError
from havenline.core.settings import Settings
from havenline.outbox.service import enqueue_task


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(400, "invalid_code", "oneTimeCode does not match the mailed code.")


@dataclass(frozen=True)
class Requester:
    """The caller of a request. `key` selects its code; `subject` and `source` select its limits."""

    key: str
    subject: str
    source: str
    invitation: Invitation | None = None


def record_auth_event(db: AsyncSession, requester: Requester, event_type: AuthEventType) -> None:
    db.add(AuthEvent(subject=requester.subject, source=requester.source, type=event_type))


async def reject_guess(db: AsyncSession, requester: Requester, error: ApiError) -> NoReturn:
    record_auth_event(db, requester, AuthEventType.GUESS_FAILED)
    # Raising rolls the request's transaction back, and the guess must still count.
    await db.commit()
    raise error


async def identify_invitee(db: AsyncSession, code: str, email: str, source: str) -> Requester:
    invitation = await lock_invitation(db, code)
    client = await get_active_client(db, invitation.client_id)
    if (status := invitation.status) is not InvitationStatus.VALID:
        raise ApiError(410, f"invitation_{status}", f"The invitation's status is {status}.")
    if not has_client_domain(client, email):
        raise ApiError(422, "domain_not_allowed", "email is not in one of the client's domains.")
    requester = Requester(f"invitation:{invitation.id}", str(invitation.id), source, invitation)
    # Checked before the comparison, so that the invited address cannot be enumerated.
    await enforce_limits(db, GUESS_LIMITS, requester.subject, source)
    if email != invitation.email:
        error = ApiError(422, "email_mismatch", "email is not the invited address.")
        await reject_guess(db, requester, error)
    return requester


async def identify_requester(db: AsyncSession, request: EmailCodeCreate, source: str) -> Requester:
    if request.invitation_code is not None:
        return await identify_invitee(db, request.invitation_code, request.email, source)
    return Requester(f"sign-in:{request.requester_id or source}", request.email, source)


async def request_code(
    db: AsyncSession, settings: Settings, request: EmailCodeCreate, source: str
) -> None:
    await lock_address(db, request.email)
    requester = await identify_requester(db, request, source)
    await enforce_limits(db, SEND_LIMITS, requester.subject, source)
    digits = one_time_codes.generate_digits()
    code = await one_time_codes.replace_code(db, settings, request.email, requester.key, digits)
    record_auth_event(db, requester, AuthEventType.CODE_SENT)
    mail = CodeMail(code_id=code.id, digits=digits, is_sign_in=requester.invitation is None)
    await enqueue_task(db, CODE_MAIL_TASK, mail)


async def consume_code(
    db: AsyncSession, settings: Settings, request: EmailCodeVerification, requester: Requester
) -> None:
    code = await one_time_codes.find_usable_code(db, request.email, requester.key)
    # A code's first attempt is exempt, so that other callers' failures cannot invalidate it.
    if code is None or code.attempt_count > 0:
        await enforce_limits(db, GUESS_LIMITS, requester.subject, requester.source)
    if code is None:
        message = "The code is expired, used or out of attempts. Request a new one."
        await reject_guess(db, requester, ApiError(400, "code_expired", message))
    if not await one_time_codes.is_matching_code(settings, code, request.one_time_code):
        code.attempt_count += 1
        await reject_guess(db, requester, InvalidCodeError())
    await db.delete(code)


async def replace_previous_sign_in(db: AsyncSession, user: User) -> None:
    """End the previous phone's session, and tell the user and the officers of any open alert."""
    await supersede_sessions(db, user)
    open_alert_ids = await db.scalars(
        select(EmergencyAlert.id).where(EmergencyAlert.user_id == user.id, IS_OPEN_ALERT)
    )
    for alert_id in open_alert_ids:
        await announce_event(db, alert_id, AlertEventType.SIGNED_IN_ELSEWHERE)
    mail = SignInMail(
        user_id=user.id, signed_in_at=get_current_time(), has_open_alert=user.has_open_alert
    )
    await enqueue_task(db, SIGN_IN_MAIL_TASK, mail)


async def accept_invitation(db: AsyncSession, invitation: Invitation) -> User:
    """Create the invited user, or restore the access of the existing one."""
    invitation.used_at = get_current_time()
    user = await db.scalar(
        select(User).filter_by(email=invitation.email).with_for_update(key_share=True)
    )
    if user is None:
        user = User(client_id=invitation.client_id, email=invitation.email)
        db.add(user)
        await db.flush()
        return user
    if user.client_id != invitation.client_id:
        raise ApiError(409, "account_conflict", "email is registered with another client.")
    user.active = True
    user.unregistered_at = None
    await replace_previous_sign_in(db, user)
    return user


async def verify_code(
    db: AsyncSession, settings: Settings, request: EmailCodeVerification, source: str
) -> SessionRead:
    await lock_address(db, request.email)
    requester = await identify_requester(db, request, source)
    await consume_code(db, settings, request, requester)
    if requester.invitation is not None:
        return await create_session(db, settings, await accept_invitation(db, requester.invitation))
    user = await find_user_with_access(db, request.email)
    if user is None:
        await reject_guess(db, requester, InvalidCodeError())
    await replace_previous_sign_in(db, user)
    return await create_session(db, settings, user)
