from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rosemary.core.errors import ErrorCode
from rosemary.core.schemas import ApiModel, MultilineText
from rosemary.media.models import MAX_CAPTION_LENGTH, MediaKind, MediaStatus
from rosemary.memorials.media_urls import ImageResponse
from rosemary.memorials.schemas import MemorialSummary

Caption = Annotated[MultilineText, Field(max_length=MAX_CAPTION_LENGTH)]


class MediaItemResponse(ApiModel):
    id: UUID
    memorial_id: UUID
    kind: MediaKind
    status: MediaStatus
    storage_id: UUID
    url: str = Field(description="The main rendition. It exists once `status` is `ready`.")
    image: ImageResponse | None = Field(description="A ready photo, or a ready video's poster.")
    bytes: int
    width: int | None
    height: int | None
    duration_sec: int | None
    caption: str
    failure_code: ErrorCode | None
    failure_details: dict[str, str | int] | None
    created_at: datetime


class MediaItemFields(ApiModel):
    caption: Caption | None = None


class MediaItemUpdate(MediaItemFields):
    previous: MediaItemFields | None = Field(
        default=None, description="The values that the edit started from, to detect a conflict."
    )


class MediaItemMove(ApiModel):
    after_id: UUID | None = Field(description="The item to follow. Null moves it to the start.")


class KindQuota(ApiModel):
    used: int
    limit: int
    remaining: int = Field(description="0 for every kind while any kind is over its limit.")
    plus_limit: int
    max_bytes: int
    max_duration_sec: int | None


class QuotaResponse(ApiModel):
    plus_enabled: bool
    is_over_limit: bool = Field(description="A kind exceeds its limit, because Plus has lapsed.")
    photo: KindQuota
    video: KindQuota
    audio: KindQuota


class MemorialUsage(ApiModel):
    memorial: MemorialSummary
    quota: QuotaResponse


class ItemLimits(ApiModel):
    photo: int
    video: int
    audio: int


class PlanLimits(ApiModel):
    free: ItemLimits
    plus: ItemLimits
