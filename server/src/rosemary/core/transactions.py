"""Transactions that dispatch their jobs and events after the commit."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import BackgroundTasks, Depends
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import AppContext, Context
from rosemary.core.events import get_pending_events, publish_events
from rosemary.core.job_runner import dispatch_jobs
from rosemary.core.jobs import get_pending_jobs


@asynccontextmanager
async def open_transaction(
    context: AppContext, background_tasks: BackgroundTasks | None = None
) -> AsyncIterator[AsyncSession]:
    """Commit on exit, then dispatch: through `background_tasks` if given, otherwise at once."""
    async with context.session_factory.begin() as session:
        yield session
    dispatch_tasks = background_tasks or BackgroundTasks()
    if events := get_pending_events(session):
        dispatch_tasks.add_task(publish_events, context, events)
    if jobs := get_pending_jobs(session):
        dispatch_tasks.add_task(dispatch_jobs, context, jobs)
    if background_tasks is None:
        await dispatch_tasks()


@asynccontextmanager
async def open_autocommit_session(context: AppContext) -> AsyncIterator[AsyncSession]:
    """Yield a session for frequent reads: no BEGIN or COMMIT round trip, and no jobs or events."""
    async with context.session_factory() as session:
        await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        yield session


async def get_session(
    context: Context, background_tasks: BackgroundTasks
) -> AsyncIterator[AsyncSession]:
    async with open_transaction(context, background_tasks) as session:
        yield session


# The "function" scope commits before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
