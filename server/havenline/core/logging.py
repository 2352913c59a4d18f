"""One JSON object per log line, on stderr, with no value that a user sent."""

import logging
import sys
import traceback
from collections.abc import Iterator
from contextvars import ContextVar
from itertools import islice

import structlog
from structlog.typing import EventDict, ExcInfo, Processor

MAX_LOGGED_EXCEPTION_COUNT = 8
LOGGED_EXCEPTION_ATTRIBUTES = ("errno", "sqlstate", "table_name", "constraint_name")

REQUEST_ID: ContextVar[str | None] = ContextVar("request_id", default=None)


def add_request_id(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    if request_id := REQUEST_ID.get():
        event["request_id"] = request_id
    return event


def iterate_causes(error: BaseException) -> Iterator[BaseException]:
    yield error
    if isinstance(error, BaseExceptionGroup):
        for member in error.exceptions:
            yield from iterate_causes(member)
    elif cause := error.__cause__ or error.__context__:
        yield from iterate_causes(cause)


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the message, because those of PostgreSQL and Pydantic quote rows and input values."""
    attributes = {name: getattr(error, name, None) for name in LOGGED_EXCEPTION_ATTRIBUTES}
    return {
        "type": type(error).__name__,
        **{name: value for name, value in attributes.items() if value},
        "frames": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }


def describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, object]]:
    errors = islice(iterate_causes(exc_info[1]), MAX_LOGGED_EXCEPTION_COUNT)
    return [describe_exception(error) for error in errors]


def remove_task_details(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    """After its first line, an asyncio message shows a task with its exception's message."""
    if event["logger"] == "asyncio":
        event["event"] = event["event"].partition("\n")[0]
    return event


PROCESSORS: list[Processor] = [
    add_request_id,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.ExceptionRenderer(describe_exception_chain),
    structlog.processors.JSONRenderer(default=str),
]


def configure_logging(level: int = logging.INFO) -> None:
    # Each request logs a line, so structlog writes directly instead of through `logging`.
    structlog.configure(
        processors=PROCESSORS,
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, remove_task_details],
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *PROCESSORS],
        )
    )
    # At INFO, uvicorn and httpx log socket and webhook URLs, which can contain a secret.
    logging.basicConfig(handlers=[handler], level=max(level, logging.WARNING), force=True)
    logging.captureWarnings(True)
    # APScheduler warns whenever all consumers of an outbox queue are busy.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
