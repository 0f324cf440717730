import pytest

from knipsfest.app import MAX_JSON_BYTE_COUNT
from knipsfest.users import service
from tests.support.api import get_error


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff\xfe", b'{"nickname": "Ann\\ud800a"}', b'{"nickname": NaN}', b"[" * 100_000],
    ids=["empty", "incomplete", "not UTF-8", "lone surrogate", "NaN", "deep nesting"],
)
def test_malformed_body_returns_400(client, body):
    assert get_error(client.post("/sessions", data=body, content_type="application/json")) == (400, "invalid_input")


@pytest.mark.parametrize("body", [[], "Anna", 7, {"nickname": 7}, {"nickname": "An\x00na"}])
def test_body_of_the_wrong_shape_returns_422(client, body):
    assert get_error(client.post("/sessions", json=body)) == (422, "invalid_input")


def test_oversized_json_returns_413_with_the_limit(client):
    response = client.post("/sessions", json={"nickname": "x" * MAX_JSON_BYTE_COUNT})

    assert get_error(response) == (413, "payload_too_large")
    assert str(MAX_JSON_BYTE_COUNT) in response.json["message"]


@pytest.mark.parametrize("path", ["/unknown", "/events/7", "/dev/logins", "/dev/clock", "/docs", "/openapi.json"])
def test_unknown_path_returns_404(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_unsupported_method_returns_405(client):
    assert get_error(client.put("/health")) == (405, "method_not_allowed")


def test_unexpected_exception_returns_500_without_its_details(client, monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(service, "create_session", raise_error)

    response = client.post("/sessions", json={"nickname": "Anna"})

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
def test_every_response_carries_the_server_time(client, path):
    assert client.get(path).headers["Server-Time"] == "2027-07-17T13:00:00.000Z"


def test_cross_origin_requests_are_not_allowed(client):
    assert "Access-Control-Allow-Origin" not in client.get("/health", headers={"Origin": "https://example.org"}).headers
