import sys

import psutil
import pytest

from benchmarks.support.waiting import wait_until
from tests.support.alerts import raise_alert

# 20 MB, which exceeds the kernel's socket buffers.
INSERT_LARGE_MESSAGES = """
    INSERT INTO messages (thread_id, sender_role, body)
    SELECT id, 'system', repeat('a', 500000) FROM threads, generate_series(1, 40)
"""


def is_connected(client_address):
    return any(entry.raddr == client_address for entry in psutil.Process().net_connections("tcp"))


@pytest.mark.skipif(sys.platform != "linux", reason="TCP_USER_TIMEOUT exists on Linux only")
async def test_socket_that_stops_reading_is_disconnected(traveller, database, monkeypatch):
    monkeypatch.setattr("havenline.core.http_protocol.UNREAD_DATA_TIMEOUT_MS", 500)
    await raise_alert(traveller)
    async with traveller.open_authenticated_socket("/realtime") as socket:
        socket.connection.transport.pause_reading()
        assert is_connected(socket.connection.local_address)

        await database.execute_sql(INSERT_LARGE_MESSAGES)

        await wait_until(lambda: not is_connected(socket.connection.local_address), 20)
        socket.connection.transport.abort()
