from random import Random
from uuid import uuid4

import pytest

from knipsfest.ratings import queue
from tests.support.api import ENDS_AT, get_ids, get_invalid_fields


@pytest.fixture(name="event")
def create_event_with_30_tasks(host):
    return host.create_event(tasks=[{"title": "The cake"}] * 30)


@pytest.fixture(autouse=True)
def seed_queue_order(monkeypatch):
    monkeypatch.setattr(queue, "random", Random(1))


@pytest.fixture
def upload_photos(create_guest, event):
    def upload_unrated_photos(count):
        author = create_guest()
        return [author.upload_photo(task) for task in event["tasks"][:count]]

    return upload_unrated_photos


def get_queue_state(user, event, **query):
    rating_queue = user.get_rating_queue(event, **query)
    return set(get_ids(rating_queue["items"])), rating_queue["totalCount"]


def test_batch_has_ten_photos_and_the_total_counts_all(guest, event, upload_photos):
    upload_photos(12)

    batch_ids, total_count = get_queue_state(guest, event)

    assert (len(batch_ids), total_count) == (10, 12)


def test_own_rated_reported_blocked_and_deleted_photos_are_left_out(host, guest, author, event, task, upload_photos):
    waiting_photo, rated_photo, reported_photo, deleted_photo = upload_photos(4)
    guest.upload_photo(task)
    author.upload_photo(task)
    guest.rate_photo(rated_photo, 3)
    guest.report_photo(reported_photo)
    guest.block_member(event, author)
    host.delete_photo(deleted_photo)

    assert get_queue_state(guest, event) == ({waiting_photo["id"]}, 1)


def test_photo_that_is_left_out_for_several_reasons_is_subtracted_once(guest, author, event, photo, upload_photos):
    upload_photos(2)
    guest.rate_photo(photo, 3)
    guest.report_photo(photo)
    guest.block_member(event, author)

    assert guest.get_rating_queue(event)["totalCount"] == 2


def test_photo_deleted_after_its_rating_and_report_does_not_lower_the_total(guest, author, event, photo, upload_photos):
    upload_photos(2)
    guest.rate_photo(photo, 3)
    guest.report_photo(photo)
    author.delete_photo(photo)

    assert guest.get_rating_queue(event)["totalCount"] == 2


def test_excluded_photos_are_left_out_but_counted(guest, event, upload_photos):
    *excluded_ids, remaining_id = get_ids(upload_photos(3))

    assert get_queue_state(guest, event, excludedPhotoIds=excluded_ids) == ({remaining_id}, 3)


def test_more_than_100_excluded_ids_are_refused(guest, event):
    query = {"excludedPhotoIds": [uuid4() for _ in range(101)]}

    assert get_invalid_fields(guest.get(f"/events/{event['id']}/rating-queue", query_string=query)) == list(query)


def test_photos_with_the_fewest_ratings_come_first(host, guest, event, upload_photos):
    photos = upload_photos(15)
    for photo in photos[10:]:
        host.rate_photo(photo, 5)

    assert get_queue_state(guest, event)[0] == set(get_ids(photos[:10]))


def test_possible_winner_fills_the_batch_before_a_weak_photo(guest, event, upload_photos, create_rated_photo):
    unrated_photos = upload_photos(9)
    create_rated_photo(2, 2, 2)
    strong_photo = create_rated_photo(5, 4, 5)

    assert get_queue_state(guest, event)[0] == set(get_ids([*unrated_photos, strong_photo]))


def test_repeated_requests_spread_over_all_tied_photos(guest, event, upload_photos):
    photos = upload_photos(15)

    served_ids = set().union(*(get_queue_state(guest, event)[0] for _ in range(60)))

    assert served_ids == set(get_ids(photos))


def test_queue_is_empty_after_the_end(guest, event, photo, clock):
    clock.set_time(ENDS_AT)

    assert get_queue_state(guest, event) == (set(), 0)
