import asyncio

import pytest
from sqlalchemy.exc import DBAPIError

from havenline.accounts.sessions import ClientInactiveError
from havenline.alerts.models import AlertEvent, EmergencyAlert
from havenline.alerts.receiver import AlertReceiver
from havenline.alerts.schemas import AlertCreate, AlertRead
from havenline.core.database import open_engine
from havenline.messages.models import Thread
from havenline.outbox.models import OutboxEntry
from tests.support.alerts import build_alert_request


@pytest.fixture
async def receiver(settings):
    async with open_engine(settings, 1, "AUTOCOMMIT") as engine:
        yield AlertReceiver(engine, settings)


@pytest.fixture
async def other_traveller(factory):
    return await factory.create_traveller(await factory.create_client())


def build_values(**overrides):
    return AlertCreate(**build_alert_request(**overrides))


async def receive_together(receiver, *requests):
    calls = (receiver.receive_alert(traveller.token, values) for traveller, values in requests)
    return await asyncio.gather(*calls, return_exceptions=True)


async def test_simultaneous_alerts_share_one_transaction(receiver, traveller, database):
    await receive_together(receiver, (traveller, build_values()), (traveller, build_values()))

    counts = await database.execute_sql("SELECT count(*) FROM emergency_alerts GROUP BY xmin::text")
    assert counts.scalars().all() == [2]


async def test_each_traveller_gets_their_own_alert(receiver, traveller, other_traveller):
    alerts = await receive_together(
        receiver, (traveller, build_values(lat=1)), (other_traveller, build_values(lat=2))
    )

    assert [(alert.user_id, alert.client_id, alert.lat) for alert in alerts] == [
        (traveller.account.id, traveller.account.client_id, 1),
        (other_traveller.account.id, other_traveller.account.client_id, 2),
    ]


async def test_id_repeated_in_a_batch_is_stored_once(receiver, traveller, database):
    values = build_values()

    await receive_together(receiver, (traveller, values), (traveller, values))

    models = (EmergencyAlert, Thread, AlertEvent, OutboxEntry)
    assert [len(await database.list_rows(model)) for model in models] == [1, 1, 1, 1]


async def test_id_of_two_travellers_is_confirmed_to_one(receiver, traveller, other_traveller):
    values = build_values()

    results = await receive_together(receiver, (traveller, values), (other_traveller, values))

    errors = [result for result in results if not isinstance(result, AlertRead)]
    assert [error.code for error in errors] == ["id_conflict"]


async def test_refused_sender_affects_no_other_alert(
    receiver, traveller, other_traveller, database
):
    await database.execute_sql(
        "UPDATE client_companies SET active = false WHERE id = :id",
        id=other_traveller.account.client_id,
    )

    results = await receive_together(
        receiver, (other_traveller, build_values()), (traveller, build_values())
    )

    assert list(map(type, results)) == [ClientInactiveError, AlertRead]


async def test_value_that_postgresql_refuses_affects_no_other_alert(receiver, traveller):
    invalid_values = build_values().model_copy(update={"note": "\x00"})

    error, alert = await receive_together(
        receiver, (traveller, invalid_values), (traveller, build_values())
    )

    assert isinstance(error, DBAPIError)
    assert alert.state == "sent"
