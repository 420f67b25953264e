"""Conflicting operations that have both started, in each order of the memorial's row lock."""

import asyncio

import pytest
from sqlalchemy import select, update

from rosemary.accounts.closure import RECOVERY_PERIOD
from rosemary.core.database import get_current_time
from rosemary.deletion.tasks import purge_expired_deletions
from rosemary.memorials.models import Memorial
from rosemary.memorials.succession import CLAIM_WAITING_PERIOD, Succession
from rosemary.transfers.tasks import advance_pending_claims


@pytest.fixture
def run_in_lock_order(context, count_blocked_connections):
    """Return a function that queues operations on the memorial's lock, then releases it."""

    async def wait_until_blocked(connection_count):
        async with asyncio.timeout(30):
            while await count_blocked_connections() < connection_count:
                pass

    async def run_in_lock_order(*operations):
        async with asyncio.TaskGroup() as tasks, context.session_factory.begin() as session:
            await session.execute(select(Memorial.id).with_for_update())
            for connection_count, operation in enumerate(operations, start=1):
                tasks.create_task(operation)
                await wait_until_blocked(connection_count)

    return run_in_lock_order


@pytest.fixture
def get_memorial_state(execute_statement):
    """Return a function that gives `(owner_id, is_online)`, or None after the purge."""

    async def get_memorial_state():
        query = select(Memorial.owner_id, Memorial.deleted_at.is_(None))
        return (await execute_statement(query)).one_or_none()

    return get_memorial_state


@pytest.fixture
async def due_claim(successor_invite, execute_statement):
    claimed_at = get_current_time() - CLAIM_WAITING_PERIOD
    await execute_statement(update(Succession).values(claimed_at=claimed_at))


@pytest.fixture
async def due_purge(owner, user, successor_invite, create_offer, close_account, execute_statement):
    await create_offer(user)
    await close_account(owner)
    await execute_statement(
        update(Memorial).values(deleted_at=get_current_time() - RECOVERY_PERIOD)
    )


@pytest.fixture
def assert_outcome(
    client,
    context,
    memorial_path,
    owner,
    user,
    successor_invite,
    accept_offer,
    start_claim,
    close_account,
    run_in_lock_order,
    get_memorial_state,
):
    credentials = {"email": owner.email, "password": owner.password}
    invite_path = f"/invites/{successor_invite['id']}"
    operation_by_name = {
        "accept": lambda: accept_offer(user),
        "claim": lambda: start_claim(user),
        "close": lambda: close_account(owner),
        "complete": lambda: advance_pending_claims(context),
        "decline": lambda: client.post(f"{memorial_path}/claim/decline", headers=owner.headers),
        "delete": lambda: client.delete(memorial_path, headers=owner.headers),
        "purge": lambda: purge_expired_deletions(context),
        "restore": lambda: client.post("/auth/restore", json=credentials),
        "revoke": lambda: client.delete(invite_path, headers=owner.headers),
    }
    state_by_outcome = {
        "kept": (owner.id, True),
        "offline": (owner.id, False),
        "purged": None,
        "transferred": (user.id, True),
    }

    async def assert_outcome(operation_names, expected_outcome):
        await run_in_lock_order(*(operation_by_name[name]() for name in operation_names))
        assert await get_memorial_state() == state_by_outcome[expected_outcome]

    return assert_outcome


@pytest.mark.parametrize(
    ("operation_name", "expected_outcome"),
    [("decline", "kept"), ("revoke", "kept"), ("delete", "offline"), ("close", "transferred")],
)
async def test_claim_completion_sees_the_owners_earlier_change(
    due_claim, assert_outcome, operation_name, expected_outcome
):
    await assert_outcome([operation_name, "complete"], expected_outcome)


@pytest.mark.parametrize("operation_name", ["decline", "revoke", "delete", "close"])
async def test_former_owners_later_change_has_no_effect(due_claim, assert_outcome, operation_name):
    await assert_outcome(["complete", operation_name], "transferred")


@pytest.mark.parametrize("operation_names", [["restore", "complete"], ["complete", "restore"]])
async def test_restoring_the_account_does_not_decline_a_claim(
    owner, due_claim, close_account, assert_outcome, operation_names
):
    await close_account(owner)

    await assert_outcome(operation_names, "transferred")


@pytest.mark.parametrize(
    ("operation_name", "expected_outcome"), [("claim", "offline"), ("accept", "transferred")]
)
async def test_purge_sees_an_earlier_request(
    due_purge, assert_outcome, operation_name, expected_outcome
):
    await assert_outcome([operation_name, "purge"], expected_outcome)


@pytest.mark.parametrize("operation_name", ["claim", "accept"])
async def test_request_after_the_purge_has_no_effect(due_purge, assert_outcome, operation_name):
    await assert_outcome(["purge", operation_name], "purged")


async def test_claim_does_not_complete_against_a_new_owner(
    context, due_claim, recipient, accept_offer, run_in_lock_order, get_memorial_state
):
    await run_in_lock_order(accept_offer(recipient), advance_pending_claims(context))

    assert await get_memorial_state() == (recipient.id, True)


async def test_former_owners_offer_cannot_be_accepted(
    context, user, due_claim, recipient, accept_offer, run_in_lock_order, get_memorial_state
):
    await run_in_lock_order(advance_pending_claims(context), accept_offer(recipient))

    assert await get_memorial_state() == (user.id, True)
