from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import and_

from rosemary.accounts.dependencies import CurrentUser, NewResourceId, OptionalUser, VerifiedUser
from rosemary.comments import blocking, queries, service
from rosemary.comments.models import Comment, CommentStatus
from rosemary.comments.schemas import (
    BlockedAuthorResponse,
    CommentCreate,
    CommentResponse,
    ModerationQueuePage,
)
from rosemary.core.pagination import Page
from rosemary.core.transactions import DatabaseSession
from rosemary.memorials.access import Permission, require_permission

router = APIRouter(tags=["comments"])


@router.get("/memorials/{memorial_id}/comments")
async def list_comments(
    memorial_id: UUID, user: OptionalUser, session: DatabaseSession, cursor: str | None = None
) -> Page[CommentResponse]:
    """List the approved comments, newest first."""
    await require_permission(session, memorial_id, user.id if user else None, Permission.VIEW)
    return await queries.list_approved_comments(session, memorial_id, cursor)


@router.post("/memorials/{memorial_id}/comments", status_code=201)
async def create_comment(
    memorial_id: UUID,
    body: CommentCreate,
    user: VerifiedUser,
    comment_id: NewResourceId,
    session: DatabaseSession,
) -> CommentResponse:
    comment = await service.create_comment(session, comment_id, memorial_id, user, body)
    return CommentResponse.model_validate(comment)


@router.get("/memorials/{memorial_id}/comments/mine")
async def list_own_pending_comments(
    memorial_id: UUID, user: CurrentUser, session: DatabaseSession, cursor: str | None = None
) -> Page[CommentResponse]:
    await require_permission(session, memorial_id, user.id, Permission.VIEW)
    is_pending = queries.build_status_filter(memorial_id, CommentStatus.PENDING)
    condition = and_(is_pending, Comment.author_id == user.id)
    return await queries.list_comments(session, condition, cursor)


@router.get("/memorials/{memorial_id}/moderation-queue")
async def list_moderation_queue(
    memorial_id: UUID,
    user: VerifiedUser,
    session: DatabaseSession,
    status: CommentStatus = CommentStatus.PENDING,
    cursor: str | None = None,
) -> ModerationQueuePage:
    await require_permission(session, memorial_id, user.id, Permission.EDIT)
    condition = queries.build_status_filter(memorial_id, status)
    page = await queries.list_comments(session, condition, cursor)
    total_count = await queries.count_comments(session, memorial_id, status)
    return ModerationQueuePage(**dict(page), total_count=total_count)


@router.post("/comments/{comment_id}/approve")
async def approve_comment(
    comment_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> CommentResponse:
    comment = await service.moderate_comment(session, comment_id, user.id, CommentStatus.APPROVED)
    return CommentResponse.model_validate(comment)


@router.post("/comments/{comment_id}/reject")
async def reject_comment(
    comment_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> CommentResponse:
    """Reject a pending comment, or remove a published one. Approving it reverses this."""
    comment = await service.moderate_comment(session, comment_id, user.id, CommentStatus.REJECTED)
    return CommentResponse.model_validate(comment)


@router.post("/comments/{comment_id}/undo")
async def undo_comment_decision(
    comment_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> CommentResponse:
    """Return an approved or rejected comment to the queue."""
    comment = await service.moderate_comment(session, comment_id, user.id, CommentStatus.PENDING)
    return CommentResponse.model_validate(comment)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(comment_id: UUID, user: VerifiedUser, session: DatabaseSession) -> None:
    await service.delete_comment(session, comment_id, user.id)


@router.post("/comments/{comment_id}/block-author")
async def block_author(
    comment_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> BlockedAuthorResponse:
    blocked_author = await blocking.block_author(session, comment_id, user.id)
    return BlockedAuthorResponse.model_validate(blocked_author)


@router.get("/memorials/{memorial_id}/blocked-authors")
async def list_blocked_authors(
    memorial_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> Page[BlockedAuthorResponse]:
    await require_permission(session, memorial_id, user.id, Permission.EDIT)
    rows = await blocking.list_blocked_authors(session, memorial_id)
    return Page(items=[BlockedAuthorResponse.model_validate(row) for row in rows], next_cursor=None)


@router.delete("/memorials/{memorial_id}/blocked-authors/{author_id}", status_code=204)
async def unblock_author(
    memorial_id: UUID, author_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> None:
    await blocking.unblock_author(session, memorial_id, author_id, user.id)
