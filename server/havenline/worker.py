"""The background worker: outbox delivery and periodic jobs."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from datetime import UTC, timedelta
from functools import partial

import httpx2
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from havenline.alerts.notices import FAN_OUT_TASK
from havenline.core.clock import get_current_time
from havenline.core.database import open_database
from havenline.core.scheduling import JobContext
from havenline.core.settings import Settings
from havenline.jobs import OUTBOX_TASKS, PERIODIC_JOBS
from havenline.outbox.channels import Channels
from havenline.outbox.delivery import OutboxConsumer
from havenline.outbox.models import OutboxQueue
from havenline.outbox.smtp import send_mail
from havenline.outbox.webhook import post_webhook

OUTBOX_POLL_INTERVAL = timedelta(milliseconds=500)
SHUTDOWN_TIMEOUT_SECONDS = 20
MAX_CONSUMER_COUNTS = {
    OutboxQueue.ALERT: 4,
    OutboxQueue.WARNING: 4,
    OutboxQueue.WEBHOOK: 3,
    OutboxQueue.INTERACTIVE: 2,
    OutboxQueue.BULK: 2,
}
# A consumer holds a connection while it sends, so the periodic jobs need connections of their own.
POOL_SIZE = sum(MAX_CONSUMER_COUNTS.values()) + 5


class JobRunner:
    """An APScheduler whose shutdown waits for running jobs instead of cancelling them."""

    def __init__(self) -> None:
        self.scheduler = AsyncIOScheduler(timezone=UTC)
        self.running_jobs: set[asyncio.Future[None]] = set()
        self.scheduler.start()

    def schedule_job(
        self,
        name: str,
        job: Callable[[], Awaitable[None]],
        interval: timedelta,
        max_instances: int = 1,
    ) -> None:
        self.scheduler.add_job(
            self.run_job,
            "interval",
            args=[job],
            name=name,
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
            max_instances=max_instances,
            misfire_grace_time=None,
        )

    async def run_job(self, job: Callable[[], Awaitable[None]]) -> None:
        future = asyncio.ensure_future(job())
        self.running_jobs.add(future)
        future.add_done_callback(self.running_jobs.discard)
        await future

    async def stop_jobs(self) -> None:
        self.scheduler.pause()
        if self.running_jobs:
            await asyncio.wait(self.running_jobs, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        self.scheduler.shutdown()


@asynccontextmanager
async def start_worker(settings: Settings) -> AsyncIterator[None]:
    # smtplib blocks one thread per consumer. The default executor has only cpu_count + 4 threads,
    # so alert mail would wait for a thread while the other queues are sending.
    asyncio.get_running_loop().set_default_executor(ThreadPoolExecutor(POOL_SIZE))
    async with (
        open_database(settings, POOL_SIZE) as session_factory,
        httpx2.AsyncClient() as http_client,
    ):
        channels = Channels(partial(send_mail, settings), partial(post_webhook, http_client))
        consumer = OutboxConsumer(session_factory, channels, OUTBOX_TASKS)
        context = JobContext(settings, session_factory, http_client)
        runner = JobRunner()
        for queue, consumer_count in MAX_CONSUMER_COUNTS.items():
            drain_queue = partial(consumer.drain_queue, queue)
            runner.schedule_job(f"drain_{queue}", drain_queue, OUTBOX_POLL_INTERVAL, consumer_count)
        # The fan-out creates an alert's webhook, so it must not wait behind a slow SMTP server.
        fan_out_notices = partial(consumer.drain_queue, FAN_OUT_TASK.queue, FAN_OUT_TASK.name)
        runner.schedule_job("fan_out_notices", fan_out_notices, OUTBOX_POLL_INTERVAL)
        for job in PERIODIC_JOBS:
            runner.schedule_job(job.name, partial(job.handler, context), job.interval)
        try:
            yield
        finally:
            consumer.is_stopping = True
            await runner.stop_jobs()
