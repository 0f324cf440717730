from datetime import timedelta
from queue import Queue
from unittest.mock import Mock
from uuid import UUID, uuid4

import pytest
from apscheduler.events import EVENT_JOB_EXECUTED
from apscheduler.schedulers.background import BackgroundScheduler

from knipsfest.events.models import Event
from knipsfest.jobs.file_deletions import FAILURE_COUNT_FOR_MAIL, RETRY_DELAY
from knipsfest.jobs.models import FileDeletion
from knipsfest.jobs.scheduler import JOBS, schedule_jobs
from knipsfest.moderation.models import Report
from knipsfest.photos.models import Photo
from knipsfest.ratings.models import Rating
from knipsfest.tasks.models import Task
from tests.support.api import ENDS_AT, PURGE_AT, format_hour, get_ids


class ProcessKilled(BaseException):
    pass


@pytest.fixture
def load_row(database):
    def load_by_id(model, item):
        with database.create_session() as session:
            return session.get_one(model, UUID(item["id"]))

    return load_by_id


@pytest.fixture
def retry_jobs(clock, run_jobs):
    def run_jobs_after_retry_delay():
        clock.set_time(clock.now() + RETRY_DELAY)
        run_jobs()

    return run_jobs_after_retry_delay


def test_job_stores_the_winner_and_each_rank(task, create_rated_photo, clock, run_jobs, load_row):
    photos = [create_rated_photo(5), create_rated_photo(3), create_rated_photo()]
    clock.set_time(ENDS_AT)

    run_jobs()

    assert str(load_row(Task, task).winner_photo_id) == photos[0]["id"]
    assert [load_row(Photo, photo).final_rank for photo in photos] == [1, 2, None]


def test_job_leaves_a_live_event_alone(event, clock, run_jobs, load_row):
    clock.set_time(ENDS_AT - timedelta(milliseconds=1))

    run_jobs()

    assert load_row(Event, event).finalized_at is None


def test_late_job_does_not_finalize_again(host, event, clock, run_jobs, load_row):
    clock.set_time(ENDS_AT)
    host.get_winners(event)
    clock.advance_time(hours=1)

    run_jobs()

    assert load_row(Event, event).finalized_at == ENDS_AT


def test_scheduler_runs_the_jobs_at_start(app, event, clock, load_row):
    clock.set_time(ENDS_AT)
    scheduler = BackgroundScheduler(timezone="UTC")
    finished_jobs = Queue()
    scheduler.add_listener(finished_jobs.put, EVENT_JOB_EXECUTED)

    schedule_jobs(scheduler, app)
    scheduler.start()
    for _ in JOBS:
        finished_jobs.get(timeout=60)
    scheduler.shutdown()

    assert load_row(Event, event).finalized_at == ENDS_AT


def test_purge_leaves_no_file_and_no_photo_rating_or_report_row(
    guest, author, event, photo, clock, run_jobs, storage, count_rows
):
    guest.rate_photo(photo, 5)
    guest.report_photo(photo)
    author.delete_photo(author.upload_photo(event["tasks"][1]))
    clock.set_time(PURGE_AT)

    run_jobs()

    assert storage.list_keys() == []
    assert [count_rows(model) for model in (Photo, Rating, Report, FileDeletion)] == [0, 0, 0, 0]


def test_purge_deletes_the_blocks_of_that_event_only(host, guest, event, clock, run_jobs):
    later_event = host.create_event(endsAt=format_hour(13))
    guest.join_event(later_event)
    guest.block_member(event, host)
    guest.block_member(later_event, host)
    clock.set_time(PURGE_AT)

    run_jobs()

    assert [block["eventId"] for block in guest.get("/me/blocks").json["items"]] == [later_event["id"]]


def test_purged_event_still_answers(host, event, photo, clock, run_jobs):
    clock.set_time(PURGE_AT)

    run_jobs()

    assert host.get_event(event)["status"] == "purged"


def test_purge_leaves_other_events_untouched(host, photo, clock, run_jobs, client):
    later_event = host.create_event(endsAt=format_hour(12.001))
    later_photo = host.upload_photo(later_event["tasks"][0])
    clock.set_time(PURGE_AT)

    run_jobs()

    photos = host.list_photos(later_event)
    assert get_ids(photos) == [later_photo["id"]]
    assert client.get(photos[0]["originalUrl"]).status_code == 200


def test_purge_deletes_a_file_that_a_crash_left_without_a_row(event, clock, run_jobs, storage):
    storage.write_files({f"{event['id']}/{uuid4()}-original.jpg": b"data"})
    clock.set_time(PURGE_AT)

    run_jobs()

    assert storage.list_keys() == []


def test_files_unknown_to_the_database_are_kept(clock, run_jobs, storage):
    key = f"{uuid4()}/{uuid4()}-original.jpg"
    storage.write_files({key: b"data"})
    clock.advance_time(days=365)

    run_jobs()

    assert storage.list_keys() == [key]


def test_purge_is_retried_after_a_failed_file_deletion(photo, clock, run_jobs, retry_jobs, storage):
    clock.set_time(PURGE_AT)
    storage.can_delete = False
    run_jobs()
    storage.can_delete = True

    retry_jobs()

    assert storage.list_keys() == []


def test_purge_resumes_after_an_interruption(photo, clock, run_jobs, retry_jobs, storage, monkeypatch):
    clock.set_time(PURGE_AT)
    with monkeypatch.context() as patch:
        patch.setattr(storage, "delete_prefix", Mock(side_effect=ProcessKilled))
        with pytest.raises(ProcessKilled):
            run_jobs()

    retry_jobs()

    assert storage.list_keys() == []


def test_purge_that_keeps_failing_mails_the_operator_once(event, photo, clock, retry_jobs, storage, mail_sender):
    clock.set_time(PURGE_AT)
    storage.can_delete = False

    for _ in range(3 * FAILURE_COUNT_FOR_MAIL):
        retry_jobs()

    [mail] = mail_sender.mails
    assert event["id"] in mail


def test_single_purge_failure_sends_no_mail(photo, clock, run_jobs, storage, mail_sender):
    clock.set_time(PURGE_AT)
    storage.can_delete = False

    run_jobs()

    assert mail_sender.mails == []


def test_files_of_a_removed_photo_are_deleted_on_a_retry(author, guest, task, photo, retry_jobs, storage):
    kept_photo = guest.upload_photo(task)
    storage.can_delete = False
    author.delete_photo(photo)
    storage.can_delete = True

    retry_jobs()

    assert [kept_photo["id"] in key for key in storage.list_keys()] == [True, True, True]


def test_files_of_a_deleted_event_are_deleted_on_a_retry(host, event, photo, retry_jobs, storage):
    storage.can_delete = False
    host.delete(f"/events/{event['id']}")
    storage.can_delete = True

    retry_jobs()

    assert storage.list_keys() == []
