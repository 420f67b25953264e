import asyncio
from collections.abc import Awaitable, Callable
from uuid import UUID

import click
from sqlalchemy import ColumnElement

from rosemary.core import file_deletion
from rosemary.core.celery_app import run_async_task
from rosemary.core.context import AppContext
from rosemary.core.services import Services
from rosemary.core.settings import ProductionSettings
from rosemary.media.models import MediaItem, MediaStatus
from rosemary.media.paths import get_item_directory
from rosemary.operations import stored_media
from rosemary.operations.schema import upgrade_schema

commands = click.Group()


def apply_to_items(
    operation: Callable[[AppContext, MediaItem], Awaitable[str | None]],
    *conditions: ColumnElement[bool],
) -> None:
    """Print each defect that `operation` returns for a matching item, and fail if there is one."""

    async def report_defects(context: AppContext) -> None:
        item_count = defect_count = 0
        async for item in stored_media.iterate_items(context, *conditions):
            item_count += 1
            defect = await operation(context, item)
            if defect and not await stored_media.is_item_deleted(context, item):
                defect_count += 1
                click.echo(f"{get_item_directory(context.settings, item)}: {defect}")
        if defect_count:
            raise click.ClickException(f"{defect_count} of {item_count} media items are defective.")
        click.echo(f"All {item_count} media items are intact.")

    run_async_task(ProductionSettings(), Services(), report_defects)


@commands.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    upgrade_schema(ProductionSettings())
    click.echo("The database schema is up to date.")


@commands.command(context_settings={"allow_interspersed_args": False})
@click.argument("command", nargs=-1, required=True)
def suspend_file_deletion(command: tuple[str, ...]) -> None:
    """Run COMMAND while no stored file is deleted, and exit with its status."""

    async def run_command(context: AppContext) -> int:
        async with file_deletion.suspend_file_deletion(context):
            return await (await asyncio.create_subprocess_exec(*command)).wait()

    raise SystemExit(run_async_task(ProductionSettings(), Services(), run_command))


@commands.command()
def verify_media() -> None:
    """Check each original against its SHA-256, and that its renditions exist."""
    apply_to_items(stored_media.verify_item)


@commands.command()
@click.option("--memorial", "memorial_id", type=click.UUID, help="Only this memorial's items.")
@click.option("--missing", "is_missing_only", is_flag=True, help="Only items that lack one.")
@click.option("--failed", "is_failed_only", is_flag=True, help="Failed instead of ready items.")
def regenerate_renditions(
    memorial_id: UUID | None, is_missing_only: bool, is_failed_only: bool
) -> None:
    """Write the renditions of media items again, from their originals."""

    async def regenerate_item(context: AppContext, item: MediaItem) -> str | None:
        if is_missing_only and not stored_media.find_rendition_defect(context.settings, item):
            return None
        return await stored_media.regenerate_item(context, item)

    conditions = [MediaItem.status == (MediaStatus.FAILED if is_failed_only else MediaStatus.READY)]
    if memorial_id:
        conditions.append(MediaItem.memorial_id == memorial_id)
    apply_to_items(regenerate_item, *conditions)


@commands.command()
def list_orphan_files() -> None:
    """Print the stored directories to which the database does not refer."""
    settings = ProductionSettings()
    for directory in run_async_task(settings, Services(), stored_media.list_orphan_directories):
        click.echo(directory)
