"""The routes that receive a file."""

import sys
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query, Request

from rosemary.accounts.dependencies import NewResourceId, VerifiedUser
from rosemary.core.context import Context
from rosemary.core.rate_limits import count_attempt, require_remaining_attempts
from rosemary.core.transactions import DatabaseSession
from rosemary.media.limits import (
    UPLOADED_MEGABYTES_PER_USER,
    UPLOADS_PER_USER,
    check_byte_count,
    count_megabytes,
    get_max_bytes,
)
from rosemary.media.listing import build_media_response
from rosemary.media.models import MediaKind
from rosemary.media.multipart import FILE_FIELD_NAME, estimate_file_size
from rosemary.media.schemas import MediaItemResponse
from rosemary.media.uploads import Upload, authorize_upload, receive_upload
from rosemary.memorials.media_urls import create_media_url_builder
from rosemary.memorials.models import Memorial

# `receive_file` limits the body instead, with an error that states the limit of the kind.
router = APIRouter(max_body_size=sys.maxsize)

# FastAPI would read a declared body parameter before any check runs.
FILE_REQUEST_BODY = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": [FILE_FIELD_NAME],
                    "properties": {FILE_FIELD_NAME: {"type": "string", "format": "binary"}},
                }
            }
        },
    }
}


@dataclass
class UploadHandler:
    request: Request
    session: DatabaseSession
    context: Context
    background_tasks: BackgroundTasks

    async def check_expected_size(self, upload: Upload) -> None:
        """Apply the size and volume limits. A body of unknown length counts as the largest file."""
        byte_count = estimate_file_size(self.request) or get_max_bytes(upload.declared_kind)
        check_byte_count(byte_count, upload.declared_kind)
        await require_remaining_attempts(
            self.session, UPLOADED_MEGABYTES_PER_USER, upload.user_id, count_megabytes(byte_count)
        )

    async def handle_upload(self, upload: Upload) -> MediaItemResponse:
        item = await authorize_upload(self.session, upload, upload.declared_kind)
        await count_attempt(self.session, UPLOADS_PER_USER, upload.user_id)
        if item is None:
            await self.check_expected_size(upload)
        memorial = await self.session.get_one(Memorial, upload.memorial_id)
        # Releases the locks and the connection before the body is read.
        await self.session.commit()
        if item is None:
            item = await receive_upload(self.context, upload, self.request, self.background_tasks)
        urls = create_media_url_builder(
            self.context.settings, memorial.id, memorial.visibility, upload.user_id
        )
        return build_media_response(item, urls)


@router.post("/memorials/{memorial_id}/media", status_code=201, openapi_extra=FILE_REQUEST_BODY)
async def upload_media_item(
    memorial_id: UUID,
    user: VerifiedUser,
    media_id: NewResourceId,
    handler: Annotated[UploadHandler, Depends()],
    kind: Annotated[
        MediaKind | None, Query(description="Checks quota and size before the body is read.")
    ] = None,
) -> MediaItemResponse:
    """Add a photo, video or recording. It is `uploading` until its renditions exist."""
    return await handler.handle_upload(Upload(media_id, memorial_id, user.id, kind))


@router.post(
    "/memorials/{memorial_id}/profile-photo", status_code=201, openapi_extra=FILE_REQUEST_BODY
)
async def upload_profile_photo(
    memorial_id: UUID,
    user: VerifiedUser,
    media_id: NewResourceId,
    handler: Annotated[UploadHandler, Depends()],
) -> MediaItemResponse:
    """Upload a photo that replaces the profile photo once it is `ready`. It uses no quota."""
    upload = Upload(media_id, memorial_id, user.id, MediaKind.PHOTO, is_profile_photo=True)
    return await handler.handle_upload(upload)
