"""Health check for load balancers and the app's reachability probe."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from havenline.core.dependencies import Database
from havenline.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(db: Database) -> Health:
    await db.execute(select(1))
    return Health()
