"""Replaces and removes the profile photo. The caller holds the memorial's row lock."""

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.events import LiveEvent, enqueue_user_events
from rosemary.media.editing import delete_item
from rosemary.media.listing import load_media_items
from rosemary.media.models import MediaItem
from rosemary.memorials.members import list_member_ids
from rosemary.memorials.models import Memorial


async def set_profile_photo(
    session: AsyncSession, memorial: Memorial, photo: MediaItem | None
) -> None:
    memorial.photo_media_id = photo.id if photo else None
    memorial.photo_placeholder = photo.placeholder if photo else None
    member_ids = await list_member_ids(session, memorial.id)
    enqueue_user_events(session, member_ids, LiveEvent(resource="memorials"))


async def publish_profile_photo(
    session: AsyncSession, memorial: Memorial, ready_photo: MediaItem
) -> None:
    """Show the later upload of `ready_photo` and the current photo, and delete all before it."""
    photos = await load_media_items(session, memorial.id, MediaItem.is_profile_photo.is_(True))
    photos.sort(key=lambda photo: photo.created_at)
    candidate_ids = (ready_photo.id, memorial.photo_media_id)
    latest_index = max(index for index, photo in enumerate(photos) if photo.id in candidate_ids)
    await set_profile_photo(session, memorial, photos[latest_index])
    for photo in photos[:latest_index]:
        await delete_item(session, photo)


async def remove_profile_photo(session: AsyncSession, memorial: Memorial) -> None:
    """Delete the current photo and those still being processed."""
    await set_profile_photo(session, memorial, None)
    for photo in await load_media_items(session, memorial.id, MediaItem.is_profile_photo.is_(True)):
        await delete_item(session, photo)
