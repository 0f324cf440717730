from dataclasses import replace

import jwt
import pytest

from knipsfest.app import create_app
from knipsfest.ratings.models import Rating
from knipsfest.users.models import User
from tests.support.api import ApiUser, get_error, get_invalid_fields, require_json


def test_session_token_identifies_the_new_user(create_user):
    user = create_user("  Jil ", locale="de")

    assert require_json(user.get("/me")) == {
        "id": user.id,
        "nickname": "Jil",
        "locale": "de",
        "pushEnabled": False,
        "createdAt": "2027-07-17T13:00:00.000Z",
    }


def test_short_nickname_is_refused_with_its_limit(client):
    response = client.post("/sessions", json={"nickname": "Jo"})

    assert require_json(response, 422)["fieldErrors"] == {"nickname": ["must have at least 3 letters, got 2"]}


def test_token_does_not_expire(host, clock):
    clock.advance_time(days=3650)

    assert host.get("/me").status_code == 200


def test_token_signed_with_another_key_returns_401(host):
    host.token = jwt.encode({"sub": host.id}, jwt.Key.from_secret("another key " * 4, "HS256"), "HS256")

    assert get_error(host.get("/me")) == (401, "invalid_token")


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "ä", "key=value"])
def test_malformed_token_returns_401(host, token):
    host.token = token

    assert get_error(host.get("/me")) == (401, "invalid_token")


def test_nickname_change_follows_the_nickname_rules(host):
    assert get_invalid_fields(host.patch("/me", {"nickname": "12345"})) == ["nickname"]


def test_push_is_enabled_by_a_token(host):
    assert require_json(host.patch("/me", {"pushToken": "device-token"}))["pushEnabled"] is True


def test_null_clears_the_push_token(host):
    host.patch("/me", {"pushToken": "device-token"})

    assert require_json(host.patch("/me", {"pushToken": None}))["pushEnabled"] is False


def test_omitted_push_token_is_kept(host):
    host.patch("/me", {"pushToken": "device-token"})

    assert require_json(host.patch("/me", {"locale": "de"}))["pushEnabled"] is True


def test_push_stays_disabled_without_a_gateway(settings, services, database, clock):
    user = ApiUser(create_app(settings, replace(services, push_sender=None), database), clock, "Jil")

    assert require_json(user.patch("/me", {"pushToken": "device-token"}))["pushEnabled"] is False


def test_token_of_a_deleted_user_returns_401(host):
    require_json(host.delete("/me"), 204)

    assert get_error(host.get("/me")) == (401, "invalid_token")


def test_deleting_a_user_deletes_their_row(host, guest, count_rows):
    guest.delete("/me")

    assert count_rows(User) == 1


def test_deleting_a_user_deletes_their_photos(host, event, author, photo, storage):
    author.delete("/me")

    assert host.list_photos(event) == []
    assert storage.list_keys() == []


def test_deleting_a_user_deletes_their_ratings(guest, author, photo, count_rows):
    guest.rate_photo(photo, 5)

    guest.delete("/me")

    assert count_rows(Rating) == 0
    assert author.get_photo(photo)["ratingCount"] == 0


def test_deleting_a_user_deletes_the_events_they_host(host, event, author, photo, storage):
    host.delete("/me")

    assert get_error(author.get(f"/events/{event['id']}")) == (404, "event_deleted")
    assert storage.list_keys() == []
