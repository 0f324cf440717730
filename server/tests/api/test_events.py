import re
from datetime import timedelta
from uuid import uuid4

import pytest

from knipsfest.events import service
from knipsfest.events.models import Event
from knipsfest.photos.models import Photo
from tests.support.api import (
    ENDS_AT,
    PURGE_AT,
    STARTS_AT,
    build_event_input,
    build_timed_task,
    format_hour,
    get_error,
    get_ids,
    get_invalid_fields,
    require_json,
)

MILLISECOND = timedelta(milliseconds=1)


@pytest.fixture
def upcoming_event(host):
    return host.create_event(startsAt=format_hour(2), tasks=[{"title": "The cake"}, build_timed_task(4, 6)])


def test_creator_is_the_host_and_only_member(event):
    assert (event["role"], event["hostName"], event["memberCount"]) == ("host", "Hanna", 1)


def test_join_code_has_six_unambiguous_characters(event):
    assert re.fullmatch("[A-HJ-NP-Z2-9]{6}", event["joinCode"])


def test_join_code_in_use_is_not_issued_again(host, event, monkeypatch):
    monkeypatch.setattr(service, "generate_join_code", iter([event["joinCode"], "K7P2QX"]).__next__)

    assert host.create_event()["joinCode"] == "K7P2QX"


def test_purge_is_720_hours_after_the_end_across_a_clock_change(host):
    event = host.create_event(startsAt="2027-10-30T20:00:00+02:00", endsAt="2027-10-31T02:30:00+02:00")

    assert (event["endsAt"], event["purgeAt"]) == ("2027-10-31T00:30:00.000Z", "2027-11-30T00:30:00.000Z")


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        (STARTS_AT - MILLISECOND, "upcoming"),
        (STARTS_AT, "live"),
        (ENDS_AT - MILLISECOND, "live"),
        (ENDS_AT, "ended"),
        (PURGE_AT - MILLISECOND, "ended"),
        (PURGE_AT, "purged"),
    ],
)
def test_status_follows_the_clock_without_a_job(host, event, clock, now, expected_status):
    clock.set_time(now)

    assert host.get_event(event)["status"] == expected_status


def test_event_may_last_exactly_168_hours(host):
    assert host.create_event(endsAt=format_hour(168))["endsAt"] == format_hour(168)


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": "  "}, "name"),
        ({"name": "x" * 61}, "name"),
        ({"name": "a\x00b"}, "name"),
        ({"startsAt": "2027-07-17T12:00:00"}, "startsAt"),
        ({"startsAt": "0001-01-01T00:00:00+14:00"}, "startsAt"),
        ({"endsAt": "9999-12-31T23:59:59-12:00"}, "endsAt"),
        ({"startsAt": format_hour(5), "endsAt": format_hour(5)}, "endsAt"),
        ({"endsAt": format_hour(168.001)}, "endsAt"),
        ({"endsAt": format_hour(1)}, "endsAt"),
        ({"tasks": []}, "tasks"),
        ({"tasks": [{"title": "The cake"}] * 31}, "tasks"),
        ({"tasks": [{"title": "ab"}]}, "tasks.0.title"),
        ({"tasks": [{"title": "x" * 81}]}, "tasks.0.title"),
        ({"tasks": [{"title": "The cake", "hint": "x" * 201}]}, "tasks.0.hint"),
        ({"tasks": [{"title": "The cake", "templateId": str(uuid4())}]}, "tasks.0.templateId"),
        ({"tasks": [{"title": "The cake"}, build_timed_task(-1, 2)]}, "tasks.1.opensAt"),
        ({"tasks": [build_timed_task(2, 13)]}, "tasks.0.closesAt"),
        ({"tasks": [build_timed_task(3, 3)]}, "tasks.0.closesAt"),
        ({"tasks": [{"title": "The cake", "opensAt": format_hour(2)}]}, "tasks.0.closesAt"),
        ({"tasks": [{"title": "The cake", "closesAt": format_hour(2)}]}, "tasks.0.opensAt"),
    ],
)
def test_invalid_event_names_the_field_and_leaves_no_row(host, count_rows, overrides, expected_field):
    response = host.post("/events", build_event_input(**overrides))

    assert get_invalid_fields(response) == [expected_field]
    assert count_rows(Event) == 0


def test_largest_valid_event_fits_the_body_limit(host):
    event = host.create_event(name="🎉" * 60, tasks=[{"title": "🎉" * 80, "hint": "🎉" * 200}] * 30)

    assert len(event["tasks"]) == 30


