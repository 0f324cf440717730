from collections.abc import Callable
from datetime import UTC, datetime

from apscheduler.schedulers.base import BaseScheduler
from flask import Flask

from knipsfest.context import Context, get_context
from knipsfest.jobs.file_deletions import retry_due_deletions
from knipsfest.jobs.lifecycle import finalize_due_events, purge_due_events
from knipsfest.jobs.operator_mails import send_due_mails
from knipsfest.jobs.reminders import send_due_reminders

JOB_INTERVAL_SECONDS = 5

Job = Callable[[Context], None]
JOBS: list[Job] = [finalize_due_events, purge_due_events, retry_due_deletions, send_due_reminders, send_due_mails]


def run_job(app: Flask, job: Job) -> None:
    with app.app_context():
        job(get_context())


def schedule_jobs(scheduler: BaseScheduler, app: Flask) -> None:
    """Schedule each job separately, so that a slow mail server does not delay a finalization."""
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=[app, job],
            name=job.__name__,
            seconds=JOB_INTERVAL_SECONDS,
            next_run_time=datetime.now(UTC),
            # By default APScheduler skips a run that is more than a second late.
            misfire_grace_time=None,
        )
