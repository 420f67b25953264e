"""Finds the card processor and bounds each call to it."""

import asyncio
import logging
from collections.abc import Awaitable
from typing import TypeVar

from rosemary.core.context import AppContext
from rosemary.payments.errors import PaymentStatusUnknownError, PaymentsUnavailableError
from rosemary.payments.interface import Payments, ProcessorError

logger = logging.getLogger(__name__)
ResultT = TypeVar("ResultT")

PROCESSOR_TIMEOUT_SECONDS = 10


def get_payments(context: AppContext) -> Payments:
    payments = context.services.find_implementation(Payments)
    if payments is None:
        raise PaymentsUnavailableError("PAYMENTS_IMPLEMENTATION is not set.")
    return payments


async def call_processor(call: Awaitable[ResultT]) -> ResultT:
    """Await `call`. The caller must hold no database connection."""
    try:
        return await asyncio.wait_for(call, PROCESSOR_TIMEOUT_SECONDS)
    except (ProcessorError, TimeoutError) as error:
        logger.warning("A card processor call has an unknown outcome: %r", error)
        raise PaymentStatusUnknownError("The card processor did not answer.") from error
