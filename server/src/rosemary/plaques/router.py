from fastapi import APIRouter, Response
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from rosemary.core.context import Context
from rosemary.core.errors import NotFoundError
from rosemary.core.pagination import Page
from rosemary.core.transactions import DatabaseSession
from rosemary.plaques.artwork import ARTWORKS
from rosemary.plaques.engraving import SVG_MEDIA_TYPE
from rosemary.plaques.models import PlaqueProduct
from rosemary.plaques.products import build_product_response
from rosemary.plaques.schemas import ProductResponse

router = APIRouter(tags=["plaques"])


@router.get("/products")
async def list_products(session: DatabaseSession, context: Context) -> Page[ProductResponse]:
    query = select(PlaqueProduct).where(PlaqueProduct.active).order_by(PlaqueProduct.sort_order)
    products = (await session.scalars(query)).all()
    items = await run_in_threadpool(
        lambda: [build_product_response(context.settings, product) for product in products]
    )
    return Page(items=items, next_cursor=None)


@router.get("/artworks/{artwork_id}.svg", include_in_schema=False)
async def get_artwork_image(artwork_id: str) -> Response:
    if artwork_id not in ARTWORKS:
        raise NotFoundError(f"Artwork {artwork_id!r} does not exist.")
    headers = {"Cache-Control": "public, max-age=86400"}
    return Response(ARTWORKS[artwork_id].svg, headers=headers, media_type=SVG_MEDIA_TYPE)
