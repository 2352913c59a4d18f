"""A client company with a traveller, an officer and one record of every kind."""

from dataclasses import dataclass, field

from benchmarks.support.openapi.document import CREATE_OPERATIONS, Operation
from benchmarks.support.openapi.encoding import build_body_options, build_url
from benchmarks.support.openapi.examples import build_inputs
from havenline.clients.models import FeatureFlag
from tests.support.api import ApiClient

SETUP_OPERATIONS = [
    Operation("PATCH", "/me"),
    *CREATE_OPERATIONS.values(),
    Operation("POST", "/messages"),
    Operation("POST", "/locations"),
    Operation("PUT", "/staff/countries/{code}/risk"),
    Operation("PUT", "/staff/countries/{code}/advice"),
    Operation("PUT", "/staff/advice-sources/{code}"),
]


async def send_inputs(caller, operation, inputs):
    url = build_url(operation, inputs)
    return await caller.request(operation.method, url, **build_body_options(inputs))


@dataclass
class Tenant:
    traveller: ApiClient
    officer: ApiClient
    operator: ApiClient
    record_ids: dict = field(default_factory=dict)

    def get_caller(self, operation):
        if operation.is_for_operators:
            return self.operator
        return self.officer if operation.is_for_staff else self.traveller

    def build_inputs(self, operation):
        """Return a valid request that refers to the records of this tenant."""
        user = self.traveller.account
        known_values = {
            "clientId": str(user.client_id),
            "email": user.email,
            "emails": [user.email],
            "threadId": self.record_ids.get("threads"),
            "userId": str(user.id),
            "audience": {"userIds": [str(user.id)], "countryCode": None, "areaId": None},
        }
        inputs = build_inputs(operation, known_values)
        if "id" in inputs["path"]:
            inputs["path"]["id"] = self.record_ids[operation.resource_name]
        return inputs

    async def send_request(self, operation, inputs=None):
        inputs = inputs or self.build_inputs(operation)
        return await send_inputs(self.get_caller(operation), operation, inputs)

    def is_mentioned_in(self, text):
        user = self.traveller.account
        # Areas belong to the provider.
        private_ids = [value for name, value in self.record_ids.items() if name != "areas"]
        return any(value in text for value in [*private_ids, str(user.client_id), user.email])


async def create_tenant(factory, operator):
    client = await factory.create_client(feature_flags=list(FeatureFlag))
    traveller = await factory.create_traveller(client)
    tenant = Tenant(traveller, await factory.create_officer(client), operator)
    tenant.record_ids["travellers"] = str(traveller.account.id)
    for operation in SETUP_OPERATIONS:
        response = await tenant.send_request(operation)
        assert response.is_success, f"{operation}: {response.text}"
        record = response.json()
        if "id" in record:
            tenant.record_ids[operation.resource_name] = record["id"]
        if "threadId" in record:
            tenant.record_ids["threads"] = record["threadId"]
    return tenant
