"""The statement that stores an alert with its thread, timeline and outbox entry.

One statement is atomic without a transaction and takes one round trip. The dependent rows are
selected from the inserted alert, so a duplicate id inserts nothing and returns no row.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CTE,
    BindParameter,
    ColumnElement,
    Select,
    bindparam,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import insert

from havenline.accounts.sessions import AUTHORIZED_USER_QUERY
from havenline.alerts.models import AlertEvent, EmergencyAlert
from havenline.alerts.schemas import AlertRead
from havenline.core.database import Base
from havenline.messages.models import Thread, ThreadKind
from havenline.outbox.models import OutboxEntry

SENDER_PARAMETERS = ("user_id", "client_id")
ALERT_PARAMETERS = (
    *("id", "thread_id", "kind", "state", "note"),
    *("lat", "lng", "accuracy_m", "position_recorded_at", "stay_city", "stay_country_code"),
    *("created_at", "received_at", "cancelled_at", "closed_at", "next_escalation_at"),
)
OUTBOX_PARAMETERS = ("queue", "task_name", "payload", "expires_at")


def bind_columns(model: type[Base], names: tuple[str, ...]) -> dict[str, BindParameter[Any]]:
    return {name: bindparam(name, type_=model.__table__.columns[name].type) for name in names}


def build_dependent_insert(model: type[Base], **columns: ColumnElement[Any]) -> CTE:
    return insert(model).from_select(list(columns), select(*columns.values())).cte()


def build_insert_statement(sender: Select[UUID, UUID]) -> Select[Any]:
    """`sender` selects the alert's `user_id` and `client_id`. Without a row, nothing is stored."""
    values = bind_columns(EmergencyAlert, ALERT_PARAMETERS)
    new_alert = (
        insert(EmergencyAlert)
        .from_select([*SENDER_PARAMETERS, *values], sender.add_columns(*values.values()))
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(*(EmergencyAlert.__table__.columns[name] for name in AlertRead.model_fields))
        .cte()
    )
    new_thread = build_dependent_insert(
        Thread,
        id=new_alert.c.thread_id,
        user_id=new_alert.c.user_id,
        client_id=new_alert.c.client_id,
        kind=literal(ThreadKind.ALERT, Thread.kind.type),
        created_at=new_alert.c.received_at,
    )
    timeline_events = build_dependent_insert(
        AlertEvent,
        alert_id=new_alert.c.id,
        type=func.unnest(bindparam("event_types", type_=ARRAY(AlertEvent.type.type))),
        occurred_at=new_alert.c.received_at,
    )
    staff_notice = build_dependent_insert(
        OutboxEntry,
        **bind_columns(OutboxEntry, OUTBOX_PARAMETERS),
        created_at=new_alert.c.received_at,
        next_attempt_at=new_alert.c.received_at,
    )
    return select(new_alert).add_cte(new_thread, timeline_events, staff_notice)


INSERT_USER_ALERT = build_insert_statement(
    select(*bind_columns(EmergencyAlert, SENDER_PARAMETERS).values())
)
INSERT_SESSION_ALERT = build_insert_statement(AUTHORIZED_USER_QUERY)
