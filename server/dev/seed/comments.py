"""Comments by the test logins."""

import tomllib
from datetime import timedelta
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.comments.aggregates import recalculate_aggregates
from rosemary.comments.models import Comment, CommentStatus
from rosemary.core.database import get_current_time
from rosemary.memorials.models import Memorial

COMMENTS_BY_MEMORIAL = tomllib.loads(
    Path(__file__).with_suffix(".toml").read_text(encoding="utf-8")
)


async def seed_comments(
    session: AsyncSession, users: dict[str, User], memorials: dict[str, Memorial]
) -> None:
    for memorial_key, comments in COMMENTS_BY_MEMORIAL.items():
        for fields in comments:
            author = users[fields["author"]]
            approved_at = fields.get("approved_at")
            session.add(
                Comment(
                    memorial_id=memorials[memorial_key].id,
                    author_id=author.id,
                    author_name=author.display_name,
                    text=fields["text"],
                    rating=fields.get("rating"),
                    status=CommentStatus.APPROVED if approved_at else CommentStatus.PENDING,
                    created_at=approved_at
                    or get_current_time() - timedelta(hours=fields["age_hours"]),
                    moderated_at=approved_at,
                )
            )
        await recalculate_aggregates(session, memorials[memorial_key].id)
