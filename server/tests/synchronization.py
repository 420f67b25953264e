"""Lets a test act at an exact step of another process."""

import asyncio
import inspect
import os
import shlex
import shutil
from contextlib import contextmanager

from sqlalchemy import text

TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.2
# The process id of a PostgreSQL backend that waits for a lock of the querying session.
BLOCKED_BACKEND_QUERY = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def wait_until(get_result):
    """Poll the synchronous or asynchronous `get_result`, and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = get_result()
            if result := await result if inspect.isawaitable(result) else result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


class ProgramWrapper:
    """Runs the real program `name` for a process whose PATH is `search_path`."""

    def __init__(self, directory, name):
        self.search_path = f"{directory}{os.pathsep}{os.environ['PATH']}"
        self.blocked_path, self.finished_path = directory / "blocked", directory / "finished"
        (directory / name).write_text(
            f'#!/bin/sh\n{shlex.quote(shutil.which(name))} "$@" || exit\n'
            f"cd {shlex.quote(str(directory))}\n"
            "touch finished\nwhile [ -e blocked ]; do sleep 0.2; done\n"
        )
        (directory / name).chmod(0o755)

    @contextmanager
    def block_exit(self):
        """Keep the program's caller waiting after the program has written its output."""
        self.finished_path.unlink(missing_ok=True)
        self.blocked_path.touch()
        try:
            yield
        finally:
            self.blocked_path.unlink()

    async def wait_for_output(self):
        await wait_until(self.finished_path.exists)
