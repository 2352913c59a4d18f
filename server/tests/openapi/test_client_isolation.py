"""The traveller and the officer of `other_tenant` send requests for the records of `tenant`."""

import pytest

from benchmarks.support.openapi.document import PROTECTED_OPERATIONS, READ_OPERATIONS
from tests.support.openapi.tenant import create_tenant


@pytest.fixture
async def other_tenant(factory, operator):
    return await create_tenant(factory, operator)


def build_requests_for_records(tenant, *locations):
    """Return the inputs, by operation, that name a record of `tenant` in one of `locations`."""
    requests = {operation: tenant.build_inputs(operation) for operation in PROTECTED_OPERATIONS}
    return {
        operation: inputs
        for operation, inputs in requests.items()
        if any(tenant.is_mentioned_in(str(inputs.get(location))) for location in locations)
    }


async def send_requests(sender, requests):
    assert requests
    return {
        str(operation): await sender.send_request(operation, inputs)
        for operation, inputs in requests.items()
    }


def find_other_statuses(responses, *expected_statuses):
    return {
        name: response.status_code
        for name, response in responses.items()
        if response.status_code not in expected_statuses
    }


def find_disclosures(responses, tenant):
    return [
        name
        for name, response in responses.items()
        if response.is_success and tenant.is_mentioned_in(response.text)
    ]


async def test_record_in_the_path_is_not_found(tenant, other_tenant):
    requests = build_requests_for_records(tenant, "path")

    assert find_other_statuses(await send_requests(other_tenant, requests), 404) == {}


async def test_record_in_the_body_is_not_found(tenant, other_tenant):
    requests = build_requests_for_records(tenant, "json", "form")

    assert find_other_statuses(await send_requests(other_tenant, requests), 404) == {}


async def test_query_filter_discloses_no_record(tenant, other_tenant):
    requests = build_requests_for_records(tenant, "query")

    assert find_disclosures(await send_requests(other_tenant, requests), tenant) == []


async def test_unfiltered_read_discloses_no_record(tenant, other_tenant):
    requests = {
        operation: other_tenant.build_inputs(operation) | {"query": {}}
        for operation in READ_OPERATIONS
    }

    assert find_disclosures(await send_requests(other_tenant, requests), tenant) == []


async def test_id_of_a_record_cannot_be_reused_as_a_retry(tenant, other_tenant):
    requests = {}
    for operation in PROTECTED_OPERATIONS:
        inputs = other_tenant.build_inputs(operation)
        record_id = tenant.record_ids.get(operation.path.rpartition("/")[2])
        if record_id and "id" in inputs.get("json", {}):
            inputs["json"]["id"] = record_id
            requests[operation] = inputs

    assert find_other_statuses(await send_requests(other_tenant, requests), 404, 409) == {}


async def test_record_of_a_colleague_is_not_found(tenant, other_tenant, database):
    await database.execute_sql(
        "UPDATE users SET client_id = :client_id", client_id=tenant.traveller.account.client_id
    )
    requests = {
        operation: inputs
        for operation, inputs in build_requests_for_records(tenant, "path", "json").items()
        if not operation.is_for_staff
    }

    assert find_other_statuses(await send_requests(other_tenant, requests), 404) == {}
