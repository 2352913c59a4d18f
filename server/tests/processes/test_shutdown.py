import asyncio

from benchmarks.support.waiting import wait_until
from havenline.outbox.models import OutboxEntry
from tests.support.alerts import raise_alert
from tests.support.locks import lock_table


async def test_server_finishes_a_request_in_progress(server_process, remote_traveller, settings):
    async def is_port_closed():
        return not await server_process.is_ready()

    async with lock_table(settings, "emergency_alerts") as has_waiter:
        alert_task = asyncio.create_task(raise_alert(remote_traveller))
        await wait_until(has_waiter)

        exit_code_task = asyncio.create_task(server_process.stop())
        await wait_until(is_port_closed)

    assert ((await alert_task)["state"], await exit_code_task) == ("sent", 0)


async def test_server_closes_sockets_with_the_restart_code(server_process, remote_traveller):
    async with remote_traveller.open_authenticated_socket("/realtime") as socket:
        await server_process.stop()

        assert await socket.receive_close_code() == 1012


async def test_worker_finishes_a_mail_in_progress(
    worker_process, sink, traveller, officer, database
):
    confirmation = sink.confirmation_events[officer.account.email] = asyncio.Event()
    await raise_alert(traveller)
    await wait_until(lambda: sink.mails)

    exit_code_task = asyncio.create_task(worker_process.stop())
    await wait_until(lambda: "worker_stopping" in worker_process.read_log())
    confirmation.set()

    assert (await exit_code_task, await database.list_rows(OutboxEntry)) == (0, [])
