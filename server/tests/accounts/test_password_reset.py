NEW_PASSWORD = "a new password"


async def confirm_reset(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return await client.post("/auth/password-reset/confirm", json=body)


async def reset_password(client, inbox, email):
    await client.post("/auth/password-reset", json={"email": email})
    return await confirm_reset(client, email, inbox.get_latest_code(email))


async def test_new_password_works_after_reset(client, inbox, user):
    await reset_password(client, inbox, user.email)

    response = await client.post(
        "/auth/login", json={"email": user.email, "password": NEW_PASSWORD}
    )

    assert response.status_code == 200


async def test_reset_revokes_other_tokens(client, inbox, user):
    await reset_password(client, inbox, user.email)

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 401


async def test_reset_code_works_once(client, inbox, user):
    await reset_password(client, inbox, user.email)

    response = await confirm_reset(client, user.email, inbox.get_latest_code(user.email))

    assert response.status_code == 400


async def test_verification_code_cannot_reset_password(client, inbox, unverified_user):
    await client.post("/auth/resend-code", headers=unverified_user.headers)
    code = inbox.get_latest_code(unverified_user.email)

    response = await confirm_reset(client, unverified_user.email, code)

    assert response.status_code == 400


async def test_reset_replies_do_not_reveal_registration(client, user):
    async def collect_statuses(email):
        return [
            (await client.post("/auth/password-reset", json={"email": email})).status_code
            for _ in range(6)
        ]

    assert await collect_statuses(user.email) == await collect_statuses("nobody@example.com")
