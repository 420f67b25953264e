"""Renders a memorial as HTML, for the web and for a directory on disk."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum

from rosemary.core.pages import create_page_environment
from rosemary.core.settings import Settings
from rosemary.memorial_detail.formatting import FILTERS
from rosemary.memorial_detail.schemas import MemorialDetail
from rosemary.memorials.dates import PartialDate
from rosemary.memorials.slugs import build_memorial_link

environment = create_page_environment("rosemary.memorial_detail")
environment.filters.update(FILTERS)


class PageView(StrEnum):
    """The value is the template's name."""

    MEMORIAL = "memorial/index.html"
    GALLERY = "memorial/gallery_page.html"
    COMMENTS = "memorial/comments_page.html"


@dataclass(frozen=True)
class ServerLinks:
    """The links that work only on a page that the server sends."""

    app_url: str
    first_page_url: str
    next_gallery_url: str | None
    next_comments_url: str | None


def render_memorial_page(
    settings: Settings,
    memorial: MemorialDetail,
    build_static_url: Callable[[str], str],
    links: ServerLinks | None,
    view: PageView = PageView.MEMORIAL,
) -> str:
    """Render the items of `memorial` with their URLs. `links` is None for a page on disk."""
    return environment.get_template(view.value).render(
        settings=settings,
        memorial=memorial,
        birth=PartialDate(
            memorial.birth_date, memorial.birth_date_precision, memorial.birth_date_approximate
        ),
        passing=PartialDate(
            memorial.passing_date,
            memorial.passing_date_precision,
            memorial.passing_date_approximate,
        ),
        canonical_url=build_memorial_link(settings, memorial.qr_slug),
        links=links,
        build_static_url=build_static_url,
        link_origin="" if links else settings.app_origin,
    )
