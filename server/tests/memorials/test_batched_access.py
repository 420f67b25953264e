import asyncio

import pytest
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncConnection

from dev.query_log import record_queries
from rosemary.core.engine import DatabaseConnectionError
from rosemary.memorials.batched_access import require_view_permission
from rosemary.memorials.errors import MemorialPrivateError
from rosemary.memorials.models import Memorial


@pytest.fixture
def start_check(context):
    def start_check(memorial, user_id=None):
        return asyncio.create_task(require_view_permission(context, memorial.qr_slug, user_id))

    return start_check


async def test_simultaneous_checks_share_one_query(
    context, start_check, public_memorial, private_memorial
):
    with record_queries(context.engine) as queries:
        access, error = await asyncio.gather(
            start_check(public_memorial), start_check(private_memorial), return_exceptions=True
        )

    assert len(queries) == 1
    assert (access.memorial_id, type(error)) == (public_memorial.id, MemorialPrivateError)


async def test_role_is_not_shared_with_simultaneous_visitor(start_check, private_memorial, owner):
    access, error = await asyncio.gather(
        start_check(private_memorial, owner.id),
        start_check(private_memorial),
        return_exceptions=True,
    )

    assert (access.role, type(error)) == ("owner", MemorialPrivateError)


async def test_check_does_not_join_query_in_progress(
    monkeypatch, start_check, public_memorial, execute_statement
):
    execute, has_executed, may_return = AsyncConnection.execute, asyncio.Event(), asyncio.Event()

    async def execute_and_wait(*arguments):
        result = await execute(*arguments)
        has_executed.set()
        await may_return.wait()
        return result

    with monkeypatch.context() as patch:
        patch.setattr(AsyncConnection, "execute", execute_and_wait)
        earlier_check = start_check(public_memorial)
        await has_executed.wait()
    await execute_statement(update(Memorial).values(visibility="private"))
    later_check = start_check(public_memorial)
    may_return.set()

    await earlier_check
    with pytest.raises(MemorialPrivateError):
        await later_check


async def test_cancelled_check_does_not_cancel_its_batch(start_check, public_memorial):
    cancelled_check, other_check = start_check(public_memorial), start_check(public_memorial)
    await asyncio.sleep(0)

    cancelled_check.cancel()

    assert (await other_check).memorial_id == public_memorial.id


async def test_check_succeeds_after_failed_connection(monkeypatch, start_check, public_memorial):
    async def refuse_connection(*_arguments, **_options):
        raise DatabaseConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(AsyncConnection, "start", refuse_connection)
        with pytest.raises(DatabaseConnectionError):
            await start_check(public_memorial)

    assert (await start_check(public_memorial)).memorial_id == public_memorial.id
