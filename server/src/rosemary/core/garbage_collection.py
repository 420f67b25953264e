"""Tunes the cyclic garbage collector, during whose runs every request waits."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager

# One rendered memorial exceeds the default, although reference counting frees its objects.
YOUNG_GENERATION_THRESHOLD = 50_000


@contextmanager
def limit_garbage_collection() -> Iterator[None]:
    """Collect less often, and skip the objects that exist on entry, such as imported modules."""
    previous_thresholds = gc.get_threshold()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
    gc.freeze()
    try:
        yield
    finally:
        gc.unfreeze()
        gc.set_threshold(*previous_thresholds)
