"""This process's cache of rendered memorials. It is read only after an access check."""

import asyncio
from collections.abc import Callable
from dataclasses import replace
from typing import NamedTuple

from cachetools import LRUCache

from rosemary.core.context import AppContext
from rosemary.core.encoded_bodies import EncodedBody, encode_body
from rosemary.memorial_detail.schemas import MemorialDetail
from rosemary.memorial_detail.service import FIRST_PAGES, PageCursors, load_memorial_detail
from rosemary.memorials.access import MemorialAccess
from rosemary.memorials.batched_access import require_view_permission
from rosemary.memorials.models import Visibility

MAX_CACHE_BYTES = 64 * 1024 * 1024
# An estimate of the key and the Python objects around the two byte strings.
ENTRY_OVERHEAD_BYTES = 1024
# Compressing a shorter text takes less time than a switch to a thread.
MIN_THREADED_TEXT_LENGTH = 4096

CacheKey = tuple[str, MemorialAccess, PageCursors]
TextRenderer = Callable[[MemorialDetail], str]


class Rendering(NamedTuple):
    body: EncodedBody
    detail: MemorialDetail


def measure_entry(body: EncodedBody) -> int:
    return len(body.content) + len(body.gzip_content) + ENTRY_OVERHEAD_BYTES


body_cache: LRUCache[CacheKey, EncodedBody] = LRUCache(MAX_CACHE_BYTES, measure_entry)
# After an edit, all current visitors miss at once. They wait for the same rendering.
pending_renderings: dict[CacheKey, asyncio.Task[Rendering]] = {}


async def render_body(
    context: AppContext, access: MemorialAccess, cursors: PageCursors, render_text: TextRenderer
) -> Rendering:
    detail = await load_memorial_detail(context, access, cursors)
    text = render_text(detail)
    is_short = len(text) < MIN_THREADED_TEXT_LENGTH
    body = encode_body(text) if is_short else await asyncio.to_thread(encode_body, text)
    return Rendering(body, detail)


async def load_body(
    context: AppContext,
    access: MemorialAccess,
    format_name: str,
    render_text: TextRenderer,
    cursors: PageCursors = FIRST_PAGES,
) -> EncodedBody:
    """Return the memorial as `render_text` writes it, which `format_name` identifies.

    `access` is part of the key, because it holds everything that a body varies with: content
    version, visibility, owner, plan, role and, for a private memorial's signed URLs, the viewer.
    """
    key = (format_name, access, cursors)
    if access.user_id and access.visibility is Visibility.PUBLIC:
        key = (format_name, replace(access, user_id=None), cursors)
    if cached_body := body_cache.get(key):
        return cached_body

    if key not in pending_renderings:
        task = asyncio.create_task(render_body(context, access, cursors, render_text))
        task.add_done_callback(lambda _: pending_renderings.pop(key))
        pending_renderings[key] = task
    body, detail = await asyncio.shield(pending_renderings[key])
    # Clients choose cursors, so caching further pages would let one client fill the cache.
    if cursors == FIRST_PAGES and detail.content_version == access.content_version:
        body_cache[key] = body
        return body

    # The body may be newer than the access check, so the viewer must still be permitted.
    latest_access = await require_view_permission(context, access.memorial_id, access.user_id)
    if (detail.visibility, detail.owner_id) != (access.visibility, access.owner_id):
        # The body can hold private content, another viewer's signed URLs or an outdated role.
        return await load_body(context, latest_access, format_name, render_text, cursors)
    return body
