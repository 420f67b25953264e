"""Serves renditions. No route serves an original."""

import asyncio
from pathlib import Path
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse
from sqlalchemy import select

from rosemary.accounts.dependencies import OptionalToken
from rosemary.accounts.models import User
from rosemary.accounts.tokens import identify_viewer
from rosemary.core.batched_queries import build_batched_query, load_batched_row
from rosemary.core.context import AppContext, Context
from rosemary.core.errors import NotFoundError
from rosemary.media.models import MediaItem, MediaStatus
from rosemary.media.paths import Rendition, get_rendition_path
from rosemary.memorials.batched_access import require_view_permission
from rosemary.memorials.media_urls import verify_viewer_signature

router = APIRouter(include_in_schema=False)

MEDIA_TYPE_BY_RENDITION: dict[str, str] = {
    Rendition.SMALL: "image/webp",
    Rendition.MEDIUM: "image/webp",
    Rendition.LARGE: "image/webp",
    Rendition.VIDEO: "video/mp4",
    Rendition.AUDIO: "audio/mp4",
}
# `FileResponse` switches to a thread at least four times, which outweighs reading a small file.
MAX_BUFFERED_FILE_BYTES = 256 * 1024
ITEM_QUERY = build_batched_query(
    select(MediaItem.memorial_id, MediaItem.storage_id, MediaItem.status), MediaItem.id
)
OPEN_ACCOUNT_QUERY = build_batched_query(select().where(User.deleted_at.is_(None)), User.id)


async def load_viewable_item(
    context: AppContext, media_id: UUID, token: str | None, viewer_id: UUID | None, signature: str
) -> MediaItem:
    """Check access, and return a transient item with only the columns of `ITEM_QUERY`."""
    user_id = await identify_viewer(context, token)
    row = await load_batched_row(context, ITEM_QUERY, media_id)
    if row is None:
        raise NotFoundError(f"Media item {media_id} does not exist.")
    if viewer_id and verify_viewer_signature(
        context.settings, row.memorial_id, viewer_id, signature
    ):
        is_open = await load_batched_row(context, OPEN_ACCOUNT_QUERY, viewer_id) is not None
        user_id = viewer_id if is_open else None
    await require_view_permission(context, row.memorial_id, user_id)
    return MediaItem(memorial_id=row.memorial_id, storage_id=row.storage_id, status=row.status)


async def build_file_response(request: Request, path: Path, storage_id: UUID) -> Response:
    stat_result = await aiofiles.os.stat(path)
    headers = {
        "Accept-Ranges": "bytes",
        "Cache-Control": "private, no-cache",
        "ETag": f'"{storage_id}-{path.name}-{stat_result.st_size}"',
        "X-Content-Type-Options": "nosniff",
    }
    if headers["ETag"] in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    media_type = MEDIA_TYPE_BY_RENDITION[path.name]
    if stat_result.st_size <= MAX_BUFFERED_FILE_BYTES and "range" not in request.headers:
        content = await asyncio.to_thread(path.read_bytes)
        return Response(content, headers=headers, media_type=media_type)
    return FileResponse(path, headers=headers, media_type=media_type, stat_result=stat_result)


@router.api_route("/media/{media_id}/{rendition_name}", methods=["GET", "HEAD"])
async def get_rendition(
    media_id: UUID,
    rendition_name: str,
    request: Request,
    token: OptionalToken,
    context: Context,
    viewer: UUID | None = None,
    signature: str = "",
) -> Response:
    item = await load_viewable_item(context, media_id, token, viewer, signature)
    not_found_error = NotFoundError(f"Media item {media_id} has no rendition {rendition_name!r}.")
    if item.status is not MediaStatus.READY or rendition_name not in MEDIA_TYPE_BY_RENDITION:
        raise not_found_error
    path = get_rendition_path(context.settings, item, Rendition(rendition_name))
    try:
        return await build_file_response(request, path, item.storage_id)
    except FileNotFoundError as error:
        raise not_found_error from error
