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
