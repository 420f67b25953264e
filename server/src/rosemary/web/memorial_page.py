"""The page that a plaque's QR code opens. Its visitor is always anonymous."""

from urllib.parse import urlencode

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse

from rosemary.core.context import AppContext, Context
from rosemary.core.encoded_bodies import EncodedBody
from rosemary.core.errors import ValidationFailedError
from rosemary.core.pages import PAGE_HEADERS, PageLink, render_message_page
from rosemary.core.static_files import build_static_url
from rosemary.memorial_detail.cache import load_body
from rosemary.memorial_detail.page import PageView, ServerLinks, render_memorial_page
from rosemary.memorial_detail.schemas import MemorialDetail
from rosemary.memorial_detail.service import PageCursors
from rosemary.memorials.batched_access import require_view_permission
from rosemary.memorials.errors import (
    MemorialNotFoundError,
    MemorialPrivateError,
    MemorialRemovedError,
)
from rosemary.memorials.slugs import normalize_slug
from rosemary.web.home_page import build_page_path, render_unknown_code_page

router = APIRouter()

GALLERY_CURSOR_PARAMETER = "galleryCursor"
COMMENT_CURSOR_PARAMETER = "commentCursor"


def build_app_url(qr_slug: str) -> str:
    return f"rosemary://m/{qr_slug}"


def build_server_links(memorial: MemorialDetail) -> ServerLinks:
    path = build_page_path(memorial.qr_slug)

    def build_next_url(parameter: str, cursor: str | None) -> str | None:
        return f"{path}?{urlencode({parameter: cursor})}" if cursor else None

    return ServerLinks(
        app_url=build_app_url(memorial.qr_slug),
        first_page_url=path,
        next_gallery_url=build_next_url(GALLERY_CURSOR_PARAMETER, memorial.gallery.next_cursor),
        next_comments_url=build_next_url(COMMENT_CURSOR_PARAMETER, memorial.comments.next_cursor),
    )


async def load_page_body(context: AppContext, qr_slug: str, cursors: PageCursors) -> EncodedBody:
    view = PageView.MEMORIAL
    if cursors.gallery:
        view = PageView.GALLERY
    elif cursors.comments:
        view = PageView.COMMENTS

    def render_html(memorial: MemorialDetail) -> str:
        links = build_server_links(memorial)
        return render_memorial_page(context.settings, memorial, build_static_url, links, view)

    access = await require_view_permission(context, qr_slug, None)
    return await load_body(context, access, "html", render_html, cursors)


@router.get("/m/{qr_slug}")
async def get_memorial_page(qr_slug: str, request: Request, context: Context) -> Response:
    # As declared parameters, these two would take a tenth of a cached request's time.
    cursors = PageCursors(
        gallery=request.query_params.get(GALLERY_CURSOR_PARAMETER),
        comments=request.query_params.get(COMMENT_CURSOR_PARAMETER),
    )
    try:
        body = await load_page_body(context, qr_slug, cursors)
    except MemorialNotFoundError:
        return render_unknown_code_page(context.settings, qr_slug)
    except MemorialPrivateError:
        return render_message_page(
            context.settings,
            "This memorial is private",
            "If the family has invited you, open it in the Rosemary app and sign in.",
            status_code=403,
            links=[PageLink("Open in the app", build_app_url(normalize_slug(qr_slug)))],
            show_store_links=True,
        )
    except MemorialRemovedError:
        return render_message_page(
            context.settings,
            "This memorial is no longer available",
            "If it belongs to your family and you did not expect this, please write to us.",
            status_code=404,
            links=[PageLink("Write to us", f"mailto:{context.settings.support_email}")],
        )
    except ValidationFailedError:
        # A link whose cursor was cut short still opens the memorial.
        return RedirectResponse(build_page_path(normalize_slug(qr_slug)), 303)
    return body.build_response(request, "text/html", PAGE_HEADERS)
