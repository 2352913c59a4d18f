from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from benchmarks.support.openapi.document import OPERATIONS, READ_OPERATIONS, SCHEMAS
from benchmarks.support.openapi.encoding import encode_json
from benchmarks.support.openapi.examples import build_example
from havenline.core.request_limits import MAX_BODY_BYTES
from havenline.outbox.models import OutboxEntry
from tests.support.openapi.mutations import DEEP_ARRAY, generate_input_mutations, generate_mutations

BODY_OPERATIONS = [operation for operation in OPERATIONS if "requestBody" in operation.definition]
PARAMETER_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if "parameters" in operation.definition and operation not in BODY_OPERATIONS
]
SOCKET_ROLES = [("/realtime", "traveller"), ("/staff/realtime", "officer")]


async def find_failing_mutations(tenant, operation):
    valid_inputs = tenant.build_inputs(operation)
    failures = []
    for description, inputs in generate_input_mutations(valid_inputs):
        match inputs:
            case {"json": {"id": record_id} as body} if record_id == valid_inputs["json"]["id"]:
                # A repeated id counts as a retry, whose other fields are ignored.
                inputs["json"] = body | {"id": str(uuid4())}
        if (await tenant.send_request(operation, inputs)).is_server_error:
            failures.append(f"{operation}: {description}")
    return failures


async def find_failing_reads(tenant):
    failures = []
    for operation in READ_OPERATIONS:
        inputs = tenant.build_inputs(operation) | {"query": {}}
        if (await tenant.send_request(operation, inputs)).is_server_error:
            failures.append(str(operation))
    return failures


def generate_malformed_frames(tenant):
    yield from ["", "{", b"\xff\x00"]
    for schema in SCHEMAS["ClientFrame"]["oneOf"]:
        frame = build_example(schema, {"threadId": tenant.record_ids["threads"]})
        for _description, mutated_frame in generate_mutations(frame, "frame"):
            # A frame over the size limit closes the socket, which has its own test.
            yield encode_json(mutated_frame)[:60_000]


async def test_malformed_parameter_causes_no_server_error(tenant):
    failures = []
    # DELETE comes last, so that the other operations find their records.
    for operation in sorted(PARAMETER_OPERATIONS, key=lambda item: item.method == "DELETE"):
        failures += await find_failing_mutations(tenant, operation)

    assert failures == []


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=str)
async def test_malformed_body_causes_no_server_error_then_or_later(
    tenant, operation, worker, database
):
    failures = await find_failing_mutations(tenant, operation)

    # An extreme value that was accepted must break neither a read nor a job.
    failures += await find_failing_reads(tenant)
    await worker.run_jobs()
    entries = await database.list_rows(OutboxEntry)
    failures += [entry.task_name for entry in entries if entry.attempt_count]
    assert failures == []


@pytest.mark.parametrize(
    "content_type",
    [
        "application/json",
        "application/x-www-form-urlencoded",
        "multipart/form-data",
        "multipart/form-data; boundary=a; charset=unknown",
        "text/plain",
    ],
)
async def test_undecodable_body_is_refused(tenant, content_type):
    for operation in BODY_OPERATIONS:
        path = operation.path.format_map(tenant.build_inputs(operation)["path"])

        response = await tenant.get_caller(operation).request(
            operation.method, path, {"Content-Type": content_type}, content=b"--a\r\n\xff\x00{"
        )

        assert response.status_code in (400, 422), operation


async def test_oversized_body_without_a_token_is_refused(anonymous):
    for operation in OPERATIONS:
        response = await anonymous.request(
            operation.method, operation.path, content=bytes(MAX_BODY_BYTES + 1)
        )

        assert response.status_code == (401 if operation.is_for_staff else 413), operation


@pytest.mark.parametrize("path", ["/me", "/staff/alerts"])
@pytest.mark.parametrize(
    "token",
    [b"\xff\xfe", b"a.b.c", urlsafe_b64encode(DEEP_ARRAY.text.encode()).rstrip(b"=") + b".e30.AA"],
    ids=["not_ascii", "not_base64", "deep_header"],
)
async def test_malformed_token_is_refused(anonymous, path, token):
    response = await anonymous.get(path, headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401


@pytest.mark.parametrize(("path", "role"), SOCKET_ROLES)
async def test_socket_still_works_after_malformed_frames(tenant, path, role):
    message = {"id": "last", "threadId": tenant.record_ids["threads"], "body": "Still here"}
    async with getattr(tenant, role).open_authenticated_socket(path) as socket:
        for frame in generate_malformed_frames(tenant):
            await socket.connection.send(frame)

        await socket.send_event("message:send", message)

        while (received := await socket.receive_event("message:new"))["id"] != message["id"]:
            pass
        assert received["body"] == message["body"]


@pytest.mark.parametrize("path", ["/realtime", "/staff/realtime"])
async def test_malformed_first_frame_closes_the_socket(tenant, anonymous, path):
    close_codes = set()
    for frame in generate_malformed_frames(tenant):
        async with anonymous.connect_socket(path) as socket:
            await socket.connection.send(frame)
            close_codes.add(await socket.receive_close_code())

    assert close_codes == {4401, 4422}
