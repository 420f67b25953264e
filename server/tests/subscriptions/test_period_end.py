from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from rosemary.core.database import get_current_time
from rosemary.core.job_runner import run_job
from rosemary.core.models import Job
from rosemary.subscriptions.tasks import expire_lapsed_plans, refresh_due_purchases

MINUTE = timedelta(minutes=1)


@pytest.fixture
def run_periodic_jobs(app, app_store, execute_statement):
    async def run_periodic_jobs():
        await refresh_due_purchases(app.state.context)
        for job_id in (await execute_statement(select(Job.id))).scalars():
            await run_job(app.state.context, job_id)
        await expire_lapsed_plans(app.state.context)

    return run_periodic_jobs


@pytest.fixture
async def cancelled_subscription(client, subscription, user):
    subscription.auto_renew_status = 0
    await client.post("/plan/refresh", headers=user.headers)
    return subscription


@pytest.mark.parametrize(
    ("offset", "expected_status"), [(-MINUTE, "canceling"), (timedelta(), "expired")]
)
async def test_cancelled_plan_lasts_exactly_until_the_period_end(
    cancelled_subscription, user, get_plan_status, offset, expected_status
):
    with time_machine.travel(cancelled_subscription.expires_at + offset):
        assert await get_plan_status(user) == expected_status


@pytest.mark.parametrize(("offset", "expected_status"), [(-MINUTE, "active"), (MINUTE, "expired")])
async def test_active_plan_lasts_three_more_days_in_an_outage(
    app_store, subscription, user, get_plan_status, run_periodic_jobs, offset, expected_status
):
    app_store.start_outage()

    with time_machine.travel(subscription.expires_at + timedelta(days=3) + offset):
        await run_periodic_jobs()

        assert await get_plan_status(user) == expected_status


async def test_refresh_in_an_outage_returns_the_stored_plan(client, app_store, subscription, user):
    app_store.start_outage()

    response = await client.post("/plan/refresh", headers=user.headers)

    assert response.json()["status"] == "active"


async def test_renewal_is_found_without_the_app(
    subscription, user, get_plan_status, run_periodic_jobs
):
    first_period_end = subscription.expires_at
    subscription.expires_at += timedelta(days=7)

    with time_machine.travel(first_period_end):
        await run_periodic_jobs()

    with time_machine.travel(first_period_end + timedelta(days=6)):
        assert await get_plan_status(user) == "active"


@pytest.mark.parametrize("will_renew", [True, False])
async def test_purge_warning_states_whether_the_store_still_renews(
    subscription,
    user,
    close_account,
    run_periodic_jobs,
    run_deletion_jobs,
    inbox,
    will_renew,
):
    await close_account(user)
    subscription.expires_at += timedelta(days=30)
    subscription.auto_renew_status = int(will_renew)
    await run_deletion_jobs(after_days=22)
    await run_periodic_jobs()

    await run_deletion_jobs(after_days=1)

    [warning] = [mail for mail in inbox.list_mail(user.email) if "erased" in mail.subject]
    assert ("will keep renewing" in warning.text) is will_renew


async def test_failed_renewal_gets_no_outage_grace_period(
    subscription, user, get_plan_status, run_periodic_jobs
):
    subscription.status = 3

    with time_machine.travel(subscription.expires_at + MINUTE):
        await run_periodic_jobs()

        assert await get_plan_status(user) == "expired"


async def test_recovered_payment_reactivates_an_expired_plan(
    subscription, user, get_plan_status, run_periodic_jobs
):
    subscription.status = 3
    with time_machine.travel(subscription.expires_at) as clock:
        await run_periodic_jobs()
        subscription.status = 1
        subscription.expires_at += timedelta(days=7)

        clock.shift(timedelta(days=1) + MINUTE)
        await run_periodic_jobs()

        assert await get_plan_status(user) == "active"


async def test_refund_is_found_within_a_day(subscription, user, get_plan_status, run_periodic_jobs):
    subscription.status = 5

    with time_machine.travel(get_current_time() + timedelta(days=1) + MINUTE):
        await run_periodic_jobs()

        assert await get_plan_status(user) == "expired"


async def test_purchase_is_not_refreshed_before_it_is_due(
    app_store, subscription, run_periodic_jobs
):
    app_store.requested_environments.clear()

    with time_machine.travel(get_current_time() + timedelta(hours=23)):
        await run_periodic_jobs()

    assert app_store.requested_environments == []


async def test_lapse_reaches_the_profile_in_an_outage(
    client, app_store, cancelled_subscription, user, run_periodic_jobs
):
    app_store.start_outage()

    with time_machine.travel(cancelled_subscription.expires_at + MINUTE):
        await run_periodic_jobs()
        response = await client.get("/me", headers=user.headers)

    assert response.json()["plusStatus"] == "expired"
