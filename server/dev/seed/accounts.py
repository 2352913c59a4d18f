"""Sample clients with their staff and travellers. Phone numbers are from fictional ranges."""

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.places import seed_company_places
from dev.seed.service_items import seed_service_items
from dev.seed.stays import seed_stays
from havenline.accounts.models import User
from havenline.clients.models import ClientCompany, FeatureFlag
from havenline.staff.models import StaffRole
from havenline.staff.schemas import StaffCreate
from havenline.staff.service import create_staff

OPERATOR_TOKEN = "dev-operator"


class SampleTraveller(BaseModel):
    name: str
    home_country: str
    emergency_contact_name: str
    has_stays: bool


class SampleClient(BaseModel):
    name: str
    domain: str
    officer_name: str
    sms_number: str | None
    has_extras: bool
    travellers: list[SampleTraveller]

    def get_email(self, traveller: SampleTraveller) -> str:
        return format_email(traveller.name, self.domain)


NORTHWIND = SampleClient(
    name="Northwind Energy",
    domain="northwind.example",
    officer_name="Daniel Okafor",
    sms_number="+447700900900",
    has_extras=True,
    travellers=[
        SampleTraveller(
            name="Maya Lindqvist",
            home_country="SE",
            emergency_contact_name="Erik Lindqvist",
            has_stays=True,
        ),
        SampleTraveller(
            name="Tomas Reyes",
            home_country="ES",
            emergency_contact_name="Ana Reyes",
            has_stays=True,
        ),
    ],
)
ALDERLEY = SampleClient(
    name="Alderley Logistics",
    domain="alderley.example",
    officer_name="Ines Varga",
    sms_number=None,
    has_extras=False,
    travellers=[
        SampleTraveller(
            name="Jonas Weber",
            home_country="DE",
            emergency_contact_name="Lena Weber",
            has_stays=False,
        )
    ],
)
SAMPLE_CLIENTS = [NORTHWIND, ALDERLEY]


def format_email(name: str, domain: str) -> str:
    return f"{name.split()[0].lower()}@{domain}"


def get_officer_token(domain: str) -> str:
    return f"dev-officer-{domain}"


async def seed_traveller(db: AsyncSession, client: ClientCompany, sample: SampleTraveller) -> User:
    user = User(
        client_id=client.id,
        email=format_email(sample.name, client.email_domains[0]),
        name=sample.name,
        mobile="+46701740612",
        home_country=sample.home_country,
        emergency_contact_name=sample.emergency_contact_name,
        emergency_contact_phone="+46701740634",
    )
    db.add(user)
    await db.flush()
    if sample.has_stays:
        await seed_stays(db, user)
    return user


async def seed_client(db: AsyncSession, sample: SampleClient) -> list[User]:
    client = ClientCompany(
        name=sample.name,
        email_domains=[sample.domain],
        hotline_number="+442079460000",
        sms_number=sample.sms_number,
        feature_flags=list(FeatureFlag) if sample.has_extras else [],
    )
    db.add(client)
    await db.flush()
    officer = StaffCreate(
        role=StaffRole.OFFICER,
        name=sample.officer_name,
        email=format_email(sample.officer_name, sample.domain),
        client_id=client.id,
    )
    await create_staff(db, officer, get_officer_token(sample.domain))
    if sample.has_extras:
        await seed_service_items(db, client)
        await seed_company_places(db, client)
    return [await seed_traveller(db, client, traveller) for traveller in sample.travellers]


async def seed_accounts(db: AsyncSession) -> None:
    operator = StaffCreate(
        role=StaffRole.OPERATOR, name="Priya Nair", email="priya@havenline.example"
    )
    await create_staff(db, operator, OPERATOR_TOKEN)
    for sample in SAMPLE_CLIENTS:
        await seed_client(db, sample)
