import pytest
from sqlalchemy import Integer, literal, select

from tests.support.api import get_error


async def test_each_response_has_its_own_request_id(anonymous):
    responses = [await anonymous.get(path) for path in ("/health", "/alerts", "/unknown")]

    assert len({response.headers["X-Request-Id"] for response in responses}) == 3


async def test_unexpected_exception_gives_a_json_error_without_its_message(traveller, monkeypatch):
    async def raise_runtime_error(*_arguments):
        raise RuntimeError("confidential")

    monkeypatch.setattr("havenline.alerts.service.list_alerts", raise_runtime_error)

    response = await traveller.get("/alerts")

    assert get_error(response) == (500, "internal_error")
    assert "confidential" not in response.text


@pytest.mark.parametrize(
    "value", [literal("\x00"), literal(2**40, Integer)], ids=["nul", "overflow"]
)
async def test_value_that_the_database_refuses_gives_422(traveller, monkeypatch, value):
    async def select_value(db, *_arguments):
        await db.execute(select(value))

    monkeypatch.setattr("havenline.alerts.service.list_alerts", select_value)

    assert get_error(await traveller.get("/alerts")) == (422, "validation_error")
