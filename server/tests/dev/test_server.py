import socket
from datetime import UTC, datetime, timedelta

import pytest

from dev.clock import SettableClock
from dev.databases import create_missing_database
from dev.server import create_dev_app
from dev.settings import DevSettings

CLOCK_INPUT = {"now": "2040-01-01T00:00:00Z"}


@pytest.fixture
def client(database_url, tmp_path):
    settings = DevSettings(database_url=database_url, storage_directory=tmp_path)
    return create_dev_app(settings, SettableClock()).test_client()


def test_clock_runs_on_from_the_set_time(client):
    client.put("/dev/clock", json=CLOCK_INPUT)

    server_time = datetime.fromisoformat(client.get("/health").headers["Server-Time"])

    assert timedelta() <= server_time - datetime(2040, 1, 1, tzinfo=UTC) < timedelta(days=1)


@pytest.mark.parametrize(("method", "path"), [("PUT", "/dev/clock"), ("GET", "/dev/logins")])
def test_dev_routes_are_hidden_from_the_local_network(client, method, path):
    response = client.open(path, method=method, json=CLOCK_INPUT, environ_base={"REMOTE_ADDR": "192.0.2.1"})

    assert response.status_code == 404


def test_preview_can_read_the_server_time_of_an_error(client):
    response = client.get("/me", headers={"Origin": "http://localhost:8081"})

    assert "Server-Time" in response.headers["Access-Control-Expose-Headers"]


def test_unreachable_postgresql_names_the_address_and_the_setting():
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{closed_port.getsockname()[1]}"

        with pytest.raises(SystemExit, match=rf"(?s){address}.*DATABASE_URL"):
            create_missing_database(f"postgresql://{address}/knipsfest_dev")
