"""The number of items that a memorial may hold under its owner's plan."""

from collections import Counter
from uuid import UUID

from sqlalchemy import and_, not_, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.settings import Settings
from rosemary.media.errors import QuotaExceededError
from rosemary.media.limits import LIMITS_BY_KIND
from rosemary.media.listing import count_items_by_kind
from rosemary.media.models import MediaItem, MediaKind, MediaStatus
from rosemary.media.schemas import KindQuota, MemorialUsage, QuotaResponse
from rosemary.memorials.models import MEMORIAL_IS_AVAILABLE, Memorial
from rosemary.memorials.responses import build_memorial_summary
from rosemary.subscriptions.entitlement import has_plus

MEDIA_USES_QUOTA = and_(MediaItem.status != MediaStatus.FAILED, not_(MediaItem.is_profile_photo))


class Quota:
    def __init__(self, owner: User, used_counts: Counter[MediaKind]) -> None:
        self.plus_enabled = has_plus(owner)
        self.used_counts = used_counts
        self.limits = {
            kind: limits.plus_count if self.plus_enabled else limits.free_count
            for kind, limits in LIMITS_BY_KIND.items()
        }
        # After Plus lapses, one kind over its limit blocks the uploads of every kind.
        self.exceeded_kinds = [kind for kind in MediaKind if used_counts[kind] > self.limits[kind]]

    def count_remaining(self, kind: MediaKind) -> int:
        return 0 if self.exceeded_kinds else self.limits[kind] - self.used_counts[kind]

    def require_capacity(self, kind: MediaKind | None) -> None:
        """Raise unless one more item of `kind` fits. None stands for a kind not yet known."""
        blocking_kind = self.exceeded_kinds[0] if self.exceeded_kinds else kind
        if blocking_kind is None or self.count_remaining(blocking_kind) > 0:
            return
        used_count, limit = self.used_counts[blocking_kind], self.limits[blocking_kind]
        kind = kind or blocking_kind
        can_upgrade = (
            not self.plus_enabled and self.used_counts[kind] < LIMITS_BY_KIND[kind].plus_count
        )
        raise QuotaExceededError(
            f"The memorial has {used_count} items of kind {blocking_kind}; the limit is {limit}.",
            details={
                "kind": blocking_kind.value,
                "used": used_count,
                "limit": limit,
                "canUpgrade": int(can_upgrade),
            },
        )

    def describe_kind(self, kind: MediaKind) -> KindQuota:
        return KindQuota(
            used=self.used_counts[kind],
            limit=self.limits[kind],
            remaining=self.count_remaining(kind),
            plus_limit=LIMITS_BY_KIND[kind].plus_count,
            max_bytes=LIMITS_BY_KIND[kind].max_bytes,
            max_duration_sec=LIMITS_BY_KIND[kind].max_duration_sec,
        )

    def build_response(self) -> QuotaResponse:
        return QuotaResponse(
            plus_enabled=self.plus_enabled,
            is_over_limit=bool(self.exceeded_kinds),
            photo=self.describe_kind(MediaKind.PHOTO),
            video=self.describe_kind(MediaKind.VIDEO),
            audio=self.describe_kind(MediaKind.AUDIO),
        )


async def load_quota(session: AsyncSession, memorial_id: UUID, owner_id: UUID) -> Quota:
    counts = await count_items_by_kind(session, [memorial_id], MEDIA_USES_QUOTA)
    return Quota(await session.get_one(User, owner_id), counts[memorial_id])


async def list_memorial_usage(
    session: AsyncSession, settings: Settings, owner: User
) -> list[MemorialUsage]:
    result = await session.scalars(
        select(Memorial)
        .where(Memorial.owner_id == owner.id, MEMORIAL_IS_AVAILABLE)
        .order_by(Memorial.created_at.desc())
    )
    memorials = result.all()
    memorial_ids = [memorial.id for memorial in memorials]
    counts = await count_items_by_kind(session, memorial_ids, MEDIA_USES_QUOTA)
    return [
        MemorialUsage(
            memorial=build_memorial_summary(settings, memorial, owner.id),
            quota=Quota(owner, counts[memorial.id]).build_response(),
        )
        for memorial in memorials
    ]
