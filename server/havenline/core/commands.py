"""Support for CLI commands: settings, one transaction, and errors without a traceback."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.core.database import open_database
from havenline.core.database_errors import (
    get_driver_error,
    get_sqlstate,
    is_database_unavailable,
    is_schema_missing,
)
from havenline.core.errors import ApiError, describe_validation_errors
from havenline.core.settings import DatabaseSettings

OUTDATED_SCHEMA_MESSAGE = "the database schema is missing or outdated. Run `havenline migrate`."

Result = TypeVar("Result")
Model = TypeVar("Model", bound=BaseModel)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def exit_with_database_error(error: Exception) -> NoReturn:
    exit_with_error(f"cannot use the database at DATABASE_URL: {get_driver_error(error)!r}")


def load_settings(settings_class: type[Model]) -> Model:
    try:
        return settings_class()
    except ValidationError as error:
        causes = [f"{str(cause['loc'][0]).upper()}: {cause['msg']}" for cause in error.errors()]
        exit_with_error(f"invalid environment. {'; '.join(causes)}")


def validate_options(model_class: type[Model], **options: object) -> Model:
    """Validate command options with an API schema. An option that is None counts as omitted."""
    try:
        return model_class(**{name: value for name, value in options.items() if value is not None})
    except ValidationError as error:
        exit_with_error(describe_validation_errors(error.errors()))


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    settings = load_settings(DatabaseSettings)

    async def run_operation() -> Result:
        async with (
            open_database(settings, timeout_seconds=None) as session_factory,
            session_factory.begin() as db,
        ):
            return await operation(db)

    try:
        return asyncio.run(run_operation())
    except ApiError as error:
        exit_with_error(error.message)
    except Exception as error:
        if is_schema_missing(error):
            exit_with_error(f"{get_driver_error(error)}: {OUTDATED_SCHEMA_MESSAGE}")
        if is_database_unavailable(error):
            exit_with_database_error(error)
        if get_sqlstate(error):
            exit_with_error(f"the database refused the command: {get_driver_error(error)}")
        raise
