"""Refreshes official advice from OFFICIAL_ADVICE_BASE_URL. A failure keeps the last good copy."""

import asyncio
from datetime import timedelta

import httpx2
import structlog
from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.clock import get_current_time
from havenline.core.errors import ApiError
from havenline.core.scheduling import JobContext, PeriodicJob
from havenline.destinations.advice_import import MAX_ADVICE_BYTES, parse_advice_file
from havenline.destinations.models import AdviceSource, OfficialAdvice
from havenline.destinations.schemas import AdviceRecord
from havenline.destinations.service import store_advice
from havenline.imports.files import ImportFile, InvalidFileError

MAX_ADVICE_AGE = timedelta(hours=24)
RETRY_INTERVAL = timedelta(hours=1)
DOWNLOAD_TIMEOUT_SECONDS = 15

logger = structlog.get_logger()


async def claim_due_source(db: AsyncSession) -> AdviceSource | None:
    """Setting `last_attempt_at` hides the source from other workers for RETRY_INTERVAL."""
    now = get_current_time()
    fresh_country_codes = select(OfficialAdvice.country_code).where(
        OfficialAdvice.fetched_at > now - MAX_ADVICE_AGE
    )
    source = await db.scalar(
        select(AdviceSource)
        .where(
            AdviceSource.country_code.not_in(fresh_country_codes),
            or_(
                AdviceSource.last_attempt_at.is_(None),
                AdviceSource.last_attempt_at <= now - RETRY_INTERVAL,
            ),
        )
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if source:
        source.last_attempt_at = now
    return source


async def download_document(context: JobContext, slug: str) -> ImportFile:
    """Stops reading once the body exceeds MAX_ADVICE_BYTES, which the parser then refuses."""
    url = f"{str(context.settings.official_advice_base_url).rstrip('/')}/{slug}"
    content = bytearray()
    try:
        async with (
            asyncio.timeout(DOWNLOAD_TIMEOUT_SECONDS),
            context.http_client.stream("GET", url, follow_redirects=True) as response,
        ):
            if not response.is_success:
                raise InvalidFileError(f"The request for {slug} got HTTP {response.status_code}.")
            async for chunk in response.aiter_bytes():
                content += chunk
                if len(content) > MAX_ADVICE_BYTES:
                    break
    except (httpx2.HTTPError, TimeoutError) as error:
        raise InvalidFileError(f"The request for {slug} raised {type(error).__name__}.") from error
    return ImportFile(slug, bytes(content))


async def fetch_advice(context: JobContext, source: AdviceSource) -> AdviceRecord:
    file = await download_document(context, source.slug)
    # The operator has assigned this slug to this country, whichever country the document names.
    record = await asyncio.to_thread(
        parse_advice_file, file, source.country_code, allow_other_country=True
    )
    if not record.parts and not record.is_withdrawn:
        raise InvalidFileError(f"{source.slug} has no parts.")
    return record


async def refresh_source(context: JobContext, source: AdviceSource) -> None:
    record, last_error = None, None
    try:
        record = await fetch_advice(context, source)
    except ApiError as error:
        last_error = error.message
        logger.warning("advice_refresh_failed", country_code=source.country_code, cause=last_error)
    async with context.session_factory.begin() as db:
        if record:
            await store_advice(db, record)
        await db.execute(
            update(AdviceSource)
            .filter_by(country_code=source.country_code)
            .values(last_error=last_error)
        )


async def refresh_official_advice(context: JobContext) -> None:
    if context.settings.official_advice_base_url is None:
        return
    while True:
        async with context.session_factory.begin() as db:
            source = await claim_due_source(db)
        if source is None:
            return
        await refresh_source(context, source)


ADVICE_REFRESH_JOB = PeriodicJob(
    "refresh_official_advice", refresh_official_advice, timedelta(minutes=1)
)
