import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rosemary.core.schemas import ApiModel, MultilineText, SingleLineText
from rosemary.memorials.dates import CalendarDate, DatePrecision
from rosemary.timeline.models import MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH

Title = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
Description = Annotated[MultilineText, Field(max_length=MAX_DESCRIPTION_LENGTH)]


class TimelineEventCreate(ApiModel):
    date: CalendarDate
    date_precision: DatePrecision = DatePrecision.DAY
    approximate: bool = False
    title: Title
    description: Description = ""


class TimelineEventFields(ApiModel):
    date: CalendarDate | None = None
    date_precision: DatePrecision | None = None
    approximate: bool | None = None
    # `previous` must accept a stored title of only invisible characters, which `Title` refuses.
    title: SingleLineText | None = None
    description: Description | None = None


class TimelineEventUpdate(TimelineEventFields):
    title: Title | None = None
    previous: TimelineEventFields | None = Field(
        default=None, description="The values that the edit started from, to detect a conflict."
    )


class TimelineEventMove(ApiModel):
    after_id: UUID | None = Field(description="The event to follow. Null moves it to the start.")


class TimelineEventResponse(ApiModel):
    id: UUID
    memorial_id: UUID
    date: datetime.date
    date_precision: DatePrecision
    approximate: bool
    title: str
    description: str
    sort_order: int
