"""Serves renditions. No route serves an original."""

from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse
from sqlalchemy import bindparam, select

from rosemary.accounts.dependencies import OptionalToken
from rosemary.accounts.models import User
from rosemary.accounts.tokens import identify_viewer
from rosemary.core.connections import open_autocommit_connection
from rosemary.core.context import AppContext, Context
from rosemary.core.errors import NotFoundError
from rosemary.media.models import MediaItem, MediaStatus
from rosemary.media.paths import Rendition, get_rendition_path
from rosemary.memorials.access import Permission, require_permission
from rosemary.memorials.media_urls import verify_viewer_signature

router = APIRouter(include_in_schema=False)

MEDIA_TYPE_BY_RENDITION: dict[str, str] = {
    Rendition.SMALL: "image/webp",
    Rendition.MEDIUM: "image/webp",
    Rendition.LARGE: "image/webp",
    Rendition.VIDEO: "video/mp4",
    Rendition.AUDIO: "audio/mp4",
}
ITEM_QUERY = select(MediaItem.memorial_id, MediaItem.storage_id, MediaItem.status).where(
    MediaItem.id == bindparam("id")
)
OPEN_ACCOUNT_QUERY = select(User.id).where(User.id == bindparam("id"), User.deleted_at.is_(None))


async def load_viewable_item(
    context: AppContext, media_id: UUID, token: str | None, viewer_id: UUID | None, signature: str
) -> MediaItem:
    """Check access, and return a transient item with only the columns of `ITEM_QUERY`."""
    settings = context.settings
    async with open_autocommit_connection(context) as connection:
        user_id = await identify_viewer(connection, settings, token)
        row = (await connection.execute(ITEM_QUERY, {"id": media_id})).one_or_none()
        if row is None:
            raise NotFoundError(f"Media item {media_id} does not exist.")
        if viewer_id and verify_viewer_signature(settings, row.memorial_id, viewer_id, signature):
            user_id = await connection.scalar(OPEN_ACCOUNT_QUERY, {"id": viewer_id})
        await require_permission(connection, row.memorial_id, user_id, Permission.VIEW)
    return MediaItem(**row._asdict())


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
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError as error:
        raise not_found_error from error
    headers = {
        "Cache-Control": "private, no-cache",
        "ETag": f'"{item.storage_id}-{rendition_name}-{stat_result.st_size}"',
        "X-Content-Type-Options": "nosniff",
    }
    if headers["ETag"] in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    media_type = MEDIA_TYPE_BY_RENDITION[rendition_name]
    return FileResponse(path, headers=headers, media_type=media_type, stat_result=stat_result)
