"""Saved addresses. A user who has any has exactly one default."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.addresses.countries import normalize_address
from rosemary.addresses.errors import AddressLimitReachedError, AddressNotFoundError
from rosemary.addresses.models import Address
from rosemary.addresses.schemas import AddressCreate, AddressUpdate, PostalAddress
from rosemary.core.database import acquire_advisory_lock

MAX_ADDRESS_COUNT = 50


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


async def list_addresses(session: AsyncSession, user_id: UUID) -> list[Address]:
    """Return the default address first, then the others, newest first."""
    addresses = await session.scalars(
        select(Address)
        .where(Address.user_id == user_id)
        .order_by(Address.is_default.desc(), Address.created_at.desc(), Address.id)
    )
    return list(addresses)


async def lock_addresses(session: AsyncSession, user_id: UUID) -> None:
    await acquire_advisory_lock(session, f"addresses:{user_id}")


async def set_default_address(session: AsyncSession, address: Address) -> None:
    # The unique index is checked row by row, so the previous default is cleared first.
    await session.execute(
        update(Address)
        .where(Address.user_id == address.user_id, Address.is_default, Address.id != address.id)
        .values(is_default=False)
    )
    address.is_default = True
    await session.flush()


async def create_address(
    session: AsyncSession, address_id: UUID, user_id: UUID, request: AddressCreate
) -> Address:
    fields = normalize_address(PostalAddress.model_validate(dict(request)))
    await lock_addresses(session, user_id)
    address_count = len(await list_addresses(session, user_id))
    if address_count >= MAX_ADDRESS_COUNT:
        raise AddressLimitReachedError(
            f"A user has at most {MAX_ADDRESS_COUNT} addresses.",
            details={"limit": MAX_ADDRESS_COUNT},
        )
    address = Address(id=address_id, user_id=user_id, is_default=False, **dict(fields))
    session.add(address)
    await session.flush()
    if request.is_default or address_count == 0:
        await set_default_address(session, address)
    return address


async def update_address(
    session: AsyncSession, address_id: UUID, user_id: UUID, request: AddressUpdate
) -> Address:
    await lock_addresses(session, user_id)
    address = await get_address(session, user_id, address_id)
    if changes := request.model_dump(by_alias=False, exclude_none=True, exclude={"is_default"}):
        fields = normalize_address(PostalAddress.model_validate(address).model_copy(update=changes))
        for name, value in fields:
            setattr(address, name, value)
    if request.is_default:
        await set_default_address(session, address)
    return address


async def delete_address(session: AsyncSession, address_id: UUID, user_id: UUID) -> None:
    """Delete the address. If it was the default, the newest remaining one becomes the default."""
    await lock_addresses(session, user_id)
    await session.delete(await get_address(session, user_id, address_id))
    if remaining_addresses := await list_addresses(session, user_id):
        await set_default_address(session, remaining_addresses[0])
