import random
import zlib

import pytest
from bs4 import BeautifulSoup

from rosemary.comments.models import CommentStatus
from rosemary.comments.queries import PAGE_SIZE
from rosemary.core.database import get_current_time
from rosemary.media.listing import GALLERY_PAGE_SIZE

MARKUP = '"></title><script>alert(1)</script>'
INITIAL_CONGESTION_WINDOW_BYTES = 14_000
TWO_PACKETS_BYTES = 3000
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


@pytest.fixture
def open_page(client):
    async def open_page(url, expected_status=200):
        response = await client.get(url)
        assert response.status_code == expected_status
        return BeautifulSoup(response.text, "html.parser")

    return open_page


@pytest.fixture
def page_url(public_memorial):
    return f"/m/{public_memorial.qr_slug}"


async def test_dates_are_shown_at_their_precision(open_page, create_memorial):
    memorial = await create_memorial(
        visibility="public", birth_date_precision="year", birth_date_approximate=True
    )

    page = await open_page(f"/m/{memorial.qr_slug}")

    assert "c. 1938 – 2 November 2024" in page.header.text


async def test_navigation_omits_empty_sections(
    open_page, page_url, public_memorial, create_timeline_event
):
    await create_timeline_event(public_memorial)

    page = await open_page(page_url)

    assert [link.text for link in page.select(".tabs a")] == ["Timeline", "Tributes"]


async def test_markup_stays_text(
    open_page, create_memorial, create_timeline_event, create_media_item, create_comment
):
    memorial = await create_memorial(
        visibility="public", full_name=MARKUP, bio=MARKUP, obituary=MARKUP
    )
    await create_timeline_event(memorial, title=MARKUP, description=MARKUP)
    await create_comment(memorial, author_name=MARKUP, text=MARKUP)
    await create_media_item(memorial, is_profile_photo=True)
    for kind in ("photo", "video", "audio"):
        await create_media_item(memorial, kind, caption=MARKUP)

    page = await open_page(f"/m/{memorial.qr_slug}")

    assert (page.script, page.h1.text) == (None, MARKUP)


async def test_only_approved_comments_are_shown(
    open_page, page_url, public_memorial, create_comment
):
    for status in CommentStatus:
        await create_comment(public_memorial, status=status, text=status.value)

    page = await open_page(page_url)

    assert [paragraph.text for paragraph in page.select(".comment > p")] == ["approved"]


async def test_average_rating_is_shown(open_page, page_url, public_memorial, create_comment):
    for rating in (4, 5):
        await create_comment(public_memorial, rating=rating)

    page = await open_page(page_url)

    assert "4.5 out of 5 · page rated by 2 visitors" in page.header.text


async def test_gallery_loads_nothing_eagerly(
    open_page, page_url, public_memorial, create_media_item
):
    for kind in ("photo", "video", "audio"):
        await create_media_item(public_memorial, kind)

    page = await open_page(page_url)

    assert {image["loading"] for image in page.select("main img")} == {"lazy"}
    assert [player["preload"] for player in page.select("audio, video")] == ["none", "none"]


@pytest.mark.parametrize(
    ("width", "height", "expected_descriptors"),
    [(2000, 1500, {"400w", "960w", "1500w"}), (200, 300, {"200w"})],
)
async def test_tile_lists_each_rendition_width_once(
    open_page, page_url, public_memorial, create_media_item, width, height, expected_descriptors
):
    await create_media_item(public_memorial, width=width, height=height)

    srcset = (await open_page(page_url)).select_one(".tiles img")["srcset"]

    assert sorted(source.split()[1] for source in srcset.split(",")) == sorted(expected_descriptors)


async def test_link_opens_further_photos(open_page, page_url, public_memorial, create_media_item):
    for index in range(GALLERY_PAGE_SIZE + 1):
        await create_media_item(public_memorial, caption=str(index))
    link = (await open_page(page_url)).find("a", string="More photos and videos")

    page = await open_page(link["href"])

    assert [image["alt"] for image in page.select(".tiles img")] == [str(GALLERY_PAGE_SIZE)]


