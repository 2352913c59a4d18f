"""Errors that services raise. The API, the sockets and the CLI each report them in their form."""

from collections.abc import Iterable, Mapping
from itertools import islice
from typing import Any

MAX_REPORTED_VALIDATION_ERRORS = 5


class ApiError(Exception):
    def __init__(
        self, status_code: int, code: str, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers


class NotFoundError(ApiError):
    """Also raised for another client's record, so that its existence is not disclosed."""

    def __init__(self, entity_name: str, entity_id: object) -> None:
        super().__init__(404, "not_found", f"{entity_name} {entity_id} does not exist.")


class IdConflictError(ApiError):
    def __init__(self, record_id: object) -> None:
        super().__init__(409, "id_conflict", f"id {record_id} is unavailable; send a new id.")


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401,
            "unauthorized",
            "The bearer token is invalid, expired or revoked.",
            {"WWW-Authenticate": "Bearer"},
        )


def describe_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its cause, without repeating the input value."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc'])) or 'input'}: {error['msg']}"
        for error in islice(errors, MAX_REPORTED_VALIDATION_ERRORS)
    )
