from datetime import timedelta

import pypdfium2
import pytest
import time_machine
import zxingcpp

from rosemary.core.database import get_current_time
from rosemary.media.paths import Rendition, get_rendition_path


@pytest.fixture
def create_card_url(client):
    async def create_card_url(memorial, viewer=None, paper_size="a4"):
        response = await client.post(
            f"/memorials/{memorial.id}/card-links",
            json={"paperSize": paper_size},
            headers=viewer.headers if viewer else None,
        )
        return response.raise_for_status().json()["url"]

    return create_card_url


@pytest.fixture
def download_card(client, create_card_url):
    async def download_card(memorial, **options):
        response = await client.get(await create_card_url(memorial, **options))
        return pypdfium2.PdfDocument(response.raise_for_status().content)

    return download_card


def extract_text(card):
    return card[0].get_textpage().get_text_bounded()


@pytest.mark.parametrize(
    ("paper_size", "expected_points"), [("a4", (595, 842)), ("letter", (612, 792))]
)
async def test_printed_qr_code_opens_the_memorial(
    settings, public_memorial, download_card, paper_size, expected_points
):
    [page] = await download_card(public_memorial, paper_size=paper_size)

    barcode = zxingcpp.read_barcode(page.render(scale=2).to_pil())

    assert barcode.text == f"{settings.app_origin}/m/{public_memorial.qr_slug}"
    assert page.get_size() == pytest.approx(expected_points, abs=1)


async def test_card_gives_the_dates_and_slug(public_memorial, download_card):
    text = extract_text(await download_card(public_memorial))

    assert "14 March 1938 – 2 November 2024" in text
    assert public_memorial.qr_slug in text


async def test_card_shows_the_profile_photo(public_memorial, create_media_item, download_card):
    await create_media_item(public_memorial, is_profile_photo=True)

    [page] = await download_card(public_memorial)

    assert sum(isinstance(item, pypdfium2.PdfImage) for item in page.get_objects()) == 1


async def test_card_is_printed_without_a_lost_profile_photo(
    settings, public_memorial, create_media_item, download_card
):
    photo = await create_media_item(public_memorial, is_profile_photo=True)
    get_rendition_path(settings, photo, Rendition.LARGE).unlink()

    assert "Ada Quill" in extract_text(await download_card(public_memorial))


@pytest.mark.parametrize("full_name", ["Łucja O’Brien", "Ольга Иванова", '#1 *Ada* $x$ "Q"'])
async def test_name_is_printed_as_typed(create_memorial, download_card, full_name):
    memorial = await create_memorial(visibility="public", full_name=full_name)

    assert full_name in extract_text(await download_card(memorial))


@pytest.mark.parametrize("character", ["\U0010fffd", "\uffff", "\x1b"])
async def test_character_without_a_glyph_is_left_out(create_memorial, download_card, character):
    memorial = await create_memorial(visibility="public", full_name=f"José Quill{character}")

    assert "José Quill" in extract_text(await download_card(memorial)).splitlines()


@pytest.mark.parametrize("full_name", ["Wilhelmina " * 11, "W" * 120])
async def test_longest_name_fits_on_one_page(create_memorial, download_card, full_name):
    memorial = await create_memorial(visibility="public", full_name=full_name)

    card = await download_card(memorial, paper_size="letter")

    printed_name = extract_text(card).partition("14 March")[0]
    assert len(card) == 1
    assert printed_name.count("W") == full_name.count("W")


async def test_non_member_gets_no_link_to_a_private_memorial(client, private_memorial, user):
    path = f"/memorials/{private_memorial.id}/card-links"

    response = await client.post(path, json={"paperSize": "a4"}, headers=user.headers)

    assert response.json()["code"] == "memorial_private"


async def test_link_ends_when_the_invite_is_revoked(
    client, private_memorial, owner, user, create_accepted_invite, create_card_url
):
    invite = await create_accepted_invite(private_memorial, user)
    url = await create_card_url(private_memorial, user)
    (await client.get(url)).raise_for_status()

    await client.delete(f"/invites/{invite['id']}", headers=owner.headers)

    assert (await client.get(url)).status_code == 404


async def test_link_expires(client, public_memorial, create_card_url):
    url = await create_card_url(public_memorial)

    with time_machine.travel(get_current_time() + timedelta(minutes=15)):
        assert "This link has expired" in (await client.get(url)).text


async def test_link_is_valid_for_one_memorial(
    client, public_memorial, private_memorial, owner, create_card_url
):
    url = await create_card_url(public_memorial, owner)

    response = await client.get(url.replace(str(public_memorial.id), str(private_memorial.id)))

    assert response.status_code == 404
