from datetime import datetime

import pytest

from havenline.core.clock import get_current_time


@pytest.mark.parametrize("path", ["/health", "/alerts", "/unknown"])
async def test_response_carries_the_server_time(anonymous, path):
    response = await anonymous.get(path)

    server_time = datetime.fromisoformat(response.headers["X-Havenline-Time"])
    assert abs((get_current_time() - server_time).total_seconds()) < 60
