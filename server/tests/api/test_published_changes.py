"""Which live update each write publishes."""

import pytest

from tests.support.api import ENDS_AT, PURGE_AT


@pytest.fixture
def record_messages(event, live_updates):
    """Return a function that runs an action and returns its messages about `event`, without the event id."""

    def run_and_record(action):
        live_updates.messages.clear()
        action()
        return [(name, *values) for name, event_id, *values in live_updates.messages if event_id == event["id"]]

    return run_and_record


def test_join_publishes_memberships(create_guest, record_messages):
    assert record_messages(create_guest) == [("event_changed", "memberships")]


def test_new_task_publishes_event(host, event, record_messages):
    messages = record_messages(lambda: host.post(f"/events/{event['id']}/tasks", {"title": "Group photo"}))

    assert messages == [("event_changed", "event")]


def test_upload_publishes_photos(author, task, record_messages):
    assert record_messages(lambda: author.upload_photo(task)) == [("event_changed", "photos")]


def test_deletion_names_the_removed_photo(author, photo, record_messages):
    assert record_messages(lambda: author.delete_photo(photo)) == [("event_changed", "photos", photo["id"])]


def test_rating_publishes_ratings(guest, photo, record_messages):
    assert record_messages(lambda: guest.rate_photo(photo, 5)) == [("event_changed", "ratings")]


def test_report_publishes_reports(guest, photo, record_messages):
    assert record_messages(lambda: guest.report_photo(photo)) == [("event_changed", "reports")]


def test_rolled_back_replacement_publishes_nothing(guest, task, photo, record_messages):
    guest.upload_photo(task)

    assert record_messages(lambda: guest.send_upload(task, upload_id=photo["uploadId"])) == []


def test_removal_revokes_access_before_any_other_message(host, author, event, photo, record_messages):
    assert record_messages(lambda: host.remove_member(event, author))[0] == ("access_revoked", author.id)


def test_event_deletion_notifies_the_current_members(host, guest, author, event, record_messages):
    author.leave_event(event)

    messages = record_messages(lambda: host.delete(f"/events/{event['id']}"))

    assert messages == [("event_deleted", *sorted([host.id, guest.id]))]


def test_finalization_publishes_event(clock, run_jobs, record_messages):
    clock.set_time(ENDS_AT)

    assert record_messages(run_jobs) == [("event_changed", "event")]


def test_purge_publishes_event(clock, run_jobs, record_messages):
    clock.set_time(ENDS_AT)
    run_jobs()
    clock.set_time(PURGE_AT)

    assert record_messages(run_jobs) == [("event_changed", "event")]
