import asyncio

from benchmarks.support.waiting import wait_until
from havenline.core.database import REQUEST_POOL_SIZE
from havenline.realtime import connection, router
from havenline.staff.service import authenticate_staff
from tests.support.alerts import raise_alert, reply_to_alert
from tests.support.locks import count_blocked_sessions, lock_table


async def test_officer_socket_announces_a_new_alert(traveller, officer):
    async with officer.open_authenticated_socket("/staff/realtime") as socket:
        alert = await raise_alert(traveller)

        assert await socket.receive_event("alert:state") == alert


async def test_officer_socket_gets_no_alert_of_another_client(traveller, officer, factory):
    other_traveller = await factory.create_traveller(await factory.create_client())
    async with officer.open_authenticated_socket("/staff/realtime") as socket:
        await raise_alert(other_traveller)
        own_alert = await raise_alert(traveller)

        assert (await socket.receive_event("alert:state"))["id"] == own_alert["id"]


async def test_traveller_socket_gets_the_reply(traveller, officer):
    alert = await raise_alert(traveller)
    async with traveller.open_authenticated_socket("/realtime") as socket:
        await reply_to_alert(officer, alert, "A driver is on the way.")

        assert (await socket.receive_event("message:new"))["body"] == "A driver is on the way."


async def test_message_sent_over_the_socket_reaches_the_officer(traveller, officer):
    message = {"id": "m1", "threadId": (await raise_alert(traveller))["threadId"], "body": "Room 4"}
    async with (
        traveller.open_authenticated_socket("/realtime") as traveller_socket,
        officer.open_authenticated_socket("/staff/realtime") as officer_socket,
    ):
        await traveller_socket.send_event("message:send", message)

        assert (await officer_socket.receive_event("message:new"))["body"] == "Room 4"


async def test_message_sent_over_the_staff_socket_keeps_its_severity(traveller, officer):
    thread_id = str(traveller.account.id)
    message = {"id": "m1", "threadId": thread_id, "body": "Leave now.", "severity": "critical"}
    async with officer.open_authenticated_socket("/staff/realtime") as socket:
        await socket.send_event("message:send", message)

        assert (await socket.receive_event("message:new"))["severity"] == "critical"


async def test_traveller_cannot_set_a_severity(traveller):
    message = {"id": "m1", "body": "Room 4", "severity": "critical"}
    async with traveller.open_authenticated_socket("/realtime") as socket:
        await socket.send_event("message:send", message)

        assert (await socket.receive_event("message:new"))["severity"] == "info"


async def test_alert_is_announced_while_the_request_pool_is_exhausted(
    traveller, officer, settings, database
):
    async def is_pool_exhausted():
        return await count_blocked_sessions(database) == REQUEST_POOL_SIZE

    async with (
        officer.open_authenticated_socket("/staff/realtime") as socket,
        asyncio.TaskGroup() as requests,
        lock_table(settings, "stays"),
    ):
        for _ in range(REQUEST_POOL_SIZE):
            requests.create_task(traveller.get("/stays"))
        await wait_until(is_pool_exhausted)

        alert = await raise_alert(traveller)

        assert (await socket.receive_event("alert:state"))["id"] == alert["id"]


async def test_invalid_frame_gets_an_error_frame(traveller):
    async with traveller.open_authenticated_socket("/realtime") as socket:
        await socket.connection.send("{not json")

        assert (await socket.receive_event("error"))["code"] == "validation_error"


async def test_traveller_token_is_refused_on_the_staff_socket(traveller):
    async with traveller.connect_socket("/staff/realtime") as socket:
        await socket.send_event("authenticate", {"token": traveller.token})

        assert await socket.receive_close_code() == 4401


async def test_socket_that_does_not_authenticate_is_closed(anonymous, monkeypatch):
    monkeypatch.setattr(connection, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)
    async with anonymous.connect_socket("/realtime") as socket:
        assert await socket.receive_close_code() == 1008


async def test_revoked_session_closes_its_socket(traveller, database):
    async with traveller.open_authenticated_socket("/realtime") as socket:
        await database.execute_sql("DELETE FROM user_sessions")

        assert await socket.receive_close_code() == 1013


async def test_revocation_during_authentication_closes_the_socket(officer, database, monkeypatch):
    async def authenticate_then_revoke(db, token):
        staff = await authenticate_staff(db, token)
        await database.execute_sql("UPDATE staff_members SET revoked_at = now()")
        return staff

    monkeypatch.setattr(router, "authenticate_staff", authenticate_then_revoke)
    async with officer.connect_socket("/staff/realtime") as socket:
        await socket.send_event("authenticate", {"token": officer.token})

        assert await socket.receive_close_code() == 4401


async def test_delivery_resumes_after_the_database_connections_are_terminated(
    traveller, officer, database
):
    async with officer.open_authenticated_socket("/staff/realtime") as socket:
        await database.execute_sql(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
        await socket.receive_close_code()

    async with officer.open_authenticated_socket("/staff/realtime") as socket:
        alert = await raise_alert(traveller)

        assert (await socket.receive_event("alert:state"))["id"] == alert["id"]
