async def test_display_name_can_be_changed(client, user):
    await client.patch("/me", json={"displayName": " Noor  Haddad "}, headers=user.headers)

    response = await client.get("/me", headers=user.headers)

    assert response.json()["displayName"] == "Noor Haddad"


async def test_verified_email_change_requires_password(client, user):
    response = await client.patch("/me", json={"email": "new@example.com"}, headers=user.headers)

    assert response.json()["fieldErrors"] == {"currentPassword": "wrong_password"}


async def test_changed_email_stays_pending_until_verified(user, request_email_change):
    profile = await request_email_change(user, "new@example.com")

    assert (profile["email"], profile["pendingEmail"]) == (user.email, "new@example.com")


async def test_former_address_is_mailed_after_verified_change(user, change_email, inbox):
    await change_email(user, "new@example.com")

    [notice] = inbox.list_mail(user.email)
    assert "new@example.com" in notice.text


async def test_code_of_cancelled_email_change_has_no_effect(
    client, user, request_email_change, inbox
):
    await request_email_change(user, "new@example.com")

    await client.delete("/me/pending-email", headers=user.headers)

    code = inbox.get_latest_code("new@example.com")
    profile = (await client.post("/auth/verify", json={"code": code}, headers=user.headers)).json()
    assert (profile["email"], profile["pendingEmail"]) == (user.email, None)


async def test_former_address_can_be_used_again(log_in, user, change_email):
    for email in ("new@example.com", user.email, "new@example.com"):
        await change_email(user, email)

    assert (await log_in("new@example.com", user.password)).status_code == 200


async def test_address_of_a_verified_account_is_refused(client, user, owner):
    body = {"email": owner.email, "currentPassword": user.password}

    response = await client.patch("/me", json=body, headers=user.headers)

    assert response.json()["fieldErrors"] == {"email": "email_taken"}


async def test_address_that_was_verified_meanwhile_is_refused(
    client, user, create_user, request_email_change, inbox
):
    await request_email_change(user, "new@example.com")
    await create_user(email="new@example.com")

    code = inbox.get_latest_code("new@example.com")
    response = await client.post("/auth/verify", json={"code": code}, headers=user.headers)

    assert response.json()["code"] == "email_taken"


async def test_change_deletes_an_unverified_account_with_the_address(
    client, user, unverified_user, change_email
):
    await change_email(user, unverified_user.email)

    assert (await client.get("/me", headers=unverified_user.headers)).status_code == 401
