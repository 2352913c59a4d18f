"""Inserts a warning's threads and messages, in one statement each for any number of recipients."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.core.clock import get_current_time
from havenline.core.database import Base
from havenline.messages.models import Message, MessageKind, SenderRole, Thread, ThreadKind
from havenline.warnings.models import ThreatWarning


def bind_values(model: type[Base], **values: object) -> dict[str, ColumnElement[Any]]:
    columns = model.__table__.columns
    return {name: literal(value, columns[name].type) for name, value in values.items()}


async def insert_messages(
    db: AsyncSession,
    warning: ThreatWarning,
    kind: MessageKind,
    *thread_filters: ColumnElement[bool],
    **overrides: object,
) -> None:
    """Add a message to each matching thread of `warning`. `overrides` replace column values."""
    defaults = {
        "kind": kind,
        "sender_role": SenderRole.OFFICER,
        "sender_name": warning.sender_name,
        "body": warning.body,
        "severity": warning.severity,
        "sent_at": get_current_time(),
    }
    values = bind_values(Message, **defaults | overrides)
    rows = (
        select(Thread.id, *values.values())
        .where(Thread.warning_id == warning.id, *thread_filters)
        # The trigger locks each traveller's counter. One order prevents deadlocks of broadcasts.
        .order_by(Thread.user_id)
    )
    await db.execute(insert(Message).from_select(["thread_id", *values], rows))


async def open_threads(
    db: AsyncSession, warning: ThreatWarning, user_ids: Collection[UUID]
) -> None:
    """Give each of `user_ids` a private thread that starts with `warning`."""
    now = get_current_time()
    values = bind_values(
        Thread, kind=ThreadKind.WARNING, warning_id=warning.id, created_at=now, last_message_at=now
    )
    rows = select(func.gen_random_uuid(), User.id, User.client_id, *values.values()).where(
        User.id == any_(literal(list(user_ids), ARRAY(Uuid)))
    )
    await db.execute(insert(Thread).from_select(["id", "user_id", "client_id", *values], rows))
    await insert_messages(db, warning, MessageKind.WARNING, Thread.created_at == now, sent_at=now)
    warning.last_sent_at = now
