"""Outlines the engraved modules of a QR code."""

import re
from dataclasses import dataclass
from threading import Lock

import segno
from cachetools import LRUCache, cached
from cachetools.keys import hashkey
from fastapi.concurrency import run_in_threadpool

QUIET_ZONE_MODULES = 4


@dataclass(frozen=True)
class QrOutline:
    """`path` has one unit per module. `module_count` is one side, including both quiet zones."""

    path: str
    module_count: int


# Encoding costs more than the rest of a layout, and the link is constant while a buyer types.
outline_cache: LRUCache[object, QrOutline] = LRUCache(maxsize=1024)


@cached(outline_cache, lock=Lock())
def outline_qr_code(link: str, engrave_light_modules: bool) -> QrOutline:
    symbol = segno.make_qr(link, error="H")
    rows = [bytes(row) for row in symbol.matrix_iter(border=QUIET_ZONE_MODULES)]
    engraved_run = re.compile(b"\x00+" if engrave_light_modules else b"\x01+")
    path = "".join(
        f"M{run.start()} {row_index}H{run.end()}v1H{run.start()}z"
        for row_index, row in enumerate(rows)
        for run in engraved_run.finditer(row)
    )
    return QrOutline(path, len(rows))


async def preload_qr_code(link: str, engrave_light_modules: bool) -> None:
    """Encode `link` in a thread unless it is cached, so that `outline_qr_code` does not block."""
    if hashkey(link, engrave_light_modules) not in outline_cache:
        await run_in_threadpool(outline_qr_code, link, engrave_light_modules)
