"""Fictional services of a client."""

from sqlalchemy.ext.asyncio import AsyncSession

from havenline.clients.models import ClientCompany
from havenline.service_items.models import ServiceActionType, ServiceCategory, ServiceItem
from havenline.service_items.schemas import ServiceItemWrite

SAMPLE_SERVICES = [
    ServiceItemWrite(
        title="Doctor by phone",
        description="Speak to a doctor in English or German, day and night.",
        action_type=ServiceActionType.CALL,
        action_value="+44 20 7946 0321",
        category=ServiceCategory.MEDICAL,
        sort_order=1,
    ),
    ServiceItemWrite(
        title="Vetted drivers",
        description="Book an airport transfer or a driver for the day.",
        action_type=ServiceActionType.LINK,
        action_value="https://drivers.northwind.example/book",
        category=ServiceCategory.TRANSPORT,
        sort_order=2,
    ),
    ServiceItemWrite(
        title="Travel insurance",
        description="Your policy number and what to show at a hospital.",
        action_type=ServiceActionType.INFO,
        action_value=(
            "Policy number: NW-4471-2093\n\n"
            "At a hospital, show this number and your passport. Call the hotline before you pay "
            "for treatment, so that it can send the hospital a guarantee of payment.\n\n"
            "Keep every receipt and hand it in within 60 days."
        ),
        category=ServiceCategory.INSURANCE,
        sort_order=3,
    ),
]


async def seed_service_items(db: AsyncSession, client: ClientCompany) -> None:
    db.add_all(ServiceItem(**dict(sample), client_id=client.id) for sample in SAMPLE_SERVICES)
