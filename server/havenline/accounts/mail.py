"""The mail that travellers get. The worker renders it, and skips mail that became obsolete."""

import asyncio
from datetime import datetime
from email.message import EmailMessage
from io import BytesIO
from uuid import UUID

import qrcode
from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.access import find_user_with_access
from havenline.accounts.invitation_codes import build_invitation_link, format_invitation_code
from havenline.accounts.models import Invitation, InvitationStatus, OneTimeCode, User
from havenline.accounts.one_time_codes import CODE_LIFETIME
from havenline.clients.service import get_client
from havenline.outbox.channels import Channels
from havenline.outbox.mail import render_mail
from havenline.outbox.models import OutboxQueue
from havenline.outbox.service import OutboxTask


class InvitationMail(BaseModel):
    invitation_id: UUID
    code: str


class CodeMail(BaseModel):
    code_id: UUID
    digits: str
    is_sign_in: bool


class SignInMail(BaseModel):
    user_id: UUID
    signed_in_at: datetime
    has_open_alert: bool


def render_qr_png(text: str) -> bytes:
    png = BytesIO()
    qrcode.make(text).save(png)
    return png.getvalue()


def render_invitation_mail(invitation: Invitation, code: str, client_name: str) -> EmailMessage:
    link = build_invitation_link(code)
    qr_content_id = f"{invitation.id}@havenline"
    context = {
        "client_name": client_name,
        "code": format_invitation_code(code),
        "link": link,
        "expires_at": invitation.expires_at,
        "qr_content_id": qr_content_id,
    }
    subject = f"{client_name} invites you to Havenline"
    mail = render_mail(invitation.email, subject, "invitation", context)
    _text_part, html_part = mail.iter_parts()
    html_part.add_related(
        render_qr_png(link),
        maintype="image",
        subtype="png",
        cid=f"<{qr_content_id}>",
        filename="registration-code.png",
        disposition="inline",
    )
    return mail


async def send_invitation_mail(
    db: AsyncSession, channels: Channels, payload: InvitationMail
) -> None:
    invitation = await db.get(Invitation, payload.invitation_id)
    if invitation is None or invitation.status is not InvitationStatus.VALID:
        return
    client = await get_client(db, invitation.client_id)
    # Rendering a QR code is CPU-bound, and this event loop also sends alert mail.
    mail = await asyncio.to_thread(render_invitation_mail, invitation, payload.code, client.name)
    await channels.send_mail(mail)


async def send_code_mail(db: AsyncSession, channels: Channels, payload: CodeMail) -> None:
    code = await db.get(OneTimeCode, payload.code_id)
    if code is None or (payload.is_sign_in and not await find_user_with_access(db, code.email)):
        return
    # The code is not in the subject, which mail servers log and lock screens show.
    mail = render_mail(code.email, "Your Havenline code", "one_time_code", dict(payload))
    await channels.send_mail(mail)


async def send_sign_in_mail(db: AsyncSession, channels: Channels, payload: SignInMail) -> None:
    if user := await db.get(User, payload.user_id):
        mail = render_mail(user.email, "New sign-in to Havenline", "sign_in", dict(payload))
        await channels.send_mail(mail)


INVITATION_MAIL_TASK = OutboxTask(
    "invitation_mail", OutboxQueue.BULK, InvitationMail, send_invitation_mail
)
CODE_MAIL_TASK = OutboxTask(
    "one_time_code_mail", OutboxQueue.INTERACTIVE, CodeMail, send_code_mail, CODE_LIFETIME
)
SIGN_IN_MAIL_TASK = OutboxTask(
    "sign_in_mail", OutboxQueue.INTERACTIVE, SignInMail, send_sign_in_mail
)
ACCOUNT_TASKS = (INVITATION_MAIL_TASK, CODE_MAIL_TASK, SIGN_IN_MAIL_TASK)
