"""Fills an empty development database."""

from sqlalchemy import select

from dev.seed.comments import seed_comments
from dev.seed.invites import seed_invites
from dev.seed.media import seed_media
from dev.seed.memorials import seed_memorials
from dev.seed.orders import seed_orders
from dev.seed.staff import seed_staff
from dev.seed.timeline import seed_timelines
from dev.seed.users import seed_users
from rosemary.accounts.models import User
from rosemary.core.context import AppContext
from rosemary.core.transactions import open_transaction
from rosemary.plaques.catalogue import read_catalogue, store_catalogue


async def seed_database(context: AppContext) -> None:
    async with open_transaction(context) as session:
        await store_catalogue(session, read_catalogue())
        if await session.scalar(select(User.id).limit(1)):
            return
        users = await seed_users(session)
        memorials = await seed_memorials(session, users)
        await seed_comments(session, users, memorials)
        await seed_invites(session, users, memorials)
        await seed_staff(session)
        await seed_timelines(session, memorials)
    await seed_orders(context, users["margaret"], memorials["ada"])
    await seed_media(context, memorials)
    print(f"Seeded {len(users)} users and {len(memorials)} memorials.")
