"""A connection pool that serves its waiters in order of arrival."""

import asyncio
from functools import cached_property

from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.pool import AsyncAdaptedQueuePool, ConnectionPoolEntry
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """The base class gives a returned connection to a new caller before a waiter has woken up.

    Under sustained load, its waiters starve until they time out. A semaphore keeps their order.
    """

    @cached_property
    def semaphore(self) -> asyncio.Semaphore:
        return asyncio.Semaphore(self.size())

    async def acquire_permit(self) -> None:
        try:
            async with asyncio.timeout(self.timeout() if self.semaphore.locked() else None):
                await self.semaphore.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(f"No connection was free for {self.timeout()} s.") from error

    def _do_get(self) -> ConnectionPoolEntry:
        await_(self.acquire_permit())
        try:
            return super()._do_get()
        except BaseException:
            self.semaphore.release()
            raise

    def _do_return_conn(self, record: ConnectionPoolEntry) -> None:
        super()._do_return_conn(record)
        self.semaphore.release()
