import pytest

from benchmarks.support.openapi.document import OPERATIONS, PROTECTED_OPERATIONS
from tests.support.openapi.tenant import send_inputs

STAFF_OPERATIONS = [operation for operation in PROTECTED_OPERATIONS if operation.is_for_staff]
OPERATOR_OPERATIONS = [operation for operation in STAFF_OPERATIONS if operation.is_for_operators]
TRAVELLER_OPERATIONS = [
    operation for operation in PROTECTED_OPERATIONS if not operation.is_for_staff
]


async def assert_all_refused(tenant, caller, operations, expected_status):
    statuses = {}
    for operation in operations:
        response = await send_inputs(caller, operation, tenant.build_inputs(operation))
        statuses[str(operation)] = response.status_code
    assert statuses
    assert statuses == dict.fromkeys(statuses, expected_status)


def test_only_registration_and_health_are_public():
    assert {str(operation) for operation in OPERATIONS if operation.is_public} == {
        "GET /health",
        "POST /invitations/resolve",
        "POST /auth/email-code",
        "POST /auth/verify",
    }


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
async def test_authorized_caller_is_accepted(tenant, operation):
    """Shows that the caller, not the request, causes the refusals in the other tests."""
    response = await tenant.send_request(operation)

    # The tenant's open alert or running timer can conflict with a valid request.
    assert response.is_success or response.status_code == 409, response.text


async def test_missing_token_is_refused(tenant, anonymous):
    await assert_all_refused(tenant, anonymous, PROTECTED_OPERATIONS, 401)


async def test_staff_routes_refuse_a_traveller(tenant):
    await assert_all_refused(tenant, tenant.traveller, STAFF_OPERATIONS, 401)


@pytest.mark.parametrize("role", ["officer", "operator"])
async def test_traveller_routes_refuse_staff(tenant, role):
    await assert_all_refused(tenant, getattr(tenant, role), TRAVELLER_OPERATIONS, 401)


async def test_operator_routes_refuse_an_officer(tenant):
    await assert_all_refused(tenant, tenant.officer, OPERATOR_OPERATIONS, 403)


async def test_staff_routes_refuse_a_revoked_token(tenant, database):
    await database.execute_sql("UPDATE staff_members SET revoked_at = now()")

    await assert_all_refused(tenant, tenant.operator, STAFF_OPERATIONS, 401)


async def test_traveller_routes_refuse_a_revoked_session(tenant, database):
    await database.execute_sql("DELETE FROM user_sessions")

    await assert_all_refused(tenant, tenant.traveller, TRAVELLER_OPERATIONS, 401)


async def test_traveller_routes_refuse_an_inactive_client(tenant, database):
    await database.execute_sql("UPDATE client_companies SET active = false")

    await assert_all_refused(tenant, tenant.traveller, TRAVELLER_OPERATIONS, 403)
