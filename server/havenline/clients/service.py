from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from havenline.clients.models import ClientCompany
from havenline.clients.schemas import ClientCreate, ClientUpdate
from havenline.core.errors import ApiError, NotFoundError


async def get_client(db: AsyncSession, client_id: UUID) -> ClientCompany:
    client = await db.get(ClientCompany, client_id)
    if client is None:
        raise NotFoundError("Client", client_id)
    return client


async def create_client(db: AsyncSession, values: ClientCreate) -> ClientCompany:
    client = ClientCompany(**values.model_dump(by_alias=False))
    db.add(client)
    await db.flush()
    return client


async def update_client(db: AsyncSession, client_id: UUID, changes: ClientUpdate) -> ClientCompany:
    client = await get_client(db, client_id)
    for name, value in changes.model_dump(mode="json", by_alias=False, exclude_unset=True).items():
        setattr(client, name, value)
    flags = {*client.feature_flags, *changes.enabled_features} - {*changes.disabled_features}
    client.feature_flags = sorted(flags)
    if client.webhook_url and not client.webhook_secret:
        raise ApiError(422, "validation_error", "A webhook URL requires a webhook secret.")
    return client
