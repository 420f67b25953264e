"""Password reset. Its replies are the same for registered and unknown addresses."""

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.codes import consume_code, count_code_request, send_code
from rosemary.accounts.limits import PASSWORD_ATTEMPTS_PER_EMAIL
from rosemary.accounts.locking import lock_user_by_email
from rosemary.accounts.models import CodePurpose, User
from rosemary.accounts.passwords import hash_password
from rosemary.accounts.schemas import PasswordResetConfirmation
from rosemary.accounts.tokens import revoke_all_tokens
from rosemary.core.rate_limits import reset_attempts
from rosemary.core.settings import Settings


async def send_reset_code(session: AsyncSession, settings: Settings, email: str) -> None:
    user = await lock_user_by_email(session, email)
    if user is None:
        await count_code_request(session, email)
    else:
        await send_code(session, settings, user, CodePurpose.RESET_PASSWORD, email)


async def reset_password(
    session: AsyncSession, settings: Settings, request: PasswordResetConfirmation
) -> User | None:
    """Set the password and revoke every token; return None if `request.code` is not valid."""
    password_hash = await hash_password(request.password)
    user = await lock_user_by_email(session, request.email)
    if user is None or not await consume_code(
        session, settings, user, CodePurpose.RESET_PASSWORD, request.email, request.code
    ):
        return None
    user.password_hash = password_hash
    user.email_verified = True
    user.pending_email = None
    await revoke_all_tokens(session, user)
    await reset_attempts(session, PASSWORD_ATTEMPTS_PER_EMAIL, user.email)
    return user
