from sqlalchemy import delete, select, tuple_

from rosemary.core.context import AppContext
from rosemary.core.database import Base, get_current_time


async def delete_expired_rows(context: AppContext, model: type[Base]) -> None:
    """Delete the rows of `model` whose `expires_at` has passed.

    Locked rows are left to the next run, because waiting for one could deadlock with a request.
    """
    key_columns = model.__table__.primary_key
    expired_keys = (
        select(*key_columns)
        .where(model.__table__.c.expires_at < get_current_time())
        .with_for_update(skip_locked=True)
    )
    async with context.session_factory.begin() as session:
        await session.execute(delete(model).where(tuple_(*key_columns).in_(expired_keys)))
