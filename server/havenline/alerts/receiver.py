"""Authenticates and stores the alerts of POST /alerts.

PostgreSQL flushes transactions that NOTIFY to disk one at a time. Alerts that wait for a
connection therefore share one statement, so that the disk does not limit the rate of alerts.
"""

import asyncio
from contextlib import aclosing

from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine

from havenline.accounts.sessions import authenticate_traveller, decode_session_token
from havenline.alerts import intake
from havenline.alerts.insert_statement import INSERT_SESSION_ALERTS
from havenline.alerts.models import AlertKind
from havenline.alerts.schemas import AlertCreate, AlertRead
from havenline.core.database_errors import is_referenced_row_missing, is_value_invalid
from havenline.core.settings import Settings

MAX_BATCH_SIZE = 100


class AlertBatch:
    """Accepts records until it has a connection, so no alert waits for a batch to fill."""

    def __init__(self, engine: AsyncEngine) -> None:
        self.records: list[intake.AlertRecord] = []
        self.is_connecting = True
        self.insertion = asyncio.create_task(self.insert_records(engine))

    @property
    def is_open(self) -> bool:
        return self.is_connecting and len(self.records) < MAX_BATCH_SIZE

    async def insert_records(self, engine: AsyncEngine) -> list[AlertRead | None]:
        try:
            connection = await engine.connect()
        finally:
            self.is_connecting = False
        async with aclosing(connection):
            return await intake.insert_records(connection, INSERT_SESSION_ALERTS, self.records)

    async def store_record(self, record: intake.AlertRecord) -> AlertRead | None:
        """Return None if `record` was not stored, which an error in another record can cause."""
        index = len(self.records)
        self.records.append(record)
        try:
            # A cancelled request must not cancel the other alerts of its batch.
            return (await asyncio.shield(self.insertion))[index]
        except DBAPIError as error:
            is_record_error = is_value_invalid(error) or is_referenced_row_missing(error)
            if is_record_error and len(self.records) > 1:
                return None
            raise


class AlertReceiver:
    """`engine` is a pool for alerts only, so that no other request can make an alert wait."""

    def __init__(self, engine: AsyncEngine, settings: Settings) -> None:
        self.engine = engine
        self.settings = settings
        self.batch: AlertBatch | None = None

    async def receive_alert(self, token: str, values: AlertCreate) -> AlertRead:
        alert = await self.store_in_batch(token, values) if intake.has_location(values) else None
        return alert or await self.store_separately(token, values)

    async def store_in_batch(self, token: str, values: AlertCreate) -> AlertRead | None:
        session_id = decode_session_token(self.settings, token).session_id
        record = intake.build_record(values, AlertKind.EMERGENCY, session_id=session_id)
        if self.batch is None or not self.batch.is_open:
            self.batch = AlertBatch(self.engine)
        return await self.batch.store_record(record)

    async def store_separately(self, token: str, values: AlertCreate) -> AlertRead:
        """These steps add the traveller's stay, and raise the specific error of a refusal."""
        async with self.engine.connect() as connection:
            traveller = await authenticate_traveller(connection, self.settings, token)
            return await intake.raise_alert(
                connection, traveller.user_id, traveller.client_id, values
            )
