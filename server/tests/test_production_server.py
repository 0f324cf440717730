"""The production configuration under gunicorn, which has limits and a log that Flask's test client lacks."""

from uuid import uuid4

import pytest
import urllib3

from dev.production_server import build_environment, run_gunicorn
from knipsfest.ratings.schemas import MAX_EXCLUDED_PHOTO_COUNT


@pytest.fixture(name="log_path")
def get_log_path(tmp_path):
    return tmp_path / "gunicorn.log"


@pytest.fixture(name="send_request")
def start_production_server(settings, storage, host, log_path):
    """Return a function that sends the host's request to gunicorn, which shares the test's database and storage."""
    environment = build_environment(settings.database_url, storage.directory, settings.secret_key.get_secret_value())
    headers = {"Authorization": f"Bearer {host.token}"}
    with run_gunicorn(environment, 1, log_path) as server:
        yield lambda path: urllib3.request("GET", server.url + path, headers=headers, retries=False, timeout=60)


def test_longest_valid_url_reaches_the_application(send_request, event):
    query = "&".join(f"excludedPhotoIds={uuid4()}" for _ in range(MAX_EXCLUDED_PHOTO_COUNT))

    assert send_request(f"/events/{event['id']}/rating-queue?{query}").status == 200


def test_dev_routes_do_not_exist(send_request):
    assert send_request("/dev/logins").status == 404


def test_log_has_no_token_signature_join_code_or_client_address(send_request, host, event, photo, log_path):
    startup_log = log_path.read_text()

    for path in ("/me", photo["originalUrl"], f"/join/{event['joinCode']}", "/unknown"):
        send_request(path)

    request_log = log_path.read_text().removeprefix(startup_log)
    private_values = [host.token, "signature=", event["joinCode"], "127.0.0.1"]
    assert [value for value in private_values if value in request_log] == []
