from fastapi import APIRouter
from fastapi.responses import PlainTextResponse
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4, generate_latest

from havenline.core.dependencies import Database
from havenline.metrics.service import collect_metrics
from havenline.staff.dependencies import CurrentStaff

router = APIRouter(prefix="/staff/metrics", tags=["staff"])


@router.get("", response_class=PlainTextResponse)
async def get_metrics(staff: CurrentStaff, db: Database) -> PlainTextResponse:
    """Prometheus text format. An officer gets the alert gauges of their own client only."""
    registry = await collect_metrics(db, staff)
    return PlainTextResponse(generate_latest(registry), media_type=CONTENT_TYPE_PLAIN_0_0_4)
