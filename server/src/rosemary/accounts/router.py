from fastapi import APIRouter, Depends, Response
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts import password_reset, registration, verification
from rosemary.accounts.closure import RECOVERY_PERIOD, lock_open_account
from rosemary.accounts.credentials import authenticate_credentials, replace_password
from rosemary.accounts.dependencies import BearerToken, CurrentUser
from rosemary.accounts.errors import (
    AccountClosedError,
    InvalidCodeError,
    InvalidCredentialsError,
    WrongPasswordError,
)
from rosemary.accounts.limits import AUTH_REQUESTS_PER_IP
from rosemary.accounts.models import User
from rosemary.accounts.schemas import (
    AuthResponse,
    LoginRequest,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SignupRequest,
    UserResponse,
    UserUpdate,
    VerifyEmailRequest,
)
from rosemary.accounts.tokens import issue_token, revoke_token
from rosemary.core.context import Context
from rosemary.core.rate_limits import limit_requests_per_ip
from rosemary.core.settings import Settings
from rosemary.core.transactions import DatabaseSession

router = APIRouter(tags=["accounts"])
ip_limit = Depends(limit_requests_per_ip(AUTH_REQUESTS_PER_IP))


def build_auth_response(session: AsyncSession, settings: Settings, user: User) -> AuthResponse:
    return AuthResponse(
        token=issue_token(session, settings, user), user=UserResponse.model_validate(user)
    )


def build_login_response(
    session: AsyncSession, settings: Settings, user: User
) -> AuthResponse | Response:
    if user.deleted_at is not None:
        return AccountClosedError(user.deleted_at + RECOVERY_PERIOD).build_response()
    return build_auth_response(session, settings, user)


@router.post("/auth/signup", status_code=201, dependencies=[ip_limit])
async def sign_up(body: SignupRequest, session: DatabaseSession, context: Context) -> AuthResponse:
    user = await registration.register_user(session, context.settings, body)
    return build_auth_response(session, context.settings, user)


@router.post("/auth/login", response_model=AuthResponse, dependencies=[ip_limit])
async def log_in(
    body: LoginRequest, session: DatabaseSession, context: Context
) -> AuthResponse | Response:
    user = await authenticate_credentials(session, body)
    if user is None:
        return InvalidCredentialsError().build_response()
    return build_login_response(session, context.settings, user)


@router.post("/auth/logout", status_code=204)
async def log_out(token: BearerToken, session: DatabaseSession, context: Context) -> None:
    await revoke_token(session, context.settings, token)


@router.post("/auth/verify", response_model=UserResponse, dependencies=[ip_limit])
async def verify_email(
    body: VerifyEmailRequest, user: CurrentUser, session: DatabaseSession, context: Context
) -> User | Response:
    if not await verification.confirm_email(session, context.settings, user, body.code):
        return InvalidCodeError().build_response()
    return user


@router.post("/auth/resend-code", status_code=204, dependencies=[ip_limit])
async def resend_code(user: CurrentUser, session: DatabaseSession, context: Context) -> None:
    await lock_open_account(session, user)
    await verification.send_verification_code(session, context.settings, user)


@router.post("/auth/password-reset", status_code=204, dependencies=[ip_limit])
async def request_password_reset(
    body: PasswordResetRequest, session: DatabaseSession, context: Context
) -> None:
    await password_reset.send_reset_code(session, context.settings, body.email)


@router.post("/auth/password-reset/confirm", response_model=AuthResponse, dependencies=[ip_limit])
async def confirm_password_reset(
    body: PasswordResetConfirmation, session: DatabaseSession, context: Context
) -> AuthResponse | Response:
    user = await password_reset.reset_password(session, context.settings, body)
    if user is None:
        return InvalidCodeError().build_response()
    return build_login_response(session, context.settings, user)


@router.get("/me", response_model=UserResponse)
async def get_profile(user: CurrentUser) -> User:
    return user


@router.patch("/me", response_model=UserResponse, dependencies=[ip_limit])
async def update_profile(
    body: UserUpdate, user: CurrentUser, session: DatabaseSession, context: Context
) -> User | Response:
    if body.email is not None and not await verification.request_email_change(
        session, context.settings, user, body.email, body.current_password or ""
    ):
        return WrongPasswordError("currentPassword").build_response()
    if body.display_name is not None:
        user.display_name = body.display_name
    return user


@router.delete("/me/pending-email", response_model=UserResponse)
async def cancel_email_change(
    user: CurrentUser, session: DatabaseSession, context: Context
) -> User:
    await verification.cancel_email_change(session, context.settings, user)
    return user


@router.post("/me/password", status_code=204, dependencies=[ip_limit])
async def change_password(
    body: PasswordChange,
    user: CurrentUser,
    token: BearerToken,
    session: DatabaseSession,
    context: Context,
) -> Response:
    """Set a new password and revoke every token but the caller's."""
    if not await replace_password(session, context.settings, user, token, body):
        return WrongPasswordError("currentPassword").build_response()
    return Response(status_code=204)
