from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rosemary.comments.models import MAX_COMMENT_LENGTH, MAX_RATING, MIN_RATING, CommentStatus
from rosemary.core.pagination import Page
from rosemary.core.schemas import ApiModel, MultilineText


class CommentCreate(ApiModel):
    text: Annotated[MultilineText, Field(min_length=1, max_length=MAX_COMMENT_LENGTH)]
    rating: Annotated[int, Field(ge=MIN_RATING, le=MAX_RATING, strict=True)] | None = None


class CommentResponse(ApiModel):
    id: UUID
    memorial_id: UUID
    author_id: UUID
    author_name: str
    text: str
    rating: int | None
    status: CommentStatus
    created_at: datetime
    moderated_at: datetime | None


class ModerationQueuePage(Page[CommentResponse]):
    total_count: int


class BlockedAuthorResponse(ApiModel):
    memorial_id: UUID
    author_id: UUID
    author_name: str
    created_at: datetime
