"""Inserts a warning's threads and messages, in one statement for any number of recipients."""

from collections.abc import Sequence
from typing import Any, TypeVarTuple
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Select, any_, bindparam, func, select, true, type_coerce
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.core.clock import get_current_time
from havenline.core.database import Base
from havenline.messages.models import Message, MessageKind, SenderRole, Thread, ThreadKind
from havenline.warnings.audience import build_eligibility_filter
from havenline.warnings.models import ThreatWarning

Columns = TypeVarTuple("Columns")


def bind_values(model: type[Base], **values: object) -> dict[str, ColumnElement[Any]]:
    columns = model.__table__.columns
    return {name: type_coerce(value, columns[name].type) for name, value in values.items()}


def lock_registered_users(query: Select[*Columns]) -> Select[*Columns]:
    """Skip a traveller who unregisters concurrently, instead of violating a foreign key.

    The rows are locked in id order, which prevents deadlocks.
    """
    return (
        query.where(User.unregistered_at.is_(None))
        .order_by(User.id)
        .with_for_update(read=True, key_share=True, of=User)
    )


def build_message_insert(
    threads: CTE, warning: ThreatWarning, kind: MessageKind, **overrides: object
) -> Insert:
    """`threads` has the columns `id` and `user_id`, and at most one row per traveller."""
    defaults = {
        "kind": kind,
        "sender_role": SenderRole.OFFICER,
        "sender_name": warning.sender_name,
        "body": warning.body,
        "severity": warning.severity,
        "sent_at": get_current_time(),
    }
    values = bind_values(Message, **defaults | overrides)
    user_ids = func.array(select(threads.c.user_id).correlate(None).scalar_subquery())
    counters = func.increment_message_counters(user_ids).table_valued("user_id", "last_sequence")
    rows = select(threads.c.id, *counters.columns, *values.values())
    # Every row has a match. A full join rules out a nested loop, which would take quadratic time.
    rows = rows.join_from(threads, counters, threads.c.user_id == counters.c.user_id, full=True)
    # For this transaction, the trigger on `messages` then keeps the given sequence numbers.
    broadcast_setting = select(func.set_config("havenline.is_broadcast", "on", true()))
    rows = rows.where(broadcast_setting.scalar_subquery() == "on")
    return insert(Message).from_select(["thread_id", "user_id", "sequence", *values], rows)


async def insert_messages(
    db: AsyncSession,
    warning: ThreatWarning,
    kind: MessageKind,
    *thread_filters: ColumnElement[bool],
    **overrides: object,
) -> None:
    """Add the text of `warning` to each of its matching threads. `overrides` replace columns."""
    threads = (
        select(Thread.id, Thread.user_id)
        .join_from(Thread, User)
        .where(Thread.warning_id == warning.id, *thread_filters)
    )
    locked_threads = lock_registered_users(threads).cte()
    await db.execute(build_message_insert(locked_threads, warning, kind, **overrides))


def build_delivery_statement(warning: ThreatWarning) -> Select[UUID, Sequence[UUID]]:
    """Give each eligible traveller of the parameter `user_ids` one thread of `warning`.

    The parameter `now` dates the thread and its first message. Each row of the result has a client
    id, and the ids of that client's travellers who had no such thread before.
    """
    now = bindparam("now", type_=Thread.created_at.type)
    values = bind_values(
        Thread, kind=ThreadKind.WARNING, warning_id=warning.id, created_at=now, last_message_at=now
    )
    rows = select(func.gen_random_uuid(), User.id, User.client_id, *values.values()).where(
        User.id == any_(bindparam("user_ids")), build_eligibility_filter(warning)
    )
    threads = (
        insert(Thread)
        .from_select(["id", "user_id", "client_id", *values], lock_registered_users(rows))
        .on_conflict_do_nothing(index_elements=["user_id", "warning_id"])
        .returning(Thread.id, Thread.user_id, Thread.client_id)
        .cte()
    )
    messages = build_message_insert(threads, warning, MessageKind.WARNING, sent_at=now)
    return (
        select(threads.c.client_id, func.array_agg(threads.c.user_id))
        .group_by(threads.c.client_id)
        .add_cte(messages.cte())
    )
