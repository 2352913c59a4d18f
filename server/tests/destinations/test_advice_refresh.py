import asyncio
from datetime import timedelta

import httpx2
import pytest

from tests.support.api import get_error
from tests.support.destinations import build_advice, build_govuk_advice

BASE_URL = "https://advice.invalid/api/"


def raise_timeout():
    raise httpx2.ReadTimeout("The read timed out.")


FAILED_RESPONSES = {
    "server error": lambda: httpx2.Response(503),
    "HTML page": lambda: httpx2.Response(200, text="<html>Maintenance</html>"),
    "no parts": lambda: httpx2.Response(200, json=build_govuk_advice({"parts": []})),
    "oversized body": lambda: httpx2.Response(200, content=b" " * 9_000_000),
    "timeout": raise_timeout,
}


class FakePublisher:
    def __init__(self):
        self.requested_urls = []
        self.create_response = lambda: httpx2.Response(200, json=build_govuk_advice())

    def handle_request(self, request):
        self.requested_urls.append(str(request.url))
        return self.create_response()


@pytest.fixture
async def publisher(worker, operator):
    """Kenya has a slug and a fresh copy whose only part is titled Health."""
    publisher = FakePublisher()
    worker.settings = worker.settings.model_copy(update={"official_advice_base_url": BASE_URL})
    worker.handle_http_request = publisher.handle_request
    await operator.put("/staff/countries/KE/advice", build_advice())
    await operator.put("/staff/advice-sources/KE", {"slug": "kenya"})
    return publisher


async def get_part_title(operator):
    return (await operator.get("/staff/countries/KE/advice")).json()["parts"][0]["title"]


async def test_copy_older_than_24_hours_is_replaced(publisher, worker, operator, clock):
    clock.shift(timedelta(hours=25))

    await worker.run_jobs()

    assert await get_part_title(operator) == "Safety"


async def test_fresh_copy_is_not_requested(publisher, worker, clock):
    clock.shift(timedelta(hours=23))

    await worker.run_jobs()

    assert publisher.requested_urls == []


async def test_nothing_is_requested_without_a_base_url(publisher, worker, settings, clock):
    worker.settings = settings
    clock.shift(timedelta(hours=25))

    await worker.run_jobs()

    assert publisher.requested_urls == []


async def test_source_without_a_copy_is_requested_at_once(publisher, worker, cli):
    await cli.run_command("set-advice-source", "--country", "UG", "--slug", "uganda")

    await worker.run_jobs()

    assert publisher.requested_urls == [f"{BASE_URL}uganda"]


async def test_concurrent_workers_request_a_country_once(publisher, worker, clock):
    clock.shift(timedelta(hours=25))

    await asyncio.gather(worker.run_jobs(), worker.run_jobs())

    assert publisher.requested_urls == [f"{BASE_URL}kenya"]


@pytest.mark.parametrize("failure", FAILED_RESPONSES)
async def test_failure_keeps_the_last_good_copy(publisher, worker, operator, clock, failure):
    publisher.create_response = FAILED_RESPONSES[failure]
    clock.shift(timedelta(hours=25))

    await worker.run_jobs()

    assert await get_part_title(operator) == "Health"
    assert "kenya" in (await operator.get("/staff/advice-sources")).json()["items"][0]["lastError"]


@pytest.mark.parametrize(("delay_minutes", "request_count"), [(59, 1), (61, 2)])
async def test_failure_is_retried_after_an_hour(
    publisher, worker, clock, delay_minutes, request_count
):
    publisher.create_response = raise_timeout
    clock.shift(timedelta(hours=25))
    await worker.run_jobs()
    clock.shift(timedelta(minutes=delay_minutes))

    await worker.run_jobs()

    assert len(publisher.requested_urls) == request_count


async def test_withdrawal_at_the_source_ends_the_advice(publisher, worker, operator, clock):
    document = build_govuk_advice(withdrawn_notice={"explanation": "Out of date"})
    publisher.create_response = lambda: httpx2.Response(200, json=document)
    clock.shift(timedelta(hours=25))

    await worker.run_jobs()

    assert get_error(await operator.get("/staff/countries/KE/advice")) == (404, "no_advice")


async def test_slug_with_a_path_is_refused(operator):
    response = await operator.put("/staff/advice-sources/KE", {"slug": "../kenya"})

    assert response.status_code == 422
