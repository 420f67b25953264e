from datetime import timedelta

import pytest

from rosemary.core.database import get_current_time


async def log_in(client, email, password):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def test_login_token_identifies_user(client, user):
    token = (await log_in(client, user.email.upper(), user.password)).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(user.id)


async def test_wrong_password_and_unknown_email_get_same_response(client, user):
    wrong_password = await log_in(client, user.email, "wrong password")
    unknown_email = await log_in(client, "nobody@example.com", "wrong password")

    assert (wrong_password.status_code, wrong_password.json()) == (401, unknown_email.json())


async def test_login_is_rate_limited_after_ten_failures(client, user):
    for _ in range(10):
        await log_in(client, user.email, "wrong password")

    response = await log_in(client, user.email, user.password)

    assert response.status_code == 429


async def test_login_rate_limit_ends_after_15_minutes(client, user, time_machine):
    for _ in range(10):
        await log_in(client, user.email, "wrong password")
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    response = await log_in(client, user.email, user.password)

    assert response.status_code == 200


async def test_logout_revokes_token(client, user):
    await client.post("/auth/logout", headers=user.headers)

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 401


async def test_unused_token_expires(client, user, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=181))

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 401


async def test_token_lifetime_renews_with_use(client, user, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=100))
    await client.get("/me", headers=user.headers)
    time_machine.shift(timedelta(days=100))

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 200


@pytest.mark.parametrize("authorization", ["Bearer forged", "Bearer", "Basic YTpi"])
async def test_invalid_token_is_not_treated_as_anonymous(client, public_memorial, authorization):
    response = await client.get(
        f"/memorials/{public_memorial.id}", headers={"Authorization": authorization}
    )

    assert response.status_code == 401
