import asyncio

import pytest
from sqlalchemy import event
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import create_async_engine


@pytest.fixture
async def create_single_connection_engine(context):
    engines = []

    def create_single_connection_engine(timeout_seconds=30):
        engines.append(
            create_async_engine(
                context.engine.url,
                poolclass=type(context.engine.pool),
                pool_size=1,
                max_overflow=0,
                pool_timeout=timeout_seconds,
            )
        )
        return engines[-1]

    yield create_single_connection_engine
    for engine in engines:
        await engine.dispose()


async def test_waiter_is_served_before_later_caller(create_single_connection_engine):
    engine = create_single_connection_engine()
    served_names = []

    async def use_connection():
        async with engine.connect():
            served_names.append("waiter")

    def reconnect_at_once(connection):
        connection.close()
        with engine.sync_engine.connect():
            served_names.append("later caller")

    connection = await engine.connect()
    waiter = asyncio.create_task(use_connection())
    await asyncio.sleep(0)
    await connection.run_sync(reconnect_at_once)
    await waiter

    assert served_names == ["waiter", "later caller"]


async def test_waiter_times_out(create_single_connection_engine):
    engine = create_single_connection_engine(timeout_seconds=0.01)

    async with engine.connect():
        with pytest.raises(PoolTimeoutError):
            await engine.connect()


async def test_failed_connect_releases_permit(create_single_connection_engine):
    engine = create_single_connection_engine(timeout_seconds=0.01)

    @event.listens_for(engine.sync_engine, "do_connect")
    def refuse_connection(*_arguments):
        raise ConnectionRefusedError

    for _ in range(2):
        with pytest.raises(ConnectionRefusedError):
            await engine.connect()
