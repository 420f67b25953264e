import socket
from dataclasses import replace
from datetime import datetime, timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import Response
from fastapi.responses import HTMLResponse, JSONResponse
from sqlalchemy import update

from rosemary.accounts.models import User
from rosemary.core.database import get_current_time
from rosemary.subscriptions.app_store import create_app_store_verifier
from rosemary.subscriptions.errors import StoreUnavailableError


@pytest.mark.parametrize(
    ("apple_status", "auto_renew_status", "expected_status"),
    [
        (1, 1, "active"),
        (1, 0, "canceling"),
        (2, 0, "expired"),
        (3, 1, "expired"),
        (5, 0, "expired"),
    ],
)
async def test_apple_status_sets_plan_status(
    app_store, user, submit_purchase, apple_status, auto_renew_status, expected_status
):
    subscription = app_store.create_subscription(
        user.id, status=apple_status, auto_renew_status=auto_renew_status
    )

    plan = (await submit_purchase(user, subscription.transaction_id)).json()

    assert plan["status"] == expected_status
    assert datetime.fromisoformat(plan["periodEnd"]) == subscription.expires_at


async def test_billing_grace_period_is_active_until_its_end(app_store, user, submit_purchase):
    now = get_current_time().replace(microsecond=0)
    subscription = app_store.create_subscription(
        user.id,
        status=4,
        expires_at=now - timedelta(days=10),
        grace_period_expires_at=now + timedelta(days=6),
    )

    plan = (await submit_purchase(user, subscription.transaction_id)).json()

    assert plan["status"] == "active"
    assert datetime.fromisoformat(plan["periodEnd"]) == subscription.grace_period_expires_at


async def test_production_purchase_skips_the_sandbox(app_store, subscription):
    assert app_store.requested_environments == ["Production"]


@pytest.fixture
def tester(user, context, monkeypatch):
    monkeypatch.setattr(context.settings, "sandbox_tester_emails", [user.email])
    return user


async def test_sandbox_purchase_of_an_unlisted_account_grants_nothing(
    app_store, tester, owner, submit_purchase, get_plan_status
):
    subscription = app_store.create_subscription(owner.id, environment="Sandbox")

    response = await submit_purchase(owner, subscription.transaction_id)

    assert response.json()["code"] == "sandbox_purchase_refused"
    assert await get_plan_status(owner) == "none"


async def test_sandbox_purchase_for_an_unverified_tester_address_grants_nothing(
    app_store, tester, owner, submit_purchase, get_plan_status, execute_statement
):
    await execute_statement(update(User).filter_by(id=tester.id).values(email_verified=False))
    subscription = app_store.create_subscription(tester.id, environment="Sandbox")

    await submit_purchase(owner, subscription.transaction_id)

    assert await get_plan_status(tester) == "none"


async def test_sandbox_is_asked_after_production(app_store, tester, submit_purchase):
    subscription = app_store.create_subscription(tester.id, environment="Sandbox")

    response = await submit_purchase(tester, subscription.transaction_id)

    assert response.json()["status"] == "active"
    assert app_store.requested_environments == ["Production", "Sandbox"]


async def test_sandbox_purchase_works_while_production_refuses_the_token(
    app_store, tester, submit_purchase
):
    subscription = app_store.create_subscription(tester.id, environment="Sandbox")
    app_store.forced_responses["Production"] = Response(status_code=401)

    response = await submit_purchase(tester, subscription.transaction_id)

    assert response.json()["status"] == "active"


@pytest.mark.parametrize("field_name", ["bundle_id", "product_id"])
async def test_purchase_of_another_app_or_product_is_invalid(
    app_store, user, submit_purchase, field_name
):
    subscription = app_store.create_subscription(user.id, **{field_name: "com.example.other"})

    response = await submit_purchase(user, subscription.transaction_id)

    assert response.json()["code"] == "purchase_invalid"


async def test_malformed_transaction_id_is_not_sent_to_the_store(app_store, user, submit_purchase):
    response = await submit_purchase(user, "..")

    assert response.json()["code"] == "purchase_invalid"
    assert app_store.requested_environments == []


@pytest.mark.parametrize(
    "store_response",
    [
        JSONResponse({"errorCode": 5000001}, 500),
        JSONResponse({"errorCode": 4290000}, 429),
        JSONResponse({"errorCode": 4040006}, 404),
        HTMLResponse("<h1>Not found</h1>", 404),
        HTMLResponse("<h1>Maintenance</h1>"),
        JSONResponse({"data": [{"lastTransactions": [{"signedTransactionInfo": "truncated"}]}]}),
    ],
)
async def test_indefinite_answer_is_an_outage(app_store, user, submit_purchase, store_response):
    app_store.forced_responses["Production"] = store_response

    response = await submit_purchase(user, "1000")

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


async def test_revoked_api_key_is_an_outage(app_store, subscription, user, submit_purchase):
    app_store.api_key = ec.generate_private_key(ec.SECP256R1())

    response = await submit_purchase(user, subscription.transaction_id)

    assert response.json()["code"] == "store_unavailable"


async def test_refused_connection_is_an_outage(app_store):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        origin = f"http://127.0.0.1:{bound_socket.getsockname()[1]}"

        with pytest.raises(StoreUnavailableError):
            await replace(app_store.verifier, origins=[origin]).fetch_purchase("1000")


def test_no_verifier_exists_without_settings(settings):
    assert create_app_store_verifier(settings, origins=[]) is None


def test_incomplete_settings_are_refused(settings):
    incomplete_settings = settings.model_copy(update={"app_store_key_id": "TESTKEY123"})

    with pytest.raises(ValueError, match="APP_STORE_ISSUER_ID"):
        create_app_store_verifier(incomplete_settings, origins=[])
