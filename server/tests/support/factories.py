from datetime import timedelta
from uuid import uuid4

from havenline.accounts.models import User
from havenline.accounts.sessions import create_session
from havenline.clients.models import ClientCompany
from havenline.core.clock import get_current_time
from havenline.staff.models import StaffMember, StaffRole
from havenline.staff.service import generate_api_token, hash_api_token
from havenline.stays.models import Stay
from tests.support.api import ApiClient


def generate_email(domain):
    return f"user-{uuid4().hex[:8]}@{domain}"


class Factory:
    """Keyword arguments override the default column values."""

    def __init__(self, settings, database, http_client):
        self.settings = settings
        self.database = database
        self.http_client = http_client

    async def create_client(self, **overrides):
        defaults = {
            "name": "Northwind Energy",
            "email_domains": ["northwind.example"],
            "hotline_number": "+442079460000",
        }
        return await self.database.insert_row(ClientCompany(**defaults | overrides))

    async def create_traveller(self, client, **overrides):
        defaults = {
            "client_id": client.id,
            "email": generate_email(client.email_domains[0]),
            "name": "Maya Lindqvist",
            "mobile": "+46701740612",
            "emergency_contact_name": "Erik Lindqvist",
            "emergency_contact_phone": "+46701740634",
        }
        async with self.database.session_factory.begin() as db:
            user = User(**defaults | overrides)
            db.add(user)
            await db.flush()
            session = await create_session(db, self.settings, user)
        return ApiClient(self.http_client, session.token, user)

    async def create_staff(self, **columns):
        token = generate_api_token()
        defaults = {"email": generate_email("staff.example"), "token_hash": hash_api_token(token)}
        staff = await self.database.insert_row(StaffMember(**defaults | columns))
        return ApiClient(self.http_client, token, staff)

    async def create_officer(self, client, **overrides):
        defaults = {"role": StaffRole.OFFICER, "client_id": client.id, "name": "Daniel Okafor"}
        return await self.create_staff(**defaults | overrides)

    async def create_operator(self, **overrides):
        defaults = {"role": StaffRole.OPERATOR, "name": "Priya Nair"}
        return await self.create_staff(**defaults | overrides)

    async def create_stay(self, traveller, **overrides):
        today = get_current_time().date()
        defaults = {
            "user_id": traveller.account.id,
            "country_code": "KE",
            "city": "Nairobi",
            "start_date": today - timedelta(days=2),
            "end_date": today + timedelta(days=2),
        }
        return await self.database.insert_row(Stay(**defaults | overrides))
