"""The external services of the production entry points."""

from rosemary.core.services import Services
from rosemary.core.settings import Settings
from rosemary.payments.loading import load_payments
from rosemary.subscriptions.app_store import APP_STORE_ORIGINS, create_app_store_verifier


def create_production_services(settings: Settings) -> Services:
    return Services(
        create_app_store_verifier(settings, APP_STORE_ORIGINS),
        load_payments(settings.payments_implementation),
    )
