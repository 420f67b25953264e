from pathlib import Path

import click

from rosemary.core.celery_app import run_async_task
from rosemary.core.services import Services
from rosemary.core.settings import ProductionSettings
from rosemary.exports.static_site import write_static_site

commands = click.Group()


@commands.command()
@click.argument("output_directory", type=click.Path(file_okay=False, writable=True, path_type=Path))
def export_static_site(output_directory: Path) -> None:
    """Write all public memorials into the new or empty OUTPUT_DIRECTORY as a static site."""
    # Files of an earlier export could belong to a memorial that is now private or deleted.
    if output_directory.exists() and any(output_directory.iterdir()):
        raise click.ClickException(f"OUTPUT_DIRECTORY {output_directory} is not empty.")
    report = run_async_task(
        ProductionSettings(),
        Services(),
        lambda context: write_static_site(context, output_directory),
    )
    click.echo(f"Memorials written to {output_directory}: {report.memorial_count}")
    if report.missing_paths:
        paths = "\n".join(map(str, report.missing_paths))
        raise click.ClickException(f"These stored files are missing:\n{paths}")
