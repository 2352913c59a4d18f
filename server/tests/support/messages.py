from uuid import uuid4


def build_warning_request(*travellers, **overrides):
    """The audience is `travellers`, or Kenya if there is none."""
    user_ids = [str(traveller.account.id) for traveller in travellers]
    defaults = {
        "id": str(uuid4()),
        "title": "Protest near Parliament",
        "body": "Stay out of the city centre.",
        "severity": "critical",
        "audience": {"userIds": user_ids} if user_ids else {"countryCode": "KE"},
    }
    return defaults | overrides


async def send_warning(staff, *travellers, **overrides):
    response = await staff.post("/staff/warnings", build_warning_request(*travellers, **overrides))
    assert response.status_code == 201, response.text
    return response.json()


async def close_warning(staff, warning, body=None):
    return await staff.post(f"/staff/warnings/{warning['id']}/close", body)


async def get_warning_detail(staff, warning, **params):
    return (await staff.get(f"/staff/warnings/{warning['id']}", params=params)).json()


async def list_messages(traveller, since=0):
    page = (await traveller.get("/messages", params={"since": since})).json()
    later_messages = await list_messages(traveller, page["nextCursor"]) if page["hasMore"] else []
    return page["items"] + later_messages


async def list_message_kinds(traveller):
    return [message["kind"] for message in await list_messages(traveller)]


async def send_message(traveller, **fields):
    return await traveller.post("/messages", {"id": str(uuid4()), "body": "Hello"} | fields)


async def reply_to_latest_message(traveller, **fields):
    thread_id = (await list_messages(traveller))[-1]["threadId"]
    response = await send_message(traveller, threadId=thread_id, **fields)
    assert response.status_code == 201, response.text


async def send_staff_message(staff, traveller, **fields):
    return await staff.post(
        f"/staff/threads/{traveller.account.id}/messages",
        {"id": str(uuid4()), "body": "Call me."} | fields,
    )


async def write_in_latest_thread(staff, traveller, **fields):
    thread_id = (await list_messages(traveller))[-1]["threadId"]
    message = {"id": str(uuid4()), "body": "Are you still safe?"} | fields
    response = await staff.post(f"/staff/threads/{thread_id}/messages", message)
    assert response.status_code == 201, response.text


async def confirm_receipt(traveller, sequence=1):
    response = await traveller.post("/messages/received", {"sequence": sequence})
    assert response.status_code == 204, response.text
