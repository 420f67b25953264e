"""The page at the domain's root, where the code engraved on a plaque can be typed."""

import re

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from rosemary.core.context import Context
from rosemary.core.pages import create_page_environment, render_page
from rosemary.core.settings import Settings
from rosemary.memorials.errors import MemorialNotFoundError
from rosemary.memorials.slugs import normalize_slug

router = APIRouter()

environment = create_page_environment("rosemary.web")
HOME_TEMPLATE = environment.get_template("home.html")
UNKNOWN_CODE_TEMPLATE = environment.get_template("unknown_code.html")
SLUG_IN_LINK = re.compile(r"/m/([^/?#]+)", re.IGNORECASE)


def build_page_path(qr_slug: str) -> str:
    return f"/m/{qr_slug}"


def render_unknown_code_page(settings: Settings, code: str) -> Response:
    return render_page(UNKNOWN_CODE_TEMPLATE, settings, status_code=404, code=code)


@router.get("/")
async def get_home_page(context: Context, code: str | None = None) -> Response:
    """Render the page or, given `code` (a slug or a pasted link), redirect to that memorial."""
    if code is None:
        return render_page(HOME_TEMPLATE, context.settings, code="")
    link_match = SLUG_IN_LINK.search(code)
    try:
        qr_slug = normalize_slug(link_match[1] if link_match else code)
    except MemorialNotFoundError:
        return render_unknown_code_page(context.settings, code)
    return RedirectResponse(build_page_path(qr_slug), 303)
