import gc

from havenline.core.garbage_collection import (
    SCHEDULED_FULL_COLLECTION_THRESHOLD,
    collect_garbage_if_due,
)


def count_full_collections(middle_collection_count):
    gc.collect()
    for _ in range(middle_collection_count):
        gc.collect(1)
    previous_count = gc.get_stats()[2]["collections"]
    collect_garbage_if_due()
    return gc.get_stats()[2]["collections"] - previous_count


def test_due_full_collection_runs():
    assert count_full_collections(SCHEDULED_FULL_COLLECTION_THRESHOLD) == 1


def test_idle_process_runs_no_full_collection():
    assert count_full_collections(1) == 0
