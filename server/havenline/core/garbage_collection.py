"""Moves Python's full garbage collections away from the moments of highest load.

A full collection visits the objects of every socket, and the process serves nothing meanwhile.
Python starts one by allocation count, so a broadcast is its most likely trigger.
"""

import asyncio
import gc

ALLOCATION_THRESHOLD = 10_000
YOUNG_COLLECTION_THRESHOLD = 3
# A full collection is due after this many collections of the middle generation.
SCHEDULED_FULL_COLLECTION_THRESHOLD = 25
# After this many, Python runs it without waiting for the next check.
AUTOMATIC_FULL_COLLECTION_THRESHOLD = 100
CHECK_INTERVAL_SECONDS = 300


def configure_garbage_collector() -> None:
    """Call it after startup: the objects that exist by then are excluded from collections."""
    gc.freeze()
    gc.set_threshold(
        ALLOCATION_THRESHOLD, YOUNG_COLLECTION_THRESHOLD, AUTOMATIC_FULL_COLLECTION_THRESHOLD
    )


def collect_garbage_if_due() -> None:
    *_, middle_collection_count = gc.get_count()
    if middle_collection_count >= SCHEDULED_FULL_COLLECTION_THRESHOLD:
        gc.collect()


async def collect_garbage_periodically() -> None:
    while True:
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)
        collect_garbage_if_due()
