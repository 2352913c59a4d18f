from datetime import timedelta
from uuid import uuid4

from havenline.core.clock import get_current_time


def format_past_time(**duration):
    return (get_current_time() - timedelta(**duration)).isoformat()


def build_point(**overrides):
    defaults = {
        "id": str(uuid4()),
        "lat": -1.2921,
        "lng": 36.8219,
        "accuracyM": 12,
        "recordedAt": format_past_time(),
        "reason": "tracking",
    }
    return defaults | overrides


def build_change(is_enabled, **age):
    return {"id": str(uuid4()), "isEnabled": is_enabled, "changedAt": format_past_time(**age)}


async def set_tracking(traveller, is_enabled):
    response = await traveller.patch("/me", {"trackingEnabled": is_enabled})
    assert response.json()["trackingOptIn"] is is_enabled


async def upload_changes(traveller, *changes, **fields):
    response = await traveller.post("/locations/tracking-changes", {"changes": changes, **fields})
    assert response.status_code == 204, response.text


async def upload_points(traveller, *points, **fields):
    response = await traveller.post("/locations", {"points": points, **fields})
    assert response.status_code == 200, response.text
    return response.json()


async def share_point(traveller, **overrides):
    await set_tracking(traveller, True)
    point = build_point(**overrides)
    assert (await upload_points(traveller, point))["acceptedCount"] == 1
    return point


async def list_history(traveller, **params):
    return (await traveller.get("/locations", params=params)).json()["items"]


def list_ids(items):
    return [item["id"] for item in items]


def list_rejection_codes(result):
    return [rejection["code"] for rejection in result["rejections"]]
