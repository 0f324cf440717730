from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api import (
    ENDS_AT,
    STARTS_AT,
    build_timed_task,
    format_hour,
    get_error,
    get_ids,
    get_invalid_fields,
    require_json,
)


@pytest.fixture(name="event")
def create_event_with_upcoming_task(host):
    """A live event whose first task opens later and whose second task is open."""
    return host.create_event(tasks=[{**build_timed_task(4, 6), "hint": "Look up"}, {"title": "The cake"}])


def patch_task(host, task, patch):
    return require_json(host.patch(f"/tasks/{task['id']}", patch))["tasks"][0]


def get_window(task):
    return task["customWindow"], task["opensAt"], task["closesAt"]


@pytest.mark.parametrize("locale", ["en", "de"])
def test_templates_are_those_of_the_requested_locale(host, locale):
    templates = require_json(host.get(f"/templates?locale={locale}"))["items"]

    assert {template["locale"] for template in templates} == {locale}


def test_task_takes_the_category_of_its_template(host):
    template = require_json(host.get("/templates"))["items"][-1]

    event = host.create_event(tasks=[{"title": template["title"], "templateId": template["id"]}, {"title": "My own"}])

    assert [task["category"] for task in event["tasks"]] == ["romantic", None]


def test_task_without_a_window_takes_the_event_times(event):
    assert get_window(event["tasks"][1]) == (False, event["startsAt"], event["endsAt"])


@pytest.mark.parametrize(("hour", "expected_state"), [(3.999, "upcoming"), (4, "open"), (5.999, "open"), (6, "closed")])
def test_state_follows_the_clock(host, event, clock, hour, expected_state):
    clock.set_time(STARTS_AT + timedelta(hours=hour))

    assert host.get_event(event)["tasks"][0]["state"] == expected_state


def test_added_task_comes_last(host, event):
    tasks = require_json(host.post(f"/events/{event['id']}/tasks", {"title": "Group photo"}), 201)["tasks"]

    assert (tasks[2]["title"], tasks[2]["position"]) == ("Group photo", 2)


def test_adding_after_the_end_returns_409(host, event, clock):
    clock.set_time(ENDS_AT)

    assert get_error(host.post(f"/events/{event['id']}/tasks", {"title": "Late"})) == (409, "event_ended")


def test_task_31_returns_409(host):
    event = host.create_event(tasks=[{"title": "The cake"}] * 30)

    assert get_error(host.post(f"/events/{event['id']}/tasks", {"title": "More"})) == (409, "task_limit_reached")


def test_tasks_can_be_reordered_after_the_end(host, event, clock):
    clock.set_time(ENDS_AT)
    reversed_ids = get_ids(event["tasks"])[::-1]

    require_json(host.put(f"/events/{event['id']}/task-order", {"taskIds": reversed_ids}))

    assert get_ids(host.get_event(event)["tasks"]) == reversed_ids


@pytest.mark.parametrize("indexes", [[0], [0, 0], [0, 2], [0, 1, 2]])
def test_order_that_is_not_a_permutation_returns_409(host, event, indexes):
    known_and_unknown_ids = [*get_ids(event["tasks"]), str(uuid4())]
    task_ids = [known_and_unknown_ids[index] for index in indexes]

    assert get_error(host.put(f"/events/{event['id']}/task-order", {"taskIds": task_ids})) == (409, "task_order_stale")


def test_title_change_keeps_the_other_fields(host, task):
    assert patch_task(host, task, {"title": "Sparklers"}) == {**task, "title": "Sparklers"}


@pytest.mark.parametrize("hint", [None, "", " \n "])
def test_blank_hint_is_cleared(host, task, hint):
    assert patch_task(host, task, {"hint": hint})["hint"] is None


def test_hint_keeps_its_line_breaks(host, task):
    assert patch_task(host, task, {"hint": "Look up.\r\nSmile."})["hint"] == "Look up.\nSmile."


def test_one_instant_changes_one_end_of_the_window(host, task):
    assert get_window(patch_task(host, task, {"closesAt": format_hour(7)})) == (True, format_hour(4), format_hour(7))


def test_two_nulls_restore_the_default_window(host, task):
    changed_task = patch_task(host, task, {"opensAt": None, "closesAt": None})

    assert get_window(changed_task) == (False, format_hour(0), format_hour(12))


def test_changed_window_must_stay_inside_the_event(host, task):
    assert get_invalid_fields(host.patch(f"/tasks/{task['id']}", {"closesAt": format_hour(13)})) == ["closesAt"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_task_cannot_change_once_it_opens(host, task, clock, method):
    clock.set_time(STARTS_AT + timedelta(hours=4))

    response = host.send_request(method, f"/tasks/{task['id']}", {"title": "Sparklers"})

    assert get_error(response) == (409, "task_already_opened")


def test_deleting_a_task_closes_the_gap_in_positions(host, event, task):
    require_json(host.delete(f"/tasks/{task['id']}"), 204)

    assert [(task["title"], task["position"]) for task in host.get_event(event)["tasks"]] == [("The cake", 0)]


def test_deleting_the_last_task_returns_409(host):
    [task] = host.create_event(tasks=[build_timed_task(4, 6)])["tasks"]

    assert get_error(host.delete(f"/tasks/{task['id']}")) == (409, "last_task")
