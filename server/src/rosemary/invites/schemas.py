from datetime import datetime
from typing import Literal
from uuid import UUID

from rosemary.core.schemas import ApiModel, EmailAddress
from rosemary.invites.models import InviteStatus
from rosemary.memorials.models import MemberRole

InviteRole = Literal[MemberRole.VIEWER, MemberRole.EDITOR]


class InviteCreate(ApiModel):
    email: EmailAddress
    role: InviteRole = MemberRole.VIEWER


class InviteUpdate(ApiModel):
    role: InviteRole


class InviteTokenRequest(ApiModel):
    token: str


class InviteResponse(ApiModel):
    id: UUID
    memorial_id: UUID
    email: str
    role: InviteRole
    status: InviteStatus
    token: str
    user_id: UUID | None
    created_at: datetime
    last_sent_at: datetime | None


class SentInviteResponse(InviteResponse):
    # The name of the user who accepted.
    display_name: str | None


class ReceivedInviteResponse(InviteResponse):
    memorial_name: str
    inviter_name: str
