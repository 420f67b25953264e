"""Fails if the models differ from the schema that the migrations build."""

from alembic import command

from dev.databases import create_alembic_config, open_temporary_database

if __name__ == "__main__":
    with open_temporary_database() as database_url:
        command.check(create_alembic_config(database_url))
