"""Assigns `sort_order` values with gaps, so that a move changes one row.

The caller holds the memorial's row lock.
"""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.media.models import MediaItem

SORT_ORDER_GAP = 1024
MAX_SORT_ORDER = 2**31 - 1


async def restore_gaps(session: AsyncSession, memorial_id: UUID) -> None:
    row_number = func.row_number().over(order_by=MediaItem.sort_order).label("row_number")
    rows = select(MediaItem.id, row_number).where(MediaItem.memorial_id == memorial_id).subquery()
    await session.execute(
        update(MediaItem)
        .where(MediaItem.id == rows.c.id)
        .values(sort_order=rows.c.row_number * SORT_ORDER_GAP)
        .execution_options(synchronize_session=False)
    )


def choose_sort_order(previous_order: int | None, next_order: int | None) -> int | None:
    """Return a value between the neighbours' values, or None if there is none."""
    if previous_order is None:
        sort_order = 0 if next_order is None else next_order - SORT_ORDER_GAP
    elif next_order is None:
        sort_order = previous_order + SORT_ORDER_GAP
    else:
        sort_order = (previous_order + next_order) // 2
    return None if sort_order == previous_order or abs(sort_order) > MAX_SORT_ORDER else sort_order


async def allocate_sort_order(
    session: AsyncSession, memorial_id: UUID, after_id: UUID | None
) -> int:
    """Return an unused value directly after the item `after_id`, or before all if that is None."""
    previous_order = None
    next_query = select(func.min(MediaItem.sort_order)).where(MediaItem.memorial_id == memorial_id)
    if after_id is not None:
        previous_order = await session.scalar(select(MediaItem.sort_order).filter_by(id=after_id))
        next_query = next_query.where(MediaItem.sort_order > previous_order)
    sort_order = choose_sort_order(previous_order, await session.scalar(next_query))
    if sort_order is None:
        await restore_gaps(session, memorial_id)
        return await allocate_sort_order(session, memorial_id, after_id)
    return sort_order


async def allocate_last_sort_order(session: AsyncSession, memorial_id: UUID) -> int:
    query = select(MediaItem.id).where(MediaItem.memorial_id == memorial_id)
    last_id = await session.scalar(query.order_by(MediaItem.sort_order.desc()).limit(1))
    return await allocate_sort_order(session, memorial_id, last_id)
