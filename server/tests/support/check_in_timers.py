from datetime import timedelta
from uuid import uuid4

from havenline.core.clock import get_current_time

TIMER_DURATION = timedelta(minutes=30)
TIMER_NOTE = "Taxi to the airport"


def build_timer_request(**overrides):
    defaults = {
        "id": str(uuid4()),
        "dueAt": (get_current_time() + TIMER_DURATION).isoformat(),
        "note": TIMER_NOTE,
    }
    return defaults | overrides


async def start_timer(traveller, **overrides):
    response = await traveller.post("/check-in-timers", build_timer_request(**overrides))
    assert response.status_code == 201, response.text
    return response.json()


async def send_check_in(traveller, timer):
    return await traveller.post(f"/check-in-timers/{timer['id']}/check-in")


async def list_open_timers(traveller):
    return (await traveller.get("/check-in-timers")).json()["items"]


async def disable_features(database):
    await database.execute_sql("UPDATE client_companies SET feature_flags = '{}'")
