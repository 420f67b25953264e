"""The test logins."""

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.accounts.passwords import hash_password

PASSWORD = "rosemary-dev"
DISPLAY_NAME_BY_KEY = {
    "margaret": "Margaret Quill",
    "daniel": "Daniel Marlow",
    "noor": "Noor",
    "henry": "Henry",
}


async def seed_users(session: AsyncSession) -> dict[str, User]:
    """Create a verified `<key>@example.com` for each key, and return the users by key."""
    password_hash = await hash_password(PASSWORD)
    users = {
        key: User(
            email=f"{key}@example.com",
            email_verified=True,
            display_name=display_name,
            password_hash=password_hash,
        )
        for key, display_name in DISPLAY_NAME_BY_KEY.items()
    }
    session.add_all(users.values())
    await session.flush()
    return users
