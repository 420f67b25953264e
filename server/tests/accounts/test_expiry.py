from datetime import timedelta

import pytest
from sqlalchemy import select

from rosemary.accounts.models import AuthToken
from rosemary.accounts.tasks import delete_expired_credentials
from rosemary.core.database import get_current_time


@pytest.mark.parametrize(
    ("elapsed_days", "expected_tables"),
    [(0, {"users", "auth_tokens", "email_codes"}), (1, {"users", "auth_tokens"}), (181, {"users"})],
)
async def test_only_expired_credentials_are_deleted(
    client, context, user, time_machine, find_tables_containing, elapsed_days, expected_tables
):
    await client.post("/auth/password-reset", json={"email": user.email})
    time_machine.move_to(get_current_time() + timedelta(days=elapsed_days))

    await delete_expired_credentials(context)

    assert await find_tables_containing(user.id) == expected_tables


async def test_locked_token_is_skipped(context, user, time_machine, find_tables_containing):
    time_machine.move_to(get_current_time() + timedelta(days=181))

    async with context.session_factory.begin() as session:
        await session.execute(select(AuthToken).with_for_update())
        await delete_expired_credentials(context)

    assert "auth_tokens" in await find_tables_containing(user.id)
