import re
from uuid import uuid4

from tests.support.worker import get_mail_part

INVITED_EMAIL = "nora@northwind.example"


def find_in_mails(worker, recipient, pattern):
    """Return the matches of `pattern` in the mails to `recipient`, oldest first."""
    texts = [get_mail_part(mail) for mail in worker.mails if mail["To"] == recipient]
    return [match for text in texts for match in re.findall(pattern, text)]


async def invite_address(staff, worker, email=INVITED_EMAIL):
    """Return the code from the invitation mail."""
    await staff.post("/staff/invitations", {"emails": [email]})
    await worker.run_jobs()
    return find_in_mails(worker, email, r"havenline://register\?code=(\w+)")[-1]


def build_wrong_code(digits):
    return f"{(int(digits) + 1) % 10**6:06d}"


class AuthClient:
    """A signed-out phone at the IP address `source`."""

    def __init__(self, anonymous, worker, email, invitation_code=None, source="192.0.2.1"):
        self.anonymous = anonymous
        self.worker = worker
        self.headers = {"X-Forwarded-For": source}
        self.body = {"email": email, "invitationCode": invitation_code, "requesterId": str(uuid4())}

    async def resolve_invitation(self):
        code = self.body["invitationCode"]
        return await self.anonymous.post("/invitations/resolve", {"code": code})

    async def request_code(self, **overrides):
        body = self.body | overrides
        return await self.anonymous.post("/auth/email-code", body, headers=self.headers)

    async def list_mailed_codes(self):
        await self.worker.run_jobs()
        return find_in_mails(self.worker, self.body["email"], r"^(\d{6}) is your code")

    async def receive_code(self):
        response = await self.request_code()
        assert response.status_code == 202, response.text
        return (await self.list_mailed_codes())[-1]

    async def verify_code(self, digits):
        body = self.body | {"oneTimeCode": digits}
        return await self.anonymous.post("/auth/verify", body, headers=self.headers)

    async def start_session(self):
        response = await self.verify_code(await self.receive_code())
        assert response.status_code == 200, response.text
        return response.json()
