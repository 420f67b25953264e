"""Delivers the fake processor's webhooks to the API's production route."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from sqlite3 import OperationalError

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from dev.fake_payments.processor import SIGNATURE_HEADER, FakePayments, sign_webhook
from dev.fake_payments.store import Transaction
from rosemary.payments.interface import WEBHOOK_PATH

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.5


async def deliver_due_webhooks(payments: FakePayments, client: AsyncClient) -> None:
    """Post each due webhook. One that gets no 2xx response is retried later."""
    for webhook_id, body in await payments.store.run_transaction(Transaction.claim_due_webhooks):
        headers = {SIGNATURE_HEADER: sign_webhook(body)}
        response = await client.post(WEBHOOK_PATH, content=body, headers=headers)
        if response.is_success:
            delete_webhook = partial(Transaction.delete_webhook, webhook_id=webhook_id)
            await payments.store.run_transaction(delete_webhook)


async def poll_webhooks(app: FastAPI) -> None:
    settings = app.state.context.settings
    payments = FakePayments(settings)
    # The requests stay in this process, whatever host APP_ORIGIN names.
    transport = ASGITransport(app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url=settings.app_origin) as client:
        while True:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            try:
                await deliver_due_webhooks(payments, client)
            except OperationalError:
                logger.exception("The webhook queue in %s is not readable", payments.store.path)


@asynccontextmanager
async def run_webhook_delivery(app: FastAPI) -> AsyncIterator[None]:
    task = asyncio.create_task(poll_webhooks(app))
    yield
    task.cancel()
