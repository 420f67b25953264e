import pytest
from bs4 import BeautifulSoup

from rosemary.comments.queries import PAGE_SIZE
from rosemary.media.listing import GALLERY_PAGE_SIZE
from rosemary.memorial_detail.page import render_memorial_page
from rosemary.memorial_detail.unpaged import load_whole_memorial
from rosemary.memorials.media_urls import MediaUrlBuilder
from rosemary.memorials.models import Memorial


class RelativeUrlBuilder(MediaUrlBuilder):
    def build_url(self, media_id, rendition_name):
        return f"media/{media_id}/{rendition_name}"


@pytest.fixture
def render_page(context, settings, private_memorial):
    async def render_page():
        async with context.session_factory() as session:
            row = await session.get_one(Memorial, private_memorial.id)
            memorial = await load_whole_memorial(session, settings, row, RelativeUrlBuilder(""))
        html = render_memorial_page(settings, memorial, "static/{}".format, links=None)
        return BeautifulSoup(html, "html.parser")

    return render_page


async def test_page_holds_every_photo(render_page, private_memorial, create_media_item):
    for _ in range(GALLERY_PAGE_SIZE + 1):
        await create_media_item(private_memorial)

    assert len((await render_page()).select(".tiles a")) == GALLERY_PAGE_SIZE + 1


async def test_page_holds_every_comment(render_page, private_memorial, create_comment):
    for _ in range(PAGE_SIZE + 1):
        await create_comment(private_memorial)

    assert len((await render_page()).select(".comment")) == PAGE_SIZE + 1


async def test_page_has_no_server_path(render_page, private_memorial, create_media_item):
    await create_media_item(private_memorial, is_profile_photo=True)
    for kind in ("photo", "video", "audio"):
        await create_media_item(private_memorial, kind)

    page = await render_page()

    assert page.select('[href^="/"], [src^="/"], [srcset^="/"]') == []
    assert "url(/" not in page.style.string
