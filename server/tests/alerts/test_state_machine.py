"""Random sequences of requests, each step sending one to three of them concurrently."""

import asyncio
from collections import Counter
from dataclasses import dataclass
from datetime import timedelta
from itertools import pairwise

import pytest
from hypothesis import HealthCheck, given, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from tests.support.alerts import (
    cancel_alert,
    get_alert_detail,
    raise_alert,
    reply_to_alert,
    resolve_alert,
)

ACTION_NAMES = ["wait", "resend", "report_safe", "reply", "cancel_late", "cancel", "resolve"]
FORWARD_TRANSITIONS = {
    ("sent", "acknowledged"),
    ("sent", "cancelled"),
    ("sent", "resolved"),
    ("acknowledged", "cancelled"),
    ("acknowledged", "resolved"),
}

ACTIONS = st.sampled_from(ACTION_NAMES)
CONCURRENT_STEPS = st.lists(st.lists(ACTIONS, min_size=1, max_size=3), min_size=2, max_size=5)
# Examples share the fixtures, and each raises its own alert.
PROPERTY_SETTINGS = hypothesis_settings(
    max_examples=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@dataclass
class AlertDriver:
    traveller: object
    officer: object
    worker: object
    clock: object

    async def perform_action(self, alert, action_name):
        match action_name:
            case "wait":
                self.clock.shift(timedelta(minutes=3))
                await self.worker.run_jobs()
                return
            case "resend":
                response = await self.traveller.post("/alerts", alert)
            case "report_safe":
                response = await self.traveller.post(f"/alerts/{alert['id']}/safe")
            case "reply":
                response = await reply_to_alert(self.officer, alert)
            case "cancel_late":
                response = await cancel_alert(self.traveller, alert, delay_seconds=61)
            case "cancel":
                response = await cancel_alert(self.traveller, alert)
            case "resolve":
                response = await resolve_alert(self.officer, alert)
        assert response.status_code in (200, 201, 409)

    async def run_steps(self, steps):
        """Return the alert as staff see it at the start and after each step."""
        alert = await raise_alert(self.traveller)
        versions = [await get_alert_detail(self.officer, alert)]
        for action_names in steps:
            await asyncio.gather(*(self.perform_action(alert, name) for name in action_names))
            versions.append(await get_alert_detail(self.officer, alert))
        return versions


@pytest.fixture
def driver(traveller, officer, worker, clock):
    return AlertDriver(traveller, officer, worker, clock)


def predict_state(action_names):
    for index, name in enumerate(action_names):
        if name == "resolve":
            return "resolved"
        if name == "cancel" and "wait" not in action_names[:index]:
            return "cancelled"
    return "acknowledged" if "reply" in action_names else "sent"


@seed(1)
@PROPERTY_SETTINGS
@given(action_names=st.lists(ACTIONS, min_size=1, max_size=6))
async def test_sequential_requests_give_the_state_of_the_model(driver, action_names):
    versions = await driver.run_steps([[name] for name in action_names])

    assert versions[-1]["state"] == predict_state(action_names)


@seed(2)
@PROPERTY_SETTINGS
@given(steps=CONCURRENT_STEPS)
async def test_state_never_moves_backwards(driver, steps):
    states = [version["state"] for version in await driver.run_steps(steps)]

    transitions = {(before, after) for before, after in pairwise(states) if before != after}
    assert transitions <= FORWARD_TRANSITIONS


@seed(3)
@PROPERTY_SETTINGS
@given(steps=CONCURRENT_STEPS)
async def test_timeline_has_each_event_once_and_none_after_the_close(driver, steps):
    *_, alert = await driver.run_steps([*steps, ["cancel", "resolve"]])

    event_types = [event["type"] for event in alert["timeline"] if event["type"] != "notified"]
    assert set(Counter(event_types).values()) == {1}
    assert event_types[-1] == alert["state"]
    assert not {"cancelled", "resolved"} <= set(event_types)
