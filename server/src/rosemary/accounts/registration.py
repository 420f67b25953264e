from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.errors import EmailTakenError
from rosemary.accounts.locking import lock_user_by_email
from rosemary.accounts.models import User
from rosemary.accounts.passwords import hash_password
from rosemary.accounts.schemas import SignupRequest
from rosemary.accounts.tokens import revoke_all_tokens
from rosemary.accounts.verification import send_verification_code
from rosemary.core.settings import Settings


async def register_user(session: AsyncSession, settings: Settings, request: SignupRequest) -> User:
    """Create an account, or replace the unverified account that has `request.email`."""
    password_hash = await hash_password(request.password)
    user = await lock_user_by_email(session, request.email)
    if user is None:
        user = User(email=request.email)
    elif user.email_verified:
        raise EmailTakenError
    else:
        await revoke_all_tokens(session, user)
    user.password_hash = password_hash
    user.display_name = request.display_name
    user.pending_email = None
    user.clear_deletion()
    session.add(user)
    await session.flush()
    await send_verification_code(session, settings, user)
    return user
