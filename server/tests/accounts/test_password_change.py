import pytest

NEW_PASSWORD = "lavender in july"


@pytest.fixture
def change_password(client, user):
    async def change_password(**fields):
        body = {"currentPassword": user.password, "newPassword": NEW_PASSWORD} | fields
        return await client.post("/me/password", json=body, headers=user.headers)

    return change_password


async def test_only_the_new_password_signs_in(log_in, user, change_password):
    await change_password()

    assert (await log_in(user.email, NEW_PASSWORD)).status_code == 200
    assert (await log_in(user.email, user.password)).status_code == 401


async def test_only_the_callers_token_stays_valid(client, log_in, user, change_password):
    other_token = (await log_in(user.email, user.password)).json()["token"]

    await change_password()

    other_headers = {"Authorization": f"Bearer {other_token}"}
    assert (await client.get("/me", headers=other_headers)).status_code == 401
    assert (await client.get("/me", headers=user.headers)).status_code == 200


async def test_user_is_mailed_a_notice(user, change_password, inbox):
    await change_password()

    assert inbox.list_mail(user.email)[0].subject == "Your Rosemary password was changed"


@pytest.mark.parametrize(
    ("field", "expected_code"),
    [("currentPassword", "wrong_password"), ("newPassword", "too_short")],
)
async def test_refusal_names_the_field(change_password, field, expected_code):
    response = await change_password(**{field: "rose"})

    assert response.json()["fieldErrors"] == {field: expected_code}


async def test_wrong_passwords_are_rate_limited(change_password):
    for _ in range(10):
        await change_password(currentPassword="wrong")

    assert (await change_password()).status_code == 429
