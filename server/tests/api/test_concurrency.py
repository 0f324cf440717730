from collections import defaultdict
from datetime import timedelta
from functools import partial
from itertools import count
from random import Random
from threading import Thread
from uuid import uuid4

import pytest
from sqlalchemy import select, text

from knipsfest.jobs.lifecycle import finalize_due_events
from knipsfest.jobs.scheduler import run_job
from knipsfest.memberships import service as membership_service
from knipsfest.ratings import service as rating_service
from knipsfest.ratings.models import Rating
from tests.support.api import ENDS_AT, NOW, build_event_input, get_error, get_ids
from tests.support.threads import run_concurrently, run_in_thread, wait_until


@pytest.fixture(name="event")
def create_event_with_ten_tasks(host):
    return host.create_event(tasks=[{"title": "The cake"}] * 10)


def get_statuses(responses):
    return [response.status_code for response in responses]


def count_lock_waiters(database):
    query = text("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'")
    with database.autocommit_engine.connect() as connection:
        return connection.scalar(query)


def test_50_joins_as_anna_get_distinct_names(create_user, event):
    users = [create_user("Anna") for _ in range(50)]

    joined_events = run_concurrently([partial(user.join_event, event) for user in users])

    display_names = {joined_event["displayName"] for joined_event in joined_events}
    assert display_names == {"Anna"} | {f"Anna {suffix}" for suffix in range(2, 51)}


def test_repeated_joins_create_one_membership(host, create_user, event):
    user = create_user("Anna")

    run_concurrently([partial(user.join_event, event)] * 8)

    assert host.get_event(event)["memberCount"] == 2


def test_join_that_waits_for_the_lock_during_a_code_reset_is_refused(host, create_user, event, monkeypatch):
    lock_event = membership_service.lock_event

    def reset_code_and_lock_event(*arguments):
        run_in_thread(partial(host.post, f"/events/{event['id']}/join-code"))
        lock_event(*arguments)

    monkeypatch.setattr(membership_service, "lock_event", reset_code_and_lock_event)

    assert get_error(create_user("Anna").send_join(event["joinCode"])) == (404, "event_not_found")


def test_repeated_creations_with_one_id_create_one_event(host):
    event_input = build_event_input(id=str(uuid4()))

    responses = run_concurrently([partial(host.post, "/events", event_input)] * 8)

    assert len({response.json["joinCode"] for response in responses}) == 1


def test_copies_of_one_upload_store_one_photo(author, task, storage):
    responses = run_concurrently([partial(author.send_upload, task, upload_id=str(uuid4()))] * 8)

    assert sorted(get_statuses(responses)) == [200] * 7 + [201]
    assert len(storage.list_keys()) == 3


def test_latest_of_several_captures_remains(author, event, task, storage):
    upload_ids = [str(uuid4()) for _ in range(8)]

    run_concurrently(
        partial(author.send_upload, task, upload_id=upload_id, captured_at=NOW - timedelta(seconds=index))
        for index, upload_id in enumerate(upload_ids)
    )

    assert [photo["uploadId"] for photo in author.list_photos(event)] == [upload_ids[0]]
    assert len(storage.list_keys()) == 3


def test_concurrent_ratings_of_one_photo_count_once_per_member(host, create_guest, photo, clock, database):
    raters = [create_guest() for _ in range(4)]

    run_concurrently([partial(rater.rate_photo, photo, stars) for rater in raters for stars in (1, 2, 3, 4, 5) * 2])

    with database.engine.connect() as connection:
        stored_stars = connection.scalars(select(Rating.stars)).all()
    clock.set_time(ENDS_AT)
    final_photo = host.get_photo(photo)
    assert (final_photo["ratingCount"], final_photo["avgRating"]) == (4, sum(stored_stars) / 4)


