import asyncio
from datetime import datetime, timedelta

import pytest

from rosemary.core.database import get_current_time


def build_credentials(user, **fields):
    return {"email": user.email, "password": user.password} | fields


async def test_preview_lists_memorials_with_their_plaques(client, owner, paid_order):
    preview = (await client.get("/me/deletion-preview", headers=owner.headers)).json()

    [memorial] = preview["memorials"]
    assert (memorial["fullName"], memorial["plaqueCount"]) == ("Ada Quill", 1)


async def test_wrong_password_keeps_the_account_open(client, user):
    body = {"password": "wrong"}
    response = await client.request("DELETE", "/me", json=body, headers=user.headers)

    assert response.json()["fieldErrors"] == {"password": "wrong_password"}
    assert (await client.get("/me", headers=user.headers)).status_code == 200


async def test_closure_revokes_tokens_permanently(client, user, close_account):
    await close_account(user)
    await client.post("/auth/restore", json=build_credentials(user))

    assert (await client.get("/me", headers=user.headers)).status_code == 401


async def test_closure_removes_memorials_at_once(client, owner, public_memorial, close_account):
    await close_account(owner)

    assert (await client.get(f"/memorials/{public_memorial.id}")).status_code == 404


async def test_no_concurrently_created_memorial_stays_available(
    client, owner, close_account, search_names
):
    body = {
        "fullName": "Ada Quill",
        "birthDate": "1938-03-14",
        "passingDate": "2024-11-02",
        "visibility": "public",
    }

    async def create_memorials_until_refused():
        while (await client.post("/memorials", json=body, headers=owner.headers)).is_success:
            pass

    await asyncio.gather(
        close_account(owner), *(create_memorials_until_refused() for _ in range(3))
    )

    assert await search_names("ada") == []


async def test_login_to_closed_account_gives_the_purge_time(client, user, close_account):
    purge_at = datetime.fromisoformat((await close_account(user))["purgeAt"])

    error = (await client.post("/auth/login", json=build_credentials(user))).json()

    assert error["code"] == "account_closed"
    assert datetime.fromisoformat(error["details"]["purgeAt"]) == purge_at.replace(microsecond=0)


@pytest.mark.parametrize("path", ["/auth/login", "/auth/restore"])
async def test_wrong_password_does_not_reveal_the_closure(client, user, close_account, path):
    await close_account(user)

    response = await client.post(path, json=build_credentials(user, password="wrong"))

    assert response.json()["code"] == "invalid_credentials"


async def test_restore_keeps_a_separately_deleted_memorial_deleted(
    client, owner, public_memorial, private_memorial, delete_memorial, close_account
):
    await delete_memorial(private_memorial)
    await close_account(owner)

    token = (await client.post("/auth/restore", json=build_credentials(owner))).json()["token"]

    response = await client.get("/memorials", headers={"Authorization": f"Bearer {token}"})
    assert [item["id"] for item in response.json()["items"]] == [str(public_memorial.id)]


async def test_password_reset_leads_to_the_restore_offer(client, user, close_account, inbox):
    await close_account(user)
    await client.post("/auth/password-reset", json={"email": user.email})
    credentials = build_credentials(user, password="lavender in july")

    body = credentials | {"code": inbox.get_latest_code(user.email)}
    response = await client.post("/auth/password-reset/confirm", json=body)

    assert response.json()["code"] == "account_closed"
    assert (await client.post("/auth/restore", json=credentials)).status_code == 200


async def test_address_is_reserved_until_the_purge(client, user, close_account, run_deletion_jobs):
    await close_account(user)
    body = build_credentials(user, displayName="Noor")

    early_response = await client.post("/auth/signup", json=body)
    await run_deletion_jobs(after_days=30)
    late_response = await client.post("/auth/signup", json=body)

    assert (early_response.status_code, late_response.status_code) == (409, 201)


async def test_signup_replaces_a_closed_unverified_account(
    client, unverified_user, close_account, run_deletion_jobs
):
    await close_account(unverified_user)

    body = build_credentials(unverified_user, displayName="Noor")
    token = (await client.post("/auth/signup", json=body)).json()["token"]
    await run_deletion_jobs(after_days=30)

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert response.status_code == 200


async def test_user_gets_one_confirmation_and_one_warning(
    owner, public_memorial, close_account, run_deletion_jobs, inbox
):
    await close_account(owner)
    await run_deletion_jobs(after_days=23)
    await run_deletion_jobs(after_days=1)

    confirmation, warning = inbox.list_mail(owner.email)
    assert confirmation.subject == "Your Rosemary account is closed"
    assert warning.subject.startswith("Your Rosemary account will be erased on")


async def test_subscriber_is_told_to_cancel_plus(create_user, close_account, inbox):
    period_end = get_current_time() + timedelta(days=10)
    user = await create_user(plus_status="active", plus_period_end=period_end)

    await close_account(user)

    assert "will keep renewing" in inbox.list_mail(user.email)[0].text
