import asyncio
from datetime import timedelta

import pytest

from rosemary.core.database import get_current_time

EMAIL = "ruth@example.com"
SIGNUP_BODY = {"email": EMAIL, "password": "a long password", "displayName": "Ruth"}


async def sign_up(client, **overrides):
    response = await client.post("/auth/signup", json=SIGNUP_BODY | overrides)
    return {"Authorization": f"Bearer {response.json()['token']}"}


async def submit_code(client, headers, code):
    return await client.post("/auth/verify", json={"code": code}, headers=headers)


async def test_new_account_is_unverified(client):
    response = await client.post("/auth/signup", json=SIGNUP_BODY)

    assert response.json()["user"]["emailVerified"] is False


async def test_email_is_trimmed_and_lowercased(client):
    response = await client.post("/auth/signup", json=SIGNUP_BODY | {"email": " Ruth@Example.COM "})

    assert response.json()["user"]["email"] == EMAIL


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "ruth@", "invalid_email"),
        ("password", "short", "too_short"),
        ("displayName", "  ", "too_short"),
        ("displayName", "R" * 81, "too_long"),
        ("displayName", "Ru\x00th", "invalid_characters"),
    ],
)
async def test_invalid_field_is_named(client, field, value, expected_code):
    response = await client.post("/auth/signup", json=SIGNUP_BODY | {field: value})

    assert response.json()["fieldErrors"] == {field: expected_code}


async def test_mailed_code_verifies_email(client, inbox):
    headers = await sign_up(client)

    response = await submit_code(client, headers, inbox.get_latest_code(EMAIL))

    assert response.json()["emailVerified"] is True


async def test_code_with_spaces_is_accepted(client, inbox):
    headers = await sign_up(client)

    response = await submit_code(client, headers, " ".join(inbox.get_latest_code(EMAIL)))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "zero",
    ["\N{ARABIC-INDIC DIGIT ZERO}", "\N{DEVANAGARI DIGIT ZERO}", "\N{FULLWIDTH DIGIT ZERO}"],
)
async def test_code_in_the_digits_of_another_script_is_accepted(client, inbox, zero):
    headers = await sign_up(client)
    code = "".join(chr(ord(zero) + int(digit)) for digit in inbox.get_latest_code(EMAIL))

    assert (await submit_code(client, headers, code)).status_code == 200


async def test_code_expires_after_15_minutes(client, inbox, time_machine):
    headers = await sign_up(client)
    time_machine.move_to(get_current_time() + timedelta(minutes=15, seconds=1))

    response = await submit_code(client, headers, inbox.get_latest_code(EMAIL))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


async def test_code_is_invalid_after_five_concurrent_wrong_attempts(client, inbox):
    headers = await sign_up(client)
    await asyncio.gather(*(submit_code(client, headers, "0") for _ in range(5)))

    response = await submit_code(client, headers, inbox.get_latest_code(EMAIL))

    assert response.status_code == 400


async def test_sixth_code_in_an_hour_is_rate_limited(client):
    headers = await sign_up(client)
    for _ in range(4):
        await client.post("/auth/resend-code", headers=headers)

    response = await client.post("/auth/resend-code", headers=headers)

    assert response.status_code == 429


async def test_verified_email_cannot_be_registered_again(client, user):
    response = await client.post("/auth/signup", json=SIGNUP_BODY | {"email": user.email})

    assert response.json()["fieldErrors"] == {"email": "email_taken"}


async def test_repeated_signup_revokes_tokens_of_unverified_account(client):
    first_headers = await sign_up(client)
    await sign_up(client, password="another password")

    response = await client.get("/me", headers=first_headers)

    assert response.status_code == 401


async def test_repeated_signup_replaces_password_of_unverified_account(client):
    await sign_up(client)
    await sign_up(client, password="another password")

    response = await client.post("/auth/login", json=SIGNUP_BODY)

    assert response.status_code == 401


async def test_corrected_email_replaces_mistyped_one_when_verified(client, inbox):
    headers = await sign_up(client, email="rtuh@example.com")
    await client.patch("/me", json={"email": EMAIL}, headers=headers)

    response = await submit_code(client, headers, inbox.get_latest_code(EMAIL))

    assert response.json()["email"] == EMAIL


async def test_code_for_one_address_does_not_verify_another(client, inbox):
    headers = await sign_up(client)
    await client.patch("/me", json={"email": "other@example.com"}, headers=headers)

    response = await submit_code(client, headers, inbox.get_latest_code(EMAIL))

    assert response.status_code == 400
