"""Real sockets on two gunicorn workers.

Each worker has its own port, so a test chooses where a socket connects. The changes are made in the test process, which
reaches the workers only through PostgreSQL, as the jobs process does.
"""

import queue
from contextlib import ExitStack
from uuid import UUID, uuid4

import pytest
import socketio
from sqlalchemy import text, update

from dev.production_server import build_environment, run_gunicorn
from knipsfest.database import parse_database_url
from knipsfest.live_updates import PostgresLiveUpdates
from knipsfest.memberships.models import Membership, MembershipStatus
from tests.support.api import ENDS_AT, format_hour

SECRET_KEY = "fedcba9876543210" * 4
RECEIVE_TIMEOUT_SECONDS = 20


class Socket:
    def __init__(self, live_updates, marker_event):
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.messages = queue.Queue()
        self.client.on("*", lambda name, payload: self.messages.put((name, payload)))
        self.live_updates = live_updates
        self.marker_event_id = marker_event["id"]

    def receive_message(self):
        return self.messages.get(timeout=RECEIVE_TIMEOUT_SECONDS)

    def collect_messages(self, event):
        """Return the messages about `event` so far. A later marker proves that no further one is on its way."""
        messages = []
        marker_id = uuid4()
        self.live_updates.publish_change(UUID(self.marker_event_id), "photos", removed_photo_ids=[marker_id])
        while str(marker_id) not in (message := self.receive_message())[1].get("removedPhotoIds", []):
            messages.append(message)
        return [(name, payload) for name, payload in messages if payload["eventId"] == event["id"]]


