"""Inserts a warning's threads and messages, in one statement each for any number of recipients."""

from collections.abc import Sequence
from typing import Any, TypeVarTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.core.clock import get_current_time
from havenline.core.database import Base
from havenline.core.queries import build_id_filter
from havenline.messages.models import Message, MessageKind, SenderRole, Thread, ThreadKind
from havenline.warnings.models import ThreatWarning

Columns = TypeVarTuple("Columns")


def bind_values(model: type[Base], **values: object) -> dict[str, ColumnElement[Any]]:
    columns = model.__table__.columns
    return {name: literal(value, columns[name].type) for name, value in values.items()}


def lock_registered_users(query: Select[*Columns]) -> Select[*Columns]:
    """Skip a traveller who unregisters concurrently, instead of violating a foreign key."""
    return query.where(User.unregistered_at.is_(None)).with_for_update(
        read=True, key_share=True, of=User
    )


async def insert_messages(
    db: AsyncSession,
    warning: ThreatWarning,
    kind: MessageKind,
    *thread_filters: ColumnElement[bool],
    **overrides: object,
) -> None:
    """Add the text of `warning` to each matching thread. `overrides` replace column values."""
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
        .join_from(Thread, User)
        .where(*thread_filters)
        # The trigger locks each traveller's counter. One order prevents deadlocks of broadcasts.
        .order_by(Thread.user_id)
    )
    await db.execute(
        insert(Message).from_select(["thread_id", *values], lock_registered_users(rows))
    )


async def open_threads(
    db: AsyncSession, warning: ThreatWarning, user_ids: list[UUID]
) -> Sequence[Row[UUID, UUID, UUID]]:
    """Give each of `user_ids` one thread that starts with `warning`, and return the new threads."""
    now = get_current_time()
    values = bind_values(
        Thread, kind=ThreadKind.WARNING, warning_id=warning.id, created_at=now, last_message_at=now
    )
    rows = (
        select(func.gen_random_uuid(), User.id, User.client_id, *values.values())
        .where(build_id_filter(User.id, user_ids))
        .order_by(User.id)
    )
    result = await db.execute(
        insert(Thread)
        .from_select(["id", "user_id", "client_id", *values], lock_registered_users(rows))
        .on_conflict_do_nothing(index_elements=["user_id", "warning_id"])
        .returning(Thread.id, Thread.user_id, Thread.client_id)
    )
    threads = result.all()
    is_new = build_id_filter(Thread.id, [thread.id for thread in threads])
    await insert_messages(db, warning, MessageKind.WARNING, is_new, sent_at=now)
    return threads
