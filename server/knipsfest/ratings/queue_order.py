"""The order of the rating queue: first give every photo a few ratings, then spend the rest on possible winners."""

import heapq
import math
from collections.abc import Mapping
from random import Random
from uuid import UUID

BATCH_SIZE = 10
MIN_RATING_COUNT = 3
UNCERTAINTY_WEIGHT = 1.5
# Above any `mean + UNCERTAINTY_WEIGHT / sqrt(count)`.
UNRATED_PRIORITY = 100.0


def compute_queue_priority(rating_count: int, star_sum: int) -> float:
    """Return the photo's priority; the highest is served first."""
    if rating_count < MIN_RATING_COUNT:
        return UNRATED_PRIORITY - rating_count
    return star_sum / rating_count + UNCERTAINTY_WEIGHT / math.sqrt(rating_count)


def select_batch(priorities: Mapping[UUID, float], pivot_id: UUID, random: Random) -> list[UUID]:
    """Return the ids with the highest priorities, shuffled so that a position does not reveal who leads.

    Ties go to the ids that follow the random `pivot_id`, wrapping around. Photo ids are random too, so this breaks ties
    at random, and unlike `ORDER BY random()` an index can serve it.
    """
    batch = heapq.nsmallest(
        BATCH_SIZE, priorities, key=lambda photo_id: (-priorities[photo_id], photo_id.int < pivot_id.int, photo_id.int)
    )
    random.shuffle(batch)
    return batch
