from datetime import timedelta

import pytest

from knipsfest.jobs.reminders import send_due_reminders
from knipsfest.jobs.scheduler import run_job
from tests.support.api import PURGE_AT
from tests.support.threads import run_concurrently, run_in_thread

REMINDER_AT = PURGE_AT - timedelta(days=3)


@pytest.fixture(autouse=True)
def register_push_token(guest):
    guest.patch("/me", {"pushToken": "guest-token"})


def get_tokens(push_sender):
    return [message.token for message in push_sender.messages]


@pytest.mark.parametrize("now", [REMINDER_AT - timedelta(seconds=1), PURGE_AT])
def test_no_reminder_outside_the_last_three_days(clock, run_jobs, push_sender, now):
    clock.set_time(now)

    run_jobs()

    assert push_sender.messages == []


def test_member_is_reminded_once_by_concurrent_and_repeated_jobs(app, clock, run_jobs, push_sender):
    clock.set_time(REMINDER_AT)

    run_concurrently([lambda: run_job(app, send_due_reminders)] * 4)
    run_jobs()

    assert get_tokens(push_sender) == ["guest-token"]


def test_reminder_names_the_event_in_the_members_language(guest, event, clock, run_jobs, push_sender):
    guest.patch("/me", {"locale": "de"})
    clock.set_time(REMINDER_AT)

    run_jobs()

    [message] = push_sender.messages
    assert str(message.event_id) == event["id"]
    assert message.body.startswith("Die Fotos von „Wedding“")


def test_reminder_is_retried_after_a_gateway_failure(clock, run_jobs, push_sender):
    clock.set_time(REMINDER_AT)
    push_sender.is_reachable = False
    run_jobs()
    push_sender.is_reachable = True

    run_jobs()

    assert get_tokens(push_sender) == ["guest-token"]


def test_former_member_is_not_reminded(guest, event, clock, run_jobs, push_sender):
    guest.leave_event(event)
    clock.set_time(REMINDER_AT)

    run_jobs()

    assert push_sender.messages == []


def test_member_who_leaves_during_the_run_is_not_reminded(guest, author, event, clock, run_jobs, push_sender):
    author.patch("/me", {"pushToken": "author-token"})
    other_members_by_token = {"guest-token": author, "author-token": guest}
    push_sender.after_send = lambda message: run_in_thread(
        lambda: other_members_by_token[message.token].leave_event(event)
    )
    clock.set_time(REMINDER_AT)

    run_jobs()

    assert len(push_sender.messages) == 1


def test_gateway_outage_logs_one_line_for_all_members(author, clock, run_jobs, push_sender, caplog):
    author.patch("/me", {"pushToken": "author-token"})
    push_sender.is_reachable = False
    clock.set_time(REMINDER_AT)

    run_jobs()

    assert caplog.messages == ["2 reminders were not sent; the first error: push gateway is unreachable"]


def test_token_registered_after_the_local_reminder_causes_no_push(host, clock, run_jobs, push_sender):
    clock.set_time(REMINDER_AT)
    run_jobs()
    host.patch("/me", {"pushToken": "host-token"})

    run_jobs()

    assert get_tokens(push_sender) == ["guest-token"]
