"""`memorial.json`, as described in docs/export-format.md.

Its models are separate from the API's, so that a change to the API cannot change the format.
"""

import datetime
from uuid import UUID

from rosemary.core.database import get_current_time
from rosemary.core.schemas import ApiModel
from rosemary.exports.snapshot import MemorialSnapshot, build_rendition_path
from rosemary.media.models import MediaItem, MediaKind, MediaStatus
from rosemary.media.paths import MAIN_RENDITION_BY_KIND
from rosemary.memorials.dates import DatePrecision
from rosemary.memorials.models import Visibility


class ExportedMemorial(ApiModel):
    qr_slug: str
    full_name: str
    birth_date: datetime.date
    birth_date_precision: DatePrecision
    birth_date_approximate: bool
    passing_date: datetime.date
    passing_date_precision: DatePrecision
    passing_date_approximate: bool
    bio: str
    obituary: str
    visibility: Visibility
    rating_avg: float
    rating_count: int
    created_at: datetime.datetime
    updated_at: datetime.datetime


class ExportedTimelineEvent(ApiModel):
    date: datetime.date
    date_precision: DatePrecision
    approximate: bool
    title: str
    description: str


class ExportedMediaItem(ApiModel):
    kind: MediaKind
    is_profile_photo: bool
    caption: str
    original_name: str
    original_path: str
    bytes: int
    sha256: str
    rendition_path: str | None
    duration_sec: int | None
    created_at: datetime.datetime


class ExportedComment(ApiModel):
    author_name: str
    text: str
    rating: int | None
    created_at: datetime.datetime


class ExportDocument(ApiModel):
    format: str = "rosemary-memorial"
    version: int = 1
    exported_at: datetime.datetime
    link: str
    memorial: ExportedMemorial
    timeline_events: list[ExportedTimelineEvent]
    media_items: list[ExportedMediaItem]
    comments: list[ExportedComment]
    missing_paths: list[str]


def convert_media_item(item: MediaItem, original_path: str) -> ExportedMediaItem:
    rendition_path = build_rendition_path(item.id, MAIN_RENDITION_BY_KIND[item.kind])
    return ExportedMediaItem(
        kind=item.kind,
        is_profile_photo=item.is_profile_photo,
        caption=item.caption,
        original_name=item.original_name,
        original_path=original_path,
        bytes=item.byte_count,
        sha256=item.checksum,
        rendition_path=rendition_path if item.status is MediaStatus.READY else None,
        duration_sec=item.duration_sec,
        created_at=item.created_at,
    )


def build_document(
    snapshot: MemorialSnapshot, link: str, original_paths: dict[UUID, str], missing_paths: list[str]
) -> ExportDocument:
    memorial = snapshot.memorial
    return ExportDocument(
        exported_at=get_current_time().replace(microsecond=0),
        link=link,
        memorial=ExportedMemorial.model_validate(memorial),
        timeline_events=list(map(ExportedTimelineEvent.model_validate, memorial.timeline_events)),
        media_items=[
            convert_media_item(item, original_paths[item.id]) for item in snapshot.media_items
        ],
        comments=list(map(ExportedComment.model_validate, memorial.comments.items)),
        missing_paths=missing_paths,
    )
