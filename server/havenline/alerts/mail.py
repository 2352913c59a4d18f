"""The wording of the mail that staff get about an alert."""

from email.message import EmailMessage
from typing import NamedTuple

from havenline.accounts.schemas import TravellerRead
from havenline.alerts.models import OPEN_STATES, AlertEventType, AlertKind
from havenline.alerts.schemas import StaffAlertRead
from havenline.outbox.mail import format_time, render_mail


class Wording(NamedTuple):
    subject: str
    explanation: str


MISSED_CHECK_IN_WORDING = Wording(
    "EMERGENCY: {name} missed a check-in",
    "{name} set a check-in timer and did not check in. Reply in the alert's conversation to take "
    "it on.",
)
WORDING_BY_EVENT_TYPE = {
    AlertEventType.RAISED: Wording(
        "EMERGENCY: {name} needs help",
        "{name} raised an emergency alert. Reply in the alert's conversation to take it on.",
    ),
    AlertEventType.REMINDED: Wording(
        "EMERGENCY reminder: {name} is still waiting",
        "Nobody has answered this alert for 2 minutes.",
    ),
    AlertEventType.ESCALATED: Wording(
        "EMERGENCY escalated: {name} is still waiting",
        "Nobody has answered this alert for 5 minutes. The assistance operators are now told too.",
    ),
    AlertEventType.CANCELLED: Wording(
        "False alarm: {name} cancelled their alert",
        "{name} cancelled the alert within 60 seconds. It is closed.",
    ),
    AlertEventType.CANCEL_REQUESTED: Wording(
        "Please confirm: {name} reports a false alarm",
        "The cancellation reached us over 2 minutes after the alert, so the alert stays open. "
        "Check with {name}, then resolve it.",
    ),
    AlertEventType.SAFE_REPORTED: Wording(
        "Please confirm: {name} reports being safe",
        "The alert stays open. Check with {name}, then resolve it.",
    ),
    AlertEventType.CHECKED_IN_LATE: Wording(
        "Please confirm: {name} checked in late",
        "The check-in reached us after the deadline. If the alert is still open, check with "
        "{name} before you resolve it.",
    ),
    AlertEventType.SIGNED_IN_ELSEWHERE: Wording(
        "Open alert: {name} signed in on another phone",
        "Both phones stay signed in until the alert is closed. Someone else may hold one of them.",
    ),
    AlertEventType.UNREGISTERED: Wording(
        "Open alert: the phone of {name} was unregistered",
        "The app no longer shares a position or receives messages. Someone else may be holding "
        "the phone. The alert stays open.",
    ),
}


def list_traveller_facts(traveller: TravellerRead) -> dict[str, str | None]:
    contact = [traveller.emergency_contact_name, traveller.emergency_contact_phone]
    return {
        "Traveller": traveller.name,
        "Mobile": traveller.mobile or "not given",
        "E-mail": traveller.email,
        "Emergency contact": ", ".join(filter(None, contact)) or "not given",
    }


def render_alert_mail(
    recipient: str, event_type: AlertEventType, alert: StaffAlertRead, client_name: str
) -> EmailMessage:
    wording = WORDING_BY_EVENT_TYPE[event_type]
    if event_type is AlertEventType.RAISED and alert.kind is AlertKind.MISSED_CHECK_IN:
        wording = MISSED_CHECK_IN_WORDING
    traveller = alert.traveller
    name = (traveller.name or traveller.email) if traveller else "a former traveller"
    facts = {
        **(list_traveller_facts(traveller) if traveller else {}),
        "Company": client_name,
        "Position": alert.position_text,
        "Position recorded": format_time(alert.position_recorded_at),
        "Note": alert.note,
        "Raised (phone's clock)": format_time(alert.created_at),
        "Received": format_time(alert.received_at),
        "State now": alert.state,
        "Reference": str(alert.id),
    }
    context = {
        "explanation": wording.explanation.format(name=name),
        "facts": facts,
        "is_urgent": alert.state in OPEN_STATES,
    }
    return render_mail(recipient, wording.subject.format(name=name), "staff_notice", context)
