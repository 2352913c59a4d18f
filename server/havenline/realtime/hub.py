"""The sockets that are connected to this process."""

import asyncio
from collections import defaultdict
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from uuid import UUID

from havenline.accounts.sessions import Traveller
from havenline.staff.models import StaffMember

MAX_QUEUED_FRAME_COUNT = 2000

Principal = Traveller | StaffMember


class Subscriber:
    """One socket's bounded queue, so that a client that stops reading delays no other."""

    def __init__(self, principal: Principal) -> None:
        self.principal = principal
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
        self.close_request: asyncio.Future[None] = asyncio.get_running_loop().create_future()

    def enqueue_frame(self, frame: str) -> None:
        try:
            self.frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.request_close()

    def request_close(self) -> None:
        """Close the socket. The client reconnects, authenticates again and catches up."""
        if not self.close_request.done():
            self.close_request.set_result(None)


def get_access_ids(principal: Principal) -> set[UUID]:
    """Return the ids of the rows on which the access of `principal` depends."""
    if isinstance(principal, Traveller):
        return {principal.session_id, principal.user_id, principal.client_id}
    return {principal.id}


class Hub:
    def __init__(self) -> None:
        self.travellers: defaultdict[UUID, set[Subscriber]] = defaultdict(set)
        self.staff: dict[Subscriber, StaffMember] = {}

    @contextmanager
    def register_subscriber(self, principal: Principal) -> Iterator[Subscriber]:
        subscriber = Subscriber(principal)
        if isinstance(principal, Traveller):
            self.travellers[principal.user_id].add(subscriber)
        else:
            self.staff[subscriber] = principal
        try:
            yield subscriber
        finally:
            self.remove_subscriber(subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        if isinstance(subscriber.principal, Traveller):
            user_id = subscriber.principal.user_id
            self.travellers[user_id].remove(subscriber)
            if not self.travellers[user_id]:
                del self.travellers[user_id]
        else:
            del self.staff[subscriber]

    def list_subscribers(self) -> list[Subscriber]:
        return [*self.staff, *(entry for group in self.travellers.values() for entry in group)]

    def publish_to_traveller(self, user_id: UUID, frame: str) -> None:
        for subscriber in self.travellers.get(user_id, ()):
            subscriber.enqueue_frame(frame)

    def publish_to_staff(self, client_ids: Collection[UUID], frame: str) -> list[StaffMember]:
        """Send `frame` to the clients' officers and all operators, and return the recipients."""
        recipients = []
        for subscriber, staff in self.staff.items():
            if staff.client_id is None or staff.client_id in client_ids:
                subscriber.enqueue_frame(frame)
                recipients.append(staff)
        return recipients

    def close_revoked_sockets(self, revoked_ids: Collection[UUID]) -> None:
        for subscriber in self.list_subscribers():
            if not get_access_ids(subscriber.principal).isdisjoint(revoked_ids):
                subscriber.request_close()

    def close_all_sockets(self) -> None:
        for subscriber in self.list_subscribers():
            subscriber.request_close()
