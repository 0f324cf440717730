from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from knipsfest.multipart_form import READ_BYTE_COUNT
from knipsfest.photos.models import Photo
from knipsfest.photos.uploads import MAX_FILE_BYTE_COUNT
from knipsfest.ratings.models import Rating
from tests.support.api import (
    ENDS_AT,
    NOW,
    PURGE_AT,
    build_timed_task,
    create_jpeg,
    format_hour,
    get_error,
    get_ids,
    get_invalid_fields,
    require_json,
)
from tests.support.threads import run_in_thread

SECOND = timedelta(seconds=1)
BEFORE_CLOSING = ENDS_AT - SECOND


def get_storage_keys(photo):
    return [f"{photo['eventId']}/{photo['id']}-{variant}.jpg" for variant in ("medium", "original", "thumbnail")]


def replay_upload(user, task, photo):
    return user.send_upload(task, upload_id=photo["uploadId"], captured_at=NOW)


def create_jpeg_with_declared_size(width, height):
    data = create_jpeg()
    size_offset = data.index(b"\xff\xc0") + 5
    return data[:size_offset] + height.to_bytes(2) + width.to_bytes(2) + data[size_offset + 4 :]


def test_upload_stores_three_variants_under_the_event_id(photo, storage):
    assert storage.list_keys() == get_storage_keys(photo)


def test_variants_have_their_long_edges(author, task, client):
    photo = author.upload_photo(task, data=create_jpeg(3000, 1500))

    urls = [photo["thumbnailUrl"], photo["mediumUrl"], photo["originalUrl"]]
    sizes = [Image.open(BytesIO(client.get(url).data)).size for url in urls]

    assert sizes == [(512, 256), (1280, 640), (2560, 1280)]


def test_event_shows_the_callers_own_photo_on_its_task(author, event, photo):
    tasks = author.get_event(event)["tasks"]

    assert [(task["ownPhoto"], task["photoCount"]) for task in tasks] == [(photo, 1), (None, 0)]


def test_upload_id_is_hidden_from_other_members(guest, photo):
    assert guest.get_photo(photo)["uploadId"] is None


def test_replacement_leaves_only_the_new_photo(author, event, task, photo, storage):
    new_photo = author.upload_photo(task)

    assert get_ids(author.list_photos(event)) == [new_photo["id"]]
    assert storage.list_keys() == get_storage_keys(new_photo)
    assert author.get_event(event)["photoCount"] == 1


def test_replacement_deletes_the_ratings(author, guest, task, photo, count_rows):
    guest.rate_photo(photo, 5)

    new_photo = author.upload_photo(task)

    assert (new_photo["ratingCount"], count_rows(Rating)) == (0, 0)


def test_storage_failure_in_a_replacement_keeps_the_old_photo_and_its_ratings(author, guest, task, photo, storage):
    guest.rate_photo(photo, 5)
    storage.fail_writes("original.jpg")

    response = author.send_upload(task)

    assert get_error(response) == (503, "service_unavailable")
    assert author.get_photo(photo)["ratingCount"] == 1
    assert storage.list_keys() == get_storage_keys(photo)


def test_replay_returns_the_same_photo_with_its_ratings(author, event, task, photo, create_guest):
    for _ in range(3):
        create_guest().rate_photo(photo, 4)

    replayed_photo = require_json(replay_upload(author, task, photo), 200)

    assert replayed_photo == {**photo, "ratingCount": 3}
    assert author.list_photos(event) == [replayed_photo]


def test_replay_succeeds_after_the_deadline(author, task, photo, clock):
    clock.set_time(ENDS_AT + timedelta(days=1))

    assert require_json(replay_upload(author, task, photo), 200)["id"] == photo["id"]


def test_replay_does_not_restore_a_replaced_photo(author, event, task, photo):
    new_photo = author.upload_photo(task)

    assert require_json(replay_upload(author, task, photo), 200)["status"] == "removed"
    assert get_ids(author.list_photos(event)) == [new_photo["id"]]


