"""Upgrades the database schema, and compares its revision with that of this release."""

from functools import cache

from alembic.command import upgrade
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from rosemary.core.context import AppContext
from rosemary.core.settings import Settings


def create_migration_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "rosemary:migrations")
    return config


def upgrade_schema(settings: Settings) -> None:
    config = create_migration_config()
    config.attributes["database_url"] = settings.database_url.get_secret_value()
    upgrade(config, "head")


@cache
def get_release_revision() -> str | None:
    return ScriptDirectory.from_config(create_migration_config()).get_current_head()


def get_database_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()


async def is_schema_current(context: AppContext) -> bool:
    async with context.engine.connect() as connection:
        return await connection.run_sync(get_database_revision) == get_release_revision()