def test_exactly_the_accepted_ratings_around_the_end_count(app, host, author, event, create_guest, clock):
    photos = [author.upload_photo(task) for task in event["tasks"]]
    raters = [create_guest() for _ in range(20)]
    random = Random(1)
    ratings = [(rater, photo, random.randint(1, 5)) for rater in raters for photo in photos]
    response_numbers = count(1)

    def send_rating(rater, photo, stars):
        response = rater.send_rating(photo, stars)
        if next(response_numbers) == 100:
            clock.set_time(ENDS_AT)
        return response

    def finalize_at_the_end():
        wait_until(lambda: clock.now() >= ENDS_AT)
        run_job(app, finalize_due_events)

    requests = [partial(send_rating, *rating) for rating in ratings]

    statuses = get_statuses(run_concurrently([finalize_at_the_end, finalize_at_the_end, *requests])[2:])

    accepted_stars = defaultdict(list)
    for (_, photo, stars), status in zip(ratings, statuses, strict=True):
        if status == 200:
            accepted_stars[photo["id"]].append(stars)
    results = host.get_winners(event)["items"]
    assert set(statuses) == {200, 409}
    assert {result["photo"]["id"]: (result["ratingCount"], result["avgRating"]) for result in results} == {
        photo_id: (len(stars), sum(stars) / len(stars)) for photo_id, stars in accepted_stars.items()
    }


def test_finalizer_waits_for_a_rating_in_progress(app, host, guest, event, photo, clock, database, monkeypatch):
    build_counters = rating_service.build_counters
    finalizers = [Thread(target=run_job, args=(app, finalize_due_events)) for _ in range(2)]

    def end_event_and_build_counters(*arguments):
        clock.set_time(ENDS_AT)
        for finalizer in finalizers:
            finalizer.start()
        wait_until(lambda: count_lock_waiters(database) == 2 or not any(map(Thread.is_alive, finalizers)))
        return build_counters(*arguments)

    monkeypatch.setattr(rating_service, "build_counters", end_event_and_build_counters)

    guest.rate_photo(photo, 5)
    for finalizer in finalizers:
        finalizer.join()

    assert host.get_winners(event)["items"][0]["status"] == "winner"


def test_mixed_writes_cause_no_deadlock_and_keep_the_counters_right(host, event, create_guest, count_rows, storage):
    second_event = host.create_event()
    guests = [create_guest() for _ in range(8)]
    tasks = event["tasks"][:2]
    photos = [guest.upload_photo(task) for guest in guests for task in tasks]
    random = Random(1)
    requests = [
        *(partial(guest.send_rating, photo, 4) for guest in guests for photo in random.sample(photos, 8)),
        *(partial(guest.send_upload, tasks[0]) for guest in guests),
        *(partial(guest.send_join, second_event["joinCode"]) for guest in guests),
        *(partial(guest.patch, "/me", {"nickname": "Anna"}) for guest in guests),
        *(partial(guest.post, f"/photos/{photos[-1]['id']}/reports", {"reason": "spam"}) for guest in guests),
        *(partial(host.delete, f"/memberships/{guest.get_membership_id(event)}") for guest in guests[:2]),
        *(partial(guest.delete, "/me") for guest in guests[1:4]),
        *(partial(host.delete, f"/photos/{photo['id']}") for photo in photos[-3:]),
        partial(host.put, f"/events/{event['id']}/task-order", {"taskIds": get_ids(event["tasks"])[::-1]}),
        partial(host.delete, f"/events/{second_event['id']}"),
    ]
    random.shuffle(requests)

    statuses = get_statuses(run_concurrently(requests))

    remaining_photos, final_event = host.list_photos(event), host.get_event(event)
    assert max(statuses) < 500
    assert (final_event["memberCount"], final_event["photoCount"]) == (5, len(remaining_photos))
    assert sum(photo["ratingCount"] for photo in remaining_photos) == count_rows(Rating)
    assert len(storage.list_keys()) == 3 * len(remaining_photos)
