"""Every operation of the OpenAPI file, called by everyone who must be refused."""

import json
from io import BytesIO
from uuid import uuid4

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.support.api import build_event_input, create_jpeg, format_hour, get_error

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
OPERATIONS = [f"{method.upper()} {path}" for path, item in OPENAPI_DOCUMENT["paths"].items() for method in item]

# Signed media needs no token; test_media.py covers who may fetch it.
PUBLIC_OPERATIONS = ["GET /health", "GET /health/database", "POST /sessions", "GET /media/{photoId}/{variant}.jpg"]
# The others map to a valid JSON body, so that validation cannot hide a missing access check.
USER_OPERATIONS = {
    "GET /me": None,
    "PATCH /me": {},
    "DELETE /me": None,
    "GET /me/blocks": None,
    "GET /templates": None,
    "GET /events": None,
    "POST /events": build_event_input(),
    "POST /events/join": {"code": "ZZZZZZ"},
}
MEMBER_OPERATIONS = {
    "GET /events/{eventId}": None,
    "GET /events/{eventId}/archive": None,
    "GET /events/{eventId}/memberships": None,
    "GET /events/{eventId}/photos": None,
    "GET /events/{eventId}/rating-queue": None,
    "GET /events/{eventId}/winners": None,
    "PUT /memberships/{membershipId}/block": None,
    "DELETE /memberships/{membershipId}/block": None,
    "GET /photos/{photoId}": None,
    "PUT /photos/{photoId}/rating": {"stars": 5},
    "POST /photos/{photoId}/reports": {"reason": "spam"},
    "POST /tasks/{taskId}/photos": None,
}
HOST_OPERATIONS = {
    "PATCH /events/{eventId}": {"name": "Party"},
    "DELETE /events/{eventId}": None,
    "POST /events/{eventId}/join-code": None,
    "GET /events/{eventId}/reports": None,
    "GET /events/{eventId}/statistics": None,
    "PUT /events/{eventId}/task-order": {"taskIds": [str(uuid4())]},
    "POST /events/{eventId}/tasks": {"title": "Group photo"},
    "DELETE /memberships/{membershipId}": None,
    "DELETE /photos/{photoId}": None,
    "DELETE /photos/{photoId}/reports": None,
    "PATCH /tasks/{taskId}": {"title": "Group photo"},
    "DELETE /tasks/{taskId}": None,
}
BODIES = USER_OPERATIONS | MEMBER_OPERATIONS | HOST_OPERATIONS


def get_expected_errors(operation):
    expected_errors = {"no token": (401, "invalid_token"), "deleted user": (401, "invalid_token")}
    if operation not in USER_OPERATIONS:
        expected_errors["host of another event"] = expected_errors["removed guest"] = (403, "access_denied")
    if operation in HOST_OPERATIONS:
        expected_errors["guest"] = (
            403,
            "not_photo_author" if operation == "DELETE /photos/{photoId}" else "host_required",
        )
    return expected_errors


@pytest.fixture(name="tokens")
def create_caller_tokens(host, guest, event, create_user, create_guest):
    other_host = create_user("Otto")
    other_host.create_event()
    removed_guest = create_guest("Rudi")
    host.remove_member(event, removed_guest)
    deleted_user = create_guest("Dora")
    deleted_user.delete("/me")
    return {
        "no token": None,
        "deleted user": deleted_user.token,
        "host of another event": other_host.token,
        "removed guest": removed_guest.token,
        "guest": guest.token,
    }


@pytest.fixture
def send_operation(client, photo):
    def send_with_token(operation, token):
        method, path_template = operation.split()
        path = path_template.format(**photo, photoId=photo["id"], membershipId=photo["authorMembershipId"])
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        if operation == "POST /tasks/{taskId}/photos":
            form = {"file": (BytesIO(create_jpeg()), "photo.jpg"), "uploadId": uuid4(), "capturedAt": format_hour(1)}
            return client.post(path, headers=headers, data=form)
        return client.open(path, method=method, headers=headers, json=BODIES[operation])

    return send_with_token


def test_every_operation_has_an_access_level():
    assert sorted([*PUBLIC_OPERATIONS, *BODIES]) == sorted(OPERATIONS)


@pytest.mark.parametrize("operation", [operation for operation in OPERATIONS if operation not in PUBLIC_OPERATIONS])
def test_operation_refuses_every_caller_without_access(operation, tokens, send_operation):
    expected_errors = get_expected_errors(operation)

    errors = {caller: get_error(send_operation(operation, tokens[caller])) for caller in expected_errors}

    assert errors == expected_errors


@pytest.mark.parametrize("operation", [*MEMBER_OPERATIONS, *HOST_OPERATIONS])
def test_deleted_host_gets_401_although_the_event_is_gone_too(operation, host, send_operation):
    host.delete("/me")

    assert get_error(send_operation(operation, host.token)) == (401, "invalid_token")


def test_openapi_file_matches_the_routes(app):
    assert app.spec == OPENAPI_DOCUMENT
