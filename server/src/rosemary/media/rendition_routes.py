"""Serves renditions. No route serves an original."""

from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse

from rosemary.accounts.dependencies import OptionalUser
from rosemary.accounts.models import User
from rosemary.core.context import Context
from rosemary.core.errors import NotFoundError
from rosemary.core.transactions import DatabaseSession
from rosemary.media.editing import load_item
from rosemary.media.models import MediaStatus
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


@router.api_route("/media/{media_id}/{rendition_name}", methods=["GET", "HEAD"])
async def get_rendition(
    media_id: UUID,
    rendition_name: str,
    request: Request,
    user: OptionalUser,
    session: DatabaseSession,
    context: Context,
    viewer: UUID | None = None,
    signature: str = "",
) -> Response:
    item = await load_item(session, media_id)
    if viewer and verify_viewer_signature(context.settings, item.memorial_id, viewer, signature):
        user = await session.get(User, viewer)
    user_id = user.id if user and user.deleted_at is None else None
    await require_permission(session, item.memorial_id, user_id, Permission.VIEW)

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
