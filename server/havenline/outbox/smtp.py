"""Sends mail through the server at SMTP_URL."""

import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

from havenline.core.settings import Settings
from havenline.outbox.channels import PermanentDeliveryError, TemporaryDeliveryError

SMTP_TIMEOUT_SECONDS = 15
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}
# RFC 5321: mailbox unavailable, user not local, mailbox name not allowed.
UNKNOWN_MAILBOX_STATUS_CODES = {550, 551, 553}
# RFC 3463: a policy refusal, such as "relaying denied", and a refused sender address.
CONFIGURATION_STATUS_PREFIXES = (b"5.7.", b"5.1.7", b"5.1.8")


def is_mailbox_unknown(status_code: int, reply: bytes) -> bool:
    return status_code in UNKNOWN_MAILBOX_STATUS_CODES and not reply.startswith(
        CONFIGURATION_STATUS_PREFIXES
    )


def get_sender_domain(settings: Settings) -> str:
    return settings.mail_from.email.rpartition("@")[2]


def open_smtp_connection(settings: Settings) -> smtplib.SMTP:
    url = settings.smtp_url
    host = str(url.host).strip("[]")
    port = url.port or DEFAULT_PORTS[url.scheme]
    domain = get_sender_domain(settings)
    if url.scheme == "smtps":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, domain, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, domain, timeout=SMTP_TIMEOUT_SECONDS)


def transmit_mail(settings: Settings, mail: EmailMessage) -> None:
    url = settings.smtp_url
    with open_smtp_connection(settings) as connection:
        if url.scheme == "smtp+starttls":
            connection.starttls(context=ssl.create_default_context())
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        connection.send_message(mail)


async def send_mail(settings: Settings, mail: EmailMessage) -> None:
    mail["From"] = str(settings.mail_from)
    mail["Date"] = formatdate()
    mail["Message-ID"] = make_msgid(domain=get_sender_domain(settings))
    mail["Auto-Submitted"] = "auto-generated"
    try:
        await asyncio.to_thread(transmit_mail, settings, mail)
    except smtplib.SMTPRecipientsRefused as error:
        status_codes = {status_code for status_code, _reply in error.recipients.values()}
        cause = f"SMTP server refused the recipient with status {sorted(status_codes)}"
        if all(is_mailbox_unknown(*refusal) for refusal in error.recipients.values()):
            raise PermanentDeliveryError(cause) from error
        raise TemporaryDeliveryError(cause) from error
    except OSError as error:
        # Includes a refused login or sender: the mail is sent once the setting is corrected.
        raise TemporaryDeliveryError(f"SMTP failed with {type(error).__name__}") from error
