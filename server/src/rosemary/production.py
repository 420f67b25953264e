"""The external services of the production entry points."""

from rosemary.core.services import Services


def create_production_services() -> Services:
    return Services()
