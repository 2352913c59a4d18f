from datetime import datetime, timedelta
from uuid import uuid4

from havenline.core.clock import get_current_time


def build_alert_request(**overrides):
    defaults = {
        "id": str(uuid4()),
        "createdAt": get_current_time().isoformat(),
        "lat": -1.2864,
        "lng": 36.8172,
    }
    return defaults | overrides


async def raise_alert(traveller, **overrides):
    response = await traveller.post("/alerts", build_alert_request(**overrides))
    assert response.status_code == 201, response.text
    return response.json()


async def cancel_alert(traveller, alert, delay_seconds=10):
    cancelled_at = datetime.fromisoformat(alert["createdAt"]) + timedelta(seconds=delay_seconds)
    return await traveller.post(
        f"/alerts/{alert['id']}/cancel", {"cancelledAt": cancelled_at.isoformat()}
    )


async def reply_to_alert(staff, alert, body="Stay inside."):
    return await staff.post(
        f"/staff/threads/{alert['threadId']}/messages", {"id": str(uuid4()), "body": body}
    )


async def resolve_alert(staff, alert):
    return await staff.post(f"/staff/alerts/{alert['id']}/resolve")


async def get_alert_detail(staff, alert):
    return (await staff.get(f"/staff/alerts/{alert['id']}")).json()


async def list_timeline_types(staff, alert):
    return [event["type"] for event in (await get_alert_detail(staff, alert))["timeline"]]
