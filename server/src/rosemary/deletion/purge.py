"""Permanently removes memorials and accounts whose recovery period has ended."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.closure import RECOVERY_PERIOD
from rosemary.accounts.locking import lock_user
from rosemary.accounts.models import FormerEmail, User
from rosemary.comments.purge import delete_user_comments
from rosemary.core.database import get_current_time
from rosemary.core.file_deletion import enqueue_file_deletion
from rosemary.core.models import Job
from rosemary.core.settings import Settings
from rosemary.core.tasks import SEND_MAIL_JOB
from rosemary.deletion.accounts import delete_owned_memorials
from rosemary.deletion.locking import lock_related_memorials
from rosemary.invites.models import Invite
from rosemary.invites.successor_loss import enqueue_successor_loss_mail
from rosemary.memorials.models import Memorial
from rosemary.memorials.name_index import replace_token_rows
from rosemary.memorials.succession import Succession
from rosemary.orders.anonymization import anonymize_user_orders

PURGE_IS_POSTPONED = and_(
    Memorial.deleted_with_account,
    Memorial.taken_down_at.is_(None),
    exists().where(Succession.memorial_id == Memorial.id, Succession.claimed_at.is_not(None)),
)


def build_expiry_condition(model: type[Memorial | User]) -> ColumnElement[bool]:
    return model.deleted_at <= get_current_time() - RECOVERY_PERIOD


async def purge_memorial(session: AsyncSession, memorial_id: UUID) -> None:
    """Delete the memorial's rows and files, unless it was restored or claimed meanwhile."""
    # The conditions are checked in a later statement, whose snapshot follows the lock.
    await session.execute(select(Memorial.id).where(Memorial.id == memorial_id).with_for_update())
    is_due = exists().where(
        Memorial.id == memorial_id, build_expiry_condition(Memorial), ~PURGE_IS_POSTPONED
    )
    if await session.scalar(select(is_due)):
        await replace_token_rows(session, memorial_id, [])
        await session.execute(delete(Memorial).where(Memorial.id == memorial_id))
        enqueue_file_deletion(session, memorial_id)


async def list_own_emails(session: AsyncSession, user: User) -> list[str]:
    """Return each address that `user` has verified, unless it is now another verified user's."""
    is_in_use = exists().where(User.email == FormerEmail.email, User.email_verified)
    former_emails = await session.scalars(
        select(FormerEmail.email).where(FormerEmail.user_id == user.id, ~is_in_use)
    )
    return [user.email, *former_emails] if user.email_verified else []


async def delete_addressed_rows(session: AsyncSession, emails: list[str]) -> None:
    """Delete the unaccepted invites and unsent mail to `emails`, which refer to no user id."""
    await session.execute(delete(Invite).where(Invite.email.in_(emails), Invite.user_id.is_(None)))
    await session.execute(
        delete(Job).where(
            Job.name == SEND_MAIL_JOB.name, Job.payload["recipient"].astext.in_(emails)
        )
    )


async def purge_account(session: AsyncSession, settings: Settings, user_id: UUID) -> None:
    """Delete the user and their data, unless they were restored or still own a memorial."""
    user = await lock_user(session, User.id == user_id, build_expiry_condition(User))
    if user is None:
        return
    await lock_related_memorials(session, user_id)
    # A memorial that was transferred to the closed account gets a full recovery period.
    await delete_owned_memorials(session, settings, user_id, get_current_time())
    if await session.scalar(select(exists().where(Memorial.owner_id == user_id))):
        return
    await enqueue_successor_loss_mail(session, Succession.successor_id == user_id)
    await delete_user_comments(session, user_id)
    await anonymize_user_orders(session, user_id)
    await delete_addressed_rows(session, await list_own_emails(session, user))
    await session.delete(user)
