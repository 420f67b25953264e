from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rosemary.core.schemas import ApiModel, MultilineText, SingleLineText
from rosemary.memorials.dates import CalendarDate, DatePrecision
from rosemary.memorials.media_urls import ImageResponse
from rosemary.memorials.models import (
    MAX_BIO_LENGTH,
    MAX_FULL_NAME_LENGTH,
    MAX_OBITUARY_LENGTH,
    Visibility,
)

FullName = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_FULL_NAME_LENGTH)]
Bio = Annotated[MultilineText, Field(max_length=MAX_BIO_LENGTH)]
Obituary = Annotated[MultilineText, Field(max_length=MAX_OBITUARY_LENGTH)]


class MemorialCreate(ApiModel):
    full_name: FullName
    birth_date: CalendarDate
    birth_date_precision: DatePrecision = DatePrecision.DAY
    birth_date_approximate: bool = False
    passing_date: CalendarDate
    passing_date_precision: DatePrecision = DatePrecision.DAY
    passing_date_approximate: bool = False
    bio: Bio = ""
    obituary: Obituary = ""
    visibility: Visibility = Visibility.PRIVATE


class MemorialFields(ApiModel):
    # `previous` must accept a stored name of only invisible characters, which `FullName` refuses.
    full_name: SingleLineText | None = None
    birth_date: CalendarDate | None = None
    birth_date_precision: DatePrecision | None = None
    birth_date_approximate: bool | None = None
    passing_date: CalendarDate | None = None
    passing_date_precision: DatePrecision | None = None
    passing_date_approximate: bool | None = None
    bio: Bio | None = None
    obituary: Obituary | None = None
    visibility: Visibility | None = None


class MemorialUpdate(MemorialFields):
    full_name: FullName | None = None
    previous: MemorialFields | None = Field(
        default=None,
        description="The values that the edit started from. If one has changed since, and the "
        "request would overwrite it, the response is 409 `edit_conflict`.",
    )


class MemorialIdentity(ApiModel):
    id: UUID
    qr_slug: str
    full_name: str
    birth_date: date
    birth_date_precision: DatePrecision
    birth_date_approximate: bool
    passing_date: date
    passing_date_precision: DatePrecision
    passing_date_approximate: bool
    visibility: Visibility
    photo_media_id: UUID | None


class MemorialSummary(MemorialIdentity):
    photo: ImageResponse | None


class MemorialResponse(MemorialSummary):
    owner_id: UUID
    bio: str
    obituary: str
    plus_enabled: bool
    rating_avg: float
    rating_count: int
    content_version: int
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None
