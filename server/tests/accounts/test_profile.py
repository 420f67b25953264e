async def test_display_name_can_be_changed(client, user):
    await client.patch("/me", json={"displayName": " Noor  Haddad "}, headers=user.headers)

    response = await client.get("/me", headers=user.headers)

    assert response.json()["displayName"] == "Noor Haddad"


async def test_verified_email_change_requires_password(client, user):
    response = await client.patch("/me", json={"email": "new@example.com"}, headers=user.headers)

    assert response.json()["fieldErrors"] == {"currentPassword": "wrong_password"}


async def test_changed_email_stays_pending_until_verified(client, user):
    body = {"email": "new@example.com", "currentPassword": user.password}

    profile = (await client.patch("/me", json=body, headers=user.headers)).json()

    assert (profile["email"], profile["pendingEmail"]) == (user.email, "new@example.com")


async def test_former_address_is_mailed_after_verified_change(client, user, inbox):
    body = {"email": "new@example.com", "currentPassword": user.password}
    await client.patch("/me", json=body, headers=user.headers)

    code = inbox.get_latest_code("new@example.com")
    await client.post("/auth/verify", json={"code": code}, headers=user.headers)

    [notice] = inbox.list_mail(user.email)
    assert "new@example.com" in notice.text


async def test_code_of_cancelled_email_change_has_no_effect(client, user, inbox):
    body = {"email": "new@example.com", "currentPassword": user.password}
    await client.patch("/me", json=body, headers=user.headers)

    await client.delete("/me/pending-email", headers=user.headers)

    code = inbox.get_latest_code("new@example.com")
    profile = (await client.post("/auth/verify", json={"code": code}, headers=user.headers)).json()
    assert (profile["email"], profile["pendingEmail"]) == (user.email, None)
