"""The session cookie and the CSRF check of the staff pages."""

from typing import Annotated

from fastapi import Cookie, Depends, Request, Response
from fastapi.responses import RedirectResponse

from rosemary.backoffice.accounts import find_account_by_token
from rosemary.backoffice.models import StaffAccount
from rosemary.core.context import Context
from rosemary.core.errors import ForbiddenError, PageError
from rosemary.core.settings import Settings
from rosemary.core.signing import create_signature, verify_signature
from rosemary.core.transactions import DatabaseSession

COOKIE_NAME = "staff_session"
COOKIE_PATH = "/staff"
LOGIN_PATH = "/staff/login"
CSRF_PURPOSE = "staff_csrf"

CookieToken = Annotated[str, Cookie(alias=COOKIE_NAME, default_factory=str)]


def set_token_cookie(response: Response, settings: Settings, token: str) -> None:
    is_https = settings.app_origin.startswith("https://")
    response.set_cookie(
        COOKIE_NAME, token, path=COOKIE_PATH, secure=is_https, httponly=True, samesite="lax"
    )


def create_csrf_token(settings: Settings, cookie_token: str) -> str:
    return create_signature(settings, CSRF_PURPOSE, cookie_token)


async def verify_csrf_token(request: Request, context: Context, token: CookieToken) -> None:
    """Require each submitted form to hold the signature of the cookie's `token`."""
    if request.method == "GET":
        return
    csrf_token = str((await request.form()).get("csrf_token"))
    if not token or not verify_signature(context.settings, csrf_token, CSRF_PURPOSE, token):
        raise ForbiddenError(f"csrf_token does not match the {COOKIE_NAME} cookie.")


async def get_current_staff(session: DatabaseSession, token: CookieToken) -> StaffAccount:
    account = await find_account_by_token(session, token)
    if account is None:
        raise PageError(RedirectResponse(LOGIN_PATH, 303))
    return account


CurrentStaff = Annotated[StaffAccount, Depends(get_current_staff)]
