import hmac

import httpx2
import pytest

from havenline.outbox.channels import PermanentDeliveryError, TemporaryDeliveryError, WebhookRequest
from havenline.outbox.webhook import post_webhook

WEBHOOK = WebhookRequest("https://console.invalid/alerts", "a-webhook-secret", b'{"event":"x"}')


async def post_to_receiver(status_code):
    requests = []

    def handle_request(request):
        requests.append(request)
        return httpx2.Response(status_code)

    async with httpx2.AsyncClient(transport=httpx2.MockTransport(handle_request)) as http_client:
        await post_webhook(http_client, WEBHOOK)
    return requests[0]


async def test_signature_covers_the_timestamp_and_body():
    request = await post_to_receiver(200)

    fields = dict(part.split("=") for part in request.headers["Havenline-Signature"].split(","))
    signed_bytes = fields["t"].encode() + b"." + request.content
    assert fields["v1"] == hmac.new(b"a-webhook-secret", signed_bytes, "sha256").hexdigest()


@pytest.mark.parametrize("status_code", [302, 404, 429, 500])
async def test_unsuccessful_status_is_a_temporary_failure(status_code):
    with pytest.raises(TemporaryDeliveryError):
        await post_to_receiver(status_code)


async def test_status_410_is_a_permanent_failure():
    with pytest.raises(PermanentDeliveryError):
        await post_to_receiver(410)
