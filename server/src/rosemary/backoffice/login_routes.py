import secrets
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Response
from fastapi.responses import RedirectResponse
from pydantic import ValidationError

from rosemary.accounts.schemas import LoginRequest
from rosemary.backoffice.accounts import issue_token, revoke_token
from rosemary.backoffice.dependencies import (
    COOKIE_NAME,
    COOKIE_PATH,
    LOGIN_PATH,
    CookieToken,
    CurrentStaff,
    create_csrf_token,
    set_token_cookie,
)
from rosemary.backoffice.pages import render_staff_template
from rosemary.core.context import Context
from rosemary.core.rate_limits import RateLimit, limit_requests_per_ip
from rosemary.core.settings import Settings
from rosemary.core.transactions import DatabaseSession

router = APIRouter()

LOGINS_PER_IP = RateLimit("staff_logins", 60, timedelta(minutes=15))


def render_login_form(settings: Settings, token: str, refused_email: str | None) -> Response:
    return render_staff_template(
        "login.html",
        settings,
        200 if refused_email is None else 401,
        csrf_token=create_csrf_token(settings, token),
        refused_email=refused_email,
    )


@router.get("/login")
async def show_staff_login(context: Context, token: CookieToken) -> Response:
    if token:
        return render_login_form(context.settings, token, refused_email=None)
    # Before the login, the cookie identifies nobody and only binds the CSRF token.
    token = secrets.token_urlsafe()
    response = render_login_form(context.settings, token, refused_email=None)
    set_token_cookie(response, context.settings, token)
    return response


@router.post("/login", dependencies=[Depends(limit_requests_per_ip(LOGINS_PER_IP))])
async def submit_staff_login(
    session: DatabaseSession,
    context: Context,
    token: CookieToken,
    email: Annotated[str, Form()] = "",
    password: Annotated[str, Form()] = "",
) -> Response:
    try:
        credentials = LoginRequest(email=email, password=password)
    except ValidationError:
        return render_login_form(context.settings, token, refused_email=email)
    session_token = await issue_token(session, credentials)
    if session_token is None:
        return render_login_form(context.settings, token, refused_email=email)
    response = RedirectResponse("/staff/orders", 303)
    set_token_cookie(response, context.settings, session_token)
    return response


@router.post("/logout")
async def submit_staff_logout(
    account: CurrentStaff, session: DatabaseSession, token: CookieToken
) -> Response:
    await revoke_token(session, account, token)
    response = RedirectResponse(LOGIN_PATH, 303)
    response.delete_cookie(COOKIE_NAME, COOKIE_PATH)
    return response
