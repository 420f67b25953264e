from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.dependencies import CurrentUser, OptionalUser, VerifiedUser
from rosemary.accounts.models import User
from rosemary.core.context import AppContext, Context
from rosemary.core.pagination import Page
from rosemary.core.transactions import DatabaseSession
from rosemary.media import editing, listing, rendition_routes, upload_routes
from rosemary.media.limits import LIMITS_BY_KIND
from rosemary.media.models import MediaStatus
from rosemary.media.profile_photos import remove_profile_photo, set_profile_photo
from rosemary.media.quota import list_memorial_usage, load_quota
from rosemary.media.schemas import (
    ItemLimits,
    MediaItemMove,
    MediaItemResponse,
    MediaItemUpdate,
    MemorialUsage,
    PlanLimits,
    QuotaResponse,
)
from rosemary.memorials.access import Permission, lock_memorial, require_permission
from rosemary.memorials.media_urls import MediaUrlBuilder, create_media_url_builder

router = APIRouter(tags=["media"])
router.include_router(upload_routes.router)
router.include_router(rendition_routes.router)


async def authorize_urls(
    session: AsyncSession,
    context: AppContext,
    memorial_id: UUID,
    user: User | None,
    permission: Permission,
) -> MediaUrlBuilder:
    """Require `permission` and return the builder of the media URLs for `user`."""
    access = await require_permission(session, memorial_id, user.id if user else None, permission)
    return create_media_url_builder(
        context.settings, memorial_id, access.visibility, access.user_id
    )


@router.get("/memorials/{memorial_id}/media")
async def list_gallery_items(
    memorial_id: UUID,
    user: OptionalUser,
    session: DatabaseSession,
    context: Context,
    cursor: str | None = None,
) -> Page[MediaItemResponse]:
    """List the ready photos and videos in manual order."""
    urls = await authorize_urls(session, context, memorial_id, user, Permission.VIEW)
    return await listing.list_gallery_items(session, memorial_id, urls, cursor)


@router.get("/memorials/{memorial_id}/media/all")
async def list_editable_media_items(
    memorial_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context
) -> Page[MediaItemResponse]:
    """List the items of every kind and status in one page, for the owner and editors."""
    urls = await authorize_urls(session, context, memorial_id, user, Permission.EDIT)
    items = await listing.list_editable_items(session, memorial_id, urls)
    return Page(items=items, next_cursor=None)


@router.get("/memorials/{memorial_id}/quota")
async def get_quota(
    memorial_id: UUID, user: CurrentUser, session: DatabaseSession
) -> QuotaResponse:
    access = await require_permission(session, memorial_id, user.id, Permission.EDIT)
    quota = await load_quota(session, memorial_id, access.owner_id)
    return quota.build_response()


@router.get("/plan/limits")
async def get_plan_limits() -> PlanLimits:
    """Return the number of items that one memorial may hold under each plan."""
    entries = LIMITS_BY_KIND.items()
    return PlanLimits(
        free=ItemLimits(**{kind.value: limits.free_count for kind, limits in entries}),
        plus=ItemLimits(**{kind.value: limits.plus_count for kind, limits in entries}),
    )


@router.get("/me/usage")
async def list_usage(
    user: CurrentUser, session: DatabaseSession, context: Context
) -> Page[MemorialUsage]:
    """List the quota of each memorial that the caller owns, newest first."""
    return Page(items=await list_memorial_usage(session, context.settings, user), next_cursor=None)


@router.delete("/memorials/{memorial_id}/profile-photo", status_code=204)
async def delete_profile_photo(
    memorial_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> None:
    memorial = await lock_memorial(session, memorial_id, user.id, Permission.EDIT)
    await remove_profile_photo(session, memorial)


@router.get("/media/{media_id}")
async def get_media_item(
    media_id: UUID, user: OptionalUser, session: DatabaseSession, context: Context
) -> MediaItemResponse:
    item = await editing.load_item(session, media_id)
    permission = Permission.VIEW if item.status is MediaStatus.READY else Permission.EDIT
    urls = await authorize_urls(session, context, item.memorial_id, user, permission)
    return listing.build_media_response(item, urls)


@router.patch("/media/{media_id}")
async def update_media_item(
    media_id: UUID,
    body: MediaItemUpdate,
    user: VerifiedUser,
    session: DatabaseSession,
    context: Context,
) -> MediaItemResponse:
    memorial, item = await editing.lock_item(session, media_id, user.id)
    await editing.update_item(session, item, body)
    urls = create_media_url_builder(context.settings, memorial.id, memorial.visibility, user.id)
    return listing.build_media_response(item, urls)


@router.post("/media/{media_id}/move", status_code=204)
async def move_media_item(
    media_id: UUID, body: MediaItemMove, user: VerifiedUser, session: DatabaseSession
) -> None:
    _, item = await editing.lock_item(session, media_id, user.id)
    await editing.move_item(session, item, body.after_id)


@router.delete("/media/{media_id}", status_code=204)
async def delete_media_item(media_id: UUID, user: VerifiedUser, session: DatabaseSession) -> None:
    memorial, item = await editing.lock_item(session, media_id, user.id)
    if memorial.photo_media_id == item.id:
        await set_profile_photo(session, memorial, None)
    await editing.delete_item(session, item)
