"""Jinja environments for mail and web pages."""

import json
from collections.abc import MutableMapping
from importlib.resources import files
from typing import Any

from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined, select_autoescape

# Written from packages/tokens by `npm run generate:api`.
DESIGN_TOKENS: dict[str, Any] = json.loads(
    files("rosemary.core").joinpath("design_tokens.generated.json").read_bytes()
)


class FlatGlobalsEnvironment(Environment):
    """Copies the globals when a template loads. Each import would iterate over a `ChainMap`."""

    def make_globals(self, d: MutableMapping[str, Any] | None) -> MutableMapping[str, Any]:
        return dict(super().make_globals(d))


def create_template_environment(*packages: str) -> Environment:
    """Load templates from the `templates` directory of `packages`. All but .txt are escaped."""
    environment = FlatGlobalsEnvironment(
        loader=ChoiceLoader([PackageLoader(package) for package in packages]),
        autoescape=select_autoescape(disabled_extensions=["txt"], default=True),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
        auto_reload=False,
    )
    environment.globals["tokens"] = DESIGN_TOKENS
    return environment
