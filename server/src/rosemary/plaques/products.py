"""Products as the shop lists them."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from rosemary.core.settings import Settings
from rosemary.plaques.artwork import ARTWORKS
from rosemary.plaques.errors import ProductUnavailableError
from rosemary.plaques.layout import PlaqueDesign, compute_layout
from rosemary.plaques.models import PlaqueProduct
from rosemary.plaques.schemas import (
    ArtworkResponse,
    PlaqueLayout,
    ProductResponse,
    ProductSummary,
)
from rosemary.plaques.shaping import PlaqueFont

SAMPLE_TEXT = "Ada Quill\n1938 – 2024\nForever loved"
# U is not in the slug alphabet, so no memorial can have this slug.
SAMPLE_SLUG = "YOURCODE"
ACTIVE_PRODUCT_QUERY = select(PlaqueProduct.__table__).where(
    PlaqueProduct.id == bindparam("product_id"), PlaqueProduct.active
)


async def get_active_product(
    session: AsyncSession | AsyncConnection, product_id: str
) -> PlaqueProduct:
    """Return a transient copy of the product, for reading only."""
    row = (await session.execute(ACTIVE_PRODUCT_QUERY, {"product_id": product_id})).one_or_none()
    if row is None:
        raise ProductUnavailableError(f"Product {product_id} is not on sale.", field="productId")
    return PlaqueProduct(**row._asdict())


def build_sample_design(
    settings: Settings, product: PlaqueProduct, font: PlaqueFont, artwork_id: str | None, text: str
) -> PlaqueDesign:
    """Return a design whose link opens no memorial and is as long as a real one."""
    link = f"{settings.app_origin}/m/{SAMPLE_SLUG}00"
    return PlaqueDesign(product, font, artwork_id, text, link, SAMPLE_SLUG)


def compute_sample_layout(settings: Settings, product: PlaqueProduct) -> PlaqueLayout:
    font, artwork_id = PlaqueFont(product.fonts[0]), next(iter(product.artwork_ids), None)
    return compute_layout(build_sample_design(settings, product, font, artwork_id, SAMPLE_TEXT))


def build_product_response(settings: Settings, product: PlaqueProduct) -> ProductResponse:
    return ProductResponse(
        **dict(ProductSummary.model_validate(product)),
        artworks=[
            ArtworkResponse.model_validate(ARTWORKS[artwork_id])
            for artwork_id in product.artwork_ids
        ],
        sample_layout=compute_sample_layout(settings, product),
    )
