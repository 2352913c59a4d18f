"""Runs real `havenline run-worker` processes. There is no staff member, so they send no mail."""

import asyncio
import os
import sys
from pathlib import Path

import pytest

from havenline.alerts.models import EmergencyAlert
from havenline.check_in_timers.models import CheckInTimer
from tests.support.check_in_timers import start_timer
from tests.support.cli import build_environment

EXECUTABLE_PATH = Path(sys.executable).with_name("havenline")
WAIT_TIMEOUT_SECONDS = 60


@pytest.fixture
async def start_worker_process(settings, database):
    processes = []

    async def start_process():
        process = await asyncio.create_subprocess_exec(
            EXECUTABLE_PATH,
            "run-worker",
            env={"PATH": os.environ["PATH"], **build_environment(settings)},
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
        )
        processes.append(process)
        await asyncio.wait_for(process.stdout.readuntil(b"worker_started"), WAIT_TIMEOUT_SECONDS)
        return process

    yield start_process
    for process in processes:
        await kill_process(process)


async def kill_process(process):
    if process.returncode is None:
        process.kill()
    await process.communicate()


async def make_timers_overdue(database):
    await database.execute_sql("UPDATE check_in_timers SET due_at = now()")


async def wait_until_timers_expire(database):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        # Another process changes the rows, so there is no event to wait for.
        while await database.list_rows(CheckInTimer, state="running"):  # noqa: ASYNC110
            await asyncio.sleep(0.1)


async def test_two_workers_raise_one_alert_per_timer(
    factory, client_company, database, start_worker_process
):
    timer_count = 30
    for _index in range(timer_count):
        await start_timer(await factory.create_traveller(client_company))
    await asyncio.gather(start_worker_process(), start_worker_process())

    await make_timers_overdue(database)
    await wait_until_timers_expire(database)

    assert len(await database.list_rows(EmergencyAlert)) == timer_count


async def test_deadline_that_passes_during_a_restart_raises_one_alert(
    traveller, database, start_worker_process
):
    await start_timer(traveller)
    await kill_process(await start_worker_process())
    await make_timers_overdue(database)

    await start_worker_process()
    await wait_until_timers_expire(database)

    assert len(await database.list_rows(EmergencyAlert)) == 1
