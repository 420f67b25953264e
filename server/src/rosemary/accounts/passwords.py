"""Password hashing and rate-limited password checks."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from typing import Protocol

from passlib.context import CryptContext
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.limits import PASSWORD_ATTEMPTS_PER_EMAIL
from rosemary.core.rate_limits import count_attempt, reset_attempts

# Argon2id with 19 MiB, 2 iterations and 1 lane, as in the OWASP Password Storage Cheat Sheet.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__time_cost=2, argon2__parallelism=1
)
# A separate small pool bounds the memory and CPU time that a burst of logins takes.
hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password-hashing")


class PasswordHolder(Protocol):
    @property
    def password_hash(self) -> str: ...


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, password_context.hash, unicodedata.normalize("NFKC", password)
    )


async def check_password(
    session: AsyncSession, email: str, user: PasswordHolder | None, password: str
) -> bool:
    """Return whether `password` is that of `user`, and count a failure against `email`.

    With `user` None, passlib verifies a dummy hash, so the timing does not reveal the account.
    """
    await count_attempt(session, PASSWORD_ATTEMPTS_PER_EMAIL, email)
    is_correct = await asyncio.get_running_loop().run_in_executor(
        hashing_executor,
        password_context.verify,
        unicodedata.normalize("NFKC", password),
        user.password_hash if user else None,
    )
    if is_correct:
        await reset_attempts(session, PASSWORD_ATTEMPTS_PER_EMAIL, email)
    return is_correct
