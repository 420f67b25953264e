"""The fake processor's state, in a SQLite file that the API and the workers share."""

import asyncio
import sqlite3
import time
from collections.abc import Callable
from contextlib import closing
from pathlib import Path
from typing import Literal, TypeVar

from pydantic import BaseModel, ConfigDict, Field

from rosemary.core.errors import NotFoundError
from rosemary.core.schemas import ApiModel
from rosemary.payments.interface import PaymentRequest, PaymentStatus, RefundStatus

ResultT = TypeVar("ResultT")

LOCK_TIMEOUT_SECONDS = 30
WEBHOOK_RETRY_SECONDS = 5
SCHEMA = """
PRAGMA synchronous = OFF;
CREATE TABLE IF NOT EXISTS payments (id TEXT PRIMARY KEY, record TEXT);
CREATE TABLE IF NOT EXISTS switches (id INTEGER PRIMARY KEY, record TEXT);
CREATE TABLE IF NOT EXISTS webhooks (id INTEGER PRIMARY KEY AUTOINCREMENT, body BLOB, due_at REAL);
"""


class Switches(ApiModel):
    model_config = ConfigDict(extra="forbid")

    # A call times out before it takes effect ("request") or after it ("response").
    timeout: Literal["none", "request", "response"] = "none"
    webhook_copy_count: int = Field(default=1, ge=0, le=10)
    webhook_delay_seconds: float = Field(default=0, ge=0, le=86_400)
    refunds_fail: bool = False


class RefundRecord(BaseModel):
    outcome: RefundStatus
    settles_at: float

    def get_status(self) -> RefundStatus:
        return self.outcome if time.time() >= self.settles_at else RefundStatus.PENDING


class PaymentRecord(BaseModel):
    id: str
    request: PaymentRequest
    outcome: PaymentStatus = PaymentStatus.OPEN
    settles_at: float = 0
    card_last_digits: str | None = None
    refunds: dict[str, RefundRecord] = {}

    def get_status(self) -> PaymentStatus:
        return self.outcome if time.time() >= self.settles_at else PaymentStatus.PROCESSING


class Transaction:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._execute = connection.execute

    def get_switches(self) -> Switches:
        row = self._execute("SELECT record FROM switches").fetchone()
        return Switches.model_validate_json(row[0]) if row else Switches()

    def save_switches(self, switches: Switches) -> None:
        self._execute("REPLACE INTO switches VALUES (1, ?)", [switches.model_dump_json()])

    def get_payment(self, payment_id: str) -> PaymentRecord:
        row = self._execute("SELECT record FROM payments WHERE id = ?", [payment_id]).fetchone()
        if row is None:
            raise NotFoundError(f"Payment {payment_id!r} does not exist.")
        return PaymentRecord.model_validate_json(row[0])

    def list_payments(self) -> list[PaymentRecord]:
        rows = self._execute("SELECT record FROM payments ORDER BY rowid")
        return [PaymentRecord.model_validate_json(record) for (record,) in rows]

    def add_payment(self, record: PaymentRecord) -> None:
        """Insert `record` unless a payment with its id exists."""
        values = [record.id, record.model_dump_json()]
        self._execute("INSERT OR IGNORE INTO payments VALUES (?, ?)", values)

    def update_payment(self, record: PaymentRecord) -> None:
        values = [record.model_dump_json(), record.id]
        self._execute("UPDATE payments SET record = ? WHERE id = ?", values)

    def add_webhook(self, body: bytes, due_at: float) -> None:
        self._execute("INSERT INTO webhooks (body, due_at) VALUES (?, ?)", [body, due_at])

    def claim_due_webhooks(self) -> list[tuple[int, bytes]]:
        """Return the id and body of each due webhook, and schedule its next attempt."""
        now = time.time()
        query = "UPDATE webhooks SET due_at = ? WHERE due_at <= ? RETURNING id, body"
        return sorted(self._execute(query, [now + WEBHOOK_RETRY_SECONDS, now]))

    def delete_webhook(self, webhook_id: int) -> None:
        self._execute("DELETE FROM webhooks WHERE id = ?", [webhook_id])


class Store:
    def __init__(self, path: Path) -> None:
        self.path = path

    async def run_transaction(self, operation: Callable[[Transaction], ResultT]) -> ResultT:
        """Run `operation` in a thread, under a write lock that excludes all other processes."""

        def run_operation() -> ResultT:
            self.path.parent.mkdir(parents=True, exist_ok=True)
            connection = sqlite3.connect(self.path, timeout=LOCK_TIMEOUT_SECONDS)
            with closing(connection), connection:
                connection.executescript(SCHEMA)
                connection.execute("BEGIN IMMEDIATE")
                return operation(Transaction(connection))

        return await asyncio.to_thread(run_operation)
