"""One consistent reading of a memorial, and the files of its standalone page."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from rosemary.core.context import AppContext
from rosemary.core.settings import Settings
from rosemary.core.static_files import STATIC_FILE_BY_NAME
from rosemary.media.listing import load_media_items
from rosemary.media.models import MediaItem, MediaStatus
from rosemary.media.paths import RENDITIONS_BY_KIND, get_rendition_path
from rosemary.memorial_detail.page import render_memorial_page
from rosemary.memorial_detail.schemas import MemorialDetail
from rosemary.memorial_detail.unpaged import load_whole_memorial
from rosemary.memorials.access import Permission, require_permission
from rosemary.memorials.media_urls import MediaUrlBuilder
from rosemary.memorials.models import Memorial

STATIC_CONTENT_BY_PATH = {f"static/{name}": data for name, data in STATIC_FILE_BY_NAME.items()}


def build_rendition_path(media_id: UUID, rendition_name: str) -> str:
    return f"media/{media_id}/{rendition_name}"


@dataclass(frozen=True)
class FileUrlBuilder(MediaUrlBuilder):
    root_url: str

    def build_url(self, media_id: UUID, rendition_name: str) -> str:
        return self.root_url + build_rendition_path(media_id, rendition_name)


@dataclass(frozen=True)
class MemorialSnapshot:
    memorial: MemorialDetail
    # Includes the uploading and failed items, which have an original but no renditions.
    media_items: list[MediaItem]
    # The URL of the export's top directory, as seen from the page.
    root_url: str

    def render_page(self, settings: Settings) -> bytes:
        html = render_memorial_page(
            settings, self.memorial, lambda name: f"{self.root_url}static/{name}", links=None
        )
        return html.encode()

    def list_renditions(self, settings: Settings) -> dict[str, Path]:
        """Return the stored file of each rendition, by its path in the export."""
        return {
            build_rendition_path(item.id, rendition): get_rendition_path(settings, item, rendition)
            for item in self.media_items
            if item.status is MediaStatus.READY
            for rendition in RENDITIONS_BY_KIND[item.kind]
        }


async def load_snapshot(
    context: AppContext,
    memorial_id: UUID,
    user_id: UUID | None,
    permission: Permission,
    root_url: str,
) -> MemorialSnapshot:
    """Require `permission` and read the memorial in a transaction of its own."""
    async with context.session_factory() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        await require_permission(session, memorial_id, user_id, permission)
        memorial = await session.get_one(Memorial, memorial_id)
        urls = FileUrlBuilder(query_string="", root_url=root_url)
        return MemorialSnapshot(
            await load_whole_memorial(session, context.settings, memorial, urls),
            await load_media_items(session, memorial_id),
            root_url,
        )