@pytest.fixture(name="workers", scope="module")
def start_workers(database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("workers")
    environment = build_environment(database_url, directory / "storage", SECRET_KEY)
    with ExitStack() as stack:
        yield [stack.enter_context(run_gunicorn(environment, 1, directory / "gunicorn.log")) for _ in range(2)]


@pytest.fixture
def settings_overrides():
    return {"secret_key": SECRET_KEY}


@pytest.fixture
def live_updates(database_url):
    publisher = PostgresLiveUpdates(parse_database_url(database_url))
    yield publisher
    publisher.close_connections()


@pytest.fixture
def connect_socket(workers, live_updates):
    """Return a function that connects a user and discards the messages about what the test has arranged so far."""
    with ExitStack() as stack:

        def connect_user(user, worker_index=0):
            marker_event = user.create_event(endsAt=format_hour(48))
            socket = Socket(live_updates, marker_event)
            socket.client.connect(
                workers[worker_index].url,
                auth={"token": user.token},
                transports=["websocket"],
                wait_timeout=RECEIVE_TIMEOUT_SECONDS,
            )
            stack.callback(socket.client.disconnect)
            socket.collect_messages(marker_event)
            return socket

        yield connect_user


def build_change(event, changes, removed_photo_ids=()):
    return "event_changed", {"eventId": event["id"], "changes": changes, "removedPhotoIds": list(removed_photo_ids)}


def merge_values(messages, field):
    return {value for _, payload in messages for value in payload[field]}


@pytest.mark.parametrize("auth", [None, {"token": "invalid"}, {"token": 5}, ["token"]])
def test_connection_without_a_valid_token_is_refused(workers, auth):
    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed"):
        socketio.Client(handle_sigint=False).connect(workers[0].url, auth=auth, transports=["websocket"])


def test_upload_is_announced_to_members_on_both_workers(connect_socket, event, task, host, guest):
    sockets = [connect_socket(host, 0), connect_socket(guest, 1)]

    guest.upload_photo(task)

    assert [socket.collect_messages(event) for socket in sockets] == [[build_change(event, ["photos"])]] * 2


def test_user_outside_the_event_receives_nothing(connect_socket, create_user, event, task, host):
    socket = connect_socket(create_user("Outsider"))

    host.upload_photo(task)

    assert socket.collect_messages(event) == []


def test_open_socket_follows_a_later_join(connect_socket, create_user, event):
    user = create_user("Latecomer")
    socket = connect_socket(user)

    user.join_event(event)

    assert socket.collect_messages(event) == [build_change(event, ["memberships"])]


def test_burst_of_changes_is_coalesced(connect_socket, live_updates, event, host):
    socket = connect_socket(host)

    for change in ["photos", "memberships"] * 25:
        live_updates.publish_change(UUID(event["id"]), change)

    messages = socket.collect_messages(event)
    assert len(messages) < 10
    assert merge_values(messages, "changes") == {"photos", "memberships"}


def test_rating_is_announced_without_another_change(connect_socket, event, guest, photo):
    socket = connect_socket(guest)

    guest.rate_photo(photo, 5)

    assert socket.receive_message() == build_change(event, ["ratings"])


def test_rating_after_an_announced_one_is_announced_too(connect_socket, live_updates, event, host):
    socket = connect_socket(host)
    live_updates.publish_change(UUID(event["id"]), "ratings")
    socket.receive_message()

    live_updates.publish_change(UUID(event["id"]), "ratings")

    assert socket.receive_message() == build_change(event, ["ratings"])


def test_more_removed_ids_than_one_notification_holds_all_arrive(connect_socket, live_updates, event, host):
    socket = connect_socket(host)
    photo_ids = [uuid4() for _ in range(400)]

    live_updates.publish_change(UUID(event["id"]), "photos", removed_photo_ids=photo_ids)

    assert merge_values(socket.collect_messages(event), "removedPhotoIds") == set(map(str, photo_ids))


def test_nothing_follows_access_revoked_on_either_worker(connect_socket, event, task, host, guest):
    sockets = [connect_socket(guest, 0), connect_socket(guest, 1)]

    host.remove_member(event, guest)
    host.upload_photo(task)

    revocation = ("access_revoked", {"eventId": event["id"]})
    assert [socket.collect_messages(event) for socket in sockets] == [[revocation]] * 2


def test_removed_guest_receives_nothing_if_the_revocation_was_lost(connect_socket, database, event, task, host, guest):
    socket = connect_socket(guest)
    is_guest = (Membership.user_id == UUID(guest.id)) & (Membership.event_id == UUID(event["id"]))
    with database.engine.begin() as connection:
        connection.execute(update(Membership).where(is_guest).values(status=MembershipStatus.REMOVED))

    host.upload_photo(task)

    assert socket.collect_messages(event) == []


def test_members_refetch_everything_after_the_listener_reconnects(connect_socket, database, event, host):
    socket = connect_socket(host)
    listeners = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'"

    with database.autocommit_engine.connect() as connection:
        connection.execute(text(f"SELECT pg_terminate_backend(pid) FROM {listeners}"))

    # One message is about the socket's marker event.
    messages = [socket.receive_message(), socket.receive_message()]
    assert build_change(event, ["event", "memberships", "photos", "ratings", "reports"]) in messages


def test_change_is_announced_after_the_publisher_lost_its_connection(connect_socket, database, event, task, host):
    socket = connect_socket(host)
    publishers = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'SELECT pg_notify%'"
    with database.autocommit_engine.connect() as connection:
        connection.execute(text(f"SELECT pg_terminate_backend(pid, 5000) FROM {publishers}"))

    host.upload_photo(task)

    assert socket.collect_messages(event) == [build_change(event, ["photos"])]


def test_deletion_is_announced(connect_socket, event, host, guest):
    socket = connect_socket(guest, 1)

    host.delete(f"/events/{event['id']}")

    assert socket.collect_messages(event) == [("event_deleted", {"eventId": event["id"]})]


def test_finalization_by_the_job_is_announced(connect_socket, clock, run_jobs, event, guest):
    socket = connect_socket(guest)
    clock.set_time(ENDS_AT)

    run_jobs()

    assert socket.collect_messages(event) == [build_change(event, ["event"])]


def test_publishing_to_an_unavailable_database_is_logged_and_does_not_raise(database_url, caplog):
    publisher = PostgresLiveUpdates(parse_database_url(database_url).set(database=f"missing_{uuid4().hex}"))

    publisher.publish_change(uuid4(), "photos")

    assert "dropped event_changed" in caplog.text
