from pydantic import Field

from rosemary.comments.schemas import CommentResponse
from rosemary.core.pagination import Page
from rosemary.core.schemas import ApiModel
from rosemary.media.schemas import MediaItemResponse
from rosemary.memorials.models import MemberRole
from rosemary.memorials.schemas import MemorialResponse, MemorialSummary
from rosemary.timeline.schemas import TimelineEventResponse


class MediaCounts(ApiModel):
    """The number of ready media items of each kind, without the profile photo."""

    photo: int
    video: int
    audio: int


class MemorialDetail(MemorialResponse):
    """Everything that the Memorial view shows when it opens."""

    role: MemberRole | None
    timeline_events: list[TimelineEventResponse]
    recordings: list[MediaItemResponse]
    gallery: Page[MediaItemResponse] = Field(description="The first page of photos and videos.")
    media_counts: MediaCounts
    comments: Page[CommentResponse] = Field(description="The first page of approved comments.")
    comment_count: int


class MemorialListItem(MemorialSummary):
    role: MemberRole
    photo_count: int
    pending_comment_count: int | None = Field(description="Null unless the caller can moderate.")
