import httpx2

from havenline.core.scheduling import JobContext
from havenline.jobs import OUTBOX_TASKS, PERIODIC_JOBS
from havenline.outbox.channels import Channels
from havenline.outbox.delivery import OutboxConsumer
from havenline.outbox.models import OutboxQueue


class Worker:
    """Runs the worker's real jobs on demand, with fake mail, webhook and HTTP channels."""

    def __init__(self, settings, session_factory):
        self.settings = settings
        self.session_factory = session_factory
        self.mails = []
        self.webhooks = []
        self.mail_error = None
        self.webhook_error = None
        self.handle_http_request = lambda _request: httpx2.Response(404)

    async def send_mail(self, mail):
        if self.mail_error:
            raise self.mail_error
        self.mails.append(mail)

    async def post_webhook(self, request):
        if self.webhook_error:
            raise self.webhook_error
        self.webhooks.append(request)

    async def run_jobs(self):
        """Run each periodic job once, then deliver every due outbox entry."""
        transport = httpx2.MockTransport(self.handle_http_request)
        async with httpx2.AsyncClient(transport=transport) as http_client:
            for job in PERIODIC_JOBS:
                await job.handler(JobContext(self.settings, self.session_factory, http_client))
        channels = Channels(self.send_mail, self.post_webhook)
        consumer = OutboxConsumer(self.session_factory, channels, OUTBOX_TASKS)
        for queue in OutboxQueue:
            await consumer.drain_queue(queue)

    def list_subjects(self, recipient):
        return [mail["Subject"] for mail in self.mails if mail["To"] == recipient.account.email]


def get_mail_part(mail, subtype="plain"):
    return mail.get_body((subtype,)).get_content()
