"""The jobs process: `python -m knipsfest.jobs`. It may be killed at any moment, and several may run at once."""

from apscheduler.schedulers.blocking import BlockingScheduler

from knipsfest.jobs.scheduler import schedule_jobs
from knipsfest.production import create_production_app


def main() -> None:
    scheduler = BlockingScheduler(timezone="UTC")
    schedule_jobs(scheduler, create_production_app())
    scheduler.start()


if __name__ == "__main__":
    main()