def test_replay_does_not_restore_a_photo_that_the_host_removed(host, author, task, photo, storage):
    host.delete_photo(photo)

    assert require_json(replay_upload(author, task, photo), 200)["status"] == "removed"
    assert storage.list_keys() == []


def test_upload_id_of_another_member_returns_409_and_keeps_the_callers_photo(guest, task, photo, storage):
    own_photo = guest.upload_photo(task)

    assert get_error(replay_upload(guest, task, photo)) == (409, "upload_id_conflict")
    assert guest.get_photo(own_photo)["status"] == "ready"
    assert storage.list_keys() == sorted(get_storage_keys(photo) + get_storage_keys(own_photo))


def test_upload_id_of_another_task_returns_409(author, event, photo):
    assert get_error(replay_upload(author, event["tasks"][1], photo)) == (409, "upload_id_conflict")


def test_delayed_older_upload_does_not_overwrite_a_newer_one(author, event, task, photo):
    assert get_error(author.send_upload(task, captured_at=NOW - SECOND)) == (409, "upload_superseded")
    assert get_ids(author.list_photos(event)) == [photo["id"]]


def test_upload_older_than_a_deleted_photo_returns_409(author, task, photo):
    author.delete_photo(photo)

    assert get_error(author.send_upload(task, captured_at=NOW - SECOND)) == (409, "upload_superseded")


def test_capture_time_in_the_future_does_not_block_later_uploads(author, task, clock):
    author.upload_photo(task, captured_at=NOW + timedelta(hours=2))
    clock.advance_time(minutes=1)

    assert author.send_upload(task).status_code == 201


def test_upload_before_the_task_opens_returns_409(host):
    [task] = host.create_event(tasks=[build_timed_task(2, 3)])["tasks"]

    assert get_error(host.send_upload(task)) == (409, "task_not_open")


def test_upload_at_the_end_of_the_grace_period_is_accepted(author, task, clock):
    clock.set_time(ENDS_AT + 600 * SECOND)

    assert author.send_upload(task, captured_at=BEFORE_CLOSING).status_code == 201


def test_upload_after_grace_period_returns_409(author, task, clock):
    clock.set_time(ENDS_AT + 601 * SECOND)

    assert get_error(author.send_upload(task, captured_at=BEFORE_CLOSING)) == (409, "task_closed")


def test_capture_at_closing_time_returns_409(author, task, clock):
    clock.set_time(ENDS_AT)

    assert get_error(author.send_upload(task, captured_at=ENDS_AT)) == (409, "task_closed")


def test_slow_storage_does_not_count_against_the_grace_period(author, task, clock, storage):
    clock.set_time(ENDS_AT + 600 * SECOND)
    storage.before_write = lambda key: clock.advance_time(seconds=30)

    assert author.send_upload(task, captured_at=BEFORE_CLOSING).status_code == 201


def test_upload_after_the_end_joins_the_gallery_but_cannot_win(author, event, task, clock):
    clock.set_time(ENDS_AT + SECOND)

    photo = author.upload_photo(task, captured_at=BEFORE_CLOSING)

    assert get_ids(author.list_photos(event)) == [photo["id"]]
    assert author.get_winners(event)["items"][0]["status"] == "no_winner"


def test_upload_after_the_end_cannot_replace_a_rated_photo(author, guest, task, photo, clock):
    guest.rate_photo(photo, 5)
    clock.set_time(ENDS_AT + SECOND)

    assert get_error(author.send_upload(task, captured_at=BEFORE_CLOSING)) == (409, "ratings_locked")


def test_upload_after_the_end_can_replace_an_unrated_photo(author, task, photo, clock):
    clock.set_time(ENDS_AT + SECOND)

    assert author.send_upload(task, captured_at=BEFORE_CLOSING).status_code == 201


def test_upload_to_a_purged_event_returns_410(author, task, clock):
    clock.set_time(PURGE_AT)

    assert get_error(author.send_upload(task)) == (410, "photos_expired")


def test_upload_of_a_removed_guest_is_refused_before_any_file_is_written(host, author, event, task, storage):
    host.remove_member(event, author)
    storage.fail_writes(".jpg")

    assert get_error(author.send_upload(task)) == (403, "access_denied")


