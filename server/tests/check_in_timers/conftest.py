import pytest


@pytest.fixture
async def client_company(factory):
    return await factory.create_client(feature_flags=["check_in_timer"])
