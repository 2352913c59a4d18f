"""Creates and drops development and test databases."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/havenline_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    return urlsplit(database_url)._replace(path=f"/{database_name}").geturl()


def quote_database_name(database_url: str) -> str:
    database_name = unquote(urlsplit(database_url).path.removeprefix("/"))
    return '"' + database_name.replace('"', '""') + '"'


async def execute_maintenance_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"), timeout=5)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    with suppress(asyncpg.InvalidCatalogNameError):
        connection = await asyncpg.connect(database_url, timeout=5)
        await connection.close()
        return
    statement = f"CREATE DATABASE {quote_database_name(database_url)}"
    await execute_maintenance_statement(database_url, statement)


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of an empty database on the server of DATABASE_URL, and drop it afterwards."""
    database_url = replace_database_name(get_database_url(), f"havenline_test_{uuid4().hex[:12]}")
    await create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        statement = f"DROP DATABASE {quote_database_name(database_url)} WITH (FORCE)"
        await execute_maintenance_statement(database_url, statement)
