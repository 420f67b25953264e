"""The stand-ins that the dev entry points pass to the server."""

from dev.fake_payments.processor import FakePayments
from dev.store import FakeStore
from rosemary.core.services import Services
from rosemary.core.settings import Settings


def create_dev_services(settings: Settings) -> Services:
    return Services(FakeStore(settings), FakePayments(settings))
