"""Configuration, read from the environment."""

from ipaddress import ip_network
from typing import Annotated

from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    AnyUrl,
    BeforeValidator,
    IPvAnyNetwork,
    PostgresDsn,
    SecretStr,
    UrlConstraints,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from havenline.core.schemas import SenderAddress

MIN_SECRET_KEY_LENGTH = 32


def check_key_length(key: SecretStr) -> SecretStr:
    if len(key) < MIN_SECRET_KEY_LENGTH:
        raise ValueError(f"must have at least {MIN_SECRET_KEY_LENGTH} characters")
    return key


def split_comma_separated(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


NetworkList = Annotated[tuple[IPvAnyNetwork, ...], NoDecode, BeforeValidator(split_comma_separated)]
SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class DatabaseSettings(BaseSettings):
    """The one setting that migrations and administrative commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    """Settings of the API server and the worker."""

    secret_key: Annotated[SecretStr, AfterValidator(check_key_length)]
    smtp_url: SmtpUrl
    mail_from: SenderAddress
    # X-Forwarded-For gives the client address only on a connection from one of these networks.
    trusted_proxies: NetworkList = (ip_network("127.0.0.1"), ip_network("::1"))
    official_advice_base_url: AnyHttpUrl | None = None
