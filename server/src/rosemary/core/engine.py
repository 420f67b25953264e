"""The database engine, and how it reports and recovers from an outage."""

from typing import Any

from asyncpg import PostgresError
from pydantic_core import from_json
from sqlalchemy import Dialect, NullPool, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from rosemary.core.database import build_asyncpg_url
from rosemary.core.pool import FairPool
from rosemary.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 20
# Connection exception, deadlock, insufficient resources (a full disk), operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


class DatabaseConnectionError(Exception):
    pass


def is_transient_database_error(error: DBAPIError) -> bool:
    sqlstate = str(getattr(error.orig, "sqlstate", None))
    return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)


def open_connection(
    dialect: Dialect, _record: object, arguments: list[Any], options: dict[str, Any]
) -> DBAPIConnection:
    """Connect, and give a failure a type that tells it apart from a file's OSError."""
    try:
        return dialect.connect(*arguments, **options)
    except (OSError, PostgresError, dialect.loaded_dbapi.Error) as error:
        raise DatabaseConnectionError("PostgreSQL is not usable at DATABASE_URL.") from error


def reject_closed_connection(
    _connection: object, record: ConnectionPoolEntry, _proxy: object
) -> None:
    """Make the pool reconnect. Unlike `pool_pre_ping`, this costs no round trip."""
    if record.driver_connection and record.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the pooled connection.")


def create_database_engine(settings: Settings, *, is_pooled: bool) -> AsyncEngine:
    pool_options = {
        "poolclass": FairPool,
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
    }
    engine = create_async_engine(
        build_asyncpg_url(settings.database_url.get_secret_value()),
        hide_parameters=True,
        json_deserializer=from_json,
        # PostgreSQL writes the timestamps in JSON with the offset of the connection's time zone.
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS, "server_settings": {"TimeZone": "UTC"}},
        **(pool_options if is_pooled else {"poolclass": NullPool}),
    )
    event.listen(engine.sync_engine, "do_connect", open_connection)
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine
