"""Order values as text for mail and web pages."""

from decimal import Decimal

from babel.numbers import format_currency, get_currency_precision

from rosemary.addresses.countries import format_address_lines
from rosemary.addresses.schemas import PostalAddress
from rosemary.core.settings import Settings
from rosemary.orders.models import Order


def format_amount(amount_cents: int, currency: str) -> str:
    amount = Decimal(amount_cents).scaleb(-get_currency_precision(currency))
    return format_currency(amount, currency, locale="en")


def format_delivery_address(order: Order) -> list[str]:
    """Return the lines of the shipping label, or none for an anonymized `order`."""
    if order.address_snapshot is None:
        return []
    return format_address_lines(PostalAddress.model_validate(order.address_snapshot))


def build_order_link(settings: Settings, order: Order) -> str:
    return f"{settings.app_origin}/orders/{order.id}/return"
