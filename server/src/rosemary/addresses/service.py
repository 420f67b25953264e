from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.addresses.errors import AddressNotFoundError
from rosemary.addresses.models import Address


async def get_address(session: AsyncSession, user_id: UUID, address_id: UUID) -> Address:
    address = await session.get(Address, address_id)
    if address is None or address.user_id != user_id:
        raise AddressNotFoundError(f"Address {address_id} does not exist.")
    return address


async def find_delivery_address(
    session: AsyncSession, user_id: UUID, address_id: UUID | None
) -> Address | None:
    """Return the address `address_id`, or without it the user's default address, if any."""
    if address_id is not None:
        return await get_address(session, user_id, address_id)
    query = select(Address).where(Address.user_id == user_id, Address.is_default)
    return (await session.scalars(query)).one_or_none()
