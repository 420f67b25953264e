import re
from uuid import UUID

import pytest

from rosemary.accounts.limits import PASSWORD_ATTEMPTS_PER_EMAIL
from rosemary.backoffice import order_routes, report_routes
from rosemary.backoffice.accounts import TOKEN_LIFETIME
from rosemary.backoffice.dependencies import COOKIE_NAME
from rosemary.core.database import get_current_time

PROTECTED_ROUTES = [("GET", "/staff"), ("GET", "/staff/log"), ("POST", "/staff/logout")] + [
    (method, "/staff" + re.sub(r"\{\w+\}", str(UUID(int=1)), route.path))
    for route in order_routes.router.routes + report_routes.router.routes
    for method in route.methods
]
GET_PATHS = [path for method, path in PROTECTED_ROUTES if method == "GET"]
POST_PATHS = [path for method, path in PROTECTED_ROUTES if method == "POST"]


@pytest.mark.parametrize("path", GET_PATHS)
async def test_page_redirects_app_user_to_login(client, user, path):
    response = await client.get(path, headers=user.headers)

    assert response.headers["location"] == "/staff/login"


@pytest.mark.parametrize("path", POST_PATHS)
async def test_form_requires_login(signed_out_staff, path):
    assert (await signed_out_staff.submit_form(path)).url.path == "/staff/login"


@pytest.mark.parametrize("path", ["/staff/login", *POST_PATHS])
async def test_form_requires_csrf_token(staff, path):
    response = await staff.client.post(path, data={"decision": "take_down"})

    assert response.status_code == 403
    assert "This form has expired" in response.text


async def test_csrf_token_from_before_login_is_refused(signed_out_staff):
    csrf_input = (await signed_out_staff.get_page("/staff/login")).select_one("[name=csrf_token]")
    await signed_out_staff.submit_login()

    response = await signed_out_staff.submit_form("/staff/logout", csrf_token=csrf_input["value"])

    assert response.status_code == 403


async def test_login_opens_the_order_queue(signed_out_staff):
    response = await signed_out_staff.submit_login(email=" Staff@Example.com ")

    assert (response.status_code, response.url.path) == (200, "/staff/orders")


async def test_cookie_is_restricted(signed_out_staff):
    response = await signed_out_staff.submit_login()

    attributes = set(response.history[0].headers["set-cookie"].split("; "))
    assert attributes >= {"HttpOnly", "Secure", "SameSite=lax", "Path=/staff"}


async def test_pages_are_not_stored(staff):
    assert (await staff.client.get("/staff/orders")).headers["cache-control"] == "no-store"


@pytest.mark.parametrize(
    "fields",
    [{"password": "wrong"}, {"password": "a\x00"}, {"email": "x@example.com"}, {"email": ""}],
)
async def test_wrong_credentials_are_refused(signed_out_staff, fields):
    response = await signed_out_staff.submit_login(**fields)

    assert response.status_code == 401
    assert "do not match a staff account" in response.text


async def test_app_credentials_are_refused(signed_out_staff, user):
    response = await signed_out_staff.submit_login(email=user.email, password=user.password)

    assert response.status_code == 401


async def test_login_is_rate_limited(signed_out_staff):
    for _ in range(PASSWORD_ATTEMPTS_PER_EMAIL.max_count):
        await signed_out_staff.submit_login(password="wrong")

    assert (await signed_out_staff.submit_login()).status_code == 429


async def test_logout_revokes_the_token(client, staff):
    headers = {"Cookie": f"{COOKIE_NAME}={staff.client.cookies[COOKIE_NAME]}"}

    await staff.submit_form("/staff/logout")

    assert (await client.get("/staff/orders", headers=headers)).status_code == 303


async def test_token_expires(staff, time_machine):
    time_machine.move_to(get_current_time() + TOKEN_LIFETIME)

    assert (await staff.client.get("/staff/orders")).url.path == "/staff/login"
