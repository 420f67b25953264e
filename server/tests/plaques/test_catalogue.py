import asyncio
import secrets

import pytest
from click.testing import CliRunner

from rosemary.cli import cli
from rosemary.plaques.catalogue import BUNDLED_CATALOGUE_PATH


@pytest.fixture
def run_load_command(settings, tmp_path):
    """Return a function that loads the bundled catalogue, or a copy with one `replacement`."""

    async def run_load_command(replacement=None, **overrides):
        environment = {name.upper(): str(value) for name, value in settings if value} | {
            "SECRET_KEY": secrets.token_hex(32),
            "DATABASE_URL": settings.database_url.get_secret_value(),
            "REDIS_URL": settings.redis_url.get_secret_value(),
        }
        arguments = ["load-catalogue"]
        if replacement:
            path = tmp_path / "catalogue.toml"
            path.write_text(BUNDLED_CATALOGUE_PATH.read_text().replace(*replacement))
            arguments.append(str(path))
        invoke_command = CliRunner(env=environment | overrides).invoke
        return await asyncio.to_thread(invoke_command, cli, arguments, catch_exceptions=False)

    return run_load_command


async def list_products(client):
    return (await client.get("/products")).raise_for_status().json()["items"]


async def test_anonymous_user_gets_every_material_with_sample_layouts(client, catalogue):
    products = await list_products(client)

    assert {product["material"] for product in products} == {"brass", "steel", "slate", "porcelain"}
    assert [product["sampleLayout"]["width"] for product in products] == [
        product.width_mm for product in catalogue
    ]


async def test_every_artwork_image_is_served(client, catalogue):
    artworks = (await list_products(client))[0]["artworks"]

    responses = [await client.get(artwork["imageUrl"]) for artwork in artworks]

    assert [response.headers["content-type"] for response in responses] == ["image/svg+xml"] * 9


async def test_unknown_artwork_image_is_not_found(client):
    assert (await client.get("/artworks/anchor.svg")).status_code == 404


async def test_loading_twice_gives_the_same_products(client, run_load_command):
    await run_load_command()
    expected_products = await list_products(client)

    result = await run_load_command()

    assert result.output == "Loaded 8 products and 3 shipping zones.\n"
    assert len(expected_products) == 8
    assert await list_products(client) == expected_products


async def test_loading_updates_a_price(client, catalogue, run_load_command):
    await run_load_command(("12900", "13500"))

    assert (await list_products(client))[0]["priceCents"] == 13500


async def test_omitted_product_is_no_longer_listed(client, catalogue, run_load_command):
    await run_load_command(("brass-150x100", "new-brass"))

    product_ids = [product["id"] for product in await list_products(client)]
    assert product_ids == ["new-brass", *(product.id for product in catalogue[1:])]


@pytest.mark.parametrize(
    ("replacement", "expected_message"),
    [
        (('"sprig"', '"anchor"'), "Unknown artwork: anchor"),
        (('"GB"', '"UK"'), "Unknown country: UK"),
        (('"CA"', '"US"'), "Duplicate country: US"),
        (('"USD"', '"dollars"'), "Unknown currency: dollars"),
        (('"Brushed brass"', '""'), "products.0.name"),
        (("12900", "0"), "products.0.price_cents"),
        (("[[products]]", "[[products"), "is not a valid catalogue"),
    ],
)
async def test_invalid_file_is_refused(client, run_load_command, replacement, expected_message):
    result = await run_load_command(replacement)

    assert expected_message in result.output
    assert await list_products(client) == []


async def test_origin_too_long_for_a_product_is_refused(run_load_command):
    result = await run_load_command(APP_ORIGIN=f"https://{'long.' * 30}example")

    assert result.exit_code == 1
    assert "the QR code for APP_ORIGIN" in result.output
