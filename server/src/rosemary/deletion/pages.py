"""Account deletion on the web: sign in, review, confirm. It needs no cookie or script."""

import math
from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from babel.dates import format_timedelta
from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.closure import RECOVERY_PERIOD
from rosemary.accounts.credentials import authenticate_credentials
from rosemary.accounts.locking import lock_user
from rosemary.accounts.models import User
from rosemary.accounts.router import ip_limit
from rosemary.accounts.schemas import LoginRequest
from rosemary.core.context import Context
from rosemary.core.database import get_current_time
from rosemary.core.errors import RateLimitedError
from rosemary.core.pages import create_page_environment, render_page
from rosemary.core.settings import Settings
from rosemary.core.signing import create_signature, verify_signature
from rosemary.core.transactions import DatabaseSession
from rosemary.deletion.accounts import build_account_preview, close_account
from rosemary.deletion.mail import PLUS_RENEWAL_NOTICE, format_purge_date
from rosemary.subscriptions.entitlement import get_effective_status

router = APIRouter(prefix="/delete-account", include_in_schema=False)
templates = create_page_environment("rosemary.deletion")
templates.globals.update(
    recovery_days=RECOVERY_PERIOD.days, plus_renewal_notice=PLUS_RENEWAL_NOTICE
)

SIGNATURE_PURPOSE = "account_deletion"
CONFIRMATION_LIFETIME = timedelta(minutes=30)
WRONG_CREDENTIALS_MESSAGE = "That email address and password don’t match. Please try again."
EXPIRED_MESSAGE = "That page was open for a while, so nothing was deleted. Please sign in again."

FormField = Annotated[str, Form()]


def create_confirmation_token(settings: Settings, user: User) -> str:
    """Return proof that `user` gave their password. A change of password invalidates it."""
    expiry = int((get_current_time() + CONFIRMATION_LIFETIME).timestamp())
    signature = create_signature(settings, SIGNATURE_PURPOSE, user.id, user.password_hash, expiry)
    return f"{user.id}.{expiry}.{signature}"


async def lock_confirmed_user(session: AsyncSession, settings: Settings, token: str) -> User | None:
    """Return the user of `token`, or None if it is malformed, forged or expired."""
    try:
        user_id, expiry, signature = token.split(".")
        is_expired = int(expiry) < get_current_time().timestamp()
        user = await lock_user(session, User.id == UUID(user_id))
    except ValueError:
        return None
    if user is None or is_expired:
        return None
    signed_values = (user.id, user.password_hash, expiry)
    is_authentic = verify_signature(settings, signature, SIGNATURE_PURPOSE, *signed_values)
    return user if is_authentic else None


def render_login_page(
    settings: Settings, status_code: int = 200, error: str | None = None, email: str = ""
) -> HTMLResponse:
    template = templates.get_template("deletion_login.html")
    return render_page(template, settings, status_code=status_code, error=error, email=email)


def render_rate_limit_page(settings: Settings, error: RateLimitedError, email: str) -> HTMLResponse:
    delay = timedelta(minutes=math.ceil(int(error.headers["Retry-After"]) / 60))
    message = f"Too many attempts. Please try again in {format_timedelta(delay, locale='en')}."
    return render_login_page(settings, error.status_code, message, email)


def render_closed_page(settings: Settings, user: User, purge_at: datetime) -> HTMLResponse:
    return render_page(
        templates.get_template("deletion_closed.html"),
        settings,
        purge_date=format_purge_date(purge_at),
        plus_status=get_effective_status(user),
    )


@router.get("")
async def show_deletion_login_page(context: Context) -> HTMLResponse:
    return render_login_page(context.settings)


@router.post("", dependencies=[ip_limit])
async def show_deletion_review_page(
    session: DatabaseSession, context: Context, email: FormField = "", password: FormField = ""
) -> HTMLResponse:
    settings = context.settings
    try:
        user = await authenticate_credentials(session, LoginRequest(email=email, password=password))
    except ValidationError:
        user = None
    except RateLimitedError as error:
        return render_rate_limit_page(settings, error, email)
    if user is None:
        return render_login_page(settings, 400, WRONG_CREDENTIALS_MESSAGE, email)
    if user.deleted_at is not None:
        return render_closed_page(settings, user, user.deleted_at + RECOVERY_PERIOD)
    response = render_page(
        templates.get_template("deletion_review.html"),
        settings,
        email=user.email,
        preview=await build_account_preview(session, settings, user),
        token=create_confirmation_token(settings, user),
    )
    response.headers["Cache-Control"] = "no-store"
    return response


@router.post("/confirm", dependencies=[ip_limit])
async def confirm_account_deletion(
    session: DatabaseSession, context: Context, token: FormField = ""
) -> HTMLResponse:
    settings = context.settings
    user = await lock_confirmed_user(session, settings, token)
    if user is None:
        return render_login_page(settings, 400, EXPIRED_MESSAGE)
    if user.deleted_at is not None:
        return render_closed_page(settings, user, user.deleted_at + RECOVERY_PERIOD)
    try:
        return render_closed_page(settings, user, await close_account(session, settings, user))
    except RateLimitedError as error:
        return render_rate_limit_page(settings, error, user.email)
