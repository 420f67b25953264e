from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.backoffice.models import StaffAccount, StaffAction, StaffLogEntry
from rosemary.comments.models import Comment
from rosemary.memorials.models import Memorial
from rosemary.orders.models import Order


def record_action(
    session: AsyncSession,
    account: StaffAccount,
    action: StaffAction,
    target: Order | Memorial | Comment | None = None,
) -> None:
    entry = StaffLogEntry(staff_id=account.id, action=action)
    if target is not None:
        entry.target_table, entry.target_id = target.__tablename__, target.id
    session.add(entry)


async def list_log_entries(
    session: AsyncSession, offset: int, limit: int
) -> Sequence[tuple[StaffLogEntry, str, int | None]]:
    """Return (entry, staff email, order number) rows, newest first."""
    result = await session.execute(
        select(StaffLogEntry, StaffAccount.email, Order.number)
        .join_from(StaffLogEntry, StaffAccount)
        .outerjoin(Order, Order.id == StaffLogEntry.target_id)
        .order_by(StaffLogEntry.id.desc())
        .offset(offset)
        .limit(limit)
    )
    return result.all()
