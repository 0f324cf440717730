"""Factories that create their data through the HTTP API, as the app does."""

from datetime import UTC, datetime, timedelta
from functools import cache, partialmethod
from io import BytesIO
from uuid import uuid4

from PIL import Image
from urllib3 import encode_multipart_formdata

from knipsfest.clock import format_instant

# The test clock starts at NOW, an hour into the default event.
STARTS_AT = datetime(2027, 7, 17, 12, tzinfo=UTC)
NOW = STARTS_AT + timedelta(hours=1)
ENDS_AT = STARTS_AT + timedelta(hours=12)
PURGE_AT = ENDS_AT + timedelta(days=30)


def format_hour(hour_count):
    """Return the instant `hour_count` hours after STARTS_AT, as the API formats it."""
    return format_instant(STARTS_AT + timedelta(hours=hour_count))


def build_event_input(**overrides):
    tasks = [{"title": "First dance"}, {"title": "The cake"}]
    return {"name": "Wedding", "startsAt": format_hour(0), "endsAt": format_hour(12), "tasks": tasks, **overrides}


def build_timed_task(opens_hour, closes_hour):
    return {"title": "Fireworks", "opensAt": format_hour(opens_hour), "closesAt": format_hour(closes_hour)}


@cache
def create_jpeg(width=64, height=48):
    output = BytesIO()
    Image.new("RGB", (width, height), "teal").save(output, "JPEG")
    return output.getvalue()


def require_json(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json if response.data else None


def get_error(response):
    return response.status_code, response.json.get("errorCode") if response.is_json and response.data else None


def get_invalid_fields(response):
    return list(require_json(response, 422)["fieldErrors"])


def get_ids(items):
    return [item["id"] for item in items]


class ApiUser:
    """A user with a session. A `send_` method returns the response; the others require success and return its JSON."""

    def __init__(self, app, clock, nickname, **fields):
        self.app = app
        self.clock = clock
        session = require_json(app.test_client().post("/sessions", json={"nickname": nickname, **fields}), 201)
        self.id = session["userId"]
        self.token = session["token"]

    def send_request(self, method, path, json=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        body = {} if json is None else {"json": json}
        return self.app.test_client().open(path, method=method, headers=headers, **body, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def create_event(self, **overrides):
        return require_json(self.post("/events", build_event_input(**overrides)), 201)

    def get_event(self, event):
        return require_json(self.get(f"/events/{event['id']}"))

    def send_join(self, code):
        return self.post("/events/join", {"code": code})

    def join_event(self, event):
        return require_json(self.send_join(event["joinCode"]))

    def get_membership_id(self, event):
        return self.get_event(event)["membershipId"]

    def remove_member(self, event, member):
        require_json(self.delete(f"/memberships/{member.get_membership_id(event)}"), 204)

    def leave_event(self, event):
        self.remove_member(event, self)

    def block_member(self, event, member):
        require_json(self.put(f"/memberships/{member.get_membership_id(event)}/block"), 204)

    def send_upload(self, task, upload_id=None, captured_at=None, data=None):
        # Unlike Werkzeug's test client, urllib3 delimits an empty file as iOS and Android do.
        body, content_type = encode_multipart_formdata(
            {
                "uploadId": upload_id or str(uuid4()),
                "capturedAt": format_instant(captured_at or self.clock.now()),
                "file": ("photo.jpg", create_jpeg() if data is None else data),
            }
        )
        return self.post(f"/tasks/{task['id']}/photos", data=body, content_type=content_type)

    def upload_photo(self, task, **options):
        return require_json(self.send_upload(task, **options), 201)

    def get_photo(self, photo):
        return require_json(self.get(f"/photos/{photo['id']}"))

    def delete_photo(self, photo):
        require_json(self.delete(f"/photos/{photo['id']}"), 204)

    def list_photos(self, event, **query):
        return require_json(self.get(f"/events/{event['id']}/photos", query_string=query))["items"]

    def send_rating(self, photo, stars):
        return self.put(f"/photos/{photo['id']}/rating", {"stars": stars})

    def rate_photo(self, photo, stars):
        return require_json(self.send_rating(photo, stars))

    def report_photo(self, photo, reason="spam"):
        require_json(self.post(f"/photos/{photo['id']}/reports", {"reason": reason}), 204)

    def get_rating_queue(self, event, **query):
        return require_json(self.get(f"/events/{event['id']}/rating-queue", query_string=query))

    def get_winners(self, event):
        return require_json(self.get(f"/events/{event['id']}/winners"))
