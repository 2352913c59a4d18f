import json
import re

from benchmarks.support.waiting import wait_until
from tests.support.alerts import build_alert_request, raise_alert

PRIVATE_FIELDS = {"lat": -1.28641234, "lng": 36.81721234, "note": "Behind the blue gate"}


def parse_log(process):
    """Fails on a line that is not JSON."""
    return [json.loads(line) for line in process.read_log().splitlines()]


def find_logged_values(process, values):
    return [value for value in values if str(value) in process.read_log()]


async def test_request_is_logged_with_its_id_and_route(server_process, remote_traveller):
    alert = await raise_alert(remote_traveller)

    response = await remote_traveller.post(f"/alerts/{alert['id']}/safe")

    await server_process.stop()
    request_id = response.headers["X-Request-Id"]
    [line] = [line for line in parse_log(server_process) if line.get("request_id") == request_id]
    assert (line["route"], line["status_code"]) == ("/alerts/{id}/safe", 200)


async def test_logs_hold_no_token_code_coordinate_or_text(
    server_process, worker_process, remote_traveller, officer, sink
):
    email = remote_traveller.account.email
    async with remote_traveller.open_authenticated_socket("/realtime") as socket:
        alert = await raise_alert(remote_traveller, **PRIVATE_FIELDS)
        message = {"id": "1", "threadId": alert["threadId"], "body": "Third floor"}
        await socket.send_event("message:send", message)
        await socket.receive_event("message:new")
    await remote_traveller.get("/unknown", params=PRIVATE_FIELDS)
    await remote_traveller.post("/auth/email-code", {"email": email})
    await wait_until(lambda: sink.list_mails(email) and sink.list_mails(officer.account.email))
    code = re.search(r"\b\d{6}\b", sink.list_mails(email)[0].get_text())[0]
    await remote_traveller.post("/auth/verify", {"email": email, "oneTimeCode": code})

    values = [*PRIVATE_FIELDS.values(), message["body"], remote_traveller.token, email, code]
    for process in (server_process, worker_process):
        await process.stop()
        assert find_logged_values(process, values) == []


async def test_database_error_is_logged_without_the_row(server_process, remote_traveller, database):
    await database.execute_sql("ALTER TABLE emergency_alerts ADD CONSTRAINT defect CHECK (false)")
    try:
        await remote_traveller.post("/alerts", build_alert_request(**PRIVATE_FIELDS))
    finally:
        await database.execute_sql("ALTER TABLE emergency_alerts DROP CONSTRAINT defect")

    [line] = [line for line in parse_log(server_process) if line["event"] == "request_failed"]
    assert line["exception"][-1]["constraint_name"] == "defect"
    assert find_logged_values(server_process, PRIVATE_FIELDS.values()) == []
