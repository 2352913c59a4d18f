import ssl
import subprocess

import pytest

from benchmarks.support.database import build_settings
from benchmarks.support.smtp_sink import SmtpSink
from havenline.outbox.channels import PermanentDeliveryError, TemporaryDeliveryError
from havenline.outbox.mail import render_mail
from havenline.outbox.smtp import send_mail

RECIPIENT = "daniel@northwind.example"
ENCRYPTED_SCHEMES = ["smtp+starttls", "smtps"]


@pytest.fixture
def create_tls_context(tmp_path, monkeypatch):
    def create_tls_context(subject_name="IP:127.0.0.1", is_trusted=True):
        command = (
            "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes "
            f"-subj /CN=sink -addext subjectAltName={subject_name} -keyout key.pem -out cert.pem"
        )
        subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "cert.pem"))
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        context.load_cert_chain(tmp_path / "cert.pem", tmp_path / "key.pem")
        return context

    return create_tls_context


@pytest.fixture
def send_notice(settings):
    async def send_notice(smtp_url, subject="Notice", recipient=RECIPIENT):
        context = {"explanation": "Åsa needs help.", "facts": {}, "is_urgent": True}
        mail = render_mail(recipient, subject, "staff_notice", context)
        await send_mail(build_settings(str(settings.database_url), smtp_url), mail)

    return send_notice


async def test_plain_smtp_delivers_non_ascii_text(sink, send_notice):
    await send_notice(sink.url, subject="Notfall: Åsa")

    [mail] = sink.list_mails(RECIPIENT)
    assert mail.message["Subject"] == "Notfall: Åsa"
    assert "Åsa needs help." in mail.get_text()


async def test_line_break_in_a_subject_adds_no_header(sink, send_notice):
    await send_notice(sink.url, subject="Maya\r\nReply-To: other@northwind.example")

    assert "Reply-To" not in sink.mails[0].message


@pytest.mark.parametrize("scheme", ENCRYPTED_SCHEMES)
async def test_encrypted_scheme_logs_in_and_delivers(scheme, create_tls_context, send_notice):
    async with SmtpSink(scheme, create_tls_context()) as sink:
        await send_notice(sink.url.replace("://", "://mail%40havenline:p%2Fw@"))

    [mail] = sink.mails
    assert (mail.is_encrypted, mail.credentials) == (True, ("mail@havenline", "p/w"))


@pytest.mark.parametrize("scheme", ENCRYPTED_SCHEMES)
@pytest.mark.parametrize(
    "certificate", [{"is_trusted": False}, {"subject_name": "DNS:other.invalid"}], ids=str
)
async def test_invalid_certificate_is_refused(scheme, certificate, create_tls_context, send_notice):
    async with SmtpSink(scheme, create_tls_context(**certificate)) as sink:
        with pytest.raises(TemporaryDeliveryError, match="SSLCertVerificationError"):
            await send_notice(sink.url)


async def test_missing_starttls_does_not_fall_back_to_plain_text(sink, send_notice):
    with pytest.raises(TemporaryDeliveryError, match="SMTPNotSupportedError"):
        await send_notice(sink.url.replace("smtp:", "smtp+starttls:"))


@pytest.mark.parametrize(
    ("command", "reply"),
    [
        ("MAIL", "530 5.7.0 Authentication required"),
        ("RCPT", "450 4.2.0 Greylisted"),
        ("RCPT", "550 5.7.1 Relaying denied"),
        ("RCPT", "552 5.2.2 Mailbox full"),
        ("DATA", "451 4.3.0 Local error"),
    ],
)
async def test_correctable_refusal_is_temporary(sink, send_notice, command, reply):
    sink.refusals[command] = reply

    with pytest.raises(TemporaryDeliveryError):
        await send_notice(sink.url)


async def test_unknown_mailbox_is_permanent(sink, send_notice):
    sink.refusals["RCPT"] = f"550 5.1.1 <{RECIPIENT}> is unknown"

    with pytest.raises(PermanentDeliveryError, match=r"status \[550\]$"):
        await send_notice(sink.url)


async def test_stopped_server_is_temporary(sink, send_notice):
    sink.stop()

    with pytest.raises(TemporaryDeliveryError, match="ConnectionRefusedError"):
        await send_notice(sink.url)


async def test_internationalised_domain_needs_no_smtputf8(sink, send_notice):
    await send_notice(sink.url, recipient="dana@müller.example")

    assert len(sink.list_mails("dana@xn--mller-kva.example")) == 1
