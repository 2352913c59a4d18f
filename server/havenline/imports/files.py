"""The bytes of an import, from a path or an upload."""

from dataclasses import dataclass
from pathlib import Path

from fastapi import UploadFile

from havenline.core.errors import ApiError

MAX_FILE_MEGABYTES = 50
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024


class InvalidFileError(ApiError):
    """The whole file is unusable, so nothing is stored."""

    def __init__(self, message: str) -> None:
        super().__init__(422, "invalid_file", message)


class FileTooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(413, "file_too_large", message)


@dataclass(frozen=True)
class ImportFile:
    name: str
    content: bytes

    def __post_init__(self) -> None:
        if len(self.content) > MAX_FILE_BYTES:
            raise FileTooLargeError(f"{self.name} exceeds the limit of {MAX_FILE_MEGABYTES} MB.")

    def decode_text(self) -> str:
        try:
            return self.content.decode("utf-8-sig")
        except UnicodeDecodeError as error:
            line_number = self.content.count(b"\n", 0, error.start) + 1
            raise InvalidFileError(
                f"{self.name} is not UTF-8 text (line {line_number}). "
                'Save it with UTF-8 encoding; in Excel, choose "CSV UTF-8" or XLSX.'
            ) from error


def read_file(path: Path) -> ImportFile:
    try:
        with path.open("rb") as stream:
            return ImportFile(path.name, stream.read(MAX_FILE_BYTES + 1))
    except OSError as error:
        raise InvalidFileError(f"Cannot read {path}: {error.strerror}.") from error


async def read_upload(upload: UploadFile) -> ImportFile:
    return ImportFile(upload.filename or "The upload", await upload.read(MAX_FILE_BYTES + 1))
