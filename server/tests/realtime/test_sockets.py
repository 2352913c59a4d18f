from havenline.realtime import connection
from tests.support.alerts import raise_alert, reply_to_alert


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


async def test_delivery_resumes_after_the_database_connections_are_cut(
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
