"""This process's cache of rendered memorials. It is read only after an access check."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import replace

from cachetools import LRUCache
from sqlalchemy.ext.asyncio import AsyncConnection

from rosemary.core.connections import open_autocommit_connection
from rosemary.core.context import AppContext
from rosemary.core.encoded_bodies import EncodedBody, encode_body
from rosemary.memorials.access import MemorialAccess
from rosemary.memorials.batched_access import require_view_permission
from rosemary.memorials.models import Visibility

MAX_CACHE_BYTES = 64 * 1024 * 1024
# An estimate of the key and the Python objects around the two byte strings.
ENTRY_OVERHEAD_BYTES = 1024
# Compressing a shorter text takes less time than a switch to a thread.
MIN_THREADED_TEXT_LENGTH = 4096

CacheKey = tuple[str | None, MemorialAccess]
TextRenderer = Callable[[AsyncConnection], Awaitable[str]]


def measure_entry(body: EncodedBody) -> int:
    return len(body.content) + len(body.gzip_content) + ENTRY_OVERHEAD_BYTES


body_cache: LRUCache[CacheKey, EncodedBody] = LRUCache(MAX_CACHE_BYTES, measure_entry)
# After an edit, all current visitors miss at once. They wait for the same rendering.
pending_renderings: dict[CacheKey, asyncio.Task[EncodedBody]] = {}


async def render_body(context: AppContext, render_text: TextRenderer) -> EncodedBody:
    async with open_autocommit_connection(context) as connection:
        text = await render_text(connection)
    is_short = len(text) < MIN_THREADED_TEXT_LENGTH
    return encode_body(text) if is_short else await asyncio.to_thread(encode_body, text)


async def load_body(
    context: AppContext,
    access: MemorialAccess,
    cache_name: str | None,
    render_text: TextRenderer,
) -> EncodedBody:
    """Return the result of `render_text`, cached under `cache_name` unless that is None.

    `access` is the rest of the key, because it holds everything that a body varies with: content
    version, visibility, owner, plan, role and, for a private memorial's signed URLs, the viewer.
    """
    key = (cache_name, access)
    if access.user_id and access.visibility is Visibility.PUBLIC:
        key = (cache_name, replace(access, user_id=None))
    if cached_body := body_cache.get(key):
        return cached_body

    rendering = pending_renderings.get(key)
    starts_shared_rendering = rendering is None and cache_name is not None
    rendering = rendering or asyncio.create_task(render_body(context, render_text))
    if starts_shared_rendering:
        pending_renderings[key] = rendering
    try:
        body = await asyncio.shield(rendering)
        # A write may have committed since `access` was read. Each viewer must still be
        # permitted, and a body that may combine two versions must not be cached.
        latest_access = await require_view_permission(context, access.memorial_id, access.user_id)
        if cache_name is not None and latest_access == access:
            body_cache[key] = body
        return body
    finally:
        if starts_shared_rendering:
            del pending_renderings[key]
