from datetime import datetime
from enum import StrEnum

from pydantic import Field

from rosemary.core.schemas import ApiModel


class PaperSize(StrEnum):
    A4 = "a4"
    LETTER = "letter"


class CardLinkCreate(ApiModel):
    paper_size: PaperSize


class ExportLinkCreate(ApiModel):
    send_mail: bool = False


class DownloadLinkResponse(ApiModel):
    url: str = Field(description="Relative to the API's origin. It needs no bearer token.")
    file_name: str
    expires_at: datetime


class ExportSizeResponse(ApiModel):
    bytes: int
