"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from dev.settings import SERVER_DIRECTORY, DevSettings
from rosemary.core.database import build_asyncpg_url


def create_admin_engine(database_url: str) -> AsyncEngine:
    admin_url = build_asyncpg_url(database_url).set(database="postgres")
    return create_async_engine(admin_url, poolclass=NullPool, isolation_level="AUTOCOMMIT")


async def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database
    async with create_admin_engine(database_url).connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": name}):
            await connection.execute(
                text(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0")
            )


async def drop_database(database_url: str) -> None:
    name = make_url(database_url).database
    async with create_admin_engine(database_url).connect() as connection:
        await connection.execute(text(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    asyncio.run(create_database_if_absent(database_url))
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def open_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database on the server of `DATABASE_URL`."""
    url = make_url(DevSettings().database_url.get_secret_value())
    url = url.set(database=f"rosemary_temporary_{secrets.token_hex(6)}")
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        asyncio.run(drop_database(database_url))
