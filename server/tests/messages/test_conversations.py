import pytest

from havenline.messages.models import Message, Thread
from tests.support.api import get_error
from tests.support.messages import list_messages, send_message, send_staff_message, send_warning


async def list_threads(staff, **params):
    return (await staff.get("/staff/threads", params=params)).json()


async def test_message_without_thread_id_starts_a_conversation(traveller, officer):
    await send_message(traveller, body="Is the airport open?")

    [thread] = (await list_threads(officer))["items"]
    assert (thread["kind"], thread["lastMessageBody"]) == ("conversation", "Is the airport open?")


async def test_officer_and_traveller_share_one_conversation(traveller, officer):
    await send_staff_message(officer, traveller)
    await send_message(traveller)

    thread_ids = [message["threadId"] for message in await list_messages(traveller)]
    assert thread_ids == [str(traveller.account.id)] * 2


async def test_retried_message_is_stored_once(traveller):
    first_response = await send_message(traveller, id="m1")
    second_response = await send_message(traveller, id="m1")

    assert await list_messages(traveller) == [first_response.json()] == [second_response.json()]


async def test_id_of_another_travellers_message_is_refused(traveller, factory, client_company):
    await send_message(await factory.create_traveller(client_company), id="m1")

    assert get_error(await send_message(traveller, id="m1")) == (409, "id_conflict")


@pytest.mark.parametrize(
    "fields",
    [{"body": " "}, {"body": "a\x00"}, {"body": "a" * 4001}, {"id": "a,b"}, {"kind": "all_clear"}],
)
async def test_invalid_message_is_refused(traveller, fields):
    assert get_error(await send_message(traveller, **fields)) == (422, "validation_error")


async def test_traveller_cannot_write_to_a_colleagues_thread(traveller, colleague):
    thread_id = (await send_message(colleague)).json()["threadId"]

    assert get_error(await send_message(traveller, threadId=thread_id)) == (404, "not_found")


async def test_officer_cannot_start_another_clients_conversation(officer, factory, database):
    other_traveller = await factory.create_traveller(await factory.create_client())

    assert get_error(await send_staff_message(officer, other_traveller)) == (404, "not_found")
    assert await database.list_rows(Thread) == []


async def test_thread_list_omits_other_clients(officer, factory):
    await send_message(await factory.create_traveller(await factory.create_client()))

    assert (await list_threads(officer))["items"] == []


async def test_thread_list_pages_by_latest_message(traveller, officer):
    await send_message(traveller)
    await send_warning(officer, traveller)
    await send_message(traveller)

    first_page = await list_threads(officer, limit=1)
    second_page = await list_threads(officer, limit=1, cursor=first_page["nextCursor"])

    kinds = [thread["kind"] for thread in first_page["items"] + second_page["items"]]
    assert kinds == ["conversation", "warning"]


async def test_read_receipt_leaves_later_messages_unread(traveller, officer):
    await send_staff_message(officer, traveller)
    await send_staff_message(officer, traveller)

    await traveller.post(f"/threads/{traveller.account.id}/read", {"sequence": 1})

    assert [bool(message["readAt"]) for message in await list_messages(traveller)] == [True, False]


async def test_deleting_the_user_erases_threads_and_messages(traveller, officer, database):
    await send_message(traveller)
    await send_warning(officer, traveller)

    await database.execute_sql("DELETE FROM users")

    assert await database.list_rows(Thread) == await database.list_rows(Message) == []


async def test_empty_since_lists_from_the_first_message(traveller):
    await send_message(traveller, body="First")

    assert [message["body"] for message in await list_messages(traveller, since="")] == ["First"]
