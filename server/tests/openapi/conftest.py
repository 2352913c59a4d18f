import pytest

from tests.support.openapi.tenant import create_tenant


@pytest.fixture
async def tenant(factory, operator):
    return await create_tenant(factory, operator)
