"""The statement that stores alerts, each with its thread, timeline and outbox entry.

One statement is atomic without a transaction and takes one round trip. The dependent rows are
selected from the inserted alerts, so a duplicate id inserts nothing and returns no row.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CTE,
    JSON,
    ColumnClause,
    ColumnElement,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert

from havenline.accounts.sessions import select_authorized_user
from havenline.alerts.models import AlertEvent, EmergencyAlert
from havenline.alerts.schemas import AlertRead
from havenline.core.database import Base
from havenline.messages.models import Thread, ThreadKind
from havenline.outbox.models import OutboxEntry

SENDER_FIELDS = ("user_id", "client_id")
ALERT_FIELDS = (
    *("id", "thread_id", "kind", "state", "note"),
    *("lat", "lng", "accuracy_m", "position_recorded_at", "stay_city", "stay_country_code"),
    *("created_at", "received_at", "cancelled_at", "closed_at", "next_escalation_at"),
)
OUTBOX_FIELDS = ("queue", "task_name", "payload", "expires_at")


def build_columns(model: type[Base], names: tuple[str, ...]) -> list[ColumnClause[Any]]:
    return [column(name, model.__table__.columns[name].type) for name in names]


# The parameter `records` is a JSON array with one object per alert.
records = select(
    func.json_to_recordset(cast(bindparam("records", type_=Text), JSON))
    .table_valued(
        *build_columns(EmergencyAlert, SENDER_FIELDS + ALERT_FIELDS),
        *build_columns(OutboxEntry, OUTBOX_FIELDS),
        column("event_types", ARRAY(AlertEvent.type.type)),
        column("session_id", Uuid),
    )
    .render_derived(with_types=True)
).cte()


def build_dependent_insert(
    model: type[Base], new_alerts: CTE, **columns: ColumnElement[Any]
) -> CTE:
    rows = select(*columns.values()).where(new_alerts.c.thread_id == records.c.thread_id)
    return insert(model).from_select(list(columns), rows).cte()


def build_insert_statement(sender_query: Select[UUID, UUID]) -> Select[Any]:
    """`sender_query` selects a record's SENDER_FIELDS. Without a row, the record is not stored."""
    # The limit makes PostgreSQL look up each record's sender, instead of hashing whole tables.
    sender = sender_query.correlate(records).limit(1).lateral()
    rows = select(sender, *records.c[ALERT_FIELDS]).join_from(records, sender, true())
    new_alerts = (
        insert(EmergencyAlert)
        # One order prevents a deadlock between two statements with the same ids.
        .from_select(SENDER_FIELDS + ALERT_FIELDS, rows.order_by(records.c.id))
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(*(EmergencyAlert.__table__.columns[name] for name in AlertRead.model_fields))
        .cte()
    )
    new_threads = build_dependent_insert(
        Thread,
        new_alerts,
        id=new_alerts.c.thread_id,
        user_id=new_alerts.c.user_id,
        client_id=new_alerts.c.client_id,
        kind=literal(ThreadKind.ALERT, Thread.kind.type),
        created_at=new_alerts.c.received_at,
    )
    timeline_events = build_dependent_insert(
        AlertEvent,
        new_alerts,
        alert_id=new_alerts.c.id,
        type=func.unnest(records.c.event_types),
        occurred_at=new_alerts.c.received_at,
    )
    staff_notices = build_dependent_insert(
        OutboxEntry,
        new_alerts,
        **{name: records.c[name] for name in OUTBOX_FIELDS},
        created_at=new_alerts.c.received_at,
        next_attempt_at=new_alerts.c.received_at,
    )
    return select(new_alerts).add_cte(new_threads, timeline_events, staff_notices)


INSERT_USER_ALERTS = build_insert_statement(select(records.c.user_id, records.c.client_id))
INSERT_SESSION_ALERTS = build_insert_statement(select_authorized_user(records.c.session_id))
