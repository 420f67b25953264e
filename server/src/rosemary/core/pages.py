"""Renders web pages. Their templates extend `page.html` and import `components.html`."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import lru_cache

from fastapi.responses import HTMLResponse
from jinja2 import Environment, Template, pass_context
from jinja2.runtime import Context
from markupsafe import Markup

from rosemary.core.settings import Settings
from rosemary.core.static_files import build_static_url
from rosemary.core.templating import create_template_environment

PAGE_HEADERS = {
    "Cache-Control": "private, no-cache",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; media-src 'self'; "
        "font-src 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}
OPTIONAL_CSS_WHITESPACE = re.compile(r"(?<=[{};:,])\s+|\s+(?=[{}])")


@dataclass(frozen=True)
class PageLink:
    label: str
    url: str


@lru_cache
def render_style_sheet(
    template: Template, build_static_url: Callable[[str], str], link_origin: str
) -> str:
    css = template.render(build_static_url=build_static_url, link_origin=link_origin)
    return OPTIONAL_CSS_WHITESPACE.sub("", css)


@pass_context
def render_styles(context: Context, *template_names: str) -> Markup:
    """Return the minified style sheets. They are cached, so they see no value of the page."""
    templates = map(context.environment.get_template, template_names)
    options = (context["build_static_url"], context["link_origin"])
    return Markup("".join(render_style_sheet(template, *options) for template in templates))


def create_page_environment(*packages: str) -> Environment:
    """Load the templates of `packages` and the shared layout."""
    environment = create_template_environment(*packages, "rosemary.core")
    environment.globals["build_static_url"] = build_static_url
    environment.globals["render_styles"] = render_styles
    # Prefixes the layout's links. A page that is opened from disk passes the app origin.
    environment.globals["link_origin"] = ""
    return environment


MESSAGE_TEMPLATE = create_page_environment().get_template("message.html")


def render_page(
    template: Template, settings: Settings, /, *, status_code: int = 200, **values: object
) -> HTMLResponse:
    """Render `template` with `values`. The response's policy forbids scripts and other origins."""
    return HTMLResponse(template.render(settings=settings, **values), status_code, PAGE_HEADERS)


def render_message_page(
    settings: Settings,
    title: str,
    message: str,
    *,
    status_code: int = 200,
    links: Sequence[PageLink] = (),
    show_store_links: bool = False,
) -> HTMLResponse:
    """Render a page with one message. The first of `links` is the primary button."""
    return render_page(
        MESSAGE_TEMPLATE,
        settings,
        status_code=status_code,
        title=title,
        message=message,
        links=links,
        show_store_links=show_store_links,
    )
