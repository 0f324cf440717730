from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from tests.support.api import ENDS_AT, PURGE_AT, get_error, get_ids, get_invalid_fields, require_json


def get_page(user, event, **query):
    return require_json(user.get(f"/events/{event['id']}/photos", query_string=query))


def test_photos_are_listed_newest_first(guest, event, task, photo, clock):
    clock.advance_time(seconds=1)
    newer_photo = guest.upload_photo(task)

    assert get_ids(guest.list_photos(event)) == [newer_photo["id"], photo["id"]]


def test_pages_neither_repeat_nor_skip_photos_of_the_same_instant(guest, event, task, create_guest):
    photos = [create_guest().upload_photo(task) for _ in range(4)]

    first_page = get_page(guest, event, limit=2)
    last_page = get_page(guest, event, limit=2, cursor=first_page["nextCursor"])

    assert sorted(get_ids(first_page["items"] + last_page["items"])) == sorted(get_ids(photos))
    assert "nextCursor" not in last_page


def test_new_photo_does_not_shift_the_next_page(guest, host, event, task, photo, clock):
    clock.advance_time(seconds=1)
    guest.upload_photo(task)
    cursor = get_page(guest, event, limit=1)["nextCursor"]
    clock.advance_time(seconds=1)
    host.upload_photo(task)

    assert get_ids(guest.list_photos(event, cursor=cursor)) == [photo["id"]]


def test_task_filter_selects_that_tasks_photos(author, event, task, photo):
    author.upload_photo(event["tasks"][1])

    assert get_ids(author.list_photos(event, taskId=task["id"])) == [photo["id"]]


def test_task_filter_cannot_reach_into_another_event(create_user, task, photo):
    stranger = create_user("Sven")

    assert stranger.list_photos(stranger.create_event(), taskId=task["id"]) == []


def test_own_selection_has_only_the_callers_photos(author, guest, event, task, photo):
    guest.upload_photo(task)

    assert get_ids(author.list_photos(event, selection="own")) == [photo["id"]]


def test_winners_selection_has_only_winners(host, event, create_rated_photo, clock):
    winner, _ = create_rated_photo(5), create_rated_photo(4)
    clock.set_time(ENDS_AT)

    assert get_ids(host.list_photos(event, selection="winners")) == [winner["id"]]


@pytest.mark.parametrize(
    "query",
    [
        {"limit": 0},
        {"limit": 101},
        {"taskId": "7"},
        {"selection": "best"},
        {"cursor": "not base64"},
        {"cursor": "ä"},
        {"cursor": urlsafe_b64encode(f'["0001-01-01T00:00:00+14:00", "{uuid4()}"]'.encode()).decode()},
    ],
)
def test_invalid_query_names_the_parameter(host, event, query):
    assert get_invalid_fields(host.get(f"/events/{event['id']}/photos", query_string=query)) == list(query)


def test_author_deletes_a_photo_while_the_task_is_open(author, event, photo, storage):
    author.delete_photo(photo)

    assert (author.list_photos(event), storage.list_keys()) == ([], [])


def test_author_cannot_delete_after_the_task_closes(author, photo, clock):
    clock.set_time(ENDS_AT)

    assert get_error(author.delete(f"/photos/{photo['id']}")) == (409, "task_closed")


def test_host_removes_a_photo_after_the_end(host, author, photo, clock):
    clock.set_time(ENDS_AT)

    host.delete_photo(photo)

    assert get_error(author.get(f"/photos/{photo['id']}")) == (404, "photo_not_found")


@pytest.mark.parametrize("path", ["/events/{eventId}/photos", "/events/{eventId}/winners", "/photos/{id}"])
def test_photos_expire_before_the_purge_job_runs(author, photo, clock, path):
    clock.set_time(PURGE_AT)

    assert get_error(author.get(path.format(**photo))) == (410, "photos_expired")


def test_purged_event_shows_no_photo_before_the_purge_job_runs(author, guest, event, photo, clock):
    guest.rate_photo(photo, 5)
    clock.set_time(PURGE_AT)

    response = author.get(f"/events/{event['id']}")

    assert require_json(response)["photoCount"] == 0
    assert photo["id"] not in response.text
