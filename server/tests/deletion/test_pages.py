from datetime import timedelta

import pytest
from bs4 import BeautifulSoup

from rosemary.core.database import get_current_time


@pytest.fixture
def submit_login_form(client, owner):
    async def submit_login_form(**fields):
        data = {"email": owner.email, "password": owner.password} | fields
        return BeautifulSoup((await client.post("/delete-account", data=data)).text, "html.parser")

    return submit_login_form


@pytest.fixture
async def confirmation_token(submit_login_form):
    return (await submit_login_form()).select_one("[name=token]")["value"]


async def is_account_open(client, user):
    return (await client.get("/me", headers=user.headers)).is_success


async def test_review_page_shows_names_as_text(create_memorial, submit_login_form):
    await create_memorial(full_name="<b>Ada</b>")

    assert (await submit_login_form()).select_one("h3").text == "<b>Ada</b>"


async def test_account_closes_only_after_confirmation(client, owner, confirmation_token):
    assert await is_account_open(client, owner)

    await client.post("/delete-account/confirm", data={"token": confirmation_token})

    assert not await is_account_open(client, owner)


async def test_repeated_confirmation_sends_one_mail(client, owner, confirmation_token, inbox):
    for _ in range(2):
        response = await client.post("/delete-account/confirm", data={"token": confirmation_token})
        assert "Your account is closed" in response.text

    assert len(inbox.list_mail(owner.email)) == 1


async def test_expired_token_is_refused(client, owner, confirmation_token, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=31))

    await client.post("/delete-account/confirm", data={"token": confirmation_token})

    assert await is_account_open(client, owner)


async def test_token_is_bound_to_its_user(client, owner, user, confirmation_token):
    token = confirmation_token.replace(str(owner.id), str(user.id))

    await client.post("/delete-account/confirm", data={"token": token})

    assert await is_account_open(client, user)


async def test_malformed_token_is_refused(client):
    response = await client.post("/delete-account/confirm", data={"token": "a.b.c"})

    assert response.status_code == 400


@pytest.mark.parametrize("fields", [{"password": "wrong"}, {"password": ""}, {"email": "a\x00"}])
async def test_wrong_credentials_show_an_error(submit_login_form, fields):
    page = await submit_login_form(**fields)

    assert "don’t match" in page.select_one("[role=alert]").text


async def test_password_attempts_are_limited(submit_login_form):
    for _ in range(10):
        await submit_login_form(password="wrong")

    assert "Too many attempts" in (await submit_login_form()).select_one("[role=alert]").text
