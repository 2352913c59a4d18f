import asyncio
import json
from codecs import BOM_UTF8
from contextlib import closing

import pytest

from havenline.core.request_limits import (
    MAX_BODY_BYTES,
    MAX_FRAME_BYTES,
    MAX_HEADER_BYTES,
    MAX_IMPORT_BODY_BYTES,
    MAX_STAFF_BODY_BYTES,
)
from tests.support.alerts import build_alert_request, raise_alert
from tests.support.api import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def encode_alert(byte_count=0):
    return json.dumps(build_alert_request()).encode().ljust(byte_count)


def encode_nested_alert(depth):
    """The alert's own object is the first level."""
    return (
        encode_alert()[:-1] + b', "extra": ' + b"[" * (depth - 1) + b"0" + b"]" * (depth - 1) + b"}"
    )


async def generate_chunks(body):
    for offset in range(0, len(body), 10_000):
        yield body[offset : offset + 10_000]


async def send_incomplete_request(caller, path, declared_byte_count, body=b""):
    """Return the status with which the server answers while the rest of the body is missing."""
    url = caller.http_client.base_url
    reader, writer = await asyncio.open_connection(url.host, url.port)
    with closing(writer):
        writer.write(
            f"POST {path} HTTP/1.1\r\nHost: {url.host}\r\nAuthorization: Bearer {caller.token}\r\n"
            f"Content-Length: {declared_byte_count}\r\n\r\n".encode()
            + body
        )
        status_line = await asyncio.wait_for(reader.readline(), 10)
    return int(status_line.split()[1])


@pytest.mark.parametrize("encode_body", [bytes, generate_chunks])
async def test_body_at_the_limit_is_accepted(traveller, encode_body):
    content = encode_body(encode_alert(MAX_BODY_BYTES))

    response = await traveller.post("/alerts", content=content, headers=JSON_HEADERS)

    assert response.status_code == 201


@pytest.mark.parametrize("encode_body", [bytes, generate_chunks])
async def test_body_over_the_limit_is_refused(traveller, encode_body):
    content = encode_body(encode_alert(MAX_BODY_BYTES + 1))

    response = await traveller.post("/alerts", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("path", "max_byte_count"),
    [
        ("/alerts", MAX_BODY_BYTES),
        ("/staff/invitations", MAX_STAFF_BODY_BYTES),
        ("/staff/invitations/import", MAX_IMPORT_BODY_BYTES),
    ],
)
async def test_declared_size_over_the_limit_is_refused_unread(officer, path, max_byte_count):
    assert await send_incomplete_request(officer, path, max_byte_count + 1) == 413


async def test_large_upload_without_a_staff_token_is_refused_at_the_default_limit(traveller):
    status_code = await send_incomplete_request(
        traveller, "/staff/invitations/import", MAX_IMPORT_BODY_BYTES, bytes(MAX_BODY_BYTES + 1)
    )

    assert status_code == 401


async def test_staff_can_exceed_the_default_limit(officer):
    content = json.dumps({"emails": ["maya@northwind.example"]}).ljust(2 * MAX_BODY_BYTES)

    response = await officer.post("/staff/invitations", content=content, headers=JSON_HEADERS)

    assert response.is_success


@pytest.mark.parametrize(("depth", "status_code"), [(200, 201), (201, 422), (100_000, 422)])
async def test_json_nesting_is_limited_to_200_levels(traveller, depth, status_code):
    content = encode_nested_alert(depth)

    response = await traveller.post("/alerts", content=content, headers=JSON_HEADERS)

    assert response.status_code == status_code


async def test_json_with_a_byte_order_mark_is_accepted(traveller):
    content = BOM_UTF8 + encode_alert()

    response = await traveller.post("/alerts", content=content, headers=JSON_HEADERS)

    assert response.status_code == 201


async def test_oversized_headers_are_refused(anonymous):
    response = await anonymous.get("/health", headers={"Cookie": "a" * MAX_HEADER_BYTES})

    assert get_error(response) == (431, "headers_too_large")


@pytest.mark.parametrize("path", ["/realtime", "/staff/realtime"])
async def test_oversized_frame_closes_the_socket(anonymous, path):
    async with anonymous.connect_socket(path) as socket:
        await socket.connection.send("a" * (MAX_FRAME_BYTES + 1))

        assert await socket.receive_close_code() == 1009


async def test_no_rate_limit_refuses_an_alert(traveller):
    alerts = await asyncio.gather(*(raise_alert(traveller) for _ in range(100)))

    assert {alert["state"] for alert in alerts} == {"sent"}
