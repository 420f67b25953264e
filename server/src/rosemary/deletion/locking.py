"""Takes the locks of a change to a whole account, each kind in one ordered statement."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.models import Comment
from rosemary.memorials.models import Memorial, MemorialMember
from rosemary.orders.models import FINAL_STATUSES, Order, OrderItem
from rosemary.orders.queries import lock_orders


async def lock_related_memorials(session: AsyncSession, user_id: UUID) -> None:
    """Lock each memorial that `user_id` owns, is a member of or has commented on."""
    memorial_ids = union(
        select(MemorialMember.memorial_id).where(MemorialMember.user_id == user_id),
        select(Comment.memorial_id).where(Comment.author_id == user_id),
    )
    await session.execute(
        select(Memorial.id)
        .where(Memorial.id.in_(memorial_ids))
        .order_by(Memorial.id)
        .with_for_update(key_share=True)
    )


async def lock_open_orders(session: AsyncSession, memorials: Sequence[Memorial]) -> None:
    """Lock the open orders of all `memorials`. One order can hold plaques for several."""
    memorial_ids = [memorial.id for memorial in memorials]
    await lock_orders(
        session,
        Order.items.any(OrderItem.memorial_id.in_(memorial_ids)),
        Order.status.not_in(FINAL_STATUSES),
    )
