"""Posts signed webhook requests."""

import hmac

import httpx2

from havenline.core.clock import get_current_time
from havenline.outbox.channels import PermanentDeliveryError, TemporaryDeliveryError, WebhookRequest

WEBHOOK_TIMEOUT_SECONDS = 10


def sign_webhook(request: WebhookRequest) -> str:
    """Return `t=<unix time>,v1=<hex HMAC-SHA256 of "<unix time>.<body>">`."""
    timestamp = int(get_current_time().timestamp())
    digest = hmac.new(request.secret.encode(), b"%d.%b" % (timestamp, request.body), "sha256")
    return f"t={timestamp},v1={digest.hexdigest()}"


async def post_webhook(http_client: httpx2.AsyncClient, request: WebhookRequest) -> None:
    headers = {"Content-Type": "application/json", "Havenline-Signature": sign_webhook(request)}
    try:
        # Streaming leaves the response body unread, whatever its size.
        async with http_client.stream(
            "POST",
            request.url,
            content=request.body,
            headers=headers,
            timeout=WEBHOOK_TIMEOUT_SECONDS,
        ) as response:
            if response.status_code == httpx2.codes.GONE:
                raise PermanentDeliveryError("webhook answered with status 410")
            if not response.is_success:
                raise TemporaryDeliveryError(f"webhook answered with status {response.status_code}")
    except httpx2.HTTPError as error:
        raise TemporaryDeliveryError(f"webhook failed with {type(error).__name__}") from error