def test_name_stays_text_on_one_line(host):
    assert host.create_event(name=' <b>"Mia"</b>\r\n& ../Tom 🎉 ')["name"] == '<b>"Mia"</b> & ../Tom 🎉'


def test_repeated_creation_with_one_id_returns_the_first_event(host):
    first_event = host.create_event(id=str(uuid4()))

    assert host.create_event(id=first_event["id"]) == first_event


def test_id_of_another_hosts_event_returns_409(guest, event):
    assert get_error(guest.post("/events", build_event_input(id=event["id"]))) == (409, "event_id_conflict")


def test_id_of_a_deleted_event_returns_409(host, event):
    host.delete(f"/events/{event['id']}")

    assert get_error(host.post("/events", build_event_input(id=event["id"]))) == (409, "event_id_conflict")


def test_list_has_only_the_callers_active_memberships(host, guest, event):
    host.create_event()
    own_event = guest.create_event()
    guest.leave_event(event)

    assert get_ids(require_json(guest.get("/events"))["items"]) == [own_event["id"]]


def test_list_pages_by_latest_start(host):
    events = [host.create_event(startsAt=format_hour(hour)) for hour in (3, 2, 1)]

    first_page = require_json(host.get("/events?limit=2"))
    last_page = require_json(host.get("/events", query_string={"limit": 2, "cursor": first_page["nextCursor"]}))

    assert get_ids(first_page["items"] + last_page["items"]) == get_ids(events)
    assert "nextCursor" not in last_page


def test_default_windows_follow_new_times_and_custom_ones_stay(host, upcoming_event):
    response = host.patch(f"/events/{upcoming_event['id']}", {"startsAt": format_hour(3), "endsAt": format_hour(8)})

    windows = [(task["opensAt"], task["closesAt"]) for task in require_json(response)["tasks"]]
    assert windows == [(format_hour(3), format_hour(8)), (format_hour(4), format_hour(6))]


def test_purge_time_follows_a_new_end(host, upcoming_event):
    response = host.patch(f"/events/{upcoming_event['id']}", {"endsAt": format_hour(8)})

    assert require_json(response)["purgeAt"] == format_hour(8 + 720)


@pytest.mark.parametrize("patch", [{"startsAt": format_hour(5)}, {"endsAt": format_hour(5)}])
def test_times_that_exclude_a_custom_window_return_its_task_id(host, upcoming_event, patch):
    error = require_json(host.patch(f"/events/{upcoming_event['id']}", patch), 409)

    assert (error["errorCode"], error["taskIds"]) == (
        "custom_windows_outside_event",
        [upcoming_event["tasks"][1]["id"]],
    )


def test_refused_change_stores_nothing(host, upcoming_event):
    host.patch(f"/events/{upcoming_event['id']}", {"name": "Party", "endsAt": format_hour(5)})

    assert host.get_event(upcoming_event) == upcoming_event


def test_name_changes_before_the_start(host, upcoming_event):
    host.patch(f"/events/{upcoming_event['id']}", {"name": "Party"})

    assert host.get_event(upcoming_event)["name"] == "Party"


def test_change_after_the_start_returns_409(host, event):
    assert get_error(host.patch(f"/events/{event['id']}", {"name": "Party"})) == (409, "event_started")


def test_deleted_event_differs_from_an_unknown_one(host, guest, event):
    host.delete(f"/events/{event['id']}")

    assert get_error(guest.get(f"/events/{event['id']}")) == (404, "event_deleted")
    assert get_error(guest.get(f"/events/{uuid4()}")) == (404, "event_not_found")


def test_deleting_an_ended_event_deletes_its_photos_at_once(
    host, event, create_rated_photo, clock, storage, count_rows
):
    create_rated_photo(5)
    clock.set_time(ENDS_AT)

    require_json(host.delete(f"/events/{event['id']}"), 204)

    assert (storage.list_keys(), count_rows(Photo)) == ([], 0)


def test_cover_is_the_newest_photo(host, event, photo, guest, task, clock):
    clock.advance_time(minutes=1)
    newest_photo = guest.upload_photo(task)

    assert host.get_event(event)["coverPhoto"]["id"] == newest_photo["id"]


def test_statistics_count_the_current_rows(host, event, guest, photo):
    host.rate_photo(photo, 3)
    guest.rate_photo(photo, 4)
    guest.report_photo(photo)

    statistics = require_json(host.get(f"/events/{event['id']}/statistics"))

    assert statistics == {"memberCount": 3, "photoCount": 1, "ratingCount": 2, "reportedPhotoCount": 1}
