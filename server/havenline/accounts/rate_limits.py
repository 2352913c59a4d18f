"""Limits on sent codes and failed guesses. Callers hold the lock of the address or invitation.

No limit spans several addresses, so an office behind one IP address can register together. One
source cannot reach a limit for all sources, and each invitation has limits of its own.
"""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import AuthEvent, AuthEventType
from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError

RESEND_DELAY = timedelta(seconds=30)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    event_type: AuthEventType
    max_count: int
    window: timedelta
    is_per_source: bool = True
    error_code: str = "rate_limited"


GUESS_LIMITS = (
    RateLimit(AuthEventType.GUESS_FAILED, 10, HOUR),
    RateLimit(AuthEventType.GUESS_FAILED, 15, DAY),
    RateLimit(AuthEventType.GUESS_FAILED, 30, DAY, is_per_source=False),
)
SEND_LIMITS = (
    RateLimit(AuthEventType.CODE_SENT, 1, RESEND_DELAY, error_code="resend_too_soon"),
    RateLimit(AuthEventType.CODE_SENT, 5, HOUR),
    RateLimit(AuthEventType.CODE_SENT, 10, DAY),
    RateLimit(AuthEventType.CODE_SENT, 20, DAY, is_per_source=False),
    *GUESS_LIMITS,
)


async def enforce_limits(
    db: AsyncSession, limits: tuple[RateLimit, ...], subject: str, source: str
) -> None:
    """Raise a 429 error with the longest delay among the `limits` that are reached."""
    now = get_current_time()
    query = select(AuthEvent).filter_by(subject=subject).order_by(AuthEvent.occurred_at.desc())
    events = (await db.scalars(query)).all()

    def calculate_delay(limit: RateLimit) -> timedelta:
        event_times = [
            event.occurred_at
            for event in events
            if event.type is limit.event_type
            and (event.source == source or not limit.is_per_source)
        ]
        if len(event_times) < limit.max_count:
            return timedelta()
        return event_times[limit.max_count - 1] + limit.window - now

    strictest_limit = max(limits, key=calculate_delay)
    delay_seconds = ceil(calculate_delay(strictest_limit).total_seconds())
    if delay_seconds > 0:
        raise ApiError(
            429,
            strictest_limit.error_code,
            "Too many requests. Retry after the number of seconds in the Retry-After header.",
            {"Retry-After": str(delay_seconds)},
        )
