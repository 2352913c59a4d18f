"""Configuration, read from the environment."""

from typing import Annotated

from pydantic import AnyHttpUrl, AnyUrl, Field, NameEmail, PostgresDsn, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class DatabaseSettings(BaseSettings):
    """The one setting that migrations and administrative commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    """Settings of the API server and the worker."""

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    smtp_url: SmtpUrl
    mail_from: NameEmail
    official_advice_base_url: AnyHttpUrl | None = None
