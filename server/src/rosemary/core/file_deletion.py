"""The one job that deletes stored files. A backup can suspend it."""

import asyncio
import contextlib
import shutil
from collections.abc import AsyncIterator
from datetime import timedelta
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.jobs import JobDefinition, enqueue_job, register_job
from rosemary.core.models import Job
from rosemary.core.storage import ABANDONED_FILE_AGE, get_memorial_directory, get_storage_directory
from rosemary.core.transactions import open_autocommit_session

# Each deletion holds this advisory lock in shared mode, and a backup holds it exclusively.
DELETION_LOCK_KEY = func.hashtextextended("file_deletion", 0)
SUSPENDED_DELETION_DELAY = timedelta(minutes=10)


class FileDeletion(BaseModel):
    memorial_id: UUID
    # None deletes all files of the memorial.
    storage_id: UUID | None


async def delete_stored_files(context: AppContext, deletion: FileDeletion) -> None:
    """Delete the files of a media item or a memorial. Nothing else deletes stored files."""
    settings, memorial_id = context.settings, deletion.memorial_id
    if deletion.storage_id is None:
        directory = get_memorial_directory(settings, memorial_id)
    else:
        directory = get_storage_directory(settings, memorial_id, deletion.storage_id)
    async with context.session_factory.begin() as session:
        lock_query = select(func.pg_try_advisory_xact_lock_shared(DELETION_LOCK_KEY))
        if not await session.scalar(lock_query):
            run_at = get_current_time() + SUSPENDED_DELETION_DELAY
            enqueue_job(session, DELETE_STORED_FILES_JOB, deletion, run_at)
        elif await asyncio.to_thread(directory.exists):
            await asyncio.to_thread(shutil.rmtree, directory)


DELETE_STORED_FILES_JOB: JobDefinition[FileDeletion] = register_job(
    JobDefinition("delete_stored_files", FileDeletion, delete_stored_files)
)


@contextlib.asynccontextmanager
async def suspend_file_deletion(context: AppContext) -> AsyncIterator[None]:
    """Postpone all deletions of stored files until exit, or until this process dies."""
    async with open_autocommit_session(context) as session:
        await session.execute(select(func.pg_advisory_lock(DELETION_LOCK_KEY)))
        try:
            yield
        finally:
            # This raises if the connection, and with it the lock, was lost in the meantime.
            await session.execute(select(func.pg_advisory_unlock(DELETION_LOCK_KEY)))


def enqueue_file_deletion(
    session: AsyncSession, memorial_id: UUID, storage_id: UUID | None = None
) -> None:
    """After the commit, delete the files of `storage_id`, or without it, of the whole memorial."""
    deletion = FileDeletion(memorial_id=memorial_id, storage_id=storage_id)
    enqueue_job(session, DELETE_STORED_FILES_JOB, deletion)


async def reserve_storage_id(context: AppContext, memorial_id: UUID) -> UUID:
    """Return a new storage id whose files are deleted unless `confirm_storage_id` commits.

    Files are stored before their row commits, so a crash in between would otherwise orphan them.
    """
    storage_id = uuid4()
    deletion = FileDeletion(memorial_id=memorial_id, storage_id=storage_id)
    async with context.session_factory.begin() as session:
        run_at = get_current_time() + ABANDONED_FILE_AGE
        enqueue_job(session, DELETE_STORED_FILES_JOB, deletion, run_at)
    return storage_id


async def confirm_storage_id(session: AsyncSession, storage_id: UUID) -> None:
    await session.execute(
        delete(Job).where(
            Job.name == DELETE_STORED_FILES_JOB.name,
            Job.payload.contains({"storage_id": str(storage_id)}),
        )
    )
