from rosemary.memorials.models import MemberRole
from rosemary.memorials.schemas import MemorialResponse, MemorialSummary


class MemorialDetail(MemorialResponse):
    """Everything that the Memorial view shows when it opens."""

    role: MemberRole | None


class MemorialListItem(MemorialSummary):
    role: MemberRole
