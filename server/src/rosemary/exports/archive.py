"""The owner's ZIP archive. Stored files are read only while it streams."""

import asyncio
import logging
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from fastapi.responses import StreamingResponse
from zipstream import ZipStream

from rosemary.core.context import AppContext
from rosemary.core.settings import Settings
from rosemary.core.templating import create_template_environment
from rosemary.exports.document import ExportDocument, build_document
from rosemary.exports.file_names import assign_original_paths, build_file_name
from rosemary.exports.qr_codes import render_qr_code
from rosemary.exports.snapshot import STATIC_CONTENT_BY_PATH, MemorialSnapshot, load_snapshot
from rosemary.media.paths import get_original_path
from rosemary.memorials.access import Permission
from rosemary.memorials.slugs import build_memorial_link

logger = logging.getLogger(__name__)

# Each chunk costs one switch between a worker thread and the event loop.
CHUNK_BYTES = 1024 * 1024
README_TEMPLATE = create_template_environment("rosemary.exports").get_template("readme.txt")


@dataclass(frozen=True)
class Archive:
    file_name: str
    stream: ZipStream

    @property
    def byte_count(self) -> int:
        return len(self.stream)

    def build_response(self) -> StreamingResponse:
        headers = {
            "Content-Disposition": f'attachment; filename="{self.file_name}"',
            # With it, a client shows progress and detects a download that was cut short.
            "Content-Length": str(self.byte_count),
            "Cache-Control": "no-store",
        }
        return StreamingResponse(self.stream, headers=headers, media_type="application/zip")


def read_chunks(path: Path) -> Iterator[bytes]:
    with path.open("rb") as file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


def render_document_files(settings: Settings, document: ExportDocument) -> dict[str, str | bytes]:
    checksum_lines = [f"{item.sha256}  {item.original_path}\n" for item in document.media_items]
    return {
        "README.txt": README_TEMPLATE.render(settings=settings, document=document),
        "memorial.json": document.model_dump_json(indent=2),
        "checksums.txt": "".join(checksum_lines),
        "qr-code.png": render_qr_code(document.link, "png"),
        "qr-code.svg": render_qr_code(document.link, "svg"),
    }


def build_archive(settings: Settings, snapshot: MemorialSnapshot) -> Archive:
    memorial = snapshot.memorial
    original_paths = assign_original_paths(snapshot.media_items)
    stored_files = {
        original_paths[item.id]: get_original_path(settings, item) for item in snapshot.media_items
    } | snapshot.list_renditions(settings)

    stream = ZipStream(sized=True)
    stream.add(snapshot.render_page(settings), "index.html")
    missing_paths = []
    for archive_path, stored_path in stored_files.items():
        try:
            stream.add(read_chunks(stored_path), archive_path, size=stored_path.stat().st_size)
        except FileNotFoundError:
            # One lost file must not keep the owner from saving all the others.
            logger.error("Stored file %s is missing from an export", stored_path)
            missing_paths.append(archive_path)

    link = build_memorial_link(settings, memorial.qr_slug)
    document = build_document(snapshot, link, original_paths, missing_paths)
    generated_files = render_document_files(settings, document) | STATIC_CONTENT_BY_PATH
    for archive_path, content in generated_files.items():
        stream.add(content, archive_path)
    return Archive(build_file_name("Memorial", memorial.full_name, "zip"), stream)


async def load_archive(context: AppContext, memorial_id: UUID, user_id: UUID) -> Archive:
    """Return the archive, or raise unless `user_id` is the memorial's owner."""
    snapshot = await load_snapshot(context, memorial_id, user_id, Permission.MANAGE, root_url="")
    return await asyncio.to_thread(build_archive, context.settings, snapshot)
