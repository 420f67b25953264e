import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from dev import store


@pytest.fixture
async def store_client(context, settings):
    app = FastAPI()
    app.state.context = context
    app.include_router(store.router)
    async with AsyncClient(transport=ASGITransport(app), base_url=settings.app_origin) as client:
        yield client


@pytest.fixture
async def transaction_id(store_client, user):
    response = await store_client.post("/dev/store/purchases", json={"accountToken": str(user.id)})
    return response.json()["transactionId"]


@pytest.mark.parametrize("state", ["active", "canceling", "expired"])
async def test_plan_follows_the_fake_store(
    store_client, transaction_id, user, submit_purchase, state
):
    await store_client.patch(f"/dev/store/purchases/{transaction_id}", json={"state": state})

    response = await submit_purchase(user, transaction_id)

    assert response.json()["status"] == state


async def test_purchases_are_listed_by_account_token(store_client, transaction_id, user, owner):
    await store_client.post("/dev/store/purchases", json={"accountToken": str(owner.id)})

    response = await store_client.get(f"/dev/store/purchases?accountToken={user.id}")

    assert [purchase["transactionId"] for purchase in response.json()] == [transaction_id]
