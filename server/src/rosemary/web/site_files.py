"""Fonts, icons and the crawler rules."""

from pathlib import PurePath

from fastapi import APIRouter, Response
from fastapi.responses import PlainTextResponse

from rosemary.core.errors import NotFoundError
from rosemary.core.static_files import STATIC_FILE_BY_NAME

router = APIRouter()

MEDIA_TYPE_BY_SUFFIX = {
    ".png": "image/png",
    ".svg": "image/svg+xml",
    ".txt": "text/plain",
    ".woff2": "font/woff2",
}
ROBOTS_RULES = """\
User-agent: *
Allow: /$
Allow: /m/
Allow: /media/
Allow: /static/
Allow: /.well-known/
Allow: /favicon.ico
Allow: /privacy
Allow: /terms
Disallow: /
"""


@router.get("/static/{file_name}")
async def get_static_file(file_name: str) -> Response:
    if file_name not in STATIC_FILE_BY_NAME:
        raise NotFoundError("file_name is not a static file.")
    return Response(
        STATIC_FILE_BY_NAME[file_name],
        media_type=MEDIA_TYPE_BY_SUFFIX[PurePath(file_name).suffix],
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )


@router.get("/favicon.ico")
async def get_favicon() -> Response:
    return Response(
        STATIC_FILE_BY_NAME["icon.png"],
        media_type="image/png",
        headers={"Cache-Control": "public, max-age=86400"},
    )


@router.get("/robots.txt")
async def get_robots_rules() -> Response:
    return PlainTextResponse(ROBOTS_RULES)
