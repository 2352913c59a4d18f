"""Runs real `havenline run-worker` processes. There is no staff member, so they send no mail."""

from benchmarks.support.processes import WorkerProcess, build_environment
from benchmarks.support.waiting import wait_until
from havenline.alerts.models import EmergencyAlert
from havenline.check_in_timers.models import CheckInTimer
from tests.support.check_in_timers import start_timer


async def make_timers_overdue(database):
    await database.execute_sql("UPDATE check_in_timers SET due_at = now()")


async def wait_until_timers_expire(database):
    async def are_all_timers_expired():
        return not await database.list_rows(CheckInTimer, state="running")

    await wait_until(are_all_timers_expired)


async def test_two_workers_raise_one_alert_per_timer(factory, client_company, database, settings):
    timer_count = 30
    for _index in range(timer_count):
        await start_timer(await factory.create_traveller(client_company))
    environment = build_environment(settings)

    async with WorkerProcess(environment), WorkerProcess(environment):
        await make_timers_overdue(database)
        await wait_until_timers_expire(database)

        assert len(await database.list_rows(EmergencyAlert)) == timer_count


async def test_deadline_that_passes_during_a_restart_raises_one_alert(
    traveller, database, settings
):
    await start_timer(traveller)

    async with WorkerProcess(build_environment(settings)) as worker_process:
        await worker_process.kill()
        await make_timers_overdue(database)
        await worker_process.start()
        await wait_until_timers_expire(database)

        assert len(await database.list_rows(EmergencyAlert)) == 1
