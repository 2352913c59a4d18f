from datetime import timedelta

import jwt

from havenline.accounts.models import UserSession
from havenline.core.clock import get_current_time


async def test_token_of_the_first_release_is_accepted(traveller, database, settings):
    [session] = await database.list_rows(UserSession)
    claims = {"sid": str(session.id), "exp": get_current_time() + timedelta(days=1)}
    traveller.token = jwt.encode(claims, settings.secret_key.get_secret_value(), "HS256")

    assert (await traveller.get("/me")).status_code == 200
