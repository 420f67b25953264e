"""The 6-digit codes that prove control of an email address."""

import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.limits import DAILY_CODES_PER_EMAIL, HOURLY_CODES_PER_EMAIL
from rosemary.accounts.models import CodePurpose, EmailCode, User
from rosemary.core.database import get_current_time
from rosemary.core.mail import Mail
from rosemary.core.rate_limits import count_attempt
from rosemary.core.settings import Settings
from rosemary.core.signing import create_signature, verify_signature
from rosemary.core.tasks import enqueue_mail

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5
HEADING_BY_PURPOSE = {
    CodePurpose.VERIFY_EMAIL: "Confirm your email address",
    CodePurpose.RESET_PASSWORD: "Choose a new password",
}


async def count_code_request(session: AsyncSession, email: str) -> None:
    await count_attempt(session, HOURLY_CODES_PER_EMAIL, email)
    await count_attempt(session, DAILY_CODES_PER_EMAIL, email)


async def send_code(
    session: AsyncSession, settings: Settings, user: User, purpose: CodePurpose, email: str
) -> None:
    """Mail a new code to `email`. It replaces the user's earlier code for `purpose`."""
    await count_code_request(session, email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "signature": create_signature(settings, purpose, email, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(EmailCode)
        .values(user_id=user.id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[EmailCode.user_id, EmailCode.purpose], set_=values)
    )
    enqueue_mail(
        session,
        Mail(
            recipient=email,
            subject=f"{code} is your Rosemary code",
            heading=HEADING_BY_PURPOSE[purpose],
            paragraphs=[f"Enter this code in the app. It lasts {CODE_LIFETIME_MINUTES} minutes."],
            code=code,
            footnote="If you didn’t ask for a code, you can ignore this email.",
        ),
    )


async def consume_code(
    session: AsyncSession,
    settings: Settings,
    user: User,
    purpose: CodePurpose,
    email: str,
    code: str,
) -> bool:
    """Return whether `code` is the valid code sent to `email`. A wrong one uses an attempt."""
    row = await session.get(EmailCode, (user.id, purpose), with_for_update=True)
    if row is None or row.expires_at <= get_current_time():
        return False
    if row.attempt_count >= MAX_CODE_ATTEMPTS:
        return False
    if not verify_signature(settings, row.signature, purpose, email, code):
        row.attempt_count += 1
        return False
    await session.delete(row)
    return True
