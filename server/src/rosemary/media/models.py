from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, and_, not_
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.core.database import Base, CreatedAt, UuidPrimaryKey
from rosemary.memorials.models import Memorial

MAX_CAPTION_LENGTH = 500


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"
    AUDIO = "audio"


class MediaStatus(StrEnum):
    UPLOADING = "uploading"
    READY = "ready"
    FAILED = "failed"


class MediaItem(Base):
    __tablename__ = "media_items"
    __table_args__ = (
        Index(None, "memorial_id", "sort_order"),
        CheckConstraint(f"length(caption) <= {MAX_CAPTION_LENGTH}", "caption_length"),
        CheckConstraint("kind = 'photo' OR NOT is_profile_photo", "profile_photo_kind"),
        CheckConstraint("(status = 'failed') = (failure_code IS NOT NULL)", "failure_code"),
    )

    id: Mapped[UuidPrimaryKey]
    memorial_id: Mapped[UUID] = mapped_column(ForeignKey(Memorial.id, ondelete="CASCADE"))
    kind: Mapped[MediaKind]
    status: Mapped[MediaStatus] = mapped_column(default=MediaStatus.UPLOADING)
    is_profile_photo: Mapped[bool] = mapped_column(default=False)
    caption: Mapped[str] = mapped_column(default="")
    # Unique within the memorial; assigned and changed only under the memorial's row lock.
    sort_order: Mapped[int]
    # Names the item's directory. Unlike `id`, it is not derived from the Idempotency-Key.
    storage_id: Mapped[UUID] = mapped_column(unique=True)
    # The client's file name. It is untrusted text and never part of a stored path.
    original_name: Mapped[str]
    # Derived from the content, without a dot.
    original_extension: Mapped[str]
    byte_count: Mapped[int] = mapped_column(BigInteger)
    # SHA-256 of the original, in hexadecimal.
    checksum: Mapped[str]
    # The size of the largest rendition.
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_sec: Mapped[int | None]
    placeholder: Mapped[str | None]
    failure_code: Mapped[str | None]
    failure_details: Mapped[dict[str, str | int] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[CreatedAt]


# The items that visitors see in the gallery and among the recordings.
MEDIA_IS_LISTED = and_(MediaItem.status == MediaStatus.READY, not_(MediaItem.is_profile_photo))
