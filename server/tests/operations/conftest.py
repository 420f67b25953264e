import asyncio
import os
import secrets

import pytest
from click.testing import CliRunner
from pydantic import SecretStr
from sqlalchemy import make_url

from dev.databases import create_database_if_absent, drop_database
from rosemary.operations.commands import commands


@pytest.fixture
def production_environment(context):
    """The environment that gives a production entry point the servers of the test."""
    variables = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in context.settings
        if value
    }
    return os.environ | variables | {"SECRET_KEY": secrets.token_hex(32)}


@pytest.fixture
def run_command(production_environment):
    async def run_command(*arguments):
        # A command starts its own event loop, so it needs another thread.
        runner = CliRunner(env=production_environment, catch_exceptions=False)
        return await asyncio.to_thread(runner.invoke, commands, arguments)

    return run_command


@pytest.fixture
async def empty_settings(settings, database_url, tmp_path):
    """Settings with a new database without tables, and a new media directory."""
    url = make_url(database_url).set(database=f"rosemary_temporary_{secrets.token_hex(6)}")
    empty_url = url.render_as_string(hide_password=False)
    await create_database_if_absent(empty_url)
    yield settings.model_copy(
        update={"database_url": SecretStr(empty_url), "media_directory": tmp_path / "restored"}
    )
    await drop_database(empty_url)
