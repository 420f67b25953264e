"""Records the SQL statements of an engine, for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncEngine


@contextmanager
def record_queries(engine: AsyncEngine) -> Iterator[list[str]]:
    statements: list[str] = []

    def record_statement(statement: str, **_arguments: object) -> None:
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
