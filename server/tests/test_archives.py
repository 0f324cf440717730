from io import BytesIO
from zipfile import ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st
from werkzeug.http import parse_options_header

from knipsfest.archives.names import MAX_NAME_BYTES, UniquePaths, sanitize_name
from knipsfest.archives.service import AccessLostError
from tests.support.api import ENDS_AT, PURGE_AT, get_error


def request_archive(user, event, selection="all"):
    """The test client reads the first chunk; the rest is produced when the body is read."""
    return user.get(f"/events/{event['id']}/archive?selection={selection}")


def list_paths(response):
    return ZipFile(BytesIO(response.data)).namelist()


def test_archive_has_a_directory_for_each_task(event, author, guest):
    author.upload_photo(event["tasks"][1])
    guest.upload_photo(event["tasks"][0])

    assert list_paths(request_archive(guest, event)) == ["01 First dance/Gustav.jpg", "02 The cake/Anna.jpg"]


def test_entry_is_the_original_variant(client, event, guest, photo):
    archive = ZipFile(BytesIO(request_archive(guest, event).data))

    assert archive.read("01 First dance/Anna.jpg") == client.get(photo["originalUrl"]).data


def test_event_without_photos_gives_a_valid_empty_archive(event, guest):
    assert list_paths(request_archive(guest, event)) == []


@pytest.mark.parametrize(("locale", "expected_name"), [("en", "Winner - Anna.jpg"), ("de", "Gewinner - Anna.jpg")])
def test_winner_is_marked_in_the_language_of_the_caller(clock, event, create_guest, photo, locale, expected_name):
    rater = create_guest(locale=locale)
    rater.rate_photo(photo, 5)
    clock.set_time(ENDS_AT)

    assert list_paths(request_archive(rater, event)) == [f"01 First dance/{expected_name}"]


def test_winners_selection_omits_other_photos(clock, event, task, guest, photo):
    guest.upload_photo(task)
    guest.rate_photo(photo, 5)
    clock.set_time(ENDS_AT)

    assert list_paths(request_archive(guest, event, "winners")) == ["01 First dance/Winner - Anna.jpg"]


def test_winners_selection_before_the_end_is_refused(event, guest):
    assert get_error(request_archive(guest, event, "winners")) == (409, "event_not_ended")


def test_own_selection_omits_other_photos(event, task, guest, photo):
    guest.upload_photo(task)

    assert list_paths(request_archive(guest, event, "own")) == ["01 First dance/Gustav.jpg"]


def test_photo_that_the_caller_reported_is_omitted(event, guest, photo):
    guest.report_photo(photo)

    assert list_paths(request_archive(guest, event)) == []


def test_archive_of_a_purged_event_is_refused(clock, event, guest):
    clock.set_time(PURGE_AT)

    assert get_error(request_archive(guest, event)) == (410, "photos_expired")


def test_photo_deleted_during_the_download_is_omitted(event, guest, author, photo):
    later_photo = author.upload_photo(event["tasks"][1])
    response = request_archive(guest, event)

    author.delete_photo(later_photo)

    assert list_paths(response) == ["01 First dance/Anna.jpg"]


def test_removal_of_the_caller_aborts_the_download(event, host, guest, author, photo):
    author.upload_photo(event["tasks"][1])
    response = request_archive(guest, event)

    host.remove_member(event, guest)

    with pytest.raises(AccessLostError):
        response.get_data()


def test_purge_time_aborts_the_download(clock, event, guest, author, photo):
    author.upload_photo(event["tasks"][1])
    response = request_archive(guest, event)

    clock.set_time(PURGE_AT)

    with pytest.raises(AccessLostError):
        response.get_data()


def test_photo_that_lacks_its_file_is_logged(event, guest, photo, storage, caplog):
    storage.delete_prefix(event["id"])

    request_archive(guest, event).get_data()

    assert f"ready photo {photo['id']} has no original file" in caplog.text


def test_download_holds_no_database_connection_between_chunks(database, event, guest, photo):
    pools = [database.engine.pool, database.autocommit_engine.pool]

    connection_counts = {pool.checkedout() for _ in request_archive(guest, event).iter_encoded() for pool in pools}

    assert connection_counts == {0}


def test_names_that_are_equal_after_sanitizing_do_not_collide(clock, event, task, create_guest):
    create_guest("Zoë/").upload_photo(task)
    clock.advance_time(seconds=1)
    guest = create_guest("ZOË?")
    guest.upload_photo(task)

    assert list_paths(request_archive(guest, event)) == ["01 First dance/Zoë.jpg", "01 First dance/ZOË (2).jpg"]


def test_task_title_cannot_leave_its_directory(host):
    event = host.create_event(tasks=[{"title": "../../<b>Kiss</b> 💋"}])
    host.upload_photo(event["tasks"][0])

    assert list_paths(request_archive(host, event)) == ["01 b Kiss b 💋/Hanna.jpg"]


def test_file_name_is_the_event_name(host):
    event = host.create_event(name='Jörg\'s "40"; 🎉')

    _, options = parse_options_header(request_archive(host, event).headers["Content-Disposition"])

    assert options == {"filename": "Jörg's 40 ; 🎉.zip"}


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("line\r\nbreak", "line break"),
        ("..", "fallback"),
        ("C:\\Windows", "C Windows"),
        ("aux", "_aux"),
        ("Conny", "Conny"),
        ("photo\N{RIGHT-TO-LEFT OVERRIDE}exe", "photo exe"),
        ("👩\N{ZERO WIDTH JOINER}🚀", "👩\N{ZERO WIDTH JOINER}🚀"),
        ("علی\N{ZERO WIDTH NON-JOINER}رضا", "علی\N{ZERO WIDTH NON-JOINER}رضا"),
        ("🎉" * 80, "🎉" * 50),
    ],
)
def test_name_is_sanitized(text, expected_name):
    assert sanitize_name(text, "fallback") == expected_name


@given(st.text(max_size=300))
def test_any_text_becomes_one_bounded_path_segment(text):
    name = sanitize_name(text, "fallback")

    assert not set(name) & set("/\\\0\n")
    assert name.strip(" .") == name
    assert 0 < len(name.encode()) <= MAX_NAME_BYTES + 1


def test_numbered_path_does_not_collide_with_a_name_that_has_that_number():
    unique_paths = UniquePaths()

    paths = [unique_paths.reserve_path(stem, ".jpg") for stem in ["Anna (2)", "Anna", "anna"]]

    assert paths == ["Anna (2).jpg", "Anna.jpg", "anna (3).jpg"]
