"""Health check for load balancers and the app's reachability probe."""

from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from havenline.core.dependencies import Database
from havenline.core.errors import ApiError
from havenline.core.schemas import ApiModel
from havenline.migrations.runner import has_pending_migrations

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(db: Database, request: Request) -> Health:
    await db.execute(select(1))
    # A process that started during an outage could not check this.
    if not request.app.state.is_schema_checked and await has_pending_migrations(db):
        raise ApiError(503, "service_unavailable", "The database schema is outdated.")
    request.app.state.is_schema_checked = True
    return Health()
