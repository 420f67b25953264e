"""Tells an owner that their nomination ends because the successor's membership does."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.mail import Mail
from rosemary.core.tasks import enqueue_mail
from rosemary.memorials.models import MEMORIAL_IS_AVAILABLE, Memorial
from rosemary.memorials.succession import Succession


def build_successor_loss_mail(owner_email: str, full_name: str) -> Mail:
    return Mail(
        recipient=owner_email,
        subject=f"The memorial for {full_name} has no successor now",
        heading="Would you like to name someone else?",
        paragraphs=[
            f"The person you named as successor has left the memorial for {full_name}, so they "
            "can no longer take it over. Nothing else has changed.",
            "To name someone else, open the memorial’s menu in Rosemary and choose “Who looks "
            "after it”.",
        ],
    )


async def enqueue_successor_loss_mail(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> None:
    """Mail the owner of each `Succession` that meets `conditions`, before the row cascades."""
    rows = await session.execute(
        select(User.email, Memorial.full_name)
        .join_from(Memorial, User, User.id == Memorial.owner_id)
        .join(Succession, Succession.memorial_id == Memorial.id)
        .where(MEMORIAL_IS_AVAILABLE, *conditions)
    )
    for owner_email, full_name in rows:
        enqueue_mail(session, build_successor_loss_mail(owner_email, full_name))
