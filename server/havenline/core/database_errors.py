"""Classifies database errors by SQLSTATE (PostgreSQL manual, appendix A)."""

import asyncpg
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

REFUSED_LOGIN_SQLSTATE_PREFIXES = (
    "28",  # invalid authorization
    "3D",  # the database does not exist
)
UNAVAILABLE_SQLSTATE_PREFIXES = (
    *REFUSED_LOGIN_SQLSTATE_PREFIXES,
    "08",  # connection exception
    "25006",  # read-only transaction, as on a former primary
    "25P03",  # idle-in-transaction timeout
    "40",  # deadlock or serialization failure
    "53",  # insufficient resources
    "55",  # the database accepts no connections, or a lock timed out
    "57",  # shutdown, startup or cancellation
    "58",  # I/O error
)
INVALID_VALUE_SQLSTATE_PREFIXES = (
    "22",  # data exception
    "54",  # program limit exceeded
)
MISSING_SCHEMA_SQLSTATES = (
    "42P01",  # undefined table
    "42703",  # undefined column
    "42704",  # undefined type
)
FOREIGN_KEY_VIOLATION_SQLSTATE = "23503"
CONNECTION_ERROR_CLASSES = (
    OSError,
    DisconnectionError,
    PoolTimeoutError,
    asyncpg.InterfaceError,
    # Raised for a statement that starts between PostgreSQL's FATAL message and the socket's EOF.
    asyncpg.InternalClientError,
)


def get_driver_error(error: BaseException) -> BaseException:
    """Return the asyncpg error that SQLAlchemy wrapped in `error`, else `error`."""
    if isinstance(error, DBAPIError) and error.orig is not None:
        return error.orig.__cause__ or error.orig
    return error


def get_sqlstate(error: BaseException) -> str:
    return getattr(get_driver_error(error), "sqlstate", None) or ""


def is_database_unavailable(error: BaseException) -> bool:
    """Return whether the same statement can succeed later, on another connection."""
    return (
        (isinstance(error, DBAPIError) and error.connection_invalidated)
        or isinstance(get_driver_error(error), CONNECTION_ERROR_CLASSES)
        or get_sqlstate(error).startswith(UNAVAILABLE_SQLSTATE_PREFIXES)
    )


def is_database_url_invalid(error: BaseException) -> bool:
    is_login_refused = get_sqlstate(error).startswith(REFUSED_LOGIN_SQLSTATE_PREFIXES)
    return is_login_refused or isinstance(get_driver_error(error), asyncpg.ClientConfigurationError)


def is_value_invalid(error: BaseException) -> bool:
    return get_sqlstate(error).startswith(INVALID_VALUE_SQLSTATE_PREFIXES)


def is_schema_missing(error: BaseException) -> bool:
    return get_sqlstate(error) in MISSING_SCHEMA_SQLSTATES


def is_referenced_row_missing(error: BaseException) -> bool:
    return get_sqlstate(error) == FOREIGN_KEY_VIOLATION_SQLSTATE
