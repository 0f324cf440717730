import logging

import pytest
from limits import parse

from knipsfest.app import create_app
from tests.support.api import get_error

VENUE_GUEST_COUNT = 600


def override_settings(**values):
    return pytest.mark.parametrize("settings_overrides", [values], ids=[",".join(values)])


def create_session(client, **options):
    return client.post("/sessions", json={"nickname": "Anna"}, **options)


@pytest.mark.parametrize("name", ["sessions_per_address", "failed_joins_per_address"])
def test_default_limits_per_address_exceed_a_whole_venue(settings, name):
    assert parse(getattr(settings, name)).amount > VENUE_GUEST_COUNT


@override_settings(writes_per_user="2 per hour", failed_joins_per_address="2 per hour")
def test_sessions_and_successful_joins_of_a_venue_share_no_small_limit(host, event, create_guest):
    for _ in range(5):
        create_guest()

    assert host.get_event(event)["memberCount"] == 6


@override_settings(sessions_per_address="2 per hour")
def test_sessions_are_limited_per_address(client):
    responses = [create_session(client) for _ in range(3)]

    assert [get_error(response) for response in responses] == [(201, None), (201, None), (429, "rate_limited")]


@override_settings(sessions_per_address="1 per hour")
def test_address_of_a_limited_caller_is_not_logged(client, caplog):
    caplog.set_level(logging.INFO)
    create_session(client)

    response = create_session(client)

    assert (response.status_code, "127.0.0.1" in caplog.text) == (429, False)


@override_settings(failed_joins_per_user="2 per hour")
def test_failed_joins_block_that_user_only(create_user, event):
    user, other_user = create_user("Anna"), create_user("Ben")
    user.send_join("ZZZZZZ")
    user.send_join("ZZZZZZ")

    assert [caller.send_join(event["joinCode"]).status_code for caller in (user, other_user)] == [429, 200]


@override_settings(failed_joins_per_address="2 per hour")
def test_failed_joins_are_also_limited_per_address(create_user):
    assert [create_user("Anna").send_join("ZZZZZZ").status_code for _ in range(3)] == [404, 404, 429]


@override_settings(writes_per_user="2 per hour")
def test_writes_are_limited_per_user_across_routes(host, guest, photo):
    guest.rate_photo(photo, 5)

    assert [caller.send_rating(photo, 4).status_code for caller in (guest, host)] == [429, 200]


@override_settings(uploads_per_user="1 per hour")
def test_uploads_have_a_limit_of_their_own(author, task, photo):
    assert get_error(author.send_upload(task)) == (429, "rate_limited")


@override_settings(archives_per_user="1 per hour")
def test_archives_are_limited_although_they_are_reads(host, event):
    assert [host.get(f"/events/{event['id']}/archive").status_code for _ in range(2)] == [200, 429]


@override_settings(writes_per_user="2 per hour")
def test_signed_media_is_not_limited(client, photo):
    assert {client.get(photo["thumbnailUrl"]).status_code for _ in range(5)} == {200}


@pytest.mark.parametrize(("trusted_proxy_count", "expected_status"), [(0, 429), (1, 201)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    settings, services, database, trusted_proxy_count, expected_status
):
    changes = {"sessions_per_address": "1 per hour", "trusted_proxy_count": trusted_proxy_count}
    client = create_app(settings.model_copy(update=changes), services, database).test_client()
    create_session(client, headers={"X-Forwarded-For": "192.0.2.1"})

    assert create_session(client, headers={"X-Forwarded-For": "192.0.2.2"}).status_code == expected_status
