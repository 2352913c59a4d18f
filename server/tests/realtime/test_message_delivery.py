import asyncio

from benchmarks.support.processes import ServerProcess, build_environment
from tests.support.api import ApiClient
from tests.support.messages import list_messages, send_message, send_staff_message, send_warning

WRITER_COUNT = 8
MESSAGE_COUNT = 1000


async def test_row_inserted_with_sql_is_delivered(traveller, database):
    await send_message(traveller)
    async with traveller.open_authenticated_socket("/realtime") as socket:
        await database.execute_sql(
            "INSERT INTO messages (thread_id, sender_role, body) "
            "SELECT id, 'officer', 'From the console' FROM threads"
        )

        assert (await socket.receive_event("message:new"))["body"] == "From the console"


async def test_sequence_given_with_sql_is_replaced(traveller, database):
    await send_message(traveller)
    await database.execute_sql(
        "INSERT INTO messages (thread_id, sender_role, body, kind, sequence) "
        "SELECT id, 'officer', 'From the console', 'reminder', 0 FROM threads"
    )

    assert [message["sequence"] for message in await list_messages(traveller)] == [1, 2]


async def test_warnings_and_replies_share_one_sequence(traveller, officer):
    await send_message(traveller)
    await send_warning(officer, traveller)
    await send_message(traveller)

    assert [message["sequence"] for message in await list_messages(traveller)] == [1, 2, 3]


async def test_warning_frame_equals_the_listed_message(traveller, officer):
    async with traveller.open_authenticated_socket("/realtime") as socket:
        await send_warning(officer, traveller)

        assert [await socket.receive_event("message:new")] == await list_messages(traveller)


async def test_officer_socket_announces_an_operators_warning(traveller, officer, operator):
    async with officer.open_authenticated_socket("/staff/realtime") as socket:
        warning = await send_warning(operator, traveller)

        assert (await socket.receive_event("warning:state"))["id"] == warning["id"]


async def test_officer_socket_gets_no_frame_per_recipient(traveller, officer):
    async with officer.open_authenticated_socket("/staff/realtime") as socket:
        await send_warning(officer, traveller)
        await send_message(traveller, id="after-the-warning")

        assert (await socket.receive_event("message:new"))["id"] == "after-the-warning"


async def write_messages(officer, traveller, message_ids):
    for message_id in message_ids:
        assert (await send_staff_message(officer, traveller, id=message_id)).status_code == 201


async def receive_message_ids(socket):
    return [(await socket.receive_event("message:new"))["id"] for _ in range(MESSAGE_COUNT)]


async def poll_message_ids(traveller):
    message_ids, cursor = [], 0
    while len(message_ids) < MESSAGE_COUNT:
        page = (await traveller.get("/messages", params={"since": cursor})).json()
        message_ids += [message["id"] for message in page["items"]]
        cursor = page["nextCursor"]
    return message_ids


async def test_concurrent_messages_across_two_processes_arrive_once(traveller, officer, settings):
    expected_ids = [f"message-{index:04}" for index in range(MESSAGE_COUNT)]
    async with (
        ServerProcess(build_environment(settings)) as second_server,
        second_server.create_http_client() as second_http_client,
        traveller.open_authenticated_socket("/realtime") as socket,
        asyncio.timeout(120),
    ):
        officers = [officer, ApiClient(second_http_client, officer.token)]
        writers = [
            write_messages(officers[index % 2], traveller, expected_ids[index::WRITER_COUNT])
            for index in range(WRITER_COUNT)
        ]
        socket_ids, polled_ids, *_ = await asyncio.gather(
            receive_message_ids(socket), poll_message_ids(traveller), *writers
        )

    assert sorted(socket_ids) == expected_ids
    assert polled_ids == socket_ids
