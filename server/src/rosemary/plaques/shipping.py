from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.plaques.errors import ShippingUnavailableError
from rosemary.plaques.models import ShippingZone


async def find_shipping_cents(session: AsyncSession, country: str) -> int | None:
    """Return the flat rate of one order to `country`, or None if no zone covers it."""
    country_count = func.cardinality(ShippingZone.countries)
    return await session.scalar(
        select(ShippingZone.shipping_cents)
        .where(or_(ShippingZone.countries.contains([country]), country_count == 0))
        .order_by(country_count.desc())
        .limit(1)
    )


async def get_shipping_cents(session: AsyncSession, country: str) -> int:
    shipping_cents = await find_shipping_cents(session, country)
    if shipping_cents is None:
        raise ShippingUnavailableError(
            f"No shipping zone covers country {country}.",
            field="addressId",
            details={"country": country},
        )
    return shipping_cents