def test_guest_removed_during_an_upload_leaves_no_photo(host, author, event, task, storage, count_rows):
    path = f"/memberships/{author.get_membership_id(event)}"
    storage.before_write = lambda key: run_in_thread(lambda: host.delete(path))

    assert get_error(author.send_upload(task)) == (403, "access_denied")
    assert (count_rows(Photo), storage.list_keys()) == (0, [])


def test_event_deleted_during_an_upload_leaves_no_file(host, author, event, task, storage):
    storage.before_write = lambda key: run_in_thread(lambda: host.delete(f"/events/{event['id']}"))

    assert get_error(author.send_upload(task)) == (404, "task_not_found")
    assert storage.list_keys() == []


@pytest.mark.parametrize(
    ("create_data", "expected_error"),
    [
        (lambda: b"", (415, "unsupported_image")),
        (lambda: b"\x89PNG\r\n\x1a\n", (415, "unsupported_image")),
        (lambda: create_jpeg()[:-40], (415, "unsupported_image")),
        (lambda: create_jpeg_with_declared_size(10_000, 5_001), (413, "too_many_pixels")),
        (lambda: create_jpeg().ljust(MAX_FILE_BYTE_COUNT + 1), (413, "payload_too_large")),
        (lambda: create_jpeg().ljust(2 * MAX_FILE_BYTE_COUNT), (413, "payload_too_large")),
    ],
    ids=["empty", "png", "truncated", "too many pixels", "one byte too large", "far too large"],
)
def test_invalid_file_leaves_no_row_or_file(author, task, storage, count_rows, create_data, expected_error):
    assert get_error(author.send_upload(task, data=create_data())) == expected_error
    assert (count_rows(Photo), storage.list_keys()) == (0, [])


def test_file_of_exactly_8_mib_is_accepted(author, task):
    assert author.send_upload(task, data=create_jpeg().ljust(8 * 1024 * 1024)).status_code == 201


def test_missing_form_fields_are_named(author, task):
    response = author.post(f"/tasks/{task['id']}/photos", data={"uploadId": str(uuid4())})

    assert get_invalid_fields(response) == ["file", "capturedAt"]


def test_closing_boundary_split_between_two_reads_does_not_corrupt_the_last_field(author, task):
    head = b'--b\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'
    tail = (
        f'\r\n--b\r\nContent-Disposition: form-data; name="uploadId"\r\n\r\n{uuid4()}'
        f'\r\n--b\r\nContent-Disposition: form-data; name="capturedAt"\r\n\r\n{format_hour(1)}\r\n--b-'
    ).encode()
    body = (head + create_jpeg()).ljust(READ_BYTE_COUNT - len(tail)) + tail + b"-\r\n"

    response = author.post(f"/tasks/{task['id']}/photos", data=body, content_type="multipart/form-data; boundary=b")

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("content_type", "body"),
    [
        ("multipart/form-data", b"--b--\r\n"),
        ("multipart/form-data; boundary=b", b'--b\r\nContent-Disposition: form-data; name="uploadId"\r\n\r\n12'),
        ("multipart/form-data; boundary=b", b'--b\r\nContent-Disposition: form-data; name="a"\r\n\r\n\xff\r\n--b--'),
    ],
    ids=["no boundary", "no closing boundary", "field is not UTF-8"],
)
def test_malformed_form_returns_400(author, task, content_type, body):
    response = author.post(f"/tasks/{task['id']}/photos", data=body, content_type=content_type)

    assert get_error(response) == (400, "invalid_input")


@pytest.mark.parametrize(
    "fields", [{"uploadId": "x" * 600_000}, {f"field{index}": "x" for index in range(200)}], ids=["long", "many"]
)
def test_form_with_oversized_fields_returns_413(author, task, fields):
    response = author.post(f"/tasks/{task['id']}/photos", data=fields, content_type="multipart/form-data")

    assert get_error(response) == (413, "payload_too_large")
