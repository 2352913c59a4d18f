from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from havenline.accounts.sessions import Traveller, authenticate_traveller
from havenline.core.dependencies import AppSettings, BearerCredentials, Database


async def get_current_traveller(
    bearer: BearerCredentials, db: Database, settings: AppSettings
) -> Traveller:
    return await authenticate_traveller(db, settings, bearer.credentials)


CurrentTraveller = Annotated[Traveller, Depends(get_current_traveller)]


async def get_request_source(request: Request) -> str:
    """Return the caller's IP address, or for IPv6 the /64 network that one subscriber controls."""
    host = request.client.host if request.client else "unknown"
    with suppress(ValueError):
        address = IPv6Address(host)
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host


RequestSource = Annotated[str, Depends(get_request_source)]
