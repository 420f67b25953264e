from datetime import timedelta

from rosemary.core.database import get_current_time


async def test_login_token_identifies_user(client, log_in, user):
    token = (await log_in(user.email.upper(), user.password)).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(user.id)


async def test_wrong_password_and_unknown_email_get_same_response(log_in, user):
    wrong_password = await log_in(user.email, "wrong password")
    unknown_email = await log_in("nobody@example.com", "wrong password")

    assert (wrong_password.status_code, wrong_password.json()) == (401, unknown_email.json())


async def test_login_is_rate_limited_after_ten_failures(log_in, user):
    for _ in range(10):
        await log_in(user.email, "wrong password")

    response = await log_in(user.email, user.password)

    assert response.status_code == 429


async def test_login_rate_limit_ends_after_15_minutes(log_in, user, time_machine):
    for _ in range(10):
        await log_in(user.email, "wrong password")
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    response = await log_in(user.email, user.password)

    assert response.status_code == 200
