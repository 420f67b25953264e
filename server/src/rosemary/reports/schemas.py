from typing import Annotated

from pydantic import Field

from rosemary.core.schemas import ApiModel, MultilineText
from rosemary.reports.models import MAX_NOTE_LENGTH, ReportReason


class ReportCreate(ApiModel):
    reason: ReportReason
    note: Annotated[MultilineText, Field(max_length=MAX_NOTE_LENGTH)] = ""
