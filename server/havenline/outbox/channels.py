"""The interfaces through which outbox tasks reach other systems."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from email.message import EmailMessage


class TemporaryDeliveryError(Exception):
    """The attempt failed and a later one can succeed. The message is safe to log."""


class PermanentDeliveryError(Exception):
    """The recipient refused the delivery, so it is not retried. The message is safe to log."""


@dataclass(frozen=True)
class WebhookRequest:
    url: str
    secret: str
    body: bytes


@dataclass(frozen=True)
class Channels:
    send_mail: Callable[[EmailMessage], Awaitable[None]]
    post_webhook: Callable[[WebhookRequest], Awaitable[None]]
