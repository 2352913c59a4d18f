"""Generating, storing and comparing the six-digit codes."""

import asyncio
import hmac
import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import OneTimeCode
from havenline.core.clock import get_current_time
from havenline.core.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def generate_digits() -> str:
    return f"{secrets.randbelow(10**6):06d}"


def sign_digits(settings: Settings, digits: str) -> str:
    """Without SECRET_KEY, a copy of the database is not enough to try all million codes."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, digits.encode(), "sha256").hexdigest()


async def replace_code(
    db: AsyncSession, settings: Settings, email: str, requester_key: str, digits: str
) -> OneTimeCode:
    await db.execute(delete(OneTimeCode).filter_by(email=email, requester_key=requester_key))
    code = OneTimeCode(
        email=email,
        requester_key=requester_key,
        code_hash=await asyncio.to_thread(pbkdf2_sha256.hash, sign_digits(settings, digits)),
        expires_at=get_current_time() + CODE_LIFETIME,
    )
    db.add(code)
    await db.flush()
    return code


async def find_usable_code(db: AsyncSession, email: str, requester_key: str) -> OneTimeCode | None:
    return await db.scalar(
        select(OneTimeCode)
        .filter_by(email=email, requester_key=requester_key)
        .where(
            OneTimeCode.expires_at > get_current_time(),
            OneTimeCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
    )


async def is_matching_code(settings: Settings, code: OneTimeCode, digits: str) -> bool:
    signature = sign_digits(settings, digits)
    return bool(await asyncio.to_thread(pbkdf2_sha256.verify, signature, code.code_hash))