async def test_link_opens_earlier_comments(open_page, page_url, public_memorial, create_comment):
    for index in range(PAGE_SIZE + 1):
        await create_comment(public_memorial, text=str(index))
    link = (await open_page(page_url)).find("a", string="Earlier tributes")

    page = await open_page(link["href"])

    assert [paragraph.text for paragraph in page.select(".comment > p")] == ["0"]


async def test_damaged_cursor_redirects_to_first_page(
    client, page_url, public_memorial, create_comment
):
    await create_comment(public_memorial)

    response = await client.get(page_url, params={"commentCursor": "WyIy\x00"})

    assert response.headers["Location"] == page_url


async def test_link_preview_has_absolute_image_url(
    open_page, page_url, settings, public_memorial, create_media_item
):
    photo = await create_media_item(public_memorial, is_profile_photo=True)

    image = (await open_page(page_url)).find("meta", property="og:image")

    assert image["content"] == f"{settings.app_origin}/media/{photo.id}/medium.webp"


async def test_comment_link_opens_app(open_page, page_url, public_memorial):
    link = (await open_page(page_url.lower())).select_one("#leave-a-tribute a")

    assert link["href"] == f"rosemary://m/{public_memorial.qr_slug}"


async def test_report_link_names_memorial(open_page, page_url, public_memorial):
    link = (await open_page(page_url)).find("a", string="Report this page")

    assert link["href"].endswith(public_memorial.qr_slug)


async def test_policy_forbids_scripts_and_other_origins(client, page_url):
    response = await client.get(page_url)

    assert response.headers["Content-Security-Policy"].startswith("default-src 'none'")


async def test_biography_arrives_in_first_round_trip(client, create_memorial):
    incompressible_text = "".join(map(chr, random.Random(1).sample(range(0x4E00, 0x9FFF), 20_000)))
    bio = incompressible_text[-500:]
    memorial = await create_memorial(visibility="public", bio=bio, obituary=incompressible_text)

    async with client.stream("GET", f"/m/{memorial.qr_slug}") as response:
        body = b"".join([chunk async for chunk in response.aiter_raw()])

    received_bytes = body[: INITIAL_CONGESTION_WINDOW_BYTES - len(str(response.headers.raw))]
    assert bio.encode() in zlib.decompressobj(GZIP_WINDOW_BITS).decompress(received_bytes)


async def test_hero_arrives_in_first_two_packets(client, page_url):
    async with client.stream("GET", page_url) as response:
        body = b"".join([chunk async for chunk in response.aiter_raw()])

    assert b"</header>" in zlib.decompressobj(GZIP_WINDOW_BITS).decompress(body[:TWO_PACKETS_BYTES])


@pytest.mark.parametrize(
    ("columns", "expected_status", "expected_title"),
    [
        ({"visibility": "private"}, 403, "This memorial is private"),
        ({"deleted_at": get_current_time()}, 404, "This memorial is no longer available"),
        ({"taken_down_at": get_current_time()}, 404, "This memorial is no longer available"),
    ],
)
async def test_refusal_reveals_no_name(
    open_page, create_memorial, columns, expected_status, expected_title
):
    memorial = await create_memorial(**{"visibility": "public"} | columns)

    page = await open_page(f"/m/{memorial.qr_slug}", expected_status)

    assert page.h1.text == expected_title
    assert "Quill" not in str(page)


async def test_private_page_offers_app(open_page, private_memorial):
    page = await open_page(f"/m/{private_memorial.qr_slug}", 403)

    assert page.select_one("main a")["href"] == f"rosemary://m/{private_memorial.qr_slug}"


@pytest.mark.parametrize("code", ["ABCDE12345", '"><b>'])
async def test_unknown_code_can_be_corrected(open_page, code):
    page = await open_page(f"/m/{code}", 404)

    assert page.input["value"] == code
