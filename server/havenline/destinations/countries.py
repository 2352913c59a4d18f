"""Checks that a document is about the country for which it is imported."""

from havenline.core.errors import ApiError


def reject_other_country(expected_code: str, document_code: str | None) -> None:
    if document_code not in (None, expected_code):
        raise ApiError(
            422,
            "country_mismatch",
            f"The document is about {document_code}, expected {expected_code}.",
        )
