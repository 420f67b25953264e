"""Staff accounts and their session tokens. They are separate from the app's users."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.passwords import check_password, hash_password
from rosemary.accounts.schemas import LoginRequest
from rosemary.backoffice.audit_log import record_action
from rosemary.backoffice.models import StaffAccount, StaffAction, StaffToken
from rosemary.core.database import get_current_time
from rosemary.core.signing import hash_text

TOKEN_LIFETIME = timedelta(hours=12)
ENABLED_ACCOUNT_QUERY = select(StaffAccount).where(StaffAccount.disabled_at.is_(None))


async def create_account(session: AsyncSession, email: str, password: str) -> StaffAccount:
    account = StaffAccount(email=email, password_hash=await hash_password(password))
    session.add(account)
    await session.flush()
    record_action(session, account, StaffAction.CREATE_ACCOUNT)
    return account


async def reset_account(session: AsyncSession, account: StaffAccount, password: str) -> None:
    """Replace the password of `account`, revoke its tokens and enable it."""
    account.password_hash = await hash_password(password)
    account.disabled_at = None
    await session.execute(delete(StaffToken).filter_by(staff_id=account.id))
    record_action(session, account, StaffAction.RESET_ACCOUNT)


def disable_account(session: AsyncSession, account: StaffAccount) -> None:
    account.disabled_at = get_current_time()
    record_action(session, account, StaffAction.DISABLE_ACCOUNT)


async def issue_token(session: AsyncSession, request: LoginRequest) -> str | None:
    """Return a new session token, or None if the credentials in `request` are wrong."""
    account = await session.scalar(ENABLED_ACCOUNT_QUERY.filter_by(email=request.email))
    # The prefix separates the attempt counter from that of a user with the same address.
    is_correct = await check_password(session, f"staff:{request.email}", account, request.password)
    if account is None or not is_correct:
        return None
    now = get_current_time()
    await session.execute(delete(StaffToken).where(StaffToken.expires_at <= now))
    token = secrets.token_urlsafe()
    session.add(
        StaffToken(
            token_hash=hash_text(token), staff_id=account.id, expires_at=now + TOKEN_LIFETIME
        )
    )
    record_action(session, account, StaffAction.SIGN_IN)
    return token


async def find_account_by_token(session: AsyncSession, token: str) -> StaffAccount | None:
    accounts = await session.scalars(
        ENABLED_ACCOUNT_QUERY.join(StaffToken).where(
            StaffToken.token_hash == hash_text(token), StaffToken.expires_at > get_current_time()
        )
    )
    return accounts.one_or_none()


async def revoke_token(session: AsyncSession, account: StaffAccount, token: str) -> None:
    await session.execute(delete(StaffToken).filter_by(token_hash=hash_text(token)))
    record_action(session, account, StaffAction.SIGN_OUT)
