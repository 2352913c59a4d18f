from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.sessions import Traveller
from havenline.alerts.intake import raise_alert
from havenline.alerts.schemas import AlertCreate
from havenline.self_test.schemas import SelfTestReceipt


async def simulate_alert(
    db: AsyncSession, traveller: Traveller, values: AlertCreate
) -> SelfTestReceipt:
    """Run the real intake and roll it back, which also discards its outbox entry and NOTIFY."""
    # A new id, because a real alert with the same id would wait for this transaction.
    test_values = values.model_copy(update={"id": uuid4()})
    connection = await db.connection()
    async with connection.begin_nested() as savepoint:
        alert = await raise_alert(connection, traveller.user_id, traveller.client_id, test_values)
        await savepoint.rollback()
    return SelfTestReceipt(id=values.id, received_at=alert.received_at)
