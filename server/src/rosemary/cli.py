"""Production entry point of the operator's commands: `rosemary --help`."""

import click

from rosemary.core.discovery import import_feature_modules

import_feature_modules("models")
cli = click.CommandCollection(
    help="Operate a Rosemary server.",
    sources=[module.commands for module in import_feature_modules("commands")],
)
