from datetime import datetime

from pydantic import Field

from rosemary.accounts.models import PlusStatus
from rosemary.accounts.schemas import Password
from rosemary.core.schemas import ApiModel
from rosemary.memorials.schemas import MemorialSummary


class MemorialDeletionPreview(MemorialSummary):
    plaque_count: int = Field(description="Plaques that were paid for and not cancelled.")
    successor_name: str | None
    offer_recipient_name: str | None


class DeletedMemorial(MemorialSummary):
    """`photo` is always null, because a deleted memorial's media is not served."""

    deleted_at: datetime
    purge_at: datetime


class AccountDeletionPreview(ApiModel):
    memorials: list[MemorialDeletionPreview]
    plus_status: PlusStatus


class AccountDeletionRequest(ApiModel):
    password: Password


class AccountDeletionResponse(ApiModel):
    purge_at: datetime
