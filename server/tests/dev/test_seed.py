from datetime import UTC, datetime, timedelta

import pytest
from PIL import Image

from dev.clock import SettableClock
from dev.databases import migrate_database
from dev.demo_events import build_demo_events
from dev.scenes import SCENES
from dev.seed import list_logins, seed_database
from dev.seed_photos import draw_photos, read_photos
from knipsfest.config import Settings
from knipsfest.context import Context, Services
from knipsfest.database import Database
from knipsfest.events.queries import list_events
from knipsfest.photos.images import process_image
from knipsfest.ratings.queue import get_rating_queue
from knipsfest.ratings.winners import get_winners
from knipsfest.schemas import PageQuery
from tests.support.fakes import FaultyStorage, RecordingLiveUpdates, RecordingMailSender

NOW = datetime(2027, 7, 17, 19, 42, tzinfo=UTC)


@pytest.fixture(scope="module")
def seeded_context(create_database, tmp_path_factory):
    """A context on a database that is seeded once, with one tiny photo."""
    database_url = create_database()
    migrate_database(database_url)
    photo_directory = tmp_path_factory.mktemp("photos")
    Image.new("RGB", (32, 24), "teal").save(photo_directory / "photo.jpg")
    clock = SettableClock()
    storage = FaultyStorage(tmp_path_factory.mktemp("storage"))
    context = Context(
        Settings(database_url=database_url, secret_key="0123456789abcdef" * 4),
        Services(clock, storage, RecordingMailSender(), None, RecordingLiveUpdates()),
        Database(database_url, pool_size=2),
    )
    clock.set_time(NOW)
    seed_database(context, clock, photo_directory)
    clock.set_time(NOW)
    yield context
    context.close_session()
    context.database.dispose_pools()


@pytest.fixture
def user_ids(seeded_context):
    return {login.nickname: login.user_id for login in list_logins(seeded_context)}


def get_events_by_name(seeded_context, user_id):
    return {event.name: event for event in list_events(seeded_context, user_id, PageQuery()).items}


@pytest.fixture
def guest_events(seeded_context, user_ids):
    return get_events_by_name(seeded_context, user_ids["Jil"])


def test_guest_login_has_an_event_in_each_status(guest_events):
    assert {name: (event.status, event.role) for name, event in guest_events.items()} == {
        "Mia turns 30": ("upcoming", "host"),
        "Lena & Jonas": ("live", "guest"),
        "Summer party": ("ended", "guest"),
        "Opa's 80th": ("ended", "guest"),
        "Class reunion": ("purged", "guest"),
    }


def test_host_login_hosts_the_wedding(seeded_context, user_ids):
    assert get_events_by_name(seeded_context, user_ids["Lena"])["Lena & Jonas"].role == "host"


def test_wedding_has_tasks_in_every_state(guest_events):
    assert {task.state for task in guest_events["Lena & Jonas"].tasks} == {"upcoming", "open", "closed"}


def test_guest_login_has_wedding_photos_left_to_rate(seeded_context, user_ids, guest_events):
    queue = get_rating_queue(seeded_context, user_ids["Jil"], guest_events["Lena & Jonas"].id, [])

    assert queue.total_count >= 5


def test_one_event_expires_within_a_week(guest_events):
    assert NOW < guest_events["Opa's 80th"].purge_at < NOW + timedelta(days=7)


def test_summer_party_has_a_win_of_the_guest_login_and_a_task_without_a_winner(seeded_context, user_ids, guest_events):
    results = get_winners(seeded_context, user_ids["Jil"], guest_events["Summer party"].id).items

    assert [result.photo and result.photo.author_name for result in results] == ["Jil", "Marie", "Emre", "Marie", None]


def test_demo_events_show_every_scene():
    tasks = [task for event in build_demo_events(NOW) for task in event.tasks]

    assert {scene_name for task in tasks for scene_name in task.scenes_by_author.values()} == set(SCENES)


def test_drawn_photos_are_accepted_in_both_orientations():
    images = [process_image(data) for data in draw_photos(["sparklers", "sparklers"])]

    assert [(image.width, image.height) for image in images] == [(1200, 900), (900, 1200)]


def test_photo_directory_without_a_jpeg_names_the_setting(tmp_path):
    with pytest.raises(FileNotFoundError, match="SEED_PHOTO_DIRECTORY"):
        read_photos(tmp_path)
