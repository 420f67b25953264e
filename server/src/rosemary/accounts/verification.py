"""Changes a user's email address, and verifies a first or changed one."""

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.closure import lock_open_account
from rosemary.accounts.codes import consume_code, send_code
from rosemary.accounts.errors import EmailTakenError
from rosemary.accounts.limits import EMAIL_CHANGES_PER_USER
from rosemary.accounts.locking import lock_email, lock_users
from rosemary.accounts.mail import build_email_change_notice
from rosemary.accounts.models import CodePurpose, FormerEmail, User
from rosemary.accounts.passwords import check_password
from rosemary.core.rate_limits import count_attempt
from rosemary.core.settings import Settings
from rosemary.core.tasks import enqueue_mail


def get_unverified_email(user: User) -> str | None:
    return user.pending_email or (None if user.email_verified else user.email)


async def send_verification_code(session: AsyncSession, settings: Settings, user: User) -> None:
    """Mail a code to the unverified address of the locked `user`, if there is one."""
    if email := get_unverified_email(user):
        await send_code(session, settings, user, CodePurpose.VERIFY_EMAIL, email)


async def request_email_change(
    session: AsyncSession, settings: Settings, user: User, email: str, password: str
) -> bool:
    """Keep `email` in `pending_email` until it is verified. The current one cancels a change.

    Return False if `user` is verified and `password` is wrong.
    """
    await lock_open_account(session, user)
    if user.email_verified and not await check_password(session, user.email, user, password):
        return False
    await count_attempt(session, EMAIL_CHANGES_PER_USER, user.id)
    # `confirm_email` repeats this check under the lock of `email`.
    is_taken = exists().where(User.email == email, User.email_verified, User.id != user.id)
    if await session.scalar(select(is_taken)):
        raise EmailTakenError
    user.pending_email = None if email == user.email else email
    await send_verification_code(session, settings, user)
    return True


async def cancel_email_change(session: AsyncSession, settings: Settings, user: User) -> None:
    """Discard `pending_email`. An unverified account gets a new code at its own address."""
    await lock_open_account(session, user)
    if user.pending_email is not None:
        user.pending_email = None
        await send_verification_code(session, settings, user)


async def confirm_email(session: AsyncSession, settings: Settings, user: User, code: str) -> bool:
    """Verify the user's unverified address; return False if `code` is not valid."""
    email = get_unverified_email(user)
    if email is None:
        return True
    await lock_email(session, email)
    locked_users = await lock_users(session, or_(User.id == user.id, User.email == email))
    if get_unverified_email(user) != email:
        # A concurrent request has verified, cancelled or replaced `email`.
        return get_unverified_email(user) is None
    if not await consume_code(session, settings, user, CodePurpose.VERIFY_EMAIL, email, code):
        return False
    for conflicting_user in set(locked_users) - {user}:
        if conflicting_user.email_verified:
            raise EmailTakenError
        # An unverified account owns no content.
        await session.delete(conflicting_user)
        await session.flush()
    if user.email_verified:
        await session.merge(FormerEmail(user_id=user.id, email=user.email))
        enqueue_mail(session, build_email_change_notice(settings, user.email, email))
    user.email = email
    user.email_verified = True
    user.pending_email = None
    return True
