import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import update

from rosemary.accounts.models import User
from rosemary.core.database import get_current_time
from rosemary.core.events import build_user_topic
from rosemary.subscriptions.service import record_purchase
from rosemary.subscriptions.verifier import Store


async def test_new_account_has_no_plan(client, user):
    response = await client.get("/plan", headers=user.headers)

    assert response.json() == {
        "status": "none",
        "periodEnd": None,
        "productId": "app.rosemary.memorials.plus",
        "canVerifyPurchases": True,
    }


async def test_server_without_a_verifier_says_so(client, user, replace_services):
    replace_services()

    response = await client.get("/plan", headers=user.headers)

    assert response.json()["canVerifyPurchases"] is False


async def test_store_without_a_verifier_is_refused(client, user):
    body = {"store": "play_store", "transactionId": "1000"}

    response = await client.post("/plan/purchases", json=body, headers=user.headers)

    assert response.json()["code"] == "store_not_supported"


async def test_plan_covers_the_buyers_memorials(client, subscription, user, create_memorial):
    memorial = await create_memorial(owner_id=user.id)

    response = await client.get(f"/memorials/{memorial.id}", headers=user.headers)

    assert response.json()["plusEnabled"] is True


async def test_repeated_submission_succeeds(subscription, user, submit_purchase):
    response = await submit_purchase(user, subscription.transaction_id)

    assert response.json()["status"] == "active"


async def test_forged_purchase_grants_nothing(app_store, user, submit_purchase, get_plan_status):
    response = await submit_purchase(user, "2000000123456789")

    assert response.json()["code"] == "purchase_invalid"
    assert await get_plan_status(user) == "none"


async def test_purchase_of_another_account_grants_nothing(
    app_store, user, owner, submit_purchase, get_plan_status
):
    subscription = app_store.create_subscription(owner.id)

    response = await submit_purchase(user, subscription.transaction_id)

    assert response.json()["code"] == "purchase_owned_by_another_account"
    assert await get_plan_status(user) == "none"


async def test_purchase_without_an_account_token_grants_nothing(
    app_store, user, submit_purchase, get_plan_status
):
    subscription = app_store.create_subscription(account_token=None)

    await submit_purchase(user, subscription.transaction_id)

    assert await get_plan_status(user) == "none"


async def test_restore_reassigns_the_purchase_of_a_closed_account(
    subscription, user, owner, submit_purchase, execute_statement
):
    await execute_statement(
        update(User).where(User.id == user.id).values(deleted_at=get_current_time())
    )

    response = await submit_purchase(owner, subscription.transaction_id)

    assert response.json()["status"] == "active"


async def test_purchase_of_a_purged_account_goes_to_one_of_two_accounts(
    app_store, user, owner, submit_purchase
):
    subscription = app_store.create_subscription(account_token=uuid4())

    responses = await asyncio.gather(
        submit_purchase(user, subscription.transaction_id),
        submit_purchase(owner, subscription.transaction_id),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_subscribing_again_from_another_account_moves_the_purchase(
    subscription, user, owner, submit_purchase, get_plan_status
):
    subscription.account_token = owner.id

    await submit_purchase(owner, subscription.transaction_id)

    assert (await get_plan_status(user), await get_plan_status(owner)) == ("none", "active")


async def test_expired_purchase_does_not_replace_an_active_one(
    app_store, subscription, user, submit_purchase
):
    expired_subscription = app_store.create_subscription(user.id, status=2)

    response = await submit_purchase(user, expired_subscription.transaction_id)

    assert response.json()["status"] == "active"


async def test_purchase_that_lasts_longest_sets_the_period_end(
    app_store, subscription, user, submit_purchase
):
    later_end = subscription.expires_at + timedelta(days=30)
    later_subscription = app_store.create_subscription(user.id, expires_at=later_end)

    response = await submit_purchase(user, later_subscription.transaction_id)

    assert datetime.fromisoformat(response.json()["periodEnd"]) == later_end


async def test_delayed_reply_does_not_overwrite_a_newer_one(
    context, app_store, user, submit_purchase, get_plan_status
):
    subscription = app_store.create_subscription(user.id, status=2)
    requested_at = get_current_time()
    expired_purchase = await app_store.verifier.fetch_purchase(subscription.transaction_id)
    subscription.status = 1
    await submit_purchase(user, subscription.transaction_id)

    async with context.session_factory.begin() as session:
        await record_purchase(session, Store.APP_STORE, expired_purchase, requested_at, None)

    assert await get_plan_status(user) == "active"


async def test_no_connection_is_held_while_the_store_answers(
    client, context, app_store, user, submit_purchase
):
    connection_counts = []
    app_store.request_callback = lambda: connection_counts.append(context.engine.pool.checkedout())

    await submit_purchase(user, app_store.create_subscription(user.id).transaction_id)
    await client.post("/plan/refresh", headers=user.headers)

    assert connection_counts == [0, 0]


async def test_purchase_publishes_live_events(
    app_store, user, submit_purchase, record_published_events
):
    async with record_published_events() as resources_by_topic:
        await submit_purchase(user, app_store.create_subscription(user.id).transaction_id)

    assert resources_by_topic[build_user_topic(user.id)] == {"plan", "me"}
