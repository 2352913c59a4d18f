from functools import partial

import pytest

from tests.support.accounts import INVITED_EMAIL, AuthClient, invite_address


@pytest.fixture
def create_phone(anonymous, worker):
    return partial(AuthClient, anonymous, worker)


@pytest.fixture
async def invitee(create_phone, officer, worker):
    return create_phone(INVITED_EMAIL, await invite_address(officer, worker))


@pytest.fixture
def new_phone(create_phone, traveller):
    return create_phone(traveller.account.email)
