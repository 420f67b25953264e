from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from rosemary.accounts.dependencies import CurrentUser, NewResourceId, OptionalToken, VerifiedUser
from rosemary.accounts.tokens import identify_viewer
from rosemary.cart import service
from rosemary.cart.lines import load_cart_line
from rosemary.cart.models import CartItem
from rosemary.cart.responses import build_cart_item_response, build_cart_response, render_line_proof
from rosemary.cart.schemas import (
    CartItemCreate,
    CartItemResponse,
    CartItemUpdate,
    CartResponse,
    PlaqueLayoutRequest,
)
from rosemary.core.connections import open_autocommit_connection
from rosemary.core.context import Context
from rosemary.core.errors import NotFoundError
from rosemary.core.rate_limits import RateLimit, limit_requests_per_ip
from rosemary.core.transactions import DatabaseSession
from rosemary.plaques.engraving import SVG_MEDIA_TYPE
from rosemary.plaques.schemas import PlaqueLayout

router = APIRouter(tags=["cart"])

# A buyer sends one request for each keystroke, and a hundred buyers may share an address.
LAYOUTS_PER_IP = RateLimit("plaque_layouts", 30_000, timedelta(minutes=10))


@router.post("/plaque-layouts", dependencies=[Depends(limit_requests_per_ip(LAYOUTS_PER_IP))])
async def compute_plaque_layout(
    body: PlaqueLayoutRequest, token: OptionalToken, context: Context
) -> PlaqueLayout:
    """Return the geometry of the live preview. Nothing is stored."""
    user_id = await identify_viewer(context, token)
    async with open_autocommit_connection(context) as connection:
        return await service.compute_requested_layout(connection, context.settings, user_id, body)


@router.get("/cart")
async def get_cart(
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    address_id: Annotated[UUID | None, Query(alias="addressId")] = None,
) -> CartResponse:
    return await build_cart_response(session, context, user.id, address_id)


@router.post("/cart/items", status_code=201)
async def add_cart_item(
    body: CartItemCreate,
    user: VerifiedUser,
    item_id: NewResourceId,
    session: DatabaseSession,
    context: Context,
) -> CartItemResponse:
    if await session.get(CartItem, item_id) is None:
        await service.add_cart_item(session, context.settings, item_id, user.id, body)
    line = await load_cart_line(session, user.id, item_id)
    return await build_cart_item_response(session, context.settings, line)


@router.patch("/cart/items/{item_id}")
async def update_cart_item(
    item_id: UUID,
    body: CartItemUpdate,
    user: VerifiedUser,
    session: DatabaseSession,
    context: Context,
) -> CartItemResponse:
    await service.update_cart_item(session, context.settings, item_id, user.id, body)
    line = await load_cart_line(session, user.id, item_id)
    return await build_cart_item_response(session, context.settings, line)


@router.delete("/cart/items/{item_id}", status_code=204)
async def delete_cart_item(item_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.delete_cart_item(session, item_id, user.id)


@router.get("/cart/items/{item_id}/proof.svg", include_in_schema=False)
async def get_cart_item_proof(
    item_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context
) -> Response:
    line = await load_cart_line(session, user.id, item_id)
    proof_svg, problem = await render_line_proof(session, context.settings, line)
    if problem:
        raise NotFoundError(f"Cart item {item_id} has no proof: {problem}.")
    headers = {"Cache-Control": "private, no-cache"}
    return Response(proof_svg, headers=headers, media_type=SVG_MEDIA_TYPE)
