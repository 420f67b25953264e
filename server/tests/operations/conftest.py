import asyncio
import os
import secrets

import pytest
from click.testing import CliRunner
from pydantic import SecretStr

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
def empty_settings(settings, empty_database_url, tmp_path):
    """Settings with a new database without tables, and a new media directory."""
    database_url = SecretStr(empty_database_url)
    return settings.model_copy(
        update={"database_url": database_url, "media_directory": tmp_path / "restored"}
    )
