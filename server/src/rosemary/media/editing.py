"""Changes to existing media items. Each one runs under the memorial's row lock."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.errors import NotFoundError
from rosemary.core.file_deletion import enqueue_file_deletion
from rosemary.media.models import MediaItem
from rosemary.media.ordering import allocate_sort_order
from rosemary.media.schemas import MediaItemUpdate
from rosemary.memorials.access import Permission, lock_memorial
from rosemary.memorials.conflicts import collect_changes
from rosemary.memorials.models import Memorial
from rosemary.memorials.versions import increment_content_version


async def load_item(session: AsyncSession, media_id: UUID) -> MediaItem:
    item = await session.get(MediaItem, media_id, populate_existing=True)
    if item is None:
        raise NotFoundError(f"Media item {media_id} does not exist.")
    return item


async def lock_item(
    session: AsyncSession, media_id: UUID, user_id: UUID
) -> tuple[Memorial, MediaItem]:
    """Lock the item's memorial for an edit, and reread the item under that lock."""
    item = await load_item(session, media_id)
    memorial = await lock_memorial(session, item.memorial_id, user_id, Permission.EDIT)
    return memorial, await load_item(session, media_id)


async def update_item(session: AsyncSession, item: MediaItem, request: MediaItemUpdate) -> None:
    if changes := collect_changes(item, request, request.previous):
        item.caption = changes["caption"]
        await increment_content_version(session, item.memorial_id)


async def move_item(session: AsyncSession, item: MediaItem, after_id: UUID | None) -> None:
    """Move `item` directly after the item `after_id`, or to the start if that is None.

    Unlike an index or a full list, a neighbour stays valid while other items are added.
    """
    if after_id is not None:
        anchor = await session.get(MediaItem, after_id)
        if anchor is None or anchor.memorial_id != item.memorial_id:
            raise NotFoundError(f"afterId {after_id} is not in this memorial.", field="afterId")
    sort_order = await allocate_sort_order(session, item.memorial_id, after_id)
    await session.execute(update(MediaItem).filter_by(id=item.id).values(sort_order=sort_order))
    await increment_content_version(session, item.memorial_id)


async def delete_item(session: AsyncSession, item: MediaItem) -> None:
    await session.delete(item)
    await session.flush()
    enqueue_file_deletion(session, item.memorial_id, item.storage_id)
    await increment_content_version(session, item.memorial_id)
