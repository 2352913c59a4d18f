"""Partial updates that are validated as a whole record."""

from typing import TypeVar

from pydantic import ValidationError

from havenline.core.errors import ApiError, describe_validation_errors
from havenline.core.schemas import ApiModel

Model = TypeVar("Model", bound=ApiModel)


def merge_changes(model_class: type[Model], row: object, changes: ApiModel) -> Model:
    """Validate `row` with the fields that `changes` sets, so that rules across fields apply."""
    stored_values = {name: getattr(row, name) for name in model_class.model_fields}
    try:
        return model_class(**stored_values | changes.model_dump(by_alias=False, exclude_unset=True))
    except ValidationError as error:
        message = describe_validation_errors(error.errors())
        raise ApiError(422, "validation_error", message) from error


def assign_fields(row: object, values: ApiModel) -> None:
    for name, value in values:
        setattr(row, name, value)
