from datetime import timedelta

import pytest
from prometheus_client.parser import text_string_to_metric_families

from tests.support.alerts import raise_alert, reply_to_alert

ALERT_AGE = ("havenline_oldest_unacknowledged_alert_age_seconds",)
OUTBOX_AGE = ("havenline_oldest_outbox_entry_age_seconds", "alert")


async def scrape_metrics(staff):
    """Return the values by (name, *label values)."""
    families = text_string_to_metric_families((await staff.get("/staff/metrics")).text)
    return {
        (sample.name, *sample.labels.values()): sample.value
        for family in families
        for sample in family.samples
    }


@pytest.fixture
async def hour_old_alert(traveller, clock):
    alert = await raise_alert(traveller)
    clock.shift(timedelta(hours=1))
    return alert


@pytest.mark.parametrize("metric", [ALERT_AGE, OUTBOX_AGE])
async def test_age_is_that_of_the_oldest_row(hour_old_alert, traveller, operator, metric):
    await raise_alert(traveller)

    assert (await scrape_metrics(operator))[metric] == pytest.approx(3600, abs=60)


async def test_acknowledged_alert_has_no_age(hour_old_alert, officer):
    await reply_to_alert(officer, hour_old_alert)

    assert (await scrape_metrics(officer))[ALERT_AGE] == 0


async def test_delivered_outbox_has_no_age(hour_old_alert, operator, worker):
    await worker.run_jobs()

    assert (await scrape_metrics(operator))[OUTBOX_AGE] == 0


async def test_officer_gets_the_alerts_of_their_client(hour_old_alert, officer):
    assert (await scrape_metrics(officer))["havenline_open_alerts", "sent"] == 1


async def test_officer_gets_no_metric_of_another_client(hour_old_alert, other_officer):
    assert set((await scrape_metrics(other_officer)).values()) == {0}
