"""The test login of the staff pages."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.users import PASSWORD
from rosemary.backoffice.accounts import create_account


async def seed_staff(session: AsyncSession) -> None:
    await create_account(session, "staff@example.com", PASSWORD)
