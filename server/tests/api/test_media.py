from datetime import datetime, timedelta

import pytest

from tests.support.api import PURGE_AT, create_jpeg, get_error

URL_FIELDS = ["thumbnailUrl", "mediumUrl", "originalUrl"]
REQUEST_KINDS = {
    "plain": {"method": "GET"},
    "head": {"method": "HEAD"},
    "range": {"method": "GET", "headers": {"Range": "bytes=0-9"}},
    "conditional": {"method": "GET", "headers": {"If-None-Match": "*"}},
}


def test_signed_url_serves_the_jpeg_without_a_token(client, photo):
    response = client.get(photo["originalUrl"])

    assert (response.status_code, response.mimetype, response.data) == (200, "image/jpeg", create_jpeg())


def test_shared_caches_may_not_store_media(client, photo):
    assert client.get(photo["thumbnailUrl"]).cache_control.private


@pytest.mark.parametrize(("kind", "expected_status"), [("head", 200), ("range", 206), ("conditional", 304)])
def test_member_can_send_each_kind_of_request(client, photo, kind, expected_status):
    assert client.open(photo["mediumUrl"], **REQUEST_KINDS[kind]).status_code == expected_status


@pytest.mark.parametrize("kind", REQUEST_KINDS)
def test_links_of_a_removed_guest_fail_at_once(client, host, guest, event, photo, kind):
    urls = [guest.get_photo(photo)[field] for field in URL_FIELDS]

    host.remove_member(event, guest)

    assert [client.open(url, **REQUEST_KINDS[kind]).status_code for url in urls] == [403, 403, 403]


def test_link_of_a_deleted_photo_fails_even_if_its_file_remains(client, author, photo, storage):
    storage.can_delete = False
    author.delete_photo(photo)

    assert get_error(client.get(photo["thumbnailUrl"])) == (404, "photo_not_found")


@pytest.mark.parametrize("elapsed_minutes", [0, 1, 29.99, 30])
def test_url_is_valid_for_30_to_60_minutes(author, photo, clock, elapsed_minutes):
    clock.advance_time(minutes=elapsed_minutes)

    lifetime = datetime.fromisoformat(author.get_photo(photo)["urlsExpireAt"]) - clock.now()

    assert timedelta(minutes=30) <= lifetime <= timedelta(minutes=60)


def test_url_works_until_its_expiry(client, photo, clock):
    clock.set_time(datetime.fromisoformat(photo["urlsExpireAt"]) - timedelta(milliseconds=1))

    assert client.get(photo["thumbnailUrl"]).status_code == 200


def test_expired_url_returns_410(client, photo, clock):
    clock.set_time(datetime.fromisoformat(photo["urlsExpireAt"]))

    assert get_error(client.get(photo["thumbnailUrl"])) == (410, "link_expired")


def test_unexpired_url_fails_from_the_purge_time(client, author, photo, clock):
    clock.set_time(PURGE_AT - timedelta(minutes=1))
    url = author.get_photo(photo)["thumbnailUrl"]
    clock.set_time(PURGE_AT)

    assert get_error(client.get(url)) == (410, "photos_expired")


@pytest.mark.parametrize("altered_part", ["photo", "variant", "membership", "expiry", "signature"])
def test_altered_url_returns_403(client, guest, event, task, photo, altered_part):
    replacements = {
        "photo": (photo["id"], guest.upload_photo(task)["id"]),
        "variant": ("thumbnail", "original"),
        "membership": (photo["authorMembershipId"], event["membershipId"]),
        "expiry": ("expiresAt=", "expiresAt=99999999999"),
        "signature": ("signature=", "signature=ä"),
    }

    response = client.get(photo["thumbnailUrl"].replace(*replacements[altered_part]))

    assert get_error(response) == (403, "invalid_signature")
