"""Fills an empty database with demo events, through the service functions that requests use."""

from collections.abc import Iterator
from datetime import timedelta
from pathlib import Path
from random import Random
from uuid import UUID, uuid4, uuid5

from dev.clock import SettableClock
from dev.demo_events import (
    LOGIN_DESCRIPTIONS,
    NICKNAME_OVERRIDES,
    PEOPLE,
    DemoEvent,
    DemoTask,
    build_demo_events,
)
from dev.logins import Login
from dev.seed_photos import draw_photos, read_photos
from knipsfest.context import Context
from knipsfest.events.schemas import EventInput
from knipsfest.events.service import create_event
from knipsfest.memberships.service import join_event
from knipsfest.moderation.models import ReportReason
from knipsfest.moderation.reports import report_photo
from knipsfest.photos.uploads import Upload, upload_photo
from knipsfest.ratings.service import rate_photo
from knipsfest.tasks.schemas import TaskInput, TaskSchema
from knipsfest.tasks.service import load_templates
from knipsfest.users.models import User

# A photo gets at least the first half of its row, which is enough to keep its rank.
STARS_BY_RANK = [(5, 5, 4, 5, 5, 4, 5, 5), (4, 5, 4, 4, 5, 4), (4, 3, 5, 4), (3, 4)]
REPORTER = "Charlotte"
# Fixed user ids let a later start, which does not seed, find the test logins.
USER_ID_NAMESPACE = UUID("0b7c2f64-3e1d-4a85-b9f2-6c48d1a7e530")
USER_IDS = {person: uuid5(USER_ID_NAMESPACE, person) for person in PEOPLE}


class DemoSeeder:
    """Replays each demo event by moving the clock, because the services refuse writes to the past."""

    def __init__(self, context: Context, clock: SettableClock, photo_files: Iterator[bytes]) -> None:
        self.context = context
        self.clock = clock
        self.now = clock.now()
        self.photo_files = photo_files
        self.random = Random(1)
        self.templates = {template.title: template for template in load_templates(self.context, "en").items}

    def add_users(self) -> None:
        for person, user_id in USER_IDS.items():
            nickname = NICKNAME_OVERRIDES.get(person, person)
            self.context.session.add(User(id=user_id, nickname=nickname, locale="en", created_at=self.now))
        self.context.commit_transaction()

    def add_event(self, demo_event: DemoEvent) -> None:
        self.clock.set_time(min(self.now, demo_event.starts_at) - timedelta(days=3))
        event_input = EventInput(
            name=demo_event.name,
            starts_at=demo_event.starts_at,
            ends_at=demo_event.get_instant(demo_event.duration_hours),
            tasks=[self.build_task_input(demo_event, demo_task) for demo_task in demo_event.tasks],
        )
        event = create_event(self.context, USER_IDS[demo_event.host], event_input)
        for person in demo_event.members:
            join_event(self.context, USER_IDS[person], event.join_code)
        for demo_task, task in zip(demo_event.tasks, event.tasks, strict=True):
            self.add_photos(demo_event, demo_task, task)

    def build_task_input(self, demo_event: DemoEvent, demo_task: DemoTask) -> TaskInput:
        task_input = TaskInput(title=demo_task.title, hint=demo_task.hint)
        if template := self.templates.get(demo_task.title):
            task_input.template_id, task_input.hint = template.id, template.hint
        if demo_task.window_hours:
            task_input.opens_at, task_input.closes_at = map(demo_event.get_instant, demo_task.window_hours)
        return task_input

    def add_photos(self, demo_event: DemoEvent, demo_task: DemoTask, task: TaskSchema) -> None:
        elapsed_window = min(task.closes_at, self.now) - task.opens_at
        for rank_index, author in enumerate(demo_task.scenes_by_author):
            # A task's best photo is its newest, so that a live event's cover is a good one.
            window_share = 0.95 if rank_index == 0 else self.random.uniform(0.05, 0.9)
            self.clock.set_time(task.opens_at + elapsed_window * window_share)
            upload = Upload(task.id, uuid4(), self.clock.now(), next(self.photo_files))
            photo = upload_photo(self.context, USER_IDS[author], upload).photo
            if demo_task.is_rated:
                raters = [person for person in demo_event.members if person != author]
                self.add_ratings(photo.id, raters, STARS_BY_RANK[rank_index])
            if author == demo_task.reported_author:
                report_photo(self.context, USER_IDS[REPORTER], photo.id, ReportReason.I_AM_IN_PHOTO)

    def add_ratings(self, photo_id: UUID, raters: list[str], star_counts: tuple[int, ...]) -> None:
        rating_count = self.random.randint(len(star_counts) // 2, len(star_counts))
        for rater, stars in zip(self.random.sample(raters, rating_count), star_counts[:rating_count], strict=True):
            rate_photo(self.context, USER_IDS[rater], photo_id, stars)


def seed_database(context: Context, clock: SettableClock, photo_directory: Path | None) -> None:
    """Create the demo events around the time of `clock`, the context's clock, which the caller resets afterwards."""
    demo_events = build_demo_events(clock.now())
    scene_names = [scene for event in demo_events for task in event.tasks for scene in task.scenes_by_author.values()]
    photo_files = read_photos(photo_directory) if photo_directory else draw_photos(scene_names)
    seeder = DemoSeeder(context, clock, photo_files)
    seeder.add_users()
    for demo_event in demo_events:
        seeder.add_event(demo_event)


def list_logins(context: Context) -> list[Login]:
    """Return the test logins whose user exists."""
    return [
        Login(user.nickname, description, user.id)
        for person, description in LOGIN_DESCRIPTIONS.items()
        if (user := context.session.get(User, USER_IDS[person]))
    ]
