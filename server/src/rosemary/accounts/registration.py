"""Sign-up, and verification of a first or changed email address."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.codes import consume_code, send_code
from rosemary.accounts.errors import EmailTakenError
from rosemary.accounts.limits import EMAIL_CHANGES_PER_USER
from rosemary.accounts.mail import build_email_change_notice
from rosemary.accounts.models import CodePurpose, User
from rosemary.accounts.passwords import hash_password
from rosemary.accounts.schemas import SignupRequest
from rosemary.accounts.tokens import revoke_all_tokens
from rosemary.core.database import acquire_advisory_lock
from rosemary.core.rate_limits import count_attempt
from rosemary.core.settings import Settings
from rosemary.core.tasks import enqueue_mail


async def lock_user_by_email(session: AsyncSession, email: str) -> User | None:
    """Return the user who has `email`, and lock the address even if nobody has it."""
    await acquire_advisory_lock(session, f"email:{email}")
    return (await session.scalars(select(User).where(User.email == email))).one_or_none()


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


def get_unverified_email(user: User) -> str | None:
    return user.pending_email or (None if user.email_verified else user.email)


async def send_verification_code(session: AsyncSession, settings: Settings, user: User) -> None:
    if email := get_unverified_email(user):
        await send_code(session, settings, user, CodePurpose.VERIFY_EMAIL, email)


async def request_email_change(
    session: AsyncSession, settings: Settings, user: User, email: str
) -> None:
    """Keep `email` in `pending_email` until it is verified. The current one cancels a change."""
    await count_attempt(session, EMAIL_CHANGES_PER_USER, user.id)
    holder = await lock_user_by_email(session, email)
    if holder is not None and holder is not user and holder.email_verified:
        raise EmailTakenError
    user.pending_email = None if email == user.email else email
    await send_verification_code(session, settings, user)


async def cancel_email_change(session: AsyncSession, settings: Settings, user: User) -> None:
    """Discard `pending_email`. An unverified account gets a new code at its own address."""
    if user.pending_email is not None:
        user.pending_email = None
        await send_verification_code(session, settings, user)


async def confirm_email(session: AsyncSession, settings: Settings, user: User, code: str) -> bool:
    """Verify the user's unverified address; return False if `code` is not valid."""
    email = get_unverified_email(user)
    if email is None:
        return True
    holder = await lock_user_by_email(session, email)
    if not await consume_code(session, settings, user, CodePurpose.VERIFY_EMAIL, email, code):
        return False
    if holder is not None and holder is not user:
        if holder.email_verified:
            raise EmailTakenError
        # An unverified account owns no content.
        await session.delete(holder)
        await session.flush()
    if user.email_verified:
        enqueue_mail(session, build_email_change_notice(settings, user.email, email))
    user.email = email
    user.email_verified = True
    user.pending_email = None
    return True
