from pathlib import Path

import click

from rosemary.core.celery_app import run_async_task
from rosemary.core.context import AppContext
from rosemary.core.errors import ApiError
from rosemary.core.services import Services
from rosemary.core.settings import ProductionSettings, Settings
from rosemary.core.transactions import open_transaction
from rosemary.plaques.catalogue import (
    BUNDLED_CATALOGUE_PATH,
    Catalogue,
    read_catalogue,
    store_catalogue,
)
from rosemary.plaques.products import compute_sample_layout

commands = click.Group()


def validate_sample_layouts(settings: Settings, catalogue: Catalogue) -> None:
    for product in catalogue.build_products():
        try:
            compute_sample_layout(settings, product)
        except ApiError as error:
            raise click.ClickException(
                f"Product {product.id} cannot hold the sample text and the QR code for "
                f"APP_ORIGIN {settings.app_origin}: {error}"
            ) from error


@commands.command()
@click.argument(
    "path",
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
    default=BUNDLED_CATALOGUE_PATH,
)
def load_catalogue(path: Path) -> None:
    """Load products and shipping zones from PATH (default: the bundled catalogue)."""
    settings = ProductionSettings()
    try:
        catalogue = read_catalogue(path)
    except ValueError as error:
        raise click.ClickException(f"{path} is not a valid catalogue: {error}") from error
    validate_sample_layouts(settings, catalogue)

    async def store_in_transaction(context: AppContext) -> None:
        async with open_transaction(context) as session:
            await store_catalogue(session, catalogue)

    run_async_task(settings, Services(), store_in_transaction)
    click.echo(
        f"Loaded {len(catalogue.products)} products and "
        f"{len(catalogue.shipping_zones)} shipping zones."
    )
