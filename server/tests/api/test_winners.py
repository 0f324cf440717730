import pytest

from tests.support.api import ENDS_AT, get_ids, require_json


@pytest.fixture
def get_result(host, event, clock):
    """Return a function that ends the event and returns the first task's result."""

    def end_event_and_get_result(viewer=host):
        clock.set_time(ENDS_AT)
        return viewer.get_winners(event)["items"][0]

    return end_event_and_get_result


def get_summary(result):
    return result["status"], result["photo"] and result["photo"]["id"], result["avgRating"], result["ratingCount"]


def test_five_and_four_beat_a_single_five(create_rated_photo, get_result):
    create_rated_photo(5)
    winner = create_rated_photo(5, 4)

    assert get_summary(get_result()) == ("winner", winner["id"], 4.5, 2)


def test_equal_averages_go_to_the_photo_with_more_ratings(create_rated_photo, get_result):
    create_rated_photo(4, 4)
    winner = create_rated_photo(4, 4, 4)

    assert get_summary(get_result()) == ("winner", winner["id"], 4, 3)


def test_single_rating_is_displayed_without_its_penalty(create_rated_photo, get_result):
    create_rated_photo(4, 4)
    winner = create_rated_photo(5)

    assert get_summary(get_result()) == ("winner", winner["id"], 5, 1)


def test_task_without_a_rated_photo_has_no_winner(photo, get_result):
    assert get_summary(get_result()) == ("no_winner", None, None, 0)


def test_runners_up_are_ranks_two_and_three(create_rated_photo, get_result):
    photos = [create_rated_photo(stars) for stars in (5, 4, 3, 2)]

    runners_up = get_result()["runnersUp"]

    assert [(item["rank"], item["photo"]["id"], item["avgRating"]) for item in runners_up] == [
        (2, photos[1]["id"], 4),
        (3, photos[2]["id"], 3),
    ]


def test_results_follow_the_task_order(host, event, clock):
    clock.set_time(ENDS_AT)

    assert [result["taskId"] for result in host.get_winners(event)["items"]] == get_ids(event["tasks"])


def test_gallery_shows_averages_and_the_winner_after_the_end(host, event, create_rated_photo, clock):
    winner, runner_up, unrated_photo = create_rated_photo(5, 4), create_rated_photo(3), create_rated_photo()
    clock.set_time(ENDS_AT)

    photos = host.list_photos(event)

    assert {photo["id"]: (photo["avgRating"], photo["isWinner"]) for photo in photos} == {
        winner["id"]: (4.5, True),
        runner_up["id"]: (3, False),
        unrated_photo["id"]: (None, False),
    }


def test_event_list_shows_the_winner_as_cover_without_the_job(host, create_rated_photo, clock):
    winner = create_rated_photo(5)
    clock.advance_time(minutes=1)
    create_rated_photo(1)
    clock.set_time(ENDS_AT)

    [event] = require_json(host.get("/events"))["items"]

    assert (event["coverPhoto"]["id"], event["tasks"][0]["winnerPhotoId"]) == (winner["id"], winner["id"])


def test_rating_of_a_guest_who_left_before_the_end_does_not_count(host, guest, event, photo, get_result):
    host.rate_photo(photo, 5)
    guest.rate_photo(photo, 1)
    guest.leave_event(event)

    assert get_summary(get_result()) == ("winner", photo["id"], 5, 1)


@pytest.mark.parametrize("path", ["/memberships/{membership_id}", "/me"])
def test_rater_who_goes_after_the_end_and_before_the_job_still_counts(
    host, guest, event, photo, clock, get_result, path
):
    host.rate_photo(photo, 5)
    guest.rate_photo(photo, 1)
    membership_id = guest.get_membership_id(event)
    clock.set_time(ENDS_AT)

    require_json(guest.delete(path.format(membership_id=membership_id)), 204)

    assert get_summary(get_result()) == ("winner", photo["id"], 3, 2)


def test_winner_removed_after_the_end_has_no_successor(host, create_rated_photo, clock, run_jobs, get_result):
    winner, _ = create_rated_photo(5), create_rated_photo(4)
    clock.set_time(ENDS_AT)

    host.delete_photo(winner)
    run_jobs()

    assert get_summary(get_result()) == ("removed", None, None, 0)


def test_winner_is_shown_as_removed_only_to_its_reporter(guest, create_rated_photo, get_result):
    guest.report_photo(create_rated_photo(5))

    assert (get_result(guest)["status"], get_result()["status"]) == ("removed", "winner")


def test_leaderboard_shares_ranks_between_equal_win_counts(host, create_user, clock):
    event = host.create_event(tasks=[{"title": "The cake"}] * 5)
    ben, anna, carla = create_user("ben"), create_user("Anna"), create_user("Carla")
    for task, winner in zip(event["tasks"], [ben, ben, carla, anna, anna], strict=True):
        winner.join_event(event)
        host.rate_photo(winner.upload_photo(task), 5)
    clock.set_time(ENDS_AT)

    leaderboard = host.get_winners(event)["leaderboard"]

    assert [(entry["rank"], entry["displayName"], entry["winCount"]) for entry in leaderboard] == [
        (1, "Anna", 2),
        (1, "ben", 2),
        (3, "Carla", 1),
    ]
