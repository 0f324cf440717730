from random import Random
from uuid import UUID

from knipsfest.ratings.queue_order import compute_queue_priority, select_batch

PHOTO_IDS = [UUID(int=index) for index in range(20)]


def test_fewer_than_three_ratings_come_first_and_fewest_first():
    counts_and_sums = [(0, 0), (1, 1), (2, 10), (3, 15)]

    priorities = [compute_queue_priority(*count_and_sum) for count_and_sum in counts_and_sums]

    assert priorities[0] > priorities[1] > priorities[2] > priorities[3]


def test_stars_do_not_matter_below_three_ratings():
    assert compute_queue_priority(2, 2) == compute_queue_priority(2, 10)


def test_priority_from_three_ratings_is_the_mean_plus_its_uncertainty():
    assert compute_queue_priority(rating_count=9, star_sum=36) == 4 + 1.5 / 3


def test_batch_has_the_ten_highest_priorities():
    priorities = {photo_id: photo_id.int for photo_id in PHOTO_IDS}

    assert sorted(select_batch(priorities, PHOTO_IDS[0], Random(1))) == PHOTO_IDS[10:]


def test_ties_start_at_the_pivot_and_wrap_around():
    batch = select_batch(dict.fromkeys(PHOTO_IDS, 1.0), PHOTO_IDS[16], Random(1))

    assert sorted(batch) == PHOTO_IDS[:6] + PHOTO_IDS[16:]


def test_leader_appears_at_every_position():
    priorities = {photo_id: photo_id.int for photo_id in PHOTO_IDS}

    positions = {select_batch(priorities, PHOTO_IDS[0], Random(seed)).index(PHOTO_IDS[-1]) for seed in range(200)}

    assert positions == set(range(10))
