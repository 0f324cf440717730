from datetime import timedelta

import pytest

from tests.support.api import ENDS_AT, build_timed_task, get_error, get_invalid_fields, require_json

READ_PATHS = [
    "/events",
    "/events/{eventId}",
    "/events/{eventId}/photos",
    "/events/{eventId}/photos?selection=winners",
    "/events/{eventId}/rating-queue",
    "/events/{eventId}/winners",
    "/events/{eventId}/memberships",
    "/events/{eventId}/statistics",
    "/events/{eventId}/reports",
    "/photos/{id}",
]


def test_rating_returns_the_count_and_the_callers_stars_but_no_average(guest, photo):
    rated_photo = guest.rate_photo(photo, 4)

    assert (rated_photo["ratingCount"], rated_photo["callerStars"], rated_photo["avgRating"]) == (1, 4, None)


def test_changed_rating_replaces_the_earlier_one(guest, photo, clock):
    guest.rate_photo(photo, 2)
    guest.rate_photo(photo, 5)
    clock.set_time(ENDS_AT)

    final_photo = guest.get_photo(photo)

    assert (final_photo["ratingCount"], final_photo["avgRating"]) == (1, 5)


def test_rating_an_own_photo_returns_409(author, photo):
    assert get_error(author.send_rating(photo, 5)) == (409, "own_photo")


@pytest.mark.parametrize("stars", [0, 6, 4.5, "5", True, None])
def test_stars_must_be_an_integer_from_1_to_5(guest, photo, stars):
    assert get_invalid_fields(guest.send_rating(photo, stars)) == ["stars"]


def test_rating_a_deleted_photo_returns_404(author, guest, photo):
    author.delete_photo(photo)

    assert get_error(guest.send_rating(photo, 5)) == (404, "photo_not_found")


def test_rating_stays_open_after_the_task_closes(host, guest, clock):
    event = host.create_event(tasks=[build_timed_task(0, 2)])
    guest.join_event(event)
    photo = host.upload_photo(event["tasks"][0])
    clock.set_time(ENDS_AT - timedelta(milliseconds=1))

    assert guest.send_rating(photo, 5).status_code == 200


def test_rating_at_the_end_returns_409(guest, photo, clock):
    clock.set_time(ENDS_AT)

    assert get_error(guest.send_rating(photo, 5)) == (409, "ratings_locked")


def test_rating_is_locked_once_a_machine_with_a_faster_clock_has_finalized(guest, photo, clock, run_jobs):
    clock.set_time(ENDS_AT)
    run_jobs()
    clock.advance_time(seconds=-1)

    assert get_error(guest.send_rating(photo, 5)) == (409, "ratings_locked")


@pytest.mark.parametrize("viewer_name", ["host", "author"])
def test_no_response_before_the_end_depends_on_another_members_stars(request, guest, photo, clock, viewer_name):
    viewer = request.getfixturevalue(viewer_name)
    request.getfixturevalue("create_guest")().report_photo(photo)
    clock.set_time(ENDS_AT - timedelta(seconds=1))

    def read_responses_after_rating(stars):
        guest.rate_photo(photo, stars)
        return [viewer.get(path.format(**photo)).json for path in READ_PATHS]

    assert read_responses_after_rating(1) == read_responses_after_rating(5)


def test_winners_before_the_end_return_409(host, event):
    assert require_json(host.get(f"/events/{event['id']}/winners"), 409)["errorCode"] == "event_not_ended"
