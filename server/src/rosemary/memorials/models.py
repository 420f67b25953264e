from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    CheckConstraint,
    ForeignKey,
    Index,
    SmallInteger,
    Text,
    and_,
    false,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.accounts.models import User
from rosemary.core.database import Base, CreatedAt, UuidPrimaryKey, get_current_time
from rosemary.memorials.dates import DatePrecision, PartialDate

MAX_FULL_NAME_LENGTH = 120
MAX_BIO_LENGTH = 500
MAX_OBITUARY_LENGTH = 20_000


class Visibility(StrEnum):
    PRIVATE = "private"
    PUBLIC = "public"


class MemberRole(StrEnum):
    OWNER = "owner"
    EDITOR = "editor"
    VIEWER = "viewer"


# A value, or the parameter of a statement that is built once.
MemorialIdParameter = UUID | BindParameter[UUID]


class IssuedSlug(Base):
    """Every slug ever issued. Rows outlive their memorials, so that no slug is reused."""

    __tablename__ = "issued_slugs"

    slug: Mapped[str] = mapped_column(primary_key=True)


class Memorial(Base):
    __tablename__ = "memorials"
    __table_args__ = (
        CheckConstraint(f"length(full_name) BETWEEN 1 AND {MAX_FULL_NAME_LENGTH}", "name_length"),
        CheckConstraint(f"length(bio) <= {MAX_BIO_LENGTH}", "bio_length"),
        CheckConstraint(f"length(obituary) <= {MAX_OBITUARY_LENGTH}", "obituary_length"),
        CheckConstraint(
            "passing_date >= date_trunc(passing_date_precision::text, birth_date::timestamp)",
            "date_order",
        ),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    qr_slug: Mapped[str] = mapped_column(ForeignKey(IssuedSlug.slug), unique=True)
    full_name: Mapped[str]
    birth_date: Mapped[date]
    birth_date_precision: Mapped[DatePrecision] = mapped_column(default=DatePrecision.DAY)
    birth_date_approximate: Mapped[bool] = mapped_column(default=False)
    passing_date: Mapped[date]
    passing_date_precision: Mapped[DatePrecision] = mapped_column(default=DatePrecision.DAY)
    passing_date_approximate: Mapped[bool] = mapped_column(default=False)
    bio: Mapped[str] = mapped_column(default="")
    obituary: Mapped[str] = mapped_column(default="")
    visibility: Mapped[Visibility] = mapped_column(default=Visibility.PRIVATE)
    # The `media` package sets both when the renditions of a profile photo are ready.
    photo_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_items.id", ondelete="SET NULL", use_alter=True), index=True
    )
    photo_placeholder: Mapped[str | None]
    rating_avg: Mapped[float] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    content_version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]
    # Restoring a closed account restores only the memorials that its closure deleted.
    deleted_with_account: Mapped[bool] = mapped_column(default=False, server_default=false())
    purge_warning_sent_at: Mapped[datetime | None]
    taken_down_at: Mapped[datetime | None]

    @property
    def birth(self) -> PartialDate:
        return PartialDate(self.birth_date, self.birth_date_precision, self.birth_date_approximate)

    @property
    def passing(self) -> PartialDate:
        return PartialDate(
            self.passing_date, self.passing_date_precision, self.passing_date_approximate
        )

    def clear_deletion(self) -> None:
        self.deleted_at = None
        self.deleted_with_account = False
        self.purge_warning_sent_at = None


MEMORIAL_IS_AVAILABLE = and_(Memorial.deleted_at.is_(None), Memorial.taken_down_at.is_(None))


class MemorialMember(Base):
    __tablename__ = "memorial_members"
    __table_args__ = (
        Index(
            "uq_memorial_members_owner",
            "memorial_id",
            unique=True,
            postgresql_where=text("role = 'owner'"),
        ),
    )

    memorial_id: Mapped[UUID] = mapped_column(
        ForeignKey(Memorial.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[MemberRole]
    created_at: Mapped[CreatedAt]


class NameToken(Base):
    """One search token of a public memorial's name. `name_index` writes the rows.

    Each row repeats what a search filters by, so that a scan of one token reads only the index.
    """

    __tablename__ = "name_tokens"
    # One index for each year filter, so that a short prefix reads only that year's rows.
    __table_args__ = tuple(
        Index(
            f"ix_name_tokens_{columns[0]}",
            *columns,
            postgresql_include=["previous_token", "name_vector"],
        )
        for columns in (
            ("token", "name_length", "memorial_id"),
            ("birth_year", "token", "name_length", "memorial_id", "death_year"),
            ("death_year", "token", "name_length", "memorial_id"),
        )
    )

    memorial_id: Mapped[UUID] = mapped_column(
        ForeignKey(Memorial.id, ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # The name's preceding token in sort order, or "". It deduplicates a scan of a token range.
    previous_token: Mapped[str] = mapped_column(Text(collation="C"))
    # Every token of the name.
    name_vector: Mapped[str] = mapped_column(TSVECTOR)
    name_length: Mapped[int] = mapped_column(SmallInteger)
    birth_year: Mapped[int] = mapped_column(SmallInteger)
    death_year: Mapped[int] = mapped_column(SmallInteger)


class NameWord(Base):
    """A distinct token of `NameToken`, indexed for the correction of typing errors."""

    __tablename__ = "name_words"
    __table_args__ = (
        Index(None, "variants", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    variants: Mapped[list[str]] = mapped_column(ARRAY(Text))
