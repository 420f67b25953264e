"""Login with a password, and the change of a known password."""

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.closure import lock_open_account
from rosemary.accounts.locking import lock_user_by_email
from rosemary.accounts.mail import build_password_change_notice
from rosemary.accounts.models import User
from rosemary.accounts.passwords import check_password, hash_password
from rosemary.accounts.schemas import LoginRequest, PasswordChange
from rosemary.accounts.tokens import decode_token_id, revoke_all_tokens
from rosemary.core.settings import Settings
from rosemary.core.tasks import enqueue_mail


async def authenticate_credentials(session: AsyncSession, request: LoginRequest) -> User | None:
    """Lock and return the open or closed account that `request` matches."""
    user = await lock_user_by_email(session, request.email)
    return user if await check_password(session, request.email, user, request.password) else None


async def replace_password(
    session: AsyncSession, settings: Settings, user: User, token: str, request: PasswordChange
) -> bool:
    """Set the password and keep only `token`; return False if the current password is wrong."""
    # The lock keeps a concurrent login with the old password from outliving the revocation.
    await lock_open_account(session, user)
    if not await check_password(session, user.email, user, request.current_password):
        return False
    user.password_hash = await hash_password(request.new_password)
    await revoke_all_tokens(session, user, except_token_id=decode_token_id(settings, token))
    if user.email_verified:
        enqueue_mail(session, build_password_change_notice(settings, user.email))
    return True
