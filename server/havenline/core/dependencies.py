"""Request-scoped dependencies."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.settings import Settings


async def open_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory.begin() as db:
        yield db


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


# scope="function" commits before the response is sent, so a 2xx status means the data is stored.
Database = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
AppSettings = Annotated[Settings, Depends(get_settings)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]
