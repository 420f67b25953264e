from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rosemary.core.schemas import ApiModel
from rosemary.memorials.schemas import MemorialSummary


class RecipientRequest(ApiModel):
    user_id: UUID = Field(description="The `userId` of an accepted invite.")


class MemberResponse(ApiModel):
    id: UUID
    display_name: str


class TransferOfferResponse(ApiModel):
    recipient: MemberResponse
    created_at: datetime


class SuccessionResponse(ApiModel):
    successor: MemberResponse
    created_at: datetime
    claimed_at: datetime | None
    claim_completes_at: datetime | None


class OwnershipResponse(ApiModel):
    """A member other than the owner sees only an offer or succession that names them."""

    owner: MemberResponse
    offer: TransferOfferResponse | None
    succession: SuccessionResponse | None


class TransferKind(StrEnum):
    OFFER = "offer"
    NOMINATION = "nomination"
    CLAIM = "claim"


class TransferListItem(ApiModel):
    kind: TransferKind
    memorial: MemorialSummary
    owner: MemberResponse
    recipient: MemberResponse
    is_incoming: bool = Field(description="True if the caller is `recipient`, false if `owner`.")
    purge_at: datetime | None = Field(
        description="Set if the memorial is offline because the owner's account is closed. "
        "A pending claim postpones the purge beyond this time."
    )
    claim_completes_at: datetime | None
