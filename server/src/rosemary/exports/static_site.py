"""Writes the public memorials as a site that any file host can serve."""

import asyncio
import shutil
from dataclasses import dataclass, field
from pathlib import Path

from sqlalchemy import select

from rosemary.core.context import AppContext
from rosemary.core.pages import create_page_environment, render_message_page, render_page
from rosemary.core.settings import Settings
from rosemary.exports.snapshot import STATIC_CONTENT_BY_PATH, MemorialSnapshot, load_snapshot
from rosemary.memorials.access import Permission
from rosemary.memorials.errors import MemorialPrivateError, MemorialRemovedError
from rosemary.memorials.models import MEMORIAL_IS_AVAILABLE, Memorial, Visibility


@dataclass
class StaticSiteReport:
    memorial_count: int = 0
    missing_paths: list[Path] = field(default_factory=list)


def create_parent_directory(path: Path) -> Path:
    path.parent.mkdir(parents=True, exist_ok=True)
    return path


def write_shared_files(settings: Settings, output_directory: Path) -> None:
    """Write the fonts, the pages that every footer links to, and the page for unknown paths."""
    legal_templates = create_page_environment("rosemary.legal")
    pages = {
        "index.html": render_message_page(
            settings, "Rosemary memorials", "Scan the code on a plaque to open its memorial."
        ),
        "404.html": render_message_page(
            settings, "This memorial is no longer available", "Only public memorials are kept here."
        ),
        "privacy/index.html": render_page(legal_templates.get_template("privacy.html"), settings),
        "terms/index.html": render_page(legal_templates.get_template("terms.html"), settings),
    }
    content_by_path = STATIC_CONTENT_BY_PATH | {path: page.body for path, page in pages.items()}
    for path, content in content_by_path.items():
        create_parent_directory(output_directory / path).write_bytes(content)


def write_memorial(
    settings: Settings, snapshot: MemorialSnapshot, output_directory: Path, report: StaticSiteReport
) -> None:
    page_path = output_directory / "m" / snapshot.memorial.qr_slug / "index.html"
    create_parent_directory(page_path).write_bytes(snapshot.render_page(settings))
    for path, stored_path in snapshot.list_renditions(settings).items():
        try:
            shutil.copyfile(stored_path, create_parent_directory(output_directory / path))
        except FileNotFoundError:
            report.missing_paths.append(stored_path)
    report.memorial_count += 1


async def write_static_site(context: AppContext, output_directory: Path) -> StaticSiteReport:
    """Write exactly what an anonymous visitor can see."""
    settings, report = context.settings, StaticSiteReport()
    async with context.session_factory() as session:
        is_public = Memorial.visibility == Visibility.PUBLIC
        query = select(Memorial.id).where(is_public, MEMORIAL_IS_AVAILABLE)
        memorial_ids = list(await session.scalars(query))
    await asyncio.to_thread(write_shared_files, settings, output_directory)
    for memorial_id in memorial_ids:
        try:
            snapshot = await load_snapshot(context, memorial_id, None, Permission.VIEW, "/")
        except (MemorialPrivateError, MemorialRemovedError):
            # The memorial stopped being public during the export.
            continue
        await asyncio.to_thread(write_memorial, settings, snapshot, output_directory, report)
    return report
