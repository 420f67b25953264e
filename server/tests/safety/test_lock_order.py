"""Operations that lock the same rows must follow the order in docs/architecture.md."""

from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import update

from rosemary.accounts.closure import RECOVERY_PERIOD
from rosemary.accounts.models import AuthToken, User
from rosemary.core.database import get_current_time
from rosemary.deletion.tasks import purge_expired_deletions
from rosemary.memorials.succession import CLAIM_WAITING_PERIOD, Succession
from rosemary.transfers.tasks import advance_pending_claims


@pytest.fixture
def bind_route(scenario):
    return lambda route_name, actor: partial(scenario.call_route, route_name, actor)


@pytest.mark.parametrize(
    ("route_name", "actor", "closing_actor"),
    [
        ("POST /memorials/{memorial_id}/transfer-offer/accept", "invited", "invited"),
        ("POST /memorials/{memorial_id}/transfer-offer/accept", "invited", "owner"),
        ("PUT /memorials/{memorial_id}/transfer-offer", "owner", "editor"),
        ("PUT /memorials/{memorial_id}/successor", "owner", "editor"),
        ("POST /memorials/{memorial_id}/comments", "invited", "invited"),
        ("DELETE /memorials/{memorial_id}", "owner", "owner"),
        ("POST /orders", "owner", "owner"),
        ("POST /auth/password-reset/confirm", "anonymous", "non_member"),
        ("POST /me/password", "owner", "owner"),
    ],
)
async def test_request_does_not_deadlock_with_a_closure(
    memorial, users, create_comment, bind_route, find_deadlocks, route_name, actor, closing_actor
):
    await create_comment(memorial, author_id=users[closing_actor].id)
    close_account = bind_route("DELETE /me", closing_actor)

    assert await find_deadlocks(bind_route(route_name, actor), close_account) == []


async def test_claim_does_not_deadlock_with_the_successors_closure(
    context, memorial, users, create_comment, execute_statement, bind_route, find_deadlocks
):
    await create_comment(memorial, author_id=users["invited"].id)
    claimed_at = get_current_time() - CLAIM_WAITING_PERIOD
    await execute_statement(update(Succession).values(claimed_at=claimed_at))
    complete_claim = partial(advance_pending_claims, context)

    assert await find_deadlocks(complete_claim, bind_route("DELETE /me", "invited")) == []


async def test_token_renewal_does_not_deadlock_with_a_closure(
    execute_statement, bind_route, find_deadlocks
):
    expires_at = get_current_time() + timedelta(days=1)
    await execute_statement(update(AuthToken).values(expires_at=expires_at))
    close_account = bind_route("POST /delete-account/confirm", "owner")

    assert await find_deadlocks(bind_route("POST /memorials", "owner"), close_account) == []


@pytest.mark.parametrize("route_name", ["PATCH /me", "DELETE /me/pending-email"])
async def test_verification_does_not_deadlock_with_a_change_of_address(
    bind_route, find_deadlocks, route_name
):
    verify_email = bind_route("POST /auth/verify", "unverified")

    assert await find_deadlocks(verify_email, bind_route(route_name, "unverified")) == []


async def test_login_does_not_deadlock_with_a_change_to_the_same_address(
    user, log_in, request_email_change, find_deadlocks
):
    send_login = partial(log_in, user.email, user.password)
    send_change = partial(request_email_change, user, user.email)

    assert await find_deadlocks(send_login, send_change) == []


async def test_revocation_does_not_deadlock_with_the_members_purge(
    context, client, scenario, users, invites, execute_statement, find_deadlocks
):
    deleted_at = get_current_time() - RECOVERY_PERIOD
    await execute_statement(
        update(User).filter_by(id=users["invited"].id).values(deleted_at=deleted_at)
    )
    path = f"/invites/{invites['invited']['id']}"
    revoke_invite = partial(client.delete, path, headers=users["owner"].headers)

    assert await find_deadlocks(revoke_invite, partial(purge_expired_deletions, context)) == []


async def test_closures_that_cancel_the_same_orders_do_not_deadlock(
    owner,
    buyer,
    create_user,
    create_memorial,
    create_cart_item,
    buy_cart,
    close_account,
    find_deadlocks,
):
    async def create_memorials_in_id_order(user):
        memorials = [await create_memorial(user.id, visibility="public") for _ in range(2)]
        return sorted(memorials, key=lambda memorial: memorial.id)

    other_owner = await create_user()
    memorials = await create_memorials_in_id_order(owner)
    other_memorials = await create_memorials_in_id_order(other_owner)
    for memorial, other_memorial in zip(memorials, reversed(other_memorials), strict=True):
        await create_cart_item(buyer, memorial)
        await create_cart_item(buyer, other_memorial)
        await buy_cart(buyer)

    closures = (partial(close_account, user) for user in (owner, other_owner))
    assert await find_deadlocks(*closures) == []
