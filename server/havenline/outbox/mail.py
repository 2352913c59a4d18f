"""Builds mail from the templates in `havenline/templates`."""

from collections.abc import Mapping
from datetime import datetime
from email.message import EmailMessage

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

TEMPLATES = Environment(
    loader=PackageLoader("havenline"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def format_time(value: datetime | None) -> str | None:
    return value.strftime("%d %b %Y, %H:%M:%S UTC") if value else None


def encode_address(address: str) -> str:
    """Write an internationalised domain as Punycode, which needs no SMTPUTF8 support."""
    if address.isascii():
        return address
    return validate_email(address, check_deliverability=False).ascii_email or address


def render_mail(
    recipient: str, subject: str, template_name: str, context: Mapping[str, object]
) -> EmailMessage:
    """Render `template_name`.txt and `template_name`.html as the two parts of one mail."""
    mail = EmailMessage()
    mail["To"] = encode_address(recipient)
    # The subject can contain user input, and a header value must be a single line.
    mail["Subject"] = " ".join(subject.split())
    mail.set_content(TEMPLATES.get_template(f"{template_name}.txt").render(context))
    html = TEMPLATES.get_template(f"{template_name}.html").render(context, subject=subject)
    mail.add_alternative(html, subtype="html")
    return mail
