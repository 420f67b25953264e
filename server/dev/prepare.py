"""Checks the prerequisites, then creates, migrates and seeds the development database."""

import asyncio
import shutil

import click
from asyncpg import PostgresError
from redis import Redis
from redis.exceptions import RedisError
from sqlalchemy.exc import DBAPIError

from dev.databases import drop_database, prepare_database
from dev.seed.database import seed_database
from dev.services import create_dev_services
from dev.settings import DATA_DIRECTORY, DevSettings
from rosemary.core.celery_app import run_async_task
from rosemary.core.discovery import import_feature_modules


@click.command()
@click.option("--reset", is_flag=True, help="First delete the database, Redis keys and files.")
def prepare_environment(reset: bool) -> None:
    settings = DevSettings()
    database_url = settings.database_url.get_secret_value()
    if shutil.which("ffmpeg") is None:
        raise click.ClickException("ffmpeg is not on PATH.")
    try:
        with Redis.from_url(settings.redis_url.get_secret_value()) as redis:
            keys = list(redis.scan_iter(f"{settings.redis_key_prefix}*"))
            if reset and keys:
                redis.delete(*keys)
    except RedisError as error:
        raise click.ClickException(f"Redis is not reachable at REDIS_URL: {error}") from error
    try:
        if reset:
            asyncio.run(drop_database(database_url))
            shutil.rmtree(DATA_DIRECTORY, ignore_errors=True)
        prepare_database(database_url)
    except (OSError, PostgresError, DBAPIError) as error:
        cause = str(error).splitlines()[0]
        raise click.ClickException(f"PostgreSQL is not usable at DATABASE_URL: {cause}") from error
    DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
    import_feature_modules("models")
    import_feature_modules("tasks")
    run_async_task(settings, create_dev_services(settings), seed_database)


if __name__ == "__main__":
    prepare_environment()
