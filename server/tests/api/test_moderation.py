from uuid import uuid4

import pytest

from knipsfest.moderation.models import Block
from tests.support.api import ENDS_AT, PURGE_AT, get_error, get_ids, require_json


def list_reports(host, event):
    items = require_json(host.get(f"/events/{event['id']}/reports"))["items"]
    return [(item["photo"]["id"], item["reasons"], item["reportCount"]) for item in items]


@pytest.fixture(params=["report", "block"])
def hidden_photo(request, guest, author, event, photo):
    if request.param == "report":
        guest.report_photo(photo)
    else:
        guest.block_member(event, author)
    return photo


@pytest.mark.parametrize("path", ["/events", "/events/{id}", "/events/{id}/photos", "/events/{id}/rating-queue"])
def test_hidden_photo_is_absent_for_that_member_only(host, guest, event, hidden_photo, path):
    assert hidden_photo["id"] not in guest.get(path.format(**event)).text
    assert hidden_photo["id"] in host.get(path.format(**event)).text


def test_hidden_photo_cannot_be_rated(guest, author, hidden_photo):
    assert get_error(guest.send_rating(hidden_photo, 1)) == (404, "photo_not_found")
    assert author.get_photo(hidden_photo)["ratingCount"] == 0


def test_host_sees_the_distinct_reasons_and_the_count(host, event, photo, create_guest):
    for reason in ("spam", "i_am_in_photo", "spam"):
        create_guest().report_photo(photo, reason)

    assert list_reports(host, event) == [(photo["id"], ["i_am_in_photo", "spam"], 3)]


def test_host_sees_a_photo_that_they_reported_themselves(host, event, photo):
    host.report_photo(photo)

    assert list_reports(host, event) == [(photo["id"], ["spam"], 1)]


def test_repeated_report_counts_and_mails_once(host, guest, event, photo, run_jobs, mail_sender):
    guest.report_photo(photo)
    guest.report_photo(photo)
    run_jobs()

    assert (list_reports(host, event), len(mail_sender.mails)) == ([(photo["id"], ["spam"], 1)], 1)


def test_reporting_an_own_photo_returns_409(author, photo):
    assert get_error(author.post(f"/photos/{photo['id']}/reports", {"reason": "spam"})) == (409, "own_photo")


def test_kept_photo_leaves_the_list_and_stays_hidden_from_its_reporter(host, guest, event, photo):
    guest.report_photo(photo)

    require_json(host.delete(f"/photos/{photo['id']}/reports"), 204)

    assert (list_reports(host, event), guest.list_photos(event)) == ([], [])


def test_reported_photos_expire_before_the_purge_job_runs(host, guest, event, photo, clock):
    guest.report_photo(photo)

    clock.set_time(PURGE_AT)

    assert list_reports(host, event) == []


def test_removed_photo_leaves_the_list(host, guest, event, photo):
    guest.report_photo(photo)

    host.delete_photo(photo)

    assert list_reports(host, event) == []


def test_block_also_hides_later_photos(guest, author, event, task):
    guest.block_member(event, author)

    author.upload_photo(task)

    assert guest.list_photos(event) == []


def test_block_outlasts_a_rejoin_of_the_blocked_member(guest, author, event, task):
    guest.block_member(event, author)
    author.leave_event(event)
    author.join_event(event)

    author.upload_photo(task)

    assert guest.list_photos(event) == []


def test_deleting_a_user_deletes_their_blocks(guest, author, event, count_rows):
    guest.block_member(event, author)

    guest.delete("/me")

    assert count_rows(Block) == 0


def test_unblocking_shows_the_photos_again(guest, author, event, photo):
    guest.block_member(event, author)

    require_json(guest.delete(f"/memberships/{photo['authorMembershipId']}/block"), 204)

    assert get_ids(guest.list_photos(event)) == [photo["id"]]


def test_block_list_names_each_blocked_member_once(host, guest, author, event):
    host.block_member(event, guest)
    guest.block_member(event, author)
    guest.block_member(event, author)

    assert require_json(guest.get("/me/blocks"))["items"] == [
        {
            "membershipId": author.get_membership_id(event),
            "displayName": "Anna",
            "eventId": event["id"],
            "eventName": "Wedding",
        }
    ]


def test_blocking_oneself_returns_409(host, event):
    assert get_error(host.put(f"/memberships/{event['membershipId']}/block")) == (409, "own_membership")


def test_operator_removes_a_photo(app, host, event, photo, storage):
    app.test_cli_runner().invoke(args=["remove-photo", photo["id"]])

    assert (host.list_photos(event), storage.list_keys()) == ([], [])


def test_operator_removal_after_the_end_does_not_change_the_result(app, host, event, create_rated_photo, clock):
    winner, _ = create_rated_photo(5), create_rated_photo(4)
    clock.set_time(ENDS_AT)

    app.test_cli_runner().invoke(args=["remove-photo", winner["id"]])

    assert host.get_winners(event)["items"][0]["status"] == "removed"


@pytest.mark.parametrize(("answer", "expected_status"), [("y", 401), ("n", 200)])
def test_operator_removes_a_user_only_after_confirming(app, author, answer, expected_status):
    app.test_cli_runner().invoke(args=["remove-user", author.id], input=answer)

    assert author.get("/me").status_code == expected_status


@pytest.mark.parametrize("arguments", [["remove-photo"], ["remove-user", "--yes"]])
def test_operator_command_names_an_unknown_id(app, arguments):
    unknown_id = str(uuid4())

    result = app.test_cli_runner().invoke(args=[*arguments, unknown_id])

    assert result.exit_code == 1
    assert f"{unknown_id} does not exist" in result.output
