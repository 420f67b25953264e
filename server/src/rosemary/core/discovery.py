"""Finds the conventional modules (`models`, `router`, `tasks`, `commands`) of each package."""

import importlib
import importlib.util
import pkgutil
from types import ModuleType

import rosemary


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `rosemary.<package>.<module_name>` from every package that has it."""
    packages = [module.name for module in pkgutil.iter_modules(rosemary.__path__) if module.ispkg]
    names = [f"rosemary.{package}.{module_name}" for package in packages]
    return [importlib.import_module(name) for name in names if importlib.util.find_spec(name)]
