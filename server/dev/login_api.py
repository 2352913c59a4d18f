"""Issues real sessions for seeded travellers. It has its own port, apart from the product API."""

from typing import Any
from uuid import uuid4

from fastapi import APIRouter, FastAPI
from fastapi.middleware.trustedhost import TrustedHostMiddleware
from sqlalchemy import select

from dev.seed.accounts import (
    NORTHWIND,
    OPERATOR_TOKEN,
    SAMPLE_CLIENTS,
    get_officer_token,
    seed_client,
    seed_traveller,
)
from havenline.accounts.models import User
from havenline.accounts.schemas import SessionRead
from havenline.accounts.sessions import create_session
from havenline.clients.models import ClientCompany
from havenline.core.database import SessionFactory
from havenline.core.dependencies import AppSettings, Database
from havenline.core.error_handlers import register_error_handlers
from havenline.core.errors import NotFoundError
from havenline.core.settings import Settings

router = APIRouter()


@router.get("/logins")
async def list_logins() -> dict[str, Any]:
    officers = [
        {
            "name": client.officer_name,
            "clientName": client.name,
            "token": get_officer_token(client.domain),
        }
        for client in SAMPLE_CLIENTS
    ]
    return {
        "travellers": [
            {
                "name": traveller.name,
                "email": client.get_email(traveller),
                "clientName": client.name,
            }
            for client in SAMPLE_CLIENTS
            for traveller in client.travellers
        ],
        "staff": [*officers, {"name": "Operator", "clientName": None, "token": OPERATOR_TOKEN}],
    }


@router.post("/logins/{email}")
async def create_login_session(email: str, db: Database, settings: AppSettings) -> SessionRead:
    """Sign in as a sample traveller, who is seeded again if they unregistered."""
    for sample in SAMPLE_CLIENTS:
        for traveller in sample.travellers:
            if sample.get_email(traveller) != email:
                continue
            user = await db.scalar(select(User).where(User.email == email))
            if user is None:
                clients = await db.scalars(
                    select(ClientCompany).filter_by(email_domains=[sample.domain])
                )
                user = await seed_traveller(db, clients.one(), traveller)
            return await create_session(db, settings, user)
    raise NotFoundError("Test login", email)


@router.post("/scenarios")
async def create_scenario(db: Database, settings: AppSettings) -> dict[str, Any]:
    """Copy the first sample client under a new domain, so that end-to-end tests share no rows."""
    sample = NORTHWIND.model_copy(update={"domain": f"northwind-{uuid4().hex[:6]}.example"})
    [user, *_colleagues] = await seed_client(db, sample)
    return {
        "session": await create_session(db, settings, user),
        "databaseUrl": str(settings.database_url),
        "emailDomain": sample.domain,
        "officerToken": get_officer_token(sample.domain),
        "operatorToken": OPERATOR_TOKEN,
    }


def create_login_api(settings: Settings, session_factory: SessionFactory) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.settings = settings
    app.state.session_factory = session_factory
    app.add_middleware(TrustedHostMiddleware, allowed_hosts=["127.0.0.1", "localhost"])
    register_error_handlers(app)
    app.include_router(router)
    return app
