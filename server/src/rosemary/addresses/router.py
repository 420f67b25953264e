from uuid import UUID

from fastapi import APIRouter

from rosemary.accounts.dependencies import CurrentUser, NewResourceId, VerifiedUser
from rosemary.addresses import countries, service
from rosemary.addresses.models import Address
from rosemary.addresses.schemas import (
    AddressCreate,
    AddressResponse,
    AddressUpdate,
    CountryResponse,
)
from rosemary.core.pagination import Page
from rosemary.core.transactions import DatabaseSession

router = APIRouter(tags=["addresses"])


@router.get("/countries")
def list_countries() -> Page[CountryResponse]:
    return Page(items=countries.list_countries(), next_cursor=None)


@router.get("/addresses")
async def list_addresses(user: CurrentUser, session: DatabaseSession) -> Page[AddressResponse]:
    addresses = await service.list_addresses(session, user.id)
    return Page(items=list(map(AddressResponse.model_validate, addresses)), next_cursor=None)


@router.post("/addresses", status_code=201)
async def create_address(
    body: AddressCreate, user: VerifiedUser, address_id: NewResourceId, session: DatabaseSession
) -> AddressResponse:
    address = await session.get(Address, address_id)
    if address is None:
        address = await service.create_address(session, address_id, user.id, body)
    return AddressResponse.model_validate(address)


@router.patch("/addresses/{address_id}")
async def update_address(
    address_id: UUID, body: AddressUpdate, user: VerifiedUser, session: DatabaseSession
) -> AddressResponse:
    address = await service.update_address(session, address_id, user.id, body)
    return AddressResponse.model_validate(address)


@router.delete("/addresses/{address_id}", status_code=204)
async def delete_address(address_id: UUID, user: VerifiedUser, session: DatabaseSession) -> None:
    await service.delete_address(session, address_id, user.id)
